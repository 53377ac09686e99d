import { COLOUR_NAMES } from '../../electrical';
import { label } from '../label';
import { MATERIALS, picture } from '../picture';
import { circle, group, INK, PAPER, path, place } from '../svg';
import type { Point, Svg } from '../svg';
import { deviceBack, frameBack, HOLE, MODULE_PITCH } from './backs';
import type { Colour, ColouredHookup, Lead, Mounted, Terminal } from './types';

const TAG_Y = -121;
const LANES = { first: 83, pitch: 29 };

const signOf = ({ side }: Terminal) => (side === 'left' ? -1 : 1);

function insulated(d: string, colour: Colour): Svg {
  const [dark, middle, light] = MATERIALS[colour];
  return group(
    { fill: 'none', strokeLinecap: 'round' },
    path(d, { stroke: colour === 'white' ? MATERIALS.grey[0] : dark, strokeWidth: 10.5 }),
    path(d, { stroke: middle, strokeWidth: 8 }),
    place([-1.2, -1.2], path(d, { stroke: light, strokeWidth: 2 })),
  );
}

/** Two or three devices on one frame, from behind. No lead crosses another wire. */
export function rearView(devices: readonly Mounted[], { leads, jumpers }: ColouredHookup): Svg {
  // Two devices leave the middle of the frame empty.
  const levelOf = (device: number) => MODULE_PITCH * ((2 * device) / (devices.length - 1) - 1);
  const holeOf = (terminal: Terminal, hole: 'upper' | 'lower'): Point => [
    signOf(terminal) * HOLE.x,
    levelOf(terminal.device) + (hole === 'upper' ? -HOLE.y : HOLE.y),
  ];

  function drawLead(lead: Lead) {
    const { device, side, colour } = lead;
    const upperTaken = jumpers.some(({ lower }) => lower.device === device && lower.side === side);
    const [x, y] = holeOf(lead, upperTaken ? 'lower' : 'upper');
    const inside = leads.filter(other => other.side === side && other.device < device).length;
    const lane = signOf(lead) * (LANES.first + inside * LANES.pitch);
    return [
      insulated(`M${lane} ${TAG_Y}V${y - 30}q0 30 ${-signOf(lead) * 30} 30H${x}`, colour),
      circle(lane, TAG_Y, 14, { fill: MATERIALS[colour][1], stroke: INK }),
      label(lane, TAG_Y, COLOUR_NAMES[colour], {
        size: 19,
        bold: true,
        fill: colour === 'white' ? INK : PAPER,
      }),
    ];
  }

  const drawnJumpers = jumpers.map(({ upper, lower, colour }) => {
    const [[x1, y1], [x2, y2]] = [holeOf(upper, 'lower'), holeOf(lower, 'upper')];
    const middle = (y1 + y2) / 2;
    const bow = (x: number) => x - (Math.sign(x) * (y2 - y1)) / 8;
    return insulated(`M${x1} ${y1}C${bow(x1)} ${middle} ${bow(x2)} ${middle} ${x2} ${y2}`, colour);
  });

  return picture(
    place(
      [160, 140],
      [
        frameBack(),
        devices.map((device, at) => place([0, levelOf(at)], deviceBack(device))),
        leads.map(drawLead),
        drawnJumpers,
      ],
    ),
  );
}
