import { captureScreen, expect, signUp, test } from '../support';
import { expectResult } from '../support/generate';

test('result on Starter', async ({ page, context }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await page.goto(`/result/${thumbnail.id}`);
  await expectResult(page);
  await captureScreen(page, 'result-youtube');
  await captureScreen(page, 'result-youtube-full', { height: 1020 });

  await page.getByRole('button', { name: 'Make for another platform' }).click();
  await expect(page.getByRole('heading', { name: 'Where else?' })).toBeVisible();
  await captureScreen(page, 'result-other-platform');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Regenerate' })).toBeDisabled();
  await captureScreen(page, 'result-offline', { height: 1020 });
});

for (const request of [
  { platform: 'tiktok', styleId: 'gaming', title: 'Final boss, no hits' },
  { platform: 'instagram', styleId: 'travel', title: '48 hours in Bali' },
  { platform: 'twitter', styleId: 'cinematic', title: 'Alone in the Alps' },
  { platform: 'facebook', styleId: 'food', title: '10-minute pizza' },
] as const) {
  test(`result for ${request.platform}`, async ({ page }) => {
    const account = await signUp(page, 'creator');
    const thumbnail = await account.generateThumbnail(request);
    await page.goto(`/result/${thumbnail.id}`);
    await expectResult(page);
    await captureScreen(page, `result-${request.platform}`);
    await captureScreen(page, `result-${request.platform}-full`, { height: 1180 });
  });
}

test('result at quota with a long title', async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  const thumbnail = await account.generateThumbnail({
    title:
      'I spent thirty days alone in the Alps with no phone and this is what happened to my mind',
    styleId: 'cinematic',
  });
  await page.goto(`/result/${thumbnail.id}`);
  await expect(page.getByText('None left')).toBeVisible();
  await captureScreen(page, 'result-at-quota');
});

test('result without a drawable headline', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail({ title: 'ჩემი პირველი ვლოგი' });
  await page.goto(`/result/${thumbnail.id}`);
  await expect(page.getByText('We left the headline off')).toBeVisible();
  await captureScreen(page, 'result-headline-omitted');
});

test('result while loading', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await page.route(/:8080\/thumbnails/, () => {});
  await page.goto(`/result/${thumbnail.id}`);
  await expect(page.getByRole('progressbar', { name: 'Loading your thumbnail' })).toBeVisible();
  await captureScreen(page, 'result-loading');
});

test('headline editor', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await page.goto(`/headline/${thumbnail.id}`);
  const field = page.getByRole('textbox', { name: 'Headline' });
  await expect(field).toBeVisible();
  await captureScreen(page, 'headline-unchanged');

  await page.getByRole('radio', { name: 'None' }).click();
  await captureScreen(page, 'headline-none');

  await page.getByRole('radio', { name: 'Right' }).click();
  await field.fill('ჩემი პირველი ვლოგი');
  await expect(page.getByText(/Our fonts can't draw/)).toBeVisible();
  await captureScreen(page, 'headline-undrawable');

  await field.fill('Day one\nin Lisbon');
  await expect(page.getByText(/Our fonts can't draw/)).toBeHidden();
  await captureScreen(page, 'headline-edited');

  await page.route('**/versions', (route) => route.abort());
  await page.getByRole('button', { name: 'Apply headline' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'headline-error');

  await page.unroute('**/versions');
  await page.getByRole('button', { name: 'Apply headline' }).click();
  await expectResult(page);
  await captureScreen(page, 'headline-applied');

  await page.getByRole('button', { name: 'Make for another platform' }).click();
  await page.getByRole('button', { name: 'TikTok' }).click();
  await expect(page.getByRole('button', { name: 'Reset headline' })).toBeVisible();
  await captureScreen(page, 'generate-kept-headline');
});

test('headline editor without a current preview', async ({ page, context }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await page.goto(`/headline/${thumbnail.id}`);
  await expect(page.getByAltText('Preview of the new headline')).toBeVisible();

  await page.route('**/versions/preview', () => {});
  await page.getByRole('radio', { name: 'Right' }).click();
  await expect(page.getByLabel('Updating the preview')).toBeVisible();
  await captureScreen(page, 'headline-preview-loading');

  await page.route('**/versions/preview', (route) => route.abort());
  await page.getByRole('radio', { name: 'Top' }).click();
  await expect(page.getByRole('button', { name: 'Retry the preview' })).toBeVisible();
  await captureScreen(page, 'headline-preview-failed');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Bottom' }).click();
  await expect(page.getByText('Editing needs a connection.')).toBeVisible();
  await captureScreen(page, 'headline-offline');
});

for (const platform of ['tiktok', 'twitter'] as const) {
  test(`headline editor for ${platform}`, async ({ page }) => {
    const account = await signUp(page, 'creator');
    const thumbnail = await account.generateThumbnail({ platform, styleId: 'travel' });
    await page.goto(`/headline/${thumbnail.id}`);
    await page.getByRole('textbox', { name: 'Headline' }).fill('48 hours in Bali');
    await page.waitForResponse((response) =>
      Boolean(response.request().postData()?.includes('Bali')),
    );
    await captureScreen(page, `headline-${platform}`);
  });
}

test('headline editor at the edit limit', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await page.goto(`/headline/${thumbnail.id}`);
  await page.getByRole('radio', { name: 'Right' }).click();
  await page.route('**/versions', (route) =>
    route.fulfill({ status: 409, json: { code: 'conflict', message: 'version limit reached' } }),
  );
  await page.getByRole('button', { name: 'Apply headline' }).click();
  await expect(page.getByText(/all of its free edits/)).toBeVisible();
  await captureScreen(page, 'headline-edit-limit');
});
