import type { Table } from '../../../src/modules/course';
import { cordSize, wattsAt100V } from '../../../src/modules/drills/templates/equipment/cords';
import { MAINS_HERTZ, POLES } from '../../../src/modules/drills/templates/equipment/motorSpeed';
import { temperatureClasses } from '../../../src/modules/drills/templates/equipment/temperatures';
import { toolsByMethod } from '../../../src/modules/drills/templates/equipment/toolPairs';
import { TOOLS } from '../../../src/modules/drills/templates/equipment/tools';
import { toolsByTask } from '../../../src/modules/drills/templates/equipment/toolSets';
import {
  CORDS,
  isCable,
  OVERLOADS,
  synchronousSpeed,
  TRIP_RULES,
  tripBandName,
  WIRE_CODES,
} from '../../../src/modules/electrical';
import type { OvercurrentDevice, WireCode } from '../../../src/modules/electrical';
import { keysOf } from '../../../src/modules/lists';
import { num } from '../../../src/modules/text';

const wireNames = (heading: string, belongs: (code: WireCode) => boolean): Table => ({
  head: ['記号', heading],
  rows: keysOf(WIRE_CODES)
    .filter(belongs)
    .map(code => [code, WIRE_CODES[code].name]),
});

function tripTimes(device: OvercurrentDevice, heading: string): Table {
  const { times, bands } = TRIP_RULES[device];
  return {
    head: [heading, ...OVERLOADS.map(overload => `${times[overload]} 倍`)],
    rows: bands.map(band => [
      tripBandName(band),
      ...OVERLOADS.map(overload => `${band.minutes[overload]} 分`),
    ]),
  };
}

export const tables: Record<string, Table> = {
  buriable_cables: wireNames('ケーブル（地中に使える）', isCable),
  unburiable_wires: wireNames('絶縁電線（地中に使えない）', code => !isCable(code)),
  insulation_temperatures: {
    head: ['温度', '絶縁物', '電線'],
    rows: temperatureClasses().map(({ mostC, materials, wires }) => [
      `${mostC}\u00a0℃`,
      materials,
      wires,
    ]),
  },
  cord_ampacities: {
    head: ['公称断面積', '許容電流', '100 V の電熱器'],
    rows: CORDS.map(cord => [
      `${cordSize(cord)} mm²`,
      `${cord.amps} A`,
      `${num(wattsAt100V(cord))} W まで`,
    ]),
  },
  synchronous_speeds: {
    head: ['極数', ...MAINS_HERTZ.map(hertz => `${hertz} Hz［min^{−1}］`)],
    rows: POLES.map(poles => [
      `${poles}`,
      ...MAINS_HERTZ.map(hertz => num(synchronousSpeed(hertz, poles))),
    ]),
  },
  breaker_trip_times: tripTimes('breaker', '配線用遮断器の定格電流'),
  fuse_melting_times: tripTimes('fuse', 'ヒューズの定格電流'),
  tools_by_method: { head: ['工事', '主な工具'], rows: toolsByMethod() },
  tools_by_task: { head: ['作業', '使うもの'], rows: toolsByTask() },
  tool_purposes: {
    head: ['工具', '用途'],
    rows: Object.values(TOOLS).map(({ name, work }) => [name, work]),
  },
};
