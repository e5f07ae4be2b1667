import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getImageSource } from '@/api/images';
import { useIsOnline } from '@/api/network';
import { Icon } from '@/components/ui';
import { durations } from '@/lib/motion';

interface StoredImageProps {
  imageKey: string;
  /** A smaller copy, shown until the image loads and whenever it cannot. */
  previewKey?: string;
  /** The accessible name. Without it the image is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** When false, the image is decoded at full resolution, for zooming. */
  allowDownscaling?: boolean;
  blurRadius?: number;
  /** Shown until the image or its preview loads or fails. */
  loadingIndicator?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Displays an image from the API, through the disk cache. */
export function StoredImage({
  imageKey,
  previewKey,
  label,
  loadingIndicator,
  style,
  ...layerProps
}: StoredImageProps): ReactElement {
  const [settledKey, setSettledKey] = useState<string>();
  const onLoadEnd = loadingIndicator ? () => setSettledKey(imageKey) : undefined;

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="img"
      aria-label={label}
      style={[styles.container, style]}
    >
      {settledKey !== imageKey && loadingIndicator}
      {previewKey ? (
        <ImageLayer
          imageKey={previewKey}
          contentFit={layerProps.contentFit}
          showsFailure
          onLoadEnd={onLoadEnd}
        />
      ) : null}
      <ImageLayer
        imageKey={imageKey}
        showsFailure={!previewKey}
        onLoadEnd={onLoadEnd}
        {...layerProps}
      />
    </View>
  );
}

interface ImageLayerProps extends Omit<
  StoredImageProps,
  'previewKey' | 'label' | 'loadingIndicator' | 'style'
> {
  showsFailure: boolean;
  onLoadEnd?: () => void;
}

function ImageLayer({
  imageKey,
  contentFit = 'cover',
  allowDownscaling,
  blurRadius,
  showsFailure,
  onLoadEnd,
}: ImageLayerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const source = useMemo(() => getImageSource(imageKey), [imageKey]);
  // A failure applies to one key and one connectivity state, so a reconnect loads the image again.
  const attemptId = `${imageKey}:${isOnline}`;
  const [failedAttemptId, setFailedAttemptId] = useState<string>();

  if (failedAttemptId === attemptId) {
    return showsFailure ? <Icon name="image-outline" size={24} color="neutralFill" /> : null;
  }
  return (
    <Image
      source={source}
      recyclingKey={imageKey}
      alt=""
      accessible={false}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      allowDownscaling={allowDownscaling}
      blurRadius={blurRadius}
      transition={isMotionReduced ? 0 : durations.short}
      onLoad={() => setFailedAttemptId(undefined)}
      onLoadEnd={onLoadEnd}
      onError={() => setFailedAttemptId(attemptId)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
