import { v4 as uuid } from 'uuid';
import type { Clock } from '../modules/clock';
import { createRecordStore } from '../modules/records';
import { createSqlRepository } from './database';
import type { SqlFile } from './database';

export const DATABASE_NAME = 'tsuden.db';

export function openRecords(file: SqlFile, clock: Clock) {
  const records = createRecordStore({
    repository: createSqlRepository(file),
    clock,
    newId: () => uuid(),
  });
  records.open();
  return records;
}
