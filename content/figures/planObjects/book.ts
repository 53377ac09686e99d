import * as v from 'valibot';
import { readYaml } from '../../../scripts/content/load/yaml';
import { filesIn, fromRoot } from '../../../scripts/paths';
import type { Svg } from '../../../src/modules/drawing';

const family = v.object({
  items: v.array(v.object({ id: v.string(), name: v.string(), look: v.string() })),
});

const ENTRIES = filesIn('content/pictures', /^[^/]+\/items\.yaml$/).flatMap(file =>
  readYaml(file, family).items.map(item => ({ ...item, file })),
);

/** A picture's words, read here because the gallery is still loading its figures. */
export function entryOf(id: string) {
  const entry = ENTRIES.find(one => one.id === id);
  if (!entry) throw new Error(`There is no picture called ${id}`);
  return entry;
}

export const drawingOf = (id: string): Svg =>
  require(fromRoot(entryOf(id).file, '../index.ts')).drawings[id];
