import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestApi, type RequestOptions } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { addCachedGrade, listCachedDetails } from './thumbnailCache';
import type { Grade, GradeRequest } from './types';

export async function createGrade(
  body: GradeRequest,
  { idempotencyKey, ...options }: RequestOptions & { idempotencyKey: string },
): Promise<Grade> {
  const grade = await requestApi(
    (api) =>
      api.POST('/grades', { params: { header: { 'Idempotency-Key': idempotencyKey } }, body }),
    options,
  );
  addCachedGrade(queryClient, grade);
  return grade;
}

/** Loads one grade. A grade in a cached thumbnail's history needs no request. */
export function useGrade(id: string): UseQueryResult<Grade> {
  return useQuery({
    queryKey: queryKeys.grades.detail(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/grades/{id}', { params: { path: { id } } }), { signal }),
    initialData: () =>
      listCachedDetails(queryClient)
        .flatMap((detail) => detail.grades)
        .find((grade) => grade.id === id),
  });
}
