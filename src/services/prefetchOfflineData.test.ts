import { QueryObserver } from '@tanstack/react-query';

import { analyticsQuery } from '@/api/analytics';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import {
  buildThumbnail,
  buildThumbnailDetail,
  createFakeDevice,
  failWithNetworkError,
  stubApi,
} from '@/test';
import { PRO_ROUTES } from '@/test/generationFixtures';

import { prefetchOfflineData } from './prefetchOfflineData';

const DETAIL_ROUTE = 'GET /thumbnails/{id}';

async function runPrefetch(thumbnail = buildThumbnail(), signal = new AbortController().signal) {
  const api = stubApi({ [DETAIL_ROUTE]: buildThumbnailDetail(thumbnail) });
  const device = createFakeDevice();
  await prefetchOfflineData(device, [thumbnail], signal);
  return { api, device };
}

it('caches analytics', async () => {
  await runPrefetch();

  expect(queryClient.getQueryData(queryKeys.analytics)).toMatchObject({ gradeCount: 0 });
});

it("leaves a mounted screen's failed query alone", async () => {
  stubApi({ 'GET /analytics': failWithNetworkError });
  const observer = new QueryObserver(queryClient, analyticsQuery);
  observer.subscribe(() => undefined);
  await observer.refetch();

  await runPrefetch();

  expect(observer.getCurrentResult().isError).toBe(true);
});

it("caches a thumbnail's preview", async () => {
  const { device } = await runPrefetch();

  expect(device.prefetchImage).toHaveBeenCalledWith({
    uri: 'https://api.example.com/images/thumbnail-1-preview.jpg',
    headers: { Authorization: 'Bearer test-token' },
  });
});

it('does not refetch an unchanged thumbnail', async () => {
  await runPrefetch();
  await queryClient.invalidateQueries();

  const { api } = await runPrefetch();

  expect(api.getRequests(DETAIL_ROUTE)).toHaveLength(0);
});

it('refetches a thumbnail that has a new grade', async () => {
  await runPrefetch();
  const latestGrade = { id: 'grade-1', overall: 85, letter: 'A' } as const;

  await runPrefetch(buildThumbnail({ latestGrade }));

  const detail = queryClient.getQueryData(queryKeys.thumbnails.detail('thumbnail-1'));
  expect(detail).toMatchObject({ latestGrade });
});

it('fetches no thumbnail after an abort', async () => {
  const controller = new AbortController();
  controller.abort();

  const { api } = await runPrefetch(buildThumbnail(), controller.signal);

  expect(api.getRequests(DETAIL_ROUTE)).toHaveLength(0);
});

it("caches a Pro account's profiles and elements", async () => {
  stubApi(PRO_ROUTES);

  await prefetchOfflineData(createFakeDevice(), [], new AbortController().signal);

  expect(queryClient.getQueryData(queryKeys.profiles)).toHaveLength(1);
  expect(queryClient.getQueryData(queryKeys.elements)).toHaveLength(2);
});

it("caches each profile's headline sample", async () => {
  stubApi(PRO_ROUTES);
  const device = createFakeDevice();

  await prefetchOfflineData(device, [], new AbortController().signal);

  expect(device.prefetchImage).toHaveBeenCalledWith(
    expect.objectContaining({ uri: expect.stringContaining('/headline-sample?colors=%23') }),
  );
});
