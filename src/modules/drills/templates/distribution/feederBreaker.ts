import * as v from 'valibot';
import { FEEDER_RULE, feederBreaker, feederDesign } from '../../../electrical/distribution';
import type { FeederLoads } from '../../../electrical/distribution';
import type { Random } from '../../../random';
import { num } from '../../../text';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import {
  feederAsking,
  feederLoads,
  rollLoads,
  totalSteps,
  wireStep,
  wrongCases,
} from './feederCurrent';
import { amps } from './quantities';

const skill = 'feeder-design';
const { breakerPerMotorA, breakerPerWireA } = FEEDER_RULE;

/** Above this the law also allows the next standard rating, and the limit is no longer one number. */
const MOST_WIRE_A = 100;

function limits(loads: FeederLoads, wireA: number) {
  const { motorA, otherA } = feederDesign(loads);
  const { byLoadsA, byWireA, mostA } = feederBreaker(loads, wireA);
  return {
    mostA,
    looserA: Math.max(byLoadsA, byWireA),
    steps: [
      `負荷から決まる上限は ${breakerPerMotorA} × ${num(motorA)} + ${num(otherA)} = ${amps(byLoadsA)}`,
      `電線から決まる上限は ${breakerPerWireA} × ${num(wireA)} = ${amps(byWireA)}`,
      `小さいほうを取って ${amps(mostA)}`,
    ],
    remember: `幹線の遮断器は，${breakerPerMotorA}I_{M} + I_{H} と，許容電流の ${breakerPerWireA} 倍の小さいほうまで。`,
  };
}

/** A feeder whose two limits differ, so that choosing between them matters. */
function rollFeeder(random: Random, wireFor: (leastA: number) => number) {
  const loads = rollLoads(random);
  const wireA = wireFor(feederDesign(loads).wireA);
  const { mostA, looserA } = limits(loads, wireA);
  return wireA <= MOST_WIRE_A && mostA < looserA ? { ...loads, wireA } : undefined;
}

export const feederBreakerTemplates = [
  defineTemplate({
    id: 'feeder-breaker',
    skill,
    givens: v.object({ ...feederLoads.entries, wireA: v.pipe(positive, v.maxValue(MOST_WIRE_A)) }),
    roll: random => rollFeeder(random, leastA => 10 * Math.ceil(leastA / 10)),
    ask({ wireA, ...loads }) {
      const { motorA, otherA } = feederDesign(loads);
      const { mostA, looserA, steps, remember } = limits(loads, wireA);
      return {
        ...feederAsking(
          loads,
          `幹線の許容電流が ${amps(wireA)} のとき，幹線を保護する過電流遮断器の定格電流の上限［A］`,
        ),
        ...numericOptions(
          [mostA, '2 つの上限のうち，小さいほうの値である。'],
          [
            [looserA, '2 つの上限のうち，大きいほうを選んでいる。'],
            [wireA, '電動機がない幹線での上限である。'],
            [
              breakerPerMotorA * (motorA + otherA),
              `電熱器の分まで ${breakerPerMotorA} 倍した値である。`,
            ],
            [breakerPerMotorA * motorA, `電動機の分を ${breakerPerMotorA} 倍しただけの値である。`],
            [
              breakerPerWireA * motorA + otherA,
              `電動機の分を ${breakerPerWireA} 倍している。${breakerPerWireA} 倍するのは幹線の許容電流である。`,
            ],
          ],
        ),
        point: '電動機の始動電流で切れないよう，幹線の遮断器は電線の許容電流より大きくできる。',
        working: [...totalSteps(loads), ...steps],
        remember,
      };
    },
  }),
  defineTemplate({
    id: 'feeder-current-and-breaker',
    skill,
    givens: feederLoads,
    roll: random => rollFeeder(random, leastA => leastA),
    ask(loads) {
      const { wireA } = feederDesign(loads);
      const { mostA, looserA, steps, remember } = limits(loads, wireA);
      const pair = (wire: number, breaker: number, reason: string) => ({
        text: `I_{W} = ${num(wire)}，I_{B} = ${num(breaker)}`,
        rank: 1000 * wire + breaker,
        reason,
      });
      const looser = 'I_{B} は，2 つの上限のうち大きいほうを選んでいる。';
      return {
        ...feederAsking(
          loads,
          '幹線に最低限必要な許容電流 I_{W}［A］と，その許容電流の幹線を保護する過電流遮断器の定格電流の上限 I_{B}［A］の組合せとして，正しいもの',
        ),
        key: pair(wireA, mostA, 'I_{W} を求めてから，2 つの上限の小さいほうを I_{B} としている。'),
        wrong: [
          pair(wireA, looserA, `I_{W} は正しい。${looser}`),
          ...wrongCases(loads)
            .slice(0, 1)
            .flatMap(([slipA, reason]) => [
              pair(slipA, mostA, `I_{W} が誤り。${reason}`),
              pair(slipA, looserA, `I_{W} は割増しの条件を取り違え，${looser}`),
            ]),
        ],
        point: '先に幹線の許容電流を求め，それを使って遮断器の 2 つの上限を比べる。',
        working: [...totalSteps(loads), wireStep(loads), ...steps],
        remember,
      };
    },
  }),
];
