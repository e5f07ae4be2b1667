import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { spacing } from '@/theme';

export function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        <Text variant="label">Uploading…</Text>
        <Text variant="label" color="textSecondary">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar value={fraction} label="Upload progress" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
