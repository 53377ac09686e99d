import { editSheet, handIn, markUnsure } from '../../src/modules/exam';
import { changeSettings, NO_PROGRESS, toggleBookmark } from '../../src/modules/records';
import { bank, createRig, labelFor, noTrouble } from './rig';

const paper = bank.paper(1);
const [first, second, third] = paper;
const drill = number => {
  const { topic, choices, correct, explanation } = paper[number];
  return {
    ...{ topic, choices, correct, explanation },
    id: `g/ac-power/${number}`,
    skill: 'ac-power',
    stem: `'); DROP TABLE Answer; -- ${number}は。`,
  };
};

const failing = async (statement, run) => {
  if (statement.startsWith('INSERT')) throw new Error('database or disk is full');
  return run();
};
const stalling = (clock, pattern, milliseconds) => async (statement, run) => {
  if (pattern.test(statement)) await new Promise(resolve => clock.after(milliseconds, resolve));
  return run();
};

let rig;
let exam;
let statements;

beforeEach(async () => {
  rig = await createRig();
  exam = rig.startExam();
  await rig.clock.pass(0);
  statements = [];
  rig.trouble = (statement, run) => run(statements.push(statement));
});

const transactions = () => statements.filter(statement => statement === 'COMMIT').length;

describe('an answer', () => {
  it('counts at the tap, and is written in one transaction that Next waits for', async () => {
    const next = jest.fn();
    rig.answer(exam, first, false);
    rig.records.afterSaving(next);
    expect(rig.progress().statuses[first.id].lastResult).toBe('wrong');
    expect(next).not.toHaveBeenCalled();

    await rig.clock.pass(0);
    expect(next).toHaveBeenCalled();
    expect(transactions()).toBe(1);
    expect(rig.rows('SELECT currentIndex FROM Session')).toEqual([[1]]);
  });

  it('finishes the session and stores the score in its own transaction when it is the last', async () => {
    paper.forEach((question, at) => rig.answer(exam, question, at < 30));
    await rig.clock.pass(0);
    expect(transactions()).toBe(50);
    await rig.launch();
    expect(rig.progress().sittings).toMatchObject([{ examNo: 1, score: 30 }]);
    expect(Object.keys((await rig.records.readRun(exam)).answers)).toHaveLength(50);
  });

  it.each([0, 1, 2, 3, 4, 5])('leaves no trace when its statement %i fails', async failed => {
    let seen = 0;
    rig.trouble = async (_, run) => (seen++ === failed ? Promise.reject(new Error('I/O')) : run());
    rig.answer(exam, first);
    await rig.clock.pass(0);
    expect(rig.state().missedSaves).toBe(1);
    expect([rig.count('Answer'), rig.count('QuestionStatus'), rig.count('StudyDay')]).toEqual([
      0, 0, 0,
    ]);
    expect(rig.rows('SELECT currentIndex FROM Session')).toEqual([[0]]);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    rig.trouble = failing;
    rig.answer(exam, first);
    await rig.clock.pass(0);
  });

  it('does not make Next wait while earlier answers are unsaved', () => {
    const next = jest.fn();
    rig.answer(exam, second);
    rig.records.afterSaving(next);
    expect(next).toHaveBeenCalled();
  });

  it.each([
    ['with the next write', () => rig.records.perform(toggleBookmark(third.id)), 0],
    ['on return to the foreground', () => rig.records.saveUnsaved(), 0],
    ['by itself', () => {}, 5000],
  ])('is retried %s', async (_, prompt, wait) => {
    rig.trouble = noTrouble;
    prompt();
    await rig.clock.pass(wait);
    expect(rig.rows('SELECT timesAnswered FROM QuestionStatus')).toEqual([[1]]);
  });

  it('is saved with all that followed, though every commit of the retry lands and reports an error', async () => {
    const next = rig.startExam();
    await rig.clock.pass(0);
    rig.trouble = (statement, run) =>
      run().then(result => (statement === 'COMMIT' ? Promise.reject(new Error('I/O')) : result));
    await rig.clock.pass(5000);
    rig.trouble = noTrouble;
    rig.answer(next, first);
    await rig.clock.pass(0);
    expect(rig.rows('SELECT timesAnswered FROM QuestionStatus')).toEqual([[2]]);
  });

  it('is dropped by a reset, but for a bookmark that is to be kept', async () => {
    rig.start({ mode: 'drill', subject: 'ac-power', questions: [drill(1), drill(2)] });
    rig.records.perform(toggleBookmark(drill(1).id));
    await rig.clock.pass(0);
    rig.trouble = noTrouble;
    rig.records.reset({ keepBookmarks: true });
    await rig.clock.pass(10_000);
    expect([rig.count('Answer'), rig.count('Session'), rig.count('Bookmark')]).toEqual([0, 0, 1]);
    expect(await rig.records.readGenerated([drill(1).id, drill(2).id])).toEqual([
      { question: drill(1) },
    ]);
  });
});

