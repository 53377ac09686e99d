import { roundTo } from '../../text';

/** Amperes for copper IV wire in open air at 30 °C or less (電技解釈 146-1表, 146-2表). */
export const BASE_AMPACITY = {
  '1.6mm': 27,
  '2.0mm': 35,
  '2.6mm': 48,
  '3.2mm': 62,
  '4.0mm': 81,
  '5.0mm': 107,
  '2mm2': 27,
  '3.5mm2': 37,
  '5.5mm2': 49,
  '8mm2': 61,
  '14mm2': 88,
  '22mm2': 115,
  '38mm2': 162,
  '60mm2': 217,
  '100mm2': 298,
};

/** A solid wire by its diameter, or a stranded one by its area. */
export type ConductorSize = keyof typeof BASE_AMPACITY;

export const isConductorSize = (size: unknown): size is ConductorSize =>
  Object.keys(BASE_AMPACITY).some(known => known === size);

export const isStranded = (size: ConductorSize) => size.endsWith('mm2');

/** As a drawing prints it: 2.0 mm, 5.5 mm². */
export const conductorLabel = (size: ConductorSize) =>
  size.replace(/mm2?$/, isStranded(size) ? ' mm²' : ' mm');

/** As a sentence gives it: 直径 2.0 mm, 断面積 5.5 mm². */
export const conductorName = (size: ConductorSize) =>
  `${isStranded(size) ? '断面積' : '直径'} ${conductorLabel(size)}`;

export interface DeratingBand {
  least: number;
  most: number;
  factor: number;
}

/** 電流減少係数 by the number of wires in one conduit (電技解釈 146-4表). */
export const DERATING_BANDS: readonly DeratingBand[] = [
  { least: 1, most: 3, factor: 0.7 },
  { least: 4, most: 4, factor: 0.63 },
  { least: 5, most: 6, factor: 0.56 },
  { least: 7, most: 15, factor: 0.49 },
  { least: 16, most: 40, factor: 0.43 },
  { least: 41, most: 60, factor: 0.39 },
  { least: 61, most: Infinity, factor: 0.34 },
];

export function deratingBand(wires: number): DeratingBand {
  const band = DERATING_BANDS.find(({ least, most }) => wires >= least && wires <= most);
  if (!band) throw new Error(`A conduit cannot hold ${wires} wires`);
  return band;
}

/** 7捨8入 (内線規程): a first decimal of 8 or 9 rounds up, and any other rounds down. */
export const roundAmpacity = (amps: number) => Math.floor(roundTo(amps + 0.2, 6));

export const deratedAmpacity = (size: ConductorSize, factor: number) =>
  roundAmpacity(BASE_AMPACITY[size] * factor);

/** 1.6 or 5.5, without its unit. */
export const sizeNumber = (size: ConductorSize) => size.replace(/mm2?$/, '');
