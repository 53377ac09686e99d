import { PAPER, PICTURE_SIZE, place, rect, svgDocument } from '../../../src/modules/drawing';
import type { Svg } from '../../../src/modules/drawing';
import {
  pairAlt,
  pairFigureId,
} from '../../../src/modules/drills/templates/planObjects/surveyPairs';
import { drawingOf, entryOf } from './book';

/** A figure is built only once a lesson names it, so each of the exam's is also in a quiz. */
const PAIRS = [
  ['pic_fep_connector', 'pic_fep_conduit'],
  ['pic_threadless_box_connector', 'pic_flexible_metal_conduit'],
  ['pic_ts_coupling', 'pic_ve_conduit'],
  ['pic_threadless_coupling', 'pic_threadless_conduit'],
  ['pic_threaded_coupling', 'pic_threadless_conduit'],
  ['pic_mounting_frame', 'pic_flush_switch_box_resin'],
  ['pic_crimper_ring_sleeve', 'pic_ring_sleeve'],
  ['pic_crimper_ring_sleeve', 'pic_p_sleeve'],
  ['pic_crimper_terminal', 'pic_ring_sleeve'],
  ['pic_crimper_terminal', 'pic_p_sleeve'],
] as const;

const { width, height } = PICTURE_SIZE;
const GAP = 6;

/** A picture inside another document, with ids that its neighbour cannot share. */
const panel = (id: string): Svg =>
  drawingOf(id)
    .replace(/( id="|url\(#|href="#)/g, `$1${id}-`)
    .replace('<svg ', `<svg width="${width}" height="${height}" `);

function stacked(ids: readonly string[]): Svg {
  const tall = ids.length * (height + GAP) - GAP;
  return svgDocument(
    { x: 0, y: 0, width, height: tall },
    rect(0, 0, width, tall, { fill: PAPER }),
    ids.map((id, at) => place([0, at * (height + GAP)], panel(id))),
  );
}

export const figures = Object.fromEntries(
  PAIRS.map(([picture, partner]) => {
    const both = [partner, picture];
    const figure = { image: stacked(both), alt: pairAlt(both.map(id => entryOf(id).look)) };
    return [pairFigureId(picture, partner), figure];
  }),
);
