import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useThumbnails } from '@/api/thumbnails';
import type { Thumbnail } from '@/api/types';
import { ThumbnailCard, ThumbnailCardSkeleton } from '@/components/thumbnail';
import { FadeIn, QueryFallback, SectionHeader, SkeletonGroup, useIconScale } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { formatRelativeDate } from '@/lib/format';
import { spacing } from '@/theme';

import { FirstThumbnailCard } from './FirstThumbnailCard';

const RECENT_COUNT = 5;
const IMAGE_HEIGHT = 108;

function openThumbnail({ id }: Thumbnail): void {
  router.navigate(`/thumbnail/${id}`);
}

export function RecentThumbnails(): ReactElement {
  const { getPlatformName } = useCatalogNames();
  const { thumbnails, totalCount, query } = useThumbnails();
  // A card is as wide as its image, and its caption needs more width at a large text size.
  const imageHeight = IMAGE_HEIGHT * useIconScale();

  if (totalCount === 0) {
    return <FirstThumbnailCard />;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Recent"
        actionLabel="See all"
        onAction={() => router.navigate('/gallery')}
      />
      {totalCount === undefined ? (
        <QueryFallback query={query} skeleton={<RecentSkeleton />} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        >
          {thumbnails.slice(0, RECENT_COUNT).map((thumbnail, index) => (
            <FadeIn key={thumbnail.id} index={index}>
              <ThumbnailCard
                thumbnail={thumbnail}
                subtitle={`${getPlatformName(thumbnail.platform)} · ${formatRelativeDate(thumbnail.createdAt)}`}
                imageHeight={imageHeight}
                onPress={openThumbnail}
              />
            </FadeIn>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

function RecentSkeleton(): ReactElement {
  return (
    <SkeletonGroup
      label="Loading your recent thumbnails"
      style={[styles.list, styles.listContent, styles.skeleton]}
    >
      <ThumbnailCardSkeleton style={styles.skeletonCard} />
      <ThumbnailCardSkeleton style={styles.skeletonCard} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  // The row scrolls from edge to edge, and its vertical padding keeps the cards' shadows unclipped.
  list: { marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
  skeletonCard: { width: 204 },
});
