import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../config';
import type { Skill } from '../../modules/course';
import { layout } from '../../theme';
import { Chip } from '../atoms';

const STAGE_TONES = { new: undefined, learning: 'info', learnt: 'correct' } as const;

/** In marks a paper: about every other paper, and about one in five. */
const OFTEN = 0.45;
const SOMETIMES = 0.2;

interface Props {
  skill: Skill;
  stage: keyof typeof STAGE_TONES;
  children?: ReactNode;
}

export function SkillChips({ skill: { marks }, stage, children }: Props) {
  const { learn } = useWording();
  return (
    <View style={layout.chips}>
      <Chip label={learn.stages[stage]} tone={STAGE_TONES[stage]} />
      {marks >= OFTEN ? (
        <Chip label={learn.often} tone="caution" />
      ) : (
        <Chip label={marks >= SOMETIMES ? learn.sometimes : learn.seldom} />
      )}
      {children}
    </View>
  );
}
