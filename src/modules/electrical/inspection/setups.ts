export type InsulationTarget = 'toEarth' | 'betweenWires';

/** The circuit is cut off from its supply in every case. */
export interface InsulationSetup {
  leads: InsulationTarget;
  switchOn: boolean;
  loadIn: boolean;
}

export const insulationSetupFor = (target: InsulationTarget): InsulationSetup => ({
  leads: target,
  switchOn: true,
  loadIn: target === 'toEarth',
});

/** The electrode under test, the voltage probe and the current probe. */
export type Electrode = 'E' | 'P' | 'C';

export const PROBE_SPACING_M = 10;

/** Three electrodes in a straight line, evenly spaced. */
export interface ProbeLayout {
  order: readonly [Electrode, Electrode, Electrode];
  spacingM: number;
}

export function probeFaultOf({ order, spacingM }: ProbeLayout) {
  if (order[1] !== 'P') return 'order';
  return spacingM < PROBE_SPACING_M ? 'spacing' : undefined;
}
