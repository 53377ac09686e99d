import { sizeNumber } from '../electrical';
import { unique } from '../lists';
import { devicesOn } from './nets';
import { sleeveFor } from './sleeves';
import { farEnd, treeOf } from './tree';
import type { Place } from './tree';
import { WIRE_SIZES } from './types';
import type { BoxAsk, Circuit, Device, DeviceType, Joint, Net, Role, Run, WireSize } from './types';

export const ROLE_NAMES: Record<Role, string> = {
  neutral: '接地側線',
  live: '非接地側線',
  phase: '電源線',
  return: '帰り線',
  traveller: '連絡線',
  earth: '接地線',
};

const TYPE_NAMES: Record<DeviceType, string> = {
  load: '電灯',
  switch: 'スイッチ',
  switch3way: '3路スイッチ',
  switch4way: '4路スイッチ',
  outlet: 'コンセント',
  unswitchedLoad: '器具',
  onwardFeed: '他の負荷',
  pilotAlways: '確認表示灯',
  pilotWhenOn: '確認表示灯',
  pilotWhenOff: '確認表示灯',
};

export const PILOT_MODES: Partial<Record<DeviceType, string>> = {
  pilotAlways: '常時点灯',
  pilotWhenOn: '同時点滅',
  pilotWhenOff: '異時点滅',
};

export const kindName = ({ name, type }: Device) => name ?? TYPE_NAMES[type];

/**
 * スイッチ（イ）: the brackets keep the kana apart from a name in katakana. A row of like lamps loses
 * its ×2, which would be read as a number of wires.
 */
export const deviceName = (device: Device) =>
  `${kindName(device).replace(/×\d+$/, '')}${device.group ? `（${device.group}）` : ''}`;

/** Repeats are counted in `unit`: 電灯（イ）2 方向，コンセント. */
export const counted = (names: readonly string[], unit: string) =>
  unique(names)
    .map(name => {
      const count = names.filter(one => one === name).length;
      return count > 1 ? `${name}${name.endsWith('）') ? '' : ' '}${count} ${unit}` : name;
    })
    .join('，');

export function netName({ role, letter }: Pick<Net, 'role' | 'letter'>): string {
  if (!letter) return ROLE_NAMES[role];
  return role === 'phase' ? `${ROLE_NAMES[role]}（${letter}）` : `${letter}の${ROLE_NAMES[role]}`;
}

export const netNames = (nets: readonly Net[]) => counted(nets.map(netName), '本');

/** 2.0×1＋1.6×3 */
export const wiresName = (sizes: readonly WireSize[]) =>
  [...WIRE_SIZES]
    .reverse()
    .filter(size => sizes.includes(size))
    .map(size => `${sizeNumber(size)}×${sizes.filter(one => one === size).length}`)
    .join('＋');

export const jointWires = ({ runs }: Joint) => wiresName(runs.map(({ size }) => size));

/** 中, 刻印○ or 3 本用 */
export function partName(ask: BoxAsk, { runs }: Joint): string {
  if (ask === 'connectors') return `${runs.length} 本用`;
  const sleeve = sleeveFor(runs.map(run => run.size));
  if (!sleeve) return '該当なし';
  return ask === 'sleeves' ? sleeve.size : `刻印 ${sleeve.mark}`;
}

/** スイッチ（ア・イ）とコンセント */
function frameName(devices: Device[]): string {
  const groupsOf = (name: string) =>
    unique(devices.flatMap(one => (kindName(one) === name ? (one.group ?? []) : [])));
  return unique(
    devices.map(one => deviceName({ ...one, group: groupsOf(kindName(one)).sort().join('・') })),
  ).join('と');
}

/** Where the run leads from a box or, given a net, where that conductor is next connected. */
export function destinationName(circuit: Circuit, run: Run, box: string, net?: Net): string {
  const { source, boxes, runs } = circuit;
  const devices = net ? devicesOn(circuit, net) : circuit.devices;
  const isFeed = treeOf(circuit).place(box).feed === run;
  function nameOf({ id, children }: Place): string {
    if (id === source) return '電源側';
    if (boxes.includes(id)) return isFeed ? '手前のボックス' : '先のボックス';
    const onward = children.filter(({ feed }) => !net || net.runs.some(one => one === feed));
    return (
      frameName(devices.filter(({ at }) => at === id)) || unique(onward.map(nameOf)).join('と')
    );
  }
  return nameOf(treeOf({ source: box, runs }).place(farEnd(run, box)));
}
