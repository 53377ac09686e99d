import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT } from '../paths';

const folder = mkdtempSync(path.join(tmpdir(), 'solve-'));
afterAll(() => rmSync(folder, { recursive: true }));

function solve(name, text?) {
  const file = path.join(folder, name);
  if (text !== undefined) writeFileSync(file, text);
  const args = ['--import', 'tsx', 'scripts/solve/main.ts', file];
  return spawnSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' });
}

const tap = {
  kind: 'branch_tap',
  given: { feeder_breaker_A: 40, tap_length_m: 9 },
  asked: 'minimum_allowable_current',
  answer: 999,
  unit: 'A',
};

it('prints its own answers, and null for a case that it cannot do', () => {
  const { stdout, stderr, status } = solve('bare.json', JSON.stringify([{ kind: 'x' }, tap]));
  expect(JSON.parse(stdout)).toEqual([null, 22]);
  expect(stderr).toMatch(/^Case 1: /);
  expect(status).toBe(0);
});

it('reads the cases of a whole object', () => {
  expect(JSON.parse(solve('whole.json', JSON.stringify({ cases: [tap] })).stdout)).toEqual([22]);
});

it.each([
  ['missing.json', undefined],
  ['broken.json', '[\n{,\n'],
  ['other.json', '{}'],
])('says in one line that it cannot read %s', (name, text) => {
  const { stdout, stderr, status } = solve(name, text);
  expect(stderr).toMatch(/^Cannot read .+\n$/);
  expect([stdout, status]).toEqual(['', 1]);
});
