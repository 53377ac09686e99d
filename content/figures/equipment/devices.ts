import type { Figure } from '../../../src/modules/course';
import { group, HINT, PAPER, path, rect, STRESS } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import {
  acSource,
  capacitor,
  caption,
  coil,
  junction,
  meter,
  wire,
} from '../../../src/modules/drawing/circuit';
import { block, rule, sketch, TINTS, words } from '../../../src/modules/drawing/sketch';

const stage = ([x, y]: Point, width: number, name: string, fill = PAPER) => [
  block(x - width / 2, y - 22, width, 44, fill),
  words([x, y], name),
];

export const figures: Record<string, Figure> = {
  fig_fluorescent_circuit: sketch(
    '点灯管式の蛍光灯の回路。安定器のコイルはランプと直列に，点灯管と雑音防止用のコンデンサはランプと並列に入る',
    190,
    rect(130, 112, 180, 32, { rx: 8, fill: TINTS.limited }),
    words([220, 128], '蛍光ランプ'),
    acSource([22, 134], [22, 180]),
    coil([22, 134], [110, 134], { label: '安定器\n（放電の安定）', size: 13, colour: STRESS }),
    path('M110 134h34q8-6 0-12H124V42M22 180H326V134H296q-8-6 0-12H316V42'),
    meter([124, 84], [316, 84], 'G'),
    words([234, 72], '点灯管', 'right'),
    words([234, 97], '（始動）', 'right'),
    junction([124, 84]),
    junction([316, 84]),
    capacitor([124, 42], [316, 42], { label: 'コンデンサ（雑音の防止）', size: 13 }),
  ),
  fig_solar_chain: sketch(
    '太陽電池の直流は，接続箱を経てパワーコンディショナで交流になり，分電盤の漏電遮断器と電力量計を通って商用電源につながる',
    164,
    group({ stroke: STRESS, strokeWidth: 2.2 }, wire([44, 34], [280, 34])),
    group({ stroke: HINT, strokeWidth: 2.2 }, wire([280, 34], [280, 114], [44, 114])),
    stage([42, 34], 70, '太陽電池'),
    rule([99, 21], '直流'),
    stage([152, 34], 62, '接続箱'),
    stage([278, 34], 110, 'パワー\nコンディショナ', TINTS.limited),
    caption([280, 74], { label: '交流', side: 'left', size: 13, colour: HINT }),
    stage([278, 114], 110, '分電盤の\n漏電遮断器'),
    rule([278, 150], '逆接続可能型'),
    stage([152, 114], 70, '電力量計'),
    stage([42, 114], 70, '商用電源'),
  ),
};
