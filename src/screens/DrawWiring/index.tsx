import { useState } from 'react';
import { useServices } from '../../context';
import { useTeaching } from '../../hooks';
import { seedFrom } from '../../modules/clock';
import type { ScreenProps } from '../../navigation/routes';
import { Desk } from './components/Desk';

/** 自分で描く: the candidate builds a 複線図 by tapping terminals, then flips its switches. */
export function DrawWiring({ route }: ScreenProps<'DrawWiring'>) {
  const { clock } = useServices();
  const trainer = useTeaching()?.trainer;
  const level = trainer?.LEVELS.find(({ id }) => id === route.params.level);
  const [seed, setSeed] = useState(() => seedFrom(clock));
  if (!trainer || !level) return null;
  return (
    <Desk
      key={seed}
      trainer={trainer}
      level={level}
      seed={seed}
      onAnother={() => setSeed(seed + 1)}
    />
  );
}
