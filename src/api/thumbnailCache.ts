import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import type { Thumbnail, ThumbnailDetail, ThumbnailPage, ThumbnailQuery } from './types';

/** `from` and `to` are inclusive RFC 3339 times. */
export type ThumbnailFilters = Omit<ThumbnailQuery, 'cursor' | 'limit'>;

type ThumbnailPages = InfiniteData<ThumbnailPage>;

interface CachedList {
  filters: ThumbnailFilters;
  items: Thumbnail[];
  /** Whether the last page is loaded. */
  isComplete: boolean;
  updatedAt: number;
}

/** Returns the cached thumbnails that match `filters`, newest first, as the server would. */
export function listCachedThumbnails(
  queryClient: QueryClient,
  filters: ThumbnailFilters = {},
): Thumbnail[] {
  const lists = getCachedLists(queryClient);
  const thumbnails = lists.flatMap((list) => {
    const newerLists = lists.filter(({ updatedAt }) => updatedAt > list.updatedAt);
    // A newer list whose range includes a thumbnail either holds it or shows that it was deleted.
    return list.items.filter((item) => !newerLists.some((newer) => isInRange(item, newer)));
  });

  // Later entries overwrite earlier ones, so each thumbnail comes from the newest response.
  const thumbnailsById = new Map(thumbnails.map((thumbnail) => [thumbnail.id, thumbnail]));
  return [...thumbnailsById.values()]
    .filter((thumbnail) => matchesFilters(thumbnail, filters))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** Returns the lists that have data, least recently fetched first. */
function getCachedLists(queryClient: QueryClient): CachedList[] {
  return queryClient
    .getQueriesData<ThumbnailPages>({ queryKey: queryKeys.thumbnails.lists })
    .flatMap(([queryKey, data]) =>
      data
        ? {
            filters: queryKey.at(-1) as ThumbnailFilters,
            items: data.pages.flatMap((page) => page.items),
            isComplete: !data.pages.at(-1)?.nextCursor,
            updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
          }
        : [],
    )
    .sort((first, second) => first.updatedAt - second.updatedAt);
}

/** Reports whether the loaded pages of `list` would hold `thumbnail` if it existed. */
function isInRange(thumbnail: Thumbnail, { filters, items, isComplete }: CachedList): boolean {
  const oldest = items.at(-1);
  const isAboveOldest =
    oldest !== undefined && Date.parse(thumbnail.createdAt) > Date.parse(oldest.createdAt);
  return matchesFilters(thumbnail, filters) && (isComplete || isAboveOldest);
}

function matchesFilters(thumbnail: Thumbnail, filters: ThumbnailFilters): boolean {
  const { platform, style, source, from, to } = filters;
  const createdAt = Date.parse(thumbnail.createdAt);
  return (
    (!platform || thumbnail.platform === platform) &&
    (!style || thumbnail.styleId === style) &&
    (!source || thumbnail.source === source) &&
    (!from || createdAt >= Date.parse(from)) &&
    (!to || createdAt <= Date.parse(to))
  );
}

/** Removes a deleted thumbnail from every cached list, with its cached grades and comparisons. */
export function removeCachedThumbnail(queryClient: QueryClient, id: string): void {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.thumbnails.lists })) {
    // Keeping `updatedAt` stops an old list from outranking a newer response.
    queryClient.setQueryData<ThumbnailPages>(
      queryKey,
      (list) => list && removeFromPages(list, id),
      { updatedAt: state.dataUpdatedAt },
    );
  }

  const detail = queryClient.getQueryData<ThumbnailDetail>(queryKeys.thumbnails.detail(id));
  const queryKeysToRemove = [
    queryKeys.thumbnails.detail(id),
    ...(detail?.grades.map((grade) => queryKeys.grades.detail(grade.id)) ?? []),
    ...(detail?.comparisons.map((item) => queryKeys.comparisons.detail(item.id)) ?? []),
  ];
  queryKeysToRemove.forEach((queryKey) => queryClient.removeQueries({ queryKey }));
}

/** Returns undefined, which leaves the cache entry untouched, when `list` lacks the thumbnail. */
function removeFromPages(list: ThumbnailPages, id: string): ThumbnailPages | undefined {
  if (!list.pages.some((page) => page.items.some((item) => item.id === id))) return undefined;
  return {
    ...list,
    pages: list.pages.map((page) => ({
      ...page,
      items: page.items.filter((item) => item.id !== id),
      totalCount: page.totalCount && page.totalCount - 1,
    })),
  };
}
