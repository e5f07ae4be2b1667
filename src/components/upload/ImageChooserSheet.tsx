import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { loadNextPage, useThumbnails } from '@/api/thumbnails';
import type { Thumbnail } from '@/api/types';
import { NextPageStatus, ThumbnailCard, ThumbnailCardSkeleton } from '@/components/thumbnail';
import {
  Card,
  ListRow,
  QueryFallback,
  SectionHeader,
  Sheet,
  SkeletonGroup,
  Text,
  useIsSingleColumn,
} from '@/components/ui';
import { colors, spacing } from '@/theme';

const CARD_ASPECT_RATIO = 16 / 9;

interface ChooserListProps {
  /** A thumbnail to leave out, because the other slot holds it. */
  excludedId?: string;
  onSelectThumbnail: (thumbnail: Thumbnail) => void;
  onSelectPhotos: () => void;
}

interface ImageChooserSheetProps extends ChooserListProps {
  visible: boolean;
  onClose: () => void;
  onDismiss: () => void;
}

/** Offers the photo library and the user's gallery. */
export function ImageChooserSheet({
  visible,
  onClose,
  onDismiss,
  ...listProps
}: ImageChooserSheetProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title="Choose an image"
      scrollable={false}
      onClose={onClose}
      onDismiss={onDismiss}
    >
      <ChooserList {...listProps} />
    </Sheet>
  );
}

function ChooserList({
  excludedId,
  onSelectThumbnail,
  onSelectPhotos,
}: ChooserListProps): ReactElement {
  const { thumbnails, totalCount, query } = useThumbnails();
  const isSingleColumn = useIsSingleColumn();
  const fallback = <QueryFallback query={query} skeleton={<RowSkeleton />} />;

  return (
    <FlatList
      // FlatList cannot change its column count while it is mounted.
      key={String(isSingleColumn)}
      data={thumbnails.filter(({ id }) => id !== excludedId)}
      numColumns={isSingleColumn ? 1 : 2}
      renderItem={({ item }) => (
        <ThumbnailCard
          thumbnail={item}
          areaAspectRatio={CARD_ASPECT_RATIO}
          onPress={onSelectThumbnail}
          style={[styles.card, isSingleColumn && styles.fullWidthCard]}
        />
      )}
      onEndReached={() => void loadNextPage(query)}
      ListHeaderComponent={
        <View style={styles.header}>
          <Card style={styles.photosCard}>
            <ListRow
              icon="images-outline"
              title="Choose from Photos"
              subtitle="A thumbnail made anywhere"
              onPress={onSelectPhotos}
            />
          </Card>
          <SectionHeader title="Your gallery" />
        </View>
      }
      ListEmptyComponent={
        totalCount === undefined ? (
          fallback
        ) : (
          <Text variant="bodySmall" color="textSecondary">
            {excludedId ? 'Nothing else here yet.' : 'Nothing here yet.'} Thumbnails that you
            generate or grade show up here.
          </Text>
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      columnWrapperStyle={isSingleColumn ? undefined : styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

function RowSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your gallery" style={styles.row}>
      <ThumbnailCardSkeleton style={styles.card} />
      <ThumbnailCardSkeleton style={styles.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  header: { gap: spacing.lg },
  photosCard: { paddingVertical: 0, backgroundColor: colors.background },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  card: { width: '48.3%', borderWidth: 1, borderColor: colors.track },
  fullWidthCard: { width: '100%' },
});
