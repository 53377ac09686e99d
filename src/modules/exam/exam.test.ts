import { bank, createRig } from '../../../test/records/rig';
import { plainBank, withDropped } from '../../../test/standIns/banks';
import { indexBank } from '../bank';
import { forecast } from '../coach';
import { learnerOf, toggleBookmark } from '../records';
import { bankAccuracy } from '../stats';
import * as exam from '.';

const paper = bank.paper(1);
const ids = questions => questions.map(question => question.id);

let rig;
beforeEach(async () => (rig = await createRig()));

function sit(score, count = 50) {
  const id = rig.startExam();
  paper.slice(0, count).forEach((question, at) => rig.answer(id, question, at < score));
  return id;
}

test('30 passes and 29 does not', () => {
  expect([29, 30].map(exam.isPass)).toEqual([false, true]);
  expect([exam.percent(30, 50), exam.percent(2, 3)]).toEqual([60, 67]);
});

test('topic scores add up to the score and to 50', () => {
  const id = sit(12);
  const { topics, wrong } = exam.outcomeOf(rig.progress().runs[id], paper);
  expect(topics.map(({ correct, total }) => `${correct}/${total}`)).toEqual([
    '5/5',
    '5/5',
    '2/8',
    '0/5',
    '0/4',
    '0/3',
    '0/20',
  ]);
  expect(wrong).toHaveLength(38);
});

test('a card counts the unfinished sitting, else 50 once one is finished, and keeps the best score', () => {
  const card = () => exam.standingOf(rig.progress(), 1);
  expect(card()).toMatchObject({ answered: 0, best: undefined });
  sit(35);
  sit(20);
  expect(card()).toMatchObject({ answered: 50, best: 35, unfinished: undefined });
  sit(3, 7);
  expect(card()).toMatchObject({ answered: 7, best: 35 });
});

test('a new sitting abandons only that exam’s, which then takes no answer', () => {
  const [old, other, review] = [
    sit(1, 1),
    rig.startExam(2),
    rig.start({ mode: 'review', questions: paper }),
  ];
  rig.startExam(1, { isTimed: true });
  rig.answer(rig.start({ mode: 'single', questions: [paper[5]] }), paper[5]);
  expect([old, other, review].map(id => rig.progress().runs[id].session.status)).toEqual([
    'abandoned',
    'in_progress',
    'in_progress',
  ]);
  expect(rig.answer(old, paper[1])).toBeUndefined();
});

test('the review set follows the last answer in any mode, and filters by topic and exam', () => {
  sit(4, 7);
  rig.answer(rig.startExam(2), bank.paper(2)[0], false);
  const run = rig.start({ mode: 'bookmarks', questions: [paper[0], paper[4]] });
  rig.answer(run, paper[0], false);
  rig.answer(run, paper[4], true);
  const listed = filter => ids(exam.reviewSet(rig.progress().statuses, bank.questions, filter));
  expect(listed()).toEqual(['m1-q1', 'm1-q6', 'm1-q7', 'm2-q1']);
  expect(listed({ topic: 'theory' })).toEqual(['m1-q1', 'm2-q1']);
  expect(listed({ topic: 'theory', examNo: 2 })).toEqual(['m2-q1']);
});

test('自信なし reaches the coach, and neither the score nor the review set', () => {
  const question = { ...paper[0], skill: 'ac-power' };
  const id = rig.start({ mode: 'single', questions: [question] });
  rig.answer(id, question);
  const before = rig.progress();
  rig.records.perform(exam.markUnsure(id, question));
  const after = rig.progress();
  expect(after.skills['ac-power'].memory).not.toEqual(before.skills['ac-power'].memory);
  expect([after.statuses, after.runs[id].session]).toEqual([
    before.statuses,
    before.runs[id].session,
  ]);
  expect(rig.records.perform(exam.markUnsure(id, question))).toBeUndefined();
});

