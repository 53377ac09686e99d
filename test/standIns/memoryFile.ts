import type { Database } from 'sql.js';
import type { Sql, SqlFile, SqlValue } from '../../src/services/database';

/** Real SQLite, in memory. The data outlives its handles, as a file does. */
export function memoryFile(database: Database, { bindsReals = false } = {}): SqlFile {
  // iOS binds a whole number as REAL, where Android and browsers bind INTEGER.
  const asBound = (statement: string, values: SqlValue[]) => {
    const left = [...values];
    return statement.replace(/\?/g, mark =>
      bindsReals && typeof left.shift() === 'number' ? 'CAST(? AS REAL)' : mark,
    );
  };
  const handle: Sql = {
    async execAsync(statements) {
      database.exec(statements);
    },
    runAsync: async (statement, values) => database.run(asBound(statement, values), values),
    async getAllAsync(query, values) {
      const [{ columns = [], values: rows = [] } = {}] = database.exec(
        asBound(query, values),
        values,
      );
      return rows.map(row => Object.fromEntries(columns.map((column, at) => [column, row[at]])));
    },
    closeAsync: () => handle.execAsync('ROLLBACK').catch(() => {}),
  };
  return {
    // Opening a file rolls back whatever its last user left unfinished.
    open: () => handle.closeAsync().then(() => handle),
    async remove() {
      const tables = await handle.getAllAsync(
        `SELECT name FROM sqlite_schema WHERE type = 'table'`,
        [],
      );
      database.exec(
        [...tables.map(({ name }) => `DROP TABLE ${name}`), 'PRAGMA user_version = 0'].join(';'),
      );
    },
  };
}
