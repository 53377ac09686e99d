import * as v from 'valibot';
import {
  conductorLabel,
  deratedAmpacity,
  deratingBand,
  sizeNumber,
  TAP_TIERS,
  tapLeastAmpacity,
  tapTierOfLength,
  tapTierOfWire,
} from '../../../electrical/distribution';
import type { ConductorSize, TapTier } from '../../../electrical/distribution';
import type { Random } from '../../../random';
import { num } from '../../../text';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { believable } from '../shared/believable';
import { positive } from '../shared/givens';
import { pickedBy } from '../shared/pickedBy';
import { SOURCES } from '../shared/sources';
import { framed, gridSketch } from './figures/grid';
import { tapLadderSketch, tapSketch } from './figures/tap';
import { amps, conductorSize, metres, percent } from './quantities';
import { ampacityTable } from './tables';
import { thinnestAdequate } from './thinnest';

const skill = 'feeder-tap-rule';
const { short, middle, long } = TAP_TIERS;

const LISTED_CABLES: ConductorSize[] = ['3.5mm2', '5.5mm2', '8mm2', '14mm2'];

const beyondShort = v.pipe(v.number(), v.gtValue(short.mostM));
const rollLength = (random: Random) => random.pick([4, 5, 6, 7, 8, 9, 10, 12, 15]);
const cableAmpacity = (size: ConductorSize) => deratedAmpacity(size, deratingBand(2).factor);

const setUp = (feederA: number) =>
  `図の低圧屋内幹線は，定格電流 ${amps(feederA)} の配線用遮断器で保護されている。`;

const shareOf = (feederA: number, tier: TapTier) =>
  `${num(feederA)} × ${num(tier.leastPercent / 100)} = ${amps(tapLeastAmpacity(feederA, tier))}`;

function leastSteps(feederA: number, lengthM: number) {
  const tier = tapTierOfLength(lengthM);
  const reach =
    tier === long
      ? `${metres(middle.mostM)} を超える`
      : `${metres(short.mostM)} を超え ${metres(middle.mostM)} 以下である`;
  return [
    `a–b 間の ${metres(lengthM)} は，${reach}。`,
    `幹線の遮断器の ${percent(tier.leastPercent)} 以上が必要で，${shareOf(feederA, tier)}`,
  ];
}

const teaching = (feederA: number, tier: TapTier) => ({
  point: '分岐点から遮断器までの電線は幹線の遮断器が守るので，長いほど大きな許容電流が要る。',
  remember: `${metres(short.mostM)} 以下は条件なし，${metres(middle.mostM)} 以下は ${percent(middle.leastPercent)}，それより長ければ ${percent(long.leastPercent)}。割合は，幹線の遮断器の定格電流に掛ける。`,
  explanationFigure: framed(tapLadderSketch(feederA, tier)),
  source: SOURCES.branch,
});

/** The paper's own ladder of lengths, in which 5 m stands for no rule. */
function lengthChoices() {
  const [lower, upper] = [middle, long].map(tier => percent(tier.leastPercent));
  return [
    { mostM: short.mostM, reason: `許容電流が，幹線の遮断器の ${lower} 未満のときの限度である。` },
    { mostM: 5, reason: '分岐の長さに，この区切りはない。' },
    {
      mostM: middle.mostM,
      reason: `許容電流が，幹線の遮断器の ${lower} 以上 ${upper} 未満のときの限度である。`,
    },
    {
      mostM: long.mostM,
      reason: `制限がなくなるのは，許容電流が幹線の遮断器の ${upper} 以上のときである。`,
    },
  ];
}