describe('a slow write', () => {
  it('lets Next go after two seconds, rolls back, and is then saved however long it takes', async () => {
    const next = jest.fn();
    rig.trouble = stalling(rig.clock, /^INSERT INTO Answer/, 3000);
    rig.answer(exam, first);
    rig.records.afterSaving(next);
    await rig.clock.pass(1999);
    expect([next.mock.calls.length, rig.state().missedSaves]).toEqual([0, 0]);
    await rig.clock.pass(1);
    expect([next.mock.calls.length, rig.state().missedSaves]).toEqual([1, 1]);
    await rig.clock.pass(1000);
    expect(rig.count('Answer')).toBe(0);
    await rig.clock.pass(8000);
    expect(rig.rows('SELECT timesAnswered FROM QuestionStatus')).toEqual([[1]]);
  });

  it('counts as saved when its commit lands late', async () => {
    const stall = stalling(rig.clock, /^COMMIT/, 3000);
    rig.trouble = (statement, run) => stall(statement, () => run(statements.push(statement)));
    rig.answer(exam, first);
    await rig.clock.pass(60_000);
    expect([transactions(), rig.count('Answer')]).toEqual([1, 1]);
  });
});

describe('after a restart', () => {
  it('a timed sitting has its marks, flags and time, and no answers until one transaction hands it in', async () => {
    const id = rig.startExam(1, { isTimed: true });
    const mark = (question, isRight) => ({
      questionId: question.id,
      label: labelFor(question, isRight),
    });
    [
      { mark: mark(first, false) },
      { mark: mark(first, true) },
      { mark: mark(third, false) },
      { toggleFlag: second.id },
    ].forEach(edit => rig.records.perform(editSheet(id, { ...edit, remainingMs: 90_000 })));
    await rig.clock.pass(0);
    await rig.launch();
    expect(rig.progress().runs[id].session.sheet).toEqual({
      remainingMs: 90_000,
      marks: { [first.id]: first.correct, [third.id]: labelFor(third, false) },
      flagged: [second.id],
    });
    expect(rig.count('Answer')).toBe(0);

    statements = [];
    rig.records.perform(handIn(id, paper, 80_000));
    expect(rig.records.perform(handIn(id, paper, 0))).toBeUndefined();
    await rig.clock.pass(0);
    expect([transactions(), rig.count('Answer')]).toEqual([1, 2]);
    expect(rig.progress().sittings).toMatchObject([{ id, examNo: 1, score: 1 }]);
  });

  it('a drill is as it was shown, and its mistakes stand apart from the bank’s', async () => {
    const id = rig.start({
      mode: 'drill',
      subject: 'ac-power',
      questions: [drill(1), drill(2), drill(3)],
    });
    rig.answer(id, drill(1), false);
    rig.answer(id, drill(2));
    rig.records.perform(markUnsure(id, drill(2)));
    rig.records.perform(changeSettings({ fontScale: 1.15, examDate: '2027-05-23' }));
    await rig.clock.pass(0);
    const before = rig.progress();
    await rig.launch();

    expect(rig.progress()).toEqual({ ...before, drillAnswers: {} });
    expect(before).toMatchObject({
      drillMistakes: [drill(1).id],
      skills: { 'ac-power': { drillAnswered: 2, drillCorrect: 1 } },
    });
    expect(before.statuses).toEqual({});
    expect(await rig.records.readGenerated([drill(1).id])).toEqual([
      { question: drill(1), lastChosen: labelFor(drill(1), false) },
    ]);
  });

  it('a reset has left no row in any table', async () => {
    rig.answer(exam, first);
    rig.answer(rig.start({ mode: 'single', questions: [drill(1)] }), drill(1), false);
    rig.records.perform(toggleBookmark(drill(1).id));
    rig.records.perform(changeSettings({ language: 'en' }));
    await rig.clock.pass(0);
    const tables = rig.rows(`SELECT name FROM sqlite_schema WHERE type = 'table'`).flat();
    expect(tables.filter(table => !rig.count(table))).toEqual([]);

    rig.records.reset({ keepBookmarks: false });
    await rig.clock.pass(0);
    await rig.launch();
    expect(tables.filter(rig.count)).toEqual([]);
    expect(rig.progress()).toEqual(NO_PROGRESS);
  });

  it('opening has read no table that grows with the history from end to end', async () => {
    await rig.launch();
    const plans = statements
      .filter(one => one.startsWith('SELECT'))
      .flatMap(one => rig.rows(`EXPLAIN QUERY PLAN ${one}`));
    const scanned = plans.flatMap(([, , , detail]) => /^SCAN (\w+)$/.exec(detail)?.[1] ?? []);
    expect(scanned.sort()).toEqual([
      'Bookmark',
      'QuestionStatus',
      'Settings',
      'SkillStatus',
      'StudyDay',
    ]);
  });
});
