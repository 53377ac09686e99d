import type { CurrentKind } from '../inspection';

export const VOLTAGE_CLASSES = { low: '低圧', high: '高圧', extraHigh: '特別高圧' } as const;
export type VoltageClass = keyof typeof VOLTAGE_CLASSES;

/** 電技省令 第2条. */
export const LOW_VOLTAGE_MOST_V = { ac: 600, dc: 750 } as const;
export const HIGH_VOLTAGE_MOST_V = 7000;

export function voltageClassOf(current: CurrentKind, volts: number): VoltageClass {
  if (volts <= LOW_VOLTAGE_MOST_V[current]) return 'low';
  return volts <= HIGH_VOLTAGE_MOST_V ? 'high' : 'extraHigh';
}
