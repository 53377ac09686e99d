import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { filesIn, fromRoot } from '../../paths';
import { digest } from '../digest';
import type { Output } from './outputs';

/** For each built file, a hash of what it was made from and of the file itself. */
const LEDGER = fromRoot('assets/ledger.json');

const entryOf = ({ file, recipe }: Output) =>
  existsSync(fromRoot(file)) && `${digest(recipe)} ${digest(readFileSync(fromRoot(file)))}`;

/** What is older than its sources or was edited by hand, and what has no source any more. */
export function outOfDate(outputs: Output[]) {
  const ledger: Record<string, string> = existsSync(LEDGER)
    ? JSON.parse(readFileSync(LEDGER, 'utf8'))
    : {};
  const wanted = new Set(outputs.map(output => output.file));
  return {
    stale: outputs.filter(output => entryOf(output) !== ledger[output.file]),
    orphans: filesIn('assets', /^(bank|course|figures|fonts)\/.+/).filter(
      file => !wanted.has(file),
    ),
  };
}

export async function bringUpToDate(outputs: Output[]): Promise<number> {
  const { stale, orphans } = outOfDate(outputs);
  const inTurn = pLimit(availableParallelism());
  const write = async ({ file, make }: Output) => {
    mkdirSync(fromRoot(file, '..'), { recursive: true });
    writeFileSync(fromRoot(file), await make());
  };
  orphans.forEach(file => rmSync(fromRoot(file)));
  await Promise.all(stale.map(output => inTurn(write, output)));

  const entries = outputs.map(output => [output.file, entryOf(output)]).sort();
  writeFileSync(LEDGER, `${JSON.stringify(Object.fromEntries(entries), null, 1)}\n`);
  return stale.length + orphans.length;
}
