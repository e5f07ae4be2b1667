import type { ReactElement } from 'react';

import { useUsage } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { QueryFallback } from '@/components/ui';

import { RecentThumbnails } from './RecentThumbnails';
import { UsageCard, UsageSkeleton } from './UsageCard';

export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

/** The usage and the recent thumbnails. One card reports an unreachable server for both. */
export function HomeSummary(): ReactElement {
  const { data: usage, error, isPaused, isFetching } = useUsage();
  const isUnavailable = !usage && (isPaused || error !== null);

  return (
    <>
      {usage ? (
        <UsageCard usage={usage} />
      ) : (
        <QueryFallback
          query={{ error, isPaused, isFetching, refetch: refetchActiveQueries }}
          skeleton={<UsageSkeleton />}
        />
      )}
      {!isUnavailable && <RecentThumbnails />}
    </>
  );
}
