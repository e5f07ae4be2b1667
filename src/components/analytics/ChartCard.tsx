import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface ChartCardProps {
  title: string;
  /** A string is shown as secondary text. */
  detail?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, detail, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" role="heading">
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
