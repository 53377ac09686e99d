import {
  CLASS_D_MOST_V,
  EARTHING_CLASSES,
  earthingClassFor,
  LEAST_EARTH_WIRE,
  mostEarthOhms,
  QUICK_TRIP_EARTHING,
} from '../../../electrical';
import {
  branchOf,
  deviceOf,
  devicesOn,
  feedOf,
  isA,
  letterOf,
  partId,
  supplyAt,
  tripsOnLeakage,
} from '../../../plan';
import type { Board, Device, Plan, SupplyPoint } from '../../../plan';
import { numericOptions } from '../../numeric';
import { crossedBlanks } from '../shared/crossed';
import { earthLimitsFigure } from './figures';
import type { Mix, Posed, Reader, Spot } from './onPlan';
import { supplyName } from './sheet';

/** Of every leakage breaker, by the notes of every plan. */
const TRIP_SECONDS = 0.1;

const { C, D } = EARTHING_CLASSES;
const { withinSeconds, mostOhms: easedOhms } = QUICK_TRIP_EARTHING;

/**
 * A metal case round its own leakage main can be argued either way, and so can the terminal of a
 * resin one that serves circuits both with and without a leakage breaker.
 */
function settledAtBoard(plan: Plan, { id, main, branches }: Board): boolean | undefined {
  const { leakageBreaker } = supplyAt(plan, partId(id, 'earth'));
  const settled =
    plan.building.boardCase === 'metal'
      ? leakageBreaker || !tripsOnLeakage(main)
      : branches.every(
          ({ letter }) => supplyAt(plan, partId(letter, 'line')).leakageBreaker === leakageBreaker,
        );
  return settled ? leakageBreaker : undefined;
}

/** The easing is for low-voltage faults, which a neon transformer's are not. */
function earthsNeon(plan: Plan, { id }: Device): boolean {
  const lead = feedOf(plan, id);
  return !!lead && deviceOf(plan, lead.from).kind === 'neon_transformer';
}

/** An earth, or an earthed receptacle, whose limit the board diagrams settle. */
function earthedPoint({ plan, target }: Spot): SupplyPoint | undefined {
  const device = target.type === 'device' ? target.device : undefined;
  const electrode = device ? isA(device, 'earth') : 'kind' in target && target.kind === 'earth';
  if (!electrode && !device?.outlet?.earthing) return undefined;
  if (device && earthsNeon(plan, device)) return undefined;

  const point = supplyAt(plan, target.id);
  const { board, branch, leakageBreaker } = point;
  const sharesBoardEarth = !electrode || !branch;
  if (sharesBoardEarth && settledAtBoard(plan, board) !== leakageBreaker) return undefined;
  const guardedOnFloor =
    branch &&
    !leakageBreaker &&
    devicesOn(plan, branch.letter).some(
      ({ kind, outlet }) => kind.startsWith('leakage') || outlet?.leakageBreaker,
    );
  return guardedOnFloor ? undefined : point;
}

function guardInWords({ board, branch, leakageBreaker }: SupplyPoint): string {
  if (!leakageBreaker) {
    return branch
      ? `回路 ${branch.letter} から電源側へたどっても，漏電遮断器（BE）はない。`
      : '主幹は配線用遮断器（B）である。分岐に BE があっても，その手前の盤の漏電は切れない。';
  }
  const guard = [
    branch && tripsOnLeakage(branch.breaker) && `回路 ${branch.letter} の分岐`,
    !branch?.beforeMain && tripsOnLeakage(board.main) && '主幹',
  ].find(Boolean);
  return `${guard || '電源側の盤'}に漏電遮断器（BE）があり，注意事項から ${TRIP_SECONDS} 秒以内に動作する。`;
}

