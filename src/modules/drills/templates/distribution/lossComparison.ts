import * as v from 'valibot';
import { threeWireLoss, twoWireLoss } from '../../../electrical/distribution';
import { num } from '../../../text';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { SOURCES } from '../shared/sources';
import { comparisonSketch } from './figures/comparison';
import { framed } from './figures/grid';
import { amps, ohms, volts, watts } from './quantities';
import { balancedLine, LOAD_V, rollBalanced } from './threeWireLoss';
import type { BalancedLine } from './threeWireLoss';

const skill = 'three-wire-loss';

function compared({ wireOhm, loadA }: BalancedLine) {
  const onTwo = twoWireLoss(wireOhm, 2 * loadA);
  const onThree = threeWireLoss(wireOhm, [loadA, loadA]);
  const size = watts(LOAD_V * loadA);
  const asking = (wanted: string, lastStep: string) => ({
    stem: `どちらも ${size} の抵抗負荷 A，B を，図 1 は単相 2 線式で，図 2 は単相 3 線式で使っている。${wanted}は。\nただし，負荷の電圧はどれも ${volts(LOAD_V)}，電線 1 線の抵抗はどれも ${ohms(wireOhm)} とする。`,
    figure: framed(comparisonSketch({ ohms: ohms(wireOhm) })),
    point: '単相 3 線式では電線の電流が半分になり，損失は電流の 2 乗に比例する。',
    working: [
      `負荷 1 台の電流は ${size} ÷ ${volts(LOAD_V)} = ${amps(loadA)}`,
      `図 1 の損失は 2 × ${num(wireOhm)} × ${num(2 * loadA)}² = ${watts(onTwo)}`,
      `図 2 の損失は 2 × ${num(wireOhm)} × ${num(loadA)}² = ${watts(onThree)}`,
      lastStep,
    ],
    remember: '同じ負荷と電線なら，平衡した単相 3 線式の損失は単相 2 線式の {1}/{4}。',
    explanationFigure: framed(comparisonSketch({ loadA })),
    source: SOURCES.kirchhoff,
  });
  return { onTwo, onThree, asking };
}

const times = (ratio: number, reason: string) => ({
  text: `${ratio < 1 ? `{1}/{${num(1 / ratio)}}` : num(ratio)} 倍`,
  rank: ratio,
  reason,
});

export const lossComparisonTemplates = [
  defineTemplate({
    id: 'loss-ratio-of-systems',
    skill,
    givens: v.object({ ...balancedLine.entries, ofThreeWire: v.boolean() }),
    roll: random => ({ ...rollBalanced(random), ofThreeWire: random.chance(0.5) }),
    ask(givens) {
      const { onTwo, onThree, asking } = compared(givens);
      const [first, second] = [
        { name: '図 1', loss: onTwo },
        { name: '図 2', loss: onThree },
      ];
      const [asked, base] = givens.ofThreeWire ? [second, first] : [first, second];
      const ratio = asked.loss / base.loss;
      const key = times(ratio, '電線の電流の比を 2 乗した値である。');
      return {
        ...asking(
          `${base.name} の配線の電力損失に対する，${asked.name} の配線の電力損失の倍率`,
          `${num(asked.loss)} ÷ ${num(base.loss)} = ${key.text}`,
        ),
        key,
        wrong: [
          times(Math.sqrt(ratio), '電流の比である。損失は電流の 2 乗に比例する。'),
          times(1 / ratio, '比べる向きが逆である。損失が小さいのは単相 3 線式である。'),
          times(1 / Math.sqrt(ratio), '比べる向きが逆で，電流の比を 2 乗してもいない。'),
        ],
      };
    },
  }),
  defineTemplate({
    id: 'loss-saved-by-three-wires',
    skill,
    givens: balancedLine,
    roll: rollBalanced,
    ask(givens) {
      const { onTwo, onThree, asking } = compared(givens);
      const saved = onTwo - onThree;
      return {
        ...asking(
          '2 つの配線の電力損失の差［W］',
          `差は ${num(onTwo)} − ${num(onThree)} = ${watts(saved)}`,
        ),
        ...numericOptions(
          [saved, '単相 2 線式の損失から，単相 3 線式の損失を引いた値である。'],
          [
            [onTwo / 2, '単相 3 線式の損失を，単相 2 線式の半分とした値である。'],
            [onTwo, '単相 2 線式の損失そのものである。'],
            [onThree, '単相 3 線式の損失そのものである。'],
            [onTwo - 1.5 * onThree, '中性線にも外側と同じ電流が流れるとした値である。'],
            [onTwo + onThree, '2 つの損失を足した値である。'],
          ],
        ),
      };
    },
  }),
];
