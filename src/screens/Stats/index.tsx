import { ActionButton, AfterPaint, Card, GlyphButton, Words } from '../../components/atoms';
import { Message, MeterRow } from '../../components/molecules';
import { ScoreCard } from '../../components/organisms';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useProgress } from '../../hooks';
import { EXAM_NUMBERS } from '../../modules/bank';
import { bankAccuracy, drillAccuracy } from '../../modules/stats';
import { Coaching } from './components/Coaching';
import { Scores } from './components/Scores';
import { StudyCalendar } from './components/StudyCalendar';
import { TopicBars } from './components/TopicBars';

export function Stats() {
  const { bank, skills } = useServices();
  const { common, lists, result, settings, stats, tabs } = useWording();
  const go = useGo();
  const progress = useProgress(all => all);
  const { overall, topics, met } = bankAccuracy(progress.statuses, bank.questions);
  const drills = drillAccuracy(progress.skills, skills);
  const total = bank.questions.length;
  const hasTrials = progress.sittings.some(sitting => !sitting.examNo);
  const isEmpty = !met && !drills.met && !progress.sittings.length;

  return (
    <ScrollPage
      isTab
      title={tabs.Stats}
      action={
        <GlyphButton
          testID="open-settings"
          icon="sliders"
          name={settings.title}
          onPress={() => go.push('Settings')}
        />
      }
    >
      {isEmpty ? (
        <Message icon="chart" title={stats.empty} hint={stats.emptyHint}>
          <ActionButton label={lists.toExams} onPress={() => go.toTab('Home')} />
        </Message>
      ) : (
        <>
          <ScoreCard
            ring={{
              testID: 'overall-accuracy',
              share: (overall.percent ?? 0) / 100,
              value: overall.percent === undefined ? common.none : `${overall.percent}%`,
              caption: stats.accuracy,
            }}
            below={
              <MeterRow
                testID="questions-met"
                label={stats.met}
                value={`${met} / ${total}`}
                share={met / total}
              />
            }
          >
            <Words kind="cardTitle" heading={2}>
              {stats.overall}
            </Words>
            <Words ink="secondary">{stats.tally(overall.correct, overall.answered)}</Words>
          </ScoreCard>
          <Scores papers={[...EXAM_NUMBERS]} graphTitle={stats.trend} listTitle={result.past}>
            <Card title={stats.byTopic} testID="topic-bars">
              <TopicBars topics={topics} />
            </Card>
          </Scores>
          <AfterPaint>
            <Coaching />
            {hasTrials && (
              <Scores
                papers={[undefined]}
                graphTitle={stats.trialTrend}
                listTitle={stats.trialResults}
              />
            )}
            {drills.met > 0 && (
              <Card title={stats.drills} testID="drill-stats">
                <Words ink="secondary">
                  {result.correct(drills.overall.correct, drills.overall.answered)}
                </Words>
                <TopicBars topics={drills.topics} />
              </Card>
            )}
            <StudyCalendar days={progress.days} />
          </AfterPaint>
        </>
      )}
    </ScrollPage>
  );
}
