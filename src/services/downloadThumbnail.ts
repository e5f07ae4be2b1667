import { ApiError } from '@/api/errors';
import { getImageSource } from '@/api/images';
import type { Thumbnail } from '@/api/types';
import type { Device, LocalFile } from '@/device';
import { createFileName } from '@/lib/fileName';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads the full-size JPEG of `thumbnail` to the cache. Throws ApiError on failure. */
export async function downloadThumbnail(device: Device, thumbnail: Thumbnail): Promise<LocalFile> {
  const { uri, headers } = getImageSource(thumbnail.imageKey);
  try {
    return await device.downloadFile({
      url: uri,
      headers,
      fileName: createFileName(thumbnail.title, thumbnail.id, 'jpg'),
      mimeType: 'image/jpeg',
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
  } catch (cause) {
    throw new ApiError('network', `download of ${uri} failed: ${String(cause)}`, { cause });
  }
}
