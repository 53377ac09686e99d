import { STRESS } from '../../../../drawing';
import { say } from '../../shared/wording';
import { ladder } from '../schematic/ladder';
import {
  elementsOf,
  energised,
  isGroup,
  netOf,
  ohmsOf,
  resistorOf,
  series,
} from '../schematic/net';
import type { Net, Section } from '../schematic/net';
import { legend, stacked } from '../schematic/panel';
import type { Panel } from '../schematic/panel';

const IDLE = '#757575';

export const battery = (volts: number) => ({ kind: 'dc', label: say`${volts} V` }) as const;

/** The circuit with its switches as they stand and the way that the current takes in red. */
export function currentPath(sections: Section[], volts?: number) {
  const circuit = energised(netOf(sections), volts ?? 1);
  const colourOf = (net: Net) => (elementsOf(net).some(circuit.amps) ? STRESS : IDLE);
  return stacked(
    ladder(sections, { source: volts ? battery(volts) : undefined, colourOf }),
    legend('赤い線が電流の通り道', STRESS),
  );
}

const withInnermostMerged = (net: Net): Net => {
  if (!isGroup(net)) return net;
  return net.members.some(isGroup)
    ? { ...net, members: net.members.map(withInnermostMerged) }
    : resistorOf(ohmsOf(net));
};

/** The net redrawn after each round of merging, down to its last group. */
function mergingStages(live: Net): Panel[] {
  const merged = withInnermostMerged(live);
  if (!isGroup(merged)) return [];
  const before: Net[] = elementsOf(live);
  const colourOf = (net: Net) => (isGroup(net) || before.includes(net) ? undefined : STRESS);
  return [ladder([{ along: merged }], { colourOf }), ...mergingStages(merged)];
}

export const merging = (live: Net) =>
  stacked(...mergingStages(live), legend('赤は，まとめて置き換えた抵抗', STRESS));

/** A series circuit with each parallel group as one resistor, and the voltage across each. */
export function voltageShares(live: Net, volts: number) {
  if (live.kind !== 'series') return undefined;
  const amps = volts / ohmsOf(live);
  const shares = live.members.map(one => resistorOf(ohmsOf(one), say`${amps * ohmsOf(one)} V`));
  const merged: Net[] = shares.filter((_, at) => live.members[at]?.kind === 'parallel');
  const colourOf = (net: Net) => (merged.includes(net) ? STRESS : undefined);
  return stacked(
    ladder([{ along: series(...shares) }], { source: battery(volts), colourOf }),
    legend(say`赤は並列部分をまとめた抵抗（電流 ${amps} A）`, STRESS),
  );
}
