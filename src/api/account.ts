import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestApi } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Usage, User } from './types';

export const meQuery = queryOptions({
  queryKey: queryKeys.me,
  queryFn: ({ signal }) => requestApi((api) => api.GET('/me'), { signal }),
});

export const usageQuery = queryOptions({
  queryKey: queryKeys.usage,
  queryFn: ({ signal }) => requestApi((api) => api.GET('/usage'), { signal }),
});

export function useMe(): UseQueryResult<User> {
  return useQuery(meQuery);
}

export function useUsage(): UseQueryResult<Usage> {
  return useQuery(usageQuery);
}

/** Refetches everything whose content depends on the plan. */
export async function refreshAccount(): Promise<void> {
  const keys = [queryKeys.me, queryKeys.usage, queryKeys.analytics];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
