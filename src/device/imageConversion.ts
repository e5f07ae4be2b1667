import type { ImageMimeType } from './types';

interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.9;

const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/** Returns PNG for any source that may hold transparency, which a JPEG encoder would paint black. */
export function selectOutputMimeType(sourceMimeType: string | undefined): ImageMimeType {
  return OPAQUE_MIME_TYPES.includes(sourceMimeType ?? '') ? 'image/jpeg' : 'image/png';
}

/** Scales `size` so that neither side exceeds `maxDimension`. Never upscales. */
export function calculateDownscaledSize({ width, height }: Size, maxDimension: number): Size {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
