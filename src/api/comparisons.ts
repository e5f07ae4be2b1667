import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestApi, type RequestOptions } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { addCachedGrade, listCachedDetails } from './thumbnailCache';
import type { Comparison, ComparisonRequest } from './types';

export async function createComparison(
  body: ComparisonRequest,
  { idempotencyKey, ...options }: RequestOptions & { idempotencyKey: string },
): Promise<Comparison> {
  const comparison = await requestApi(
    (api) =>
      api.POST('/comparisons', { params: { header: { 'Idempotency-Key': idempotencyKey } }, body }),
    options,
  );
  queryClient.setQueryData(queryKeys.comparisons.detail(comparison.id), comparison);
  addCachedGrade(queryClient, comparison.gradeA);
  addCachedGrade(queryClient, comparison.gradeB);
  return comparison;
}

/** Loads one comparison. A comparison in a cached thumbnail's history needs no request. */
export function useComparison(id: string): UseQueryResult<Comparison> {
  return useQuery({
    queryKey: queryKeys.comparisons.detail(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/comparisons/{id}', { params: { path: { id } } }), { signal }),
    initialData: () =>
      listCachedDetails(queryClient)
        .flatMap((detail) => detail.comparisons)
        .find((comparison) => comparison.id === id),
  });
}
