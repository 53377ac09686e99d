import { StyleSheet, View } from 'react-native';
import { useWording } from '../../config';
import type { Label, Question } from '../../modules/bank';
import type { Figure } from '../../modules/course';
import { ChoiceButton, gradedState } from '../molecules';
import type { ChoiceState } from '../molecules';

interface Props {
  question: Question;
  chosen?: Label;
  /** Open: a tap answers. Draft: a tap marks, and can be changed. Graded: the key is shown. */
  stage: 'open' | 'draft' | 'graded';
  onChoose(label: Label): void;
  onEnlarge(figure: Figure): void;
}

export function Choices({ question, chosen, stage, ...events }: Props) {
  const wording = useWording().question;

  function stateOf(label: Label): ChoiceState {
    if (stage === 'graded') return gradedState(label, question.correct, chosen);
    return label === chosen ? 'marked' : 'open';
  }

  return (
    <View
      {...(stage === 'draft' && { role: 'radiogroup', 'aria-label': wording.choices })}
      style={[styles.list, question.choices.every(choice => choice.image) && styles.grid]}
    >
      {question.choices.map((choice, index) => (
        <ChoiceButton
          key={index}
          choice={choice}
          index={index}
          state={stateOf(choice.label)}
          isLocked={stage === 'graded'}
          isDraft={stage === 'draft'}
          {...events}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
