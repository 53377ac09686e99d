import { symbolCard } from '../../../drawing/symbols';
import { first } from '../../../lists';
import { exactPictureOf, picturesOf, symbolsOf, withAkin } from '../../../plan';
import type { Draft } from '../../draft';
import { figureOf } from '../../items';
import { APPARATUS, BOXES, DUCTS, LUMINAIRES, PILOT_LAMP, sketchOf, SWITCHES } from './families';
import { atCallout } from './forms';
import type { Spot } from './forms';
import { candidate } from './sorting';

export const SYMBOL_SOURCE = 'JIS C 0303';

interface Picking {
  skill: string;
  /** The wrong choices come from the family that holds the key. */
  families: Record<string, unknown>[];
  /** What follows ⑫で示す. */
  asking(picture: string, spot: Spot): string;
  remember: string;
  /** Why a picture is wrong, where its own symbol does not say. */
  objection?(other: string, picture: string): string | undefined;
  /** What replaces parts of the usual explanation. */
  explain?(picture: string, spot: Spot): Partial<Pick<Draft, 'point' | 'working' | 'source'>>;
}

const symbolAt = ({ plan, target, item }: Spot) => item(first(symbolsOf(plan, target.id)));

function symbolTeaching(picture: string, spot: Spot) {
  const { target, item, mark } = spot;
  const [symbol, object] = [symbolAt(spot), item(picture)];
  const sign = target.type === 'device' ? target.device : undefined;
  return {
    point: `${mark}の図記号は，${symbol.name}を表す。`,
    working: [`図記号：${symbol.clue}`, `実物：${object.clue}`, `用途：${object.use}`],
    explanationFigure:
      sign?.outlet || sign?.detail
        ? { image: symbolCard(sign), alt: `${mark}の図記号と傍記を拡大した図` }
        : figureOf(symbol),
  };
}

/** From a symbol on the plan to its picture. */
export function pickTemplate({ skill, families, asking, remember, objection, explain }: Picking) {
  const familyWith = (picture = '') => families.find(family => picture in family);
  return atCallout({
    skill,
    kindOf(plan, { id }) {
      const picture = exactPictureOf(plan, id);
      return familyWith(picture) && picture;
    },
    sortings(picture, spot) {
      const { plan, target, item, mark } = spot;
      const defensible = withAkin(picturesOf(plan, target.id));
      const family = familyWith(picture) ?? {};
      const symbol = symbolAt(spot);
      const rival = (other: string) => {
        const sketch = sketchOf(other, item);
        const usual = sketch ? `${sketch.words}である。` : item(other).use;
        const reason = objection?.(other, picture) ?? item(other).clue + usual;
        const drawnAlike = [symbol.id, ...symbol.lookAlikes].some(id => id === family[other]);
        return { ...candidate(item(other), false, reason), drawnAlike };
      };
      const rivals = Object.keys(family).filter(id => !defensible.includes(id));
      const key = candidate(item(picture), true, `${item(picture).clue}${mark}の図記号に合う。`);
      return {
        symbol: {
          candidates: [key, ...rivals.map(rival)],
          askFit: `${mark}で示す${asking(picture, spot)}`,
          teach: () => ({
            ...symbolTeaching(picture, spot),
            remember,
            source: SYMBOL_SOURCE,
            ...explain?.(picture, spot),
          }),
        },
      };
    },
  });
}

const isRelay = (picture: string) => picture.startsWith('pic_remote_relay');

export const pickTemplates = [
  pickTemplate({
    skill: 'pick-luminaire',
    families: [LUMINAIRES, DUCTS],
    asking: () => '図記号の位置に取り付けるものは。',
    remember:
      '円の中を読む。CH はシャンデリヤ，CL は天井直付，DL は埋込，横線 1 本はペンダント，( ) は引掛シーリング。',
  }),
  pickTemplate({
    skill: 'pick-switch',
    families: [{ ...SWITCHES, ...PILOT_LAMP }],
    asking: () => '図記号の位置に取り付ける器具は。',
    remember:
      '押し板の形はどれも似ているので，接点の図で決める。H はランプが接点と並列，L は接点の先に入る。',
  }),
  pickTemplate({
    skill: 'pick-box',
    families: [BOXES],
    asking: () => '図記号の位置に取り付けるものは。',
    remember: '何もない四角はアウトレットボックス，×のある四角はプルボックス，斜線の円は VVF 用。',
  }),
  pickTemplate({
    skill: 'pick-apparatus',
    families: [APPARATUS],
    asking: () => '図記号の位置に取り付ける機器は。',
    remember:
      '形の似た機器は表示を読む。μF はコンデンサ，24V はリモコン用，kV はネオン変圧器，24 時間の円盤はタイムスイッチ。',
    objection: (other, picture) =>
      isRelay(other) && isRelay(picture)
        ? '主回路の端子が二つの片切である。単相 200 V は 2 線とも電圧がかかるので，両切を使う。'
        : undefined,
  }),
];
