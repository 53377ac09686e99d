import { useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import {
  ActionButton,
  Card,
  GlyphButton,
  Meter,
  Panel,
  TapShield,
  Words,
} from '../../../components/atoms';
import { Announcement, FramedFigure } from '../../../components/molecules';
import { ScrollPage } from '../../../components/templates';
import { useWording } from '../../../config';
import { useGo } from '../../../hooks';
import { useExercise } from '../hooks/useExercise';
import type { Task } from '../hooks/useExercise';
import { Board } from './Board';

/** A long reply scrolls, rather than taking more of the screen than this from the drawing. */
const REPLY_SHARE = 0.2;
/** On a shorter screen the board comes first, or it would open out of sight. */
const ROOM_FOR_BOTH = 740;

export function Desk({ onAnother, ...task }: Task & { onAnother(): void }) {
  const { language, trainer: wording } = useWording();
  const go = useGo();
  const { view, reply, circuit, stepsDone, ...act } = useExercise(task);
  const singleLine = useMemo(() => task.trainer.singleLineFigure(circuit), [task.trainer, circuit]);
  const { height } = useWindowDimensions();
  const maxHeight = height * REPLY_SHARE;
  const isTall = height >= ROOM_FOR_BOTH;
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
        <Announcement text={reply.text} style={styles.reply}>
          <ScrollView tabIndex={0} style={{ maxHeight }}>
            <Panel tone={reply.tone} title={heading}>
              <Words testID="reply">{reply.text}</Words>
            </Panel>
          </ScrollView>
        </Announcement>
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

const styles = StyleSheet.create({ reply: { width: '100%' } });
