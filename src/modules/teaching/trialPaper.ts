import { FIRST_PLAN_QUESTION, PAPER_LENGTH } from '../bank';
import type { Question } from '../bank';
import { rankedBy, sumOf } from '../lists';
import { topicOfSlot } from '../course';
import type { Skill } from '../course';
import type { Generator, Wishes } from '../drills';
import type { Plan } from '../plan';
import type { Random } from '../random';

interface Sources {
  skills: readonly Skill[];
  generator: Pick<Generator, 'question'>;
  plans: readonly Plan[];
  random: Random;
}

/** The questions that show one thing to be identified. */
const PHOTO_SLOTS = [16, 17, 18];
/** Questions 31–40 and 41–50 each have their own skills. */
const BLOCK_LENGTH = 10;
const FITTING_ROUNDS = 12;

const isSurvey = (skill: Skill) => skill.id.startsWith('survey-');
const groupOf = (skill: Skill) => (isSurvey(skill) ? 'survey' : skill.kind);

const askedAt = (slot: number, skills: readonly Skill[]) =>
  skills.filter(skill => skill.topic === topicOfSlot(slot) && skill.slots.includes(slot));

/** A shuffle in which each skill's chance of coming first is in proportion to its weight. */
const byLot = (skills: Skill[], weight: (skill: Skill) => number, random: Random) =>
  rankedBy(skills, skill => random.fraction() ** (1 / weight(skill)));

function firstServed(
  candidates: Skill[],
  paper: Question[],
  wishesFor: (skill: Skill) => Wishes,
  { generator, random }: Sources,
) {
  for (const skill of candidates) {
    if (paper.some(question => question.skill === skill.id)) continue;
    const question = generator.question(skill, random, wishesFor(skill));
    if (question) return { skill, question };
  }
  return undefined;
}

/**
 * How often a skill is asked at one slot. Its marks are shared among its slots by proportional
 * fitting, until every slot holds about one question.
 */
function fitFrequencies(skills: readonly Skill[]) {
  const pulls = new Map<number, number>();
  const pull = (slot: number) => pulls.get(slot) ?? 1;
  const frequencyAt = (slot: number, { marks, slots, topic }: Skill) =>
    (marks * pull(slot)) / sumOf(slots, one => (topicOfSlot(one) === topic ? pull(one) : 0));

  const rivals = Array.from({ length: FIRST_PLAN_QUESTION - 1 }, (_, at) =>
    askedAt(at + 1, skills),
  );
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    rivals.forEach((some, at) => {
      const slot = at + 1;
      pulls.set(slot, pull(slot) / sumOf(some, skill => frequencyAt(slot, skill)));
    });
  }
  return frequencyAt;
}

function generalQuestions(sources: Sources): Question[] {
  const { skills, random } = sources;
  const frequencyAt = fitFrequencies(skills);
  const paper: Question[] = [];
  for (let slot = 1; slot < FIRST_PLAN_QUESTION; slot++) {
    const candidates = byLot(askedAt(slot, skills), one => frequencyAt(slot, one), random);
    const wishesFor = ({ members }: Skill) =>
      PHOTO_SLOTS.includes(slot)
        ? { members: random.shuffle(members.filter(member => member.startsWith('pic_'))) }
        : {};
    const served = firstServed(candidates, paper, wishesFor, sources);
    if (!served) throw new Error(`No skill can serve question ${slot}`);
    paper.push(served.question);
  }
  return paper;
}

/**
 * Systematic sampling: the skills lie end to end, each as long as its marks, and ten evenly spaced
 * points pick from them. Each is drawn at its real frequency, and neighbours fill their quota.
 */
function sampleBlock(row: Skill[], offset: number): Skill[] {
  const spacing = sumOf(row, skill => skill.marks) / BLOCK_LENGTH;
  let end = offset;
  return row.filter(skill => {
    const start = end;
    end += skill.marks / spacing;
    return Math.floor(end) > Math.floor(start);
  });
}

/** The skills of questions 31–50, in order. */
function drawPlanSkills({ skills, random }: Sources): Skill[] {
  const group = (slot: number, name: ReturnType<typeof groupOf>) =>
    askedAt(slot, skills).filter(skill => groupOf(skill) === name);
  // The 複線図 skills meet where the blocks join, so one offset gives four or five of them in all.
  const offset = random.fraction();
  const first = [
    ...random.shuffle(group(FIRST_PLAN_QUESTION, 'symbol')),
    ...random.shuffle(group(FIRST_PLAN_QUESTION, 'recall')),
    ...group(FIRST_PLAN_QUESTION, 'wiring'),
  ];
  const second = [
    ...rankedBy(group(PAPER_LENGTH, 'wiring'), skill => skill.marks),
    ...random.shuffle(group(PAPER_LENGTH, 'picture')),
    ...random.shuffle(group(PAPER_LENGTH, 'survey')),
  ];
  const earliness = (skill: Skill) => (isSurvey(skill) ? -Math.min(...skill.slots) : 0);
  return [first, second].flatMap(row =>
    rankedBy(random.shuffle(sampleBlock(row, offset)), earliness),
  );
}

/** Filled from the end, so that the surveys stay last whichever skills give way. */
function planQuestions(plan: Plan, sources: Sources): Question[] | undefined {
  const { skills, random } = sources;
  const drawn = drawPlanSkills(sources);
  const paper: Question[] = [];
  let takesSurvey = true;
  for (let slot = PAPER_LENGTH; slot >= FIRST_PLAN_QUESTION; slot--) {
    const callout = slot - FIRST_PLAN_QUESTION + 1;
    const wanted = drawn.slice(callout - 1, callout);
    const spare = askedAt(slot, skills).filter(skill => !drawn.includes(skill));
    const likeFirst = rankedBy(
      byLot(spare, skill => skill.marks, random),
      skill => Number(wanted.map(groupOf).includes(groupOf(skill))),
    );
    const candidates = [...wanted, ...likeFirst].filter(skill => takesSurvey || !isSurvey(skill));
    const served = firstServed(candidates, paper, () => ({ on: { plan, callout } }), sources);
    if (!served) return undefined;
    paper.unshift(served.question);
    takesSurvey = isSurvey(served.skill);
  }
  return paper;
}

/** 実力テスト: a fresh paper of 50 questions, with 31–50 on one practice plan. */
export function trialPaper(sources: Sources): Question[] {
  for (const plan of sources.random.shuffle(sources.plans)) {
    const onPlan = planQuestions(plan, sources);
    if (onPlan) return [...generalQuestions(sources), ...onPlan];
  }
  throw new Error('No practice plan can serve questions 31 to 50');
}
