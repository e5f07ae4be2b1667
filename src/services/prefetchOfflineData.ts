import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';

import { meQuery, usageQuery } from '@/api/account';
import { analyticsQuery } from '@/api/analytics';
import { elementsQuery, profilesQuery } from '@/api/brand';
import { configQuery } from '@/api/config';
import { getHeadlineSampleSource, getImageSource } from '@/api/images';
import { queryClient } from '@/api/queryClient';
import { createThumbnailQuery } from '@/api/thumbnails';
import type { Thumbnail } from '@/api/types';
import type { Device } from '@/device';

/**
 * Caches what the offline screens need before the user visits them. Images are fetched one at
 * a time, to leave the connection to the current screen, until `signal` aborts or an image fails.
 */
export async function prefetchOfflineData(
  device: Device,
  thumbnails: Thumbnail[],
  signal: AbortSignal,
): Promise<void> {
  await Promise.all([
    prefetchIfInactive(configQuery),
    prefetchIfInactive(meQuery),
    prefetchIfInactive(usageQuery),
    prefetchIfInactive(analyticsQuery),
  ]);
  if (queryClient.getQueryData(usageQuery.queryKey)?.plan === 'pro') {
    await Promise.all([prefetchIfInactive(profilesQuery), prefetchIfInactive(elementsQuery)]);
  }

  for (const thumbnail of thumbnails) {
    if (signal.aborted) return;
    const query = createThumbnailQuery(thumbnail.id);
    const cached = queryClient.getQueryData<Thumbnail>(query.queryKey);
    const isCurrent = cached !== undefined && cached.latestGrade?.id === thumbnail.latestGrade?.id;
    await Promise.all([
      device.prefetchImage(getImageSource(thumbnail.previewKey)),
      isCurrent || prefetchIfInactive({ ...query, staleTime: 0 }),
    ]);
  }
  for (const { colors, fonts } of queryClient.getQueryData(profilesQuery.queryKey) ?? []) {
    if (signal.aborted) return;
    await device.prefetchImage(getHeadlineSampleSource(colors, fonts));
  }
}

/** A mounted screen manages its own query; a prefetch would turn its error state into a skeleton. */
async function prefetchIfInactive<Data, Key extends QueryKey>(
  options: FetchQueryOptions<Data, Error, Data, Key>,
): Promise<void> {
  const isActive = queryClient.getQueryCache().find({ queryKey: options.queryKey })?.isActive();
  if (!isActive) await queryClient.prefetchQuery(options);
}
