import * as v from 'valibot';
import type { Sql, SqlValue } from './sql';

/** Well under SQLite's limit on the values of one statement. */
const ROWS_PER_STATEMENT = 500;

function stored(value: unknown): SqlValue {
  if (value === undefined) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' || typeof value === 'number' ? value : JSON.stringify(value);
}

interface Selection<Row> {
  query: string;
  shape: v.GenericSchema<string, Row[]>;
}

/** One statement, whose rows cross to JavaScript as JSON texts: far quicker than one by one. */
export async function readTogether<Rows extends Record<string, unknown>>(
  sql: Sql,
  selections: { [Name in keyof Rows]: Selection<Rows[Name]> },
  values: SqlValue[] = [],
) {
  const wanted = Object.entries<Selection<unknown>>(selections);
  const [texts] = await sql.getAllAsync(
    `SELECT ${wanted.map(([name, { query }]) => `(${query}) AS ${name}`)}`,
    values,
  );
  const read = wanted.map(([name, { shape }]) => [name, v.parse(shape, texts?.[name])]);
  return Object.fromEntries(read) as { [Name in keyof Rows]: Rows[Name][] };
}

/** Reads and writes a table whose columns are the fields of `entries`; the first is its key. */
export function defineTable<Entries extends v.ObjectEntries>(name: string, entries: Entries) {
  const rowsShape = v.pipe(v.string(), v.parseJson(), v.array(v.object(entries)));
  type Row = v.InferOutput<v.ObjectSchema<Entries, undefined>>;
  const columns = Object.keys(entries);
  const [key, ...rest] = columns;
  const placeholders = `(${columns.map(() => '?')})`;
  const fields = columns.map(column => `'${column}', ${column}`);
  const updates = rest.map(column => `${column} = excluded.${column}`);

  return {
    name,
    select: (clauses = ''): Selection<Row> => ({
      query: `SELECT json_group_array(json_object(${fields})) FROM (SELECT ${columns} FROM ${name} ${clauses})`,
      shape: rowsShape,
    }),
    async upsert(sql: Sql, rows: readonly Row[] = []) {
      for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
        const some: Record<string, unknown>[] = rows.slice(from, from + ROWS_PER_STATEMENT);
        await sql.runAsync(
          `INSERT INTO ${name} (${columns}) VALUES ${some.map(() => placeholders)}
           ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
          some.flatMap(row => columns.map(column => stored(row[column]))),
        );
      }
    },
  };
}
