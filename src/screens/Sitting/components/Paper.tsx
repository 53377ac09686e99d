import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton, GlyphButton, Meter, TapShield } from '../../../components/atoms';
import { Choices, Dialog, QuestionCard } from '../../../components/organisms';
import { ScrollPage } from '../../../components/templates';
import { useWording } from '../../../config';
import { useBookmark, useGo, useKeys, usePlanSheet } from '../../../hooks';
import { LABELS } from '../../../modules/bank';
import type { Label } from '../../../modules/bank';
import { layout } from '../../../theme';
import { useAnswerSheet } from '../hooks/useAnswerSheet';
import type { OpenSitting } from '../hooks/useAnswerSheet';
import { FlagSwitch } from './FlagSwitch';
import { Overview } from './Overview';
import { TimeLeft } from './TimeLeft';

export function Paper(open: OpenSitting) {
  const { questions, sheet } = open;
  const { sitting, question: wording } = useWording();
  const go = useGo();
  const { index, question, remainingMs, edit, moveTo, finish } = useAnswerSheet(open);
  const [isOverview, setIsOverview] = useState(false);
  const [isHandingIn, setIsHandingIn] = useState(false);
  const plan = usePlanSheet(question.plan?.sheet);
  const bookmark = useBookmark(question.id);
  const blanks = questions.filter(({ id }) => !sheet.marks[id]).length;

  const mark = (label?: Label) => label && edit({ mark: { questionId: question.id, label } });
  const next = () => (index + 1 < questions.length ? moveTo(index + 1) : setIsOverview(true));
  function show(at: number) {
    moveTo(at);
    setIsOverview(false);
  }
  function quit() {
    edit();
    go.quit(open.run.session);
  }

  useKeys({
    back: isOverview ? () => show(index) : quit,
    ...(!isOverview && !isHandingIn && { enter: next, choice: at => mark(LABELS[at]) }),
  });

  const handIn = { testID: 'hand-in', label: sitting.handIn, onPress: () => setIsHandingIn(true) };
  const paging = (
    <>
      <ActionButton testID="quit" label={wording.quit} look="outlined" pill onPress={quit} />
      <GlyphButton
        testID="overview"
        icon="grid"
        name={sitting.overview}
        onPress={() => setIsOverview(true)}
      />
      <View style={layout.row}>
        <GlyphButton
          testID="previous"
          icon="back"
          name={sitting.previous}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <ActionButton
          testID="next"
          label={wording.next}

          look="lime"
          pill
          onPress={next}
        />
        <TapShield key={index} />
      </View>
    </>
  );

  return (
    <ScrollPage
      title={isOverview ? sitting.overview : `${index + 1} / ${questions.length}`}
      titleID="progress"
      pageKey={isOverview ? 'overview' : question.id}
      leading={<TimeLeft remainingMs={remainingMs} />}
      action={!isOverview && <ActionButton {...handIn} look="quiet" />}
      underBar={<Meter share={1 - blanks / questions.length} height={4} />}
      footer={
        isOverview ? (
          <>
            <ActionButton
              testID="back"
              label={sitting.backToQuestion}
              look="outlined"
              grow
              onPress={() => show(index)}
            />
            <ActionButton {...handIn} grow />
          </>
        ) : (
          paging
        )
      }
    >
      {isOverview ? (
        <Overview
          questions={questions}
          sheet={sheet}
          blanks={blanks}
          current={index}
          onOpen={show}
        />
      ) : (
        <>
          <View style={layout.between}>
            <FlagSwitch
              isOn={sheet.flagged.includes(question.id)}
              onPress={() => edit({ toggleFlag: question.id })}
            />
            <GlyphButton {...bookmark} />
          </View>
          <QuestionCard
            question={question}
            sheet={plan}
            onEnlarge={go.toFigure}
            onOpenPlan={go.toPlan}
          />
          <Choices
            question={question}
            chosen={sheet.marks[question.id]}
            stage="draft"
            onChoose={mark}
            onEnlarge={go.toFigure}
          />
        </>
      )}
      <TapShield key={`${isOverview} ${isHandingIn}`} />
      {isHandingIn && (
        <Dialog
          icon={blanks ? 'alert' : 'page'}
          title={sitting.handInTitle}
          text={sitting.handInText(blanks)}
          confirm={sitting.handIn}
          onCancel={() => setIsHandingIn(false)}
          onConfirm={finish}
        />
      )}
    </ScrollPage>
  );
}
