import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../config';
import type { PlanSheet, PlanView, Question } from '../../modules/bank';
import type { Figure } from '../../modules/course';
import { stressPolarity } from '../../modules/text';
import { layout, space } from '../../theme';
import { Artwork, Card, Prose, Tappable, useIsOffstage } from '../atoms';
import { FigureFrame, FigureHint, FramedFigure } from '../molecules';
import { PlanArt } from './PlanArt';

interface Props {
  question: Question;
  /** The plan that the question is on, if any. */
  sheet?: PlanSheet;
  onEnlarge(figure: Figure): void;
  onOpenPlan(view: PlanView, part?: 'notes' | 'board'): void;
}

const Stem = ({ text }: { text: string }) => (
  <View testID={useIsOffstage() ? undefined : 'stem'}>
    <Prose text={stressPolarity(text)} kind="stem" />
  </View>
);

/** The stem, with its figure or its part of the wiring plan. */
export const QuestionCard = memo(({ question, sheet, onEnlarge, onOpenPlan }: Props) => {
  const { question: wording, viewer } = useWording();
  const { stem, stemImage: image, stemImageAlt: alt = wording.figure, plan } = question;
  const ways = [
    { part: 'notes', icon: 'page', text: viewer.notes },
    { part: 'board', icon: 'wiring', text: viewer.board },
    { part: undefined, icon: 'enlarge', text: wording.openPlan },
  ] as const;

  return (
    <Card>
      <Stem text={stem} />
      {!plan && image !== undefined && (
        <FramedFigure testID="figure" figure={{ image, alt }} onEnlarge={onEnlarge} />
      )}
      {plan && sheet && (
        <View>
          <FigureFrame
            testID="figure"
            name={`${sheet.description} ${wording.openPlan}`}
            onPress={() => onOpenPlan(plan)}
          >
            {image ? (
              <Artwork image={image} />
            ) : (
              <PlanArt sheet={sheet} view={plan} frame={plan.focus} seen={plan.focus} />
            )}
          </FigureFrame>
          <View style={[layout.between, styles.ways]}>
            {ways.map(({ part, icon, text }) => (
              <Tappable
                key={icon}
                testID={`plan-${part ?? 'open'}`}
                onPress={() => onOpenPlan(plan, part)}
              >
                <FigureHint icon={icon} text={text} />
              </Tappable>
            ))}
          </View>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ ways: { marginTop: space.xs, marginBottom: -space.l } });
