import { isBankQuestion, isGeneratedId } from '../bank';
import type { Label, Question } from '../bank';
import { dayOf } from '../clock';
import { observe } from '../coach';
import type {
  Answer,
  Change,
  LastAnswer,
  Moment,
  Progress,
  QuestionStatus,
  Session,
  SkillStatus,
} from '../records';

export interface Reply {
  question: Question;
  chosen: Label;
}

/** Runs that only ever hold questions which the candidate has had in front of them before. */
const REVISITS: readonly Session['mode'][] = ['drillReview', 'drillBookmarks'];
export const TRY_AGAIN = 'again';

const isRight = ({ question, chosen }: Reply) => chosen === question.correct;

const lastAnswer = (reply: Reply, now: Date): LastAnswer => ({
  questionId: reply.question.id,
  lastResult: isRight(reply) ? 'correct' : 'wrong',
  lastChosen: reply.chosen,
  updatedAt: now.toISOString(),
});

function statusAfter({ statuses }: Progress, reply: Reply, now: Date): QuestionStatus {
  const { timesAnswered = 0, timesCorrect = 0 } = statuses[reply.question.id] ?? {};
  return {
    ...lastAnswer(reply, now),
    timesAnswered: timesAnswered + 1,
    timesCorrect: timesCorrect + Number(isRight(reply)),
  };
}

/** A finished paper has shown its keys, those of its blanks too. */
const isSeen = ({ statuses, sittings }: Progress, question: Question) =>
  isBankQuestion(question) &&
  (question.id in statuses || sittings.some(({ examNo }) => examNo === question.examNo));

function skillsAfter(
  progress: Progress,
  session: Session,
  replies: Reply[],
  at: Date,
): SkillStatus[] {
  const isRevisit = REVISITS.includes(session.mode) || session.subject === TRY_AGAIN;
  const isTrial = session.mode === 'trial';
  const changed = new Map<string, SkillStatus>();
  for (const reply of replies) {
    const { question } = reply;
    const { id, skill } = question;
    if (!skill) continue;
    const before = changed.get(skill) ?? progress.skills[skill];
    const isDrill = isGeneratedId(id);
    const isCorrect = isRight(reply);
    const isRepeat = isRevisit || isSeen(progress, question);
    changed.set(skill, {
      skill,
      drillAnswered: (before?.drillAnswered ?? 0) + Number(isDrill),
      drillCorrect: (before?.drillCorrect ?? 0) + Number(isDrill && isCorrect),
      memory: observe(before?.memory, { question, isCorrect, isRepeat, isTrial, at }),
    });
  }
  return [...changed.values()];
}

/** Every row that answers touch, whatever the mode, but for the session's own. */
export function grade(
  progress: Progress,
  session: Session,
  replies: Reply[],
  { now, newId }: Moment,
) {
  const day = dayOf(now);
  const isDrill = ({ question }: Reply) => isGeneratedId(question.id);
  return {
    answers: replies.map((reply): Answer => ({
      id: newId(),
      sessionId: session.id,
      questionId: reply.question.id,
      chosen: reply.chosen,
      isCorrect: isRight(reply),
      isUnsure: false,
      answeredAt: now.toISOString(),
    })),
    statuses: replies
      .filter(reply => !isDrill(reply))
      .map(reply => statusAfter(progress, reply, now)),
    generatedStatuses: replies.filter(isDrill).map(reply => lastAnswer(reply, now)),
    skills: skillsAfter(progress, session, replies, now),
    days: replies.length
      ? [{ day, answered: (progress.days[day]?.answered ?? 0) + replies.length }]
      : [],
  } satisfies Change;
}
