import type { Figure, Item, Option } from '../course';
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
      { stem: `次のうち，${item.name}は。`, ...among(pictured) },
    ];
  }
  const askings = [
    { stem: '図に示す図記号が表すものは。', figure, ...among(named) },
    { stem: `${item.name}を表す図記号は。`, ...among(pictured) },
  ];
  if (!item.objects.length) return askings;

  const object = setting.item(random.pick(item.objects));
  const rivals = [...new Set([...object.lookAlikes, ...others.flatMap(other => other.objects)])]
    .filter(id => !item.objects.includes(id))
    .map(id => pictured(setting.item(id)));
  const toObject = {
    stem: '図に示す図記号のものは。',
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
    point: `${item.name}${item.kind === 'symbol' ? 'の図記号' : ''}である。`,
    working: [item.use],
    remember: item.clue,
  };
}
