import type { RecordRepository } from '../../modules/records';
import { createConnection, GivenUp } from './connection';
import { readGenerated, readProgress, readRun } from './reading';
import { inTransaction } from './sql';
import type { SqlFile } from './sql';
import { writeChange } from './writing';

export type { Sql, SqlFile, SqlValue } from './sql';

export function createSqlRepository(file: SqlFile): RecordRepository {
  const { withSql, release, discard } = createConnection(file);
  return {
    load: () => withSql(readProgress),
    readRun: id => withSql(sql => readRun(sql, id)),
    readGenerated: ids => withSql(sql => readGenerated(sql, ids)),
    save: (changes, isGivenUp) =>
      withSql(sql =>
        inTransaction(sql, async () => {
          for (const change of changes) await writeChange(sql, change);
          if (isGivenUp()) throw new GivenUp('The write took too long');
        }),
      ),
    release,
    discard,
  };
}
