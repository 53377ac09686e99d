import { memo } from 'react';
import { View } from 'react-native';
import { useWording } from '../../config';
import { LABELS } from '../../modules/bank';
import type { Choice, Label } from '../../modules/bank';
import type { Figure } from '../../modules/course';
import { plainText } from '../../modules/text';
import { layout, radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Artwork, GlyphButton, Prose, Tappable } from '../atoms';
import { LabelBadge } from './LabelBadge';
import type { ChoiceState } from './LabelBadge';
import { Verdict } from './Verdict';

interface Props {
  choice: Choice;
  index: number;
  state: ChoiceState;
  /** The question is graded: nothing can be chosen, and pictures are named. */
  isLocked: boolean;
  /** It can be changed until the paper is handed in. */
  isDraft?: boolean;
  onChoose(label: Label): void;
  onEnlarge(figure: Figure): void;
}

export const ChoiceButton = memo(
  ({ choice, index, state, isLocked, isDraft, onChoose, onEnlarge }: Props) => {
    const styles = useStyles();
    const { question } = useWording();
    const { text, image, imageAlt: alt = '' } = choice;
    const label = LABELS[index] ?? choice.label;
    const name = isLocked ? choice.name : undefined;
    const graded = state === 'correct' || state === 'wrong' ? state : undefined;
    const verdict = graded && (
      <Verdict isCorrect={graded === 'correct'} small style={[styles.tab, styles[graded]]} />
    );
    const control = {
      testID: `choice-${index}`,
      disabled: isLocked,
      onPress: () => onChoose(choice.label),
      'aria-label': [label, plainText(text), name ?? alt, graded && question[graded]]
        .filter(Boolean)
        .join(' '),
      ...(isDraft && ({ role: 'radio', 'aria-checked': state === 'marked' } as const)),
    };

    if (!image) {
      return (
        <Tappable {...control} style={[styles.choice, styles.worded, styles[state]]}>
          <LabelBadge label={label} state={state} />
          <Prose text={text} kind="stem" fill />
          {verdict}
        </Tappable>
      );
    }
    return (
      <View style={styles.half}>
        <Tappable {...control} style={[styles.choice, styles.pictured, styles[state]]}>
          <View style={[layout.row, styles.pictureHead]}>
            <LabelBadge label={label} state={state} />
          </View>
          <View style={styles.picture}>
            <Artwork image={image} />
          </View>
          {text !== '' && <Prose text={text} />}
          {name !== undefined && <Prose text={name} kind="caption" bold />}
          {verdict}
        </Tappable>
        <View style={styles.enlarge}>
          <GlyphButton
            testID={`enlarge-${index}`}
            icon="enlarge"
            name={question.enlargeChoice(label)}
            bare
            onPress={() => onEnlarge({ image, alt })}
          />
        </View>
      </View>
    );
  },
);

const useStyles = themedStyles(({ surface, ink, mark }) => {
  // The second point of outline is a shadow, so that grading moves no text.
  const outlined = (borderColor: string, backgroundColor: string) => ({
    borderColor,
    backgroundColor,
    boxShadow: `0 0 0 1px ${borderColor}`,
  });
  return {
    choice: { borderRadius: radius.button, borderWidth: 1 },
    worded: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
    open: { borderColor: mark.control, backgroundColor: surface.card },
    marked: outlined(ink.heading, surface.info),
    correct: outlined(ink.correct, surface.correct),
    wrong: outlined(ink.wrong, surface.wrong),
    tab: {
      position: 'absolute',
      top: -8,
      right: space.m,
      paddingHorizontal: 6,
      borderRadius: radius.pill,
    },
    half: { width: '40%', flexGrow: 1 },
    pictured: {
      flexGrow: 1,
      justifyContent: 'flex-start',
      gap: space.xs,
      padding: 6,
      paddingTop: 0,
    },
    pictureHead: { minHeight: TOUCH_TARGET - space.xs, paddingTop: space.xs },
    picture: { borderRadius: radius.box, overflow: 'hidden' },
    enlarge: { position: 'absolute', top: 2, right: 0 },
  };
});
