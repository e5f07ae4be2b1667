import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/network';
import type { ThumbnailList } from '@/api/thumbnails';
import type { Thumbnail } from '@/api/types';
import { ThumbnailCard } from '@/components/thumbnail';
import { FadeIn, Notice, RefreshErrorNotice, useRefreshControl } from '@/components/ui';
import { colors, spacing } from '@/theme';

const COLUMN_COUNT = 2;
/** Half of the gap between cards. */
const CELL_PADDING = 5;

function openThumbnail(thumbnail: Thumbnail): void {
  router.push(`/thumbnail/${thumbnail.id}`);
}

function getItemKey(thumbnail: Thumbnail): string {
  return thumbnail.id;
}

function renderItem({ item }: ListRenderItemInfo<Thumbnail>): ReactElement {
  return (
    <View style={styles.cell}>
      <ThumbnailCard thumbnail={item} onPress={openThumbnail} />
    </View>
  );
}

type GalleryGridProps = Pick<ThumbnailList, 'thumbnails' | 'query'>;

export function GalleryGrid({ thumbnails, query }: GalleryGridProps): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);

  async function loadNextPage(): Promise<void> {
    // Fetching a page would cancel a running refetch and keep stale pages, so await that first.
    if (query.isRefetching || query.isPaused) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FadeIn style={styles.container}>
      <RefreshErrorNotice query={query} style={styles.refreshError} />
      <FlashList
        masonry
        numColumns={COLUMN_COUNT}
        data={thumbnails}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        // The default keeps the old first row in view, which would hide a new thumbnail above it.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => void loadNextPage()}
        onEndReachedThreshold={1.5}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      />
    </FadeIn>
  );
}

function NextPageStatus({ query }: Pick<ThumbnailList, 'query'>): ReactElement {
  if (!useIsOnline()) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message="Older thumbnails will load when you're back online."
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message="Couldn't load older thumbnails."
        actionLabel="Retry"
        onAction={() => void query.fetchNextPage()}
        style={styles.footer}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label="Loading older thumbnails"
      color={colors.accent}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.screen - CELL_PADDING, paddingBottom: spacing.lg },
  cell: { padding: CELL_PADDING },
  refreshError: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
  footer: { marginHorizontal: CELL_PADDING, marginTop: spacing.md },
});
