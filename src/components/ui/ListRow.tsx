import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/network';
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
  /** Offline, disables the row and replaces `subtitle` with the reason. */
  requiresConnection?: boolean;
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
  requiresConnection = false,
  destructive = false,
}: ListRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const isUnreachable = !useIsOnline() && requiresConnection;
  const isDisabled = disabled || isUnreachable;
  const detail = isUnreachable ? 'Needs a connection.' : subtitle;
  const titleColor: ColorName = destructive ? 'accent' : 'text';
  const content = (
    <>
      {leading}
      {icon && !isSingleColumn && (
        <Icon name={icon} size={24} color={isDisabled ? 'neutralFill' : 'accent'} />
      )}
      <View style={styles.text}>
        <Text variant="label" color={isDisabled ? 'textSecondary' : titleColor}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && !isDisabled && <Icon name="chevron-forward" size={18} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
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
