import { isAllowedForServiceRun, SERVICE_DROP_HEIGHTS } from '../../../electrical';
import type { WiringMethod } from '../../../electrical';
import { deviceOf, isA } from '../../../plan';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { oddOneAmong } from './choices';
import { serviceHeightsFigure, serviceRunFigure } from './figures';
import type { Reader } from './onPlan';
import { ofRuns } from './runs';
import { labelBlank } from './sheet';

const { road, elsewhere, railway } = SERVICE_DROP_HEIGHTS;

const SITE = {
  wanted: '箇所に架空引込線を取り付ける。取付点に最低限必要な地表上の高さ',
  route: '道路を横断しない',
  given: '引込線は道路や鉄道を横断せず，',
  ...elsewhere,
};
const ROAD = {
  wanted: '箇所に至る架空引込線が車道を横断する場合，最低限必要な路面上の高さ',
  route: '道路を横断する',
  given: '',
  ...road,
};
const DROPS = [
  { asks: 'eased', place: SITE, eased: true },
  { asks: 'road-eased', place: ROAD, eased: true },
  { asks: 'usual', place: SITE, eased: false },
  { asks: 'road', place: ROAD, eased: false },
];

const heightOf = ({ place, eased }: (typeof DROPS)[number]): Outcome =>
  eased
    ? [place.easedM, `${place.route}引込線で，技術上やむを得ず，交通に支障がないときの高さである。`]
    : [place.leastM, `${place.route}引込線の，原則の高さである。`];

export const serviceHeight: Reader = ({ target }) => {
  if (target.type !== 'device' || !isA(target.device, 'service')) return [];
  return DROPS.map(drop => {
    const { wanted, route, given, leastM, easedM } = drop.place;
    const [condition, step] = drop.eased
      ? ['技術上やむを得ない事情があり，交通にも支障がない', `${easedM} m まで下げられる`]
      : ['技術上やむを得ない事情はない', '原則より低くはできない'];
    return {
      asks: drop.asks,
      pose: () => ({
        stem: `${wanted}［m］は。\nただし，${given}${condition}ものとする。`,
        ...numericOptions(heightOf(drop), [
          ...DROPS.map(heightOf),
          [2, '人の手が届く高さで，どの場合にも認められない。'],
          [railway.leastM, `${railway.name}の高さである。`],
        ]),
        point: '引込線の高さは，道路を横断するかどうかと，ただし書きの条件で決まる。',
        working: [
          '矢印の先の稲妻形は受電点で，電柱からの引込線をここで建物に留める。',
          `${route}引込線は，${leastM} m 以上が原則である。`,
          `${condition}ので，${step}。`,
        ],
        remember: `原則は ${elsewhere.leastM} m，道路の横断は ${road.leastM} m。やむを得ず，交通に支障がなければ，それぞれ ${elsewhere.easedM} m と ${road.easedM} m。`,
        explanationFigure: serviceHeightsFigure(),
        source: '電技解釈 第116条',
      }),
    };
  });
};

const STRUCTURES = { wood: '木造', steel: '鉄骨造', concrete: '鉄筋コンクリート造' };

const WORKS: { text: string; method: WiringMethod; trait: string; metalSheathed?: boolean }[] = [
  { text: '金属管工事（ねじなし電線管）', method: 'metalConduit', trait: '管が電気を通す' },
  {
    text: '合成樹脂管工事（硬質ポリ塩化ビニル電線管）',
    method: 'resinConduit',
    trait: '管が電気を通さない',
  },
  { text: 'ケーブル工事（VVR）', method: 'cable', trait: 'VVR の外装は電気を通さない' },
  { text: 'がいし引き工事', method: 'insulator', trait: '電線をがいしで壁から離す' },
  { text: 'ケーブル工事（CV）', method: 'cable', trait: 'CV の外装は電気を通さない' },
  {
    text: 'ケーブル工事（MI）',
    method: 'cable',
    trait: 'MI は金属の外装をもつ',
    metalSheathed: true,
  },
  { text: '金属可とう電線管工事', method: 'flexibleConduit2', trait: '金属製の可とう電線管' },
  { text: '金属線ぴ工事', method: 'metalRaceway', trait: '屋内用の金属線ぴ' },
  { text: '金属ダクト工事', method: 'metalDuct', trait: '屋内用の金属ダクト' },
];

function judged(work: (typeof WORKS)[number], timber: boolean) {
  const allowedOn = (wood: boolean) =>
    isAllowedForServiceRun(work.method, { ...work, timber: wood, exposure: 'exposed' });
  const limit = allowedOn(false)
    ? 'ので木造の屋側には使えず，木造以外の建物なら施設できる'
    : 'は，どの構造の建物でも，この部分には使えない';
  return {
    text: work.text,
    allowed: allowedOn(timber),
    reason: `${work.trait}${allowedOn(true) ? 'ので，建物の構造を問わず施設できる' : limit}。`,
  };
}

export const serviceMethod = ofRuns(({ plan }, run) => {
  if (!isA(deviceOf(plan, run.from), 'service') || run.laid === 'buried') return [];
  const timber = plan.building.structure === 'wood';
  const structure = STRUCTURES[plan.building.structure];
  return [false, true].map(wanted => ({
    asks: wanted ? 'allowed' : 'barred',
    blank: labelBlank(plan, run),
    pose: mix => ({
      stem: `部分は，${structure}の外壁に沿う引込線の屋側部分である。ここに${wanted ? '**施設できる**' : '施設できない'}工事は。\nただし，展開した場所とする。`,
      ...oddOneAmong(
        mix(WORKS).map(work => judged(work, timber)),
        ({ allowed }) => allowed === wanted,
      ),
      point: '引込口より手前の外壁に使える工事は限られ，木造ではさらに少なくなる。',
      working: [
        '矢印の先は受電点から電力量計へ向かう線で，盤の遮断器より電源側にある。',
        '使える工事は，がいし引き，合成樹脂管，金属管，バスダクト，ケーブルの五つである。',
        timber
          ? '木造では漏電が火災につながるので，金属管，バスダクト，金属外装のケーブルは除かれる。'
          : `この建物は${structure}なので，五つとも使える。`,
      ],
      remember: '木造の引込口までは，がいし，合成樹脂管，ビニル外装のケーブル。',
      explanationFigure: serviceRunFigure(),
      source: '電技解釈 第110条，第116条',
    }),
  }));
});
