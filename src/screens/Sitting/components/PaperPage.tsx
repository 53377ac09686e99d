import { memo } from 'react';
import { View } from 'react-native';
import { GlyphButton, Scroller } from '../../../components/atoms';
import { Choices, QuestionCard } from '../../../components/organisms';
import { useBookmark, useQuestionCard } from '../../../hooks';
import type { Label, Question } from '../../../modules/bank';
import { layout } from '../../../theme';
import { FlagSwitch } from './FlagSwitch';

interface Props {
  question: Question;
  mark?: Label;
  isFlagged: boolean;
  onMark(label: Label): void;
  onFlag(): void;
}

export const PaperPage = memo(({ question, mark, isFlagged, onMark, onFlag }: Props) => {
  const card = useQuestionCard(question);
  const bookmark = useBookmark(question.id);
  return (
    <Scroller>
      <View style={layout.between}>
        <FlagSwitch isOn={isFlagged} onPress={onFlag} />
        <GlyphButton {...bookmark} />
      </View>
      <QuestionCard {...card} />
      <Choices
        question={question}
        chosen={mark}
        stage="draft"
        onChoose={onMark}
        onEnlarge={card.onEnlarge}
      />
    </Scroller>
  );
});
