import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shadows, spacing } from '@/theme';

import { Button } from './Button';
import { StatusCard } from './StatusCard';

interface LockedStateProps {
  title: string;
  message: string;
  onUpgrade: () => void;
  /** A non-interactive preview of the feature, shown above the prompt. */
  children?: ReactNode;
}

export function LockedState({
  title,
  message,
  onUpgrade,
  children,
}: LockedStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {children ? (
        <View aria-hidden style={styles.preview}>
          {children}
        </View>
      ) : null}
      <StatusCard icon="lock-closed" title={title} message={message} style={styles.prompt}>
        <Button label="Upgrade to Pro" onPress={onUpgrade} />
      </StatusCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  preview: { gap: spacing.md, pointerEvents: 'none' },
  prompt: { boxShadow: shadows.raised },
});
