import { applyChange, NO_PROGRESS } from '../../modules/records';
import type { Progress, StoredQuestion } from '../../modules/records';
import type { Sql } from './sql';
import { readTogether } from './table';
import * as tables from './tables';

export const AMONG = 'IN (SELECT value FROM json_each(?1))';

const runsWhere = (condition: string) => ({
  sessions: tables.sessions.select(`WHERE ${condition}`),
  answers: tables.answers.select(`WHERE sessionId IN (SELECT id FROM Session WHERE ${condition})`),
});

export const readRun = async (sql: Sql, id: string) =>
  applyChange(NO_PROGRESS, await readTogether(sql, runsWhere('id = ?1'), [id])).runs[id];

/** Nothing here reads past answers, so a long history opens as quickly as a short one. */
export async function readProgress(sql: Sql): Promise<Progress> {
  const { chosen, mistakes, sittings, ...rows } = await readTogether(sql, {
    chosen: tables.settings.select(),
    mistakes: tables.generatedIds.select(`WHERE lastResult = 'wrong' ORDER BY updatedAt DESC`),
    sittings: tables.sittings.select(
      `WHERE status = 'finished' AND mode IN ('exam', 'trial') ORDER BY finishedAt`,
    ),
    ...runsWhere(`status = 'in_progress'`),
    statuses: tables.statuses.select(),
    bookmarks: tables.bookmarks.select('ORDER BY createdAt DESC'),
    skills: tables.skills.select(),
    days: tables.days.select(),
  });
  const [settings] = chosen.map(({ id: _, ...values }) => values);
  const drillMistakes = mistakes.map(({ questionId }) => questionId);
  return applyChange({ ...NO_PROGRESS, sittings, drillMistakes }, { settings, ...rows });
}

export async function readGenerated(sql: Sql, ids: readonly string[]): Promise<StoredQuestion[]> {
  const selections = {
    questions: tables.generated.select(`WHERE id ${AMONG}`),
    statuses: tables.generatedStatuses.select(`WHERE questionId ${AMONG}`),
  };
  const { questions, statuses } = await readTogether(sql, selections, [JSON.stringify(ids)]);
  return questions.map(({ id, question }) => ({
    question,
    lastChosen: statuses.find(status => status.questionId === id)?.lastChosen,
  }));
}
