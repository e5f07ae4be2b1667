import { useState, type ReactElement } from 'react';

import { useThumbnails } from '@/api/thumbnails';
import { GalleryFallback } from '@/components/gallery/GalleryFallback';
import { GalleryFilterBar, type GalleryFilters } from '@/components/gallery/GalleryFilterBar';
import { GalleryGrid } from '@/components/gallery/GalleryGrid';
import { GallerySummary } from '@/components/gallery/GallerySummary';
import { Screen } from '@/components/ui';
import { getDateBounds } from '@/lib/dateRange';

export default function GalleryScreen(): ReactElement {
  const [filters, setFilters] = useState<GalleryFilters>({});
  const { dateRange, ...catalogFilters } = filters;
  const queryFilters = { ...catalogFilters, ...(dateRange && getDateBounds(dateRange)) };
  const { thumbnails, totalCount, query } = useThumbnails(queryFilters);

  const hasFilters = Object.values(filters).some(Boolean);
  const status = { totalCount, hasFilters, onClearFilters: () => setFilters({}) };

  return (
    <Screen
      header="tab"
      title="Gallery"
      headerRight={<GallerySummary {...status} />}
      offlineMessage="You're offline. Showing saved thumbnails."
      scrollable={false}
    >
      {(hasFilters || totalCount !== 0) && (
        <GalleryFilterBar value={filters} onChange={setFilters} />
      )}
      {thumbnails.length > 0 ? (
        // The key resets the scroll position when the filters change.
        <GalleryGrid key={JSON.stringify(queryFilters)} thumbnails={thumbnails} query={query} />
      ) : (
        <GalleryFallback {...status} query={query} />
      )}
    </Screen>
  );
}
