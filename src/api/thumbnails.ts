import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { requestApi } from './client';
import { getErrorCode } from './errors';
import { ignoreNotFound } from './ignoreNotFound';
import { useIsOnline } from './network';
import { queryKeys } from './queryKeys';
import {
  listCachedThumbnails,
  removeCachedThumbnail,
  type ThumbnailFilters,
} from './thumbnailCache';
import type { Thumbnail, ThumbnailDetail, ThumbnailPage } from './types';

export type { ThumbnailFilters };

type ListQueryOptions = UseInfiniteQueryOptions<
  ThumbnailPage,
  Error,
  InfiniteData<ThumbnailPage>,
  ReturnType<typeof queryKeys.thumbnails.list>,
  string
>;
type DetailQueryOptions = UseQueryOptions<
  ThumbnailDetail,
  Error,
  ThumbnailDetail,
  ReturnType<typeof queryKeys.thumbnails.detail>
>;

export interface ThumbnailList {
  thumbnails: Thumbnail[];
  /** The number of matches; undefined until there is data to show. */
  totalCount: number | undefined;
  query: UseInfiniteQueryResult<InfiniteData<ThumbnailPage>>;
}

export function createThumbnailListQuery(filters: ThumbnailFilters = {}): ListQueryOptions {
  return infiniteQueryOptions({
    queryKey: queryKeys.thumbnails.list(filters),
    queryFn: ({ pageParam, signal }) =>
      requestApi(
        (api) =>
          api.GET('/thumbnails', {
            params: { query: { ...filters, cursor: pageParam || undefined } },
          }),
        { signal },
      ),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function createThumbnailQuery(id: string): DetailQueryOptions {
  return queryOptions({
    queryKey: queryKeys.thumbnails.detail(id),
    queryFn: async ({ client, signal }) => {
      try {
        return await requestApi(
          (api) => api.GET('/thumbnails/{id}', { params: { path: { id } } }),
          { signal },
        );
      } catch (error) {
        // Another device deleted it, so the lists are out of date.
        if (getErrorCode(error) === 'not_found')
          void client.invalidateQueries({ queryKey: queryKeys.thumbnails.lists });
        throw error;
      }
    },
  });
}

/** Appends the next page. That would cancel a running refetch and keep stale pages, so it waits for one. */
export async function loadNextPage(query: ThumbnailList['query']): Promise<void> {
  if (query.isRefetching || query.isPaused) await query.refetch({ cancelRefetch: false });
  if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
}

/** Lists thumbnails page by page. Offline, it applies `filters` to everything in the cache. */
export function useThumbnails(filters: ThumbnailFilters = {}): ThumbnailList {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    ...createThumbnailListQuery(filters),
    // A new filter starts with its matches in the other lists, as stale data.
    initialData: () => {
      const items = listCachedThumbnails(queryClient, filters);
      const page = { items, nextCursor: null, totalCount: items.length };
      return items.length > 0 ? { pages: [page], pageParams: [''] } : undefined;
    },
    initialDataUpdatedAt: 0,
  });
  const pages = query.data?.pages;
  const { platform, style, source, from, to } = filters;

  const list = useMemo(() => {
    if (isOnline) {
      const thumbnails = pages?.flatMap((page) => page.items) ?? [];
      return { thumbnails, totalCount: pages && (pages[0]?.totalCount ?? thumbnails.length) };
    }
    const thumbnails = listCachedThumbnails(queryClient, { platform, style, source, from, to });
    const hasCachedList = queryClient
      .getQueriesData({ queryKey: queryKeys.thumbnails.lists })
      .some(([, data]) => data !== undefined);
    return { thumbnails, totalCount: hasCachedList ? thumbnails.length : undefined };
  }, [isOnline, pages, queryClient, platform, style, source, from, to]);

  return { ...list, query };
}

/**
 * Loads one thumbnail, unless `id` is undefined. A listed thumbnail is returned at once, with
 * empty `grades` and `comparisons` while `isPlaceholderData` is true.
 */
export function useThumbnail(id: string | undefined): UseQueryResult<ThumbnailDetail> {
  const queryClient = useQueryClient();
  const placeholderData = useMemo(() => {
    const thumbnail = listCachedThumbnails(queryClient).find((item) => item.id === id);
    return thumbnail && { ...thumbnail, grades: [], comparisons: [] };
  }, [id, queryClient]);

  return useQuery({ ...createThumbnailQuery(id ?? ''), enabled: Boolean(id), placeholderData });
}

export function useDeleteThumbnail(id: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      requestApi((api) => api.DELETE('/thumbnails/{id}', { params: { path: { id } } })).catch(
        ignoreNotFound,
      ),
    onSuccess: () => {
      removeCachedThumbnail(queryClient, id);
      void queryClient.invalidateQueries({ queryKey: queryKeys.thumbnails.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.analytics, refetchType: 'all' });
    },
  });
}
