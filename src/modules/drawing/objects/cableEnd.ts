import { CORE_COLOURS } from '../../electrical';
import { groundShadow, MATERIALS, shaded } from '../picture';
import type { Material } from '../picture';
import { ellipse, group, join, path, rect } from '../svg';
import type { Svg } from '../svg';

export interface CableLook {
  kind: 'VVF' | 'VVR' | 'CV';
  cores: 2 | 3;
}

const LENGTH = 170;

function conductor(y: number, stranded: boolean): Svg {
  const half = stranded ? 4 : 3;
  const lay = [0, 7, 14, 21].map(x => `M${x - 137} ${y + half}l12 ${-2 * half}`).join('');
  return join(
    rect(-138, y - half, 38, 2 * half, { rx: 1.5, fill: shaded('copper', 'lying') }),
    stranded && path(lay, { stroke: MATERIALS.copper[0] }),
  );
}

function insulation(colour: Material, from: number, to: number): Svg {
  const [dark, middle, light] = MATERIALS[colour];
  const run = (lift: number) =>
    `M4 ${from - lift}H-14C-50 ${from - lift} -54 ${to - lift} -90 ${to - lift}H-104`;
  return group(
    { fill: 'none' },
    path(run(0), { stroke: colour === 'white' ? MATERIALS.grey[1] : dark, strokeWidth: 13 }),
    path(run(1), { stroke: middle, strokeWidth: 9.5 }),
    path(run(3), { stroke: light, strokeWidth: 2.4 }),
  );
}

function flatSheath(cores: number): Svg {
  const half = cores * 6.5 + 5;
  const [dark, , light] = MATERIALS.grey;
  const valleys = cores === 2 ? `M3 0H${LENGTH}` : `M3 -6.5H${LENGTH}M3 6.5H${LENGTH}`;
  return join(
    rect(0, -half, LENGTH, 2 * half + 2, { rx: 3, fill: shaded('grey', 'lying'), stroke: dark }),
    rect(1, 3 - half, LENGTH - 1, 2 * half - 7, { rx: 2, fill: '#B4B7B9' }),
    path(`M2 ${4 - half}H${LENGTH}`, { stroke: light, strokeWidth: 2.5 }),
    path(valleys, { stroke: dark, strokeWidth: 3, opacity: 0.14 }),
  );
}

/** A round cable is packed out with paper filler and bound with tape. */
const roundSheath = (colour: Material) =>
  join(
    path('M-6 -17L-36 -25l4 5l-7 1l7 5L-6 -8ZM-6 17L-36 25l4 -5l-7 -1l7 -5L-6 8Z', {
      fill: shaded('wood', 'lying'),
    }),
    path('M4 -18H-24l3 6l-5 6l4 6l-4 6l5 6l-3 6H4Z', { fill: shaded('wood', 'lying') }),
    path(`M2 -23H${LENGTH}V23H2Z`, { fill: shaded(colour, 'lying') }),
    ellipse(2, 0, 9, 23, { fill: MATERIALS[colour][1], stroke: MATERIALS[colour][2] }),
    path('M1 -18H-10A6 18 0 0 0 -10 18H1A6 18 0 0 0 1 -18Z', { fill: shaded('white', 'lying') }),
  );

/** A stripped cable, from the cut in its sheath: cores reach 138 left, and the sheath 170 right. */
export function cableEnd({ kind, cores }: CableLook): Svg {
  const flat = kind === 'VVF';
  const wires = CORE_COLOURS.slice(0, cores).map((colour, at) => {
    const offset = (cores - 1) / 2 - at;
    const spread = offset * (cores === 2 ? 34 : 27);
    return [
      conductor(spread, kind === 'CV'),
      insulation(colour, offset * (flat ? 13 : 11), spread),
    ];
  });
  return join(
    groundShadow(90, 21, 170, 17),
    wires,
    flat ? flatSheath(cores) : roundSheath(kind === 'CV' ? 'black' : 'grey'),
  );
}
