import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getThumbnailTitle, StoredImage } from '@/components/thumbnail';
import type { ImageSelection } from '@/lib/imageSelection';

/** Fits a selected image inside its parent. */
export function SelectionImage({ selection }: { selection: ImageSelection }): ReactElement {
  const { image, thumbnail } = selection;
  if (thumbnail && !image) {
    return (
      <StoredImage
        imageKey={thumbnail.imageKey}
        previewKey={thumbnail.previewKey}
        label={getThumbnailTitle(thumbnail)}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <Image
      source={image?.uri}
      accessible
      accessibilityLabel="Your chosen image"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
