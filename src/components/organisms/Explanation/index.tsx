import { StyleSheet, View } from 'react-native';
import { useWording } from '../../../config';
import { splitExplanation } from '../../../modules/bank';
import type { Label, Question } from '../../../modules/bank';
import type { Figure } from '../../../modules/course';
import { layout, space } from '../../../theme';
import { ActionButton, Panel, Prose, Words } from '../../atoms';
import type { ActionProps } from '../../atoms';
import { FramedFigure, LabelBadge, Working } from '../../molecules';
import { AnswerStrip } from './AnswerStrip';
import { judgedChoices } from './judged';
import type { Judged } from './judged';

interface ExplanationLinks {
  onEnlarge(figure: Figure): void;
  onOpenNote(skill: string): void;
  onTrySimilar(question: Question): void;
  onOpenSteps(question: Question): void;
}

interface Props extends ExplanationLinks {
  question: Question;
  chosen?: Label;
  /** The 自信なし button, where it applies. */
  unsure?: ActionProps;
}

function Reason({ choice: { shownAs, state, name, reason } }: { choice: Judged }) {
  if (!reason) return null;
  return (
    <View style={styles.reason}>
      <LabelBadge label={shownAs} state={state} />
      <Prose text={name ? `**${name}**\n${reason}` : reason} kind="explanation" fill />
    </View>
  );
}

export function Explanation({ question, chosen, unsure, ...links }: Props) {
  const wording = useWording().explanation;
  const {
    explanationImage: image,
    explanationImageAlt: alt = wording.figure,
    skill,
    source,
  } = question;
  const { point, working, remember } = splitExplanation(question.explanation);
  const choices = judgedChoices(question, chosen);
  // A drill's point can be the key's own reason, which need not be read twice.
  const explained = choices.filter(({ reason }) => reason && reason !== point);
  const others = explained.filter(choice => !choice.isChosen);
  const reasonOf = (choice: Judged) => <Reason key={choice.label} choice={choice} />;

  return (
    <View testID="explanation" style={layout.loose}>
      <View style={layout.wrap}>
        <AnswerStrip choices={choices} />
        {unsure && <ActionButton {...unsure} />}
      </View>
      {explained.filter(choice => choice.isChosen).map(reasonOf)}
      <Prose text={point} kind="explanation" bold={remember !== undefined} />
      <Working title={wording.working} steps={working} />
      {image !== undefined && <FramedFigure figure={{ image, alt }} onEnlarge={links.onEnlarge} />}
      {question.wiring !== undefined && (
        <ActionButton
          testID="open-steps"
          label={wording.steps}
          icon="wiring"
          look="soft"
          onPress={() => links.onOpenSteps(question)}
        />
      )}
      {remember !== undefined && (
        <Panel tone="caution" title={wording.remember}>
          <Prose text={remember} kind="explanation" />
        </Panel>
      )}
      {others.length > 0 && (
        <Words kind="caption" bold ink="muted">
          {chosen ? wording.otherChoices : wording.eachChoice}
        </Words>
      )}
      {others.map(reasonOf)}
      {source !== undefined && (
        <Words kind="caption" ink="muted">
          {wording.source(source)}
        </Words>
      )}
      {skill !== undefined && (
        <View style={layout.wrap}>
          <ActionButton
            testID="open-note"
            label={wording.note}
            icon="book"
            look="quiet"
            grow
            onPress={() => links.onOpenNote(skill)}
          />
          <ActionButton
            testID="try-similar"
            label={wording.similar}
            icon="repeat"
            look="quiet"
            grow
            onPress={() => links.onTrySimilar(question)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ reason: { flexDirection: 'row', gap: space.s } });
