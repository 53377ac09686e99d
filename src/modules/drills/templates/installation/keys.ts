import * as v from 'valibot';

export const keysOf = <Key extends string>(table: Record<Key, unknown>) =>
  Object.keys(table) as Key[];

/** The schema of a given that names a row of the table. */
export const rowOf = <Key extends string>(table: Record<Key, unknown>) => v.picklist(keysOf(table));
