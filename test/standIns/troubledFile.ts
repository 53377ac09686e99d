import type { SqlFile } from '../../src/services/database';

/** Stands between the records and each statement. It may wait, throw, or do either after `run`. */
export type Trouble = <T>(statement: string, run: () => Promise<T>) => Promise<T>;

export const troubledFile = (file: SqlFile, trouble: Trouble): SqlFile => ({
  ...file,
  async open() {
    const sql = await file.open();
    return {
      execAsync: statements => trouble(statements, () => sql.execAsync(statements)),
      runAsync: (statement, values) => trouble(statement, () => sql.runAsync(statement, values)),
      getAllAsync: (query, values) => trouble(query, () => sql.getAllAsync(query, values)),
      closeAsync: () => sql.closeAsync(),
    };
  },
});
