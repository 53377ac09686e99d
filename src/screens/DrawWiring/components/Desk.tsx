import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  ActionButton,
  Card,
  GlyphButton,
  Meter,
  TapShield,
  Words,
} from '../../../components/atoms';
import { FramedFigure, PinnedNote } from '../../../components/molecules';
import { ScrollPage } from '../../../components/templates';
import { useWording } from '../../../config';
import { useGo } from '../../../hooks';
import { useExercise } from '../hooks/useExercise';
import type { Task } from '../hooks/useExercise';
import { Board } from './Board';

/** On a shorter screen the board comes first, or it would open out of sight. */
const ROOM_FOR_BOTH = 740;

export function Desk({ onAnother, ...task }: Task & { onAnother(): void }) {
  const { language, trainer: wording } = useWording();
  const go = useGo();
  const { view, reply, circuit, stepsDone, ...act } = useExercise(task);
  const singleLine = useMemo(() => task.trainer.singleLineFigure(circuit), [task.trainer, circuit]);
  const isTall = useWindowDimensions().height >= ROOM_FOR_BOTH;
  const given = (
    <Card title={wording.singleLine} dense>
      <FramedFigure figure={singleLine} onEnlarge={go.toFigure} />
    </Card>
  );
  const step = view.steps[stepsDone];
  const heading = step
    ? `${wording.step(stepsDone + 1, view.steps.length)}  ${step.title}`
    : wording.finished;

  return (
    <ScrollPage
      title={task.level.name[language]}
      onBack={go.back}
      underBar={<Meter share={stepsDone / view.steps.length} height={4} />}
      overFooter={
        <PinnedNote spoken={reply.text} tone={reply.tone} title={heading}>
          <Words testID="reply">{reply.text}</Words>
        </PinnedNote>
      }
      footer={
        step ? (
          <>
            <GlyphButton
              testID="undo"
              icon="undo"
              name={wording.undo}
              disabled={!act.canUndo}
              onPress={act.undo}
            />
            <ActionButton
              testID="hint"
              label={wording.hint}
              icon="bulb"
              look="quiet"
              pill
              onPress={act.hint}
            />
            <ActionButton
              testID="check"
              label={wording.check}
              look="lime"
              pill
              grow
              onPress={act.check}
            />
          </>
        ) : (
          <>
            <ActionButton
              testID="another"
              label={wording.another}
              look="soft"
              grow
              onPress={onAnother}
            />
            <TapShield />
          </>
        )
      }
    >
      {isTall && given}
      <Board
        view={view}
        picked={reply.picked}
        hinted={reply.hinted}
        onTerminal={act.tapTerminal}
        onSwitch={act.tapSwitch}
      />
      {!isTall && given}
    </ScrollPage>
  );
}
