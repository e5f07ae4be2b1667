import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Analytics } from '@/api/types';
import { EmptyState, FadeIn, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { AdvancedSections } from './AdvancedSections';
import { FirstGradeSummary } from './FirstGradeSummary';
import { LockedSections } from './LockedSections';
import { RankedGrades } from './RankedGrades';
import { TrendCard } from './TrendCard';

export function AnalyticsReport({ analytics }: { analytics: Analytics }): ReactElement {
  const { gradeCount, trend, bestGrade, worstGrade, advancedMetrics } = analytics;

  if (!bestGrade || !worstGrade) {
    return (
      <EmptyState
        icon="trending-up"
        title="No scores yet"
        message="Grade a thumbnail to get your first score, then watch your trend take shape here."
        actionLabel="Grade a thumbnail"
        actionIcon="ribbon-outline"
        onAction={() => router.push('/grade')}
      />
    );
  }

  return (
    <FadeIn style={styles.report}>
      {gradeCount === 1 ? (
        <FirstGradeSummary grade={bestGrade} />
      ) : (
        <>
          <TrendCard trend={trend} />
          <RankedGrades bestGrade={bestGrade} worstGrade={worstGrade} />
        </>
      )}
      {advancedMetrics ? <AdvancedSections metrics={advancedMetrics} /> : <LockedSections />}
      <Text variant="caption" color="textSecondary" align="center">
        Scores are AI estimates, not real clicks.
      </Text>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ report: { gap: spacing.md } });
