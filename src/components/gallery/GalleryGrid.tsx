import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadNextPage, type ThumbnailList } from '@/api/thumbnails';
import type { Thumbnail } from '@/api/types';
import { NextPageStatus, ThumbnailCard } from '@/components/thumbnail';
import { FadeIn, RefreshErrorNotice, useIsSingleColumn, useRefreshControl } from '@/components/ui';
import { spacing } from '@/theme';

import { GalleryCell } from './GalleryCell';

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
  const columnCount = useIsSingleColumn() ? 1 : 2;
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <FadeIn style={styles.container}>
      <RefreshErrorNotice query={query} style={styles.refreshError} />
      <FlashList
        masonry
        numColumns={columnCount}
        data={thumbnails}
        renderItem={renderItem}
        CellRendererComponent={GalleryCell}
        keyExtractor={getItemKey}
        // The default keeps the old first row in view, which would hide a new thumbnail above it.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => void loadNextPage(query)}
        onEndReachedThreshold={1.5}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListFooterComponent={<NextPageStatus query={query} style={styles.footer} />}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.screen - CELL_PADDING, paddingBottom: spacing.lg },
  cell: { padding: CELL_PADDING },
  refreshError: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
  footer: { marginHorizontal: CELL_PADDING, marginTop: spacing.md },
});
