import type { Figure } from '../../../src/modules/course';
import { label, lineArt, rect } from '../../../src/modules/drawing';
import { CHOICE_WIDTH, STEM_WIDTH, sweep } from '../../../src/modules/drawing/meters';
import type { ScaleMark } from '../../../src/modules/drawing/meters';

/** The numerals stand at equal steps, whatever their values. */
function megohmScale(numerals: string[], width = CHOICE_WIDTH): Figure {
  const size = width === CHOICE_WIDTH ? 1 : 1.5;
  const scale = sweep([width / 2, 124 * size], 72);
  const last = 2 * (numerals.length - 1);
  const marks = Array.from({ length: last + 1 }, (_, at): ScaleMark => [
    at / last,
    numerals[at / 2],
  ]);
  return {
    image: lineArt(
      width,
      92 * size,
      rect(width / 2 - 83 * size, 2, 166 * size, 92 * size - 4, { rx: 4, strokeWidth: 2 }),
      scale.arc(88 * size, marks, 8),
      scale.numerals(88 * size + 18, marks),
      label(width / 2, 66 * size, 'MΩ', { size: 16 }),
    ),
    alt: `MΩ の目盛。左から ${numerals.join('，')} の数字が並ぶ`,
  };
}

export const figures = {
  fig_megohm_scale: megohmScale(['∞', '100', '20', '5', '1', '0.2', '0'], STEM_WIDTH),
  fig_megohm_scale_true: megohmScale(['∞', '50', '5', '0.5', '0']),
  fig_megohm_scale_even: megohmScale(['0', '25', '50', '75', '100']),
  fig_megohm_scale_even_reversed: megohmScale(['100', '75', '50', '25', '0']),
  fig_megohm_scale_centred: megohmScale(['−10', '−5', '0', '5', '10']),
};
