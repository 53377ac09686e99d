import { join } from '../../../../drawing';
import {
  caption,
  currentArrow,
  loadBox,
  resistor,
  supplyMark,
  terminal,
  voltageArrow,
  wire,
} from '../../../../drawing/circuit';
import type { Sketch } from './grid';
import { described, given, resulting } from './marks';

const ROWS = [48, 96, 144] as const;
const [START, END] = [66, 302];

interface ThreePhaseLabels {
  current: string;
  /** Shown in place of the resistance. */
  length?: string;
  ohms: string;
  loadVolts?: string;
  /** For an explanation: what each wire drops or loses. */
  effect?: string;
}

export function threePhaseSketch(labels: ThreePhaseLabels): Sketch {
  const { current, length, ohms, loadVolts, effect } = labels;
  const [first, second, third] = ROWS;
  const body = join(
    ROWS.map(y => [
      length ? wire([START, y], [END, y]) : resistor([START, y], [END, y], given(ohms)),
      currentArrow([94, y - 7], [126, y - 7], given(current)),
      caption([258, y], resulting(effect, 'above')),
      terminal([START, y]),
    ]),
    length && voltageArrow([START, 10], [END, 10], { ...given(length), ticks: true }),
    loadVolts && voltageArrow([266, first], [266, second], given(loadVolts)),
    supplyMark([30, second], '3φ3W'),
    loadBox([END, first - 12], third - first + 24, '三相抵抗負荷'),
  );
  const alt = described(
    `三相 3 線式の電源から三相抵抗負荷へ，3 本の電線に ${current} ずつ流れている`,
    length ? `こう長は ${length}` : `電線 1 線の抵抗は ${ohms}`,
    loadVolts && `負荷の線間電圧は ${loadVolts}`,
    effect && `どの電線も${effect}`,
  );
  return { body, height: third + 20, alt };
}
