import type { Figure } from '../../../src/modules/course';
import { rearSchematic, rearView } from '../../../src/modules/drawing/rear';
import type { Mounted } from '../../../src/modules/drawing/rear';
import { textbook } from '../../../src/modules/drills/templates/rearWiring/hookups';
import { coloured } from '../../../src/modules/drills/templates/rearWiring/simulate';
import { describe } from '../../../src/modules/drills/templates/rearWiring/wording';

const DEVICES: Mounted[] = ['switch', 'receptacle'];
const hookup = coloured(textbook(DEVICES));

export const figures: Record<string, Figure> = {
  fig_rear_switch_receptacle: { image: rearView(DEVICES, hookup), alt: describe(DEVICES, hookup) },
  fig_rear_circuit: {
    image: rearSchematic(DEVICES),
    alt: '同じ結線の回路図。黒線と白線の間に，スイッチと負荷が直列に，コンセントが並列に入る',
  },
};
