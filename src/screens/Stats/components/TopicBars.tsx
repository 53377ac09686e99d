import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Words } from '../../../components/atoms';
import { useWording } from '../../../config';
import type { TopicId } from '../../../modules/bank';
import { layout, useTheme } from '../../../theme';

interface Props {
  topics: readonly { topic: TopicId; percent?: number }[];
}

const BAR = { height: 10, rx: 4 };

export function TopicBars({ topics }: Props) {
  const { mark, surface } = useTheme().colours;
  const wording = useWording();
  return topics.map(({ topic, percent }) => {
    const value = percent === undefined ? undefined : `${percent}%`;
    return (
      <View
        key={topic}
        testID={`bar-${topic}`}
        accessible
        role="img"
        aria-label={`${wording.topics[topic]} ${value ?? wording.stats.unanswered}`}
        style={layout.tight}
      >
        <View style={layout.between}>
          <Words ink="secondary">{wording.topics[topic]}</Words>
          <Words bold>{value ?? wording.common.none}</Words>
        </View>
        <Svg width="100%" height={BAR.height}>
          <Rect {...BAR} width="100%" fill={surface.track} />
          <Rect {...BAR} width={value ?? 0} fill={mark.graph} />
        </Svg>
      </View>
    );
  });
}
