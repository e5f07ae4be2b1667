import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import type { Grade, Thumbnail, ThumbnailDetail, ThumbnailPage, ThumbnailQuery } from './types';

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

/** Returns the cached thumbnail details, which include their grades and comparisons. */
export function listCachedDetails(queryClient: QueryClient): ThumbnailDetail[] {
  return queryClient
    .getQueriesData<ThumbnailDetail>({ queryKey: queryKeys.thumbnails.all })
    .flatMap(([, data]) => (data?.grades ? [data] : []));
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

/** Stores a thumbnail that was just created, as a detail and at the top of each list that it matches. */
export function addCachedThumbnail(queryClient: QueryClient, thumbnail: Thumbnail): void {
  const detail: ThumbnailDetail = { ...thumbnail, grades: [], comparisons: [] };
  queryClient.setQueryData(queryKeys.thumbnails.detail(thumbnail.id), detail);

  updateCachedLists(queryClient, (pages, filters) =>
    matchesFilters(thumbnail, filters) && !includesThumbnail(pages, thumbnail.id)
      ? pages.map((page, index) => ({
          ...page,
          items: index === 0 ? [thumbnail, ...page.items] : page.items,
          totalCount: page.totalCount === undefined ? undefined : page.totalCount + 1,
        }))
      : undefined,
  );
}

/** Stores a grade that was just created, and makes it the latest of its cached thumbnail. */
export function addCachedGrade(queryClient: QueryClient, grade: Grade): void {
  const { id, thumbnailId, overall, letter } = grade;
  const latestGrade = { id, overall, letter };
  queryClient.setQueryData(queryKeys.grades.detail(id), grade);
  queryClient.setQueryData<ThumbnailDetail>(
    queryKeys.thumbnails.detail(thumbnailId),
    (detail) =>
      detail && {
        ...detail,
        latestGrade,
        grades: [grade, ...detail.grades.filter((item) => item.id !== id)],
      },
  );

  updateCachedLists(queryClient, (pages) =>
    includesThumbnail(pages, thumbnailId)
      ? pages.map((page) => ({
          ...page,
          items: page.items.map((item) =>
            item.id === thumbnailId ? { ...item, latestGrade } : item,
          ),
        }))
      : undefined,
  );
}

/** Removes a deleted thumbnail from every cached list, with its cached grades and comparisons. */
export function removeCachedThumbnail(queryClient: QueryClient, id: string): void {
  updateCachedLists(queryClient, (pages) =>
    includesThumbnail(pages, id)
      ? pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => item.id !== id),
          totalCount: page.totalCount && page.totalCount - 1,
        }))
      : undefined,
  );

  const detail = queryClient.getQueryData<ThumbnailDetail>(queryKeys.thumbnails.detail(id));
  const queryKeysToRemove = [
    queryKeys.thumbnails.detail(id),
    ...(detail?.grades.map((grade) => queryKeys.grades.detail(grade.id)) ?? []),
    ...(detail?.comparisons.map((item) => queryKeys.comparisons.detail(item.id)) ?? []),
  ];
  queryKeysToRemove.forEach((queryKey) => queryClient.removeQueries({ queryKey }));
}

/** Replaces each cached list's pages with the result of `update`, unless that is undefined. */
function updateCachedLists(
  queryClient: QueryClient,
  update: (pages: ThumbnailPage[], filters: ThumbnailFilters) => ThumbnailPage[] | undefined,
): void {
  for (const [queryKey, list] of queryClient.getQueriesData<ThumbnailPages>({
    queryKey: queryKeys.thumbnails.lists,
  })) {
    const pages = list && update(list.pages, queryKey.at(-1) as ThumbnailFilters);
    // Keeping `updatedAt` stops an old list from outranking a newer response.
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    if (pages) queryClient.setQueryData(queryKey, { ...list, pages }, { updatedAt });
  }
}

function includesThumbnail(pages: ThumbnailPage[], id: string): boolean {
  return pages.some((page) => page.items.some((item) => item.id === id));
}
