import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ThemeContext, useTheme } from '../../theme';

/** A bar's controls fit in one row of this width at the usual text size. */
const BAR_WIDTH = 290;

/** In a bar, text grows only as far as the screen's width allows, so its controls keep their places. */
export function BarScale({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const textScale = Math.min(theme.textScale, Math.max(1, useWindowDimensions().width / BAR_WIDTH));
  const capped = useMemo(() => ({ ...theme, textScale }), [theme, textScale]);
  return <ThemeContext value={capped}>{children}</ThemeContext>;
}
