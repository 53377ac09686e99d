import { useDeferredValue, useState } from 'react';
import type { Question } from '../../modules/bank';
import { Card } from '../atoms';
import { ListRow, QuestionRow } from '../molecules';

interface Props {
  title: string;
  questions: readonly Question[];
  onOpen(questionId: string): void;
  /** Show only the title, until it is tapped. */
  isFolded?: boolean;
}

const FIRST_ROWS = 4;

/** A run's worth of questions in one card, or nothing when there are none. */
export function QuestionList({ title, questions, onOpen, isFolded }: Props) {
  const [isOpen, setIsOpen] = useState(!isFolded);
  // The rows below the fold wait until the screen has been painted.
  const drawn = useDeferredValue(questions.length, FIRST_ROWS);
  if (!questions.length) return null;
  if (!isOpen) {
    return (
      <Card flush>
        <ListRow testID="unfold" title={title} isFirst onPress={() => setIsOpen(true)} />
      </Card>
    );
  }
  return (
    <Card title={title} flush>
      {questions.slice(0, drawn).map(question => (
        <QuestionRow key={question.id} question={question} onOpen={onOpen} />
      ))}
    </Card>
  );
}
