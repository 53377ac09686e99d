import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

export const fromRoot = (...parts: string[]) => path.resolve(ROOT, ...parts);

/** Files at any depth below a folder whose path, from that folder, matches. */
export function filesIn(folder: string, pattern: RegExp): string[] {
  if (!existsSync(fromRoot(folder))) return [];
  return readdirSync(fromRoot(folder), { recursive: true, encoding: 'utf8' })
    .map(file => file.split(path.sep).join('/'))
    .filter(file => pattern.test(file))
    .sort()
    .map(file => `${folder}/${file}`);
}
