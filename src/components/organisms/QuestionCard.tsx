import { memo } from 'react';
import { useWording } from '../../config';
import type { PlanSheet, PlanView, Question } from '../../modules/bank';
import type { Figure } from '../../modules/course';
import { stressPolarity } from '../../modules/text';
import { Artwork, Card, Prose } from '../atoms';
import { FigureFrame, FramedFigure } from '../molecules';
import { PlanArt } from './PlanArt';

interface Props {
  question: Question;
  /** The plan that the question is on, if any. */
  sheet?: PlanSheet;
  onEnlarge(figure: Figure): void;
  onOpenPlan(view: PlanView): void;
}

/** The stem, with its figure or its part of the wiring plan. */
export const QuestionCard = memo(({ question, sheet, onEnlarge, onOpenPlan }: Props) => {
  const wording = useWording().question;
  const { stem, stemImage: image, stemImageAlt: alt = wording.figure, plan } = question;
  return (
    <Card>
      <Prose testID="stem" text={stressPolarity(stem)} kind="stem" />
      {plan && sheet && (
        <FigureFrame
          testID="figure"
          alt={sheet.description}
          action={wording.openPlan}
          onPress={() => onOpenPlan(plan)}
        >
          {image ? (
            <Artwork image={image} />
          ) : (
            <PlanArt sheet={sheet} view={plan} frame={plan.focus} seen={plan.focus} />
          )}
        </FigureFrame>
      )}
      {!plan && image !== undefined && (
        <FramedFigure testID="figure" figure={{ image, alt }} onEnlarge={onEnlarge} />
      )}
    </Card>
  );
});
