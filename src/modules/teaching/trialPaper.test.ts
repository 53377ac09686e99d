import { syllabus } from '../../../test/standIns/learners';
import { topicOfSlot } from '../course';
import { createRandom } from '../random';
import { trialPaper } from './trialPaper';

const plans = [{ id: 'house' }, { id: 'shop' }];

/** Each question is its skill, with the wishes that it was made under. */
function papers(count, serves = () => true, skills = syllabus) {
  const generator = {
    question: (skill, _, wishes) =>
      serves(skill, wishes.on?.plan) ? { ...skill, skill: skill.id, wishes } : undefined,
  };
  const random = createRandom(1);
  return Array.from({ length: count }, () => trialPaper({ skills, generator, plans, random }));
}

const countOf = (questions, kind) => questions.filter(one => one.kind === kind).length;

function expectRealLayout(paper) {
  expect(new Set(paper.map(({ id }) => id)).size).toBe(50);
  expect(
    paper.every((one, at) => one.slots.includes(at + 1) && one.topic === topicOfSlot(at + 1)),
  ).toBe(true);

  const { plan } = paper[30].wishes.on;
  expect(paper.map(({ wishes }) => wishes.on)).toEqual(
    paper.map((_, at) => (at < 30 ? undefined : { plan, callout: at - 29 })),
  );
  expect(paper.map(({ id }) => (id.startsWith('survey-') ? 's' : '-')).join('')).toMatch(/^-+s*$/);
}

describe('when the plan can serve every skill', () => {
  const all = papers(500);

  it('follows the real order, on one plan, with the surveys last', () => {
    all.forEach(expectRealLayout);
    expect(new Set(all.map(paper => paper[30].wishes.on.plan))).toEqual(new Set(plans));
  });

  it('fills the quotas of questions 31 to 50', () => {
    const counts = (kind, end) => new Set(all.map(paper => countOf(paper.slice(30, end), kind)));
    expect(counts('wiring', 50)).toEqual(new Set([4, 5]));
    expect(counts('symbol', 40)).toEqual(new Set([5, 6]));
    expect(counts('recall', 40)).toEqual(new Set([3, 4]));
  });

  it('asks each skill about as often as real papers do', () => {
    const asked = all.flat();
    const share = skill => asked.filter(({ id }) => id === skill.id).length / all.length;
    expect(
      syllabus.filter(skill => !share(skill) || Math.abs(share(skill) - skill.marks) > 0.12),
    ).toEqual([]);
  });
});

it('wants a picture at questions 16 to 18', () => {
  const skills = syllabus.map(skill => ({ ...skill, members: ['in-words', 'pic_thing'] }));
  const [paper] = papers(1, undefined, skills);
  expect(paper.slice(15, 18).map(({ wishes }) => wishes.members)).toEqual(
    Array(3).fill(['pic_thing']),
  );
});

it('lets a skill that the plan cannot serve give way to one of its kind', () => {
  const lacking = /survey-(pairs|switches|receptacles)|bell|symbol-motor|remote|rear/;
  for (const paper of papers(100, ({ id }) => !lacking.test(id))) {
    expectRealLayout(paper);
    expect(countOf(paper.slice(30, 40), 'symbol')).toBeGreaterThanOrEqual(5);
    expect(countOf(paper.slice(30), 'wiring')).toBeGreaterThanOrEqual(4);
  }
});

it('passes over a plan that cannot serve twenty questions', () => {
  const made = papers(10, ({ kind }, plan) => plan?.id !== 'shop' || kind === 'symbol');
  expect(made.map(paper => paper[30].wishes.on.plan.id)).toEqual(Array(10).fill('house'));
});

it('refuses to make a short paper', () => {
  expect(() => papers(1, (_, plan) => !plan)).toThrow('No practice plan');
  expect(() => papers(1, ({ id }) => id !== 'ampacity-derating')).toThrow('question 8');
});
