import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CaptureOptions, ImageMimeType, LocalFile } from '../types';
import { moveToCache } from './cache';

const UNIFORM_TYPE_IDENTIFIERS: Record<ImageMimeType, string> = {
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
};

export function shareFile({ uri, mimeType }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

export async function captureView(view: View, options: CaptureOptions): Promise<LocalFile> {
  const isIOS = Platform.OS === 'ios';
  const bounds = view.getBoundingClientRect();
  // view-shot takes points on iOS and whole pixels on Android, and ignores a width without a height.
  const width = isIOS ? options.pixelWidth / PixelRatio.get() : options.pixelWidth;
  const height = Math.round((width * bounds.height) / bounds.width);

  const location = await captureRef(view, { format: 'png', result: 'tmpfile', width, height });
  // view-shot returns a bare path on iOS.
  const uri = await moveToCache(isIOS ? `file://${location}` : location, options.fileName);
  return { uri, mimeType: 'image/png' };
}
