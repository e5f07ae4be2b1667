import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Thumbnail } from '@/api/types';
import { ThumbnailFrame } from '@/components/thumbnail';
import { Chip, Icon, Text } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { formatDate } from '@/lib/format';
import { PLATFORM_ICONS } from '@/lib/platformIcons';
import { colors, radii, spacing } from '@/theme';

import { ImageViewer } from './ImageViewer';

/** The header truncates a title that has less window width than this for each column. */
const WINDOW_WIDTH_PER_COLUMN = 20;
/** CJK characters and emoji, which take two columns. */
const WIDE_CHARACTER = /[\u2e80-\uffff]/g;

/** The image, which opens full screen, with its platform, style and date. */
export function ThumbnailOverview({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const { getPlatformName, getStyleName } = useCatalogNames();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { title = '', platform, styleId } = thumbnail;
  const { width } = useWindowDimensions();
  const columnCount = title.length + (title.match(WIDE_CHARACTER)?.length ?? 0);
  const isTitleTruncated = columnCount * WINDOW_WIDTH_PER_COLUMN > width;

  return (
    <>
      <ThumbnailFrame thumbnail={thumbnail} onPress={() => setIsViewerOpen(true)}>
        <View style={styles.expandIcon}>
          <Icon name="expand-outline" size={16} color="textInverse" />
        </View>
      </ThumbnailFrame>
      {isTitleTruncated && (
        <Text variant="bodyStrong" selectable>
          {title}
        </Text>
      )}
      <View style={styles.tags}>
        <Chip icon={PLATFORM_ICONS[platform]} label={getPlatformName(platform)} />
        {styleId && <Chip label={getStyleName(styleId)} />}
        {thumbnail.profileId && <Chip label="Brand style" />}
        {thumbnail.source === 'uploaded' && <Chip label="Uploaded" />}
        <Chip label={formatDate(thumbnail.createdAt)} />
      </View>
      <ImageViewer
        visible={isViewerOpen}
        thumbnail={thumbnail}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  expandIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
