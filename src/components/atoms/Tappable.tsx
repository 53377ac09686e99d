import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme';
import { useIsOffstage } from './Layer';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const INERT = { onPress: undefined, testID: undefined, tabIndex: -1, accessible: false } as const;

/** Every control: large enough for a thumb, with a role, and seen to be pressed. */
export function Tappable({ style, onPress, role = 'button', ...rest }: TappableProps) {
  const isOffstage = useIsOffstage();
  return (
    <Pressable
      role={role}
      // Left to follow `disabled`, it would force a layout whenever a tap locks its own button.
      tabIndex={0}
      onPress={() => onPress()}
      {...rest}
      {...(isOffstage && INERT)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
