import { sum } from '../../lists';
import { roundTo } from '../../text';

/** 電技解釈 第148条. */
export const FEEDER_RULE = {
  smallMotorsUpToA: 50,
  smallMotorFactor: 1.25,
  largeMotorFactor: 1.1,
  breakerPerMotorA: 3,
  breakerPerWireA: 2.5,
};

/** Rated currents, and the 需要率 that scales them all. */
export interface FeederLoads {
  motorsA: readonly number[];
  othersA: readonly number[];
  demandPercent: number;
}

function motorFactorFor(motorA: number, otherA: number) {
  const { smallMotorsUpToA, smallMotorFactor, largeMotorFactor } = FEEDER_RULE;
  if (motorA <= otherA) return 1;
  return motorA <= smallMotorsUpToA ? smallMotorFactor : largeMotorFactor;
}

/** `wireA` is the least allowable current that the feeder may have. */
export function feederDesign({ motorsA, othersA, demandPercent }: FeederLoads) {
  // Rounded, so that exactly 50 A never tips over the boundary in floating point.
  const demanded = (ratings: readonly number[]) => roundTo((sum(ratings) * demandPercent) / 100, 6);
  const motorA = demanded(motorsA);
  const otherA = demanded(othersA);
  const motorFactor = motorFactorFor(motorA, otherA);
  return { motorA, otherA, motorFactor, wireA: roundTo(motorFactor * motorA + otherA, 6) };
}

/** `mostA` is the largest rating for the breaker of a feeder that may carry `wireA`. */
export function feederBreaker(loads: FeederLoads, wireA = feederDesign(loads).wireA) {
  const { motorA, otherA } = feederDesign(loads);
  const byLoadsA = FEEDER_RULE.breakerPerMotorA * motorA + otherA;
  const byWireA = FEEDER_RULE.breakerPerWireA * wireA;
  return { byLoadsA, byWireA, mostA: motorA > 0 ? Math.min(byLoadsA, byWireA) : wireA };
}
