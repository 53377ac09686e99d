import { useRef, useState } from 'react';
import { View } from 'react-native';
import { ActionButton, AfterPaint, Card, Chip, GlyphButton } from '../../../components/atoms';
import { Announcement, QuestionChips, Verdict } from '../../../components/molecules';
import { Choices, Explanation, QuestionCard } from '../../../components/organisms';
import { ScrollPage } from '../../../components/templates';
import { useWording } from '../../../config';
import { useServices } from '../../../context';
import {
  useBookmark,
  useExplanationLinks,
  useGo,
  useQuestionCard,
  useUnsure,
} from '../../../hooks';
import type { Label } from '../../../modules/bank';
import { answerQuestion, startRun, TRY_AGAIN } from '../../../modules/exam';
import type { RunRequest } from '../../../modules/exam';
import type { Run, StoredQuestion } from '../../../modules/records';
import { layout } from '../../../theme';

interface Props extends StoredQuestion {
  /** The run from whose result this was opened. */
  from?: Run;
}

export function Detail({ question, lastChosen, from }: Props) {
  const { bank, records } = useServices();
  const { question: wording, explanation } = useWording();
  const go = useGo();
  const links = useExplanationLinks();
  const bookmark = useBookmark(question.id);
  const card = useQuestionCard(question);
  const [answeredIn, setAnsweredIn] = useState<string>();
  const unsure = useUnsure(question, answeredIn ?? from?.session.id);
  const hasAnswered = useRef(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const isGraded = isRevealed || lastChosen !== undefined;
  const isCorrect = lastChosen === question.correct;
  const chosenInRun = from?.answers[question.id]?.chosen;
  const alone: RunRequest = { mode: 'single', subject: TRY_AGAIN, questions: [question.id] };

  function answerHere(chosen: Label) {
    // Each call begins a run of its own, so the run's guard against a double tap does not apply.
    if (hasAnswered.current) return;
    hasAnswered.current = true;
    const session = records.perform(startRun(alone))?.sessions?.at(-1);
    if (session) records.perform(answerQuestion(session.id, { question, chosen }, bank.exists));
    setAnsweredIn(session?.id);
  }

  return (
    <ScrollPage
      title={wording.detail}
      onBack={go.back}
      action={<GlyphButton {...bookmark} />}
      footer={
        isGraded ? (
          <ActionButton
            testID="try-again"
            label={wording.tryAgain}
            icon="repeat"
            grow
            onPress={() => go.start(alone)}
          />
        ) : (
          <ActionButton
            testID="reveal"
            label={wording.reveal}
            look="outlined"
            grow
            onPress={() => setIsRevealed(true)}
          />
        )
      }
    >
      <QuestionChips question={question} />
      <QuestionCard {...card} />
      <Announcement text={answeredIn && wording.verdict(isCorrect, question.correct)}>
        <View testID="last-answer" style={layout.wrap}>
          <Chip label={lastChosen ? wording.lastAnswer(lastChosen) : wording.unanswered} />
          {lastChosen && <Verdict testID="verdict" isCorrect={isCorrect} small />}
          {chosenInRun && chosenInRun !== lastChosen && (
            <Chip label={wording.sittingAnswer(chosenInRun)} />
          )}
        </View>
      </Announcement>
      <Choices
        question={question}
        chosen={lastChosen}
        stage={isGraded ? 'graded' : 'open'}
        onChoose={answerHere}
        onEnlarge={go.toFigure}
      />
      {isGraded && (
        <AfterPaint>
          <Card title={explanation.title}>
            <Explanation
              question={question}
              chosen={lastChosen}
              unsure={isCorrect ? unsure : undefined}
              {...links}
            />
          </Card>
        </AfterPaint>
      )}
    </ScrollPage>
  );
}
