import { TOPICS } from '../bank';
import type { BankQuestion, Question } from '../bank';
import { planRun } from '../coach';
import type { Focus } from '../coach';
import type { Skill } from '../course';
import type { Generator } from '../drills';
import type { RunKind } from '../exam';
import type { Plan } from '../plan';
import type { Random } from '../random';
import { learnerOf } from '../records';
import type { Progress } from '../records';
import { LEVELS, trainerQuestions } from '../trainer';
import { studyRun } from './studyRun';
import { trialPaper } from './trialPaper';

export interface Occasion {
  progress: Progress;
  bank: readonly BankQuestion[];
  now: Date;
  random: Random;
  /** For a single question: the one that it should resemble. */
  like?: Question;
}

type Makings = Occasion & { skills: readonly Skill[]; generator: Generator; plans: Plan[] };

export const DRILL_LENGTH = 10;
/** A 複線図 takes minutes, so the trainer's run is one question of each kind. */
const TRAINER_LENGTH = 5;
const FOCUSES: readonly Focus[] = ['today', 'weakest', 'noCalculation', ...TOPICS];

/** Bank questions already answered: the wrong ones, then those longest unseen. */
function metQuestions({ progress: { statuses }, bank }: Occasion) {
  return bank
    .flatMap(question => {
      const status = statuses[question.id];
      return status
        ? {
            question,
            isRight: Number(status.lastResult === 'correct'),
            at: Date.parse(status.updatedAt),
          }
        : [];
    })
    .sort((a, b) => a.isRight - b.isRight || a.at - b.at)
    .map(({ question }) => question);
}

export function questionsFor({ mode, subject }: RunKind, makings: Makings): Question[] {
  const { skills, generator, plans, progress, now, random, like } = makings;
  switch (mode) {
    case 'trial':
      return trialPaper({ skills, generator, plans, random });
    case 'trainer':
      return LEVELS.filter(({ id }) => id === subject).flatMap(level =>
        trainerQuestions(level, TRAINER_LENGTH, random),
      );
    case 'study': {
      const focus = FOCUSES.find(one => one === subject) ?? 'today';
      return studyRun(planRun(learnerOf(progress, skills, now), focus), {
        generator,
        met: metQuestions(makings),
        random,
      });
    }
    default:
      return skills
        .filter(({ id }) => id === (like?.skill ?? subject))
        .flatMap(skill =>
          generator.drill(skill, like ? 1 : DRILL_LENGTH, random, { beside: like && [like] }),
        );
  }
}
