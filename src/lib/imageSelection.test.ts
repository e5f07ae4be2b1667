import { PICKED_IMAGE } from '@/test/fakeDevice';
import { buildConfig, buildThumbnail } from '@/test/fixtures';

import { suggestPlatform } from './imageSelection';

const { platforms } = buildConfig();

it.each([
  [1280, 720, 'youtube'],
  [591, 1280, 'tiktok'],
  [1024, 1280, 'instagram'],
  [1280, 427, 'twitter'],
  [1200, 630, 'facebook'],
])('suggests the platform closest to %i×%i', (width, height, expectedPlatform) => {
  const image = { ...PICKED_IMAGE, width, height };

  expect(suggestPlatform({ image }, platforms)).toBe(expectedPlatform);
});

it("suggests a stored thumbnail's own platform", () => {
  const thumbnail = buildThumbnail({ platform: 'facebook' });

  expect(suggestPlatform({ thumbnail }, platforms)).toBe('facebook');
});
