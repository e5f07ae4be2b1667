import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useIsLargeText, type IconName } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

const ICON_SIZE = 24;

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** A fuller name than `label`, for screen readers. */
  accessibleName?: string;
  onPress: () => void;
  loading?: boolean;
  disabled: boolean;
}

export function ActionTile({
  icon,
  label,
  accessibleName = label,
  onPress,
  loading = false,
  disabled,
}: ActionTileProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.tile, isLargeText && styles.largeTextTile]}
    >
      <View style={styles.icon}>
        {loading ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={disabled ? 'neutralFill' : 'accent'} />
        )}
      </View>
      <Text variant="captionStrong" color={disabled ? 'textSecondary' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  largeTextTile: { minWidth: '45%' },
  icon: { minHeight: ICON_SIZE + spacing.xs, justifyContent: 'center' },
});
