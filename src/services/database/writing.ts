import type { Change } from '../../modules/records';
import { AMONG } from './reading';
import type { Sql } from './sql';
import * as tables from './tables';

async function wipe(sql: Sql, { bookmarks = [] }: Change) {
  const names = new Set(Object.values(tables).map(table => table.name));
  names.delete(tables.generated.name);
  await sql.execAsync([...names].map(name => `DELETE FROM ${name}`).join(';'));
  const kept = JSON.stringify(bookmarks.map(bookmark => bookmark.questionId));
  await sql.runAsync(`DELETE FROM GeneratedQuestion WHERE id NOT ${AMONG}`, [kept]);
}

export async function writeChange(sql: Sql, change: Change) {
  if (change.wipe) await wipe(sql, change);
  await tables.settings.upsert(sql, change.settings && [{ id: 1, ...change.settings }]);
  await tables.generated.upsert(
    sql,
    change.generated?.map(question => ({ id: question.id, question })),
  );
  await tables.sessions.upsert(sql, change.sessions);
  await tables.answers.upsert(sql, change.answers);
  await tables.statuses.upsert(sql, change.statuses);
  await tables.generatedStatuses.upsert(sql, change.generatedStatuses);
  await tables.skills.upsert(sql, change.skills);
  await tables.days.upsert(sql, change.days);
  await tables.bookmarks.upsert(sql, change.bookmarks);
  if (change.unbookmarked) {
    await sql.runAsync('DELETE FROM Bookmark WHERE questionId = ?', [change.unbookmarked]);
  }
}
