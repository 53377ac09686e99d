import { layOut } from '../../src/modules/drawing/plan';
import type { PlanSource } from '../../src/modules/drawing/plan';
import type { Building, Device, Plan } from '../../src/modules/plan';
import { resolveRun } from './runs';
import type { RunSource } from './runs';

/** Devices and runs, nested in any way. */
export type Parts = Device | RunSource | readonly Parts[];

interface Definition extends Omit<PlanSource, 'devices' | 'runs' | 'notes'> {
  parts: Parts;
  /** Added to the standard ones. */
  notes?: string[];
}

const flattened = (parts: Parts): (Device | RunSource)[] =>
  'length' in parts ? parts.flatMap(flattened) : [parts];

const standardNotes = ({ powerCable, boardCase }: Building) => [
  powerCable
    ? `種類を書いていない屋内配線は，電灯回路では VVF，動力回路では ${powerCable} によるケーブル工事とする。`
    : '種類を書いていない屋内配線は，VVF によるケーブル工事とする。',
  '電線の本数や太さなど，解答に必要のない事項は図から省いてある。',
  '漏電遮断器はどれも，30 mA の漏電で 0.1 秒以内に動作する。',
  '選択肢に描いた点滅器とコンセントは，JIS C 0303 でいう一般形とする。',
  `盤の外箱の材質は，${boardCase === 'metal' ? '金属' : '合成樹脂'}とする。`,
  'ジョイントボックスに入る電線は素通しにせず，必ずその中で接続する。',
  '3路スイッチでは，電源又は負荷につながる電線を端子 0 に入れる。',
];

export function definePlan({ parts, notes = [], ...sheet }: Definition): Plan {
  const all = flattened(parts);
  const devices = all.filter(part => 'kind' in part);
  const runs = all.filter(part => 'to' in part).map(run => resolveRun(run, devices, sheet.boards));
  return layOut({ ...sheet, devices, runs, notes: [...standardNotes(sheet.building), ...notes] });
}
