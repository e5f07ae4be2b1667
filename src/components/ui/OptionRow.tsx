import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { useIsSingleColumn } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  leading?: ReactNode;
}

/** One choice of a single-selection list, such as a Sheet's. */
export function OptionRow({
  label,
  selected,
  onPress,
  icon,
  leading,
}: OptionRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const color = selected ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      haptic="selection"
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {!isSingleColumn && leading}
      {icon && <Icon name={icon} color={color} />}
      <Text variant={selected ? 'bodyStrong' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={selected ? 'accent' : 'controlBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accentSubtle },
  label: { flex: 1 },
});
