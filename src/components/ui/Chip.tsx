import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  selected = false,
  onPress,
  style,
  ...props
}: ChipProps): ReactElement {
  const color = selected ? 'textInverse' : 'text';
  const pill = (
    <View
      style={[
        styles.pill,
        trailingIcon && styles.trailingInset,
        selected && styles.selected,
        !onPress && [styles.tag, style],
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant={onPress ? 'label' : 'captionStrong'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );

  if (!onPress) return pill;
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      {...props}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  tag: { minHeight: 32, borderColor: colors.border },
  trailingInset: { paddingRight: spacing.sm },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
