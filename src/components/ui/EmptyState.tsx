import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, placeholderArea, radii, shadows, spacing } from '@/theme';

import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { FrameDecoration } from './FrameDecoration';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  actionLabel?: string;
  actionIcon?: IconName;
  onAction?: () => void;
}

export function EmptyState({
  title,
  message,
  icon = 'sparkles',
  actionLabel,
  actionIcon,
  onAction,
}: EmptyStateProps): ReactElement {
  return (
    <FadeIn style={styles.container}>
      <View style={styles.illustrationBounds}>
        <FramesIllustration icon={icon} />
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {actionLabel && onAction ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      ) : null}
    </FadeIn>
  );
}

function FramesIllustration({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.frame, styles.backFrame]}>
        <View style={styles.filledImage} />
      </View>
      <View style={[styles.frame, styles.frontFrame]}>
        <View style={styles.outlinedImage}>
          <Icon name={icon} size={40} color="accent" allowFontScaling={false} />
        </View>
        <FrameDecoration />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  message: { maxWidth: 290 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  illustrationBounds: { width: '100%', maxWidth: 290, marginBottom: spacing.xl },
  illustration: { width: '100%', aspectRatio: 1.55 },
  frame: {
    position: 'absolute',
    padding: spacing.sm,
    borderRadius: radii.frame,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  backFrame: { top: '6%', left: '3%', width: '68%', height: '63%', transform: 'rotate(-8deg)' },
  frontFrame: { bottom: '3%', right: '2%', width: '74%', height: '70%', transform: 'rotate(4deg)' },
  filledImage: { flex: 1, borderRadius: radii.image, backgroundColor: colors.track },
  outlinedImage: { ...placeholderArea, flex: 1 },
});
