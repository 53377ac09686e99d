import { StorageFault } from '../../modules/records';
import { expoFile } from './expoFile';
import type { SqlFile } from './sql';

const HELD_ELSEWHERE = /NoModificationAllowed|Access Handle/i;

/** A browser lends the file to one tab, and after a refusal only a reload can ask again. */
export function deviceFile(name: string): SqlFile {
  const file = expoFile(name);
  let refusal: StorageFault | undefined;
  return {
    ...file,
    async open() {
      if (refusal) location.reload();
      return file.open().catch(error => {
        refusal ??= new StorageFault(
          HELD_ELSEWHERE.test(String(error)) ? 'inUse' : 'unavailable',
          String(error),
        );
        throw refusal;
      });
    },
  };
}
