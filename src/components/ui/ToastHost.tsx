import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type ToastTone } from '@/stores/toast';
import { colors, radii, shadows, spacing, type ColorName } from '@/theme';

import { FadeIn } from './FadeIn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 92;

const TONES: Record<ToastTone, { icon: IconName; color: ColorName; durationMs: number }> = {
  success: { icon: 'checkmark-circle', color: 'inverseSuccess', durationMs: 3000 },
  info: { icon: 'information-circle', color: 'inverseWarning', durationMs: 4000 },
  error: { icon: 'alert-circle', color: 'inverseAccent', durationMs: 6000 },
};

/** Displays the toast from `showToast`. Mount it once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { icon, color } = TONES[toast.tone];
  return (
    <FadeIn key={toast.message} style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View accessible role="status" style={styles.toast}>
        <Icon name={icon} color={color} />
        <Text variant="label" color="textInverse" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
});
