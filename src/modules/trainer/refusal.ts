import { unique } from '../lists';
import { isSwitch, SUPPLY } from '../wiring';
import type { Role, Wiring } from '../wiring';
import { netAt } from './fit';
import type { Join } from './fit';

/** Why the join can be no part of a working circuit, given the wires that are already drawn. */
export function whyRefused(wiring: Wiring, join: Join): string {
  const ends = join.map(terminal => ({
    ...wiring.circuit.devices[terminal.device],
    ...terminal,
    role: netAt(wiring, terminal)?.role,
  }));
  const devices = join.flatMap(({ device }) => wiring.circuit.devices[device] ?? []);
  const having = (role: Role) => ends.filter(end => end.role === role).length;
  const [group, otherGroup] = unique(devices.flatMap(device => device.group ?? []));
  const [a, b] = join;

  if (having('earth')) return '接地線は電気を流す線ではないので，E の端子どうしだけをつなぐ。';
  if (a.device === b.device) {
    if (a.device === SUPPLY) return 'N と L を直接つなぐと，短絡（ショート）する。';
    return devices.some(isSwitch)
      ? '同じスイッチの端子どうしをつなぐと，切り替えが効かなくなる。'
      : '同じ器具の両端をつなぐと短絡して，器具に電圧がかからない。';
  }
  if (having('neutral')) {
    return devices.some(isSwitch)
      ? '接地側線（N や W の側）は，スイッチにつながない。スイッチは L の側に入れる。'
      : 'N や W の側の端子は，接地側線だけでつなぐ。L の側と混ぜると，極性の誤りや短絡になる。';
  }
  if (otherGroup) {
    return `${group}と${otherGroup}は別々に点滅させるので，帰り線や連絡線は同じ記号の器具の間だけに引く。`;
  }
  if (having('traveller') === 1) {
    return '3路・4路スイッチの 1〜4 の端子は連絡線専用で，L や負荷は3路スイッチの 0 端子につなぐ。';
  }
  if (having('traveller')) {
    const skipped =
      devices.every(({ type }) => type === 'switch3way') &&
      wiring.circuit.devices.some(one => one.type === 'switch4way' && one.group === group);
    return skipped
      ? '3路スイッチどうしを直接つなぐと，4路スイッチが効かない。連絡線は4路スイッチを通す。'
      : '連絡線は 1 つの端子に 1 本ずつとし，2 本とも相手のスイッチの同じ側（1 と 3，又は 2 と 4）へつなぐ。';
  }
  if (ends.some(end => end.role === 'return' && end.type === 'switch3way')) {
    return 'L をつなぐのは一方の3路スイッチの 0 端子だけで，もう一方の 0 端子は負荷へつなぐ。';
  }
  return 'L がスイッチを通らずに負荷の側へ届くので，スイッチを切っても消えなくなる。';
}
