export { getThumbnailTitle } from './getThumbnailTitle';
export { NextPageStatus } from './NextPageStatus';
export { StoredImage } from './StoredImage';
export { ThumbnailCard } from './ThumbnailCard';
export { ThumbnailCardSkeleton } from './ThumbnailCardSkeleton';
export { ThumbnailFrame } from './ThumbnailFrame';
