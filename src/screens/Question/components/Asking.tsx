import { ActionButton, GlyphButton, Meter } from '../../../components/atoms';
import { Announcement, Verdict } from '../../../components/molecules';
import { Frame } from '../../../components/templates';
import { useWording } from '../../../config';
import { useBookmark } from '../../../hooks';
import type { OpenRun } from '../../../hooks';
import { LABELS } from '../../../modules/bank';
import { layout } from '../../../theme';
import { useTurns } from '../hooks/useTurns';
import { Feedback } from './Feedback';
import { NewSkill } from './NewSkill';
import { Stage } from './Stage';

export function Asking(open: OpenRun) {
  const { session } = open.run;
  const total = open.questions.length;
  const wording = useWording().question;
  const { index, question, answer, isLast, choose, next, quit, newSkill, closeNote } =
    useTurns(open);
  const bookmark = useBookmark(question.id);
  const keyLabel =
    LABELS[question.choices.findIndex(({ label }) => label === question.correct)] ?? '';
  const lastLabel = session.mode === 'single' ? wording.done : wording.finish;

  if (newSkill) return <NewSkill skill={newSkill} onQuit={quit} onDone={closeNote} />;
  return (
    <Frame
      title={`${index + 1} / ${total}`}
      titleID="progress"
      action={<GlyphButton {...bookmark} />}
      underBar={<Meter share={(index + 1) / total} height={4} />}
      footer={
        <>
          <ActionButton testID="quit" label={wording.quit} look="outlined" pill onPress={quit} />
          <Announcement
            text={answer && wording.verdict(answer.isCorrect, keyLabel)}
            style={layout.fill}
          >
            {answer && <Verdict testID="verdict" isCorrect={answer.isCorrect} />}
          </Announcement>
          <ActionButton
            testID="next"
            label={isLast ? lastLabel : wording.next}
            trailingIcon="arrow"
            look="lime"
            pill
            disabled={!answer}
            onPress={next}
          />
        </>
      }
    >
      <Stage
        questions={open.questions}
        turn={index}
        chosen={answer?.chosen}
        onChoose={choose}
        explanation={answer && <Feedback question={question} answer={answer} />}
      />
    </Frame>
  );
}
