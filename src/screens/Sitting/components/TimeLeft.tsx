import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, Words } from '../../../components/atoms';
import { useWording } from '../../../config';
import { useServices } from '../../../context';
import { every } from '../../../modules/clock';
import { space } from '../../../theme';

const WARNING_MINUTES = 10;

export function TimeLeft({ remainingMs }: { remainingMs(): number }) {
  const { clock } = useServices();
  const { sitting } = useWording();
  const [left, setLeft] = useState(remainingMs);
  useEffect(() => every(clock, 1000, () => setLeft(remainingMs())), [clock, remainingMs]);

  const seconds = Math.round(left / 1000);
  const minutes = Math.floor(seconds / 60);
  const ink = minutes < WARNING_MINUTES ? 'wrong' : 'heading';
  return (
    <View
      testID="time-left"
      accessible
      role="timer"
      aria-label={sitting.remaining(minutes)}
      style={styles.row}
    >
      <Glyph name="clock" size={18} ink={ink} />
      <Words kind="button" ink={ink}>
        {minutes}:{String(seconds % 60).padStart(2, '0')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
});
