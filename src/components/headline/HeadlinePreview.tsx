import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Thumbnail } from '@/api/types';
import { ThumbnailFrame } from '@/components/thumbnail';
import { IconButton, IconCircle } from '@/components/ui';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { colors, radii, spacing } from '@/theme';

import type { HeadlinePreviewState } from './useHeadlinePreview';

const FRAME_HEIGHT_FRACTION = 0.28;
/** A quicker update shows no spinner, which would otherwise blink at every word. */
const SPINNER_DELAY_MS = 300;

interface HeadlinePreviewProps {
  thumbnail: Thumbnail;
  preview: HeadlinePreviewState;
}

/** Shows the server's rendering of the form, over the stored thumbnail. */
export function HeadlinePreview({ thumbnail, preview }: HeadlinePreviewProps): ReactElement {
  const { height } = useWindowDimensions();
  const { status, imageUri, retry } = preview;
  const isSlow = useDelayedFlag(status === 'loading', SPINNER_DELAY_MS);

  return (
    <ThumbnailFrame thumbnail={thumbnail} maxHeight={height * FRAME_HEIGHT_FRACTION}>
      {/* No transition: the stored thumbnail's headline would show through a cross-fade. */}
      {imageUri !== undefined && (
        <Image
          source={{ uri: imageUri }}
          accessible
          accessibilityLabel="Preview of the new headline"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isSlow && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label="Updating the preview" color={colors.accent} />
        </View>
      )}
      {status !== 'loading' && status !== 'ready' && (
        <View style={styles.scrim}>
          {status === 'offline' && (
            <IconCircle name="cloud-offline-outline" color="text" background="surface" />
          )}
          {status === 'failed' && (
            <IconButton
              icon="refresh"
              label="Retry the preview"
              color="accent"
              onPress={retry}
              style={styles.retry}
            />
          )}
        </View>
      )}
    </ThumbnailFrame>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  retry: { borderRadius: radii.pill, backgroundColor: colors.surface },
});
