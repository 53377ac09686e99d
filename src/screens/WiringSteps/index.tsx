import { useMemo, useState } from 'react';
import { ActionButton, Meter, Prose, Words } from '../../components/atoms';
import { FramedFigure, PinnedNote } from '../../components/molecules';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useKeys, useStoredQuestion, useTeaching } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';

export function WiringSteps({ route }: ScreenProps<'WiringSteps'>) {
  const { question: wording, trainer } = useWording();
  const go = useGo();
  const teaching = useTeaching();
  const wiring = useStoredQuestion(route.params.questionId)?.question.wiring;
  const steps = useMemo(
    () => (teaching && wiring ? teaching.trainer.wiringSteps(wiring) : []),
    [teaching, wiring],
  );
  const [at, setAt] = useState(0);
  const step = steps[at];
  const isLast = at >= steps.length - 1;
  const next = isLast ? go.back : () => setAt(at + 1);
  useKeys({ enter: next });

  return (
    <ScrollPage
      title={trainer.steps}
      onBack={go.back}
      underBar={<Meter share={(at + 1) / (steps.length || 1)} height={4} />}
      overFooter={
        step && (
          <PinnedNote title={step.title} spoken={step.title}>
            <Prose text={step.text} kind="explanation" />
          </PinnedNote>
        )
      }
      footer={
        <>
          <ActionButton
            testID="previous"
            label={trainer.previous}
            look="outlined"
            pill
            disabled={at === 0}
            onPress={() => setAt(at - 1)}
          />
          <Words testID="step" kind="cell">
            {step && trainer.step(at + 1, steps.length)}
          </Words>
          <ActionButton
            testID="next"
            label={isLast ? trainer.close : wording.next}
            look="lime"
            pill
            onPress={next}
          />
        </>
      }
    >
      {step && <FramedFigure testID="figure" figure={step.figure} onEnlarge={go.toFigure} />}
    </ScrollPage>
  );
}
