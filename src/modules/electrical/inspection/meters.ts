export const CURRENT_KINDS = { ac: '交流', dc: '直流' } as const;
export type CurrentKind = keyof typeof CURRENT_KINDS;

/** `exclusive` ones cannot work at all on the other kind of current. */
export const METER_MOVEMENTS = {
  movingCoil: { name: '永久磁石可動コイル形', current: 'dc', exclusive: true },
  movingIron: { name: '可動鉄片形', current: 'ac', exclusive: false },
  rectifier: { name: '整流形', current: 'ac', exclusive: false },
  induction: { name: '誘導形', current: 'ac', exclusive: true },
} as const;
export type MeterMovement = keyof typeof METER_MOVEMENTS;

export const METER_POSTURES = { upright: '鉛直', flat: '水平', inclined: '傾斜' } as const;
export type MeterPosture = keyof typeof METER_POSTURES;

/** `both` has one coil in series and one across the load; `looped` has both in the one wire. */
export type MeterHookup = 'series' | 'parallel' | 'both' | 'looped';

export const PANEL_METERS = {
  A: { name: '電流計', hookup: 'series' },
  V: { name: '電圧計', hookup: 'parallel' },
  W: { name: '電力計', hookup: 'both' },
} as const;
export type PanelMeter = keyof typeof PANEL_METERS;

/** 分流器: across an ammeter, it lets it read `times` as much. */
export const shuntOhms = (meterOhms: number, times: number) => meterOhms / (times - 1);

/** 倍率器: in series with a voltmeter, it lets it read `times` as much. */
export const multiplierOhms = (meterOhms: number, times: number) => meterOhms * (times - 1);
