import { useLocales } from 'expo-localization';
import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { WordingContext, WORDINGS } from '../config';
import type { RecordStore } from '../modules/records';
import { declareLanguage, useSystemTextScale } from '../platform/device';
import { dark, light, ThemeContext } from '../theme';

/** Colours, text size and language: the system's, as far as Settings leaves them. */
export function AppearanceProvider({
  records,
  children,
}: {
  records: RecordStore;
  children: ReactNode;
}) {
  const { fontScale, language: chosen } = useStore(records.state, state => state.progress.settings);
  const [{ languageCode }] = useLocales();
  const deviceLanguage = languageCode === 'ja' ? 'ja' : 'en';
  const language = chosen === 'system' ? deviceLanguage : chosen;
  useEffect(() => declareLanguage(language), [language]);

  const isDark = useColorScheme() === 'dark';
  const textScale = useSystemTextScale();
  const theme = useMemo(
    () => ({ colours: isDark ? dark : light, textScale, explanationScale: fontScale }),
    [isDark, textScale, fontScale],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <WordingContext value={WORDINGS[language]}>{children}</WordingContext>
    </ThemeContext>
  );
}
