import * as v from 'valibot';
import { wireOhmOver } from '../../../electrical/distribution';
import { num } from '../../../text';
import { positive } from '../shared/givens';
import { metres, ohms } from './quantities';

export const route = v.object({ lengthM: positive, ohmPerKm: positive });

/** One wire of a line: its resistance, or the length and wire from which that follows. */
export const wireRun = v.union([v.object({ wireOhm: positive }), route]);
export type WireRun = v.InferOutput<typeof wireRun>;

export const ohmOf = (run: WireRun) =>
  'wireOhm' in run ? run.wireOhm : wireOhmOver(run.lengthM, run.ohmPerKm);

/** What a stem's figure prints on the run. */
export const runLabels = (run: WireRun) => ({
  ohms: ohms(ohmOf(run)),
  length: 'lengthM' in run ? metres(run.lengthM) : undefined,
});

export const runCondition = (run: WireRun) =>
  'wireOhm' in run
    ? 'ただし，図中の抵抗値は電線 1 線当たりの値とする。'
    : `ただし，電線 1 線の抵抗は 1 km 当たり ${ohms(run.ohmPerKm)} とする。`;

/** The step that finds the resistance, where it is not given. */
export const resistanceSteps = (run: WireRun, where = '電線') =>
  'wireOhm' in run
    ? []
    : [
        `${where} 1 線の抵抗 r = ${num(run.ohmPerKm)} Ω/km × ${num(run.lengthM / 1000)} km = ${ohms(ohmOf(run))}`,
      ];
