import { plainBank, withBadKey } from '../../../test/standIns/banks';
import { checkBank, joinExplanation, splitExplanation } from '.';

const check = data => checkBank(data, key => key === 'present');
const broken = edit => {
  const bank = plainBank();
  edit(bank.questions, bank.questions[60]);
  return bank;
};

test('a bank with the required fields alone is valid, in any order', () => {
  const shuffled = broken(questions =>
    questions.reverse().forEach(question => question.choices.reverse()),
  );
  expect(check(shuffled)).toEqual({ ok: true, bank: plainBank() });
  expect(check(broken((_, one) => (one.stemImage = 'present'))).ok).toBe(true);
});

test.each([
  ['149 questions', all => all.pop(), '49 questions'],
  ['151 questions', (all, one) => all.push({ ...one, id: 'extra' }), '51 questions'],
  ['an exam of 49 beside one of 51', (_, one) => (one.examNo = 1), 'exam 2: 49'],
  ['a fourth exam', (_, one) => (one.examNo = 4), 'examNo'],
  ['a number used twice', (_, one) => (one.number = 1), 'number 1 is used twice'],
  ['a number past 50', (_, one) => (one.number = 51), 'number'],
  ['a number that is not whole', (_, one) => (one.number = 11.5), 'number'],
  ['an id used twice', (_, one) => (one.id = 'm1-q1'), 'id is used twice'],
  ['an unknown topic', (_, one) => (one.topic = 'plumbing'), 'topic'],
  ['three choices', (_, one) => one.choices.pop(), 'choices'],
  ['a label used twice', (_, one) => (one.choices[1].label = 'イ'), 'イ is used twice'],
  ['a missing stem image', (_, one) => (one.stemImage = 'lost'), 'lost is missing'],
  ['a missing choice image', (_, one) => (one.choices[2].image = 'lost'), 'lost is missing'],
  ['a missing explanation image', (_, one) => (one.explanationImage = 'lost'), 'lost is missing'],
  [
    'a missing plan',
    (_, one) => (one.plan = { sheet: 'lost', focus: { x: 0, y: 0, width: 1, height: 1 } }),
    'plan',
  ],
])('a bank with %s is refused', (_, edit, fault) => {
  expect(check(broken(edit))).toEqual({
    ok: false,
    faults: expect.arrayContaining([expect.stringContaining(fault)]),
  });
});

test('a key that is not among the labels is refused', () => {
  expect(check(withBadKey(plainBank())).faults).toEqual([expect.stringContaining('correct')]);
});

test.each([[null], [undefined], ['text'], [[]], [{}], [{ dataVersion: '1', questions: [null] }]])(
  '%j is no bank',
  data => {
    expect(check(data).ok).toBe(false);
  },
);

test('an explanation keeps its three parts, and a plain one is all point', () => {
  for (const working of [[], ['一', '二']]) {
    const parts = { point: '要点', working, remember: '覚える' };
    expect(splitExplanation(joinExplanation(parts))).toEqual(parts);
  }
  expect(splitExplanation('一\n二')).toEqual({ point: '一\n二', working: [] });
});
