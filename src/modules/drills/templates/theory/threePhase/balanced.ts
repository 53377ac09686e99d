import * as v from 'valibot';
import { BY_HAND, threePhaseLoad } from '../../../../electrical/theory';
import type { ThreePhaseConnection } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import { roundTo } from '../../../../text';
import { positive } from '../../shared/givens';
import { rounded, say } from '../../shared/wording';
import { impedanceStep, impedanceTriangle, rollLegs } from '../ac/loads';
import { ladder } from '../schematic/ladder';
import { part, series } from '../schematic/net';
import { legend, stacked } from '../schematic/panel';
import { threePhaseFigure } from './figure';

export const phaseEntries = {
  resistance: positive,
  reactance: v.optional(v.pipe(v.number(), v.minValue(0)), 0),
};

export const suppliedLoad = v.object({ lineVolts: positive, ...phaseEntries });
export type SuppliedLoad = v.InferOutput<typeof suppliedLoad>;

export const rollPhase = (random: Random) =>
  random.chance(0.6)
    ? rollLegs(random)
    : { resistance: random.pick([5, 8, 10, 12, 20, 25, 40, 50]), reactance: 0 };

export const RULES = {
  star: 'Y 結線は，線間電圧が相電圧の √3 倍で，線電流は相電流と同じ。線間 200 V なら，1 相は約 116 V。',
  delta: 'Δ 結線は，相電圧が線間電圧と同じで，線電流は相電流の √3 倍。',
};

export const THREE_PHASE_SOURCE = '三相交流回路の電圧・電流・電力の関係';

type Known = Omit<SuppliedLoad, 'lineVolts'> & { lineVolts?: number; lineAmps?: number };

/** Solves a balanced load with the paper's √3, and gives what every question on it shows. */
export function balanced(connection: ThreePhaseConnection, known: Known) {
  const { resistance, reactance } = known;
  const find = threePhaseLoad(connection, known, BY_HAND.root3);
  const [impedance, volts, amps] = [find('impedance'), find('volts'), find('amps')];
  const ohms = {
    resistance: say`${resistance} Ω`,
    reactance: reactance ? say`${reactance} Ω` : undefined,
  };
  const onePhase = series(
    part('arrow', say`${rounded(amps)} A`),
    part('resistor', ohms.resistance),
    ...(reactance ? [part('coil', ohms.reactance)] : []),
  );
  return {
    find,
    impedance,
    volts,
    amps,
    impedanceSteps: reactance ? [`1 相の ${impedanceStep(resistance, reactance, impedance)}`] : [],
    shown: (lineVolts: string, current?: string) => ({
      figure: stacked(threePhaseFigure({ connection, volts: lineVolts, current, ...ohms })),
      explanationFigure: stacked(
        ladder([{ along: onePhase }], {
          source: { kind: 'ac', label: say`相電圧\n${roundTo(volts, 1)} V` },
        }),
        legend('1 相だけを取り出した回路'),
        ...(reactance ? [impedanceTriangle(resistance, reactance, impedance)] : []),
      ),
      remember: RULES[connection],
      source: THREE_PHASE_SOURCE,
    }),
  };
}
