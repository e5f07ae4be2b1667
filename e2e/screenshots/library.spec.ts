import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { API_ORIGIN, captureScreen, createPng, expect, readBody, signUp, test } from '../support';
import {
  backdateHistory,
  getThumbnailCards,
  populateGallery,
  selectFilter,
} from '../support/library';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

async function captureState(page: Page, name: string, text: string, height?: number) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name, { height });
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('gallery', async ({ page, context }) => {
  await populateGallery(await signUp(page, 'pro'));
  await page.goto('/gallery');
  await captureState(page, 'gallery', '8 thumbnails');

  await context.setOffline(true);
  await captureState(page, 'gallery-offline', 'Showing saved thumbnails');
  await context.setOffline(false);

  await pressButton(page, 'Platform');
  await captureState(page, 'gallery-platform-sheet', 'All platforms');
  await page.getByRole('radio', { name: 'YouTube' }).click();
  await captureState(page, 'gallery-filtered', '3 thumbnails');

  await pressButton(page, 'Style');
  await captureState(page, 'gallery-style-sheet', 'All styles');
  await page.getByRole('radio', { name: 'Podcast' }).click();
  await captureState(page, 'gallery-no-results', 'No matches');

  await pressButton(page, 'Date');
  await captureState(page, 'gallery-date-sheet', 'Any time');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await captureState(page, 'gallery-custom-dates', 'Apply dates');
});

test('gallery after a failed refresh', async ({ page }) => {
  await (await signUp(page)).generateThumbnail();
  await page.goto('/gallery');
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('My first vlog'));
  await page.route(`${API_ORIGIN}/thumbnails`, (route) => route.abort());

  await page.reload();
  await captureState(page, 'gallery-refresh-error', "Couldn't refresh");
});

test('gallery without its next page', async ({ page, context }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  await account.generateThumbnail({ title: 'Alone in the Alps', styleId: 'cinematic' });
  const json = await readBody(account.api.GET('/thumbnails'));
  await page.route(`${API_ORIGIN}/thumbnails`, (route) =>
    route.fulfill({ json: { ...json, nextCursor: 'page-2', totalCount: 32 } }),
  );
  await page.route(`${API_ORIGIN}/thumbnails?cursor=*`, (route) => route.abort());

  await page.goto('/gallery');
  await captureState(page, 'gallery-next-page-error', "Couldn't load older thumbnails");

  await context.setOffline(true);
  await captureState(page, 'gallery-next-page-offline', 'Older thumbnails will load');
});

test('gallery offline with nothing saved', async ({ page, context }) => {
  await signUp(page);
  await page.route(`${API_ORIGIN}/thumbnails`, () => undefined);
  await page.goto('/gallery');
  await expect(page.getByRole('progressbar', { name: 'Loading your gallery' })).toBeVisible();

  await context.setOffline(true);
  await selectFilter(page, 'Source', 'Uploaded');
  await captureState(page, 'gallery-not-saved', 'Not saved on this phone yet');
});

test('thumbnail detail', async ({ page, context }) => {
  const account = await signUp(page, 'pro');
  const [newest, other, portrait] = await populateGallery(account);
  await page.goto(`/thumbnail/${portrait!.id}`);
  await captureState(page, 'detail-portrait', 'Grade history');

  await account.compareThumbnails(newest!, other!);
  await page.goto(`/thumbnail/${newest!.id}`);
  await captureState(page, 'detail', 'Comparisons', 1080);

  await pressButton(page, 'View full screen');
  await captureState(page, 'detail-viewer', '1280 × 720');
  await pressButton(page, 'Close');

  await context.setOffline(true);
  await captureState(page, 'detail-offline', 'need a connection');
  await context.setOffline(false);

  await pressButton(page, 'Delete thumbnail');
  await captureState(page, 'detail-delete', 'Delete this thumbnail?');
  await pressButton(page, 'Delete');
  await expect(getThumbnailCards(page).first()).toBeVisible();
  await captureState(page, 'detail-deleted', 'Thumbnail deleted');
});

test('ungraded thumbnail detail', async ({ page }) => {
  const account = await signUp(page);
  const title = 'I tried every budget camera for a month, and this one surprised me most';
  const generated = await account.generateThumbnail({ title });
  const uploaded = await account.uploadThumbnail(await createPng(page));

  await page.goto(`/thumbnail/${generated.id}`);
  await captureState(page, 'detail-watermarked', 'Remove watermark');
  await page.goto(`/thumbnail/${uploaded.id}`);
  await captureState(page, 'detail-uploaded', 'Not graded yet');
});

test('analytics', async ({ page, context }) => {
  const account = await signUp(page, 'pro');
  await populateGallery(account);
  await backdateHistory(account);
  await page.goto('/analytics');
  await captureState(page, 'analytics', 'Score trend');
  await captureState(page, 'analytics-full', 'Weakest criteria', 1800);

  await context.setOffline(true);
  await captureState(page, 'analytics-offline', 'Showing saved scores');
});

test('analytics with a long history', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await populateGallery(account);
  const analytics = await readBody(account.api.GET('/analytics'));
  analytics.gradeCount = 360;
  analytics.trend = Array.from({ length: 120 }, (_, index) => ({
    createdAt: subDays(new Date(), 120 - index).toISOString(),
    overall: Math.round(42 + index / 3 + 6 * Math.sin(index / 3) + 3 * Math.sin(index * 2)),
    gradeCount: 3,
  }));
  analytics.advancedMetrics?.monthlyActivity.forEach((month, index) => {
    month.thumbnailCount = 12 + index * 7;
    month.gradeCount = 20 + index * 19;
  });
  await page.route(`${API_ORIGIN}/analytics?*`, (route) => route.fulfill({ json: analytics }));

  await page.goto('/analytics');
  await page.getByRole('slider').tap();
  await captureState(page, 'analytics-long-history', 'Monthly activity', 1800);
});

test('locked analytics', async ({ page }) => {
  const account = await signUp(page, 'creator');
  await populateGallery(account);
  await backdateHistory(account);
  await page.goto('/analytics');
  await captureState(page, 'analytics-locked', 'Upgrade to Pro', 1200);
});

test('analytics with one grade', async ({ page }) => {
  const account = await signUp(page);
  await account.gradeThumbnail(await account.generateThumbnail(), 84);
  await page.goto('/analytics');
  await captureState(page, 'analytics-one-grade', 'Your first score');
});

for (const { name, path, emptyText } of [
  { name: 'gallery', path: '/gallery', emptyText: 'Nothing here yet' },
  { name: 'analytics', path: '/analytics', emptyText: 'No scores yet' },
  { name: 'detail', path: `/thumbnail/${MISSING_ID}`, emptyText: "We couldn't find that" },
]) {
  test(`${name} without data`, async ({ page }) => {
    await signUp(page);
    let failRequests = () => {};
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    await page.route(new RegExp(`^${API_ORIGIN}/(thumbnails|analytics)`), async (route) => {
      await failure;
      await route.abort();
    });

    await page.goto(path);
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await captureState(page, `${name}-error`, "Can't reach Thumbstamp");

    await page.unrouteAll();
    await pressButton(page, 'Retry');
    await captureState(page, `${name}-empty`, emptyText);
  });
}
