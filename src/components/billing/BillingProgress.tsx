import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState, useAnnouncement } from '@/components/ui';
import { colors, spacing } from '@/theme';

interface BillingProgressProps {
  title: string;
  message: string;
}

export function BillingProgress({ title, message }: BillingProgressProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View>
        <EmptyState icon="card-outline" title={title} message={message} />
      </View>
      <ActivityIndicator color={colors.accent} aria-label={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
