import { PLAIN_OUTLET_AMPS } from '../drawing/symbols';
import type { Kind, Outlet, Sign } from '../drawing/symbols';
import { unique } from '../lists';
import { CONDUIT_TYPES, WIRE_TYPES } from './materials';
import { isPulledTube } from './network';
import { isLaid, labelOf } from './runs';
import { targetOf } from './targets';
import type { Plan, Run } from './types';

/** Kinds that the picture book lists under another's id, or not at all. */
const LISTED_AS: Partial<Record<Kind, Kind[]>> = {
  fluorescent_boxless: ['fluorescent'],
  meter_round: ['meter'],
  power_board: [],
  junction: [],
  plug: [],
};

function ratingEntry(outlet: Outlet) {
  const { poles, volts, amps = PLAIN_OUTLET_AMPS, earthing } = outlet;
  if (!volts) return amps === 20 && '20a';
  return earthing === 'E' && (poles ? '3p' : amps <= 20 && `${amps}a_250v`);
}

/** The most telling suffix first. */
const outletEntries = (outlet: Outlet) =>
  [
    outlet.weatherproof && 'wp',
    outlet.leakageBreaker && 'el',
    outlet.lock?.toLowerCase(),
    ratingEntry(outlet),
    outlet.earthing?.toLowerCase(),
    outlet.outlets === 2 && 'double',
  ].flatMap(suffix => (suffix ? `receptacle_${suffix}` : []));

function symbolsOfSign({ kind, outlet = {} }: Sign): string[] {
  const own = LISTED_AS[kind] ?? [kind];
  const entries =
    kind === 'receptacle' ? [outletEntries(outlet), own] : [own, outletEntries(outlet)];
  return entries.flat().map(entry => `sym_${entry}`);
}

function symbolsOfRun(plan: Plan, run: Run): string[] {
  const printed = labelOf(plan, run);
  return [
    isLaid(run) && `sym_line_${run.laid}`,
    printed.wire && WIRE_TYPES[run.wire].symbol,
    printed.conduit && run.conduit && CONDUIT_TYPES[run.conduit.type].symbol,
  ].flatMap(id => id || []);
}

/** Every picture-book symbol that a target shows. The first is the one to name it by. */
export function symbolsOf(plan: Plan, id: string): string[] {
  const target = targetOf(plan, id);
  switch (target.type) {
    case 'device':
      return [
        ...(isPulledTube(plan, target.device) ? ['sym_fluorescent_pull'] : []),
        ...symbolsOfSign(target.device),
      ];
    case 'gang':
      return unique(target.devices.flatMap(symbolsOfSign));
    case 'run':
      return symbolsOfRun(plan, target.run);
    case 'breaker':
      return symbolsOfSign(target.breaker);
    case 'apparatus':
      return symbolsOfSign(target);
    case 'branch':
      return [];
  }
}
