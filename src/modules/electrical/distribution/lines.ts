import { sumOf } from '../../lists';

/** Every load here is resistive, and `wireOhm` is the resistance of one wire. */

/** One value for each side of a single-phase three-wire line's neutral. */
export type BothSides = readonly [first: number, second: number];

/** A stretch of two-wire line with a load at its far end. */
interface LineSection {
  wireOhm: number;
  loadA: number;
}

export const wireOhmOver = (lengthM: number, ohmPerKm: number) => (ohmPerKm * lengthM) / 1000;

const lossIn = (wireOhm: number, wireCurrents: readonly number[]) =>
  sumOf(wireCurrents, amps => wireOhm * amps ** 2);

export const twoWireDrop = (wireOhm: number, amps: number) => 2 * wireOhm * amps;

export const twoWireLoss = (wireOhm: number, amps: number) => lossIn(wireOhm, [amps, amps]);

/** Sections run from the supply outwards. Each carries its own load and all those beyond it. */
export function sectionedLine<Section extends LineSection>(sections: readonly Section[]) {
  const flows = sections.map((section, at) => {
    const amps = sumOf(sections.slice(at), ({ loadA }) => loadA);
    return { ...section, amps, drop: twoWireDrop(section.wireOhm, amps) };
  });
  return {
    flows,
    drop: sumOf(flows, ({ drop }) => drop),
    loss: sumOf(flows, ({ wireOhm, amps }) => twoWireLoss(wireOhm, amps)),
  };
}

export const neutralCurrent = ([first, second]: BothSides) => Math.abs(first - second);

/** Outer wire to neutral. The neutral's drop adds on the heavier side and comes off the lighter. */
export const threeWireDrops = (wireOhm: number, [first, second]: BothSides): BothSides => [
  wireOhm * first + wireOhm * (first - second),
  wireOhm * second - wireOhm * (first - second),
];

export const threeWireLoss = (wireOhm: number, loadsA: BothSides) =>
  lossIn(wireOhm, [...loadsA, neutralCurrent(loadsA)]);

/** Line to line. */
export const threePhaseDrop = (wireOhm: number, lineA: number) => Math.sqrt(3) * wireOhm * lineA;

export const threePhaseLoss = (wireOhm: number, lineA: number) =>
  lossIn(wireOhm, [lineA, lineA, lineA]);

/** With the neutral open, the two loads are in series across the outer wires. */
export function openNeutral(outerV: number, [firstOhm, secondOhm]: BothSides) {
  const amps = outerV / (firstOhm + secondOhm);
  const volts: BothSides = [amps * firstOhm, amps * secondOhm];
  return { amps, volts };
}
