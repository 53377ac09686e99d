import hash from '@emotion/hash';
import { isBankQuestion } from '../bank';
import type { Question } from '../bank';
import { createRandom } from '../random';
import type { Session } from '../records';

/**
 * A study run shuffles a bank question's choices, the same way each time that run is opened.
 * Each choice keeps the bank's label for grading; the screen labels them by their place.
 */
export function asShown(question: Question, { id, mode }: Pick<Session, 'id' | 'mode'>): Question {
  if (mode !== 'study' || question.ordered || !isBankQuestion(question)) return question;
  const random = createRandom(parseInt(hash(id + question.id), 36));
  return { ...question, choices: random.shuffle(question.choices) };
}

export function questionAt(questions: readonly Question[], index: number): Question {
  const question = questions[index];
  if (!question) throw new RangeError(`The run has no question at ${index}`);
  return question;
}
