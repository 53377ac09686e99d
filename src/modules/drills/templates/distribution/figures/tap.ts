import { join, line } from '../../../../drawing';
import {
  caption,
  junction,
  letterBox,
  supplyMark,
  voltageArrow,
} from '../../../../drawing/circuit';
import type { Supply } from '../../../../drawing/circuit';
import { TAP_TIERS, tapLeastAmpacity } from '../../../../electrical/distribution';
import type { TapTier } from '../../../../electrical/distribution';
import { amps } from '../quantities';
import { tapReach, tapShare } from '../tables';
import type { Sketch } from './grid';
import { described, flowing, given } from './marks';

export const FEEDER_Y = 40;

/** The supply, the feeder's breaker and the feeder, across the top of a figure. */
export const feederLine = (supply: Supply, rating?: string) => [
  supplyMark([30, FEEDER_Y], supply),
  letterBox([58, FEEDER_Y], [106, FEEDER_Y], 'B', given(rating)),
  line(
    [
      [93, FEEDER_Y],
      [330, FEEDER_Y],
    ],
    { strokeWidth: 2.6 },
  ),
  caption([312, FEEDER_Y], given('幹線', 'above')),
];

interface TapLabels {
  feederA: number;
  length?: string;
  branch?: string;
  cable?: string;
}

export function tapSketch({ feederA, length, branch, cable }: TapLabels): Sketch {
  const [x, end] = [210, 112];
  const body = join(
    feederLine('1φ2W', amps(feederA)),
    junction([x, FEEDER_Y], given('a', 'above')),
    line([
      [x, FEEDER_Y],
      [x, end],
    ]),
    letterBox([x, end - 14], [x, end + 36], 'B', given(branch, 'left')),
    caption([x, end - 10], given('b', 'left')),
    caption([x, 72], given(cable, 'left')),
    length &&
      voltageArrow([x + 32, FEEDER_Y], [x + 32, end], { ...given(length, 'right'), ticks: true }),
  );
  const alt = described(
    `${amps(feederA)} の遮断器で保護された幹線の a 点から電線が分岐し，b 点で${branch ? ` ${branch} の` : ''}遮断器に入る`,
    length && `a–b 間は ${length}`,
    cable && `a–b 間は ${cable}`,
  );
  return { body, height: end + 42, alt };
}

/** The three lengths of tap, with the currents that a feeder's breaker asks of them. */
export function tapLadderSketch(feederA?: number, stressed?: TapTier): Sketch {
  const rungs = Object.values(TAP_TIERS).map((tier, at) => {
    const leastA = feederA && tapLeastAmpacity(feederA, tier);
    return {
      y: 72 + 50 * at,
      end: 150 + 72 * at,
      reach: tapReach(tier),
      share: `${tapShare(tier)}${leastA ? `（${amps(leastA)}）` : ''}`,
      mark: tier === stressed ? flowing : given,
    };
  });
  const rating = `幹線の遮断器${feederA ? ` ${amps(feederA)}` : 'の定格電流'} = 100 %`;
  const body = join(
    letterBox([24, 2], [24, 44], 'B', given(rating)),
    line(
      [
        [24, 34],
        [24, 192],
      ],
      { strokeWidth: 2.6 },
    ),
    rungs.map(({ y, end, reach, share, mark }) => [
      line(
        [
          [24, y],
          [end, y],
        ],
        { stroke: mark().colour },
      ),
      letterBox([end - 8, y], [end + 30, y], 'B', mark()),
      junction([24, y]),
      caption([32, y - 12], mark(reach, 'right')),
      caption([32, y + 12], mark(share, 'right')),
    ]),
  );
  const alt = described(rating, ...rungs.map(({ reach, share }) => `${reach}の分岐は，${share}`));
  return { body, height: 198, alt };
}
