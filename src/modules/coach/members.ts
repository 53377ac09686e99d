import hash from '@emotion/hash';
import type { Skill } from '../course';

/** A log holds each member's last result as a sign and a short hash, oldest first: "+k3f9-0zq1". */
const RIGHT = '+';
const WRONG = '-';
const HASH_LENGTH = 4;
const MEMBERS_KEPT = 64;

const tagOf = (member: string) => hash(member).padStart(HASH_LENGTH, '0').slice(-HASH_LENGTH);

export function logMember(log: string, member: string | undefined, isCorrect: boolean): string {
  if (!member) return log;
  const tag = tagOf(member);
  const others = log.replace(RIGHT + tag, '').replace(WRONG + tag, '');
  return (others + (isCorrect ? RIGHT : WRONG) + tag).slice(-MEMBERS_KEPT * (HASH_LENGTH + 1));
}

/** Those last answered wrongly, longest ago first, then those never asked. */
export function unlearntMembers({ members }: Skill, log = ''): string[] {
  const turn = (tag: string) => (log.includes(tag) ? log.indexOf(tag) : log.length);
  return members
    .map(member => ({ member, tag: tagOf(member) }))
    .filter(({ tag }) => !log.includes(RIGHT + tag))
    .sort((a, b) => turn(a.tag) - turn(b.tag))
    .map(({ member }) => member);
}
