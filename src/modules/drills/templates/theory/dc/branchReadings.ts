import * as v from 'valibot';
import { inSeries } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import type { Draft } from '../../../draft';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { isNeat, say } from '../../shared/wording';
import { misfits, numberChoices } from '../choices';
import { until } from '../givens';
import { ladder } from '../schematic/ladder';
import { energised, ohmsOf, part, resistorsOf, series } from '../schematic/net';
import type { Element } from '../schematic/net';
import { stacked } from '../schematic/panel';
import { battery, voltageShares } from './figures';
import {
  forkSteps,
  forksTo,
  livePart,
  miscombined,
  reducesByHand,
  reductionSteps,
  totalCurrentStep,
} from './reduction';
import { build, PLAIN_SHAPES, rollVolts, rollWiring, wiringEntries } from './shapes';

/** `target` is the resistance of the one resistor that is asked about. */
const circuit = v.object({ ...wiringEntries(PLAIN_SHAPES), volts: positive, target: positive });
type Circuit = v.InferOutput<typeof circuit>;

function analyse({ volts, target, ...wiring }: Circuit, arrowed = false) {
  const withArrow = (one: Element) =>
    arrowed && one.ohms === target ? series(part('arrow', 'I'), one) : one;
  const { sections, net } = build(wiring, withArrow);
  const [resistor, twin] = resistorsOf(net).filter(({ ohms }) => ohms === target);
  if (!resistor || twin) return undefined;
  const whole = livePart(net);
  // A branch straight across the source is worked alone: the others do not affect it.
  const branches = whole.kind === 'parallel' ? whole.members : [];
  const live = branches.find(branch => resistorsOf(branch).includes(resistor)) ?? whole;
  const forks = forksTo(resistor, live, volts / ohmsOf(live));
  return { sections, net, resistor, live, forks, isBranch: live !== whole };
}

function rollCircuit(random: Random) {
  const shape = random.pick(PLAIN_SHAPES);
  return until(
    () => {
      const wiring = rollWiring(random, shape);
      const { net } = build(wiring);
      const target = random.pick(resistorsOf(net)).ohms;
      return { ...wiring, target, volts: rollVolts(random, ohmsOf(net)) };
    },
    givens => {
      const found = givens.volts > 0 && analyse(givens);
      if (!found || found.live === found.resistor) return false;
      const currents = [
        givens.volts / ohmsOf(found.live),
        ...found.forks.map(one => one.branchAmps),
      ];
      const isEasy = (amps: number) => amps > 1.1 && isNeat(2 * amps, amps < 5 ? 1 : 2);
      return reducesByHand(found.live) && currents.every(isEasy);
    },
  );
}

/** The way to the current in the target, and the currents that slips give in its place. */
function trace(givens: Circuit, arrowed = false) {
  const found = analyse(givens, arrowed);
  if (!found) throw new Error(`Exactly one resistor must be of ${givens.target} Ω`);
  const { volts, target } = givens;
  const { sections, net, resistor, live, forks, isBranch } = found;
  const solved = energised(net, volts);
  const amps = solved.amps(resistor);
  const ohms = ohmsOf(live);
  const wrongAmps: Outcome[] = [
    ...forks.slice(-1).flatMap((fork): Outcome[] => [
      [fork.amps - amps, '分流の比を逆にして，もう一方の枝の電流を使った値である。'],
      [fork.amps, '枝に分かれる前の電流を，そのまま使った値である。'],
      [fork.amps / 2, '抵抗が違うのに，電流が半分ずつに分かれるとした値である。'],
    ]),
    [volts / target, say`${volts} V がすべて ${target} Ω に加わるとした値である。`],
    [solved.totalAmps, '電源から流れ出る電流の全部を使った値である。'],
    ...(forks.length
      ? []
      : [
          [
            volts / (ohms - target),
            say`${target} Ω 自身を，合成抵抗に入れ忘れた値である。`,
          ] as const,
        ]),
    [
      volts / inSeries(resistorsOf(net).map(one => one.ohms)),
      'すべての抵抗を 1 本の直列回路とした値である。',
    ],
    ...miscombined(live).map(([wrong, why]): Outcome => [(amps * ohms) / wrong, why]),
  ];
  const steps = [
    ...reductionSteps(live),
    isBranch
      ? say`この枝には ${volts} V がそのまま加わる：{${volts}}/{${ohms}} = ${volts / ohms} A`
      : totalCurrentStep(live, volts),
    ...forks.flatMap(forkSteps),
  ];
  const shared = {
    figure: stacked(ladder(sections, { source: battery(volts) })),
    explanationFigure: isBranch ? undefined : voltageShares(live, volts),
    source: 'オームの法則',
  };
  return { solved, resistor, amps, wrongAmps, steps, shared };
}

