import { INK, join, label, PAPER, path, place, polar } from '../../../src/modules/drawing';
import type { Children, Point, Svg } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  arcRound,
  bar,
  both,
  disc,
  eased,
  moulded,
  oblong,
  plate,
  recess,
  screw,
  scribed,
  teeth,
  tube,
  within,
  xy,
} from '../toolParts';
import type { Finish } from '../toolParts';

/** Lettering printed on a dark case. */
export const legend = ([x, y]: Point, text: string, size = 7, fill: string = PAPER) =>
  label(x, y, text, { size, bold: true, fill });

const SWING = 40;

/** One arc of a meter's scale, round the needle's pivot at the origin. */
export function scaleArc(radius: number, figures: string[], stroke: string = INK): Svg {
  const at = (reach: number, angle: number) => polar([0, 0], radius + reach, angle);
  const ticks = steps(-SWING, SWING, figures.length * 5 - 4).map(
    (angle, count) => `M${xy(at(0, angle))} L${xy(at(count % 5 ? 2.6 : 5, angle))}`,
  );
  return join(
    path(arcRound([0, 0], radius, -SWING, SWING) + ticks.join(''), {
      fill: 'none',
      stroke,
      strokeWidth: 0.75,
    }),
    steps(-SWING, SWING, figures.length).map((angle, count) =>
      place(at(9.5, angle), legend([0, 0], figures[count] ?? '', 6.6, stroke), { turn: angle }),
    ),
  );
}

/** An analogue meter, 144 by 100, with its needle at rest. The origin is the needle's pivot. */
export function meter(...dial: Children[]): Svg {
  const glass = oblong(-72, -102, 144, 100, 6);
  return join(
    recess(glass, 'white', 3, 0.6),
    within(
      glass,
      dial,
      scribed(`M0,0 L${xy(polar([0, 0], 88, -SWING))}`, 'red', -0.2, 1.3),
      moulded(disc(0, 2, 26, 17), 'slate', 2),
      path('M30,-102 L58,-102 L10,0 L-18,0Z', { fill: PAPER, opacity: 0.16 }),
    ),
    screw(0, -8, 3.4),
  );
}

/** A rotary switch whose bar points to `setting`, in degrees from twelve o'clock. */
export const knob = (centre: Point, radius: number, setting: number, finish: Finish = 'blued') =>
  place(centre, [
    moulded(disc(0, 0, radius), finish, 2.5, 3),
    place(
      [0, 0],
      [
        moulded(oblong(-radius * 0.24, -radius, radius * 0.48, radius * 2, 4), 'slate', 2, 2),
        scribed(`M0,${2.5 - radius} L0,${-radius * 0.4}`, 'white', 1, 2),
      ],
      { turn: setting },
    ),
  ]);

/** A liquid-crystal display, 30 high, centred on a point. */
export const display = (centre: Point, width: number, reading: string, unit: string) =>
  place(centre, [
    recess(oblong(-width / 2, -15, width, 30, 3), 'crystal', 2.4, 0.2),
    label(width / 2 - 22, 0, reading, { size: 17, anchor: 'end' }),
    label(width / 2 - 11.5, 2, unit, { size: 14, bold: true }),
  ]);

/** Probes, clips and plugs point along the x axis, from a lead that arrives at the origin. */
export const probe = (finish: Finish) =>
  join(
    bar(0, 14, 2.8, finish, 5),
    bar(14, 88, 5.5, finish),
    bar(88, 92, 9, finish),
    bar(92, 108, 4.6, finish, 3),
    bar(108, 132, 1.6, 'chrome', 0.9),
  );

export const crocodileClip = (finish: Finish) =>
  join(
    both(`M36,-6 L50,-6.5 L65,-5 ${teeth([65, -4], [44, -1], 6, 1.6)} L36,0Z`).map(jaw =>
      plate(jaw, 'steel', 0.5),
    ),
    moulded(
      'M0,-3 C12,-4 18,-11 30,-10 Q40,-9 45,-6 L45,6 Q40,9 30,10 C18,11 12,4 0,3Z',
      finish,
      3.5,
    ),
  );

export const plug = (finish: Finish) =>
  moulded(eased('0,-3 10,-6 28,-7 28,7 10,6 0,3', 6), finish, 3, 2);

/** A long lead, wound into an upright hank and tied at the origin. */
export const hank = (finish: Finish) =>
  join(
    steps(21, 5, 5).map(width => {
      const end = 44 + width * 0.6;
      return tube(
        `M${-width / 4},0 C${-width * 1.7},${-end * 1.3} ${width * 1.7},${-end * 1.3} ${width / 4},0 C${width * 1.8},${end * 1.3} ${-width * 1.8},${end * 1.3} ${-width / 4},0`,
        finish,
        3,
      );
    }),
    tube('M-7,0 Q0,2 7,0', 'black', 4),
  );
