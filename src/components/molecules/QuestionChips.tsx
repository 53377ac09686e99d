import { memo } from 'react';
import { View } from 'react-native';
import { useWording } from '../../config';
import { isBankQuestion } from '../../modules/bank';
import type { Question } from '../../modules/bank';
import { layout } from '../../theme';
import { Chip } from '../atoms';

/** A question's topic, and where it comes from. */
export const QuestionChips = memo(({ question }: { question: Question }) => {
  const { common, topics } = useWording();
  return (
    <View style={layout.chips}>
      <Chip label={topics[question.topic]} tone="info" />
      <Chip
        label={
          isBankQuestion(question)
            ? common.origin(question.examNo, question.number)
            : common.fromDrill
        }
      />
    </View>
  );
});
