import * as v from 'valibot';
import { OVERLOADS, TRIP_RULES, tripBandName, tripBandOf } from '../../../electrical';
import type { OvercurrentDevice, Overload, TripBand } from '../../../electrical';
import type { Random } from '../../../random';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { crossedBlanks, FILL_THE_BLANKS } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { say } from '../shared/wording';
import { risingScale } from './figures';

const SKILL = 'overcurrent-trip-time';

const DEVICES = {
  breaker: { name: '配線用遮断器', acts: '動作', other: 'fuse' },
  fuse: { name: 'ヒューズ', acts: '溶断', other: 'breaker' },
} as const;

const rated = { device: rowOf(DEVICES), ratingA: v.number() };

/** Breakers and small ratings come up most, as on the paper. */
const rollRated = (random: Random) => ({
  device: random.pick(['breaker', 'breaker', 'fuse'] as const),
  ratingA: random.pick([20, 20, 30, 30, 40, 50, 60, 100]),
});

function teaching(device: OvercurrentDevice, ratingA: number, ...asked: Overload[]) {
  const { name, acts } = DEVICES[device];
  const { times } = TRIP_RULES[device];
  const current = (multiple: number) => say`${multiple} 倍\n${ratingA * multiple} A`;
  return {
    remember: `定格の小さい区分から順に，${times.slight} 倍は 60，60，120 分。2 倍は 2，4，6 分。`,
    explanationFigure: risingScale(`定格電流 ${ratingA} A の${name}`, [
      { name: current(times.held), text: `${acts}しない`, stressed: false },
      ...OVERLOADS.map(overload => ({
        name: current(times[overload]),
        text: `${tripBandOf(device, ratingA).minutes[overload]} 分以内`,
        stressed: asked.includes(overload),
      })),
    ]),
    source: '電技解釈 第33条',
  };
}

const longestTime = defineTemplate({
  id: 'trip-time',
  skill: SKILL,
  givens: v.object({ ...rated, overload: v.picklist(OVERLOADS) }),
  roll: random => ({ ...rollRated(random), overload: random.pick(OVERLOADS) }),
  ask({ device, ratingA, overload }) {
    const { name, acts } = DEVICES[device];
    const { times, bands } = TRIP_RULES[device];
    const band = tripBandOf(device, ratingA);
    const amps = ratingA * times[overload];
    const cell = (row: TripBand, column: Overload): Outcome => [
      row.minutes[column],
      `定格電流が ${tripBandName(row)}で，${times[column]} 倍の電流のときの限度である。`,
    ];
    const likeliestFirst = [
      ...OVERLOADS.map(column => cell(band, column)),
      ...[overload, ...OVERLOADS].flatMap(column => bands.map(row => cell(row, column))),
    ];
    return {
      stem: say`定格電流 ${ratingA} A の${name}で保護した低圧の回路が過負荷になり，${amps} A の電流が流れ続けている。この${name}が${acts}するまでに許される時間の最大値［分］は。`,
      ...numericOptions(cell(band, overload), likeliestFirst),
      point: '電流が定格の何倍かと，定格電流の区分とで，時間の限度が決まる。',
      working: [
        say`流れている電流は，定格電流の ${amps} ÷ ${ratingA} = ${times[overload]} 倍。`,
        `区分は，流れた電流ではなく，定格電流の ${ratingA} A で選ぶ。`,
        `定格電流が ${tripBandName(band)}の${name}は，${times[overload]} 倍の電流で ${band.minutes[overload]} 分以内に${acts}しなければならない。`,
      ],
      ...teaching(device, ratingA, overload),
    };
  },
});

const leastCurrent = defineTemplate({
  id: 'trip-current',
  skill: SKILL,
  givens: v.object(rated),
  roll: rollRated,
  ask({ device, ratingA }) {
    const { name, acts, other } = DEVICES[device];
    const { times } = TRIP_RULES[device];
    const { minutes } = tripBandOf(device, ratingA);
    const at = (multiple: number, remark: string): Outcome => [
      ratingA * multiple,
      `定格電流の ${multiple} 倍で，${remark}。`,
    ];
    return {
      stem: `低圧電路に，定格電流 ${ratingA} A の${name}を施設する。${minutes.slight} 分以内に${acts}することが求められる電流の最小値［A］は。`,
      ...numericOptions(at(times.slight, `${minutes.slight} 分以内の${acts}が求められる`), [
        at(TRIP_RULES[other].times.slight, `${DEVICES[other].name}の倍率である`),
        at(times.double, `${minutes.double} 分以内の${acts}が求められる電流である`),
        at(TRIP_RULES.fuse.times.held, 'ヒューズが耐えなければならない倍率である'),
        at(TRIP_RULES.breaker.times.held, `この電流で${acts}してはならない`),
      ]),
      point: `${name}に時間内の${acts}が求められるのは，定格電流の ${times.slight} 倍からである。`,
      working: [say`${ratingA} × ${times.slight} = ${ratingA * times.slight} A`],
      ...teaching(device, ratingA, 'slight'),
    };
  },
});

const blanks = defineTemplate({
  id: 'trip-blanks',
  skill: SKILL,
  givens: v.object(rated),
  roll: rollRated,
  ask({ device, ratingA }) {
    const { name, acts, other } = DEVICES[device];
    const { slight, double } = TRIP_RULES[device].times;
    const mistaken = TRIP_RULES[other].times.slight;
    const band = tripBandOf(device, ratingA);
    const neighbour = tripBandOf(device, band.overA || band.upToA + 1);
    return {
      stem: `${FILL_THE_BLANKS}\n低圧電路の定格電流 ${ratingA} A の${name}は，定格電流の（A）倍の電流で ${band.minutes.slight} 分以内に，${double} 倍の電流で（B）分以内に${acts}することと定められている。`,
      ...crossedBlanks(
        {
          right: slight,
          wrong: mistaken,
          slip: `${mistaken} 倍は，${DEVICES[other].name}の倍率である。`,
        },
        {
          right: band.minutes.double,
          wrong: neighbour.minutes.double,
          slip: `${neighbour.minutes.double} 分は，定格電流が ${tripBandName(neighbour)}のときの値である。`,
        },
        `${name}の倍率と，${tripBandName(band)}の区分の時間である。`,
      ),
      point: `この${name}は，${slight} 倍で ${band.minutes.slight} 分以内，${double} 倍で ${band.minutes.double} 分以内に${acts}する。`,
      working: [],
      ...teaching(device, ratingA, ...OVERLOADS),
    };
  },
});

export const tripTimeTemplates = [longestTime, leastCurrent, blanks];
