import { ScrollView, View } from 'react-native';
import { layout, radius, space, themedStyles, useTheme } from '../../theme';
import { Tappable, Words } from '../atoms';

interface Props<T> {
  name: string;
  options: readonly { value: T; label: string; testID?: string }[];
  selected: T;
  onSelect(value: T): void;
}

function radios<T>({ options, selected, onSelect }: Props<T>) {
  return options.map(({ value, label, testID }) => ({
    label,
    isSelected: value === selected,
    control: {
      role: 'radio',
      'aria-checked': value === selected,
      testID,
      onPress: () => onSelect(value),
    } as const,
  }));
}

/** One of a few, all in view. */
export function PillSwitch<T>(props: Props<T>) {
  const styles = useStyles();
  const { primary } = useTheme().colours.solid;
  return (
    <View role="radiogroup" aria-label={props.name} style={styles.track}>
      {radios(props).map(({ label, isSelected, control }) => (
        <Tappable
          key={label}
          {...control}
          style={[styles.segment, isSelected && styles.chosenSegment]}
        >
          <Words bold centred ink="secondary" colour={isSelected ? primary.ink : undefined}>
            {label}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}

/** One of many, in a row that scrolls to the screen's edges. */
export function FilterPills<T>(props: Props<T>) {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <View role="radiogroup" aria-label={props.name} style={[layout.row, styles.gutter]}>
        {radios(props).map(({ label, isSelected, control }) => (
          <Tappable key={label} {...control} style={[styles.pill, isSelected && styles.chosenPill]}>
            <Words bold={isSelected} ink={isSelected ? 'heading' : 'secondary'}>
              {label}
            </Words>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ surface, ink, solid }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: 25,
    backgroundColor: surface.inset,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.s, borderRadius: 22 },
  chosenSegment: { backgroundColor: solid.primary.fill },
  bleed: { marginHorizontal: -space.l, flexGrow: 0 },
  gutter: { paddingHorizontal: space.l },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: surface.track,
    backgroundColor: surface.card,
  },
  chosenPill: { borderColor: ink.heading, backgroundColor: surface.accent },
}));
