import { View } from 'react-native';
import { layout } from '../../theme';
import { Meter, Words } from '../atoms';

interface Props {
  label: string;
  value: string;
  share: number;
  testID?: string;
}

export function MeterRow({ label, value, share, testID }: Props) {
  return (
    <View accessible testID={testID} style={layout.tight}>
      <View style={layout.between}>
        <Words kind="caption" ink="muted">
          {label}
        </Words>
        <Words kind="caption" bold>
          {value}
        </Words>
      </View>
      <Meter share={share} />
    </View>
  );
}
