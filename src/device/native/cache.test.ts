import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearCaches, moveToCache, prefetchImage } from './cache';

jest.mock('expo-image', () => ({
  Image: { prefetch: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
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

describe('prefetchImage', () => {
  const source = { uri: 'https://api.example.com/images/key', headers: { Authorization: 'token' } };

  it('stores the image on disk, with its headers', async () => {
    jest.mocked(Image.prefetch).mockResolvedValue(true);

    await prefetchImage(source);

    expect(Image.prefetch).toHaveBeenCalledWith(source.uri, {
      headers: source.headers,
      cachePolicy: 'disk',
    });
  });

  it('rejects when the image was not stored', async () => {
    jest.mocked(Image.prefetch).mockResolvedValue(false);

    await expect(prefetchImage(source)).rejects.toThrow(source.uri);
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
