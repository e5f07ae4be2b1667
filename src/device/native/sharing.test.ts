import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { moveToCache } from './cache';
import { captureView, shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./cache', () => ({ moveToCache: jest.fn() }));

describe('shareFile', () => {
  it('names the file type for both platforms', async () => {
    await shareFile({ uri: 'file:///cache/images/card.png', mimeType: 'image/png' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/images/card.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });
});

describe('captureView', () => {
  const view = { getBoundingClientRect: () => ({ width: 360, height: 450 }) } as View;
  const options = { fileName: 'card.png', pixelWidth: 1080 };

  beforeEach(() => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    jest
      .mocked(captureRef)
      .mockResolvedValue(Platform.OS === 'ios' ? '/tmp/1.png' : 'file:///tmp/1.png');
  });

  it('passes the size in points on iOS and in pixels on Android', async () => {
    const expectedSize = Platform.select({
      ios: { width: 360, height: 450 },
      default: { width: 1080, height: 1350 },
    });

    await captureView(view, options);

    expect(captureRef).toHaveBeenCalledWith(view, {
      format: 'png',
      result: 'tmpfile',
      ...expectedSize,
    });
  });

  it('moves the capture to the cache by its file URL', async () => {
    await captureView(view, options);

    expect(moveToCache).toHaveBeenCalledWith('file:///tmp/1.png', 'card.png');
  });
});
