import { useState } from 'react';
import { ActionButton, AfterPaint, Card, Words } from '../../components/atoms';
import { FactRow, MeterRow } from '../../components/molecules';
import { Dialog, SittingList } from '../../components/organisms';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useMadeRun, useProgress } from '../../hooks';
import { PAPER_LENGTH } from '../../modules/bank';
import { byTopic, PASS_MARK, SITTING_MINUTES, standingOf } from '../../modules/exam';
import type { ScreenProps } from '../../navigation/routes';

export function ExamStart({ route }: ScreenProps<'ExamStart'>) {
  const { examNo } = route.params;
  const { bank } = useServices();
  const { common, examStart, result, topics } = useWording();
  const go = useGo();
  const { unfinished, sittings, answered } = standingOf(
    useProgress(all => all),
    examNo,
  );
  const startTrial = useMadeRun({ mode: 'trial' }, !examNo && !unfinished);
  const [asking, setAsking] = useState<{ isTimed: boolean }>();
  // A 実力テスト has the same topics in the same slots as any exam.
  const paper = bank.paper(examNo ?? 1);
  const timedHint = examStart.timedHint(SITTING_MINUTES);

  function start(isTimed: boolean) {
    setAsking(undefined);
    if (examNo) go.start({ mode: 'exam', examNo, isTimed, questions: paper });
    else startTrial();
  }
  const askToStart = (isTimed: boolean) => (unfinished ? setAsking({ isTimed }) : start(isTimed));

  return (
    <ScrollPage
      title={common.paper(examNo)}
      onBack={go.back}
      footer={
        <>
          <ActionButton
            testID={examNo ? 'start-new' : 'start-timed'}
            label={examNo ? examStart.startNew : examStart.startTrial}
            look={unfinished ? 'outlined' : 'primary'}
            grow
            onPress={() => askToStart(!examNo)}
          />
          {unfinished && (
            <ActionButton
              testID="resume"
              label={examStart.resume}
              grow
              onPress={() => go.toRun(unfinished.session)}
            />
          )}
        </>
      }
    >
      <Card title={examStart.terms(PAPER_LENGTH, PASS_MARK)}>
        <Words ink="secondary">
          {examNo ? examStart.practiceHint : `${examStart.trialHint}\n${timedHint}`}
        </Words>
        {unfinished && (
          <MeterRow
            label={examStart.unfinished(
              unfinished.session.sheet ? examStart.timed : examStart.practice,
            )}
            value={`${answered} / ${PAPER_LENGTH}`}
            share={answered / PAPER_LENGTH}
          />
        )}
      </Card>
      {examNo && (
        <Card title={examStart.timed}>
          <Words ink="secondary">{timedHint}</Words>
          <ActionButton
            testID="start-timed"
            label={examStart.startTimed}
            icon="clock"
            look="quiet"
            onPress={() => askToStart(true)}
          />
        </Card>
      )}
      <Card title={examStart.breakdown} dense>
        {byTopic(paper).map(({ topic, questions }) => (
          <FactRow key={topic} label={topics[topic]} value={common.questions(questions.length)} />
        ))}
      </Card>
      <AfterPaint>
        <SittingList
          title={result.past}
          sittings={sittings}
          onOpen={go.toResult}
          onOpenAll={() => go.push('PastResults', { papers: [examNo] })}
        />
      </AfterPaint>
      {asking && (
        <Dialog
          icon="repeat"
          title={examStart.discardTitle}
          text={examStart.discardText(answered)}
          confirm={examStart.discard}
          isDestructive
          onCancel={() => setAsking(undefined)}
          onConfirm={() => start(asking.isTimed)}
        />
      )}
    </ScrollPage>
  );
}
