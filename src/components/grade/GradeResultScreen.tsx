import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGrade } from '@/api/grades';
import { useThumbnail } from '@/api/thumbnails';
import type { Grade, ThumbnailDetail } from '@/api/types';
import { QuotaButton } from '@/components/ai/QuotaButton';
import { QuotaCaption } from '@/components/ai/QuotaCaption';
import { FeedbackCard, GradeBadge } from '@/components/score';
import { ThumbnailFrame } from '@/components/thumbnail';
import {
  Button,
  ButtonRow,
  Card,
  Divider,
  FadeIn,
  ListRow,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatDateTime } from '@/lib/format';
import { radii, spacing } from '@/theme';

import { CriteriaCard } from './CriteriaCard';
import { GradeOverview } from './GradeOverview';

const TITLE = 'Your grade';
const MAX_IMAGE_HEIGHT_FRACTION = 0.32;

export function GradeResultScreen({ id }: { id: string }): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const gradeQuery = useGrade(id);
  const thumbnailQuery = useThumbnail(gradeQuery.data?.thumbnailId);
  const { data: grade } = gradeQuery;
  const { data: thumbnail } = thumbnailQuery;

  if (!grade || !thumbnail) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={grade ? thumbnailQuery : gradeQuery} skeleton={<ResultSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} footer={<ResultFooter grade={grade} />} contentStyle={styles.content}>
      <ThumbnailFrame
        thumbnail={thumbnail}
        maxHeight={windowHeight * MAX_IMAGE_HEIGHT_FRACTION}
        badge={
          <View style={thumbnail.height > thumbnail.width && styles.portraitBadge}>
            <GradeBadge letter={grade.letter} score={grade.overall} size="large" animated />
          </View>
        }
      />
      <GradeOverview grade={grade} history={thumbnail.grades} />
      <CriteriaCard grade={grade} />
      <FadeIn index={2}>
        <FeedbackCard tone="strength" title="What works" items={grade.strengths} />
      </FadeIn>
      <FadeIn index={3}>
        <FeedbackCard tone="suggestion" title="Try next" items={grade.suggestions} />
      </FadeIn>
      <NextActions thumbnail={thumbnail} />
      <GradeMetadata grade={grade} />
    </Screen>
  );
}

function NextActions({ thumbnail }: { thumbnail: ThumbnailDetail }): ReactElement {
  return (
    <Card style={styles.actions}>
      {thumbnail.source === 'generated' && (
        <>
          <ListRow
            icon="text-outline"
            title="Edit headline"
            subtitle="Free. Keeps the same picture."
            requiresConnection
            onPress={() => router.push(`/headline/${thumbnail.id}`)}
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="git-compare-outline"
        title="Compare with…"
        subtitle="See if another option beats it."
        requiresConnection
        onPress={() => router.push({ pathname: '/compare', params: { thumbAId: thumbnail.id } })}
      />
    </Card>
  );
}

function GradeMetadata({ grade }: { grade: Grade }): ReactElement {
  const { getPlatformName } = useCatalogNames();
  return (
    <Text variant="caption" color="textSecondary" align="center">
      Graded for {getPlatformName(grade.platform)} · {formatDateTime(grade.createdAt)}
      {'\n'}Scores are an AI estimate, not real clicks.
    </Text>
  );
}

function ResultFooter({ grade }: { grade: Grade }): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      <QuotaCaption quota="gradings" />
      <ButtonRow>
        <QuotaButton
          quota="gradings"
          variant="secondary"
          label="Re-grade"
          showCount={false}
          onPress={() =>
            router.push({ pathname: '/grade', params: { thumbnailId: grade.thumbnailId } })
          }
        />
        <Button
          label="Share score card"
          icon={isNarrowWindow ? undefined : 'share-outline'}
          onPress={() => router.push(`/score-card/${grade.id}`)}
        />
      </ButtonRow>
    </>
  );
}

function ResultSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your grade" style={styles.content}>
      <Skeleton aspectRatio={16 / 9} radius={radii.frame} />
      <Skeleton width={160} height={40} />
      <Skeleton height={220} radius={radii.card} />
      <Skeleton height={72} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  // Moves the badge beside a narrow image instead of covering it.
  portraitBadge: { transform: [{ translateX: 56 }] },
  actions: { paddingVertical: 0 },
});
