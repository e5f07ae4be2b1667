import { getApiUrl, getAuthHeaders } from './client';

interface AuthorizedImageSource {
  uri: string;
  headers: Record<string, string>;
}

/** Returns the expo-image source of a stored image. Its URL is also its disk cache key. */
export function getImageSource(key: string): AuthorizedImageSource {
  return { uri: getApiUrl(`/images/${encodeURIComponent(key)}`), headers: getAuthHeaders() };
}
