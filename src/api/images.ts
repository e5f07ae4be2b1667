import { getApiUrl, getAuthHeaders } from './client';
import type { FontId } from './types';

interface AuthorizedImageSource {
  uri: string;
  headers: Record<string, string>;
}

/** Returns the expo-image source of a stored image. Its URL is also its disk cache key. */
export function getImageSource(key: string): AuthorizedImageSource {
  return { uri: getApiUrl(`/images/${encodeURIComponent(key)}`), headers: getAuthHeaders() };
}

/** Returns the expo-image source of a sample headline in a style profile's colors and fonts. */
export function getHeadlineSampleSource(colors: string[], fonts: FontId[]): AuthorizedImageSource {
  const query = new URLSearchParams({ colors: colors.join(), fonts: fonts.join() });
  return { uri: getApiUrl(`/headline-sample?${query}`), headers: getAuthHeaders() };
}
