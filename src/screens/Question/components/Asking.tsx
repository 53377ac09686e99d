import { ActionButton, GlyphButton, Meter } from '../../../components/atoms';
import { Announcement, QuestionChips, Verdict } from '../../../components/molecules';
import { Choices, QuestionCard } from '../../../components/organisms';
import { Frame } from '../../../components/templates';
import { useWording } from '../../../config';
import { useBookmark, useGo, usePlanSheet } from '../../../hooks';
import type { OpenRun } from '../../../hooks';
import { imagesOf, isDrawing, LABELS } from '../../../modules/bank';
import { layout } from '../../../theme';
import { useTurns } from '../hooks/useTurns';
import { Feedback } from './Feedback';
import { NewSkill } from './NewSkill';
import { Stage } from './Stage';

export function Asking(open: OpenRun) {
  const { session } = open.run;
  const total = open.questions.length;
  const wording = useWording().question;
  const go = useGo();
  const { index, question, answer, isLast, choose, next, quit, newSkill, closeNote } =
    useTurns(open);
  const bookmark = useBookmark(question.id);
  const sheet = usePlanSheet(question.plan?.sheet);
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
        turn={index}
        upcoming={open.questions
          .slice(index + 1, index + 2)
          .flatMap(imagesOf)
          .filter(image => !isDrawing(image))}
        explanation={answer && <Feedback question={question} answer={answer} />}
      >
        <QuestionChips question={question} />
        <QuestionCard
          question={question}
          sheet={sheet}
          onEnlarge={go.toFigure}
          onOpenPlan={go.toPlan}
        />
        <Choices
          question={question}
          chosen={answer?.chosen}
          stage={answer ? 'graded' : 'open'}
          onChoose={choose}
          onEnlarge={go.toFigure}
        />
      </Stage>
    </Frame>
  );
}
