import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import { PermissionDeniedError } from '../errors';
import { calculateDownscaledSize, JPEG_QUALITY, selectOutputMimeType } from '../imageConversion';
import type { LocalFile, PickedImage } from '../types';
import { moveToCache } from './cache';

export async function pickImage(maxDimension: number): Promise<PickedImage | null> {
  const asset = await launchPicker();
  if (!asset) return null;
  try {
    return await convertImage(asset, maxDimension);
  } finally {
    // The picker's copy is full size and still has its location metadata.
    new File(asset.uri).delete();
  }
}

export async function saveToPhotos(file: LocalFile): Promise<void> {
  const isWriteOnly = true;
  const { granted } = await MediaLibrary.requestPermissionsAsync(isWriteOnly, []);
  if (!granted) throw new PermissionDeniedError('add');
  await MediaLibrary.Asset.create(file.uri);
}

/** The system picker shares only the chosen image, so access is checked after a failure instead of requested. */
async function launchPicker(): Promise<ImagePicker.ImagePickerAsset | undefined> {
  try {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
    });
    return assets?.[0];
  } catch (error) {
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    throw status === ImagePicker.PermissionStatus.DENIED
      ? new PermissionDeniedError('read')
      : error;
  }
}

async function convertImage(
  asset: ImagePicker.ImagePickerAsset,
  maxDimension: number,
): Promise<PickedImage> {
  const mimeType = selectOutputMimeType(asset.mimeType);
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    // The decoded image is upright; the asset's width and height can be 0 or ignore the EXIF orientation.
    const original = await context.renderAsync();
    const size = calculateDownscaledSize(original, maxDimension);
    original.release();

    const resized = await context.resize(size).renderAsync();
    const { uri, width, height } = await resized.saveAsync({
      format: mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    resized.release();
    return { uri: await moveToCache(uri), mimeType, width, height };
  } finally {
    context.release();
  }
}
