import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { light } from './colours';
import type { Colours } from './colours';

interface Theme {
  colours: Colours;
  /** The system's text size. */
  textScale: number;
  /** The explanation text size that the candidate chose, on top of the system's. */
  explanationScale: number;
}

export const ThemeContext = createContext<Theme>({
  colours: light,
  textScale: 1,
  explanationScale: 1,
});

export const useTheme = () => useContext(ThemeContext);

/** Gives a hook for styles that depend on the colours. Each theme's sheet is made once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(make: (colours: Colours) => T) {
  const sheets = new Map<Colours, T>();
  return function useStyles(): T {
    const { colours } = useTheme();
    const sheet = sheets.get(colours) ?? StyleSheet.create(make(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
