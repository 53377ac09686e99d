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
  const [tone, mark] = isCorrect ? (['correct', '○'] as const) : (['wrong', '×'] as const);
  return (
    <Words {...rest} kind={small ? 'cell' : 'cardTitle'} ink={tone} centred>
      {small ? (
        mark
      ) : (
        <Words kind="title" ink={tone}>
          {mark}
        </Words>
      )}{' '}
      {useWording().question[tone]}
    </Words>
  );
}
