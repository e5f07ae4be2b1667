import type { Platform, PlatformId, Thumbnail } from '@/api/types';
import type { PickedImage } from '@/device';

/** An image chosen for grading or comparing. A picked image gains `thumbnail` once it is uploaded. */
export type ImageSelection =
  { image: PickedImage; thumbnail?: undefined } | { image?: PickedImage; thumbnail: Thumbnail };

const DEFAULT_PLATFORM: PlatformId = 'youtube';

export function getAspectRatio({ width, height }: { width: number; height: number }): number {
  return width / height;
}

export function getSelectionAspectRatio(selection: ImageSelection): number {
  return getAspectRatio(selection.thumbnail ? selection.thumbnail : selection.image);
}

/** Returns a thumbnail's own platform, or the platform whose shape is closest to a picked image's. */
export function suggestPlatform(
  selection: ImageSelection | undefined,
  platforms: readonly Platform[],
): PlatformId {
  if (!selection) return DEFAULT_PLATFORM;
  if (selection.thumbnail) return selection.thumbnail.platform;

  const imageRatio = getAspectRatio(selection.image);
  const getDistance = (platform: Platform): number =>
    Math.abs(Math.log(getAspectRatio(platform) / imageRatio));
  const [closest] = [...platforms].sort((a, b) => getDistance(a) - getDistance(b));
  return closest?.id ?? DEFAULT_PLATFORM;
}
