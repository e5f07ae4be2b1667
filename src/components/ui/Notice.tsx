import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type NoticeTone = 'info' | 'success' | 'warning' | 'error';

const TONES: Record<NoticeTone, { icon: IconName; color: ColorName; background: ColorName }> = {
  info: { icon: 'information-circle-outline', color: 'textSecondary', background: 'track' },
  success: { icon: 'checkmark-circle', color: 'success', background: 'successSubtle' },
  warning: { icon: 'warning-outline', color: 'warning', background: 'warningSubtle' },
  error: { icon: 'alert-circle-outline', color: 'accent', background: 'accentSubtle' },
};

interface NoticeProps {
  tone?: NoticeTone;
  title?: string;
  message: string;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline message with an optional action. */
export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  actionLabel,
  onAction,
  style,
}: NoticeProps): ReactElement {
  const { icon: toneIcon, color, background } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.body}>
        <View accessible role={isError ? 'alert' : undefined}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="bodySmall">{message}</Text>
        </View>
        {actionLabel && onAction ? (
          <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
