import * as v from 'valibot';
import type { Random } from '../../../../random';
import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { until } from '../givens';
import { bridgeFigure, potentials } from './bridge';
import type { Bridge } from './bridge';

const pair = v.tuple([positive, positive]);

/** A smaller share of the supply would stand out among the voltages that slips give. */
const LEAST_SHARE = 1 / 8;

function rollResistors(random: Random): [number, number] {
  const scale = random.pick([5, 10]);
  return [scale * random.int(1, 8), scale * random.int(1, 8)];
}

function worksOut({ left, right, volts }: Bridge): boolean {
  const total = volts ?? left[0] + left[1];
  const [leftAmps, rightAmps] = [total / (left[0] + left[1]), total / (right[0] + right[1])];
  return (
    [leftAmps, rightAmps].every(amps => Number.isInteger(amps) && amps <= 10) &&
    right[0] !== right[1] &&
    Math.abs(leftAmps * left[1] - rightAmps * right[1]) >= total * LEAST_SHARE
  );
}

function ask(bridge: Bridge): Draft {
  const { left, right, volts } = bridge;
  const { top, a, b } = potentials(bridge);
  const difference = Math.abs(a - b);
  const divided = (name: string, [upper, lower]: Bridge['left'], potential: number) => [
    say`${name} 側の電流：{${top}}/{${upper}+${lower}} = ${potential / lower} A`,
    say`下の電線から測った ${name} の電位：${potential / lower}×${lower} = ${potential} V`,
  ];
  const cells = [
    say`電池は同じ向きの直列：${left[0]}+${left[1]} = ${top} V`,
    say`下の電線から測った a の電位は，下の電池の ${a} V。`,
  ];
  return {
    stem: '図の直流回路で，端子 a と端子 b の間の電圧［V］は。',
    figure: bridgeFigure(bridge),
    ...numberChoices(
      [difference, say`同じ点から測った a の ${a} V と b の ${b} V の差である。`],
      [
        [b, say`b の下の ${right[1]} Ω に加わる電圧で，a の電位との差をとっていない。`],
        [top - b, say`b の上の ${right[0]} Ω に加わる電圧である。`],
        [Math.abs(top - 2 * b), 'b の上下の抵抗に加わる電圧どうしの差である。'],
        [Math.abs(top - b - a), 'a は下の電線から，b は上の電線から測って，差をとった値である。'],
        [a, '下の電線から測った a の電位で，b の電位との差をとっていない。'],
        [Math.abs(top / 2 - b), 'a の電位を，全体の電圧のちょうど半分とした値である。'],
        [a + b, 'a と b の電位を，引かずに足した値である。'],
        [difference / 2, 'a と b の電位の差を，さらに 2 で割った値である。'],
        [0, 'a-b 間に電流が流れなくても，電位が違えば電圧は現れる。'],
      ],
    ),
    point: '同じ点から測った a と b の電位を求め，その差をとる。',
    working: [
      ...(volts ? divided('a', left, a) : cells),
      ...divided('b', right, b),
      say`a-b 間の電圧：${Math.max(a, b)}−${Math.min(a, b)} = ${difference} V`,
    ],
    remember: '電圧は 2 点の電位の差。どこから測っても，差は変わらない。',
    explanationFigure: bridgeFigure(bridge, true),
    source: 'キルヒホッフの法則',
  };
}

const skill = 'dc-potential-difference';

export const potentialDifferences = [
  defineTemplate({
    id: 'two-cell-difference',
    skill,
    givens: v.object({ left: pair, right: pair }),
    roll(random) {
      const cell = () => random.pick([20, 30, 40, 50, 60, 80, 100, 120]);
      const upper = cell();
      const left: [number, number] = [upper, random.chance(0.6) ? upper : cell()];
      return until(() => ({ left, right: rollResistors(random) }), worksOut);
    },
    ask,
  }),
  defineTemplate({
    id: 'two-divider-difference',
    skill,
    givens: v.object({ left: pair, right: pair, volts: positive }),
    roll(random) {
      const volts = random.pick([60, 100, 120, 200]);
      return until(
        () => ({ volts, left: rollResistors(random), right: rollResistors(random) }),
        worksOut,
      );
    },
    ask,
  }),
];
