import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Usage, UsageCounter } from '@/api/types';
import {
  Card,
  Divider,
  FieldLabel,
  ProgressBar,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
  useIsLargeText,
} from '@/components/ui';
import { useCurrentPlan } from '@/hooks/useCurrentPlan';
import { formatDate } from '@/lib/format';
import { spacing, type ColorName } from '@/theme';

const WARNING_FRACTION = 0.8;

/** The period's usage bars. Pressing them opens the plans. */
export function UsageCard({ usage }: { usage: Usage }): ReactElement {
  const planName = useCurrentPlan()?.name;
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

export function UsageSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your usage">
      <Card style={styles.card}>
        <Skeleton width="40%" height={12} style={styles.skeletonLine} />
        <Divider />
        <Skeleton height={12} style={styles.skeletonLine} />
        <Skeleton height={12} style={styles.skeletonLine} />
        <Skeleton height={12} style={styles.skeletonLine} />
      </Card>
    </SkeletonGroup>
  );
}

function UsageBar({ label, counter }: { label: string; counter: UsageCounter }): ReactElement {
  const isLargeText = useIsLargeText();
  const { usedCount, limit } = counter;
  const fraction = usedCount / limit;

  return (
    <View aria-label={`${label}: ${usedCount} of ${limit} used`} style={styles.row}>
      <Text variant="bodySmall" style={isLargeText ? styles.fullWidthLabel : styles.label}>
        {label}
      </Text>
      <ProgressBar value={fraction} color={getBarColor(fraction)} style={styles.bar} />
      <Text variant="label" align="right" style={styles.count}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { width: '40%' },
  fullWidthLabel: { width: '100%' },
  count: { minWidth: 60, paddingLeft: spacing.sm },
  // Without a basis, the bar would stay beside a full-width label and have no width.
  bar: { flexGrow: 1, flexBasis: 48 },
  skeletonLine: { marginVertical: spacing.xs },
});
