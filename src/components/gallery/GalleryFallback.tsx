import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/network';
import type { ThumbnailList } from '@/api/thumbnails';
import { EmptyState, QueryFallback, useRefreshControl } from '@/components/ui';
import { spacing } from '@/theme';

import { GallerySkeleton } from './GallerySkeleton';

interface GalleryFallbackProps extends Pick<ThumbnailList, 'totalCount' | 'query'> {
  hasFilters: boolean;
  onClearFilters: () => void;
}

/** Stands in for the grid while there is no thumbnail to show. */
export function GalleryFallback({
  totalCount,
  query,
  hasFilters,
  onClearFilters,
}: GalleryFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(query.refetch);
  const hasData = totalCount !== undefined;

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {!hasData && <QueryFallback query={query} skeleton={<GallerySkeleton />} />}
      {hasData && hasFilters && (
        <EmptyState
          icon="search"
          title="No matches"
          message={
            isOnline
              ? 'None of your thumbnails fit these filters.'
              : 'None of the thumbnails saved on this phone fit these filters.'
          }
          actionLabel="Show all thumbnails"
          onAction={onClearFilters}
        />
      )}
      {hasData && !hasFilters && (
        <EmptyState
          title="Nothing here yet"
          message="Everything you generate or grade lands here. Start with your next video's title."
          actionLabel="Make my first thumbnail"
          actionIcon="sparkles"
          onAction={() => router.push('/generate')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
