import { familyOf } from '../drawing/symbols';
import type { Family, Kind } from '../drawing/symbols';
import type { Circuit, DeviceType, Run as WiredRun } from '../wiring';
import { perPart } from './memo';
import {
  branchOf,
  deviceOf,
  devicesAt,
  devicesOn,
  feedOf,
  isA,
  placeOf,
  runsAbove,
  runsOn,
} from './network';
import { USUAL_WIRE } from './runs';
import { lineOf, supplyAt } from './supply';
import { targetOf } from './targets';
import type { Device, Plan, Run } from './types';

const NAMES: Partial<Record<Kind | Family, string>> = {
  fan: '換気扇',
  motor: '電動機',
  heater: '電熱器',
  capacitor: 'コンデンサ',
  machine: 'エアコン',
  transformer: '変圧器',
  breaker: '遮断器',
  switchgear: '開閉器',
};

/** A light is named by its own switch, which is why it takes the live wire and no return. */
const SELF_SWITCHED: Partial<Record<Kind, string>> = {
  switch_pull: 'プルスイッチ付の電灯',
  photo_switch: '自動点滅器付の電灯',
  switch_motion: '人感センサ付の電灯',
};

function nameOf(plan: Plan, device: Device): string | undefined {
  if (!isA(device, 'light')) return NAMES[device.kind] ?? NAMES[familyOf(device.kind)];
  return devicesAt(plan, placeOf(device))
    .map(({ kind }) => SELF_SWITCHED[kind])
    .find(Boolean);
}

const PILOTS = { always: 'pilotAlways', whenOn: 'pilotWhenOn', whenOff: 'pilotWhenOff' } as const;

/** None for a box, a riser, or a switch that is built into its own fitting. */
function typeOf(device: Device): DeviceType | undefined {
  const { kind, group, lit = 'whenOn' } = device;
  if (isA(device, 'box', 'riser')) return undefined;
  if (isA(device, 'receptacle')) return 'outlet';
  if (isA(device, 'pilot')) return PILOTS[lit];
  if (isA(device, 'board')) return 'onwardFeed';
  if (!isA(device, 'switch')) return group ? 'load' : 'unswitchedLoad';
  if (kind === 'switch_three_way') return 'switch3way';
  if (kind === 'switch_four_way') return 'switch4way';
  return group ? 'switch' : undefined;
}

/** The places at a run's ends. A run that changes floor is one run, risers and all. */
function endsOf(plan: Plan, run: Run): [string, string] {
  const end = (id: string, onward: (riser: string) => string | undefined): string => {
    const device = deviceOf(plan, id);
    const next = isA(device, 'riser') && onward(id);
    return next ? end(next, onward) : placeOf(device);
  };
  return [
    end(run.from, riser => feedOf(plan, riser)?.from),
    end(run.to, riser => plan.runs.find(({ from }) => from === riser)?.to),
  ];
}

/** An earth wire counts only where the label of a receptacle's run shows a core for it. */
const hasEarthCore = (plan: Plan, { id, outlet }: Device) =>
  outlet?.earthing && feedOf(plan, id)?.cores === (outlet.poles ?? 2) + 1;

/** A branch circuit for the wiring module. A place has the id of its device, or of its gang. */
export const circuitOf = perPart((plan, letter): Circuit => {
  const { board, branch } = branchOf(plan, letter);
  if (branch.supply === '1p3w') throw new Error(`${letter} is a three-wire feeder`);
  const wired = devicesOn(plan, letter).filter(
    device => lineOf(plan, device) === 'power' && !isA(device, 'riser'),
  );
  const runs = runsOn(plan, letter);
  const [x, y] = runs.find(run => run.arrowTo)?.arrowTo ?? deviceOf(plan, board.id).at;

  return {
    supply: branch.supply === '3p200' ? '3p3w' : '1p2w',
    ...(branch.supply === '1p200' && { volts: 200 }),
    source: board.id,
    boxes: wired.filter(device => isA(device, 'box')).map(placeOf),
    runs: runs
      .filter(run => wired.some(({ id }) => id === run.to))
      .map((run): WiredRun => {
        const [from, to] = endsOf(plan, run);
        return { from, to, size: run.size ?? USUAL_WIRE.size, cable: run.wire };
      }),
    devices: wired.flatMap(device => {
      const { group } = device;
      const [type, name] = [typeOf(device), nameOf(plan, device)];
      const given = { ...(group && { group }), ...(name && { name }) };
      const earth = hasEarthCore(plan, device) && { earthWire: true };
      return type ? { at: placeOf(device), type, ...given, ...earth } : [];
    }),
    positions: Object.fromEntries([
      [board.id, { x, y }],
      ...wired.map(device => [placeOf(device), { x: device.at[0], y: device.at[1] }]),
    ]),
  };
});

/** Switches whose symbols settle how many wires they take. Others vary with the model. */
const PLAINLY_WIRED: readonly Kind[] = [
  'switch',
  'switch_wide',
  'switch_three_way',
  'switch_four_way',
  'switch_locator_lamp',
  'switch_weatherproof',
  'switch_pull',
  'dimmer',
  'dimmer_wide',
];

/** The runs of a circuit whose conductors a reader of the sheet cannot be sure of. */
const doubtfulRuns = perPart((plan, letter): Run[] => {
  const devices = devicesOn(plan, letter);
  const withinGroup = ({ group }: Device) => {
    const paths = devices.filter(one => one.group === group).map(({ id }) => runsAbove(plan, id));
    return paths.flat().filter(run => !paths.every(path => path.includes(run)));
  };
  return [
    ...devices
      .filter(one => one.group && isA(one, 'switch', 'pilot') && !PLAINLY_WIRED.includes(one.kind))
      .flatMap(withinGroup),
    ...devices
      .filter(device => device.outlet?.earthing && !hasEarthCore(plan, device))
      .flatMap(({ id }) => runsAbove(plan, id)),
    ...runsOn(plan, letter).filter(run => run.omit && run.size !== USUAL_WIRE.size),
  ];
});

export type WiringPlace = { circuit: Circuit } & ({ box: string } | { run: [string, string] });

/** A joint box or a run within its circuit, unless the sheet leaves its conductors in doubt. */
export function wiringAt(plan: Plan, id: string): WiringPlace | undefined {
  const target = targetOf(plan, id);
  const { line, branch } = supplyAt(plan, id);
  const isBox = target.type === 'device' && target.device.kind.endsWith('_box');
  if (line !== 'power' || !branch || branch.supply === '1p3w') return undefined;
  if (target.type !== 'run' && !isBox) return undefined;

  const circuit = circuitOf(plan, branch.letter);
  const doubtful = doubtfulRuns(plan, branch.letter);
  if (target.type === 'run') {
    return doubtful.includes(target.run) ? undefined : { circuit, run: endsOf(plan, target.run) };
  }
  const box = placeOf(deviceOf(plan, id));
  return doubtful.some(run => endsOf(plan, run).includes(box)) ? undefined : { circuit, box };
}
