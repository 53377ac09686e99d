import { StyleSheet, View } from 'react-native';
import { useWording } from '../../config';
import { space } from '../../theme';
import { Glyph, Words } from '../atoms';

interface Props {
  isCorrect: boolean;
  small?: boolean;
  testID?: string;
}

/** A mark and a word as well as a colour. Japanese marking reads a tick as wrong, so it is ○. */
export function Verdict({ isCorrect, small, testID }: Props) {
  const { question } = useWording();
  const tone = isCorrect ? 'correct' : 'wrong';
  return (
    <View testID={testID} style={styles.verdict}>
      <Glyph name={isCorrect ? 'correct' : 'cross'} ink={tone} size={small ? 16 : 22} heavy />
      <Words kind={small ? 'cell' : 'header'} ink={tone}>
        {question[tone]}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
