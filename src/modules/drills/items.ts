import type { Figure, Item, Option } from '../course';
import { unique } from '../lists';
import { withAkin } from '../plan';
import type { Random } from '../random';
import type { Draft } from './draft';
import type { Setting } from './template';

export const figureOf = (item: Item): Figure => ({ image: item.id, alt: item.look });

/** A picture or symbol as a choice. It is named only once the question is answered. */
export const pictured = (item: Item, reason = `${item.clue}${item.use}`): Option => ({
  figure: figureOf(item),
  name: item.name,
  reason,
});

const named = (item: Item): Option => ({ text: item.name, reason: item.clue });

const byUse = (item: Item): Option => ({
  text: item.use,
  reason: `${item.name}の用途である。${item.clue}`,
});

const NOTATIONS = {
  図記号: {
    toName: '図に示す図記号が表すものは。',
    fromName: (name: string) => `${name}を表す図記号は。`,
    toObject: '図に示す図記号が表すものの外観は。',
  },
  記号: {
    toName: '図の配線に添えた記号が表すものは。',
    fromName: (name: string) => `配線図で，${name}を表す記号は。`,
    toObject: '図の配線に添えた記号が表す材料の外観は。',
  },
  極配置: {
    toName: '図に示すコンセントの極配置の種類は。',
    fromName: (name: string) => `コンセントの極配置のうち，${name}を示すものは。`,
    toObject: '図に示す極配置をもつコンセントは。',
  },
};

/** What a symbol is called. Its family's heading ends in the word: コンセントの極配置. */
export const notationOf = ({ family }: Item) =>
  (['記号', '極配置'] as const).find(word => family.endsWith(`の${word}`)) ?? '図記号';

type Asking = Pick<Draft, 'stem' | 'figure' | 'key' | 'wrong'>;

function askingsOf(item: Item, random: Random, setting: Setting): Asking[] {
  const others = random.shuffle(item.lookAlikes).map(setting.item);
  const among = (option: (one: Item) => Option) => ({
    key: option(item),
    wrong: others.map(other => option(other)),
  });
  const figure = figureOf(item);
  if (item.kind === 'picture') {
    return [
      { stem: '図に示すものの名称は。', figure, ...among(named) },
      { stem: '図に示すものの用途は。', figure, ...among(byUse) },
      { stem: `${item.name}を示す図は。`, ...among(pictured) },
    ];
  }
  const stems = NOTATIONS[notationOf(item)];
  const askings = [
    { stem: stems.toName, figure, ...among(named) },
    { stem: stems.fromName(item.name), ...among(pictured) },
  ];
  if (!item.objects.length) return askings;

  const object = setting.item(random.pick(item.objects));
  const rivals = unique([...object.lookAlikes, ...others.flatMap(other => other.objects)])
    .filter(id => !withAkin(item.objects).includes(id))
    .map(id => pictured(setting.item(id)));
  const toObject = {
    stem: stems.toObject,
    figure,
    key: pictured(object),
    wrong: rivals,
  };
  return rivals.length >= 3 ? [...askings, toObject] : askings;
}

/** Picture to name or use, name to picture, or symbol to object, among its look-alikes. */
export function askItem(item: Item, random: Random, setting: Setting): Draft {
  return {
    ...random.pick(askingsOf(item, random, setting)),
    point: `${item.name}${item.kind === 'symbol' ? `の${notationOf(item)}` : ''}である。`,
    working: [item.use],
    remember: item.clue,
  };
}
