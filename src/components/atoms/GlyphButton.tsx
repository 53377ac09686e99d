import { radius, themedStyles } from '../../theme';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface Props {
  icon: GlyphName;
  name: string;
  onPress(): void;
  /** Makes it a switch that is on or off. */
  isOn?: boolean;
  bare?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function GlyphButton({ icon, name, isOn, bare, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      aria-label={name}
      style={[
        styles.button,
        !bare && styles.filled,
        isOn && styles.on,
        rest.disabled && styles.disabled,
      ]}
    >
      <Glyph name={icon} size={22} filled={isOn} ink={isOn ? 'accent' : 'heading'} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  button: { alignItems: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: surface.inset },
  disabled: { opacity: 0.3 },
  on: { backgroundColor: surface.accent },
}));
