import { circle, INK, PAPER, path, place, STRESS } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { currentArrow, earth } from '../../../src/modules/drawing/circuit';
import {
  block,
  dimension,
  pointer,
  rule,
  saddle,
  sketch,
  TINTS,
  tube,
  words,
} from '../../../src/modules/drawing/sketch';
import {
  BEND_RADII,
  CONDUIT_NAMES,
  INSERTION_DEPTHS,
  longestUnearthedM,
  SUPPORT_SPANS,
} from '../../../src/modules/electrical';
import type { Bent, Supported } from '../../../src/modules/electrical';

const span = (supported: Supported) => `${SUPPORT_SPANS[supported].mostM} m 以下`;
const bend = (bent: Bent) => `${BEND_RADII[bent].of}の ${BEND_RADII[bent].times} 倍以上`;

const radius = (centre: Point, to: Point) => [
  circle(...centre, 2, { fill: STRESS, stroke: 'none' }),
  currentArrow(centre, to, { colour: STRESS }),
];

const FLEXIBLE_RUN = 'M112 62H170A44 44 0 0 1 214 106V124';
const FLEXIBLE_UNEARTHED_M = longestUnearthedM({
  method: 'flexibleConduit2',
  toEarthV: 100,
  moisture: 'dry',
});

/** One pipe up an outside wall and one out through it, each ending in the rain. */
const outdoorPipes = [
  block(20, 44, 18, 106, TINTS.building),
  tube('M48 150V74', 10, TINTS.steel),
  block(206, 44, 18, 106, TINTS.building),
  tube('M180 80H256', 10, TINTS.steel),
  words([60, 138], '垂直配管', 'right'),
  words([230, 138], '水平配管', 'right'),
];

const hood = (at: Point, d: string) => place(at, path(d, { fill: TINTS.steel }));

export const figures = {
  fig_resin_conduit_limits: sketch(
    '合成樹脂管の支持点間の距離と，カップリングへの差込み深さを示した図',
    164,
    block(8, 42, 44, 44, TINTS.resin),
    tube('M52 64H332', 14, TINTS.resin),
    block(232, 53, 64, 22, PAPER),
    path('M232 57H262V71H232M296 57H266V71H296', { strokeWidth: 1, strokeDasharray: '3 2' }),
    [72, 214, 314].map(x => saddle([x, 64])),
    dimension([72, 34], [214, 34], `支持点間 ${span('resinConduit')}`, 'above'),
    pointer([272, 53], [280, 38], 'TSカップリング', 'above'),
    words([30, 88], 'ボックス', 'below'),
    pointer([74, 76], [92, 90], 'サドル', 'below'),
    dimension([232, 86], [262, 86]),
    rule([247, 106], '差込み深さ'),
    rule([332, 128], `接着剤あり：外径の ${INSERTION_DEPTHS.glued} 倍以上`, 'left'),
    rule([332, 147], `接着剤なし：外径の ${INSERTION_DEPTHS.unglued} 倍以上`, 'left'),
  ),
  fig_metal_conduit_limits: sketch(
    '金属管の配管。電線はボックスの中で接続し，管の中では接続しない',
    190,
    tube('M2 66H240A66 66 0 0 1 306 132V182', 16, TINTS.steel),
    block(16, 34, 64, 64, PAPER),
    block(80, 53, 5, 26, INK),
    block(74, 53, 5, 26, INK),
    block(65, 55, 9, 22, TINTS.limited),
    path('M2 66H30L40 46 50 66H240A66 66 0 0 1 306 132V182'),
    circle(40, 46, 4, { fill: INK }),
    rule([6, 20], '接続はボックス内', 'right'),
    path('M182 58l16 16m0-16-16 16', { stroke: STRESS, strokeWidth: 3 }),
    rule([204, 42], '管内に接続点を設けない'),
    pointer([68, 77], [56, 116], '絶縁ブッシング', 'below'),
    pointer([84, 79], [104, 92], 'ロックナット', 'right'),
    radius([240, 132], [280, 92]),
    rule([222, 138], `内側の半径は\n${bend('conduit')}`, 'below'),
  ),
  fig_flexible_conduit_limits: sketch(
    '金属管からボックスへ至る2種金属製可とう電線管と，その附属品，曲げ半径，接地を示した図',
    222,
    tube('M8 62H90', 14, TINTS.steel),
    tube(FLEXIBLE_RUN, 14, TINTS.resin),
    path(FLEXIBLE_RUN, { strokeWidth: 14, strokeDasharray: '0.8 4' }),
    block(80, 51, 36, 22, TINTS.steel),
    block(203, 118, 22, 16, TINTS.steel),
    block(188, 134, 52, 36, PAPER),
    words([36, 74], '金属管', 'below'),
    pointer([96, 51], [84, 40], 'コンビネーション\nカップリング', 'above'),
    pointer([186, 57], [232, 34], CONDUIT_NAMES.F2, 'above'),
    pointer([225, 124], [250, 106], 'ストレート\nボックス\nコネクタ', 'right'),
    radius([170, 106], [195, 81]),
    rule(
      [94, 104],
      `内側の半径は\n${bend('conduit')}\n（露出などで取り外せる\n場所は ${
        BEND_RADII.removableFlexibleConduit.times
      } 倍以上）`,
      'below',
    ),
    earth([214, 170]),
    rule([190, 206], `D種接地工事（${FLEXIBLE_UNEARTHED_M} m 以下なら省略できる）`),
  ),
  fig_cable_limits: sketch(
    'ケーブルの支持点間の距離と曲げ半径を示した図',
    206,
    tube('M332 48H72A46 46 0 0 0 26 94V200', 8, TINTS.resin),
    [150, 300].map(x => saddle([x, 48])),
    [116, 188].map(y => saddle([26, y], 90)),
    dimension([150, 26], [300, 26], `水平：${span('cable')}`, 'above'),
    dimension([50, 116], [50, 188]),
    rule(
      [58, 152],
      `垂直：${span('cable')}\n接触防護措置を施した場所なら ${span('verticalCable')}`,
      'right',
    ),
    radius([72, 94], [43, 65]),
    rule([78, 90], `内側の半径は${bend('cable')}`, 'right'),
  ),
  fig_outdoor_pipe_ends: sketch(
    '雨のかかる金属管の管端。A は垂直配管の上端，B は水平配管の端',
    158,
    outdoorPipes,
    words([170, 18], '雨のかかる屋側'),
    circle(54, 62, 15, { strokeDasharray: '3 2', fill: PAPER }),
    words([54, 62], 'A'),
    circle(270, 80, 15, { strokeDasharray: '3 2', fill: PAPER }),
    words([270, 80], 'B'),
  ),
  fig_outdoor_pipe_caps: sketch(
    '垂直配管の上端にはエントランスキャップ，水平配管の端にはターミナルキャップも使えることを示した図',
    158,
    outdoorPipes,
    path('M68 70Q96 116 140 80M268 92Q274 130 326 96'),
    hood([48, 74], 'M-8 4V-14Q-6-26 10-24L30-12 16 4Z'),
    hood([256, 80], 'M-2-9H12Q24-8 24 4V16H2V9H-2Z'),
    rule([82, 22], 'エントランスキャップ\nだけが使える'),
    rule([254, 22], 'ターミナルキャップも\n使える'),
  ),
};
