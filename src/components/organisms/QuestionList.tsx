import { useState } from 'react';
import type { Question } from '../../modules/bank';
import { Card, useIsPainted } from '../atoms';
import { ListRow, QuestionRow } from '../molecules';

interface Props {
  title: string;
  questions: readonly Question[];
  onOpen(questionId: string): void;
  /** Show only the title, until it is tapped. */
  isFolded?: boolean;
}

const ROWS_IN_VIEW = 2;

/** A run's worth of questions in one card, or nothing when there are none. */
export function QuestionList({ title, questions, onOpen, isFolded }: Props) {
  const [isOpen, setIsOpen] = useState(!isFolded);
  const drawn = useIsPainted() ? questions : questions.slice(0, ROWS_IN_VIEW);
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
      {drawn.map(question => (
        <QuestionRow key={question.id} question={question} onOpen={onOpen} />
      ))}
    </Card>
  );
}
