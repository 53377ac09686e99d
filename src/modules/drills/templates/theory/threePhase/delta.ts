import { BY_HAND } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import { roundTo } from '../../../../text';
import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { comesTo, isNeat, say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { until } from '../givens';
import { balanced, rollPhase, suppliedLoad } from './balanced';
import type { SuppliedLoad } from './balanced';

const { root3 } = BY_HAND;

const rollLoad = (random: Random) =>
  until(
    () => ({ lineVolts: random.pick([200, 200, 200, 100, 210]), ...rollPhase(random) }),
    ({ lineVolts, resistance, reactance }) => {
      const amps = lineVolts / Math.round(Math.hypot(resistance, reactance));
      return Number.isInteger(amps) && amps <= 25 && isNeat(3 * amps ** 2 * resistance);
    },
  );

function solve(load: SuppliedLoad) {
  const solved = balanced('delta', load);
  const { impedance, amps, impedanceSteps } = solved;
  const current = say`相電流：{${load.lineVolts}}/{${impedance}} = ${amps} A`;
  return { ...solved, steps: [...impedanceSteps, current] };
}

function askPower(load: SuppliedLoad): Draft {
  const { lineVolts, resistance, reactance } = load;
  const { find, amps, steps, shown } = solve(load);
  const phaseWatts = find('watts');
  const kilowatts = find('totalWatts') / 1000;
  return {
    stem: say`図の三相負荷に線間電圧 ${lineVolts} V を加えた。負荷全体の消費電力［kW］は。`,
    ...shown(say`${lineVolts} V`),
    ...numberChoices(
      [kilowatts, say`1 相の抵抗が消費する ${phaseWatts} W の 3 倍である。`],
      [
        [kilowatts / 3, '1 相分の電力で，3 倍していない。'],
        [(3 * find('voltAmps')) / 1000, '電圧×電流を 3 倍しただけの，皮相電力である。'],
        reactance > 0 && [
          (3 * find('vars')) / 1000,
          '抵抗でなくリアクタンスを掛けた，無効電力である。',
        ],
        [(kilowatts * 2) / 3, '2 相分しか足していない。'],
        [(kilowatts * root3) / 3, '1 相の電力を，3 倍でなく √3 倍している。'],
        [(3 * lineVolts ** 2) / resistance / 1000, 'リアクタンスを無視して，電流を求めている。'],
        [kilowatts * 3, '相電流でなく，その √3 倍の線電流を I²R に入れている。'],
        [kilowatts * root3, '3 相分の電力に，さらに √3 を掛けている。'],
      ],
    ),
    point: '各相に線間電圧がそのまま加わる。1 相の抵抗が消費する電力を求めて，3 倍する。',
    working: [
      ...steps,
      say`1 相の電力：I²R = ${amps}²×${resistance} = ${phaseWatts} W`,
      say`3 相の合計：3×${phaseWatts} = ${3 * phaseWatts} W = ${kilowatts} kW`,
    ],
  };
}

const toTenths = (amps: number) => roundTo(amps, 1);

function askLineCurrent(load: SuppliedLoad): Draft {
  const { lineVolts, resistance, reactance } = load;
  const { find, amps, steps, shown } = solve(load);
  const lineAmps = find('lineAmps');
  return {
    stem: say`図の負荷を線間電圧 ${lineVolts} V の三相電源につないだ。電線を流れる電流 I［A］は。`,
    ...shown(say`${lineVolts} V`, 'I［A］'),
    ...numberChoices(
      [lineAmps, say`相電流 ${amps} A の √3 倍である。`],
      [
        [amps, '1 相を流れる相電流で，√3 を掛けていない。'],
        [amps / root3, '√3 で割っている。Y 結線のときの線電流である。'],
        [(root3 * lineVolts) / resistance, '抵抗だけで割り，リアクタンスを入れていない。'],
        [BY_HAND.root2 * amps, '√3 でなく，√2 を掛けている。'],
        [2 * amps, '位相の違う 2 つの相電流を，そのまま足している。'],
        [BY_HAND.root2 * lineAmps, '線電流の最大値である。交流の電流は，ふつう実効値で表す。'],
        [3 * amps, '√3 でなく，3 を掛けている。'],
        [
          (root3 * lineVolts) / (resistance + reactance),
          'R と X をそのまま足して，インピーダンスとしている。',
        ],
      ],
      toTenths,
    ),
    point: '各相に線間電圧がそのまま加わる。相電流を求めて，√3 倍する。',
    working: [
      ...steps,
      say`線電流：I = ${root3}×${amps} ${comesTo(lineAmps, toTenths(lineAmps))} A`,
    ],
  };
}

export const deltaLoads = [
  { id: 'delta-total-power', ask: askPower },
  { id: 'delta-line-current', ask: askLineCurrent },
].map(template =>
  defineTemplate({ ...template, skill: 'delta-power', givens: suppliedLoad, roll: rollLoad }),
);
