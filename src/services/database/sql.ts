export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the records use. */
export interface Sql {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync(query: string, values: SqlValue[]): Promise<Record<string, unknown>[]>;
  closeAsync(): Promise<void>;
}

export interface SqlFile {
  open(): Promise<Sql>;
  remove(): Promise<void>;
}

export async function firstValue(sql: Sql, query: string, values: SqlValue[] = []) {
  const [row = {}] = await sql.getAllAsync(query, values);
  return Object.values(row)[0];
}

/** expo-sqlite's own transactions undo each other when they overlap, so these are ours. */
export async function inTransaction(sql: Sql, work: () => Promise<void>) {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    await work();
    await sql.execAsync('COMMIT');
  } catch (error) {
    // SQLite may have rolled back by itself. The first error is the one that matters.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
