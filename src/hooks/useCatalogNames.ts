import { useConfig } from '@/api/config';
import type { PlatformId, StyleId } from '@/api/types';

interface CatalogNames {
  getPlatformName: (id: PlatformId) => string;
  getStyleName: (id: StyleId) => string;
}

/** Resolves catalog IDs to display names. An ID stands in for its name until the config loads. */
export function useCatalogNames(): CatalogNames {
  const { data: config } = useConfig();
  return {
    getPlatformName: (id) => config?.platforms.find((platform) => platform.id === id)?.name ?? id,
    getStyleName: (id) => config?.styles.find((style) => style.id === id)?.name ?? id,
  };
}
