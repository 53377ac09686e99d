import { ActionButton, AfterPaint, Card, GlyphButton, Words } from '../../components/atoms';
import { Message } from '../../components/molecules';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useServices } from '../../context';
import { useGo, useProgress } from '../../hooks';
import { bankAccuracy, drillAccuracy } from '../../modules/stats';
import { Coaching } from './components/Coaching';
import { ExamStats } from './components/ExamStats';
import { Scores } from './components/Scores';
import { StudyCalendar } from './components/StudyCalendar';
import { TopicBars } from './components/TopicBars';

export function Stats() {
  const { bank, skills } = useServices();
  const { lists, result, settings, stats, tabs } = useWording();
  const go = useGo();
  const progress = useProgress(all => all);
  const exams = bankAccuracy(progress.statuses, bank.questions);
  const drills = drillAccuracy(progress.skills, skills);
  const hasExams = exams.met > 0 || progress.sittings.some(sitting => sitting.examNo);
  const hasTrials = progress.sittings.some(sitting => !sitting.examNo);
  const isEmpty = !hasExams && !hasTrials && !drills.met;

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
          {hasExams && <ExamStats accuracy={exams} />}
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
