import type { Thumbnail } from '@/api/types';

/** Returns the thumbnail's title, which an upload may lack. */
export function getThumbnailTitle(thumbnail: Pick<Thumbnail, 'title'>): string {
  return thumbnail.title || 'Uploaded image';
}
