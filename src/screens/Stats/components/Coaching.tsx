import { Card, Chip } from '../../../components/atoms';
import { ListRow } from '../../../components/molecules';
import { useWording } from '../../../config';
import { useGo, useLearner } from '../../../hooks';
import { biggestGains, forecast, masteryByTopic } from '../../../modules/coach';
import { ForecastCard } from './ForecastCard';
import { TopicBars } from './TopicBars';

export function Coaching() {
  const { forecast: wording, language } = useWording();
  const go = useGo();
  const learner = useLearner();
  return (
    <>
      <ForecastCard estimate={forecast(learner)} />
      <Card title={wording.gains} flush>
        {biggestGains(learner).map(({ skill, marks }) => (
          <ListRow
            key={skill.id}
            testID="gain"
            title={skill.name[language]}
            trailing={<Chip label={wording.gain(marks.toFixed(1))} tone="accent" />}
            onPress={() => go.toNote(skill.id)}
          />
        ))}
      </Card>
      <Card title={wording.mastery} testID="mastery">
        <TopicBars topics={masteryByTopic(learner)} />
      </Card>
    </>
  );
}
