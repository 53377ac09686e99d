/** The rules of progress said again, as plainly as possible, to judge the real ones by. */
export function createModel() {
  return { sessions: [], answers: [], bookmarks: [] };
}

export const unfinished = (model, kind) =>
  model.sessions.find(one => one.kind === kind && one.status === 'in_progress');

const answersOf = (model, session) => model.answers.filter(one => one.sessionId === session.id);

export const nextQuestion = (model, session) => session.questions[answersOf(model, session).length];

export function wrongIds(model) {
  const last = new Map(model.answers.map(one => [one.questionId, one.isRight]));
  return [...last].flatMap(([id, isRight]) => (isRight ? [] : id)).sort();
}

export function start(model, id, kind, questions) {
  const old = unfinished(model, kind);
  if (old) old.status = 'abandoned';
  model.sessions.push({ id, kind, questions, status: 'in_progress' });
}

export function answer(model, session, isRight) {
  model.answers.push({ sessionId: session.id, questionId: nextQuestion(model, session), isRight });
  if (!nextQuestion(model, session)) session.status = 'finished';
}

/** The rows that the database should hold. */
export function rowsOf(model) {
  const right = answers => answers.filter(one => one.isRight).length;
  return {
    sessions: model.sessions.map(session => {
      const own = answersOf(model, session);
      return [
        session.id,
        session.status,
        own.length,
        session.status === 'finished' ? right(own) : null,
      ];
    }),
    answers: model.answers.map(one => [one.sessionId, one.questionId, Number(one.isRight)]),
    wrong: wrongIds(model),
    bookmarks: [...model.bookmarks].sort(),
  };
}
