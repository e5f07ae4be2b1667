export { getThumbnailTitle } from './getThumbnailTitle';
export { StoredImage } from './StoredImage';
export { ThumbnailCard } from './ThumbnailCard';
export { ThumbnailCardSkeleton } from './ThumbnailCardSkeleton';
export { ThumbnailFrame } from './ThumbnailFrame';
