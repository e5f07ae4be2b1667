import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearCaches, moveToCache } from './cache';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

function createTemporaryFile(content: string) {
  const file = new File(Paths.cache, 'capture.png');
  file.write(content);
  return file.uri;
}

describe('moveToCache', () => {
  it('replaces an earlier file of the same name', async () => {
    await moveToCache(createTemporaryFile('first'), 'card.png');

    const uri = await moveToCache(createTemporaryFile('second'), 'card.png');

    await expect(new File(uri).text()).resolves.toBe('second');
  });
});

describe('clearCaches', () => {
  it('deletes cached files', async () => {
    const uri = await moveToCache(createTemporaryFile('image'));

    await clearCaches();

    expect(new File(uri).exists).toBe(false);
  });

  it('clears the image caches in memory and on disk', async () => {
    await clearCaches();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
