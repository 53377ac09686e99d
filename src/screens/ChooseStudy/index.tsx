import { Card } from '../../components/atoms';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo } from '../../hooks';
import { TOPICS } from '../../modules/bank';
import { FocusRow } from './components/FocusRow';

export function ChooseStudy() {
  const { coach, topics } = useWording();
  return (
    <ScrollPage title={coach.choose} onBack={useGo().back}>
      <Card flush>
        <FocusRow
          focus="weakest"
          icon="target"
          title={coach.weakest}
          hint={coach.weakestHint}
          isFirst
        />
        <FocusRow
          focus="noCalculation"
          icon="train"
          title={coach.noCalculation}
          hint={coach.noCalculationHint}
        />
      </Card>
      <Card title={coach.byTopic} flush>
        {TOPICS.map(topic => (
          <FocusRow key={topic} focus={topic} title={topics[topic]} />
        ))}
      </Card>
    </ScrollPage>
  );
}
