import { fingerprint, generatedId, LABELS } from '../bank';
import type { Question } from '../bank';
import type { Course, Skill } from '../course';
import { rankedBy } from '../lists';
import { perObject } from '../memo';
import type { Plan } from '../plan';
import type { Random } from '../random';
import { compose } from './draft';
import { makersOf } from './makers';
import type { Maker } from './makers';
import { itemFinder } from './template';

export interface Wishes {
  /** Members to try first, most wanted first. */
  members?: readonly string[];
  /** Questions already in the run, none of which is repeated. */
  beside?: readonly Question[];
  /** Only a question on this plan, under this callout, will do. */
  on?: { plan: Plan; callout: number };
}

type Taught = Pick<Skill, 'id' | 'topic'>;

const THROWS_PER_MAKER = 12;
const CALLOUTS = 20;

const keptFingerprint = perObject(fingerprint);

/** The wanted members first; then those that the run has asked least, for their weight. */
function inTurn(makers: Maker[], { members = [], beside = [] }: Wishes, random: Random): Maker[] {
  const turn = ({ member, weight }: Maker) =>
    members.includes(member)
      ? members.indexOf(member) - members.length
      : (beside.filter(question => question.member === member).length + random.fraction()) / weight;
  return rankedBy(makers, maker => -turn(maker));
}

export function createGenerator(course: Pick<Course, 'lessons' | 'items' | 'plans'>) {
  const item = itemFinder(course.items);

  /** A fresh question on the skill, or undefined when the wishes leave none. */
  function question(skill: Taught, random: Random, wishes: Wishes = {}): Question | undefined {
    const lesson = course.lessons.find(one => one.skill === skill.id);
    const taken = new Set(wishes.beside?.map(keptFingerprint));
    const anyPlan = () =>
      skill.topic === 'diagram' && course.plans.length
        ? { plan: random.pick(course.plans), callout: random.int(1, CALLOUTS) }
        : {};

    for (const { member, make } of inTurn(lesson ? makersOf(lesson) : [], wishes, random)) {
      for (let attempt = 0; attempt < THROWS_PER_MAKER; attempt++) {
        const draft = make(random, { item, planOnly: !!wishes.on, ...(wishes.on ?? anyPlan()) });
        if (!draft || (wishes.on && !draft.plan)) continue;
        const identity = { id: '', topic: skill.topic, skill: skill.id, member };
        const made = compose(draft, identity, random.int(0, LABELS.length - 1));
        if (!taken.has(fingerprint(made))) return { ...made, id: generatedId(made) };
      }
    }
    return undefined;
  }

  /** Up to `count` different questions on the skill. */
  function drill(skill: Taught, count: number, random: Random, wishes: Wishes = {}): Question[] {
    const made: Question[] = [];
    for (let at = 0; at < count; at++) {
      const members = wishes.members?.slice(at, at + 1);
      const next = question(skill, random, {
        members,
        beside: [...(wishes.beside ?? []), ...made],
      });
      if (!next) break;
      made.push(next);
    }
    return made;
  }

  return { question, drill };
}

export type Generator = ReturnType<typeof createGenerator>;
