import { StorageFault } from '../../modules/records';
import { expoFile } from './expoFile';
import type { SqlFile } from './sql';

const HELD_ELSEWHERE = /NoModificationAllowed|Access Handle/i;

/** A browser lends the file to one tab, and after a refusal only a reload can ask again. */
export function deviceFile(name: string): SqlFile {
  const file = expoFile(name);
  let isLent = false;
  let isRefused = false;
  return {
    ...file,
    async open() {
      if (isRefused) location.reload();
      try {
        const sql = await file.open();
        isLent = true;
        return sql;
      } catch (error) {
        // By now memory may hold unsaved answers, which a reload would lose.
        if (isLent) throw error;
        isRefused = true;
        const kind = HELD_ELSEWHERE.test(String(error)) ? 'inUse' : 'unavailable';
        throw new StorageFault(kind, String(error));
      }
    },
  };
}
