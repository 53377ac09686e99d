import pLimit from 'p-limit';
import { isValiError } from 'valibot';
import { StorageFault } from '../../modules/records';
import { upgrade } from './schema';
import { firstValue } from './sql';
import type { Sql, SqlFile } from './sql';

const CORRUPTION = /not a database|malformed|corrupt/i;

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

/** The one handle on the database, and the one queue that every call waits in. */
export function createConnection(file: SqlFile) {
  const inTurn = pLimit(1);
  let handle: Sql | undefined;
  let isUpgraded = false;
  /** The check reads the whole file, so a run of failures makes it once. */
  let isKnownSound = false;

  async function close() {
    await handle?.closeAsync().catch(() => {});
    handle = undefined;
    isUpgraded = false;
  }

  async function attempt<T>(work: (sql: Sql) => Promise<T>, mayReopen: boolean): Promise<T> {
    const sql = (handle ??= await file.open());
    try {
      if (!isUpgraded) await upgrade(sql);
      isUpgraded = true;
      const result = await work(sql);
      isKnownSound = false;
      return result;
    } catch (error) {
      if (error instanceof StorageFault) throw error;
      // Android can hand a restarted app a handle that is already closed.
      if (mayReopen && !(await isAlive(sql))) {
        await close();
        return attempt(work, false);
      }
      if (isValiError(error) || (!isKnownSound && (await isDamaged(sql)))) {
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
