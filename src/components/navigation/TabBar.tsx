import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  FontScaleContext,
  Icon,
  Text,
  Touchable,
  useFontScale,
  type IconName,
} from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { colors, sizes, spacing } from '@/theme';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Tab[] = [
  { routeName: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { routeName: 'gallery', label: 'Gallery', icon: 'images-outline', activeIcon: 'images' },
  {
    routeName: 'analytics',
    label: 'Analytics',
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
  },
  {
    routeName: 'brand',
    label: 'Brand',
    icon: 'color-palette-outline',
    activeIcon: 'color-palette',
  },
];

/** The width that the longest label needs at the default text size. */
const MIN_TAB_WIDTH = 60;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / TABS.length;
  const fittedFontScale = Math.min(useFontScale(), tabWidth / MIN_TAB_WIDTH);
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName === activeRouteName) return;
    playHaptic('selection');
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
    >
      {TABS.map(({ routeName, label, icon, activeIcon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <FontScaleContext value={fittedFontScale}>
              <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
              <Text variant={isActive ? 'captionStrong' : 'caption'} color={color}>
                {label}
              </Text>
            </FontScaleContext>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
