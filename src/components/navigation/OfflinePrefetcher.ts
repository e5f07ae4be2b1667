import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/api/network';
import { createThumbnailListQuery } from '@/api/thumbnails';
import { useDevice } from '@/device';
import { prefetchOfflineData } from '@/services/prefetchOfflineData';

/** Lets the visible screen load first. */
const PREFETCH_DELAY_MS = 1500;

/** Updates the offline cache whenever the gallery's first page changes or the network returns. */
export function OfflinePrefetcher(): null {
  const device = useDevice();
  const isOnline = useIsOnline();
  const { data } = useInfiniteQuery({ ...createThumbnailListQuery(), enabled: false });
  const thumbnails = data?.pages[0]?.items;

  useEffect(() => {
    if (!isOnline || !thumbnails) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      // The screens report their own errors, and the next run fetches whatever this one missed.
      prefetchOfflineData(device, thumbnails, controller.signal).catch(() => undefined);
    }, PREFETCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [device, isOnline, thumbnails]);

  return null;
}
