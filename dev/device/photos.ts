import { type LocalFile, PermissionDeniedError, type PickedImage } from '@/device';
import {
  calculateDownscaledSize,
  JPEG_QUALITY,
  selectOutputMimeType,
} from '@/device/imageConversion';

import { readFile, storeFile } from './files';
import { isPhotoAccessDenied } from './photoAccess';

export async function pickImage(maxDimension: number): Promise<PickedImage | null> {
  if (isPhotoAccessDenied()) throw new PermissionDeniedError('read');
  const source = await chooseFile();
  if (!source) return null;

  const bitmap = await createImageBitmap(source);
  const { width, height } = calculateDownscaledSize(bitmap, maxDimension);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('2D canvas context is unavailable');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const mimeType = selectOutputMimeType(source.type);
  const blob = await canvas.convertToBlob({ type: mimeType, quality: JPEG_QUALITY });
  return { ...storeFile(blob, source.name, mimeType), width, height };
}

/** Saves `file` as a browser download. */
export async function saveToPhotos(file: LocalFile): Promise<void> {
  if (isPhotoAccessDenied()) throw new PermissionDeniedError('add');
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = readFile(file).name;
  link.click();
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}
