import { Glyph, Tappable, Words } from '../../../components/atoms';
import { useWording } from '../../../config';
import { layout, radius, space, themedStyles } from '../../../theme';

export function FlagSwitch({ isOn, onPress }: { isOn: boolean; onPress(): void }) {
  const styles = useStyles();
  const ink = isOn ? 'caution' : 'secondary';
  return (
    <Tappable
      testID="flag"
      role="switch"
      aria-checked={isOn}
      onPress={onPress}
      style={[layout.row, styles.pill, isOn && styles.on]}
    >
      <Glyph name="flag" size={18} ink={ink} filled={isOn} />
      <Words bold={isOn} ink={ink} style={layout.shrink}>
        {useWording().sitting.flag}
      </Words>
    </Tappable>
  );
}

const useStyles = themedStyles(({ surface, ink }) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: surface.inset,
    backgroundColor: surface.inset,
  },
  on: { borderColor: ink.caution, backgroundColor: surface.caution },
}));
