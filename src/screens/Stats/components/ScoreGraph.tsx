import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { useLettering, useMeasuredSize } from '../../../components/atoms';
import { useWording } from '../../../config';
import { PAPER_LENGTH } from '../../../modules/bank';
import { PASS_PERCENT, percent } from '../../../modules/exam';
import type { Sitting } from '../../../modules/records';
import { heightOf, plot, spaced } from '../../../modules/stats';
import { useTheme } from '../../../theme';

const HEIGHT = 190;
const LEVELS = [0, PASS_PERCENT, 100];
/** Past these, dots run together and a spoken list is no help. Every result stays listed below. */
const MOST_DOTS = 30;
const MOST_SPOKEN = 20;

export function ScoreGraph({ sittings }: { sittings: readonly Sitting[] }) {
  const { ink, mark, surface } = useTheme().colours;
  const { common } = useWording();
  const { fontSize, fontFamily } = useLettering({ kind: 'cell' });
  const [size, onLayout] = useMeasuredSize();
  const width = size?.width ?? 324;

  const left = fontSize * 3.6;
  const area = {
    x: left,
    y: fontSize * 2,
    width: width - left - fontSize * 1.6,
    height: HEIGHT - fontSize * 4,
  };
  const scores = sittings.map(sitting => ({
    ...sitting,
    percent: percent(sitting.score, PAPER_LENGTH),
  }));
  const points = plot(scores, area);
  const labelled = spaced(points, Math.floor(area.width / (fontSize * 4.4)));
  const spoken = scores
    .slice(-MOST_SPOKEN)
    .map(
      one =>
        `${common.date(new Date(one.finishedAt))} ${common.paper(one.examNo)}: ${one.percent}%`,
    );

  return (
    <View
      testID="score-graph"
      accessible
      role="img"
      aria-label={spoken.join('; ')}
      style={styles.graph}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT}>
        <G fontSize={fontSize} fontFamily={fontFamily} textAnchor="middle">
          {LEVELS.map(level => {
            const y = heightOf(level, area);
            const look =
              level === PASS_PERCENT
                ? { stroke: mark.control, strokeDasharray: '5 4' }
                : { stroke: surface.track };
            return (
              <G key={level}>
                <Line x1={left} x2={width} y1={y} y2={y} {...look} />
                <Text x={left - 6} y={y + fontSize * 0.35} textAnchor="end" fill={ink.muted}>
                  {level}
                </Text>
              </G>
            );
          })}
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={mark.graph}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {(points.length > MOST_DOTS ? labelled : points).map(({ id, x, y }) => (
            <Circle
              key={id}
              testID="score-point"
              cx={x}
              cy={y}
              r={4.5}
              fill={mark.graph}
              stroke={surface.card}
              strokeWidth={1.5}
            />
          ))}
          {labelled.map(point => (
            <G key={point.id}>
              <Text x={point.x} y={point.y - 10} fill={ink.heading}>{`${point.percent}%`}</Text>
              <Text x={point.x} y={HEIGHT - 4} fill={ink.muted}>
                {common.shortDate(new Date(point.finishedAt))}
              </Text>
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ graph: { height: HEIGHT, overflow: 'hidden' } });
