import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface PanelSectionProps extends PropsWithChildren {
  title: string;
  error?: Error | null;
}

export function PanelSection({ title, error, children }: PanelSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label">{title}</Text>
      <View style={styles.controls}>{children}</View>
      {error && <Notice tone="error" title="Is the dev server running?" message={error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
