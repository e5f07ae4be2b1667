import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import type { Thumbnail, ThumbnailDetail, ThumbnailPage, ThumbnailQuery } from './types';

/** `from` and `to` are inclusive RFC 3339 times. */
export type ThumbnailFilters = Omit<ThumbnailQuery, 'cursor' | 'limit'>;

type ThumbnailPages = InfiniteData<ThumbnailPage>;

/** Returns the cached thumbnails that match `filters`, newest first, as the server would. */
export function listCachedThumbnails(
  queryClient: QueryClient,
  filters: ThumbnailFilters = {},
): Thumbnail[] {
  const lists = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.thumbnails.lists })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt);

  // Later entries overwrite earlier ones, so each thumbnail comes from the newest response.
  const thumbnailsById = new Map(
    lists
      .flatMap((list) => queryClient.getQueryData<ThumbnailPages>(list.queryKey)?.pages ?? [])
      .flatMap((page) => page.items)
      .map((thumbnail) => [thumbnail.id, thumbnail]),
  );
  return [...thumbnailsById.values()]
    .filter((thumbnail) => matchesFilters(thumbnail, filters))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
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
  queryClient.setQueriesData<ThumbnailPages>(
    { queryKey: queryKeys.thumbnails.lists },
    (list) => list && removeFromPages(list, id),
  );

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
