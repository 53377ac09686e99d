import { ActionButton, Panel, Words } from '../../components/atoms';
import { QuestionList, ScoreCard } from '../../components/organisms';
import { ScrollPage, WaitingPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useLearner, useRun, useStartMade } from '../../hooks';
import { todaysGoal } from '../../modules/coach';
import { outcomeOf } from '../../modules/exam';
import type { ScreenProps } from '../../navigation/routes';

/** The end of any run that is not a paper: no score and no verdict. */
export function Summary({ route }: ScreenProps<'Summary'>) {
  const { coach, common, result } = useWording();
  const go = useGo();
  const startMade = useStartMade();
  const { remaining } = todaysGoal(useLearner());
  const open = useRun(route.params.sessionId);
  if (!open) return <WaitingPage onBack={go.back} />;

  const { mode, subject } = open.run.session;
  const total = open.questions.length;
  const { correct, wrong } = outcomeOf(open.run, open.questions);
  const headline = mode === 'review' || mode === 'drillReview' ? result.corrected : result.correct;

  return (
    <ScrollPage
      title={result.summary}
      onBack={go.back}
      footer={
        <>
          <ActionButton
            testID="home"
            label={common.home}
            look={subject && remaining ? 'outlined' : 'primary'}
            grow
            onPress={() => go.toTab('Home')}
          />
          {subject !== undefined && (
            <ActionButton
              testID="again"
              label={result.again}
              look={remaining ? 'primary' : 'outlined'}
              grow
              onPress={() => startMade({ mode, subject }, { how: 'replace' })}
            />
          )}
        </>
      }
    >
      <ScoreCard
        below={
          <Panel tone={remaining ? undefined : 'correct'}>
            <Words bold centred>
              {remaining ? coach.toGo(remaining) : coach.done}
            </Words>
          </Panel>
        }
        ring={{
          share: correct.length / (total || 1),
          value: String(correct.length),
          caption: `/ ${total}`,
        }}
      >
        <Words testID="summary" kind="cardTitle" heading={2}>
          {headline(correct.length, total)}
        </Words>
        <Words ink="secondary">{wrong.length ? result.comesBack : result.allRight}</Words>
      </ScoreCard>
      <QuestionList title={result.wrong(wrong.length)} questions={wrong} onOpen={go.toQuestion} />
    </ScrollPage>
  );
}
