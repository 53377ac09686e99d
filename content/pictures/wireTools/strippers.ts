import { group, join, label, place } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  both,
  eased,
  facet,
  groove,
  hexBolt,
  magnified,
  mirrored,
  moulded,
  oblong,
  plate,
  rivet,
  screw,
  scribed,
  studio,
  teeth,
  tube,
} from '../toolParts';

const ROUND_NOTCHES = ['0.9', '1.25', '2.0', '3.5'].map((mark, at) => ({
  mark,
  x: at * 25 - 38,
  radius: 3 + at * 1.1,
}));

const NOTCHED_EDGE = `M-54,-26 L-54,-0.4 ${ROUND_NOTCHES.map(
  ({ x, radius }) =>
    `L${x - radius},-0.4 C${x - radius},${-radius * 1.4} ${x + radius},${-radius * 1.4} ${x + radius},-0.4`,
).join(' ')} L54,-0.4 L54,-26Z`;

const roundBlades = join(
  both(NOTCHED_EDGE).map(blade => plate(blade, 'steel', 0.5)),
  ROUND_NOTCHES.map(({ x, mark }) => label(x, 16, mark, { size: 9.5, bold: true })),
  [-34, 34].map(x => screw(x, -16, 5)),
);

const SPLAYED_ARM = eased('30,-26 -8,-30 -44,-47 -51,-33 -12,-10 30,0', 10);
const SPLAYED_GRIP =
  'M-34,-47 C-66,-62 -100,-70 -138,-71 Q-149,-63 -139,-53 C-104,-50 -74,-42 -44,-26Z';

export const wireStripper = studio(
  place(
    [134, 112],
    [
      tube(`M-30,-24 ${teeth([-30, -24], [-30, 24], 9, 9)}`, 'darkSteel', 2),
      both(SPLAYED_ARM).map(arm => plate(arm, 'iron', 5)),
      both(SPLAYED_GRIP).map(grip => moulded(grip, 'orange', 4.5, 2)),
      both(oblong(48, -34, 48, 26)).map(slide => plate(slide, 'blued')),
      plate(`M62,-31 L75,-31 ${teeth([75, -31], [75, -4], 7, 2)} L62,-4Z`, 'steel', 1),
      plate(`M93,-4 L82,-4 ${teeth([82, -4], [82, -31], 7, 2)} L93,-31Z`, 'steel', 1),
      both(
        eased(
          '-14,8 -14,-18 30,-36 60,-43 108,-43 108,-3 93,-3 93,-31 58,-31 54,-4 22,-3 10,14',
          6,
        ),
      ).map(jaw => moulded(jaw, 'steel', 2, 5)),
      place([77, 19], roundBlades, { turn: 90, scale: 0.34 }),
      [-1, 1].map(side => [screw(100.5, side * 22, 3.6), rivet(38, side * 20, 3.4)]),
      hexBolt(2, 0, 9),
    ],
    { turn: -52, scale: 0.88 },
  ),
  magnified(roundBlades, { spot: [196, 82], focus: [0, 0], scale: 1.04 }),
);

/** The squeeze type: its blades, across the nose, close round the flat sheath and pull it off. */
const squeezeStripper = [
  moulded('M84,22 C50,40 -10,52 -84,72 Q-96,68 -88,58 C-30,40 20,22 44,-4Z', 'black', 4, 3),
  plate(eased('-14,-8 -6,-15 30,26 21,32', 4), 'darkSteel'),
  rivet(24, 27, 3),
  plate(eased('22,-22 92,-32 92,34 56,34', 7), 'blued', 4),
  moulded(
    'M74,-18 C50,-36 0,-30 -118,-24 Q-130,-15 -118,-7 C-60,-8 -10,-8 20,2 C50,16 84,8 74,-18Z',
    'steel',
    4,
    3,
  ),
  steps(-108, -24, 12).map(x => groove(`M${x},-21 L${x - 3},-11`, 'steel')),
  hexBolt(48, -8, 7),
  group({ transform: 'translate(90 0) skewY(-14)' }, [
    plate(oblong(0, -32, 50, 66, 5), 'blued', 3),
    plate(oblong(4, -25, 43, 52), 'steel', 1),
    groove('M4,1 L47,1', 'steel'),
    facet(oblong(7, -4, 15, 10, 5) + oblong(25, -4, 20, 10, 5), 'black', -1),
    [15, 36].map(x => [screw(x, -16, 3.4), screw(x, 18, 3.4)]),
  ]),
];

const FLAT_NOTCHES =
  'L62,-0.5 Q62,-6 67,-6 L75,-6 Q80,-6 80,-0.5 L84,-0.5 Q84,-5 88,-5 L95,-5 Q99,-5 99,-0.5';
const CORE_NOTCHES = [106, 113, 123, 130]
  .map(x => `L${x - 2.2},-0.5 Q${x},-5 ${x + 2.2},-0.5`)
  .join(' ');
const SHEAR = `M-24,26 L-28,13 L6,-4 C14,-24 40,-22 60,-21 L132,-16 Q138,-15 138,-9 L138,-0.5 L50,-0.5 C50,16 30,20 14,16Z M56,-0.5 ${FLAT_NOTCHES} ${CORE_NOTCHES}Z`;

const plierStripper = [
  both(mirrored(SHEAR)).map(half => plate(half, 'blued', 1)),
  scribed(both(`M56,-0.5 ${FLAT_NOTCHES} ${CORE_NOTCHES}`).join(' '), 'steel', 0.6),
  [71, 91, 109, 127].map((x, at) =>
    label(x, -11.5, at % 2 ? '1.6' : '2.0', { size: 7.5, bold: true, fill: '#FFFFFF' }),
  ),
  rivet(30, 0, 7),
  both('M-14,-27 C-50,-38 -100,-36 -140,-29 Q-148,-21 -139,-15 C-100,-19 -54,-20 -20,-8Z').map(
    grip => moulded(grip, 'green', 4, 2),
  ),
];

export const cableStripper = studio(
  place([152, 70], squeezeStripper, { turn: -5, scale: 0.98 }),
  place([166, 208], plierStripper, { turn: -9, scale: 1.02 }),
);
