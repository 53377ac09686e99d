import * as v from 'valibot';
import { BOX_ASKS, DEVICE_TYPES, RUN_ASKS, SUPPLIES, WIRE_SIZES } from './types';
import type { Circuit, Problem } from './types';

export const circuitSchema: v.GenericSchema<unknown, Circuit> = v.object({
  supply: v.picklist(SUPPLIES),
  volts: v.optional(v.picklist([100, 200])),
  source: v.string(),
  boxes: v.array(v.string()),
  runs: v.array(
    v.object({
      from: v.string(),
      to: v.string(),
      size: v.picklist(WIRE_SIZES),
      cable: v.optional(v.string()),
    }),
  ),
  devices: v.array(
    v.object({
      at: v.string(),
      type: v.picklist(DEVICE_TYPES),
      group: v.optional(v.string()),
      earthWire: v.optional(v.boolean()),
      name: v.optional(v.string()),
    }),
  ),
  positions: v.optional(v.record(v.string(), v.object({ x: v.number(), y: v.number() }))),
});

export const problemSchema: v.GenericSchema<unknown, Problem> = v.union([
  v.object({
    ask: v.picklist(RUN_ASKS),
    run: v.tuple([v.string(), v.string()]),
    circuit: circuitSchema,
  }),
  v.object({ ask: v.picklist(BOX_ASKS), box: v.string(), circuit: circuitSchema }),
]);
