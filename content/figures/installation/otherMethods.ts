import { circle, INK, PAPER, path } from '../../../src/modules/drawing';
import { earth } from '../../../src/modules/drawing/circuit';
import {
  block,
  dimension,
  pointer,
  rule,
  sketch,
  TINTS,
  tube,
  words,
} from '../../../src/modules/drawing/sketch';
import { BURIAL_DEPTHS_M, SUPPORT_SPANS } from '../../../src/modules/electrical';
import { unique } from '../../../src/modules/lists';

const spans = Object.values(SUPPORT_SPANS);

export const tables = {
  support_spans: {
    head: ['支持点間', '支持するもの'],
    rows: unique(spans.map(({ mostM }) => mostM)).map(metres => [
      `${metres} m 以下`,
      spans
        .filter(({ mostM }) => mostM === metres)
        .map(({ name }) => name)
        .join('，'),
    ]),
  },
};

const GROUND = 44;

function buriedCable(x: number, depthM: number) {
  const top = GROUND + depthM * 64;
  return [
    block(x - 16, top, 32, 22, TINTS.resin),
    circle(x, top + 13, 5, { fill: INK }),
    dimension([x, GROUND], [x, top], `${depthM} m 以上`, 'right'),
  ];
}

export const figures = {
  fig_lighting_duct_limits: sketch(
    '天井に取り付けたライティングダクト。支持点間の距離，開口部の向き，終端部の閉そくを示す',
    168,
    path('M8 8H332V160H312V24H8Z', { fill: TINTS.building, strokeWidth: 1.2 }),
    [70, 230].map(x => block(x - 3, 24, 6, 34, TINTS.steel)),
    block(30, 58, 250, 22, TINTS.resin),
    words([150, 68], 'ライティングダクト'),
    path('M30 80H280', { strokeWidth: 3, strokeDasharray: '6 3' }),
    [22, 280].map(x => block(x, 56, 8, 26, INK)),
    path('M150 80V94M142 94h16l8 22h-32Z', { fill: TINTS.limited }),
    dimension([73, 41], [227, 41], `${SUPPORT_SPANS.lightingDuct.mostM} m 以下`),
    path('M26 82V96M212 82V96', { strokeWidth: 0.8 }),
    rule([44, 96], '終端部は\n閉そくする', 'below'),
    rule([212, 96], '開口部は\n下向き', 'below'),
    rule([308, 150], '壁などの造営材を貫通しない', 'left'),
  ),
  fig_lath_crossing: sketch(
    'メタルラス張りの壁を貫通する金属管。ラスを切り開き，絶縁管をはめる',
    140,
    block(146, 8, 44, 124, TINTS.building),
    path('M194 8V38M194 102V132', { strokeWidth: 5, strokeDasharray: '3 2' }),
    tube('M20 70H320', 12, TINTS.steel),
    block(126, 58, 88, 24, TINTS.limited),
    words([140, 22], '木造の壁', 'left'),
    pointer([197, 18], [214, 18], 'メタルラス', 'right'),
    words([62, 80], '金属管やケーブル', 'below'),
    rule([200, 44], '十分に切り開く', 'right'),
    path('M208 82 222 100', { strokeWidth: 0.8 }),
    rule([222, 110], '耐久性のある\n絶縁管に収める', 'right'),
  ),
  fig_direct_burial_depths: sketch(
    '直接埋設式の深さ。重量物の圧力を受ける場所と，その他の場所',
    160,
    block(8, GROUND, 324, 110, TINTS.soil),
    path('M170 8V154', { strokeWidth: 0.8, strokeDasharray: '4 3' }),
    words([88, 24], '車両などの重量物の\n圧力を受ける場所'),
    words([252, 24], 'その他の場所'),
    buriedCable(56, BURIAL_DEPTHS_M.underHeavyLoads),
    buriedCable(214, BURIAL_DEPTHS_M.elsewhere),
    pointer([222, 104], [250, 124], 'トラフに収めたケーブル', 'below'),
  ),
  fig_shared_box: sketch(
    '低圧配線と弱電流電線を別々の管で引き込み，隔壁で仕切ってC種接地工事を施したボックス',
    158,
    tube('M8 44H332M8 92H332', 12, TINTS.steel),
    block(126, 18, 88, 100, PAPER),
    path('M8 44H332', { strokeWidth: 2.4 }),
    path('M8 92H332', { strokeDasharray: '5 3' }),
    block(126, 66, 88, 4, INK),
    words([62, 35], '低圧配線', 'above'),
    words([62, 101], '弱電流電線', 'below'),
    rule([62, 68], '管は別々にする'),
    rule([218, 68], '堅ろうな隔壁', 'right'),
    earth([170, 118]),
    rule([184, 136], '金属製部分に\nC種接地工事', 'right'),
  ),
};
