import * as v from 'valibot';
import { BY_HAND, roundWire } from '../../../../electrical/theory';
import { say } from '../../shared/wording';

/** A solid wire is sized by its diameter in mm, a stranded one by its area in mm². */
export const measure = v.picklist(['diameter', 'area']);
export type Measure = v.InferOutput<typeof measure>;

export interface SizedWire {
  by: Measure;
  size: number;
  length: number;
}

export const MEASURES = {
  diameter: { name: '直径', unit: 'mm', quantity: 'diameterMm' },
  area: { name: '断面積', unit: 'mm²', quantity: 'areaMm2' },
} as const;

/** A diameter keeps its decimal: 2.0 mm. */
export const sizeDigits = (by: Measure, size: number) =>
  by === 'diameter' ? size.toFixed(1) : say`${size}`;

export const sizeText = (by: Measure, size: number) =>
  `${MEASURES[by].name} ${sizeDigits(by, size)} ${MEASURES[by].unit}`;

export const wireText = ({ by, size, length }: SizedWire) =>
  say`${sizeText(by, size)}，長さ ${length} m`;

/** With no `resistivity`, its ohms serve only to compare it with a wire of the same metal. */
export const solveWire = ({ by, size, length }: SizedWire, resistivity = 1) =>
  roundWire({ [MEASURES[by].quantity]: size, lengthM: length, resistivity }, BY_HAND.pi);

export const WIRE_LAW = {
  remember:
    '抵抗は長さに比例し，断面積（直径の 2 乗）に反比例する。直径が 2 倍なら，抵抗は 4 分の 1。',
  source: '導体の抵抗の式（R = ρL/A）',
};
