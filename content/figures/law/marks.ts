import type { Figure } from '../../../src/modules/course';
import { circle, label, lineArt, path, place, rect } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { CHOICE_WIDTH, STEM_WIDTH, tag } from '../../../src/modules/drawing/meters';

const heavy = { strokeWidth: 2.6 };

const OUTLINES = {
  ひし形: path('M0-38 38 0 0 38-38 0Z', heavy),
  円: circle(0, 0, 31, heavy),
  正方形: rect(-28, -28, 56, 56, heavy),
  逆三角形: path('M-40-26H40L0 38Z', heavy),
};
type Outline = keyof typeof OUTLINES;

const mark = (at: Point, outline: Outline) =>
  place(at, [
    OUTLINES[outline],
    label(0, -8, 'PS', { size: 19, bold: true }),
    label(0, 11, 'E', { size: 19, bold: true }),
  ]);

const alone = (outline: Outline, width = CHOICE_WIDTH): Figure => ({
  image: lineArt(width, 88, mark([width / 2, 44], outline)),
  alt: `${outline}の中に PSE の文字`,
});

const explained = (x: number, outline: Outline, meaning: string, typed: string) => [
  mark([x, 44], outline),
  tag([x, 104], meaning),
  tag([x, 134], `狭い所では ${typed}`),
];

export const figures = {
  fig_pse_marks: {
    image: lineArt(
      STEM_WIDTH,
      148,
      explained(85, 'ひし形', '特定電気用品', '＜PS＞E'),
      explained(255, '円', '特定電気用品以外の\n電気用品', '(PS)E'),
    ),
    alt: 'ひし形の PSE は特定電気用品，丸形の PSE はそれ以外の電気用品の記号',
  },
  fig_pse_diamond: alone('ひし形'),
  fig_pse_circle: alone('円'),
  fig_pse_square: alone('正方形'),
  fig_pse_triangle: alone('逆三角形'),
  fig_pse_diamond_wide: alone('ひし形', STEM_WIDTH),
  fig_pse_circle_wide: alone('円', STEM_WIDTH),
};
