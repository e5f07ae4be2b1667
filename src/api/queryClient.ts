import { QueryClient } from '@tanstack/react-query';

import { describeError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // A garbage-collected query would also leave the offline cache, which has its own size limit.
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && describeError(error).isRetryable,
    },
    // The default mode would queue an offline mutation and send it unannounced on reconnect.
    mutations: { networkMode: 'always' },
  },
});
