import { memo } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from '../../theme';

/** The figure that it stands for is always printed beside it, so screen readers skip the bar. */
export const Meter = memo(({ share, height = 8 }: { share: number; height?: number }) => {
  const { mark, surface } = useTheme().colours;
  return (
    <View aria-hidden>
      <Bar
        progress={share}
        width={null}
        height={height}
        animated={false}
        borderWidth={0}
        borderRadius={height / 2}
        color={mark.graph}
        unfilledColor={surface.track}
      />
    </View>
  );
});
