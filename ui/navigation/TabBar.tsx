import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { SPACING, TAB_BAR_HEIGHT } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { FloatingSurface } from '../components/FloatingSurface';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTabBarOffset } from './tabBarLayout';

export const TAB_DEFINITIONS = [
  { routeName: 'index', labelKey: 'common.tabs.today', icon: 'radio' },
  { routeName: 'forecast', labelKey: 'common.tabs.forecast', icon: 'partly-sunny' },
  { routeName: 'places', labelKey: 'common.tabs.places', icon: 'location' },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'settings' },
] as const;

// VoiceOver announces tabs only inside "tabbar", a role that Android rejects.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

export function TabBar({ state, navigation }: TabBarProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <FloatingSurface accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { bottom }]}>
      {TAB_DEFINITIONS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <AppText
              variant="badge"
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              maxScale={1}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </FloatingSurface>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 5,
  },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TAB_BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  selectedTab: { backgroundColor: palette.accentSurface },
}));
