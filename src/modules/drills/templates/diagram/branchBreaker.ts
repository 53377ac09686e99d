import { PLAIN_OUTLET_AMPS } from '../../../drawing/symbols';
import { BRANCH_RULES, branchRule, unprotectedPoles } from '../../../electrical';
import { devicesOn, isA, isFeeder } from '../../../plan';
import type { Branch, Plan } from '../../../plan';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { receptacleRange } from '../distribution/tables';
import { soundBranchesFigure } from '../installation/boardFigures';
import { crossedBlanks } from '../shared/crossed';
import { oddOneAmong } from './choices';
import type { Asking, Reader } from './onPlan';
import { roomNameAt } from './sheet';

const SOURCE = '電技解釈 第149条';
const ORDINARY = 'で，電動機だけに至る分岐回路の特例は用いないもの';

const ofBranchBreakers =
  (read: (plan: Plan, branch: Branch) => Asking[]): Reader =>
  ({ plan, target }) =>
    target.type === 'breaker' && target.branch && !isFeeder(plan, target.branch.letter)
      ? read(plan, target.branch)
      : [];

/**
 * The largest breaker that a circuit's plain receptacle allows. With only larger receptacles the
 * limit would turn on wire sizes and lengths that the sheet leaves out.
 */
function limitOn(plan: Plan, { letter }: Branch) {
  const devices = devicesOn(plan, letter);
  const plain = devices.find(device => isA(device, 'receptacle') && !device.outlet?.amps);
  if (!plain) return undefined;
  const lawful = BRANCH_RULES.filter(
    rule => !rule.fuse && rule.leastReceptacleA <= PLAIN_OUTLET_AMPS,
  );
  const mostA = Math.max(...lawful.map(({ ratingA }) => ratingA));
  const feedsMachine = devices.some(device => isA(device, 'machine'));
  return {
    mostA,
    proviso: `\nただし，この回路につながる器具は平面図のとおり${feedsMachine ? ORDINARY : ''}とする。`,
    found: `回路 ${letter} は，${roomNameAt(plan, plain.at)}のコンセントに至る。電流の傍記がないので，定格は ${PLAIN_OUTLET_AMPS} A である。`,
    verdict: `${PLAIN_OUTLET_AMPS} A のコンセントをつなげる配線用遮断器は，${mostA} A までである。`,
  };
}

/** The blanked label lies between two breakers, so the stem says whose it is. */
const breakerOf = ({ letter }: Branch) => `回路 ${letter} の遮断器`;

const tooLarge = (ratingA: number) =>
  `${ratingA} A の回路につなげるコンセントは，${receptacleRange(branchRule({ ratingA }))} である。`;

export const breakerRating = ofBranchBreakers((plan, branch) => {
  const limit = limitOn(plan, branch);
  if (!limit) return [];
  const { mostA, proviso, found, verdict } = limit;
  const slips = BRANCH_RULES.map(({ ratingA }): Outcome => [
    ratingA,
    ratingA > mostA ? tooLarge(ratingA) : '使える定格だが，上限ではない。',
  ]);
  return [
    {
      asks: 'rating',
      blank: 'label',
      pose: () => ({
        stem: `${breakerOf(branch)}に選べる定格電流の上限［A］は。${proviso}`,
        ...numericOptions([mostA, verdict], slips),
        point: '分岐回路の遮断器の大きさは，その先のコンセントの定格で制限される。',
        working: [found, verdict],
        remember: `ふつうのコンセントがある回路の配線用遮断器は，${mostA} A 以下。`,
        source: SOURCE,
      }),
    },
  ];
});

const BOTH_LIVE = '単相 200 V は 2 本とも電圧線なので，両方の極に素子が要る。';

const TWO_POLE_DEVICES = [
  { text: '2極1素子の配線用遮断器', elements: 1, reason: '素子のない極の過電流を検出できない。' },
  { text: '2極2素子の配線用遮断器', elements: 2, reason: '両方の極で過電流を検出できる。' },
  {
    text: '2極2素子の過負荷保護付漏電遮断器',
    elements: 2,
    reason: '両方の極の過電流に加えて，地絡も検出できる。',
  },
  {
    text: '両方の極にヒューズを入れた開閉器',
    elements: 2,
    reason: 'どちらの極の過電流でも，ヒューズが切れる。',
  },
];

const guardsBothLives = (elements: number) =>
  !unprotectedPoles([
    { line: 'L1', hasElement: true },
    { line: 'L2', hasElement: elements > 1 },
  ]).length;

export const breakerElements = ofBranchBreakers((plan, branch) => {
  if (branch.supply !== '1p200' || !plan.legendAt) return [];
  const lettered = `回路 ${branch.letter} の記号は二重丸で，凡例から単相 200 V と分かる。`;
  const teaching = () => ({
    point: '過電流を検出する素子を省けるのは，接地された中性線の極だけである。',
    remember: '単相 200 V は2極2素子。2極1素子は 100 V 専用。',
    explanationFigure: soundBranchesFigure(),
    source: SOURCE,
  });
  const barred: Asking = {
    asks: 'barred',
    pose: mix => ({
      stem: '箇所の過電流遮断器として，使用できないものは。\nただし，極数と，素子又はヒューズの数だけで判断するものとする。',
      ...oddOneAmong(mix(TWO_POLE_DEVICES), ({ elements }) => !guardsBothLives(elements)),
      working: [lettered, BOTH_LIVE],
      ...teaching(),
    }),
  };
  const limit = limitOn(plan, branch);
  if (!limit) return [barred];
  const pair: Asking = {
    asks: 'pair',
    blank: 'label',
    pose: () => ({
      stem: `${breakerOf(branch)}で，極数・素子数と，定格電流の上限の組合せは。${limit.proviso}`,
      ...crossedBlanks(
        { right: '2極2素子', wrong: '2極1素子', slip: '2極1素子は 100 V の回路専用である。' },
        { right: limit.mostA, wrong: 30, slip: tooLarge(30) },
        '両方の極に素子があり，定格電流もコンセントに合う。',
        (poles, amps) => `${poles}，${amps} A`,
      ),
      working: [`${lettered}2 本とも電圧線なので，素子は二つ要る。`, limit.found, limit.verdict],
      ...teaching(),
      point: '素子の数は回路の電圧で，定格電流はコンセントで決まる。',
    }),
  };
  return [barred, pair];
});
