import { TextInput, View } from 'react-native';
import { GlyphButton, useLettering } from '../../../components/atoms';
import { useWording } from '../../../config';
import { layout, radius, space, themedStyles, TOUCH_TARGET, useTheme } from '../../../theme';

const LONGEST_QUERY = 60;

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  const styles = useStyles();
  const { search } = useWording();
  const { fontFamily, fontSize, color } = useLettering({ kind: 'stem' });
  return (
    <View style={[layout.column, layout.row, styles.bar]}>
      <TextInput
        testID="search-field"
        value={value}
        onChangeText={onChange}
        aria-label={search.field}
        placeholder={search.example}
        placeholderTextColor={useTheme().colours.ink.muted}
        maxLength={LONGEST_QUERY}
        enterKeyHint="search"
        autoFocus
        autoCapitalize="none"
        allowFontScaling={false}
        style={[styles.field, { fontFamily, fontSize, color }]}
      />
      {value !== '' && (
        <GlyphButton
          testID="clear-search"
          icon="cross"
          name={search.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ surface, mark }) => ({
  bar: { paddingHorizontal: space.l, paddingBottom: space.m },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: mark.control,
    backgroundColor: surface.page,
  },
}));
