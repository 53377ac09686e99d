import * as v from 'valibot';
import { DERATING_BANDS, deratingBand } from '../../../electrical/distribution';
import type { DeratingBand } from '../../../electrical/distribution';
import type { Random } from '../../../random';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { pickedBy } from '../shared/pickedBy';
import { SOURCES } from '../shared/sources';
import { framed, gridSketch } from './figures/grid';
import { wholeCount } from './quantities';
import { bandName, deratingTable, factorText } from './tables';

const skill = 'derating-factors';

const raceway = v.picklist(['金属管', '合成樹脂管', '金属可とう電線管']);

/** The bands for 16 wires and more are in the note for reference only. */
const askedBands = () => DERATING_BANDS.slice(0, 4);

const rollWires = (random: Random, { least, most }: DeratingBand) =>
  random.int(Math.max(2, least), Math.min(10, most));

const bandRule = (band: DeratingBand) =>
  `${bandName(band)}の係数は ${factorText(band.factor)} である。`;

function teaching(wires: number) {
  const [bands, band] = [askedBands(), deratingBand(wires)];
  const stressed = (row: number) => bands[row] === band;
  return {
    point: '同じ管に収める電線が多いほど熱がこもるので，係数は小さくなる。',
    working: [bandRule(band)],
    remember: '0.70 から 0.07 ずつ下がる。区切りは 3 本，4 本，6 本，15 本。',
    explanationFigure: framed(gridSketch({ ...deratingTable(bands), stressed })),
    source: SOURCES.ampacity,
  };
}

const pairsTemplate = (id: string, wantRight: boolean) =>
  defineTemplate({
    id,
    skill,
    givens: v.object({
      raceway,
      pairs: v.array(v.object({ wires: wholeCount, factor: positive })),
    }),
    roll(random) {
      const keyAt = random.int(0, 3);
      const pairs = askedBands().map((band, at) => {
        const neighbours = DERATING_BANDS.filter((_, other) => Math.abs(other - at) === 1);
        const { factor } = (at === keyAt) === wantRight ? band : random.pick(neighbours);
        return { wires: rollWires(random, band), factor };
      });
      return { raceway: random.pick(raceway.options), pairs };
    },
    ask(givens) {
      const { odd, options } = pickedBy(
        givens.pairs,
        ({ wires, factor }) => (deratingBand(wires).factor === factor) === wantRight,
        ({ wires, factor }) => ({
          text: `${wires} 本で ${factorText(factor)}`,
          rank: wires,
          reason: bandRule(deratingBand(wires)),
        }),
      );
      return {
        stem: `絶縁電線を 1 本の${givens.raceway}に通して使う。電線の本数と電流減少係数の組合せとして，${wantRight ? '正しい' : '誤っている'}ものは。`,
        ...options,
        ...teaching(odd.wires),
      };
    },
  });

export const deratingFactorTemplates = [
  defineTemplate({
    id: 'derating-factor-of-count',
    skill,
    givens: v.object({ raceway, wires: wholeCount }),
    roll: random => ({
      raceway: random.pick(raceway.options),
      wires: rollWires(random, random.pick(askedBands())),
    }),
    ask(givens) {
      const { options } = pickedBy(
        askedBands(),
        band => band === deratingBand(givens.wires),
        band => ({
          text: factorText(band.factor),
          rank: band.factor,
          reason: `電線が ${bandName(band)}のときの係数である。`,
        }),
      );
      return {
        stem: `負荷電流の流れる 600 V ビニル絶縁電線 ${givens.wires} 本を，1 本の${givens.raceway}に通して使う。許容電流を求めるときに掛ける電流減少係数は。`,
        ...options,
        ...teaching(givens.wires),
      };
    },
  }),
  pairsTemplate('derating-wrong-pair', false),
  pairsTemplate('derating-right-pair', true),
];
