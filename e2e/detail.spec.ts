import { expect, setPlan, signUp, test } from './support';
import { getThumbnailCards } from './support/library';

test('a deleted thumbnail with 2 grades leaves the gallery and analytics', async ({ page }) => {
  const account = await signUp(page, 'pro');
  const retained = await account.generateThumbnail({ title: 'Retained' });
  const deleted = await account.generateThumbnail({ title: 'Deleted' });
  for (const score of [60, 70]) await account.gradeThumbnail(retained, score);
  for (const score of [40, 95]) await account.gradeThumbnail(deleted, score);
  await page.goto('/analytics');
  await expect(page.getByText('Best · 95')).toBeVisible();
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await page.getByRole('button', { name: /^Deleted,/ }).click();
  await expect(page.getByRole('button', { name: /\d+ \/ 100/ })).toHaveCount(2);

  await page.getByRole('button', { name: 'Delete thumbnail' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getThumbnailCards(page)).toHaveText([/Retained/]);
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(page.getByText('Best · 70')).toBeVisible();
  await expect(page.getByText('Lowest · 60')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Win rate 0%: 0 of 1 thumbnail/ })).toBeVisible();
});

test('a double tap zooms the full-screen image', async ({ page }) => {
  const account = await signUp(page);
  const { id } = await account.generateThumbnail();
  await page.goto(`/thumbnail/${id}`);
  await page.getByRole('button', { name: 'View full screen' }).click();
  const image = page.getByRole('dialog').getByRole('img', { name: 'My first vlog' });
  const viewportWidth = page.viewportSize()!.width;

  await image.dblclick();

  await expect.poll(async () => (await image.boundingBox())?.width).toBe(viewportWidth * 2.5);
});

test('a comparison reopens from its second thumbnail', async ({ page }) => {
  const account = await signUp(page);
  const first = await account.generateThumbnail({ styleId: 'cinematic' });
  const second = await account.generateThumbnail({ styleId: 'vlog' });
  const comparison = await account.compareThumbnails(first, second);
  await page.goto(`/thumbnail/${second.id}`);

  const scores = `${comparison.gradeB.overall} to ${comparison.gradeA.overall}`;
  await page.getByRole('button', { name: scores }).click();

  await expect(page).toHaveURL(`/comparisons/${comparison.id}`);
});

test('Remove watermark opens a free clean copy after an upgrade', async ({ page }) => {
  const account = await signUp(page);
  const original = await account.generateThumbnail();
  await setPlan(account.email, 'creator');
  await page.goto(`/thumbnail/${original.id}`);

  await page.getByRole('button', { name: /Remove watermark/ }).click();

  await expect(page).not.toHaveURL(`/thumbnail/${original.id}`);
  const [copy] = await account.listThumbnails();
  expect(copy?.watermarked).toBe(false);
  await expect(page).toHaveURL(`/thumbnail/${copy?.id}`);
});
