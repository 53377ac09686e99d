import {
  BURIAL_DEPTHS_M,
  isCable,
  isOverheadWire,
  LAMP_CORD,
  WIRE_CODES,
} from '../../../electrical';
import type { WireCode } from '../../../electrical';
import { first, keysOf } from '../../../lists';
import { labelOf, supplyAt } from '../../../plan';
import type { Plan, Run } from '../../../plan';
import { figureOf } from '../../items';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { wireAndCableFigure } from '../equipment/figures';
import { crossedBlanks } from '../shared/crossed';
import { oddOneAmong } from './choices';
import type { Asking, Reader } from './onPlan';
import { ofRuns } from './runs';
import { labelBlank, showsItsDashes, whereIs } from './sheet';

const BURIED = '矢印の先の線は一点鎖線なので，地中配線である。';
const BURIAL_SOURCE = '電技解釈 第120条';

const ofBuriedRuns = (read: (plan: Plan, run: Run) => Asking[]) =>
  ofRuns(({ plan }, run) =>
    run.laid === 'buried' && showsItsDashes(plan, run) && supplyAt(plan, run.id).line === 'power'
      ? read(plan, run)
      : [],
  );

/** Without CVT, whose three cores do not suit every circuit. */
const OFFERED: WireCode[] = [
  'CV',
  'IV',
  'OW',
  'DV',
  'EM-IE',
  'HIV',
  'VVF',
  'VVR',
  'EM-EEF',
  'EM-CE',
];

const WIRE_FORMS = [
  { asks: 'name', wanted: '使用できる電線', cable: true, byName: true },
  { asks: 'code', wanted: '使用できる電線の記号', cable: true, byName: false },
  { asks: 'barred', wanted: '使用できない電線の記号', cable: false, byName: false },
];

function wireOption(code: WireCode, byName: boolean) {
  const { name } = WIRE_CODES[code];
  const flaw = isOverheadWire(code)
    ? '空中に張る電線で，シースがない'
    : 'シースがなく，管に収めても使えない';
  return {
    code,
    text: byName ? name : code,
    reason: `${byName ? `記号は ${code} ` : name}である。${isCable(code) ? 'シースがあり，地中に使える' : flaw}。`,
  };
}

export const buriedWire = ofBuriedRuns((plan, run) =>
  WIRE_FORMS.map(({ asks, wanted, cable, byName }) => ({
    asks,
    blank: labelOf(plan, run).wire ? 'label' : undefined,
    pose: mix => ({
      stem: `部分の配線に${wanted}は。`,
      ...oddOneAmong(
        mix(OFFERED).map(code => wireOption(code, byName)),
        ({ code }) => isCable(code) === cable,
      ),
      point: '地中の配線に使える電線は，ケーブルだけである。',
      working: [
        BURIED,
        '地中では管の中にも水が入るので，絶縁物の外側をシース（外装）で守ったケーブルを使う。',
        'CV，VVF，VVR，EM-EEF，EM-CE はケーブル。IV，HIV，EM-IE，OW，DV は絶縁電線である。',
      ],
      remember: '一点鎖線を見たらケーブル。屋外用の OW も，引込用の DV も埋められない。',
      explanationFigure: wireAndCableFigure(),
      source: BURIAL_SOURCE,
    }),
  })),
);

const GROUNDS = {
  underHeavyLoads: '車両などの重量物の圧力を受けるおそれがある場所',
  elsewhere: '重量物の圧力を受けるおそれがない場所',
};

const depthIn = (ground: keyof typeof GROUNDS): Outcome => [
  BURIAL_DEPTHS_M[ground],
  `${GROUNDS[ground]}の深さである。`,
];

/** The label is hidden, since a run in a duct has no least depth. */
export const burialDepth = ofBuriedRuns((plan, run) => [
  {
    asks: 'depth',
    blank: labelBlank(plan, run),
    pose(mix) {
      const ground = first(mix(keysOf(GROUNDS)));
      return {
        stem: `部分を直接埋設式で施設する場合，埋設深さの下限［m］は。\nただし，${GROUNDS[ground]}とする。`,
        ...numericOptions(depthIn(ground), [
          ...keysOf(GROUNDS).map(depthIn),
          [0.3, '小勢力回路の電線を埋めるときの深さである。'],
          [0.9, '二つの限度の中間の値で，この区分はない。'],
          [1.5, 'どの場所でも足りる深さだが，下限ではない。'],
        ]),
        point: '直接埋設式の深さは，上から重量物の圧力を受けるかどうかで決まる。',
        working: [
          BURIED,
          `${GROUNDS[ground]}では，${BURIAL_DEPTHS_M[ground]} m 以上の深さに埋める。`,
        ],
        remember: `車が通るなら ${BURIAL_DEPTHS_M.underHeavyLoads} m，通らなければ半分の ${BURIAL_DEPTHS_M.elsewhere} m。`,
        source: BURIAL_SOURCE,
      };
    },
  },
]);

export const lampCord: Reader = ({ plan, target, item }) => {
  if (target.type !== 'device' || target.device.kind !== 'pendant') return [];
  const { leastMm2, allowed, barred } = LAMP_CORD;
  return [
    {
      asks: 'cord',
      pose: mix => ({
        stem: '器具で，白熱電球をつり下げる電球線の種類と，断面積の下限の組合せは。\nただし，乾燥した屋内とする。',
        ...crossedBlanks(
          {
            right: first(mix(allowed)),
            wrong: first(mix(barred)),
            slip: 'ビニルのコード類は電球の熱に弱く，電球線には使えない。',
          },
          { right: leastMm2, wrong: 1.25, slip: `断面積は ${leastMm2} mm² あれば足りる。` },
          '熱に耐えるコードで，断面積も下限の値である。',
          (cord, mm2) => `${cord}，${mm2} mm²`,
        ),
        point: '電球線には，ビニル以外のコードなどを使う。',
        working: [
          `${whereIs(plan, target)}にある，円に横線の図記号はペンダントである。`,
          `天井から電球までをつなぐ電線が電球線で，ゴム系のコードの ${leastMm2} mm² 以上とする。`,
        ],
        remember: `電球線は，ビニル不可，${leastMm2} mm² 以上。`,
        explanationFigure: figureOf(item('pic_pendant')),
        source: '電技解釈 第170条',
      }),
    },
  ];
};
