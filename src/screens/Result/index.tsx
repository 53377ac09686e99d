import { ActionButton, AfterPaint, Card, Chip, Panel, Words } from '../../components/atoms';
import { FactRow, MeterRow } from '../../components/molecules';
import { QuestionList, ScoreCard } from '../../components/organisms';
import { ScrollPage, WaitingPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useProgress, useRun } from '../../hooks';
import { PAPER_LENGTH } from '../../modules/bank';
import {
  isPass,
  isStillWrong,
  outcomeOf,
  PASS_MARK,
  PASS_PERCENT,
  percent,
  SITTING_MS,
} from '../../modules/exam';
import type { ScreenProps } from '../../navigation/routes';

export function Result({ route }: ScreenProps<'Result'>) {
  const { sessionId } = route.params;
  const { common, result, topics } = useWording();
  const go = useGo();
  const open = useRun(sessionId);
  const progress = useProgress(all => all);
  if (!open) return <WaitingPage onBack={go.back} />;

  const { examNo, score = 0, sheet, finishedAt } = open.run.session;
  const { correct, wrong, blank, topics: topicScores } = outcomeOf(open.run, open.questions);
  const stillWrong = wrong.map(({ id }) => id).filter(id => isStillWrong(progress, id));
  const seconds = sheet && Math.round((SITTING_MS - sheet.remainingMs) / 1000);
  const onOpen = (questionId: string) => go.push('QuestionDetail', { questionId, sessionId });

  return (
    <ScrollPage
      title={result.title(common.paper(examNo))}
      onBack={go.back}
      footer={
        <>
          <ActionButton
            testID="home"
            label={common.home}
            look={stillWrong.length ? 'outlined' : 'primary'}
            grow
            onPress={() => go.toTab('Home')}
          />
          {stillWrong.length > 0 && (
            <ActionButton
              testID="review-wrong"
              label={result.reviewNow}
              grow
              onPress={() =>
                go.start({ mode: examNo ? 'review' : 'drillReview', questions: stillWrong })
              }
            />
          )}
        </>
      }
    >
      <ScoreCard
        testID="score"
        ring={{ share: score / PAPER_LENGTH, value: String(score), caption: ` / ${PAPER_LENGTH} ` }}
        below={
          <>
            {seconds !== undefined && (
              <FactRow
                testID="time-taken"
                label={result.timeTaken}
                value={result.duration(Math.floor(seconds / 60), seconds % 60)}
              />
            )}
            <Panel tone="info">
              <Words kind="caption" ink="secondary">
                {result.reference(PASS_MARK, PASS_PERCENT)}
              </Words>
            </Panel>
          </>
        }
      >
        <Words kind="score">{percent(score, PAPER_LENGTH)}%</Words>
        <Chip
          label={isPass(score) ? result.pass : result.fail}
          tone={isPass(score) ? 'correct' : 'wrong'}
        />
        {!isPass(score) && <Words bold>{result.shortBy(PASS_MARK - score)}</Words>}
        <Words kind="caption" ink="muted">
          {finishedAt && common.date(new Date(finishedAt))}
        </Words>
      </ScoreCard>
      <Card title={result.byTopic} testID="topic-scores">
        {topicScores.map(one => (
          <MeterRow
            key={one.topic}
            label={topics[one.topic]}
            value={`${one.correct} / ${one.total}`}
            share={one.correct / one.total}
          />
        ))}
      </Card>
      <QuestionList title={result.wrong(wrong.length)} questions={wrong} onOpen={onOpen} />
      <AfterPaint>
        <QuestionList title={result.blank(blank.length)} questions={blank} onOpen={onOpen} />
        {/* A timed sitting showed no explanations, so its right answers are worth opening too. */}
        {sheet && (
          <QuestionList
            title={result.right(correct.length)}
            questions={correct}
            onOpen={onOpen}
            isFolded
          />
        )}
      </AfterPaint>
    </ScrollPage>
  );
}
