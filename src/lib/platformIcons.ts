import type { PlatformId } from '@/api/types';

export const PLATFORM_ICONS = {
  youtube: 'logo-youtube',
  tiktok: 'logo-tiktok',
  instagram: 'logo-instagram',
  twitter: 'logo-x',
  facebook: 'logo-facebook',
} as const satisfies Record<PlatformId, string>;
