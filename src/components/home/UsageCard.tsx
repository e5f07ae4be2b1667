import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUsage } from '@/api/account';
import { useConfig } from '@/api/config';
import type { UsageCounter } from '@/api/types';
import {
  Card,
  Divider,
  FieldLabel,
  ProgressBar,
  QueryFallback,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '@/components/ui';
import { formatDate } from '@/lib/format';
import { radii, spacing, type ColorName } from '@/theme';

const CARD_HEIGHT = 141;
const WARNING_FRACTION = 0.8;
const COUNT_WIDTH = 56;

/** The period's usage bars. Pressing them opens the plans. */
export function UsageCard(): ReactElement {
  const usageQuery = useUsage();
  const usage = usageQuery.data;
  const planName = useConfig().data?.plans.find(({ id }) => id === usage?.plan)?.name;

  if (!usage) {
    const skeleton = (
      <SkeletonGroup label="Loading your usage">
        <Skeleton height={CARD_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
    );
    return <QueryFallback query={usageQuery} skeleton={skeleton} />;
  }
  return (
    <Touchable accessibilityHint="Opens the plans" onPress={() => router.navigate('/paywall')}>
      <Card style={styles.card}>
        <FieldLabel
          label={`Used on ${planName ?? 'your plan'}`}
          detail={`Resets ${formatDate(usage.periodEnd)}`}
        />
        <Divider />
        <UsageBar label="Generations" counter={usage.generations} />
        <UsageBar label="Gradings" counter={usage.gradings} />
        <UsageBar label="Comparisons" counter={usage.comparisons} />
      </Card>
    </Touchable>
  );
}

function UsageBar({ label, counter }: { label: string; counter: UsageCounter }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { usedCount, limit } = counter;
  const fraction = usedCount / limit;

  return (
    <View aria-label={`${label}: ${usedCount} of ${limit} used`} style={styles.row}>
      <Text variant="bodySmall" style={{ width: `${Math.min(38 * fontScale, 60)}%` }}>
        {label}
      </Text>
      <ProgressBar value={fraction} color={getBarColor(fraction)} style={styles.bar} />
      <Text variant="label" align="right" style={{ minWidth: COUNT_WIDTH * fontScale }}>
        {`${usedCount}/${limit}`}
      </Text>
    </View>
  );
}

function getBarColor(fraction: number): ColorName {
  if (fraction >= 1) {
    return 'accent';
  }
  return fraction >= WARNING_FRACTION ? 'warning' : 'text';
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
});
