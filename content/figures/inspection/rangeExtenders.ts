import type { Figure } from '../../../src/modules/course';
import { lineArt, place, STRESS } from '../../../src/modules/drawing';
import type { Children } from '../../../src/modules/drawing';
import {
  coil,
  fuse,
  junction,
  loadBox,
  meter,
  resistor,
  wire,
} from '../../../src/modules/drawing/circuit';
import { CHOICE_WIDTH, STEM_WIDTH, tag } from '../../../src/modules/drawing/meters';

const added = { colour: STRESS };

const extenders = [
  [
    meter([6, 24], [104, 24], 'A'),
    wire([22, 24], [22, 64]),
    wire([88, 24], [88, 64]),
    resistor([22, 64], [88, 64], added),
    [22, 88].map(x => junction([x, 24])),
    tag([55, 106], '分流器\n電流計と並列'),
  ],
  [
    resistor([6, 44], [60, 44], added),
    meter([60, 44], [104, 44], 'V'),
    tag([55, 106], '倍率器\n電圧計と直列'),
  ],
  [
    coil([104, 18], [6, 18], added),
    coil([25, 34], [85, 34], added),
    [25, 85].map(x => wire([x, 34], [x, 68])),
    meter([25, 68], [85, 68], 'A'),
    tag([55, 106], '変流器\n二次側に電流計'),
  ],
];

const [TOP, BOTTOM] = [14, 106];

const betweenSupplyAndLoad = (alt: string, ...parts: Children[]): Figure => ({
  image: lineArt(
    CHOICE_WIDTH,
    120,
    wire([20, BOTTOM], [150, BOTTOM]),
    parts,
    loadBox([2, 6], 108, '電源', 18),
    loadBox([150, 6], 108, '負荷', 18),
  ),
  alt,
});

const primaryInLine = (...secondary: Children[]) => [
  coil([150, TOP], [20, TOP]),
  coil([36, 30], [134, 30]),
  [36, 134].map(x => wire([x, 30], [x, 68])),
  secondary,
];

export const figures = {
  fig_range_extenders: {
    image: lineArt(
      STEM_WIDTH,
      128,
      extenders.map((parts, at) => place([114 * at, 0], parts)),
    ),
    alt: '分流器は電流計と並列に，倍率器は電圧計と直列につなぐ。変流器は電線の途中に入れ，二次側に電流計をつなぐ',
  },
  fig_ct_sound: betweenSupplyAndLoad(
    '変流器の一次側は負荷と直列で，二次側に電流計がつながる',
    primaryInLine(meter([36, 68], [134, 68], 'A')),
  ),
  fig_ct_fused: betweenSupplyAndLoad(
    '変流器の一次側は負荷と直列で，二次側にヒューズと電流計がつながる',
    primaryInLine(
      fuse([36, 68], [88, 68], { label: 'ヒューズ', side: 'below', size: 13 }),
      meter([88, 68], [134, 68], 'A'),
    ),
  ),
  fig_ct_voltmeter: betweenSupplyAndLoad(
    '変流器の一次側は負荷と直列で，二次側に電圧計がつながる',
    primaryInLine(meter([36, 68], [134, 68], 'V')),
  ),
  fig_ct_across: betweenSupplyAndLoad(
    '変流器の一次側は負荷と並列で，二次側に電流計がつながる',
    wire([20, TOP], [150, TOP]),
    coil([52, TOP], [52, BOTTOM]),
    [TOP, BOTTOM].map(y => junction([52, y])),
    coil([68, 86], [68, 34]),
    [34, 86].map(y => wire([68, y], [116, y])),
    meter([116, 34], [116, 86], 'A'),
  ),
};
