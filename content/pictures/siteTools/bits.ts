import { join, place } from '../../../src/modules/drawing';
import type { Svg } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  bar,
  besideLens,
  eased,
  facet,
  groove,
  knurledBar,
  magnified,
  moulded,
  oblong,
  plate,
  recess,
  scribed,
  studio,
  teeth,
  turned,
  within,
  xy,
} from '../toolParts';

/** The hollows of a right-hand spiral, `pitch` apart, on a bar along the x axis. */
const spiralFlutes = (places: number[], radius: number, pitch: number) =>
  places.map(x => {
    const edge = (shift: number, way: number) =>
      `${xy([x + shift - (way * pitch) / 1.5, -way * radius])} C${xy([x + shift, -way * radius])} ${xy([x + shift, way * radius])} ${xy([x + shift + (way * pitch) / 1.5, way * radius])}`;
    return [
      recess(`M${edge(0, 1)} L${edge(pitch * 0.58, -1)}Z`, 'darkSteel', 4, 0.25),
      scribed(`M${edge(0, 1)}`, 'steel', 1, 1),
    ];
  });

/** The spiral, from `from` to the carbide tip that is brazed into a slot across its end. */
function masonrySpiral(from: number): Svg {
  const body = eased(`${from},-11 140,-11 148,-4 148,4 140,11 ${from},11`, 1);
  return join(
    plate(eased('136,-14 147,-14 156,0 147,14 136,14', 1), 'darkSteel', 1.5),
    facet('M147,-14 L156,0 L147,14 L144,14 L152,0 L144,-14Z', 'iron', 0.6),
    scribed('M136,-11.5 L140,-11.5 L148.5,-4 L148.5,4 L140,11.5 L136,11.5', 'brass', 0, 1.4),
    turned(body, 'steel'),
    within(
      body,
      spiralFlutes(
        steps(-52, 116, 7).filter(x => x > from - 20),
        11,
        28,
      ),
    ),
  );
}

export const concreteBit = studio(
  besideLens([bar(-160, -70, 10, 'steel'), masonrySpiral(-72)], 0.95),
  magnified(masonrySpiral(96), { spot: [232, 48], focus: [132, 0], scale: 2, turn: -49 }),
);

const tapHandle = [
  bar(-146, 146, 4.6, 'steel'),
  knurledBar(-148, -84, 7, 'steel'),
  knurledBar(74, 148, 7, 'steel'),
  moulded(eased('-52,-7 -30,-19 30,-19 52,-7 52,7 30,19 -30,19 -52,7', 8), 'darkSteel', 3, 4),
  recess(oblong(-24, -10, 48, 20), 'black'),
  ['M-23,-9 L-1,-9 L-9,0 L-1,9 L-23,9Z', 'M19,-9 L1,-9 L9,0 L1,9 L19,9Z'].map(jaw =>
    plate(jaw, 'steel', 0),
  ),
];

const TAP_THREAD = `M0,0 ${teeth([0, -15], [96, -15], 16, 4.5)} ${teeth([96, -15], [122, -12], 4, 2.5)} ${teeth([122, 12], [96, 15], 4, 2.5)} ${teeth([96, 15], [0, 15], 16, 4.5)}Z`;

export const tap = studio(
  place([158, 88], tapHandle, { turn: -20 }),
  place(
    [164, 188],
    [
      plate(oblong(-126, -10, 32, 12), 'steel', 0),
      plate(oblong(-126, 2, 32, 8), 'darkSteel', 0),
      bar(-98, 2, 13, 'steel'),
      turned(TAP_THREAD, 'steel'),
      within(TAP_THREAD, [
        steps(0, 120, 21).map(x => groove(`M${x},-16 Q${x - 2},0 ${x + 1},16`, 'iron', 1.7)),
        recess('M-6,0 Q2,-6 20,-6 L124,-6 L124,6 L20,6 Q2,6 -6,0Z', 'iron', 5, 0.4),
      ]),
    ],
    { turn: -20, scale: 1.05 },
  ),
);
