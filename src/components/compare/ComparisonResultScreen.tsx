import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useComparison } from '@/api/comparisons';
import { useIsOnline } from '@/api/network';
import { useThumbnail } from '@/api/thumbnails';
import type { Comparison, Thumbnail } from '@/api/types';
import { FeedbackCard } from '@/components/score';
import {
  Button,
  ButtonRow,
  FadeIn,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
  useAnnouncement,
  type ButtonProps,
} from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useThumbnailExport } from '@/hooks/useThumbnailExport';
import { formatDateTime } from '@/lib/format';
import { radii, spacing } from '@/theme';

import { CriteriaComparison } from './CriteriaComparison';
import { OptionPair } from './OptionPair';

export function ComparisonResultScreen({ id }: { id: string }): ReactElement {
  const comparisonQuery = useComparison(id);
  const { data: comparison } = comparisonQuery;
  const queryA = useThumbnail(comparison?.thumbAId);
  const queryB = useThumbnail(comparison?.thumbBId);

  if (comparison && queryA.data && queryB.data) {
    return <ComparisonResult comparison={comparison} thumbA={queryA.data} thumbB={queryB.data} />;
  }
  return (
    <Screen title="Comparison">
      <QueryFallback
        query={[comparisonQuery, queryA].find((query) => !query.data) ?? queryB}
        skeleton={<ResultSkeleton />}
      />
    </Screen>
  );
}

interface ComparisonResultProps {
  comparison: Comparison;
  thumbA: Thumbnail;
  thumbB: Thumbnail;
}

function ComparisonResult(props: ComparisonResultProps): ReactElement {
  const { comparison, thumbA, thumbB } = props;
  const { winner, gradeA, gradeB } = comparison;
  const { getPlatformName } = useCatalogNames();
  const margin = Math.abs(gradeA.overall - gradeB.overall);
  const title = winner === 'tie' ? "It's a tie" : `Option ${winner} wins by ${margin}`;
  useAnnouncement(title);

  return (
    <Screen title={title} footer={<ResultFooter {...props} />} contentStyle={styles.content}>
      <OptionPair
        selectionA={{ thumbnail: thumbA }}
        selectionB={{ thumbnail: thumbB }}
        comparison={comparison}
      />
      <CriteriaComparison comparison={comparison} />
      <FadeIn index={2}>
        <FeedbackCard
          tone="suggestion"
          title={winner === 'tie' ? 'Too close to call' : `Why ${winner} wins`}
          items={comparison.reasons}
        >
          {winner === 'tie' && (
            <Text variant="caption" color="textSecondary">
              A gap of 2 points or less counts as a tie.
            </Text>
          )}
        </FeedbackCard>
      </FadeIn>
      {winner === 'tie' && (
        <ButtonRow>
          <SaveButton variant="secondary" label="Save A" thumbnail={thumbA} />
          <SaveButton variant="secondary" label="Save B" thumbnail={thumbB} />
        </ButtonRow>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Compared for {getPlatformName(gradeA.platform)} · {formatDateTime(comparison.createdAt)}
        {'\n'}Scores are an AI estimate, not real clicks.
      </Text>
    </Screen>
  );
}

function ResultFooter({ comparison, thumbA, thumbB }: ComparisonResultProps): ReactElement {
  const isOnline = useIsOnline();
  const { winner } = comparison;

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="textSecondary" align="center">
          Comparing and saving need a connection.
        </Text>
      )}
      <ButtonRow>
        <Button
          variant={winner === 'tie' ? 'primary' : 'secondary'}
          label="Compare more"
          disabled={!isOnline}
          onPress={() => router.push('/compare')}
        />
        {winner !== 'tie' && (
          <SaveButton label="Save winner" thumbnail={winner === 'A' ? thumbA : thumbB} />
        )}
      </ButtonRow>
    </>
  );
}

interface SaveButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  thumbnail: Thumbnail;
}

function SaveButton({ thumbnail, ...buttonProps }: SaveButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const isNarrowWindow = useIsNarrowWindow();
  const { saveThumbnail, isSaving, permissionDialog } = useThumbnailExport();
  return (
    <>
      <Button
        {...buttonProps}
        icon={isNarrowWindow ? undefined : 'download-outline'}
        loading={isSaving}
        disabled={!isOnline}
        onPress={() => saveThumbnail(thumbnail)}
      />
      {permissionDialog}
    </>
  );
}

function ResultSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading the comparison" style={styles.content}>
      <View style={styles.skeletonPair}>
        <Skeleton width="48.5%" height={140} radius={radii.frame} />
        <Skeleton width="48.5%" height={140} radius={radii.frame} />
      </View>
      <Skeleton height={296} radius={radii.card} />
      <Skeleton height={84} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  skeletonPair: { flexDirection: 'row', justifyContent: 'space-between' },
});
