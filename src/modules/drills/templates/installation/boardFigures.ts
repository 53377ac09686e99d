import { INK, lineArt, PAPER, rect } from '../../../drawing';
import { caption, enclosure, junction, openSwitch, wire } from '../../../drawing/circuit';
import type { BreakerPole } from '../../../electrical';

export const BUS_LEVELS = { L1: 14, N: 31, L2: 48 };
const SIZE = 13;

/** A two-pole breaker on a single-phase three-wire bus, and its load. */
export interface Branch {
  lines: BreakerPole['line'][];
  /** The line on the pole that has no trip element, if the breaker has such a pole. */
  bare?: BreakerPole['line'];
  loadV: number;
}

export const polesOf = ({ lines, bare }: Branch): BreakerPole[] =>
  lines.map(line => ({ line, hasElement: line !== bare }));

export const breakerType = ({ bare }: Branch) => (bare ? '2極1素子' : '2極2素子');

const bus = (width: number) =>
  Object.entries(BUS_LEVELS).map(([label, y]) => [
    caption([17, y], { label, size: SIZE }),
    wire([32, y], [width - 6, y]),
  ]);

function branchAt(centre: number, branch: Branch) {
  return [
    polesOf(branch).map(({ line, hasElement }, at) => {
      const x = centre - 18 + 36 * at;
      return [
        junction([x, BUS_LEVELS[line]]),
        wire([x, BUS_LEVELS[line]], [x, 64]),
        openSwitch([x, 98], [x, 64]),
        wire([x, 98], [x, 136]),
        hasElement && rect(x - 6, 103, 12, 14, { fill: INK }),
      ];
    }),
    enclosure([centre - 36, 60], 72, 64),
    rect(centre - 42, 136, 84, 22, { fill: PAPER }),
    caption([centre, 147], { label: `${branch.loadV} V 負荷`, size: SIZE }),
  ];
}

export const branchChoice = (branch: Branch) => lineArt(170, 166, bus(170), branchAt(96, branch));

const SOUND_BRANCHES: Branch[] = [
  { lines: ['L1', 'N'], bare: 'N', loadV: 100 },
  { lines: ['N', 'L2'], loadV: 100 },
  { lines: ['L1', 'L2'], loadV: 200 },
];

export const soundBranchesFigure = () => ({
  image: lineArt(
    340,
    184,
    bus(340),
    SOUND_BRANCHES.map((branch, at) => [
      branchAt(80 + 102 * at, branch),
      caption([80 + 102 * at, 171], { label: breakerType(branch), size: SIZE }),
    ]),
  ),
  alt: '正しい結線の例。100 V は2極1素子か2極2素子，200 V は2極2素子で，L1 と L2 には必ず素子が入る',
});
