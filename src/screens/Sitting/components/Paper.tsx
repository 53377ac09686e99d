import { useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ActionButton, GlyphButton, Meter, Scroller, TapShield } from '../../../components/atoms';
import { Deck, Dialog } from '../../../components/organisms';
import { Frame } from '../../../components/templates';
import { useWording } from '../../../config';
import { useGo, useKeys } from '../../../hooks';
import { LABELS } from '../../../modules/bank';
import type { Label } from '../../../modules/bank';
import { questionAt } from '../../../modules/exam';
import { layout } from '../../../theme';
import { useAnswerSheet } from '../hooks/useAnswerSheet';
import type { OpenSitting } from '../hooks/useAnswerSheet';
import { Overview } from './Overview';
import { PaperPage } from './PaperPage';
import { TimeLeft } from './TimeLeft';

export function Paper(open: OpenSitting) {
  const { questions, sheet } = open;
  const { sitting, question: wording } = useWording();
  const go = useGo();
  const { index, question, remainingMs, edit, moveTo, finish } = useAnswerSheet(open);
  const [isOverview, setIsOverview] = useState(false);
  const [isHandingIn, setIsHandingIn] = useState(false);
  const blanks = questions.filter(({ id }) => !sheet.marks[id]).length;

  const mark = useLatestCallback(
    (label?: Label) => label && edit({ mark: { questionId: question.id, label } }),
  );
  const flag = useLatestCallback(() => edit({ toggleFlag: question.id }));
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

  function renderPage(at: number) {
    const shown = questionAt(questions, at);
    return (
      <PaperPage
        question={shown}
        mark={sheet.marks[shown.id]}
        isFlagged={sheet.flagged.includes(shown.id)}
        onMark={mark}
        onFlag={flag}
      />
    );
  }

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
        <ActionButton testID="next" label={wording.next} look="lime" pill onPress={next} />
        <TapShield key={index} />
      </View>
    </>
  );

  return (
    <Frame
      title={isOverview ? sitting.overview : `${index + 1} / ${questions.length}`}
      titleID="progress"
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
        <Scroller>
          <Overview
            questions={questions}
            sheet={sheet}
            blanks={blanks}
            current={index}
            onOpen={show}
          />
        </Scroller>
      ) : (
        <Deck at={index} count={questions.length} renderPage={renderPage} />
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
    </Frame>
  );
}
