import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CaptureOptions, LocalFile } from '@/device';

import { readFile, storeFile } from './files';
import { createElement, showSystemDialog } from './systemDialog';

export function shareFile(file: LocalFile): Promise<void> {
  const { name } = readFile(file);
  const image = createElement('img', 'width: 100%; max-height: 55vh; object-fit: contain');
  image.src = file.uri;
  image.alt = name;
  const link = createElement('a', '', name);
  link.href = file.uri;
  link.download = name;
  return showSystemDialog('Share sheet', image, link);
}

export async function captureView(view: View, options: CaptureOptions): Promise<LocalFile> {
  const bounds = view.getBoundingClientRect();
  const dataUri = await captureRef(view, {
    format: 'png',
    result: 'data-uri',
    width: options.pixelWidth,
    height: Math.round((options.pixelWidth * bounds.height) / bounds.width),
  });
  const response = await fetch(dataUri);
  return storeFile(await response.blob(), options.fileName, 'image/png');
}
