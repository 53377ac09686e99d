import { unique } from '../lists';
import { partsFor } from './answer';
import { counted, destinationName, deviceName, jointWires, netName, partName } from './names';
import { devicesOn, isSwitched } from './nets';
import { CRIMP_MARKS } from './sleeves';
import { cablesFor, conductorsIn, jointsIn } from './solve';
import { devicesFedBy, runBetween } from './tree';
import type { BoxAsk, BoxProblem, Net, Problem, RunProblem, Wiring } from './types';

/** 小 3 個，中 1 個 */
export function partsName(ask: BoxAsk, parts: Record<string, number>): string {
  const names = ask === 'connectors' ? Object.keys(parts) : CRIMP_MARKS.filter(mark => parts[mark]);
  const listed = names.map(
    name => `${name}${ask === 'connectors' ? ' 本用' : ''} ${parts[name]} 個`,
  );
  return `${ask === 'marks' ? '刻印 ' : ''}${listed.join('，')}`;
}

/** 2心 1 本と 3心 1 本 */
export function cablesName(conductors: number): string {
  const cables = cablesFor(conductors);
  return unique(cables)
    .map(cores => `${cores}心 ${cables.filter(one => one === cores).length} 本`)
    .join('と ');
}

function jointLines({ ask, box }: BoxProblem, wiring: Wiring): string[] {
  const { circuit } = wiring;
  const joints = jointsIn(wiring, box);
  const lines = joints.map(joint => {
    const ends = circuit.runs
      .filter(run => joint.runs.includes(run))
      .map(run => destinationName(circuit, run, box, joint.net));
    const wires = ask === 'connectors' ? `${ends.length} 本` : jointWires(joint);
    return `${netName(joint.net)}：${counted(ends, '方向')}からの ${wires} → ${partName(ask, joint)}`;
  });
  const repeats = (line: string) => lines.filter(one => one === line).length;
  return [
    ...unique(lines).map(line => `${line}${repeats(line) > 1 ? `（${repeats(line)} か所）` : ''}`),
    `合わせて，${partsName(ask, partsFor(ask, joints) ?? {})}。`,
  ];
}

function conductorLines(problem: RunProblem, wiring: Wiring): string[] {
  const { circuit } = wiring;
  const run = runBetween(circuit, problem.run);
  const nets = conductorsIn(wiring, run);
  const fed = devicesFedBy(circuit, run);
  function served(net: Net, beyond: boolean): string {
    const devices = devicesOn(circuit, net).filter(device => fed.includes(device) === beyond);
    const names = unique(devices.map(deviceName));
    return `${names.slice(0, 3).join('・')}${names.length > 3 ? 'など' : ''}`;
  }
  function purpose(net: Net): string {
    const [near, far] = [served(net, false), served(net, true)];
    if (!isSwitched(net)) return `この先の${far}へ`;
    return near === far ? `${near}どうしの間に` : `手前の${near}と，先の${far}の間に`;
  }
  const lines = nets.map(net => `${netName(net)}：${purpose(net)}`);
  const cables = problem.ask === 'cables' ? `ケーブルは ${cablesName(nets.length)}。` : '';
  return [
    ...unique(lines).map(line => `${line} ${lines.filter(one => one === line).length} 本`),
    `合わせて ${nets.length} 本。${cables}`,
  ];
}

/** A line for each joint of the asked box or conductor of the asked run, and then the total. */
export const workingOf = (problem: Problem, wiring: Wiring) =>
  'box' in problem ? jointLines(problem, wiring) : conductorLines(problem, wiring);
