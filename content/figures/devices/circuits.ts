import type { Figure } from '../../../src/modules/course';
import { ellipse, group, HINT, lineArt, PAPER, rect, STRESS } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import {
  acSource,
  capacitor,
  caption,
  currentArrow,
  earth,
  junction,
  lamp,
  meter,
  wire,
} from '../../../src/modules/drawing/circuit';

const unit = ([x, y]: Point, width: number, label: string, height = 42) => [
  rect(x - width / 2, y - height / 2, width, height, { fill: PAPER }),
  caption([x, y], { label, size: 13 }),
];

const remoteControl = lineArt(
  340,
  146,
  caption([24, 32], { label: '電源\n100 V', size: 13 }),
  wire([48, 32], [276, 32]),
  lamp([276, 32], [296, 32], { label: '照明', side: 'below', size: 13 }),
  wire([66, 32], [66, 100]),
  junction([66, 32]),
  group(
    { stroke: HINT, strokeWidth: 2.2 },
    wire([66, 116], [290, 116]),
    wire([176, 116], [176, 32]),
  ),
  junction([176, 116], { colour: HINT, label: '操作回路 24 V', side: 'below', size: 13 }),
  unit([66, 116], 76, 'リモコン\n変圧器'),
  unit([176, 32], 76, 'リモコン\nリレー'),
  unit([286, 116], 76, 'リモコン\nスイッチ'),
);

const motorCircuit = lineArt(
  340,
  140,
  caption([18, 32], { label: '電源', size: 13 }),
  wire([36, 32], [290, 32]),
  meter([290, 32], [314, 32], 'M', { label: '電動機', side: 'below', size: 13 }),
  junction([252, 32]),
  wire([252, 32], [252, 84]),
  capacitor([252, 84], [252, 90]),
  caption([262, 116], { label: '低圧進相\nコンデンサ', size: 13 }),
  group({ stroke: HINT, strokeWidth: 2.2 }, wire([172, 32], [172, 100])),
  unit([86, 32], 72, '手元\n開閉器'),
  unit([172, 32], 72, '電磁\n開閉器'),
  unit([172, 110], 80, '押しボタン', 30),
);

const leakageSensing = lineArt(
  340,
  150,
  acSource([24, 44], [24, 92]),
  wire([24, 44], [270, 44]),
  wire([24, 92], [270, 92]),
  ellipse(92, 68, 12, 38, { stroke: HINT, strokeWidth: 4 }),
  caption([92, 130], { label: '零相変流器が\n差の 0.05 A を検出', colour: HINT, size: 13 }),
  currentArrow([150, 34], [210, 34], { label: '行き 10.05 A', size: 13 }),
  currentArrow([210, 83], [150, 83], { label: '帰り 10 A', size: 13 }),
  unit([268, 68], 52, '機器', 64),
  group({ stroke: STRESS }, wire([268, 100], [268, 124])),
  earth([268, 124], { colour: STRESS }),
  caption([306, 120], { label: '漏れ\n0.05 A', colour: STRESS, size: 13 }),
);

export const figures: Record<string, Figure> = {
  fig_remote_control_parts: {
    image: remoteControl,
    alt: 'リモコン変圧器がつくる 24 V の操作回路で，リモコンスイッチがリモコンリレーを動かし，リレーが照明の 100 V の回路を開閉する',
  },
  fig_motor_gear_order: {
    image: motorCircuit,
    alt: '電源から手元開閉器，電磁開閉器，電動機の順につながる。押しボタンは電磁開閉器に，低圧進相コンデンサは電動機と並列につながる',
  },
  fig_breaker_senses_leakage: {
    image: leakageSensing,
    alt: '機器から大地へ 0.05 A が漏れると，行きの電流 10.05 A と帰りの電流 10 A に差ができ，電線 2 本を囲む零相変流器がこれを検出する',
  },
};
