import { polar } from '../geometry';
import { join, line, path, STRESS } from '../svg';
import type { Point, Svg } from '../svg';
import { tag } from './canvas';

/** A mark's place along a scale, from 0 at the left to 1 at the right, and its numeral. */
export type ScaleMark = readonly [share: number, numeral?: string];

/** Equal divisions from 0 to `full`, with a numeral on every `step`th mark. */
export const evenMarks = (full: number, divisions: number, step: number): ScaleMark[] =>
  Array.from({ length: divisions + 1 }, (_, at) => [
    at / divisions,
    at % step ? undefined : String((full * at) / divisions),
  ]);

/** The arcs and the needle that share one pivot. */
export function sweep(pivot: Point, spanDegrees: number) {
  const at = (radius: number, share: number) => polar(pivot, radius, spanDegrees * (share - 0.5));
  const spelt = (point: Point) => point.map(value => value.toFixed(1)).join(' ');
  return {
    /** Ticks point outwards, or inwards where `reach` is negative. */
    arc: (radius: number, marks: readonly ScaleMark[], reach: number): Svg =>
      join(
        path(`M${spelt(at(radius, 0))}A${radius} ${radius} 0 0 1 ${spelt(at(radius, 1))}`),
        marks.map(([share, numeral]) =>
          line([at(radius, share), at(radius + reach * (numeral ? 1 : 0.6), share)], {
            strokeWidth: numeral ? 1.5 : 1,
          }),
        ),
      ),
    numerals: (radius: number, marks: readonly ScaleMark[]): Svg =>
      join(marks.map(([share, numeral]) => numeral && tag(at(radius, share), numeral))),
    needle: (share: number, from: number, to: number): Svg =>
      line([at(from, share), at(to, share)], { stroke: STRESS, strokeWidth: 1.6 }),
  };
}
