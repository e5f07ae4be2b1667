import { queryOptions, useIsMutating, useQuery } from '@tanstack/react-query';

import { requestApi, type RequestOptions } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { addCachedThumbnail } from './thumbnailCache';
import type { GenerateRequest, Thumbnail, UnfinishedGeneration } from './types';

const POLL_INTERVAL_MS = 3_000;

const generationsQuery = queryOptions({
  queryKey: queryKeys.generations,
  queryFn: ({ signal }) => fetchGenerations(signal),
});

export async function generateThumbnail(
  body: GenerateRequest,
  { idempotencyKey, ...options }: RequestOptions & { idempotencyKey: string },
): Promise<Thumbnail> {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  const thumbnail = await requestApi(
    (api) => api.POST('/thumbnails/generate', { params, body }),
    options,
  );
  addCachedThumbnail(queryClient, thumbnail);
  return thumbnail;
}

/** Returns the running and recently failed generations, and polls while one is running. */
export function useUnfinishedGenerations(): UnfinishedGeneration[] {
  const hasOpenRequest = useIsMutating({ mutationKey: queryKeys.generations }) > 0;
  const { data = [] } = useQuery({
    ...generationsQuery,
    refetchInterval: ({ state }) =>
      hasOpenRequest || state.data?.some(isPending) ? POLL_INTERVAL_MS : false,
  });
  return data;
}

export function refreshGenerations(): void {
  void queryClient.invalidateQueries(generationsQuery);
}

/** Deletes a failed generation, which removes its notice. */
export async function dismissGeneration(thumbnailId: string): Promise<void> {
  await queryClient.cancelQueries(generationsQuery);
  queryClient.setQueryData(generationsQuery.queryKey, (generations) =>
    generations?.filter((generation) => generation.thumbnailId !== thumbnailId),
  );
  const params = { path: { id: thumbnailId } };
  // If the request fails, the refetch brings the notice back.
  await requestApi((api) => api.DELETE('/thumbnails/{id}', { params })).catch(() => undefined);
  refreshGenerations();
}

export function isPending(generation: UnfinishedGeneration): boolean {
  return generation.status === 'pending';
}

async function fetchGenerations(signal: AbortSignal): Promise<UnfinishedGeneration[]> {
  const { items } = await requestApi((api) => api.GET('/generations'), { signal });

  // A generation that leaves the list is ready, even if no request of this app was awaiting it.
  const previousItems = queryClient.getQueryData<UnfinishedGeneration[]>(queryKeys.generations);
  const listedIds = new Set(items.map((generation) => generation.thumbnailId));
  if (previousItems?.some((item) => isPending(item) && !listedIds.has(item.thumbnailId))) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.thumbnails.lists });
    void queryClient.invalidateQueries({ queryKey: queryKeys.usage });
  }
  return items;
}
