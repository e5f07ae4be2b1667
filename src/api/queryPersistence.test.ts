import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUsage, failWithNetworkError, stubApi } from '@/test';

import { usageQuery } from './account';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import {
  clearQueryCache,
  MAX_CACHE_LENGTH,
  MAX_PERSISTED_PAGE_COUNT,
  startQueryPersistence,
} from './queryPersistence';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

/** Waits for the throttled write, then restores from storage into an empty memory cache. */
async function simulateRestart({ delayMs = 0 } = {}) {
  await jest.runAllTimersAsync();
  const storedCache = await AsyncStorage.getItem('queryCache');
  await clearQueryCache();
  await AsyncStorage.setItem('queryCache', storedCache ?? '');
  await jest.advanceTimersByTimeAsync(delayMs);
  await startQueryPersistence();
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => startQueryPersistence());
afterEach(() => jest.runAllTimersAsync());

it('restores data that is a month old', async () => {
  await queryClient.prefetchQuery(usageQuery);

  await simulateRestart({ delayMs: MONTH_MS });

  expect(queryClient.getQueryData(usageQuery.queryKey)).toEqual(buildUsage());
});

it('marks restored data for a refetch', async () => {
  await queryClient.prefetchQuery(usageQuery);

  await simulateRestart();

  expect(queryClient.getQueryState(usageQuery.queryKey)?.isInvalidated).toBe(true);
});

it('keeps the data of a query whose last refetch failed', async () => {
  await queryClient.prefetchQuery(usageQuery);
  stubApi({ 'GET /usage': failWithNetworkError });
  await queryClient.refetchQueries();

  await simulateRestart();

  expect(queryClient.getQueryState(usageQuery.queryKey)).toMatchObject({
    data: buildUsage(),
    error: null,
  });
});

it('stores no headline preview', async () => {
  queryClient.setQueryData(queryKeys.versionPreviews.detail('thumbnail-1'), { image: 'AAAA' });

  await simulateRestart();

  expect(queryClient.getQueriesData({})).toEqual([]);
});

it('drops the oldest queries beyond the size limit', async () => {
  const text = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['list', 'older'], text, { updatedAt: 1 });
  queryClient.setQueryData(['list', 'newer'], text, { updatedAt: 2 });

  await simulateRestart();

  expect(queryClient.getQueriesData({}).map(([key]) => key)).toEqual([['list', 'newer']]);
});

it('keeps usage when newer lists exceed the size limit', async () => {
  queryClient.setQueryData(usageQuery.queryKey, buildUsage(), { updatedAt: 1 });
  queryClient.setQueryData(['list', 'newer'], 'x'.repeat(MAX_CACHE_LENGTH));

  await simulateRestart();

  expect(queryClient.getQueryData(usageQuery.queryKey)).toEqual(buildUsage());
});

it('keeps only the first pages of a long list', async () => {
  const pages = Array.from({ length: MAX_PERSISTED_PAGE_COUNT + 1 }, (_, index) => index);
  queryClient.setQueryData(['list'], { pages, pageParams: pages });

  await simulateRestart();

  const expectedPages = pages.slice(0, -1);
  expect(queryClient.getQueryData(['list'])).toEqual({
    pages: expectedPages,
    pageParams: expectedPages,
  });
});

it('discards an unreadable cache', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await AsyncStorage.setItem('queryCache', '{"truncated');

  await startQueryPersistence();

  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});

it('cancels a pending write when the cache is cleared', async () => {
  queryClient.setQueryData(['first'], 1);
  queryClient.setQueryData(['second'], 2);

  await clearQueryCache();
  await jest.runAllTimersAsync();

  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});