const DIVIDING = '直列は電流が共通，並列は電圧が共通。並列では，抵抗の小さい枝ほど多く流れる。';

function askCurrent(givens: Circuit): Draft {
  const { amps, wrongAmps, steps, shared } = trace(givens, true);
  const { target } = givens;
  return {
    ...shared,
    stem: say`図の直流回路で，${target} Ω の抵抗を流れる電流 I［A］は。`,
    ...numberChoices(
      [amps, say`${target} Ω には ${amps * target} V が加わり，${amps} A が流れる。`],
      [...wrongAmps, [amps * target, 'この抵抗の両端の電圧［V］の値である。']],
    ),
    point: '抵抗をまとめて大もとの電流を出し，求める抵抗までたどる。',
    working: steps,
    remember: DIVIDING,
  };
}

function askVoltage(givens: Circuit): Draft {
  const { solved, resistor, amps, wrongAmps, steps, shared } = trace(givens);
  const { volts, target } = givens;
  const answer = solved.volts(resistor);
  return {
    ...shared,
    stem: say`図の直流回路で，${target} Ω の抵抗の両端の電圧［V］は。`,
    ...numberChoices(
      [answer, say`${target} Ω に ${amps} A が流れるので，${answer} V になる。`],
      [
        [volts - answer, '電源の電圧のうち，ほかの抵抗が受け持つ分である。'],
        ...wrongAmps
          .map(([wrong, why]): Outcome => [wrong * target, why])
          .filter(([wrong]) => wrong <= volts),
        [volts / 2, '抵抗の比を考えず，電源の電圧を半分にした値である。'],
      ],
    ),
    point: 'その抵抗を流れる電流を求めて，抵抗の値を掛ける。',
    working: [...steps, say`${target} Ω の電圧：${amps}×${target} = ${answer} V`],
    remember: DIVIDING,
  };
}

function askPower(givens: Circuit): Draft {
  const { solved, resistor, amps, wrongAmps, steps, shared } = trace(givens);
  const { volts, target } = givens;
  const watts = solved.watts(resistor);
  return {
    ...shared,
    stem: say`図の直流回路で，${target} Ω の抵抗が消費する電力［W］は。`,
    ...numberChoices(
      [watts, say`${target} Ω に ${amps} A が流れるので，I²R は ${watts} W になる。`],
      [
        [volts * solved.totalAmps, '回路全体の消費電力である。'],
        [amps * target, '電流を 2 乗していない。これは抵抗の両端の電圧の値である。'],
        ...wrongAmps.map(([wrong, why]): Outcome => [wrong ** 2 * target, why]),
        [volts * solved.totalAmps - watts, 'ほかの抵抗が消費する電力の合計である。'],
        [volts * amps, 'この抵抗の電流に，電源の電圧を掛けた値である。'],
        [2 * amps * target, '電流を 2 乗せず，2 倍している。'],
        ...misfits(
          watts,
          (_, times) => say`この抵抗の電流が ${amps * Math.sqrt(times)} A のときの電力である。`,
          [0.25, 4],
        ),
      ],
    ),
    point: 'その抵抗を流れる電流を求めて，P = I²R に入れる。',
    working: [...steps, say`P = I²R = ${amps}²×${target} = ${watts} W`],
    remember: '電力の式には，その抵抗自身の電流と電圧を入れる。',
  };
}

export const branchReadings = [
  { id: 'branch-current', skill: 'dc-current-division', ask: askCurrent },
  { id: 'branch-voltage', skill: 'dc-current-division', ask: askVoltage },
  { id: 'branch-power', skill: 'dc-resistor-power', ask: askPower },
].map(template => defineTemplate({ ...template, givens: circuit, roll: rollCircuit }));
