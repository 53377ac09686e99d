import pLimit from 'p-limit';
import { isValiError } from 'valibot';
import { StorageFault } from '../../modules/records';
import { upgrade } from './schema';
import { firstValue } from './sql';
import type { Sql, SqlFile } from './sql';

const CORRUPTION = /not a database|malformed|corrupt/i;

/** Rolls back a write that took too long. It says nothing about the file, which goes unchecked. */
export class GivenUp extends Error {}

const isAlive = (sql: Sql) =>
  firstValue(sql, 'SELECT 1').then(
    () => true,
    () => false,
  );

/** A failed statement may not say why, so the file itself is asked. */
const isDamaged = (sql: Sql) =>
  firstValue(sql, 'PRAGMA quick_check(1)').then(
    verdict => verdict !== 'ok',
    error => CORRUPTION.test(String(error)),
  );

async function prepare(sql: Sql) {
  // In a browser, a journal that fails to be deleted comes back at the next start and undoes answers.
  await sql.execAsync('PRAGMA journal_mode = TRUNCATE');
  await upgrade(sql);
}

/** The one handle on the database, and the one queue that every call waits in. */
export function createConnection(file: SqlFile) {
  const inTurn = pLimit(1);
  let handle: Sql | undefined;
  let isPrepared = false;
  /** The check reads the whole file, so a run of failures makes it once. */
  let isKnownSound = false;

  async function close() {
    await handle?.closeAsync().catch(() => {});
    handle = undefined;
    isPrepared = false;
  }

  async function isFileDamaged() {
    handle = await file.open();
    return isDamaged(handle).finally(close);
  }

  async function attempt<T>(work: (sql: Sql) => Promise<T>, mayReopen: boolean): Promise<T> {
    const sql = (handle ??= await file.open());
    try {
      if (!isPrepared) await prepare(sql);
      isPrepared = true;
      const result = await work(sql);
      isKnownSound = false;
      return result;
    } catch (error) {
      if (error instanceof StorageFault || error instanceof GivenUp) throw error;
      const wasAlive = await isAlive(sql);
      // In a browser a failure within a write can leave the handle stuck, or seeing half of it.
      await close();
      // Android can hand a restarted app a handle that is already closed.
      if (mayReopen && !wasAlive) return attempt(work, false);
      if (isValiError(error) || (!isKnownSound && (await isFileDamaged()))) {
        throw new StorageFault('damaged', String(error));
      }
      isKnownSound = true;
      throw error;
    }
  }

  return {
    withSql: <T>(work: (sql: Sql) => Promise<T>) => inTurn(() => attempt(work, true)),
    release: () => inTurn(close),
    discard: () => inTurn(() => close().then(file.remove)),
  };
}
