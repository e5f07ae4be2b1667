import { QueryClient } from '@tanstack/react-query';

import { describeError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const { code, isRetryable } = describeError(error);
  // A second timeout would double the wait before the screen reports the failure.
  return failureCount < MAX_RETRY_COUNT && isRetryable && code !== 'timeout';
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // A garbage-collected query would also leave the offline cache, which has its own size limit.
      gcTime: Infinity,
      retry: shouldRetryQuery,
    },
    // The default mode would queue an offline mutation and send it unannounced on reconnect.
    mutations: { networkMode: 'always' },
  },
});

export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}
