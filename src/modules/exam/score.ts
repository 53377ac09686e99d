import { PAPER_LENGTH, TOPICS } from '../bank';
import type { ExamNo, Question } from '../bank';
import type { Progress, Run } from '../records';
import { answeredCount, unfinishedRun } from './runs';

export const PASS_MARK = 30;

export const percent = (part: number, whole: number) => Math.round((100 * part) / whole);

export const PASS_PERCENT = percent(PASS_MARK, PAPER_LENGTH);

export const isPass = (score: number) => score >= PASS_MARK;

/** The topics that the questions cover, in the paper's order. */
export const byTopic = <Q extends Question>(questions: readonly Q[]) =>
  TOPICS.map(topic => ({ topic, questions: questions.filter(one => one.topic === topic) })).filter(
    group => group.questions.length,
  );

export function outcomeOf({ answers }: Run, questions: readonly Question[]) {
  const isCorrect = ({ id }: Question) => answers[id]?.isCorrect;
  return {
    correct: questions.filter(isCorrect),
    wrong: questions.filter(question => isCorrect(question) === false),
    blank: questions.filter(question => isCorrect(question) === undefined),
    topics: byTopic(questions).map(group => ({
      topic: group.topic,
      correct: group.questions.filter(isCorrect).length,
      total: group.questions.length,
    })),
  };
}

/** Where one mock exam stands or, with no number, the 実力テスト. */
export function standingOf(progress: Pick<Progress, 'runs' | 'sittings'>, examNo?: ExamNo) {
  const unfinished = unfinishedRun(progress, { mode: examNo ? 'exam' : 'trial', examNo });
  const sittings = progress.sittings.filter(sitting => sitting.examNo === examNo);
  const best = sittings.length ? Math.max(...sittings.map(({ score }) => score)) : undefined;
  const whenIdle = sittings.length ? PAPER_LENGTH : 0;
  return {
    unfinished,
    sittings,
    best,
    answered: unfinished ? answeredCount(unfinished) : whenIdle,
  };
}
