import { label, path, place, STRESS } from '../../../src/modules/drawing';
import { rule, sketch } from '../../../src/modules/drawing/sketch';

const WIDTH = 340;

/** A run's label, spread out so that each part stands over its meaning. */
function partsOfLabel(...parts: [printed: string, meaning: string][]) {
  const pitch = WIDTH / parts.length;
  return sketch(
    parts.map(([printed, meaning]) => `${printed} は${meaning.replace('\n', 'で，')}`).join('。'),
    84,
    parts.map(([printed, meaning], at) =>
      place(
        [pitch * (at + 0.5), 20],
        [
          label(0, 0, printed, { size: 22 }),
          path('M-32 13v5h64v-5', { stroke: STRESS, strokeWidth: 1.2 }),
          rule([0, 21], meaning, 'below'),
        ],
      ),
    ),
  );
}

export const figures = {
  fig_cable_label: partsOfLabel(
    ['CV', '電線の種類\nCV ケーブル'],
    ['5.5', '導体の太さ\n5.5 mm²'],
    ['-3C', '心線の数\n3 心'],
  ),
  fig_conduit_label: partsOfLabel(
    ['IV1.6', '中の電線\n1.6 mm の IV'],
    ['(E', '管の種類\nねじなし電線管'],
    ['19)', '管の太さ\n外径 19 mm'],
  ),
};
