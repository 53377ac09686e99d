import { applyChange, NO_PROGRESS } from '../../modules/records';
import type { Progress, StoredQuestion } from '../../modules/records';
import type { Sql, SqlValue } from './sql';
import * as tables from './tables';

export const AMONG = 'IN (SELECT value FROM json_each(?))';

async function readRuns(sql: Sql, condition: string, values: SqlValue[] = []) {
  const sessions = await tables.sessions.select(sql, `WHERE ${condition}`, values);
  const ids = JSON.stringify(sessions.map(session => session.id));
  return { sessions, answers: await tables.answers.select(sql, `WHERE sessionId ${AMONG}`, [ids]) };
}

export const readRun = async (sql: Sql, id: string) =>
  applyChange(NO_PROGRESS, await readRuns(sql, 'id = ?', [id])).runs[id];

/** No query here reads past answers, so a long history opens as quickly as a short one. */
export async function readProgress(sql: Sql): Promise<Progress> {
  const [settings] = (await tables.settings.select(sql)).map(({ id: _, ...chosen }) => chosen);
  const mistakes = await tables.generatedIds.select(
    sql,
    `WHERE lastResult = 'wrong' ORDER BY updatedAt DESC`,
  );
  const sittings = await tables.sittings.select(
    sql,
    `WHERE status = 'finished' AND mode IN ('exam', 'trial') ORDER BY finishedAt`,
  );
  return applyChange(
    { ...NO_PROGRESS, sittings, drillMistakes: mistakes.map(({ questionId }) => questionId) },
    {
      settings,
      ...(await readRuns(sql, `status = 'in_progress'`)),
      statuses: await tables.statuses.select(sql),
      bookmarks: await tables.bookmarks.select(sql, 'ORDER BY createdAt DESC'),
      skills: await tables.skills.select(sql),
      days: await tables.days.select(sql),
    },
  );
}

export async function readGenerated(sql: Sql, ids: readonly string[]): Promise<StoredQuestion[]> {
  const wanted = [JSON.stringify(ids)];
  const statuses = await tables.generatedStatuses.select(sql, `WHERE questionId ${AMONG}`, wanted);
  return (await tables.generated.select(sql, `WHERE id ${AMONG}`, wanted)).map(
    ({ id, question }) => ({
      question,
      lastChosen: statuses.find(status => status.questionId === id)?.lastChosen,
    }),
  );
}
