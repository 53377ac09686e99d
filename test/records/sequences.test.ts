import fc from 'fast-check';
import { reviewSet } from '../../src/modules/exam';
import { createRandom } from '../../src/modules/random';
import { toggleBookmark } from '../../src/modules/records';
import * as plain from './model';
import { bank, createRig, noTrouble } from './rig';

const SEQUENCES = Number(process.env.SEQUENCES ?? 150);

const kind = fc.constantFrom('exam1', 'exam2', 'review');
const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      do: fc.constantFrom('answer', 'doubleTap'),
      kind,
      isRight: fc.boolean(),
    }),
  },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('answerAll'), kind }) },
  { weight: 3, arbitrary: fc.record({ do: fc.constant('start'), kind }) },
  {
    weight: 2,
    arbitrary: fc.record({ do: fc.constant('bookmark'), id: fc.constantFrom('m1-q1', 'm2-q2') }),
  },
  { weight: 3, arbitrary: fc.record({ do: fc.constantFrom('quit', 'restart', 'foreground') }) },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('reset'), keepBookmarks: fc.boolean() }) },
);

const sequence = fc.record({
  steps: fc.array(fc.tuple(step, fc.constantFrom(0, 0, 300, 2500, 6000)), {
    minLength: 10,
    maxLength: 40,
    size: 'max',
  }),
  troubleRate: fc.constantFrom(0.01, 0.05, 0.2),
  troubleSeed: fc.nat(),
  bindsReals: fc.boolean(),
});

/** Any statement may fail, stall, or take effect and then report a failure. */
const randomTrouble = (random, rate, clock) => async (_, run) => {
  const mishap = random.chance(rate) && random.pick(['fails', 'stalls', 'failsAfter']);
  if (mishap === 'stalls')
    await new Promise(resolve => clock.after(random.pick([500, 2100, 9000]), resolve));
  if (mishap === 'fails') throw new Error('disk I/O error');
  const result = await run();
  if (mishap === 'failsAfter') throw new Error('disk I/O error');
  return result;
};

function storedRows({ rows }) {
  expect(
    rows('SELECT questionId, timesAnswered, timesCorrect FROM QuestionStatus ORDER BY 1'),
  ).toEqual(rows('SELECT questionId, count(*), sum(isCorrect) FROM Answer GROUP BY 1 ORDER BY 1'));
  expect(
    rows(`SELECT examNo FROM Session WHERE status = 'in_progress' GROUP BY 1 HAVING count(*) > 1`),
  ).toEqual([]);
  return {
    sessions: rows('SELECT id, status, currentIndex, score FROM Session ORDER BY rowid'),
    answers: rows('SELECT sessionId, questionId, isCorrect FROM Answer ORDER BY rowid'),
    wrong: rows(
      `SELECT questionId FROM QuestionStatus WHERE lastResult = 'wrong' ORDER BY 1`,
    ).flat(),
    bookmarks: rows('SELECT questionId FROM Bookmark ORDER BY 1').flat(),
  };
}

function isInTransaction({ database }) {
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

async function play({ steps, troubleRate, troubleSeed, bindsReals }) {
  const rig = await createRig({ bindsReals });
  const random = createRandom(troubleSeed);
  const trouble = randomTrouble(random, troubleRate, rig.clock);
  let model = plain.createModel();
  /** The model after each change that the database has not yet been seen to pass. */
  let history = [structuredClone(model)];
  const remember = () => history.push(structuredClone(model));

  /** The database may lag, but only ever holds a state that the candidate really went through. */
  function catchUpWithDatabase() {
    const stored = JSON.stringify(storedRows(rig));
    const reached = history.findIndex(past => JSON.stringify(plain.rowsOf(past)) === stored);
    expect(reached).not.toBe(-1);
    history = history.slice(reached);
  }

  function answer(session, isRight, taps = 1) {
    const question = bank.find(plain.nextQuestion(model, session));
    for (let tap = 0; tap < taps; tap++) rig.answer(session.id, question, tap ? !isRight : isRight);
    plain.answer(model, session, isRight);
    remember();
  }

  const actions = {
    answer: ({ isRight }, session) => session && answer(session, isRight),
    doubleTap: ({ isRight }, session) => session && answer(session, isRight, 2),
    answerAll(_, session) {
      while (session?.status === 'in_progress') answer(session, random.chance(0.6));
    },
    start(wanted) {
      const examNo = Number(wanted.kind.at(-1));
      const questions = examNo ? bank.paper(examNo).map(({ id }) => id) : plain.wrongIds(model);
      const id = examNo ? rig.startExam(examNo) : rig.start({ mode: 'review', questions });
      if (questions.length) plain.start(model, id, wanted.kind, questions);
    },
    bookmark({ id }) {
      rig.records.perform(toggleBookmark(id));
      model.bookmarks = model.bookmarks.includes(id)
        ? model.bookmarks.filter(one => one !== id)
        : [...model.bookmarks, id];
    },
    reset({ keepBookmarks }) {
      rig.records.reset({ keepBookmarks });
      model = { ...plain.createModel(), bookmarks: keepBookmarks ? model.bookmarks : [] };
    },
    foreground() {
      rig.records.saveUnsaved();
    },
    async quit() {
      const leave = jest.fn();
      rig.records.afterSaving(leave);
      await rig.clock.pass(2000);
      expect(leave).toHaveBeenCalledTimes(1);
      // Unless the candidate was told otherwise, all that they left behind is saved.
      if (!rig.state().missedSaves) expect(storedRows(rig)).toEqual(plain.rowsOf(model));
    },
    async restart() {
      await rig.clock.pass(0);
      rig.trouble = noTrouble;
      await rig.launch();
      catchUpWithDatabase();
      history = history.slice(0, 1);
      model = structuredClone(history[0]);
    },
  };

  for (const [action, pause] of [[{ do: 'start', kind: 'exam1' }, 0], ...steps]) {
    rig.trouble = trouble;
    await actions[action.do](action, plain.unfinished(model, action.kind));
    remember();
    await rig.clock.pass(pause);

    const { statuses, sittings, bookmarks } = rig.progress();
    const expected = plain.rowsOf(model);
    const examScores = expected.sessions.filter(
      ([, status], at) => status === 'finished' && model.sessions[at].kind !== 'review',
    );
    expect(rig.state().fault).toBeUndefined();
    expect(
      reviewSet(statuses, bank.questions)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(expected.wrong);
    expect(sittings.map(({ id, score }) => [id, score]).sort()).toEqual(
      examScores.map(([id, , , score]) => [id, score]).sort(),
    );
    expect(bookmarks.map(one => one.questionId).sort()).toEqual(expected.bookmarks);
    if (!isInTransaction(rig)) catchUpWithDatabase();
  }

  rig.trouble = noTrouble;
  await rig.clock.pass(30_000);
  expect(isInTransaction(rig)).toBe(false);
  expect(storedRows(rig)).toEqual(plain.rowsOf(model));
  rig.database.close();
}

test(`${SEQUENCES} random sequences on a failing disk lose nothing and count nothing twice`, async () => {
  await fc.assert(fc.asyncProperty(sequence, play), { seed: 2027, numRuns: SEQUENCES });
}, 3_600_000);
