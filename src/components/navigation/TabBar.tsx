import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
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

/** Four labels no longer fit side by side on a 320-point screen above this scale. */
const MAX_LABEL_SCALE = 1.3;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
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
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            <Text
              variant={isActive ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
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
