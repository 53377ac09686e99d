import type { Region } from '../bank';

export const heightOf = (percent: number, area: Region) =>
  area.y + area.height * (1 - percent / 100);

/** Percentages as evenly spaced points. A lone one stands in the middle. */
export const plot = <Value extends { percent: number }>(values: readonly Value[], area: Region) =>
  values.map((value, at) => ({
    ...value,
    x: area.x + (area.width * (at + 0.5)) / values.length,
    y: heightOf(value.percent, area),
  }));

/** Up to `most` of the points, evenly spread and always with the last, so that labels have room. */
export function spaced<Point>(points: readonly Point[], most: number): Point[] {
  const stride = Math.ceil(points.length / Math.max(1, most));
  return points.filter((_, at) => (points.length - 1 - at) % stride === 0);
}
