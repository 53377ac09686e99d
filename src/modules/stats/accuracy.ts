import { TOPICS } from '../bank';
import type { Question, TopicId } from '../bank';
import type { Skill } from '../course';
import { percent } from '../exam';
import { sumOf } from '../lists';
import type { Progress } from '../records';

export interface Tally {
  answered: number;
  correct: number;
  /** Undefined until something is answered: that is not 0%. */
  percent?: number;
}

interface Count {
  topic: TopicId;
  answered: number;
  correct: number;
}

function tally(counts: Count[]): Tally {
  const answered = sumOf(counts, count => count.answered);
  const correct = sumOf(counts, count => count.correct);
  return { answered, correct, percent: answered ? percent(correct, answered) : undefined };
}

const accuracy = (counts: Count[]) => ({
  overall: tally(counts),
  topics: TOPICS.map(topic => ({ topic, ...tally(counts.filter(one => one.topic === topic)) })),
  /** How many of the questions, or skills, have been answered at all. */
  met: counts.filter(count => count.answered).length,
});

export type Accuracy = ReturnType<typeof accuracy>;

export const bankAccuracy = (statuses: Progress['statuses'], questions: readonly Question[]) =>
  accuracy(
    questions.map(({ id, topic }) => ({
      topic,
      answered: statuses[id]?.timesAnswered ?? 0,
      correct: statuses[id]?.timesCorrect ?? 0,
    })),
  );

export const drillAccuracy = (statuses: Progress['skills'], skills: readonly Skill[]) =>
  accuracy(
    skills.map(({ id, topic }) => ({
      topic,
      answered: statuses[id]?.drillAnswered ?? 0,
      correct: statuses[id]?.drillCorrect ?? 0,
    })),
  );
