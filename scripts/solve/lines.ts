import * as v from 'valibot';
import {
  neutralCurrent,
  openNeutral,
  sectionedLine,
  threePhaseDrop,
  threePhaseLoss,
  threeWireDrops,
  threeWireLoss,
  twoWireLoss,
  wireOhmOver,
} from '../../src/modules/electrical/distribution';
import type { BothSides } from '../../src/modules/electrical/distribution';
import { roundTo } from '../../src/modules/text';
import { amount, optionalAmount, required, solverOf } from './answers';

/** What a load on one side of the neutral is rated for, unless the case says otherwise. */
const RATED_V = 100;

const optionalPair = v.optional(v.strictTuple([amount, amount]));
const wire = v.object({
  wire_ohm: optionalAmount,
  length_m: optionalAmount,
  ohm_per_km: optionalAmount,
});
const section = v.object({
  ...wire.entries,
  load_A: optionalAmount,
  load_W: optionalAmount,
  load_V: optionalAmount,
});

const wireOhmOf = (given: v.InferOutput<typeof wire>) =>
  given.wire_ohm ??
  wireOhmOver(
    required(given.length_m, 'wire_ohm or length_m'),
    required(given.ohm_per_km, 'ohm_per_km'),
  );

const onBothSides = ([first, second]: BothSides, convert: (value: number) => number) =>
  [convert(first), convert(second)] as const;

const twoWire = solverOf(
  v.object({
    ...section.entries,
    sections: v.optional(v.pipe(v.array(section), v.nonEmpty())),
    supply_V: optionalAmount,
    far_end_V: optionalAmount,
    max_drop_V: optionalAmount,
    wire_table: v.optional(v.array(v.object({ area_mm2: amount, ohm_per_km: amount }))),
  }),
  given => {
    // A section takes from the case whatever it does not state itself.
    const line = (trial: v.InferOutput<typeof wire> = {}) =>
      sectionedLine(
        (given.sections ?? [{}])
          .map(own => ({ ...given, ...own, ...trial }))
          .map(one => ({
            wireOhm: wireOhmOf(one),
            loadA:
              one.load_A ??
              required(one.load_W, 'load_A or load_W') /
                required(one.load_V ?? one.far_end_V, 'load_V'),
          })),
      );
    const mostDrop = () => required(given.max_drop_V, 'max_drop_V');
    const farEnd = () => required(given.supply_V, 'supply_V') - line().drop;
    return {
      voltage_drop: () => line().drop,
      line_loss: () => line().loss,
      supply_voltage: () => required(given.far_end_V ?? given.load_V, 'far_end_V') + line().drop,
      far_end_voltage: farEnd,
      load_voltage: farEnd,
      maximum_length: () => mostDrop() / line({ wire_ohm: undefined, length_m: 1 }).drop,
      minimum_area() {
        const areas = required(given.wire_table, 'wire_table')
          .filter(entry => roundTo(line({ wire_ohm: undefined, ...entry }).drop, 6) <= mostDrop())
          .map(entry => entry.area_mm2)
          .sort((a, b) => a - b);
        return required(areas[0], 'wire that keeps the drop within max_drop_V');
      },
    };
  },
);

const sides = v.object({
  ...wire.entries,
  half_supply_V: optionalAmount,
  load_V: optionalAmount,
  loads_A: optionalPair,
  loads_W: optionalPair,
  loads_ohm: optionalPair,
});

const currentsOf = (given: v.InferOutput<typeof sides>) =>
  given.loads_A ??
  onBothSides(
    required(given.loads_W, 'loads_A or loads_W'),
    watts => watts / required(given.load_V ?? given.half_supply_V, 'load_V'),
  );

const threeWire = solverOf(sides, given => {
  const loadsA = currentsOf(given);
  const drops = () => threeWireDrops(wireOhmOf(given), loadsA);
  const loadVoltage = (side: 0 | 1) =>
    required(given.half_supply_V, 'half_supply_V') - drops()[side];
  const sharedDrop = () => {
    if (neutralCurrent(loadsA)) throw new Error('The loads differ, so each side has its own drop');
    return drops()[0];
  };
  return {
    first_load_voltage: () => loadVoltage(0),
    second_load_voltage: () => loadVoltage(1),
    first_load_voltage_drop: () => drops()[0],
    second_load_voltage_drop: () => drops()[1],
    voltage_drop: sharedDrop,
    load_voltage: () => required(given.half_supply_V, 'half_supply_V') - sharedDrop(),
    half_supply_voltage: () => required(given.load_V, 'load_V') + sharedDrop(),
    neutral_current: () => neutralCurrent(loadsA),
    line_loss: () => threeWireLoss(wireOhmOf(given), loadsA),
  };
});

const lossRatio = solverOf(sides, given => {
  const loadsA = currentsOf(given);
  // The wire's resistance cancels.
  const ratio = twoWireLoss(1, loadsA[0] + loadsA[1]) / threeWireLoss(1, loadsA);
  return { loss_1p2w_over_loss_1p3w: () => ratio, loss_1p3w_over_loss_1p2w: () => 1 / ratio };
});

const threePhase = solverOf(
  v.object({ ...wire.entries, line_A: amount, supply_V: optionalAmount, load_V: optionalAmount }),
  given => {
    const drop = threePhaseDrop(wireOhmOf(given), given.line_A);
    return {
      voltage_drop: () => drop,
      line_loss: () => threePhaseLoss(wireOhmOf(given), given.line_A),
      supply_voltage: () => required(given.load_V, 'load_V') + drop,
      load_voltage: () => required(given.supply_V, 'supply_V') - drop,
    };
  },
);

const neutralBreak = solverOf(v.required(sides, ['half_supply_V']), given => {
  const loadsOhm =
    given.loads_ohm ??
    onBothSides(
      required(given.loads_W, 'loads_ohm or loads_W'),
      watts => (given.load_V ?? RATED_V) ** 2 / watts,
    );
  const { amps, volts } = openNeutral(2 * given.half_supply_V, loadsOhm);
  return {
    first_load_voltage: () => volts[0],
    second_load_voltage: () => volts[1],
    load_current: () => amps,
  };
});

export const lineSolvers = {
  line_1p2w: twoWire,
  line_1p3w: threeWire,
  line_loss_ratio: lossRatio,
  line_3p3w: threePhase,
  neutral_break: neutralBreak,
};
