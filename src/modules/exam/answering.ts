import type { Question } from '../bank';
import { doubt } from '../coach';
import { withAnswers } from '../records';
import type { Action, Progress } from '../records';
import { grade } from './grading';
import type { Reply } from './grading';
import { finished, isUnfinished, nextIndex } from './runs';
import type { Exists } from './runs';

/** The answer, its counters and the session's place, or its end and score, as one change. */
export const answerQuestion =
  (sessionId: string, reply: Reply, exists: Exists): Action =>
  (progress, moment) => {
    const run = progress.runs[sessionId];
    const { id } = reply.question;
    if (!isUnfinished(run) || run.answers[id] || !run.session.questionIds.includes(id))
      return undefined;

    const graded = grade(progress, run.session, [reply], moment);
    const after = withAnswers(run, graded.answers);
    const currentIndex = nextIndex(after, exists);
    const isLast = currentIndex === run.session.questionIds.length;
    const session = isLast ? finished(after, exists, moment.now) : { ...run.session, currentIndex };
    return { ...graded, sessions: [session] };
  };

/** The coach can take back only a skill's latest answer, and only a right one. */
export function canMarkUnsure({ runs, skills }: Progress, sessionId: string, question: Question) {
  const answer = runs[sessionId]?.answers[question.id];
  const latest = skills[question.skill ?? '']?.memory.answeredAt;
  return !!answer?.isCorrect && !answer.isUnsure && latest === Date.parse(answer.answeredAt);
}

/** 自信なし: only the coach hears of it. The score and the review set stay as they are. */
export const markUnsure =
  (sessionId: string, question: Question): Action =>
  (progress, { now }) => {
    const answer = progress.runs[sessionId]?.answers[question.id];
    const status = progress.skills[question.skill ?? ''];
    if (!answer || !status || !canMarkUnsure(progress, sessionId, question)) return undefined;
    return {
      answers: [{ ...answer, isUnsure: true }],
      skills: [{ ...status, memory: doubt(status.memory, question, now) }],
    };
  };
