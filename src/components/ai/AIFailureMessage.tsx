import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/network';
import { Icon, Text, useAnnouncement } from '@/components/ui';
import type { AIFailure } from '@/lib/aiFailure';
import { playHaptic } from '@/lib/haptics';
import { QUOTA_UNITS, type QuotaName } from '@/lib/quota';
import { spacing } from '@/theme';

const RECONNECT_MESSAGE = "We'll pick up where it left off as soon as you're back online.";

interface AIFailureMessageProps {
  quota: QuotaName;
  failure: AIFailure;
}

/** Says what went wrong with an AI action, what to do next, and whether it cost anything. */
export function AIFailureMessage({ quota, failure }: AIFailureMessageProps): ReactElement {
  const isOnline = useIsOnline();
  const { code, title, isUncharged } = failure;
  const message = code === 'network' && !isOnline ? RECONNECT_MESSAGE : failure.message;
  const cost = isUncharged
    ? `This didn't use a ${QUOTA_UNITS[quota]}`
    : 'Counts once, and only if it finishes';
  const costColor = isUncharged ? 'success' : 'textSecondary';

  useAnnouncement(`${title} ${cost}`);
  useEffect(() => playHaptic('error'), []);

  return (
    <View accessible role="alert" style={styles.container}>
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      <View style={styles.cost}>
        <Icon
          name={isUncharged ? 'checkmark-circle' : 'shield-checkmark-outline'}
          size={18}
          color={costColor}
        />
        <Text variant="label" color={costColor} style={styles.costText}>
          {cost}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, maxWidth: 308 },
  cost: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  costText: { flexShrink: 1 },
});
