import { copies } from '../../../src/modules/lists';
import { cablesName, conductorsIn, sleeveFor, solve, wiresName } from '../../../src/modules/wiring';
import type { Device, DeviceType, Run } from '../../../src/modules/wiring';

const at =
  (place: string) =>
  (type: DeviceType, group?: string): Device => ({ at: place, type, group });
const [here, elsewhere] = [at('frame'), at('source')];
const lampOn = (group: string) => [here('switch', group), elsewhere('load', group)];
const stairs = [elsewhere('load', 'ウ'), elsewhere('switch3way', 'ウ')];

const FRAMES: Record<string, Device[]> = {
  '電灯 1 灯，又はコンセント': [here('outlet')],
  'スイッチ 1 個': lampOn('ア'),
  'スイッチ 2 個': [...lampOn('ア'), ...lampOn('イ')],
  スイッチとコンセント: [...lampOn('ア'), here('outlet')],
  '3路スイッチ': [...stairs, here('switch3way', 'ウ')],
  '3路（電源側）とスイッチ 1 個': [...stairs, here('switch3way', 'ウ'), ...lampOn('ア')],
  '4路スイッチ': [...stairs, elsewhere('switch3way', 'ウ'), here('switch4way', 'ウ')],
  スイッチと常時点灯の表示灯: [...lampOn('ア'), here('pilotAlways')],
  スイッチと同時点滅の表示灯: [...lampOn('ア'), here('pilotWhenOn', 'ア')],
  スイッチと異時点滅の表示灯: [...lampOn('ア'), here('pilotWhenOff', 'ア')],
};

function wiresTo(devices: Device[]): number {
  const run: Run = { from: 'source', to: 'frame', size: '1.6mm' };
  const wiring = solve({ supply: '1p2w', source: 'source', boxes: [], runs: [run], devices });
  return conductorsIn(wiring, run).length;
}

const mix = (thick: number, thin: number) => [...copies(thick, '2.0mm'), ...copies(thin, '1.6mm')];

/** The joints that boxes on a plan have. */
const JOINTS = [
  ...[2, 3, 4, 5, 6, 7].map(thin => mix(0, thin)),
  ...[1, 2, 3, 4, 5].map(thin => mix(1, thin)),
  ...[0, 1, 2, 3].map(thin => mix(2, thin)),
  ...[mix(3, 0), mix(3, 1), mix(4, 0), mix(5, 0)],
  ...[2, 3].map(count => copies(count, '5.5mm2')),
];

/** Neighbours that differ only in their last count are written as a range: 1.6×3〜4. */
function sleeveRows(): string[][] {
  const rows = new Map<string, string[]>();
  for (const joint of JOINTS) {
    const { size = '', mark = '' } = sleeveFor(joint) ?? {};
    const name = wiresName(joint);
    const key = `${name.slice(0, -1)}${mark}`;
    const start = rows.get(key)?.[0]?.split('〜')[0];
    rows.set(key, [start ? `${start}〜${name.at(-1)}` : name, size, mark]);
  }
  return [...rows.values()];
}

export const tables = {
  wires_to_a_frame: {
    head: ['区間の先にある器具', '本数'],
    rows: Object.entries(FRAMES).map(([name, devices]) => [name, `${wiresTo(devices)} 本`]),
  },
  cables_by_conductors: {
    head: ['電線の本数', 'ケーブル'],
    rows: [2, 3, 4, 5, 6].map(count => [`${count} 本`, cablesName(count)]),
  },
  sleeves_in_a_box: { head: ['太さ×本数', 'スリーブ', '刻印'], rows: sleeveRows() },
};
