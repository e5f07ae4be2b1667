import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Thumbnail } from '@/api/types';
import { ThumbnailFrame } from '@/components/thumbnail';
import { Chip, Icon, Text } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { formatDate } from '@/lib/format';
import { PLATFORM_ICONS } from '@/lib/platformIcons';
import { colors, radii, spacing } from '@/theme';

import { ImageViewer } from './ImageViewer';

/** The header truncates a longer title, so it is repeated in full under the image. */
const MAX_HEADER_TITLE_LENGTH = 20;

/** The image, which opens full screen, with its platform, style and date. */
export function ThumbnailOverview({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const { getPlatformName, getStyleName } = useCatalogNames();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { title = '', platform, styleId } = thumbnail;

  return (
    <>
      <ThumbnailFrame thumbnail={thumbnail} onPress={() => setIsViewerOpen(true)}>
        <View style={styles.expandIcon}>
          <Icon name="expand-outline" size={16} color="textInverse" />
        </View>
      </ThumbnailFrame>
      {title.length > MAX_HEADER_TITLE_LENGTH && (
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
