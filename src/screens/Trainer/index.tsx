import { Words } from '../../components/atoms';
import { ScrollPage } from '../../components/templates';
import { useWording } from '../../config';
import { useGo, useTeaching } from '../../hooks';
import { LevelCard } from './components/LevelCard';

export function Trainer() {
  const { learn, trainer } = useWording();
  const levels = useTeaching()?.trainer.LEVELS;
  return (
    <ScrollPage title={learn.trainer} onBack={useGo().back}>
      <Words ink="secondary">{trainer.intro}</Words>
      {levels?.map((level, at) => (
        <LevelCard key={level.id} level={level} number={at + 1} />
      ))}
    </ScrollPage>
  );
}
