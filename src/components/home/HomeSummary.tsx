import type { ReactElement } from 'react';

import { useUsage } from '@/api/account';
import { refetchActiveQueries } from '@/api/queryClient';
import { QueryFallback, RefreshErrorNotice } from '@/components/ui';

import { RecentThumbnails } from './RecentThumbnails';
import { UsageCard, UsageSkeleton } from './UsageCard';

/** The usage and the recent thumbnails. One card reports an unreachable server for both. */
export function HomeSummary(): ReactElement {
  const { data: usage, error, isPaused, isFetching, isRefetching, isRefetchError } = useUsage();
  const query = {
    error,
    isPaused,
    isFetching,
    isRefetching,
    isRefetchError,
    refetch: refetchActiveQueries,
  };
  const isUnavailable = !usage && (isPaused || error !== null);

  return (
    <>
      <RefreshErrorNotice query={query} />
      {usage ? (
        <UsageCard usage={usage} />
      ) : (
        <QueryFallback query={query} skeleton={<UsageSkeleton />} />
      )}
      {!isUnavailable && <RecentThumbnails />}
    </>
  );
}
