import { line, PAPER, path, STRESS } from '../../../src/modules/drawing';
import {
  block,
  pointer,
  rule,
  sketch,
  TINTS,
  tube,
  words,
} from '../../../src/modules/drawing/sketch';
import { isTapedEnough, LAYERS_PER_WRAP, TAPES } from '../../../src/modules/electrical';
import type { Tape } from '../../../src/modules/electrical';

const BASE = 176;
const PER_MM = 64;
const INSULATION_TOP = BASE - 0.8 * PER_MM;

function tapeStack(x: number, name: string, tape: Tape, wraps: number) {
  const layers = wraps * LAYERS_PER_WRAP;
  const { thicknessMm } = TAPES[tape];
  const step = thicknessMm * PER_MM;
  const enough = isTapedEnough({ tape, wraps, covered: false });
  return [
    Array.from({ length: layers }, (_, layer) =>
      block(x - 30, BASE - step * (layer + 1), 60, step, enough ? TINTS.allowed : TINTS.barred),
    ),
    words([x, 90], `${enough ? '足りる' : '足りない'}\n${(layers * thicknessMm).toFixed(1)} mm`),
    words([x, BASE + 12], `${name}\n${wraps}回（${layers}層）`, 'below'),
  ];
}

export const tables = {
  tape_wraps: {
    head: ['テープ', '厚さ', '半幅以上重ねて巻く回数'],
    rows: Object.values(TAPES).map(({ name, thicknessMm, leastWraps, needsCover }) => [
      name,
      `約 ${thicknessMm} mm`,
      `${leastWraps}回（${leastWraps * LAYERS_PER_WRAP}層）以上${
        needsCover ? '。その上に保護テープ' : ''
      }`,
    ]),
  },
};

export const figures = {
  fig_tape_layers: sketch(
    'テープの層の厚さを電線の被覆 0.8 mm と比べた図。ビニルテープ1回は 0.4 mm で足りない',
    228,
    words([170, 14], '半幅ずつ重ねて巻くと，1回で2層になる'),
    [0, 1, 2, 3, 4, 5, 6].map(turn => tube(`M${50 + turn * 30} 39h26l8 8h24`, 4, TINTS.limited)),
    block(40, 51, 260, 10, TINTS.copper),
    words([302, 56], '心線', 'right'),
    block(8, BASE, 324, 10, TINTS.copper),
    block(14, INSULATION_TOP, 60, BASE - INSULATION_TOP, TINTS.steel),
    words([44, 98], '0.8 mm'),
    words([44, BASE + 12], '電線の被覆', 'below'),
    tapeStack(126, 'ビニル', 'vinyl', 1),
    tapeStack(210, 'ビニル', 'vinyl', 2),
    tapeStack(294, 'ポリエチレン', 'polyethylene', 1),
    path(`M8 ${INSULATION_TOP}H332`, { stroke: STRESS, strokeDasharray: '5 3' }),
  ),
  fig_sound_joint: sketch(
    'スリーブで接続し，絶縁物で覆った電線。抵抗を増やさず，強さを 20 % 以上減らさない',
    146,
    block(104, 52, 132, 36, TINTS.limited),
    tube('M110 70H230', 6, TINTS.copper),
    tube('M14 70H124M216 70H326', 16, PAPER),
    block(148, 62, 44, 16, TINTS.steel),
    line([
      [170, 62],
      [170, 78],
    ]),
    pointer([114, 55], [92, 40], '被覆と同等以上の\n絶縁効力で覆う', 'above'),
    pointer([182, 64], [240, 40], '接続器具を使うか\nろう付けする', 'above'),
    rule([170, 118], '電気抵抗を増加させない\n引張強さを 20 % 以上減少させない'),
  ),
};
