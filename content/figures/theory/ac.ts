import type { Figure } from '../../../src/modules/course';
import { STRESS } from '../../../src/modules/drawing';
import { impedanceTriangle, onSupply } from '../../../src/modules/drills/templates/theory/ac/loads';
import { wavePanel } from '../../../src/modules/drills/templates/theory/ac/phase';
import { part } from '../../../src/modules/drills/templates/theory/schematic/net';
import { legend, stacked } from '../../../src/modules/drills/templates/theory/schematic/panel';
import { triangle } from '../../../src/modules/drills/templates/theory/schematic/triangle';
import { AC_ELEMENTS } from '../../../src/modules/electrical/theory';

export const figures: Record<string, Figure> = {
  fig_lead_and_lag: stacked(
    wavePanel(AC_ELEMENTS.resistor.lead, STRESS),
    legend('抵抗：電流 i は電圧 v と同相'),
    wavePanel(AC_ELEMENTS.coil.lead, STRESS),
    legend('コイル：電流 i が 90° 遅れる'),
    wavePanel(AC_ELEMENTS.capacitor.lead, STRESS),
    legend('コンデンサ：電流 i が 90° 進む'),
  ),
  fig_impedance_triangle: stacked(impedanceTriangle(4, 3, 5)),
  fig_power_triangle: stacked(triangle(4, 3, ['消費電力 VI cosθ', '無効電力', '皮相電力 VI'])),
  fig_power_factor_triangle: stacked(
    triangle(4, 3, ['抵抗の分 4', 'コイルの分 3', '全体 5']),
    legend('力率 cosθ = 4÷5 = 0.8（80 %）'),
  ),
  fig_load_with_capacitor: onSupply('200 V', [
    { along: part('ammeter'), rung: part('capacitor', 'C') },
    { along: part('wire'), rung: part('load', '負荷') },
  ]),
};
