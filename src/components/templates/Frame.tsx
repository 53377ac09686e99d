import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, themedStyles } from '../../theme';
import { BarScale } from '../atoms';
import { TopBar } from '../organisms';
import type { TopBarProps } from '../organisms';

export interface FrameProps extends TopBarProps {
  /** Stays in view under the top bar. */
  underBar?: ReactNode;
  /** Pinned at the bottom, in reach of a thumb. */
  footer?: ReactNode;
  /** Stays in view just above the footer. */
  overFooter?: ReactNode;
  children?: ReactNode;
}

/** Top bar, body and footer, clear of the notch and the system bars. */
export function Frame({ underBar, overFooter, footer, children, ...bar }: FrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  // On a tab, the tab bar stands between the page and the system bar.
  const bottom = { paddingBottom: bar.isTab ? 0 : insets.bottom };
  return (
    <View style={styles.page}>
      <View role="banner" style={[styles.top, sides, { paddingTop: insets.top }]}>
        <BarScale>
          <TopBar {...bar} />
        </BarScale>
        {underBar}
      </View>
      <View role="main" style={[styles.body, sides, !footer && bottom]}>
        {children}
      </View>
      {!!footer && (
        <View role="contentinfo" style={[!bar.isTab && styles.bottom, sides, bottom]}>
          <View style={[layout.column, layout.wrap, styles.footer]}>
            {overFooter}
            <BarScale>{footer}</BarScale>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ surface }) => ({
  page: { flex: 1, backgroundColor: surface.page },
  top: { backgroundColor: surface.card, borderBottomWidth: 1, borderColor: surface.track },
  body: { flex: 1, overflow: 'hidden' },
  bottom: { backgroundColor: surface.card, borderTopWidth: 1, borderColor: surface.track },
  footer: { justifyContent: 'space-between', paddingHorizontal: space.l, paddingVertical: space.s },
}));
