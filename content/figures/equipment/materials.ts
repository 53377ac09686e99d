import type { Figure } from '../../../src/modules/course';
import { HINT, INK, PAPER, path, PICTURE_SIZE, STRESS } from '../../../src/modules/drawing';
import type { Svg } from '../../../src/modules/drawing';
import { block, pointer, sketch, TINTS, words } from '../../../src/modules/drawing/sketch';
import { wireAndCableFigure } from '../../../src/modules/drills/templates/equipment/figures';
import { drawings } from '../../pictures/conduitTools';

const AXIS = 96;

/** A ring round the conduit, cut through: it shows above the axis and below it. */
const ring = (x: number, width: number, inner: number, outer: number, fill: string) =>
  [AXIS - outer, AXIS + inner].map(y => block(x, y, width, outer - inner, fill));

const THUMBNAIL = 106;

function step(picture: Svg, at: number, work: string, tool: string) {
  const x = 5 + at * (THUMBNAIL + 6);
  const height = (THUMBNAIL * PICTURE_SIZE.height) / PICTURE_SIZE.width;
  return [
    words([x + THUMBNAIL / 2, 14], work),
    picture.replace(
      '<svg',
      `<svg x="${x}" y="28" width="${THUMBNAIL}" height="${height}" fill="black" stroke="none" stroke-width="1"`,
    ),
    words([x + THUMBNAIL / 2, 30 + height], tool, 'below'),
  ];
}

export const figures: Record<string, Figure> = {
  fig_wire_and_cable: wireAndCableFigure(),
  fig_conduit_into_box: sketch(
    '金属管をボックスに留めた断面。大きすぎる穴を 2 枚のリングレジューサで挟み，その両側をロックナットで締め，管端に絶縁ブッシングを付ける',
    196,
    block(8, AXIS - 16, 210, 32, TINTS.steel),
    block(8, AXIS - 11, 210, 22, PAPER),
    ring(176, 6, 32, 90, TINTS.steel),
    [171, 182].map(x => ring(x, 5, 16, 46, STRESS)),
    [162, 187].map(x => ring(x, 9, 16, 28, INK)),
    ring(200, 24, 16, 23, TINTS.limited),
    ring(218, 6, 9, 16, TINTS.limited),
    path(`M4 ${AXIS}H250q40 0 60 24`, { stroke: HINT, strokeWidth: 3 }),
    words([310, 122], '電線', 'below'),
    words([44, 78], '金属管', 'above'),
    pointer([182, 16], [214, 16], 'ボックスの壁', 'right'),
    pointer([171, 54], [140, 34], 'リングレジューサ', 'left'),
    pointer([163, 122], [134, 146], 'ロックナット', 'left'),
    pointer([214, 74], [228, 54], '絶縁ブッシング', 'right'),
    words([88, 180], '（ボックスの外）'),
    words([262, 180], '（ボックスの中）'),
  ),
  fig_threading_steps: sketch(
    '金切りのこで切断し，リード型ねじ切り器でねじを切り，リーマで内側を面取りする',
    164,
    step(drawings.pic_hacksaw, 0, '① 切断', '金切りのこ'),
    step(drawings.pic_threader, 1, '② ねじ切り', 'リード型\nねじ切り器'),
    step(drawings.pic_reamer, 2, '③ 面取り', 'リーマ'),
  ),
};
