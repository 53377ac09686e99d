import { group, join } from '../../../../drawing';
import {
  capacitor,
  closedSwitch,
  coil,
  currentArrow,
  load,
  meter,
  openSwitch,
  resistor,
  terminal,
  wire,
} from '../../../../drawing/circuit';
import type { Part } from '../../../../drawing/circuit';
import { along } from '../../../../drawing/geometry';
import type { Element } from './net';

export const plainWire: Part = (from, to, marking) =>
  group({ stroke: marking?.colour }, wire(from, to));

const arrowedWire: Part = (from, to, marking) => {
  const [x, y] = along(from, to);
  const arrow =
    from[1] === to[1]
      ? currentArrow([x - 14, y - 8], [x + 14, y - 8], marking)
      : currentArrow([x - 9, y - 11], [x - 9, y + 17], marking);
  return join(plainWire(from, to, marking), arrow);
};

const openTerminals: Part = (from, to) =>
  join(terminal(from, { label: 'a', side: 'right' }), terminal(to, { label: 'b', side: 'right' }));

/** The paper draws every switch open and gives its state in words; `operated` shows the state. */
export function partFor({ kind, ohms }: Element, operated: boolean): Part {
  const parts: Record<Element['kind'], Part> = {
    resistor,
    load,
    coil,
    capacitor,
    switch: operated && ohms === 0 ? closedSwitch : openSwitch,
    wire: plainWire,
    arrow: arrowedWire,
    ammeter: (from, to, marking) => meter(from, to, 'A', marking),
    voltmeter: (from, to, marking) => meter(from, to, 'V', marking),
    gap: openTerminals,
  };
  return parts[kind];
}