function limitsAt(point: SupplyPoint) {
  const { board, branch, supply, volts, leakageBreaker } = point;
  const earthing = earthingClassFor(volts);
  const ohms = mostEarthOhms(earthing, leakageBreaker ? TRIP_SECONDS : undefined);
  const { name } = EARTHING_CLASSES[earthing];
  const verdict = `地絡を ${withinSeconds} 秒以内に遮断${leakageBreaker ? 'できる' : 'できない'}ので，${ohms} Ω 以下である。`;
  return {
    name,
    verdict,
    resistance: {
      right: ohms,
      wrong: leakageBreaker ? D.mostOhms : easedOhms,
      slip: leakageBreaker
        ? `${D.mostOhms} Ω は，電源側の漏電遮断器を見落とした値である。`
        : `${easedOhms} Ω まで許されるのは，電源側に漏電遮断器があるときである。`,
    },
    teaching: () => ({
      point: '接地工事の種類は使用電圧で，抵抗値の上限は電源側の漏電遮断器の有無で決まる。',
      working: [
        `「${board.title}」${branch ? `で，この箇所の回路 ${branch.letter} ` : ''}を見る。${supplyName(supply)} は ${CLASS_D_MOST_V} V 以下なので，${name}である。`,
        guardInWords(point),
        verdict,
      ],
      remember: `D種は ${D.mostOhms} Ω，電源側に BE があれば ${easedOhms} Ω。接地線は直径 ${LEAST_EARTH_WIRE.fixedMm} mm 以上。`,
      explanationFigure: earthLimitsFigure(ohms),
      source: '電技解釈 第17条，第29条',
    }),
  };
}

/** A board, then each one that feeds it. */
function boardsFrom(plan: Plan, board: Board): Board[] {
  const feeder = letterOf(plan, board.id);
  return [board, ...(feeder ? boardsFrom(plan, branchOf(plan, feeder).board) : [])];
}

/** Names the diagrams to read, unless the crop shows the only breaker that counts. */
function provisoAt({ plan, target }: Spot, { board }: SupplyPoint): string {
  const titles = boardsFrom(plan, board).map(({ title }) => `「${title}」`);
  const inSight = target.type !== 'device' && titles.length === 1;
  const pointer = inSight ? '' : `電源側の遮断器は${titles.join('と')}のとおりで，`;
  return `\nただし，${pointer}引込線より電源側に，地絡を遮断する装置はないものとする。`;
}

const ofEarths =
  (form: (limits: ReturnType<typeof limitsAt>, mix: Mix) => Omit<Posed, 'working'>): Reader =>
  spot => {
    const point = earthedPoint(spot);
    if (!point) return [];
    const limits = limitsAt(point);
    return [
      {
        asks: 'limits',
        about: `${limits.resistance.right}`,
        pose(mix) {
          const posed = form(limits, mix);
          return { ...posed, stem: posed.stem + provisoAt(spot, point), ...limits.teaching() };
        },
      },
    ];
  };

export const earthResistance = ofEarths(({ resistance, verdict }) => ({
  stem: '箇所の接地工事で，接地抵抗値の上限［Ω］は。',
  ...numericOptions(
    [resistance.right, verdict],
    [
      [resistance.wrong, resistance.slip],
      [C.mostOhms, `${CLASS_D_MOST_V} V を超える機器に施す，${C.name}の値である。`],
      [CLASS_D_MOST_V, `${CLASS_D_MOST_V} は，C種とD種を分ける電圧［V］である。`],
    ],
  ),
}));

export const earthClass = ofEarths(({ name, resistance, verdict }, mix) => ({
  stem: '箇所に施す接地工事の種類と，接地抵抗値の上限の組合せは。',
  key: { text: `${name}，${resistance.right} Ω`, reason: verdict },
  wrong: mix([
    {
      text: `${C.name}，${C.mostOhms} Ω`,
      reason: `C種は，使用電圧が ${CLASS_D_MOST_V} V を超えるときの接地工事である。`,
    },
    {
      text: `${C.name}，${easedOhms} Ω`,
      reason: `${CLASS_D_MOST_V} V を超える電路に，漏電遮断器があるときの組合せである。`,
    },
    { text: `${name}，${resistance.wrong} Ω`, reason: resistance.slip },
  ]),
}));

export const earthWire = ofEarths(({ resistance, verdict }) => {
  const right = LEAST_EARTH_WIRE.fixedMm;
  const wire = { right, wrong: '2.0', slip: `接地線は，直径 ${right} mm あれば足りる。` };
  return {
    stem: '箇所の接地工事で，接地線（軟銅線）の直径の下限と，接地抵抗値の上限の組合せは。',
    ...crossedBlanks(
      wire,
      resistance,
      `接地線は ${right} mm 以上。${verdict}`,
      (mm, ohms) => `${mm} mm，${ohms} Ω`,
    ),
  };
});
