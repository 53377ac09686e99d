import { View } from 'react-native';
import { ActionButton, Card, Words } from '../../../components/atoms';
import { useWording } from '../../../config';
import { useGo, useResume, useStartMade } from '../../../hooks';
import type { Level } from '../../../modules/trainer';
import { layout } from '../../../theme';

export function LevelCard({ level, number }: { level: Level; number: number }) {
  const { language, trainer } = useWording();
  const go = useGo();
  const startMade = useStartMade();
  const kind = { mode: 'trainer', subject: level.id } as const;
  const solve = useResume(kind) ?? { label: trainer.solve, onPress: () => startMade(kind) };
  const named = (label: string) => ({
    label,
    name: `${label} ${trainer.level(number)}`,
    grow: true,
  });
  return (
    <Card>
      <View>
        <Words kind="caption" bold ink="accent">
          {trainer.level(number)}
        </Words>
        <Words kind="cardTitle" heading={2}>
          {level.name[language]}
        </Words>
        <Words ink="muted">{level.blurb[language]}</Words>
      </View>
      <View style={layout.wrap}>
        <ActionButton
          {...named(trainer.draw)}
          testID={`draw-${number}`}
          icon="pencil"
          look="soft"
          onPress={() => go.push('DrawWiring', { level: level.id })}
        />
        <ActionButton
          {...named(solve.label)}
          testID={`train-${number}`}
          look="quiet"
          onPress={solve.onPress}
        />
      </View>
    </Card>
  );
}
