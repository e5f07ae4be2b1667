import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdvancedMetrics, Criterion } from '@/api/types';
import { FeedbackCard, ScoreBar } from '@/components/score';
import { Text, useIsLargeText } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { formatCount } from '@/lib/format';
import { CRITERION_LABELS } from '@/lib/scores';
import { spacing } from '@/theme';

import { ChartCard } from './ChartCard';
import { MonthlyActivityCard } from './MonthlyActivityCard';
import { WinRateCard } from './WinRateCard';

const CRITERION_TIPS: Record<Criterion, string> = {
  clickability: 'Tease the payoff without giving it away.',
  composition: 'Give one subject most of the frame.',
  colorHarmony: 'Stick to two colors and one accent.',
  readability: 'Use fewer, bigger words.',
  emotionalImpact: 'Show one strong feeling, up close.',
  brandConsistency: 'Repeat the same colors and fonts.',
};

/** The analytics that need Pro. */
export function AdvancedSections({ metrics }: { metrics: AdvancedMetrics }): ReactElement {
  const { getPlatformName, getStyleName } = useCatalogNames();
  const isStacked = useIsLargeText();
  const [weakest] = metrics.weakestCriteria;

  return (
    <View style={styles.sections}>
      <View style={isStacked ? styles.sections : styles.row}>
        <WinRateCard
          winRate={metrics.winRate}
          gradedThumbnailCount={metrics.gradedThumbnailCount}
        />
        {weakest && (
          <FeedbackCard
            tone="suggestion"
            title="Work on this"
            style={!isStacked && styles.suggestion}
          >
            <Text variant="label">{`${CRITERION_LABELS[weakest.criterion]} · ${weakest.average}`}</Text>
            <Text variant="bodySmall">
              {`Your lowest average lately. ${CRITERION_TIPS[weakest.criterion]}`}
            </Text>
          </FeedbackCard>
        )}
      </View>
      <ChartCard title="By platform" detail="Average score">
        {metrics.platforms.map(({ platform, average, gradeCount }) => (
          <ScoreBar
            key={platform}
            label={getPlatformName(platform)}
            detail={formatCount(gradeCount, 'grade')}
            score={average}
          />
        ))}
      </ChartCard>
      <ChartCard title="By style" detail="Average score">
        {metrics.styles.map(({ styleId, average, gradeCount }) => (
          <ScoreBar
            key={styleId}
            label={getStyleName(styleId)}
            detail={formatCount(gradeCount, 'grade')}
            score={average}
          />
        ))}
        {metrics.styles.length === 0 && (
          <Text variant="bodySmall" color="textSecondary">
            Grade a thumbnail made with a preset style to see which styles work for you.
          </Text>
        )}
      </ChartCard>
      <MonthlyActivityCard months={metrics.monthlyActivity} />
      <ChartCard title="Weakest criteria" detail="Last 30 grades">
        {metrics.weakestCriteria.map(({ criterion, average }) => (
          <ScoreBar key={criterion} label={CRITERION_LABELS[criterion]} score={average} />
        ))}
      </ChartCard>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  suggestion: { flex: 1 },
});
