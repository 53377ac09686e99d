import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { BarScale, Glyph, Tappable, Words } from '../components/atoms';
import type { GlyphName } from '../components/atoms';
import { useWording } from '../config';
import { layout, radius, shadow, space, themedStyles, useTheme } from '../theme';
import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; icon: GlyphName }[] = [
  { name: 'Home', icon: 'home' },
  { name: 'Review', icon: 'repeat' },
  { name: 'Bookmarks', icon: 'bookmark' },
  { name: 'Stats', icon: 'chart' },
];

const MARGIN = 14;
/** iOS has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** It seems to float, but takes its own row, so it never covers the page. */
export function PillTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { tabs } = useWording();
  const { solid } = useTheme().colours;
  const clearance = {
    paddingLeft: insets.left + MARGIN,
    paddingRight: insets.right + MARGIN,
    paddingBottom: Math.max(insets.bottom + space.xs, space.l),
  };
  return (
    <View role="navigation" style={[styles.row, clearance]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }) => {
          const isActive = state.routeNames[state.index] === name;
          const { fill: backgroundColor, ink } = isActive ? solid.lime : solid.idleTab;
          return (
            <Tappable
              key={name}
              testID={`tab-${name.toLowerCase()}`}
              role={TAB_ROLE}
              aria-label={tabs[name]}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isActive && styles.active, { backgroundColor }]}
            >
              <Glyph name={icon} size={20} colour={ink} />
              {isActive && (
                <BarScale>
                  <Words kind="cell" colour={ink} style={layout.shrink}>
                    {tabs[name]}
                  </Words>
                </BarScale>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ surface, tabBar }) => ({
  row: { backgroundColor: surface.page, paddingTop: space.xs, alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    gap: 6,
    width: '100%',
    maxWidth: 420,
    padding: 9,
    borderRadius: radius.pill,
    backgroundColor: tabBar,
    boxShadow: shadow.tabBar,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 46,
    borderRadius: radius.pill,
  },
  active: { flexGrow: 3, flexShrink: 1, paddingHorizontal: 6 },
}));
