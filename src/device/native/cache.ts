import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { RemoteImage } from '../types';

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'images');
}

/** Returns the location for `fileName` in the directory that `clearCaches` deletes. */
export function prepareCacheFile(fileName: string): File {
  const directory = getCacheDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Moves a library's temporary file into the cache directory and returns its new URI. */
export async function moveToCache(uri: string, fileName?: string): Promise<string> {
  const source = new File(uri);
  const destination = prepareCacheFile(fileName ?? source.name);
  await source.move(destination, { overwrite: true });
  return destination.uri;
}

export async function prefetchImage({ uri, headers }: RemoteImage): Promise<void> {
  const isCached = await Image.prefetch(uri, { headers, cachePolicy: 'disk' });
  if (!isCached) throw new Error(`prefetch of ${uri} failed`);
}

export async function clearCaches(): Promise<void> {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
