import { LABELS } from '../../../modules/bank';
import type { Choice, Label, Question } from '../../../modules/bank';
import { gradedState } from '../../molecules';
import type { ChoiceState } from '../../molecules';

export interface Judged extends Choice {
  shownAs: Label;
  state: ChoiceState;
  isChosen: boolean;
}

/** The choices in the order that they are explained: the chosen one, the key, then the rest. */
export function judgedChoices(question: Question, chosen?: Label): Judged[] {
  const turn = ({ label }: Choice) => [chosen, question.correct, label].indexOf(label);
  return question.choices
    .map((choice, at) => ({
      ...choice,
      shownAs: LABELS[at] ?? choice.label,
      state: gradedState(choice.label, question.correct, chosen),
      isChosen: choice.label === chosen,
    }))
    .sort((a, b) => turn(a) - turn(b));
}
