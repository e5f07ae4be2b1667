import { createPng, expect, restartApp, signUp, test } from './support';
import { getThumbnailCards, selectFilter } from './support/library';

test('filtering 3 YouTube and 2 TikTok thumbnails by TikTok shows exactly 2', async ({ page }) => {
  const account = await signUp(page, 'creator');
  for (const platform of ['youtube', 'tiktok', 'youtube', 'tiktok', 'youtube'] as const) {
    await account.generateThumbnail({ platform });
  }
  await page.goto('/gallery');
  await expect(getThumbnailCards(page)).toHaveCount(5);

  await selectFilter(page, 'Platform', 'TikTok');

  await expect(getThumbnailCards(page)).toHaveText([/TikTok/, /TikTok/]);
  await expect(page.getByText('2 thumbnails')).toBeVisible();
});

test('the source filter separates uploads from generations', async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  await account.uploadThumbnail(await createPng(page), { title: 'Day one' });
  await page.goto('/gallery');

  await selectFilter(page, 'Source', 'Uploaded');

  await expect(getThumbnailCards(page)).toHaveText([/Day one/]);
});

test('a date range in the past matches nothing until it is cleared', async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  await page.goto('/gallery');

  await selectFilter(page, 'Date', 'Choose dates');
  await page.getByRole('button', { name: /^To:/ }).click();
  await page.getByLabel('To date').fill('2020-03-03');
  await page.getByRole('button', { name: 'Apply dates' }).click();
  await expect(page.getByText('No matches')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(getThumbnailCards(page)).toHaveCount(1);
});

test('scrolling loads every page while only part of the grid stays mounted', async ({ page }) => {
  const thumbnailCount = 70;
  const account = await signUp(page);
  const file = await createPng(page);
  for (let number = 1; number <= thumbnailCount; number++) {
    await account.uploadThumbnail(file, { title: `Episode ${number}` });
  }
  await page.goto('/gallery');
  await getThumbnailCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Episode 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });

  expect(await getThumbnailCards(page).count()).toBeLessThan(thumbnailCount / 2);
});

test('filters work on cached thumbnails after an offline cold start', async ({ page, context }) => {
  const account = await signUp(page);
  await account.generateThumbnail({ title: 'Wide', platform: 'youtube' });
  await account.generateThumbnail({ title: 'Tall', platform: 'tiktok' });
  await page.goto('/gallery');
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('Tall'));
  await context.setOffline(true);
  await restartApp(page, '/gallery');

  await selectFilter(page, 'Platform', 'TikTok');

  await expect(page.getByText("You're offline. Showing saved thumbnails.")).toBeVisible();
  await expect(getThumbnailCards(page)).toHaveText([/Tall/]);
  await expect(getThumbnailCards(page).locator('img')).toHaveJSProperty('naturalHeight', 480);
});