export const tapRuleTemplates = [
  defineTemplate({
    id: 'tap-least-ampacity',
    skill,
    givens: v.object({ feederA: positive, lengthM: beyondShort, branchA: v.optional(positive) }),
    roll(random) {
      const feederA = random.pick([50, 60, 80, 100, 120, 150, 200]);
      // Shown only where the tap rule, and not the branch's own table, decides the wire.
      const branchA = feederA >= 80 && random.chance(0.6) ? 20 : undefined;
      return { feederA, lengthM: rollLength(random), branchA };
    },
    ask({ feederA, lengthM, branchA }) {
      const tier = tapTierOfLength(lengthM);
      const share = percent(tier.leastPercent);
      const leastA = tapLeastAmpacity(feederA, tier);
      const slips: Outcome[] = [
        tier === long
          ? [
              tapLeastAmpacity(feederA, middle),
              `${metres(middle.mostM)} 以下のときの割合 ${percent(middle.leastPercent)} を掛けた値である。`,
            ]
          : [
              tapLeastAmpacity(feederA, long),
              `${metres(middle.mostM)} を超えるときの割合 ${percent(long.leastPercent)} を掛けた値である。`,
            ],
        [feederA, '幹線の遮断器の定格電流そのもので，ここまでは要らない。'],
        [feederA - leastA, `${share} を，定格電流から差し引く割合と取り違えた値である。`],
        [feederA * 0.25, '電動機の割増しの 25 % と取り違えた値である。'],
        [feederA * 0.7, '電流減少係数の 0.70 と取り違えた値である。'],
      ];
      if (branchA) {
        slips.push([branchA, '分岐側の遮断器の定格電流である。a–b 間は，幹線の遮断器で決まる。']);
      }
      const branch = branchA ? amps(branchA) : undefined;
      return {
        stem: `${setUp(feederA)}分岐点 a から ${metres(lengthM)} 先の b に分岐回路の配線用遮断器を置くとき，a–b 間の電線に最低限必要な許容電流［A］は。`,
        figure: framed(tapSketch({ feederA, length: metres(lengthM), branch })),
        ...numericOptions(
          [leastA, `幹線の遮断器の定格電流の ${share} である。`],
          believable(leastA, slips, 3),
        ),
        working: leastSteps(feederA, lengthM),
        ...teaching(feederA, tier),
      };
    },
  }),
  defineTemplate({
    id: 'tap-longest',
    skill,
    givens: v.object({ feederA: positive, size: conductorSize }),
    roll(random) {
      const tier = random.pick([short, middle, long]);
      const taps = [40, 50, 60, 75, 100, 125, 150].flatMap(feederA =>
        LISTED_CABLES.map(size => ({ feederA, size, wireA: cableAmpacity(size) })),
      );
      return random.pick(
        taps.filter(
          ({ feederA, wireA }) => wireA < feederA && tapTierOfWire(feederA, wireA) === tier,
        ),
      );
    },
    ask({ feederA, size }) {
      const wireA = cableAmpacity(size);
      const tier = tapTierOfWire(feederA, wireA);
      const { options } = pickedBy(
        lengthChoices(),
        ({ mostM }) => mostM === tier.mostM,
        ({ mostM, reason }) => ({
          text: mostM === Infinity ? '制限なし' : num(mostM),
          rank: mostM,
          reason,
        }),
      );
      const cable = `VVR ${conductorLabel(size)}\n許容電流 ${amps(wireA)}`;
      return {
        stem: `${setUp(feederA)}分岐点 a から分岐回路の配線用遮断器 b までを，許容電流 ${amps(wireA)} のケーブルで配線するとき，a–b 間に認められる長さの限度［m］は。`,
        figure: framed(tapSketch({ feederA, cable })),
        ...options,
        working: [
          ...[middle, long].map(
            one =>
              `${percent(one.leastPercent)} は ${shareOf(feederA, one)} で，${amps(wireA)} はこれ${one.mostM <= tier.mostM ? '以上である' : 'に届かない'}。`,
          ),
          tier === long ? 'よって，長さに制限はない。' : `よって，限度は ${metres(tier.mostM)}。`,
        ],
        ...teaching(feederA, tier),
      };
    },
  }),
  defineTemplate({
    id: 'tap-thinnest-cable',
    skill,
    givens: v.object({ feederA: positive, lengthM: beyondShort }),
    roll(random) {
      const lengthM = rollLength(random);
      const ratings =
        tapTierOfLength(lengthM) === long ? [50, 60, 75, 100] : [60, 80, 100, 125, 150];
      return { feederA: random.pick(ratings), lengthM };
    },
    ask({ feederA, lengthM }) {
      const tier = tapTierOfLength(lengthM);
      const leastA = tapLeastAmpacity(feederA, tier);
      const { thinnest, options } = thinnestAdequate(
        LISTED_CABLES.map(size => ({
          size,
          text: sizeNumber(size),
          finding: `必要な ${amps(leastA)} に対して ${amps(cableAmpacity(size))} で`,
          adequate: cableAmpacity(size) >= leastA,
        })),
      );
      const tap = tapSketch({ feederA, length: metres(lengthM) });
      return {
        stem: `${setUp(feederA)}分岐点 a から分岐回路の配線用遮断器 b までが ${metres(lengthM)} のとき，表のケーブルのうち，a–b 間に使える最も細いものの断面積［mm²］は。`,
        figure: framed(gridSketch(ampacityTable(LISTED_CABLES, cableAmpacity), tap)),
        ...options,
        working: [
          ...leastSteps(feederA, lengthM),
          `表でこれ以上になる最も細いものは ${conductorLabel(thinnest.size)}`,
        ],
        ...teaching(feederA, tier),
      };
    },
  }),
];
