import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestApi } from './client';
import { queryKeys } from './queryKeys';
import type { Config } from './types';

const STALE_TIME_MS = 60 * 60 * 1000;

export const configQuery = queryOptions({
  queryKey: queryKeys.config,
  queryFn: ({ signal }) => requestApi((api) => api.GET('/config'), { signal }),
  staleTime: STALE_TIME_MS,
});

export function useConfig(): UseQueryResult<Config> {
  return useQuery(configQuery);
}
