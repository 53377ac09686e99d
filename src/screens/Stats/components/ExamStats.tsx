import { Card, Words } from '../../../components/atoms';
import { MeterRow } from '../../../components/molecules';
import { ScoreCard } from '../../../components/organisms';
import { useWording } from '../../../config';
import { EXAM_NUMBERS, PAPER_LENGTH } from '../../../modules/bank';
import type { Accuracy } from '../../../modules/stats';
import { Scores } from './Scores';
import { TopicBars } from './TopicBars';

export function ExamStats({ accuracy: { overall, topics, met } }: { accuracy: Accuracy }) {
  const { common, result, stats } = useWording();
  const total = EXAM_NUMBERS.length * PAPER_LENGTH;
  return (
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
    </>
  );
}
