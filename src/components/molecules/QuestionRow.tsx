import { createContext, memo, useContext } from 'react';
import { useWording } from '../../config';
import type { Question } from '../../modules/bank';
import type { Skill } from '../../modules/course';
import { plainText } from '../../modules/text';
import { ListRow } from './ListRow';
import { QuestionChips } from './QuestionChips';

interface Props {
  question: Question;
  onOpen(questionId: string): void;
  isFirst?: boolean;
}

/** Stems such as 「①で示すものは。」 read alike, so a row also names its skill. */
export const KnownSkills = createContext<readonly Skill[]>([]);

export const QuestionRow = memo(({ question, onOpen, isFirst }: Props) => {
  const skill = useContext(KnownSkills).find(({ id }) => id === question.skill);
  const { language } = useWording();
  return (
    <ListRow
      testID={`question-row-${question.id}`}
      title={plainText(question.stem).replace(/\n/g, '')}
      hint={skill?.name[language]}
      isExcerpt
      isFirst={isFirst}
      onPress={() => onOpen(question.id)}
    >
      <QuestionChips question={question} />
    </ListRow>
  );
});
