import { millisecondsInDay } from 'date-fns/constants';
import { isBankQuestion } from '../../src/modules/bank';
import type { BankQuestion, Question } from '../../src/modules/bank';
import { doubt, observe, RUN_LENGTH } from '../../src/modules/coach';
import { rankedBy } from '../../src/modules/lists';
import type { Learner } from '../../src/modules/coach';
import type { Skill } from '../../src/modules/course';
import { createRandom } from '../../src/modules/random';
import type { Random } from '../../src/modules/random';
import { createCandidate } from './candidate';
import type { Method } from './methods';
import { standInCourse } from './standIns';
import { drawTraits } from './traits';

const FIRST_DAY = new Date(2027, 0, 4).getTime();
const MINUTE = 1 / 24 / 60;
/** The two train rides of a day. */
const MORNING = 8 / 24;
const EVENING = 19 / 24;

const dateAt = (time: number) => new Date(FIRST_DAY + time * millisecondsInDay);

/**
 * One candidate's study by one method, without end, told evening by evening. A seed gives the same
 * person, days and daily amount under every method, and each reads a skill's note once.
 */
export function* career(skills: readonly Skill[], method: Method, seed: number, draw = drawTraits) {
  const random = createRandom(seed);
  const calendar = createRandom(random.int(0, 2 ** 30));
  const traits = draw(random);
  const candidate = createCandidate(skills, traits, random);
  const course = standInCourse(skills, random);

  const statuses: Learner['statuses'] = {};
  /** Whether each was last answered rightly, least recently seen first. */
  const results = new Map<BankQuestion, boolean>();
  let lot: ReturnType<Method> = { questions: [] };
  let time = 0;
  let answers = 0;
  let answeredToday = 0;
  const now = () => dateAt(time);
  const learner = (): Learner => ({ skills, statuses, now: now(), answeredToday });

  function nextQuestion(): Question {
    const [question, ...questions] = lot.questions;
    if (question) {
      lot = { ...lot, questions };
      return question;
    }
    const met = rankedBy([...results.keys()], one => Number(!results.get(one)));
    lot = method({ ...course, learner: learner(), met, random });
    return nextQuestion();
  }

  function answer(question: Question) {
    const { skill = '' } = question;
    const { isTrial } = lot;
    const before = statuses[skill]?.memory;
    const isFromBank = isBankQuestion(question);
    const isOnPaper = isTrial || isFromBank;

    if (!before && !isOnPaper) candidate.readNote(skill, time);
    const { isCorrect, isUnsure } = candidate.answer(question, time);
    if (!before && isOnPaper) candidate.readNote(skill, time);

    const isRepeat = isFromBank && results.delete(question);
    if (isFromBank) results.set(question, isCorrect);
    const memory = observe(before, { question, isCorrect, isRepeat, isTrial, at: now() });
    statuses[skill] = { memory: isUnsure ? doubt(memory, question, now()) : memory };
  }

  function sit(start: number, runs: number) {
    time = start;
    for (let left = runs * RUN_LENGTH; left > 0; left--) {
      answer(nextQuestion());
      time += MINUTE;
      answers++;
      answeredToday++;
    }
  }

  for (let day = 0; ; day++) {
    if (calendar.chance(traits.daysMissed)) continue;
    answeredToday = 0;
    sit(day + MORNING, Math.ceil(traits.runsADay / 2));
    sit(day + EVENING, Math.floor(traits.runsADay / 2));
    yield {
      answers,
      /** What the coach would be shown, and the truth, on a later morning. */
      after(days: number) {
        const morning = day + days + MORNING;
        return {
          learner: { skills, statuses, now: dateAt(morning), answeredToday: 0 },
          meanScore: candidate.meanScore(morning),
          scoreOn: (paper: Question[], luck: Random) => candidate.scoreOn(paper, morning, luck),
        };
      },
    };
  }
}
