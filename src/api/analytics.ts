import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestApi } from './client';
import { queryKeys } from './queryKeys';
import type { Analytics } from './types';

export const analyticsQuery = queryOptions({
  queryKey: queryKeys.analytics,
  queryFn: ({ signal }) => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return requestApi((api) => api.GET('/analytics', { params: { query: { timeZone } } }), {
      signal,
    });
  },
});

export function useAnalytics(): UseQueryResult<Analytics> {
  return useQuery(analyticsQuery);
}
