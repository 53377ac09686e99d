import type { WiringMethod } from '../electrical';
import { CONDUIT_TYPES, WIRE_TYPES } from './materials';
import { branchOf, deviceOf, letterOf } from './network';
import { lineOf } from './supply';
import type { Plan, Run } from './types';

/** What the notes say of a run that has no label. */
export const USUAL_WIRE = { wire: 'VVF', size: '1.6mm' } as const;

/** Part of the fixed wiring, unlike a cord, an earth lead or the hop between two risers. */
export const isLaid = ({ laid }: Run) => laid !== 'lead' && laid !== 'unseen';

export function methodOf({ wire, conduit }: Run): WiringMethod {
  if (WIRE_TYPES[wire].sheathed) return 'cable';
  return conduit ? CONDUIT_TYPES[conduit.type].method : 'insulator';
}

/** The cable that the notes give to this run's circuit. */
function usualWireOf(plan: Plan, run: Run) {
  const letter = lineOf(plan, deviceOf(plan, run.to)) === 'power' && letterOf(plan, run.to);
  const power = letter && branchOf(plan, letter).branch.supply === '3p200';
  return (power && plan.building.powerCable) || USUAL_WIRE.wire;
}

function wireLabel(plan: Plan, run: Run): string {
  const { wire, cores, omit } = run;
  const size = omit ? undefined : run.size;
  const usual = wire === usualWireOf(plan, run) && (!size || (size === USUAL_WIRE.size && !cores));
  if (usual || omit === 'wire' || omit === 'all') return '';
  if (!size) return wire;
  const count = cores && (WIRE_TYPES[wire].sheathed ? `-${cores}C` : `×${cores}`);
  return `${wire}${size.replace(/mm2?$/, '')}${count ?? ''}`;
}

function conduitLabel({ conduit, trough, omit }: Run): string {
  if (omit === 'all') return '';
  if (!conduit) return trough ? '(トラフ)' : '';
  const codes: Record<string, string> = { thin: '', thick: '', F2: conduit.size ? 'F2 ' : 'F2' };
  return `(${codes[conduit.type] ?? conduit.type}${conduit.size ?? ''})`;
}

/** What the sheet prints beside a run, as IV1.6 and (E19). Either part may be empty. */
export const labelOf = (plan: Plan, run: Run) => ({
  wire: isLaid(run) ? wireLabel(plan, run) : '',
  conduit: isLaid(run) ? conduitLabel(run) : '',
});

/** All that is printed beside a run. */
export function runText(plan: Plan, run: Run): string {
  const { wire, conduit } = labelOf(plan, run);
  return `${wire}${conduit}`;
}
