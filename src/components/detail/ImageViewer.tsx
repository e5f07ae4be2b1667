import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Thumbnail } from '@/api/types';
import { getThumbnailTitle, StoredImage } from '@/components/thumbnail';
import { IconButton, Overlay, Text } from '@/components/ui';
import { formatDimensions } from '@/lib/format';
import { colors, radii, spacing } from '@/theme';

import { useZoomGesture } from './useZoomGesture';

interface ImageViewerProps {
  visible: boolean;
  thumbnail: Thumbnail;
  onClose: () => void;
}

/** Shows a thumbnail full screen, with pinch and double-tap zoom and swipe to close. */
export function ImageViewer({ visible, ...props }: ImageViewerProps): ReactElement {
  return (
    <Overlay visible={visible} onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}

function ViewerContent({ thumbnail, onClose }: Omit<ImageViewerProps, 'visible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const viewport = useWindowDimensions();
  const fitScale = Math.min(viewport.width / thumbnail.width, viewport.height / thumbnail.height);
  const imageSize = { width: thumbnail.width * fitScale, height: thumbnail.height * fitScale };
  const zoom = useZoomGesture({ contentSize: imageSize, viewport, onDismiss: onClose });

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={zoom.style}>
            <StoredImage
              imageKey={thumbnail.imageKey}
              previewKey={thumbnail.previewKey}
              label={getThumbnailTitle(thumbnail)}
              allowDownscaling={false}
              style={imageSize}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="close"
          label="Close"
          color="textInverse"
          onPress={onClose}
          style={styles.control}
        />
        <Text variant="caption" color="textInverse" style={[styles.control, styles.dimensions]}>
          {formatDimensions(thumbnail.width, thumbnail.height)}
        </Text>
        <IconButton
          icon="search"
          label="Zoom in or out"
          color="textInverse"
          onPress={zoom.toggleZoom}
          style={styles.control}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  toolbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  control: { borderRadius: radii.pill, backgroundColor: colors.imageScrim },
  dimensions: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
