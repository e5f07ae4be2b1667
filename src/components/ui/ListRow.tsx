import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '@/theme';

import { useIsSingleColumn } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  destructive?: boolean;
}

/** One row of a Card. Separate rows with a Divider. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  disabled = false,
  destructive = false,
}: ListRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const titleColor: ColorName = destructive ? 'accent' : 'text';
  const content = (
    <>
      {leading}
      {icon && !isSingleColumn && (
        <Icon name={icon} size={24} color={disabled ? 'neutralFill' : 'accent'} />
      )}
      <View style={styles.text}>
        <Text variant="label" color={disabled ? 'textSecondary' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && !disabled && <Icon name="chevron-forward" size={18} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
