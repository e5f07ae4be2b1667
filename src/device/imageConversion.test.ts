import { calculateDownscaledSize, selectOutputMimeType } from './imageConversion';

describe('calculateDownscaledSize', () => {
  it.each([
    [4032, 3024, 1280, 960],
    [3024, 4032, 960, 1280],
    [1280, 720, 1280, 720],
    [32, 32, 32, 32],
    [10000, 2, 1280, 1],
  ])('scales %i×%i to %i×%i', (width, height, expectedWidth, expectedHeight) => {
    expect(calculateDownscaledSize({ width, height }, 1280)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe('selectOutputMimeType', () => {
  it.each([
    ['image/jpeg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
    ['image/webp', 'image/png'],
    [undefined, 'image/png'],
  ])('converts %s to %s', (sourceMimeType, expectedMimeType) => {
    expect(selectOutputMimeType(sourceMimeType)).toBe(expectedMimeType);
  });
});
