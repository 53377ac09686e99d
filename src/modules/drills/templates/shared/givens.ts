import * as v from 'valibot';
import { keysOf } from '../../../lists';

/** The schema of a given that names a row of the table. */
export const rowOf = <Key extends string>(table: Record<Key, unknown>) => v.picklist(keysOf(table));

export const positive = v.pipe(v.number(), v.gtValue(0));
