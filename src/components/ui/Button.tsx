import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

import { useIsSingleColumn } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress' | 'disabled'> {
  label: string;
  /** A second line under `label`, such as the action's cost. */
  detail?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Looks disabled but still calls `onPress`, for example to open the Paywall. */
  dimmed?: boolean;
}

/** In a single column, a longer label needs the icon's width. */
const MAX_LABEL_LENGTH_WITH_ICON = 10;
const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'textInverse',
  secondary: 'text',
  destructive: 'accent',
  link: 'accent',
};

export function Button({
  label,
  detail,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  dimmed = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const isIconHidden = useIsSingleColumn() && label.length > MAX_LABEL_LENGTH_WITH_ICON;
  const shownIcon = isIconHidden ? undefined : icon;
  const isLink = variant === 'link';
  const looksDisabled = (disabled || dimmed) && !loading;
  const contentColor = looksDisabled ? 'textSecondary' : CONTENT_COLORS[variant];
  const detailColor = variant === 'secondary' ? 'textSecondary' : contentColor;
  const align = shownIcon && detail ? 'left' : 'center';

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-busy={loading}
      {...props}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.base,
        variantStyles[variant],
        detail ? styles.withDetail : null,
        looksDisabled && !isLink && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator size="small" color={colors[contentColor]} aria-hidden />}
      {!loading && shownIcon && (
        <Icon name={shownIcon} size={isLink ? 18 : 20} color={contentColor} />
      )}
      <View style={styles.text}>
        <Text variant={isLink ? 'label' : 'bodyStrong'} color={contentColor} align={align}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color={detailColor} align={align} style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  disabled: { backgroundColor: colors.track, borderColor: colors.border },
  withDetail: { paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
  detail: { marginTop: -3 },
});

const variantStyles = StyleSheet.create<Record<ButtonVariant, ViewStyle>>({
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.controlBorder },
  destructive: { backgroundColor: colors.surface, borderColor: colors.accent },
  link: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
    borderWidth: 0,
  },
});
