import { inParallel, inSeries, solveNetwork } from '../../../../electrical/theory';
import type { NetworkBranch } from '../../../../electrical/theory';
import { say } from '../../shared/wording';

/** Each kind's name and its resistance to direct current. `gap` is the open terminals a and b. */
export const KINDS = {
  resistor: { name: '抵抗', ohms: NaN },
  load: { name: '', ohms: NaN },
  coil: { name: 'コイル', ohms: 0 },
  capacitor: { name: 'コンデンサ', ohms: Infinity },
  switch: { name: 'スイッチ', ohms: Infinity },
  wire: { name: '電線', ohms: 0 },
  arrow: { name: '電流の矢印', ohms: 0 },
  ammeter: { name: '電流計', ohms: 0 },
  voltmeter: { name: '電圧計', ohms: Infinity },
  gap: { name: '端子 a-b', ohms: Infinity },
};

export interface Element {
  kind: keyof typeof KINDS;
  ohms: number;
  label?: string;
  /** The voltage across it, written on a double arrow. */
  span?: string;
}

export interface Group {
  kind: 'series' | 'parallel';
  members: Net[];
}

export type Net = Element | Group;

/** A stretch of the upper wire, then what joins its far end to the lower wire. */
export interface Section {
  along: Net;
  rung?: Net;
}

export const part = (kind: Element['kind'], label?: string, span?: string): Element => ({
  kind,
  ohms: KINDS[kind].ohms,
  label,
  span,
});

export const resistorOf = (ohms: number, span?: string): Element => ({
  ...part('resistor', say`${ohms} Ω`, span),
  ohms,
});

export const series = (...members: Net[]): Group => ({ kind: 'series', members });
export const parallel = (...members: Net[]): Group => ({ kind: 'parallel', members });

export const isGroup = (net: Net): net is Group => 'members' in net;

export const elementsOf = (net: Net): Element[] =>
  isGroup(net) ? net.members.flatMap(elementsOf) : [net];

export const resistorsOf = (net: Net) => elementsOf(net).filter(one => one.kind === 'resistor');

/** The ladder as it is seen from its left end. */
export function netOf([first, ...rest]: Section[]): Net {
  if (!first) return part('wire');
  const { along, rung } = first;
  if (!rung) return along;
  return series(along, rest.length ? parallel(rung, netOf(rest)) : rung);
}

type Rules = Record<Group['kind'], (ohms: number[]) => number>;

/** `mistaken` replaces a rule, to follow a candidate's slip. */
export function ohmsOf(net: Net, mistaken: Partial<Rules> = {}): number {
  if (!isGroup(net)) return net.ohms;
  const combine = mistaken[net.kind] ?? (net.kind === 'series' ? inSeries : inParallel);
  return combine(net.members.map(member => ohmsOf(member, mistaken)));
}

/** Puts a DC source across the net and reads any part of it, by nodal analysis. */
export function energised(net: Net, volts: number) {
  const source = { from: 'plus', to: 'minus', ohms: 0, sourceVolts: volts };
  const branches = new Map<Element, NetworkBranch>();
  const connect = (one: Net, from: string, to: string, id: string) => {
    if (!isGroup(one)) {
      branches.set(one, { from, to, ohms: one.ohms });
      return;
    }
    const joints = one.kind === 'series' ? one.members.slice(1).map((_, at) => `${id}.${at}`) : [];
    one.members.forEach((member, at) =>
      connect(member, joints[at - 1] ?? from, joints[at] ?? to, `${id}/${at}`),
    );
  };
  connect(net, source.from, source.to, '');

  const network = solveNetwork([source, ...branches.values()]);
  const branchOf = (element: Element) => {
    const branch = branches.get(element);
    if (!branch) throw new Error(`The circuit has no such ${element.kind}`);
    return branch;
  };
  return {
    totalAmps: Math.abs(network.amps(source)),
    amps: (element: Element) => network.amps(branchOf(element)),
    volts: (element: Element) => network.volts(branchOf(element).from, branchOf(element).to),
    watts: (element: Element) => network.watts(branchOf(element)),
  };
}
