import * as v from 'valibot';
import { keysOf } from '../../src/modules/lists';
import {
  answerTo,
  conductorsIn,
  jointsIn,
  partsFor,
  runBetween,
  SUPPLIES,
  WIRE_SIZES,
} from '../../src/modules/wiring';
import type { BoxAsk, Device, DeviceType, Run } from '../../src/modules/wiring';
import type { Solver } from './answers';

const TYPES = {
  load: 'load',
  switch: 'switch',
  switch_3way: 'switch3way',
  switch_4way: 'switch4way',
  outlet: 'outlet',
  unswitched_load: 'unswitchedLoad',
  onward_feed: 'onwardFeed',
  pilot_always: 'pilotAlways',
  pilot_when_on: 'pilotWhenOn',
  pilot_when_off: 'pilotWhenOff',
} satisfies Record<string, DeviceType>;

const run = v.pipe(
  v.object({
    from: v.string(),
    to: v.string(),
    diameter_mm: v.optional(v.number(), 1.6),
    area_mm2: v.optional(v.number()),
  }),
  v.transform(({ from, to, diameter_mm: diameter, area_mm2: area }): Run => {
    const size = area === undefined ? `${diameter.toFixed(1)}mm` : `${area}mm2`;
    return { from, to, size: v.parse(v.picklist(WIRE_SIZES), size) };
  }),
);

const device = v.pipe(
  v.object({
    at: v.string(),
    type: v.picklist(keysOf(TYPES)),
    group: v.optional(v.string()),
    earth_wire: v.optional(v.boolean()),
  }),
  v.transform(({ at, type, group, earth_wire: earthWire }): Device => ({
    at,
    type: TYPES[type],
    group,
    earthWire,
  })),
);

const topology = {
  supply: v.picklist(SUPPLIES),
  source: v.string(),
  boxes: v.array(v.string()),
  runs: v.array(run),
  devices: v.array(device),
};

const countWires: Solver = (given, asked) => {
  v.parse(v.literal('minimum_wires_in_run'), asked);
  const shape = v.object({ ...topology, run: v.tuple([v.string(), v.string()]) });
  const { run: ends, ...circuit } = v.parse(shape, given);
  const { wiring } = answerTo({ circuit, ask: 'conductors', run: ends });
  return conductorsIn(wiring, runBetween(circuit, ends)).length;
};

const countParts =
  (ask: BoxAsk, quantity: string): Solver =>
  (given, asked) => {
    v.parse(v.literal(quantity), asked);
    const { box, ...circuit } = v.parse(v.object({ ...topology, box: v.string() }), given);
    const { wiring, tied } = answerTo({ circuit, ask, box });
    if (tied) throw new Error(`The joints in ${box} depend on which 3-way takes the live`);
    const parts = partsFor(ask, jointsIn(wiring, box));
    if (!parts) throw new Error(`No ring sleeve takes one of the joints in ${box}`);
    return parts;
  };

export const wiringSolvers: Record<string, Solver> = {
  wire_count: countWires,
  ring_sleeves: countParts('sleeves', 'sleeves_by_size'),
  crimp_marks: countParts('marks', 'sleeves_by_mark'),
  push_in_connectors: countParts('connectors', 'connectors_by_ports'),
};
