import { PAPER_LENGTH, TOPICS } from '../../src/modules/bank';
import type { Question } from '../../src/modules/bank';
import { sumOf } from '../../src/modules/lists';
import type { Skill } from '../../src/modules/course';
import type { Random } from '../../src/modules/random';
import { memberAsked } from './standIns';
import { between } from './traits';
import type { Traits } from './traits';

/** Fades exponentially. Time is counted in days. */
interface Trace {
  strength: number;
  halfLife: number;
  at: number;
}

interface Knowledge {
  skill: Skill;
  background: number;
  ease: number;
  traces: Map<string, Trace>;
  primedUntil: number;
}

/** The part of a lesson on one member that reaches the skill's other members. */
const TRANSFER = { calc: 0.5, wiring: 0.5, recall: 0.25, picture: 0.15, symbol: 0.15 };
const EASE = { calc: 0.6, wiring: 0.6, recall: 1, picture: 1, symbol: 1 };
const NOTE_DOSE = 0.5;
/** Someone who recognises the key does not work the question out again. */
const RECOGNISED_DOSE = 0.5;
const PRIMED_DAYS = 0.5 / 24;
const OUTSIDE_COURSE = 0.05;
const GUESS = 0.25;

const retention = (trace: Trace, time: number) => 2 ** ((trace.at - time) / trace.halfLife);
const strengthOf = (trace: Trace | undefined, time: number) =>
  trace ? trace.strength * retention(trace, time) : 0;

/** Learns and forgets fact by fact, by a rule that shares nothing with the coach's. */
export function createCandidate(skills: readonly Skill[], traits: Traits, random: Random) {
  const blank = (): Trace => ({ strength: 0, halfLife: traits.halfLife, at: 0 });
  const bent = new Map(TOPICS.map(topic => [topic, between(random, 0.5, 1.5)]));
  const all = skills.map((skill): Knowledge => {
    const leaning = (bent.get(skill.topic) ?? 1) * between(random, 0.5, 1.5);
    return {
      skill,
      background: Math.min(0.95, traits.background * leaning),
      ease: EASE[skill.kind] * between(random, 0.75, 1.25),
      traces: new Map(skill.members.map(member => [member, blank()])),
      primedUntil: -1,
    };
  });
  const bySkill = new Map(all.map(one => [one.skill.id, one]));
  const keys = new Map<string, Trace>();

  function knowledgeOf(skill = '') {
    const knowledge = bySkill.get(skill);
    if (!knowledge) throw new Error(`There is no skill called ${skill}`);
    return knowledge;
  }

  function shareKnown({ background, traces }: Knowledge, time: number) {
    const learnt = sumOf([...traces.values()], trace => strengthOf(trace, time)) / traces.size;
    return background + (1 - background) * learnt;
  }

  /** The more that had been forgotten, the longer it lasts when learnt again. */
  function reinforce(trace: Trace, uptake: number, dose: number, time: number) {
    const kept = retention(trace, time);
    if (trace.strength) trace.halfLife *= 1 + traits.spacingGain * dose * (1 - kept);
    trace.strength = 1 - (1 - trace.strength * kept) * (1 - uptake * dose);
    trace.at = time;
  }

  function learn(knowledge: Knowledge, doseFor: (member: string) => number, time: number) {
    const footing = Math.min(
      1,
      ...knowledge.skill.needs.map(need => shareKnown(knowledgeOf(need), time)),
    );
    const uptake = (traits.uptake * knowledge.ease * (1 + footing)) / 2;
    knowledge.traces.forEach((trace, member) => reinforce(trace, uptake, doseFor(member), time));
    knowledge.primedUntil = time + PRIMED_DAYS;
  }

  const chanceWith = (known: number) => known * (1 - traits.slip) + (1 - known) * GUESS;
  const chanceOnPaper = (one: Knowledge, time: number) =>
    chanceWith(shareKnown(one, time) * (1 - OUTSIDE_COURSE) + one.background * OUTSIDE_COURSE);

  return {
    readNote: (skill: string, time: number) => learn(knowledgeOf(skill), () => NOTE_DOSE, time),

    /** Answers, and then learns from the explanation. */
    answer(question: Question, time: number) {
      const knowledge = knowledgeOf(question.skill);
      const asked = memberAsked(question);
      const key = keys.get(question.stem) ?? blank();
      const recognises = random.chance(strengthOf(key, time));
      const knows =
        random.chance(knowledge.background) ||
        random.chance(strengthOf(knowledge.traces.get(asked), time)) ||
        (time < knowledge.primedUntil && random.chance(traits.priming));
      const isCorrect = recognises || random.chance(chanceWith(Number(knows)));

      const dose = recognises ? RECOGNISED_DOSE : 1;
      const transfer = TRANSFER[knowledge.skill.kind];
      learn(knowledge, member => (member === asked ? dose : dose * transfer), time);
      reinforce(key, traits.keyUptake, 1, time);
      keys.set(question.stem, key);
      const isLucky = isCorrect && !knows && !recognises;
      return { isCorrect, isUnsure: isLucky && random.chance(traits.candour) };
    },

    /** The mean score over all the papers that could be set at this time. */
    meanScore: (time: number) =>
      (PAPER_LENGTH * sumOf(all, one => one.skill.marks * chanceOnPaper(one, time))) /
      sumOf(skills, skill => skill.marks),

    /** The score on a real paper that tests the same skills as this one. It teaches nothing. */
    scoreOn: (paper: readonly Question[], time: number, luck: Random) =>
      paper.filter(({ skill }) => luck.chance(chanceOnPaper(knowledgeOf(skill), time))).length,
  };
}
