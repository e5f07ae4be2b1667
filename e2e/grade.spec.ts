import {
  API_ORIGIN,
  configureAI,
  createPng,
  expect,
  getAICallCounts,
  signUp,
  test,
} from './support';
import { chooseFromPhotos, denyPhotoAccess, getSubmitButton } from './support/grade';

const LETTER_THRESHOLDS = [
  [95, 'S'],
  [90, 'A plus'],
  [85, 'A'],
  [80, 'A minus'],
  [70, 'B'],
  [60, 'C'],
  [50, 'D'],
  [0, 'F'],
] as const;

test('grading an uploaded PNG gives six scores, their rounded mean and its letter', async ({
  page,
}) => {
  await signUp(page);
  await page.goto('/grade');
  await chooseFromPhotos(page, 'Thumbnail', await createPng(page));

  await getSubmitButton(page).click();

  await expect(page.getByRole('meter')).toHaveCount(6);
  const scores = await page
    .getByRole('meter')
    .evaluateAll((meters) => meters.map((meter) => Number(meter.ariaValueNow)));
  const expectedOverall = Math.round(scores.reduce((sum, score) => sum + score) / 6);
  const expectedLetter = LETTER_THRESHOLDS.find(([minimum]) => expectedOverall >= minimum)?.[1];
  expect(scores.every((score) => Number.isInteger(score) && score >= 0 && score <= 100)).toBe(true);
  await expect(page.getByLabel(`Overall score ${expectedOverall} out of 100`)).toBeVisible();
  await expect(
    page.getByRole('img', { name: `Grade ${expectedLetter}`, exact: true }),
  ).toBeVisible();
});

test('a large portrait image is downscaled and graded for TikTok', async ({ page }) => {
  const account = await signUp(page);
  await page.goto('/grade');
  const svg =
    '<svg width="2160" height="3840"><rect width="100%" height="100%" fill="teal"/></svg>';
  await chooseFromPhotos(page, 'Thumbnail', await createPng(page, svg));

  await getSubmitButton(page).click();

  await expect(page.getByText('Graded for TikTok')).toBeVisible();
  expect(await account.listThumbnails()).toMatchObject([{ width: 720, height: 1280 }]);
});

test('a re-grade within two points reads "About the same"', async ({ page }) => {
  const account = await signUp(page);
  const grade = await account.gradeThumbnail(await account.generateThumbnail(), 80);
  await configureAI({ overallScores: [82] });
  await page.goto(`/grades/${grade.id}`);

  await page.getByRole('button', { name: 'Re-grade' }).click();
  await getSubmitButton(page).click();

  await expect(page.getByText('About the same')).toBeVisible();
});

test('a failed upload keeps the image and the title for Retry', async ({ page }) => {
  const account = await signUp(page);
  await page.goto('/grade');
  await chooseFromPhotos(page, 'Thumbnail', await createPng(page));
  await page.getByLabel('Video title').fill('Day one');
  await page.route(`${API_ORIGIN}/images`, (route) => route.abort(), { times: 1 });
  await getSubmitButton(page).click();
  await expect(page.getByText("The upload didn't finish")).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Your grade' })).toBeVisible();
  expect(await account.listThumbnails()).toMatchObject([{ title: 'Day one' }]);
});

test('retrying an upload whose response was lost stores it once', async ({ page }) => {
  const account = await signUp(page);
  await page.goto('/grade');
  await chooseFromPhotos(page, 'Thumbnail', await createPng(page));
  const session = await page.context().newCDPSession(page);
  // Drops the response after the server has stored the upload.
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/images', requestStage: 'Response' }],
  });
  session.on('Fetch.requestPaused', async ({ requestId, request }) => {
    if (request.method !== 'POST') return void session.send('Fetch.continueRequest', { requestId });
    await session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionAborted' });
    await session.send('Fetch.disable');
  });
  await getSubmitButton(page).click();
  await expect(page.getByText("The upload didn't finish")).toBeVisible();
  const storedThumbnails = await account.listThumbnails();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Your grade' })).toBeVisible();
  expect(storedThumbnails).toHaveLength(1);
  expect(await account.listThumbnails()).toHaveLength(1);
});

test('a failed grading costs nothing and succeeds on retry', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await configureAI({ mode: 'error' });
  await page.goto(`/grade?thumbnailId=${thumbnail.id}&start=1`);
  await expect(page.getByText("This didn't use a grading")).toBeVisible();
  await configureAI({ mode: 'ok' });

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Your grade' })).toBeVisible();
  expect((await account.getUsage()).gradings.usedCount).toBe(1);
});

test('a denied photo permission is explained, with a button that opens Settings', async ({
  page,
}) => {
  await signUp(page);
  await denyPhotoAccess(page);
  await page.goto('/grade');
  await page.getByRole('button', { name: 'Thumbnail: choose an image' }).click();
  await page.getByRole('button', { name: 'Choose from Photos' }).click();
  await expect(page.getByText('Allow access to Photos')).toBeVisible();

  await page.getByRole('button', { name: 'Open Settings' }).click();

  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('grading at quota opens the paywall without an upload or a model call', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  for (let count = 0; count < 5; count++) await account.gradeThumbnail(thumbnail);
  const expectedCallCounts = await getAICallCounts();
  await page.goto('/grade');
  await chooseFromPhotos(page, 'Thumbnail', await createPng(page));

  await page.getByRole('button', { name: 'Grade · 0 left' }).click();

  await expect(page).toHaveURL(/paywall\?reason=gradings/);
  expect(await getAICallCounts()).toEqual(expectedCallCounts);
  expect(await account.listThumbnails()).toHaveLength(1);
});
