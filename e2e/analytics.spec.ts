import { expect, signUp, test } from './support';

test('a grade that averages 80 is an A− and counts toward the win rate', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await account.gradeThumbnail(await account.generateThumbnail(), 79);
  const grade = await account.gradeThumbnail(await account.generateThumbnail(), 80);

  await page.goto(`/grades/${grade.id}`);
  await expect(page.getByRole('img', { name: 'Grade A minus' })).toHaveText('A−');

  await page.goto('/analytics');
  await expect(page.getByRole('img', { name: /^Win rate 50%: 1 of 2 thumbnails/ })).toBeVisible();
});

test('touching the trend shows the nearest score', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  for (const score of [55, 72, 90]) await account.gradeThumbnail(thumbnail, score);
  await page.goto('/analytics');
  const chart = page.getByRole('slider', { name: /^Score trend of 3 grades/ });
  await expect(chart).toContainText('90 ·');

  await chart.tap();

  await expect(chart).toContainText('72 ·');
});

test('the Pro sections lead a Creator to the Paywall', async ({ page }) => {
  const account = await signUp(page, 'creator');
  await account.gradeThumbnail(await account.generateThumbnail(), 85);
  await page.goto('/analytics');

  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();

  await expect(page).toHaveURL('/paywall?reason=analytics');
});
