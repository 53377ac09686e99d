import { View } from 'react-native';
import { layout, radius, useTheme } from '../../theme';
import { useLettering, Words } from '../atoms';

export type ChoiceState = 'open' | 'marked' | 'correct' | 'wrong';

export function gradedState(label: string, correct: string, chosen?: string): ChoiceState {
  if (label === correct) return 'correct';
  return label === chosen ? 'wrong' : 'open';
}

/** The round イ, ロ, ハ or ニ. */
export function LabelBadge({ label, state }: { label: string; state: ChoiceState }) {
  const { solid, surface, ink } = useTheme().colours;
  const side = useLettering({ kind: 'button' }).lineHeight + 6;
  const looks = {
    ...solid,
    open: { fill: surface.inset, ink: ink.heading },
    marked: solid.primary,
  };
  const { fill: backgroundColor, ink: colour } = looks[state];
  return (
    <View
      style={[
        layout.centred,
        { width: side, height: side, borderRadius: radius.pill, backgroundColor },
      ]}
    >
      <Words kind="button" colour={colour}>
        {label}
      </Words>
    </View>
  );
}
