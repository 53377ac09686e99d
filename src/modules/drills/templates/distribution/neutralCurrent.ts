import * as v from 'valibot';
import { neutralCurrent } from '../../../electrical/distribution';
import { num } from '../../../text';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed } from './figures/grid';
import { LOAD_NAMES, neutralMeterSketch, switchedLoadsSketch } from './figures/threeWire';
import { amps, bothSides, watts } from './quantities';
import { neutralStep } from './threeWireDrop';

const skill = 'three-wire-drop';
const HALF_SUPPLY_V = 100;
const CONDITION = 'ただし，電線の抵抗は無視できるものとする。';

const switched = v.object({ upperW: bothSides, lowerW: bothSides });
type Switched = v.InferOutput<typeof switched>;

const named = (sizesW: readonly number[], names: string) =>
  sizesW.map((sizeW, at) => ({ name: names.charAt(at), size: watts(sizeW), sizeW }));

/** Each way to close one switch on either side, with the least neutral current first. */
const closings = ({ upperW, lowerW }: Switched) =>
  named(upperW, 'ab')
    .flatMap(upper =>
      named(lowerW, 'cd').map(lower => {
        const neutralA = neutralCurrent([upper.sizeW / HALF_SUPPLY_V, lower.sizeW / HALF_SUPPLY_V]);
        return {
          neutralA,
          text: `${upper.name} と ${lower.name}`,
          reason: `上側が ${upper.size}，下側が ${lower.size} で，中性線の電流は ${amps(neutralA)} になる。`,
        };
      }),
    )
    .sort((a, b) => a.neutralA - b.neutralA);

export const neutralCurrentTemplates = [
  defineTemplate({
    id: 'neutral-current',
    skill,
    givens: v.object({ loadsW: bothSides, outerW: v.optional(positive) }),
    roll(random) {
      const sizes = [400, 600, 800, 1000, 1200, 1600, 2000];
      const first = random.pick(sizes);
      // Nearly equal loads would leave the key the only small number among the choices.
      const unlike = sizes.filter(one => 4 * Math.abs(one - first) >= one + first);
      const loadsW: [number, number] = [first, random.pick(unlike)];
      return { loadsW, outerW: random.pick([undefined, undefined, 2000, 3000]) };
    },
    ask({ loadsW, outerW = 0 }) {
      const loadsA = [loadsW[0] / HALF_SUPPLY_V, loadsW[1] / HALF_SUPPLY_V] as const;
      const [neutralA, sum] = [neutralCurrent(loadsA), loadsA[0] + loadsA[1]];
      return {
        stem: `単相 3 線式の配線に，図のように抵抗負荷をつないで使っている。中性線に入れた電流計の指示値［A］は。\n${CONDITION}`,
        figure: framed(neutralMeterSketch(loadsW.map(watts), outerW ? watts(outerW) : undefined)),
        ...numericOptions(
          [neutralA, '負荷 A と負荷 B の電流の差である。'],
          [
            [sum, '2 つの電流を足している。中性線では向きが逆なので，差になる。'],
            [
              neutralA + outerW / (2 * HALF_SUPPLY_V),
              '中性線を通らない負荷 C の電流まで足した値である。',
            ],
            [0, '0 A になるのは，負荷 A と負荷 B が等しいときだけである。'],
            [loadsA[0], '負荷 A だけの電流である。'],
            [loadsA[1], '負荷 B だけの電流である。'],
            [neutralA / 2, '消費電力の差を，200 V で割った値である。'],
          ],
        ),
        point: '中性線には，上下の 100 V 負荷の電流の差が流れる。',
        working: [
          ...loadsW.map(
            (sizeW, at) =>
              `${LOAD_NAMES[at]} の電流は ${num(sizeW)} ÷ ${HALF_SUPPLY_V} = ${amps(sizeW / HALF_SUPPLY_V)}`,
          ),
          neutralStep(loadsA),
        ],
        remember: '中性線は差。200 V の負荷の電流は，中性線を通らない。',
        source: SOURCES.kirchhoff,
      };
    },
  }),
  defineTemplate({
    id: 'neutral-least-current',
    skill,
    givens: switched,
    roll(random) {
      const [twin = 0, ...rest] = random.sample([200, 300, 400, 500, 600, 800], 3);
      const side = (odd = 0): [number, number] => (random.chance(0.5) ? [twin, odd] : [odd, twin]);
      return { upperW: side(rest[0]), lowerW: side(rest[1]) };
    },
    ask(givens) {
      const [key, ...wrong] = closings(givens);
      if (!key || key.neutralA === wrong[0]?.neutralA)
        throw new Error('Two closings tie for least');
      return {
        stem: `図の単相 3 線式の配線で，電熱器 H のスイッチ a～d のうち 2 つを閉じる。中性線の電流計の指示が最も小さくなる組合せは。\n${CONDITION}`,
        figure: framed(
          switchedLoadsSketch([named(givens.upperW, 'ab'), named(givens.lowerW, 'cd')]),
        ),
        key,
        wrong,
        point: '上下の負荷の差が小さいほど，中性線の電流は小さい。',
        working: [
          '中性線の電流は，上下の消費電力の差 ÷ 100 V。',
          `${key.text} を閉じると，${key.reason}`,
        ],
        remember: '上下の負荷が等しい（平衡している）とき，中性線は 0 A。',
        source: SOURCES.kirchhoff,
      };
    },
  }),
];
