import type { StyleProp, TextStyle } from 'react-native';
import { useWording } from '../../config';
import { Words } from '../atoms';

interface Props {
  isCorrect: boolean;
  small?: boolean;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

/** A mark and a word as well as a colour. Japanese marking reads a tick as wrong, so it is ○. */
export function Verdict({ isCorrect, small, ...rest }: Props) {
  const tone = isCorrect ? 'correct' : 'wrong';
  return (
    <Words {...rest} kind={small ? 'cell' : 'cardTitle'} ink={tone} centred>
      {`${isCorrect ? '○' : '×'} ${useWording().question[tone]}`}
    </Words>
  );
}
