import { INK, join, path, place, polar } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { arcRound, bar, facet, magnified, moulded, oblong, studio, tube } from '../toolParts';
import type { Finish } from '../toolParts';
import { crocodileClip, hank, knob, legend, meter, plug, probe, scaleArc } from './parts';

const [RED, BLUE] = ['#C0261C', '#1554B0'];
const SELECTOR: Point = [94, 196];

const RANGES = [
  {
    name: 'ACV',
    corner: [160, 143],
    colour: '#FF8FA8',
    from: 24,
    marks: ['600', '250', '50', '10'],
  },
  { name: 'Ω', corner: [150, 252], colour: '#8FE3A8', from: 118, marks: ['×1k', '×10', '×1'] },
  { name: 'DCmA', corner: [42, 253], colour: '#FFD95E', from: 196, marks: ['2.5', '25'] },
  {
    name: 'DCV',
    corner: [36, 143],
    colour: '#8FD3FF',
    from: 262,
    marks: ['10', '50', '250', '600'],
  },
] as const;

const rangeMarks = RANGES.map(({ name, corner, colour, from, marks }) => [
  path(arcRound(SELECTOR, 34, from - 8, from + marks.length * 24 - 16), {
    fill: 'none',
    stroke: colour,
    strokeWidth: 4,
  }),
  marks.map((mark, at) => legend(polar(SELECTOR, 47, from + at * 24), mark, 6.6, colour)),
  legend(corner, name, 9.5, colour),
]);

const meterCase = (finish: Finish) => moulded(oblong(16, 14, 168, 248, 14), finish, 4, 4);

export const multimeter = studio(
  meterCase('blued'),
  place(
    [100, 130],
    meter(
      scaleArc(80, ['∞', '500', '100', '50', '20', '5', '0']),
      scaleArc(61, ['0', '50', '100', '150', '200', '250'], BLUE),
      scaleArc(43, ['0', '2', '4', '6', '8', '10'], RED),
      legend([63, -90], 'Ω', 10, INK),
      legend([0, -27], 'V・mA', 9, INK),
    ),
    { scale: 1.04 },
  ),
  rangeMarks,
  legend(polar(SELECTOR, 48, 0), 'OFF', 6),
  knob(SELECTOR, 28, 48),
  tube(
    'M188,198 C232,190 246,84 216,84 C186,84 196,170 228,222 C252,262 292,262 292,186',
    'red',
    3.8,
  ),
  tube(
    'M188,228 C250,216 250,110 226,108 C200,108 206,200 234,240 C250,260 264,236 264,186',
    'black',
    3.8,
  ),
  place([188, 198], plug('red'), { turn: 180 }),
  place([188, 228], plug('black'), { turn: 180 }),
  place([264, 188], probe('black'), { turn: -90, scale: 1.22 }),
  place([292, 188], probe('red'), { turn: -90, scale: 1.22 }),
);

const megohmMeter = meter(
  scaleArc(80, ['∞', '100', '20', '5', '1', '0.2', '0']),
  legend([0, -54], 'MΩ', 20, INK),
  legend([0, -33], '500V', 9, INK),
);

export const insulationTester = studio(
  meterCase('slate'),
  place([100, 130], megohmMeter, { scale: 1.04 }),
  moulded(oblong(25, 138, 52, 28, 6), 'red', 3, 3),
  legend([51, 152], '測定', 10),
  facet(oblong(24, 186, 44, 44, 3), 'yellow'),
  ['500V', '250V', '125V'].map((volts, at) => legend([46, 195 + at * 13], volts, 9, INK)),
  legend([106, 165], 'OFF', 8),
  legend([70, 246], 'BATT', 8),
  knob([104, 206], 30, -68),
  legend([161, 184], 'LINE', 7.5),
  legend([158, 244], 'EARTH', 7.5),
  tube(
    'M182,200 C226,200 236,134 212,134 C186,134 204,226 244,254 C272,272 297,270 297,250',
    'red',
    3.8,
  ),
  tube('M182,228 C240,228 246,154 226,154 C204,156 206,258 240,262 Q264,262 264,236', 'black', 3.8),
  place([182, 200], plug('red'), { turn: 180 }),
  place([182, 228], plug('black'), { turn: 180 }),
  place([264, 238], crocodileClip('black'), { turn: -90, scale: 1.6 }),
  place([297, 252], probe('red'), { turn: -90 }),
  magnified(megohmMeter, {
    spot: [134, 76],
    focus: [0, -62],
    scale: 1.45,
    window: { x: 200, y: 8, width: 108, height: 108 },
  }),
);

const EARTH_TERMINALS = [
  { mark: 'E', finish: 'green' },
  { mark: 'P', finish: 'yellow' },
  { mark: 'C', finish: 'red' },
] as const;

const earthSpike = join(
  bar(0, 226, 3.6, 'chrome'),
  bar(226, 250, 3.6, 'chrome', 0.5),
  place([0, 0], bar(-21, 21, 5, 'chrome'), { turn: -90 }),
);

export const earthTester = studio(
  EARTH_TERMINALS.map(({ finish }, at) => [
    place([52 + at * 42, 36], [bar(0, 7, 4, 'brass'), bar(7, 23, 8, finish, 7)], { turn: -90 }),
    tube(`M${204 + at * 43},126 Q${222 + at * 43},96 ${215 + at * 43},64`, finish, 3),
    place([203 + at * 43, 132], hank(finish), { scale: 1.1 }),
    place([215 + at * 43, 66], crocodileClip(finish), { turn: -102, scale: 0.86 }),
  ]),
  moulded(oblong(12, 34, 164, 162, 9), 'blued', 3.5, 4),
  EARTH_TERMINALS.map(({ mark }, at) => legend([52 + at * 42, 45], mark, 11)),
  place(
    [94, 157],
    meter(
      scaleArc(80, ['0', '2', '4', '6', '8', '10', '12']),
      scaleArc(60, ['0', '10', '20', '30'], RED),
      legend([0, -37], 'Ω・V', 14, INK),
    ),
  ),
  ['BATT', 'V', '×1', '×10', '×100'].map((range, at) => [
    moulded(oblong(21 + at * 29.6, 165, 27, 20, 3), 'slate', 1.6, 2),
    legend([34.5 + at * 29.6, 175], range, 6.8),
  ]),
  place([22, 228], earthSpike, { turn: -2 }),
  place([298, 244], earthSpike, { turn: 178 }),
);
