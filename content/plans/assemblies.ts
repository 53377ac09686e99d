import { moved } from '../../src/modules/drawing/plan';
import type { Kind } from '../../src/modules/drawing/symbols';
import type { Device } from '../../src/modules/plan';
import type { Parts } from './define';
import { device } from './devices';
import { chain, run } from './runs';

const TO_EARTH = 17;

/** A machine with its earth, id.earth, drawn below it. */
export const earthed = (machine: Device): Parts => [
  machine,
  device(`${machine.id}.earth`, 'earth', moved(machine.at, 's', TO_EARTH)),
  run(machine.id, `${machine.id}.earth`, { laid: 'lead' }),
];

/** Like fittings in a level row, each wired to the next. They are id1, id2 and so on. */
export function row(id: string, kind: Kind, xs: number[], y: number, group?: string): Parts {
  const fittings = xs.map((x, at) =>
    device(`${id}${at + 1}`, kind, [x, y], { group, labelSide: 'ne' }),
  );
  return [fittings, chain(...fittings.map(fitting => fitting.id))];
}
