import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clamp } from '../../modules/text';
import { layout, useTheme } from '../../theme';
import { Words } from './Words';

interface Props {
  share: number;
  value: string;
  caption: string;
  testID?: string;
}

const SIZE = 116;
const STROKE = 10;
const MIDDLE = SIZE / 2;
const RING = { cx: MIDDLE, cy: MIDDLE, r: MIDDLE - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

export function ScoreRing({ share, value, caption, testID }: Props) {
  const { colours, textScale } = useTheme();
  const side = SIZE * clamp(textScale, 1, 1.3);
  return (
    <View accessible testID={testID} style={[layout.centred, { width: side, height: side }]}>
      <Svg
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        width={side}
        height={side}
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <Circle {...RING} stroke={colours.surface.track} />
        {share > 0 && (
          <Circle
            {...RING}
            stroke={colours.mark.graph}
            strokeLinecap="round"
            strokeDasharray={[LENGTH * share, LENGTH]}
            transform={`rotate(-90 ${MIDDLE} ${MIDDLE})`}
          />
        )}
      </Svg>
      <Words kind="score">{value}</Words>
      <Words kind="cell" ink="muted">
        {caption}
      </Words>
    </View>
  );
}
