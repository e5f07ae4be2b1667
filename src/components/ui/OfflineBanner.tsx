import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/network';
import { colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows `message` while the device is offline. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="textInverse" />
      <Text variant="bodySmall" color="textInverse" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.frame,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1 },
});
