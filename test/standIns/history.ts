import { millisecondsInDay } from 'date-fns/constants';
import { EXAM_NUMBERS, PAPER_LENGTH } from '../../src/modules/bank';
import type { Bank, Question } from '../../src/modules/bank';
import { answerQuestion, startRun } from '../../src/modules/exam';
import type { RunKind } from '../../src/modules/exam';
import { createRandom } from '../../src/modules/random';
import { applyChange, NO_PROGRESS, toggleBookmark } from '../../src/modules/records';
import type { Action, Change, RecordRepository } from '../../src/modules/records';
import type { CourseSource } from '../../src/modules/teaching';

interface Wanted {
  answers: number;
  /** The chance that an answer is right. */
  accuracy: number;
  until: Date;
}

const ANSWERS_A_DAY = 60;
const CHANGES_A_TRANSACTION = 500;

/** Replaces the records with months of exams and drills, made by the app's own rules. */
export async function writeHistory(
  repository: RecordRepository,
  bank: Bank,
  course: CourseSource,
  wanted: Wanted,
) {
  const teaching = await course.load();
  const random = createRandom(wanted.answers);
  let progress = NO_PROGRESS;
  let changes: Change[] = [{ wipe: true }];
  let left = wanted.answers;
  let ids = 0;
  const now = () =>
    new Date(wanted.until.getTime() - millisecondsInDay * (1 + left / ANSWERS_A_DAY));

  function perform(action: Action) {
    const change =
      action(progress, { now: now(), newId: () => String(++ids).padStart(36, '0') }) ?? {};
    progress = applyChange(progress, change);
    changes.push(change);
    return change;
  }

  function sit(kind: RunKind, offered: Question[]) {
    const questions = offered.slice(0, left);
    const sessionId = perform(startRun({ ...kind, questions })).sessions?.at(-1)?.id ?? '';
    for (const question of questions) {
      const wrong = question.choices.filter(({ label }) => label !== question.correct);
      const chosen = random.chance(wanted.accuracy) ? question.correct : random.pick(wrong).label;
      perform(answerQuestion(sessionId, { question, chosen }, bank.exists));
      if (random.chance(0.01)) perform(toggleBookmark(question.id));
      left--;
    }
  }

  /** Each skill's drill is made once, and its questions are then stored again under new ids. */
  const drills = new Map<string, Question[]>();
  function drillOn(subject: string) {
    const occasion = { progress, bank: bank.questions, now: now(), random };
    const made = drills.get(subject) ?? teaching.questionsFor({ mode: 'drill', subject }, occasion);
    drills.set(subject, made);
    return made.map(question => ({ ...question, id: `${question.id}-${left}` }));
  }

  while (left > 0) {
    const examNo = random.pick(EXAM_NUMBERS);
    const subject = random.pick(course.skills).id;
    if (left >= PAPER_LENGTH && random.chance(1 / 6))
      sit({ mode: 'exam', examNo }, bank.paper(examNo));
    else sit({ mode: 'drill', subject }, drillOn(subject));
    progress = { ...progress, runs: {}, drillAnswers: {} };

    if (!left || changes.length >= CHANGES_A_TRANSACTION) {
      await repository.save(changes, () => false);
      changes = [];
    }
  }
}
