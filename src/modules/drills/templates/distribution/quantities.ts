import * as v from 'valibot';
import { isConductorSize } from '../../../electrical/distribution';
import type { ConductorSize } from '../../../electrical/distribution';
import { num, roundTo } from '../../../text';
import { positive } from '../shared/givens';

const inUnit = (unit: string) => (value: number) => `${num(value)} ${unit}`;

export const amps = inUnit('A');
export const volts = inUnit('V');
export const watts = inUnit('W');
export const ohms = inUnit('Ω');
export const metres = inUnit('m');
export const percent = inUnit('%');

export const wholeCount = v.pipe(positive, v.integer());
export const bothSides = v.strictTuple([positive, positive]);
export const conductorSize = v.custom<ConductorSize>(
  isConductorSize,
  'write a wire size as 2.0mm or 5.5mm2',
);

export const isMultiple = (value: number, step: number) =>
  Number.isInteger(roundTo(value / step, 6));
