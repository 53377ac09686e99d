import { memo, useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Scroller } from '../../../components/atoms';
import { QuestionChips } from '../../../components/molecules';
import { Choices, QuestionCard } from '../../../components/organisms';
import { useQuestionCard } from '../../../hooks';
import type { Label, Question } from '../../../modules/bank';
import { space } from '../../../theme';

interface Props {
  question: Question;
  chosen?: Label;
  onChoose(label: Label): void;
  /** Once it is explained: the heights that the sheet covers and leaves, and the card that replaces it. */
  room?: { covered: number; left: number; inline?: ReactNode };
}

export const QuestionPage = memo(({ question, chosen, onChoose, room }: Props) => {
  const card = useQuestionCard(question);
  const animated = !useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const choices = useRef<View>(null);
  const isLifted = useRef(false);

  /** Clear of the sheet, or as far as keeps the first of them in view. */
  function liftChoices() {
    if (isLifted.current || !room) return;
    isLifted.current = true;
    choices.current?.measure((_x, top, _width, height) => {
      const clear = top + height + space.m - room.left;
      const y = room.inline ? clear : Math.min(clear, top - space.m);
      scroll.current?.scrollTo({ y: Math.max(0, y), animated });
    });
  }

  return (
    <Scroller ref={scroll}>
      <QuestionChips question={question} />
      <QuestionCard {...card} />
      <View ref={choices} collapsable={false}>
        <Choices
          question={question}
          chosen={chosen}
          stage={chosen ? 'graded' : 'open'}
          onChoose={onChoose}
          onEnlarge={card.onEnlarge}
        />
      </View>
      {room && (
        <View style={{ minHeight: room.covered }} onLayout={liftChoices}>
          {room.inline}
        </View>
      )}
    </Scroller>
  );
});
