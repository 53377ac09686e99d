import { View } from 'react-native';
import { layout } from '../../theme';
import { Words } from '../atoms';

export function FactRow({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID?: string;
}) {
  return (
    <View accessible testID={testID} style={layout.between}>
      <Words ink="secondary" style={layout.shrink}>
        {label}
      </Words>
      <Words bold style={layout.shrink}>
        {value}
      </Words>
    </View>
  );
}
