import * as v from 'valibot';
import {
  BASE_AMPACITY,
  deratedAmpacity,
  deratingBand,
  feederBreaker,
  feederDesign,
  isConductorSize,
  tapLeastAmpacity,
  tapTierOfLength,
  tapTierOfWire,
} from '../../src/modules/electrical/distribution';
import { amount, optionalAmount, required, solverOf } from './answers';
import type { Solver } from './answers';
import { lineSolvers } from './lines';

const orUnlimited = (limit: number) => (limit === Infinity ? 'unlimited' : limit);

const allowableCurrent = solverOf(
  v.object({
    diameter_mm: optionalAmount,
    area_mm2: optionalAmount,
    wires_in_conduit: v.optional(v.pipe(amount, v.integer())),
    reduction_factor: v.optional(v.pipe(amount, v.maxValue(1))),
  }),
  given => {
    function size() {
      const written =
        given.area_mm2 === undefined
          ? `${required(given.diameter_mm, 'diameter_mm or area_mm2').toFixed(1)}mm`
          : `${given.area_mm2}mm2`;
      if (!isConductorSize(written)) throw new Error(`${written} is not a wire size in the table`);
      return written;
    }
    const factor = () =>
      given.reduction_factor ??
      deratingBand(required(given.wires_in_conduit, 'wires_in_conduit')).factor;
    return {
      allowable_current_per_wire: () => deratedAmpacity(size(), factor()),
      base_current: () => BASE_AMPACITY[size()],
      reduction_factor: factor,
    };
  },
);

const feeder = solverOf(
  // Strict, or a misspelt given would fall back to its default and give a wrong answer.
  v.strictObject({
    motors_A: v.array(amount),
    other_loads_A: v.optional(v.array(amount), []),
    demand_factor_percent: v.optional(v.pipe(amount, v.maxValue(100)), 100),
    feeder_allowable_A: optionalAmount,
  }),
  given => {
    const loads = {
      motorsA: given.motors_A,
      othersA: given.other_loads_A,
      demandPercent: given.demand_factor_percent,
    };
    const both = {
      minimum_allowable_current: feederDesign(loads).wireA,
      maximum_breaker_rating: feederBreaker(loads, given.feeder_allowable_A).mostA,
    };
    return {
      minimum_allowable_current: () => both.minimum_allowable_current,
      maximum_breaker_rating: () => both.maximum_breaker_rating,
      allowable_current_and_breaker_rating: () => both,
    };
  },
);

const branchTap = solverOf(
  v.object({
    feeder_breaker_A: optionalAmount,
    tap_length_m: optionalAmount,
    tap_allowable_A: optionalAmount,
  }),
  given => {
    const breakerA = () => required(given.feeder_breaker_A, 'feeder_breaker_A');
    const wireA = () => required(given.tap_allowable_A, 'tap_allowable_A');
    const tier = () => tapTierOfLength(required(given.tap_length_m, 'tap_length_m'));
    return {
      // 0 for a tap of 3 m or less, of which the rule asks nothing.
      minimum_allowable_current: () => tapLeastAmpacity(breakerA(), tier()),
      maximum_length: () => orUnlimited(tapTierOfWire(breakerA(), wireA()).mostM),
      maximum_breaker_rating: () => orUnlimited(wireA() / tapLeastAmpacity(1, tier())),
    };
  },
);

/** In V, A, W, m or mm². Only an allowable current is rounded. */
export const distributionSolvers: Record<string, Solver> = {
  ...lineSolvers,
  allowable_current: allowableCurrent,
  feeder_sizing: feeder,
  feeder_breaker: feeder,
  branch_tap: branchTap,
};
