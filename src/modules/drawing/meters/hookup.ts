import type { MeterHookup } from '../../electrical';
import { caption, junction, loadBox, wire } from '../circuit';
import { circle, join, lineArt, PAPER, STRESS } from '../svg';
import type { Svg } from '../svg';
import { tag } from './canvas';

interface PlacedMeter {
  letter: string;
  hookup: MeterHookup;
  /** Written under the circuit. */
  remark?: string;
}

const [TOP, MIDDLE, BOTTOM] = [20, 54, 88];

function leads(x: number, hookup: MeterHookup): Svg {
  if (hookup === 'series') return '';
  if (hookup === 'looped') {
    return join(
      wire([x, TOP], [x, MIDDLE], [x + 19, MIDDLE], [x + 19, TOP]),
      junction([x + 19, TOP]),
    );
  }
  return join(wire([x, TOP], [x, BOTTOM]), junction([x, TOP]), junction([x, BOTTOM]));
}

/** Meters between a single-phase supply on the left and its load on the right. */
export function meterCircuit(meters: readonly PlacedMeter[], width: number): Svg {
  const pitch = (width - 48) / meters.length;
  return lineArt(
    width,
    meters.some(({ remark }) => remark) ? 138 : 104,
    [TOP, BOTTOM].map(y => wire([20, y], [width - 20, y])),
    loadBox([2, TOP - 8], BOTTOM - TOP + 16, '電源', 18),
    loadBox([width - 20, TOP - 8], BOTTOM - TOP + 16, '負荷', 18),
    meters.map(({ letter, hookup, remark }, at) => {
      const x = 22 + pitch * (at + 0.5);
      const y = hookup === 'parallel' ? MIDDLE : TOP;
      return [
        leads(x, hookup),
        circle(x, y, 12, { fill: PAPER }),
        caption([x, y], { label: letter }),
        remark && tag([x, BOTTOM + 12], remark, { side: 'below', colour: STRESS }),
      ];
    }),
  );
}
