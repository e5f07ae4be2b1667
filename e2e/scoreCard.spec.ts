import { API_ORIGIN, createPng, expect, signUp, test } from './support';
import { getSharedImage, inspectImage } from './support/grade';

const MAGENTA_SVG =
  '<svg width="1280" height="720"><rect width="100%" height="100%" fill="#FF00FF"/></svg>';

test('Share score card opens the share sheet with a PNG of the letter and score', async ({
  page,
}) => {
  const account = await signUp(page);
  const thumbnail = await account.uploadThumbnail(await createPng(page, MAGENTA_SVG));
  const grade = await account.gradeThumbnail(thumbnail, 85);
  await page.goto(`/grades/${grade.id}`);

  await page.getByRole('button', { name: 'Share score card' }).click();

  // Only the grade badge has this green, so its pixels show that the badge is in the file.
  const image = await inspectImage(getSharedImage(page), [0x25, 0x71, 0x4a]);
  expect(image).toMatchObject({ mimeType: 'image/png', width: 1080 });
  expect(image.pixelCount).toBeGreaterThan(5_000);
  await expect(page.getByTestId('captured-score-card')).toContainText(/^A\s*85\s*\/ 100/);
});

test('the score card capture waits for a thumbnail that is still loading', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.uploadThumbnail(await createPng(page, MAGENTA_SVG));
  const grade = await account.gradeThumbnail(thumbnail);
  let releaseImages = () => {};
  const imagesReleased = new Promise<void>((resolve) => (releaseImages = resolve));
  await page.route(`${API_ORIGIN}/images/*`, (route) =>
    imagesReleased.then(() => route.continue()),
  );
  await page.goto(`/grades/${grade.id}`);
  await page.getByRole('button', { name: 'Share score card' }).click();
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeDisabled();

  releaseImages();

  const { pixelCount } = await inspectImage(getSharedImage(page), [0xff, 0x00, 0xff]);
  expect(pixelCount).toBeGreaterThan(350_000);
});
