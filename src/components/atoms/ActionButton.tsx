import { StyleSheet } from 'react-native';
import { layout, radius, space, useTheme } from '../../theme';
import type { Colours } from '../../theme';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

const looks = ({ solid, surface, ink }: Colours) => ({
  primary: solid.primary,
  lime: solid.lime,
  danger: solid.wrong,
  warning: { fill: surface.wrong, ink: ink.wrong },
  soft: { fill: surface.accent, ink: ink.heading },
  quiet: { fill: surface.inset, ink: ink.heading },
  outlined: { fill: surface.card, ink: ink.heading },
  disabled: { fill: surface.inset, ink: ink.muted },
});

export interface ActionProps {
  label: string;
  onPress(): void;
  look?: keyof ReturnType<typeof looks>;
  icon?: GlyphName;
  trailingIcon?: GlyphName;
  /** A fuller name for screen readers, where the label leans on what is beside it. */
  name?: string;
  pill?: boolean;
  /** Share a row's spare width. */
  grow?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ActionButton({
  label,
  look = 'primary',
  icon,
  trailingIcon,
  name,
  pill,
  grow,
  ...rest
}: ActionProps) {
  const { colours } = useTheme();
  const { fill, ink } = looks(colours)[rest.disabled ? 'disabled' : look];
  const borderColor = look === 'outlined' && !rest.disabled ? colours.mark.control : fill;
  return (
    <Tappable
      {...rest}
      aria-label={name}
      style={[
        styles.button,
        pill && styles.pill,
        grow && styles.grow,
        { backgroundColor: fill, borderColor },
      ]}
    >
      {icon && <Glyph name={icon} size={18} colour={ink} />}
      <Words kind="button" colour={ink} centred style={layout.shrink}>
        {label}
      </Words>
      {trailingIcon && <Glyph name={trailingIcon} size={18} colour={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  pill: { borderRadius: radius.pill, paddingHorizontal: space.l },
  grow: { flexGrow: 1 },
});