test('自信なし is refused once the skill has been answered again', async () => {
  const [earlier, later] = paper.map(question => ({ ...question, skill: 'ac-power' }));
  const id = rig.startExam();
  rig.answer(id, earlier);
  await rig.clock.pass(5000);
  rig.answer(id, later);
  expect(rig.records.perform(exam.markUnsure(id, earlier))).toBeUndefined();
  expect(rig.records.perform(exam.markUnsure(id, later)).answers).toMatchObject([
    { isUnsure: true },
  ]);
});

test('keys read off a blank paper give the forecast no evidence', () => {
  const skilled = paper.map(question => ({ ...question, skill: question.id }));
  const skills = skilled.map(({ id, topic }) => ({ id, topic, marks: 1, needs: [], members: [] }));
  const isReadyAfterSitting = () => {
    const id = rig.startExam();
    skilled.forEach(question => rig.answer(id, question));
    return forecast(learnerOf(rig.progress(), skills, rig.clock.now())).isReady;
  };
  expect(isReadyAfterSitting()).toBe(true);
  rig.records.reset({ keepBookmarks: false });
  rig.records.perform(exam.handIn(rig.startExam(1, { isTimed: true }), skilled, 0));
  expect(isReadyAfterSitting()).toBe(false);
});

describe('under a newer bank', () => {
  const newer = indexBank(withDropped(plainBank(), ['m1-q1', 'm1-q3', 'm1-q50']));

  it('a dropped question is skipped, and ignored in lists and statistics', () => {
    const id = sit(0, 2);
    rig.records.perform(toggleBookmark('m1-q1'));
    const { runs, statuses, bookmarks } = rig.progress();
    expect(exam.nextIndex(runs[id], newer.exists)).toBe(3);
    expect(ids(exam.reviewSet(statuses, newer.questions))).toEqual(['m1-q2']);
    expect(exam.bookmarkedIds(bookmarks, newer.exists).bank).toEqual([]);
    expect(bankAccuracy(statuses, newer.questions).met).toBe(1);
  });

  it('a corrected key moves a question into Review, or out of it', () => {
    sit(1, 2);
    const { statuses } = rig.progress();
    expect(rig.records.perform(exam.followKeys(paper))).toBeUndefined();
    rig.records.perform(
      exam.followKeys([
        { ...paper[0], correct: 'イ' },
        { ...paper[1], correct: statuses['m1-q2'].lastChosen },
      ]),
    );
    expect(ids(exam.reviewSet(rig.progress().statuses, paper))).toEqual(['m1-q1']);
  });

  it('a sitting with nothing left to answer ends', () => {
    const id = sit(49, 49);
    expect(rig.records.perform(exam.finishIfExhausted(id, bank.exists))).toBeUndefined();
    rig.records.perform(exam.finishIfExhausted(id, newer.exists));
    expect(rig.progress().sittings).toMatchObject([{ score: 47 }]);
  });
});

test('only a study run shuffles, always the same way, and never ascending numbers', () => {
  const orders = (id, mode, more) =>
    paper.map(one =>
      exam
        .asShown({ ...one, ...more }, { id, mode })
        .choices.map(({ label }) => label)
        .join(''),
    );
  expect(new Set(orders('a', 'study')).size).toBeGreaterThan(12);
  expect(orders('a', 'study')).toEqual(orders('a', 'study'));
  expect(orders('a', 'study')).not.toEqual(orders('b', 'study'));
  expect(new Set([...orders('a', 'review'), ...orders('a', 'study', { ordered: true })])).toEqual(
    new Set(['イロハニ']),
  );
});

test('the countdown falls only while it runs, and stops at nothing', async () => {
  const countdown = exam.createCountdown(10_000, rig.clock);
  const left = [];
  for (const isRunning of [true, false, true, true]) {
    countdown.setRunning(isRunning);
    await rig.clock.pass(4000);
    left.push(countdown.remainingMs());
  }
  expect(left).toEqual([6000, 6000, 2000, 0]);
});
