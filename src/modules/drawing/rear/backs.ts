import { label } from '../label';
import { shaded } from '../picture';
import { circle, group, path, place, rect } from '../svg';
import type { Children } from '../svg';
import type { Mounted } from './types';

// Three units to the millimetre, round the middle of the frame.

export const MODULE_PITCH = 69;
export const HOLE = { x: 45, y: 16 };

const MOULDING = '#CFE6D6';

const HALF_FRAME =
  'M-65 0V-123H-56V-160H56V-123H65V0H44V-104H-44V0Z' +
  'M-12-133a8 8 0 0 0 0 16h24a8 8 0 0 0 0-16Z' +
  'M-41-126h9v15h-9ZM32-126h9v15h-9Z';

/** The steel frame, whose ends run out of the picture. */
export const frameBack = (): Children => {
  const halves = (fill: string) =>
    [0, 180].map(turn => place([0, 0], path(HALF_FRAME, { fill, fillRule: 'evenodd' }), { turn }));
  return [
    group({ opacity: 0.2 }, place([5, 5], halves('#123A52'))),
    halves('#BCC4CB'),
    [-65, 58].map(x => rect(x, -123, 7, 246, { rx: 2, fill: shaded('steel', 'standing') })),
  ];
};

function markOf(device: Mounted): Children {
  if (device === 'receptacle') return label(17, 0, 'W', { size: 27, bold: true, fill: '#FFFFFF' });
  const sketch =
    device === 'switch'
      ? path('M-26 3H-12L11-10M11 3H26')
      : [circle(0, 0, 11), path('M-26 0H-11M11 0H26M-8-8 8 8M-8 8 8-8')];
  return group({ fill: 'none', stroke: MOULDING, strokeWidth: 2.6 }, sketch);
}

/** A device's green back: two holes and a release slot at each side, and its moulded mark. */
export const deviceBack = (device: Mounted): Children => [
  rect(-62, -28, 132, 66, { rx: 6, fill: '#0B2A1B', opacity: 0.45 }),
  rect(-66, -33, 132, 66, { rx: 5, fill: '#3C8B62', stroke: '#16432B', strokeWidth: 1.5 }),
  path('M-63 28V-30H61', { fill: 'none', stroke: '#7DBF98', strokeWidth: 2 }),
  [-1, 1].map(side => [
    rect(side * HOLE.x - 11, -27, 22, 54, { rx: 11, fill: '#74B993' }),
    rect(side * 60 - 2, -9, 4, 18, { rx: 1, fill: '#E4DCC3' }),
    [-HOLE.y, HOLE.y].map(y => circle(side * HOLE.x, y, 5.5, { fill: '#24583B' })),
  ]),
  markOf(device),
];
