import { plainText } from '../../../../text';
import { isGroup, KINDS } from './net';
import type { Net } from './net';

/** A net in words, for a screen reader. */
export function describe(net: Net, nested = false): string {
  if (!isGroup(net)) {
    const { kind, label = '', span } = net;
    const named = `${KINDS[kind].name} ${label}`.trim();
    return plainText(span ? `${named}（両端の電圧 ${span}）` : named);
  }
  const members = net.members.filter(one => net.kind === 'parallel' || one.kind !== 'wire');
  const listed = members.map(member => describe(member, nested || members.length > 1)).join('と');
  if (members.length === 1) return listed;
  const joined = `${listed}の${net.kind === 'series' ? '直列' : '並列'}`;
  return nested ? `「${joined}」` : joined;
}
