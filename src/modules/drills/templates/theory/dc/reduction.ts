import { inParallel, inSeries } from '../../../../electrical/theory';
import type { Outcome } from '../../../numeric';
import { isNeat, say } from '../../shared/wording';
import { elementsOf, isGroup, KINDS, ohmsOf, resistorsOf } from '../schematic/net';
import type { Element, Group, Net } from '../schematic/net';

export const listed = (net: Net) =>
  resistorsOf(net)
    .map(({ label }) => label)
    .join('，');

const isIdle = (net: Net) => [0, Infinity].includes(ohmsOf(net));

/** Only the resistors that carry current. */
export function livePart(net: Net): Net {
  if (!isGroup(net)) return net;
  const members = net.members
    .filter(member => !isIdle(member))
    .map(livePart)
    .flatMap(member =>
      member.kind === 'series' && net.kind === 'series' ? member.members : member,
    );
  return members.length === 1 && members[0] ? members[0] : { ...net, members };
}

/** Says why each resistor that `livePart` drops carries nothing. */
export function idleSteps(net: Net): string[] {
  if (!isGroup(net)) return [];
  if (!isIdle(net)) return net.members.flatMap(idleSteps);
  const idle = listed(net);
  const cause = elementsOf(net).find(({ ohms }) => ohms === ohmsOf(net));
  if (!idle || !cause) return [];
  if (cause.kind === 'gap')
    return [`端子 a の先は開いているので，${idle} には電流が流れず，電圧も生じない。`];
  const named = cause.label ? ` ${cause.label} ` : KINDS[cause.kind].name;
  return [`${idle} は${named}で${cause.ohms ? '切り離され' : '短絡され'}，電流が流れない。`];
}

/** Innermost first, as they are worked. */
const groupsOf = (net: Net): Group[] =>
  isGroup(net) ? [...net.members.flatMap(groupsOf), net] : [];

export const reducesByHand = (live: Net) =>
  groupsOf(live).every(group => {
    const ohms = ohmsOf(group);
    return isNeat(ohms, 2) && (group === live || Math.abs(ohms - Math.round(ohms)) < 1e-9);
  });

function combination(group: Group): string {
  const values = group.members.map(member => say`${ohmsOf(member)}`);
  const named = values.map(value => `${value} Ω`).join(' と ');
  const result = say`= ${ohmsOf(group)} Ω`;
  if (group.kind === 'series') return `${named} の直列：${values.join('+')} ${result}`;
  if (new Set(values).size === 1) {
    return `${values[0]} Ω が ${values.length} 個の並列：{${values[0]}}/{${values.length}} ${result}`;
  }
  if (values.length > 2) throw new Error('Three resistors in parallel must be equal');
  return `${named} の並列：{${values.join('×')}}/{${values.join('+')}} ${result}`;
}

export const reductionSteps = (live: Net) => groupsOf(live).map(combination);

export const totalCurrentStep = (live: Net, volts: number) =>
  say`回路全体の電流：{${volts}}/{${ohmsOf(live)}} = ${volts / ohmsOf(live)} A`;

/** Each parallel group on the way to the target, with the current into it and down its branch. */
export function forksTo(target: Element, net: Net, amps: number): Fork[] {
  const branch = isGroup(net) && net.members.find(member => elementsOf(member).includes(target));
  if (!branch) return [];
  if (net.kind === 'series') return forksTo(target, branch, amps);
  const volts = amps * ohmsOf(net);
  const branchAmps = volts / ohmsOf(branch);
  return [{ amps, volts, branch, branchAmps }, ...forksTo(target, branch, branchAmps)];
}

interface Fork {
  amps: number;
  volts: number;
  branch: Net;
  branchAmps: number;
}

export const forkSteps = ({ amps, volts, branch, branchAmps }: Fork) => [
  say`並列部分の電圧：${amps}×${volts / amps} = ${volts} V`,
  say`${listed(branch)} の枝の電流：{${volts}}/{${ohmsOf(branch)}} = ${branchAmps} A`,
];

/** The combined resistance as the usual slips give it. */
export const miscombined = (live: Net): Outcome[] => [
  [ohmsOf(live, { parallel: inSeries }), '並列の部分も，直列と同じように足した値である。'],
  [
    ohmsOf(live, { parallel: ohms => Math.min(...ohms) }),
    '並列では抵抗が最小の枝 1 本だけに電流が流れる，と考えた値である。',
  ],
  [
    ohmsOf(live, { parallel: ohms => inSeries(ohms) / ohms.length }),
    '並列の合成抵抗を，和分の積でなく平均で求めた値である。',
  ],
  [
    ohmsOf(live, { series: inParallel, parallel: inSeries }),
    '直列の式と並列の式を取り違えた値である。',
  ],
  [ohmsOf(live, { series: inParallel }), '直列の部分まで，並列の式でまとめた値である。'],
  [
    ohmsOf(live, { parallel: ohms => 1 / inParallel(ohms) }),
    '並列の式（和分の積）の分母と分子を逆にした値である。',
  ],
];
