import { memo } from 'react';
import type { Question } from '../../modules/bank';
import { plainText } from '../../modules/text';
import { ListRow } from './ListRow';
import { QuestionChips } from './QuestionChips';

interface Props {
  question: Question;
  onOpen(questionId: string): void;
  isFirst?: boolean;
}

export const QuestionRow = memo(({ question, onOpen, isFirst }: Props) => (
  <ListRow
    testID={`question-row-${question.id}`}
    title={plainText(question.stem).replace(/\n/g, '')}
    isExcerpt
    isFirst={isFirst}
    onPress={() => onOpen(question.id)}
  >
    <QuestionChips question={question} />
  </ListRow>
));
