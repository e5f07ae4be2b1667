import type { Page } from '@playwright/test';

import {
  API_ORIGIN,
  captureScreen,
  configureAI,
  createPng,
  expect,
  signUp,
  test,
} from '../support';
import {
  chooseFromPhotos,
  denyPhotoAccess,
  getSharedImage,
  getSubmitButton,
} from '../support/grade';

const ALPS = { title: 'Alone in the Alps', styleId: 'cinematic' } as const;

function openChooser(page: Page) {
  return page.getByRole('button', { name: /^Thumbnail:/ }).click();
}

test('empty form and chooser', async ({ page }) => {
  const account = await signUp(page, 'creator');
  await account.gradeThumbnail(await account.generateThumbnail(ALPS), 85);
  await account.generateThumbnail({ title: 'Final boss', styleId: 'gaming', platform: 'tiktok' });
  await account.generateThumbnail({ title: '10-minute pizza', styleId: 'food' });
  await page.goto('/grade');
  await expect(getSubmitButton(page)).toBeDisabled();
  await captureScreen(page, 'grade-empty');

  await openChooser(page);
  await expect(page.getByRole('dialog').getByText('Final boss')).toBeVisible();
  await captureScreen(page, 'grade-chooser');
});

test('empty gallery and denied permission', async ({ page }) => {
  await signUp(page);
  await denyPhotoAccess(page);
  await page.goto('/grade');
  await openChooser(page);
  await expect(page.getByText('Nothing here yet.')).toBeVisible();
  await captureScreen(page, 'grade-chooser-empty');

  await page.getByRole('button', { name: 'Choose from Photos' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'grade-permission-denied');
});

test('upload', async ({ page, context }) => {
  await signUp(page);
  await page.goto('/grade');
  await chooseFromPhotos(page, 'Thumbnail', await createPng(page));
  await page.getByLabel('Video title').fill('Day one on the trail');
  await page.getByLabel('Video title').blur();
  await captureScreen(page, 'grade-filled');

  const session = await context.newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 8_000,
  });
  await getSubmitButton(page).click();
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible();
  await captureScreen(page, 'grade-uploading');
});

test('failed upload and offline', async ({ page, context }) => {
  await signUp(page);
  await page.goto('/grade');
  await chooseFromPhotos(page, 'Thumbnail', await createPng(page));
  await page.route(`${API_ORIGIN}/images`, (route) => route.abort());
  await getSubmitButton(page).click();
  await expect(page.getByText("The upload didn't finish")).toBeVisible();
  await captureScreen(page, 'grade-upload-failed');

  await chooseFromPhotos(page, 'Thumbnail', await createPng(page));
  await context.setOffline(true);
  await expect(page.getByText('Grading needs a connection.')).toBeVisible();
  await captureScreen(page, 'grade-offline');
});

test('progress', async ({ page }) => {
  const thumbnail = await (await signUp(page)).generateThumbnail(ALPS);
  await configureAI({ delayMs: 8_000 });
  await page.goto(`/grade?thumbnailId=${thumbnail.id}`);
  await getSubmitButton(page).click();
  await expect(page.getByText('Scoring six criteria…')).toBeVisible();
  await captureScreen(page, 'grade-progress');
});

for (const mode of ['refusal', 'error'] as const) {
  test(`failure: ${mode}`, async ({ page }) => {
    const thumbnail = await (await signUp(page)).generateThumbnail(ALPS);
    await configureAI({ mode });
    await page.goto(`/grade?thumbnailId=${thumbnail.id}&start=1`);
    await expect(page.getByText("This didn't use a grading")).toBeVisible();
    await captureScreen(page, `grade-${mode}`);
  });
}

test('result', async ({ page }) => {
  const account = await signUp(page, 'creator');
  const thumbnail = await account.generateThumbnail(ALPS);
  const firstGrade = await account.gradeThumbnail(thumbnail, 85);
  const secondGrade = await account.gradeThumbnail(thumbnail, 84);
  await page.goto(`/grades/${firstGrade.id}`);
  await expect(page.getByText('What works')).toBeVisible();
  await captureScreen(page, 'grade-result');

  await page.goto(`/grades/${secondGrade.id}`);
  await page.getByRole('button', { name: 'Why these scores' }).click();
  await captureScreen(page, 'grade-result-notes', { height: 1600 });
});

test('portrait result at quota', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail({ styleId: 'gaming', platform: 'tiktok' });
  for (let count = 0; count < 4; count++) await account.gradeThumbnail(thumbnail, 66);
  const grade = await account.gradeThumbnail(thumbnail, 54);
  await page.goto(`/grades/${grade.id}`);
  await expect(page.getByText('Down 12 points')).toBeVisible();
  await captureScreen(page, 'grade-result-portrait');

  await page.goto(`/grade?thumbnailId=${thumbnail.id}`);
  await expect(page.getByRole('button', { name: 'Grade · 0 left' })).toBeVisible();
  await captureScreen(page, 'grade-at-quota');
});

test('result loading and missing', async ({ page }) => {
  await signUp(page);
  await page.goto(`/grades/${crypto.randomUUID()}`);
  await expect(page.getByText("We couldn't find that")).toBeVisible();
  await captureScreen(page, 'grade-result-missing');

  await page.route(`${API_ORIGIN}/grades/*`, () => {});
  await page.reload();
  await expect(page.getByLabel('Loading your grade')).toBeVisible();
  await captureScreen(page, 'grade-result-loading');
});

for (const [platform, score] of [
  ['youtube', 85],
  ['tiktok', 96],
  ['instagram', 72],
  ['twitter', 48],
] as const) {
  test(`score card for ${platform}`, async ({ page }) => {
    const account = await signUp(page, 'creator');
    const thumbnail = await account.generateThumbnail({ ...ALPS, platform });
    const grade = await account.gradeThumbnail(thumbnail, score);
    await page.goto(`/score-card/${grade.id}`);
    await expect(getSharedImage(page)).toBeVisible();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name: '.png' }).click(),
    ]);
    await download.saveAs(`screenshots/exports/score-card-${platform}.png`);

    await page.getByRole('button', { name: 'Done' }).click();
    await captureScreen(page, `score-card-${platform}`);
  });
}

test('score card whose image fails', async ({ page }) => {
  const account = await signUp(page);
  const grade = await account.gradeThumbnail(await account.generateThumbnail(ALPS));
  await page.route(`${API_ORIGIN}/images/*`, (route) => route.abort());
  await page.goto(`/score-card/${grade.id}`);
  await expect(page.getByText("Your thumbnail didn't load")).toBeVisible();
  await captureScreen(page, 'score-card-failed');
});
