import * as v from 'valibot';
import { FEEDER_RULE, feederBreaker, feederDesign } from '../../../electrical/distribution';
import type { FeederLoads } from '../../../electrical/distribution';
import type { Random } from '../../../random';
import { num } from '../../../text';
import type { Draft } from '../../draft';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { feederSketch } from './figures/feeder';
import { framed, gridSketch } from './figures/grid';
import { amps, isMultiple, percent } from './quantities';
import { feederCases, feederTable } from './tables';

const skill = 'feeder-design';

export const feederLoads = v.object({
  motorsA: v.pipe(v.array(positive), v.nonEmpty()),
  othersA: v.array(positive),
  demandPercent: v.pipe(positive, v.maxValue(100)),
});
type Loads = v.InferOutput<typeof feederLoads>;

const MOTOR_SETS = [
  [20],
  [8, 16],
  [12, 20],
  [15, 25],
  [12, 12, 12],
  [16, 16, 16],
  [20, 30],
  [20, 40],
  [30, 40],
  [20, 30, 30],
];
const HEATER_SETS = [[5], [15], [20], [5, 10], [10, 15], [20, 20], [20, 30]];

export const rollLoads = (random: Random): Loads => ({
  motorsA: random.pick(MOTOR_SETS),
  othersA: random.pick(HEATER_SETS),
  demandPercent: 100,
});

function rollWithDemand(random: Random): Loads | undefined {
  const motorsA = Array<number>(random.int(2, 4)).fill(random.pick([10, 15, 20, 25]));
  const othersA = random.pick([[], [10], [20]]);
  return random
    .shuffle([60, 70, 80, 90])
    .map(demandPercent => ({ motorsA, othersA, demandPercent }))
    .find(loads => isMultiple(feederDesign(loads).wireA, 1));
}

/** The steps that find I_M and I_H. */
export function totalSteps(loads: FeederLoads) {
  const { motorA, otherA } = feederDesign(loads);
  const total = (ratings: readonly number[], result: number) => {
    const sum = ratings.map(one => num(one)).join(' + ');
    if (loads.demandPercent === 100 || !ratings.length) {
      return ratings.length > 1 ? `${sum} = ${amps(result)}` : amps(result);
    }
    return `${ratings.length > 1 ? `(${sum})` : sum} × ${num(loads.demandPercent / 100)} = ${amps(result)}`;
  };
  return [
    `電動機 I_{M} = ${total(loads.motorsA, motorA)}`,
    `その他 I_{H} = ${total(loads.othersA, otherA)}`,
  ];
}

export function wireStep(loads: FeederLoads) {
  const { motorA, otherA, motorFactor, wireA } = feederDesign(loads);
  const condition = feederCases().find(({ factor }) => factor === motorFactor)?.condition;
  const times = motorFactor === 1 ? '' : `${motorFactor} × `;
  return `${condition}なので，${times}${num(motorA)} + ${num(otherA)} = ${amps(wireA)}`;
}

/** The design current by each of the two cases that do not apply. */
export function wrongCases(loads: FeederLoads): Outcome[] {
  const { motorA, otherA, motorFactor } = feederDesign(loads);
  return feederCases()
    .filter(({ factor }) => factor !== motorFactor)
    .map(({ factor, condition }) => [
      factor * motorA + otherA,
      `${factor === 1 ? 'そのまま足す' : `電動機の分を ${factor} 倍する`}のは，${condition}のときである。`,
    ]);
}

export function feederAsking(loads: FeederLoads, wanted: string) {
  const machines = [
    `三相誘導電動機 ${loads.motorsA.length} 台`,
    ...(loads.othersA.length ? [`電熱器 ${loads.othersA.length} 台`] : []),
  ];
  return {
    stem: `図の低圧屋内幹線から，${machines.join('と')}に電気を送る。${wanted}は。\nただし，図中の数値は定格電流を示し，需要率はどの負荷も ${percent(loads.demandPercent)} とする。`,
    figure: framed(feederSketch(loads)),
    source: SOURCES.feeder,
  };
}

function askCurrent(loads: Loads): Draft {
  const { motorA, otherA, motorFactor, wireA } = feederDesign(loads);
  const { smallMotorsUpToA, smallMotorFactor, largeMotorFactor } = FEEDER_RULE;
  const undemanded = feederDesign({ ...loads, demandPercent: 100 }).wireA;
  const stressed = (row: number) => feederCases()[row]?.factor === motorFactor;
  return {
    ...feederAsking(loads, '幹線の太さを決める根拠となる電流の最小値［A］'),
    ...numericOptions(
      [
        wireA,
        motorFactor === 1
          ? '割増しが要らないので，そのまま足した値である。'
          : `電動機の分だけを ${motorFactor} 倍して求めた値である。`,
      ],
      [
        [undemanded, '需要率を掛け忘れた値である。'],
        ...wrongCases(loads),
        [motorFactor * (motorA + otherA), '電熱器の分まで割り増しした値である。'],
        [
          motorFactor * Math.max(motorA, otherA),
          `${motorA >= otherA ? '電熱器' : '電動機'}の分を足し忘れた値である。`,
        ],
        [
          smallMotorFactor * (motorA + otherA),
          `条件を確かめず，負荷の合計を ${smallMotorFactor} 倍した値である。`,
        ],
        [feederBreaker(loads).byLoadsA, '幹線の遮断器を決める式 3I_{M} + I_{H} の値である。'],
      ],
    ),
    point: '電動機の電流の合計がその他の負荷より大きいときは，電動機の分だけを割り増しする。',
    working: [...totalSteps(loads), wireStep(loads)],
    remember: `電動機が ${amps(smallMotorsUpToA)} 以下なら ${smallMotorFactor} 倍，超えたら ${largeMotorFactor} 倍。需要率は先に掛ける。`,
    explanationFigure: framed(gridSketch({ ...feederTable(), stressed })),
  };
}

export const feederCurrentTemplates = [
  defineTemplate({
    id: 'feeder-current',
    skill,
    givens: feederLoads,
    roll: rollLoads,
    ask: askCurrent,
  }),
  defineTemplate({
    id: 'feeder-current-with-demand',
    skill,
    givens: feederLoads,
    roll: rollWithDemand,
    ask: askCurrent,
  }),
];
