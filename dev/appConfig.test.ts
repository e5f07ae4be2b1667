import type { ConfigContext } from 'expo/config';

import createConfig from '../app.config';
import { getDevApiUrl } from './apiUrl';

afterEach(() => jest.restoreAllMocks());

function createConfigWithApiUrl(apiUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return createConfig({ config: {} } as ConfigContext);
}

it('accepts an HTTPS address for a release', () => {
  const config = createConfigWithApiUrl('https://api.example.com');

  expect(config.extra).toEqual({ apiUrl: 'https://api.example.com' });
});

it.each(['', 'api.example.com', 'http://api.example.com'])('rejects %j for a release', (url) => {
  expect(() => createConfigWithApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});

it('rejects a privacy policy address that is not HTTPS', () => {
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_PRIVACY_URL: 'example.com' });

  expect(() => createConfigWithApiUrl('https://api.example.com')).toThrow(
    'EXPO_PUBLIC_PRIVACY_URL must be an https:// URL',
  );
});

it("finds the dev server on the bundle's host", () => {
  expect(getDevApiUrl('http://192.168.1.20:8081')).toBe('http://192.168.1.20:8080');
});
