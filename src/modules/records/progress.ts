import { unique } from '../lists';
import type { Answer, Change, Progress, Run, Session, Sitting } from './types';

export const NO_PROGRESS: Progress = {
  settings: { fontScale: 1, language: 'system' },
  runs: {},
  sittings: [],
  statuses: {},
  drillMistakes: [],
  drillAnswers: {},
  bookmarks: [],
  skills: {},
  days: {},
};

export const isPaper = ({ mode }: Pick<Session, 'mode'>) => mode === 'exam' || mode === 'trial';

/** A part that a change leaves alone keeps its identity, so the screens that show it rest. */
function withRows<Row>(table: Record<string, Row>, rows: Row[] = [], keyOf: (row: Row) => string) {
  if (!rows.length) return table;
  return { ...table, ...Object.fromEntries(rows.map(row => [keyOf(row), row])) };
}

export const withAnswers = ({ session, answers }: Run, added: Answer[]): Run => ({
  session,
  answers: withRows(answers, added, answer => answer.questionId),
});

function runsAfter(runs: Progress['runs'], { sessions, answers = [] }: Change) {
  const begun = sessions?.map((session): Run => ({ answers: {}, ...runs[session.id], session }));
  const current = withRows(runs, begun, run => run.session.id);
  const answered = unique(answers.map(answer => answer.sessionId)).flatMap(id => {
    const run = current[id];
    const own = answers.filter(answer => answer.sessionId === id);
    return run ? withAnswers(run, own) : [];
  });
  return withRows(current, answered, run => run.session.id);
}

function sittingsAfter(sittings: Sitting[], { sessions = [] }: Change) {
  const finished = sessions
    .filter(isPaper)
    .flatMap(({ id, examNo, finishedAt, score = 0 }) =>
      finishedAt ? { id, examNo, finishedAt, score } : [],
    );
  if (!finished.length) return sittings;
  return [...sittings, ...finished].sort(
    (a, b) => Date.parse(a.finishedAt) - Date.parse(b.finishedAt),
  );
}

function mistakesAfter(mistakes: string[], { generatedStatuses = [] }: Change) {
  if (!generatedStatuses.length) return mistakes;
  const answered = new Set(generatedStatuses.map(status => status.questionId));
  const wrong = generatedStatuses.filter(status => status.lastResult === 'wrong');
  return [
    ...wrong.map(one => one.questionId).reverse(),
    ...mistakes.filter(id => !answered.has(id)),
  ];
}

function bookmarksAfter(kept: Progress['bookmarks'], { bookmarks, unbookmarked }: Change) {
  if (!bookmarks && !unbookmarked) return kept;
  return [...(bookmarks ?? []), ...kept.filter(({ questionId }) => questionId !== unbookmarked)];
}

export function applyChange(progress: Progress, change: Change): Progress {
  const before = change.wipe ? NO_PROGRESS : progress;
  return {
    settings: change.settings ?? before.settings,
    runs: runsAfter(before.runs, change),
    sittings: sittingsAfter(before.sittings, change),
    statuses: withRows(before.statuses, change.statuses, status => status.questionId),
    drillMistakes: mistakesAfter(before.drillMistakes, change),
    drillAnswers: withRows(before.drillAnswers, change.generatedStatuses, last => last.questionId),
    bookmarks: bookmarksAfter(before.bookmarks, change),
    skills: withRows(before.skills, change.skills, status => status.skill),
    days: withRows(before.days, change.days, ({ day }) => day),
  };
}
