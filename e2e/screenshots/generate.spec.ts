import {
  API_ORIGIN,
  captureScreen,
  configureAI,
  createPng,
  expect,
  LOGO_SVG,
  signUp,
  test,
  THUMBNAIL_SVG,
} from '../support';
import {
  expectGeneratingStage,
  fillGenerateForm,
  GENERATE_URL,
  getGenerateButton,
  getTitleField,
  startGeneration,
} from '../support/generate';

test('form', async ({ page, context }) => {
  await signUp(page);
  await page.goto('/generate');
  await expect(getGenerateButton(page)).toBeVisible();
  await captureScreen(page, 'generate-empty');

  await getGenerateButton(page).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'generate-blank-title');

  await getTitleField(page).fill('My first vlog');
  await page.getByRole('radio', { name: 'Vlog' }).click();
  await getTitleField(page).focus();
  await captureScreen(page, 'generate-filled');

  await getTitleField(page).fill('I spent thirty days alone in the Alps and this is what happened');
  await captureScreen(page, 'generate-long-title');

  await context.setOffline(true);
  await expect(getGenerateButton(page)).toBeDisabled();
  await captureScreen(page, 'generate-offline');
});

test('form while loading', async ({ page }) => {
  await signUp(page);
  await page.route('**/config', () => {});
  await page.goto('/generate');
  await expect(page.getByRole('progressbar', { name: 'Loading the form' })).toBeVisible();
  await captureScreen(page, 'generate-loading');
});

test('form at quota', async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  await account.generateThumbnail();
  await fillGenerateForm(page);
  await captureScreen(page, 'generate-at-quota');
});

test('form on Pro at quota', async ({ page }) => {
  const account = await signUp(page, 'pro');
  const usage = { ...(await account.getUsage()), generations: { usedCount: 50, limit: 50 } };
  await page.route(`${API_ORIGIN}/usage`, (route) => route.fulfill({ json: usage }));
  await fillGenerateForm(page);
  await expect(page.getByText(/^No generations left/)).toBeVisible();
  await captureScreen(page, 'generate-pro-at-quota');
});

test('form on Pro without its brand options', async ({ page }) => {
  await signUp(page, 'pro');
  await page.route(`${API_ORIGIN}/elements`, (route) => route.abort());
  await page.goto('/generate');
  await expect(page.getByText(/^Couldn't load your brand/)).toBeVisible();
  await captureScreen(page, 'generate-brand-error');
});

test('form on Pro', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await account.createProfile();
  await account.createProfile({
    name: 'Kitchen channel',
    colors: ['#17402C', '#D63E20', '#FFC83D'],
    fonts: ['playfair-display'],
  });
  await account.createElement(await createPng(page, LOGO_SVG), { defaultOn: true });
  await account.createElement(await createPng(page, THUMBNAIL_SVG), {
    name: 'Mountains',
    kind: 'motif',
  });
  await fillGenerateForm(page, { title: 'Alone in the Alps', style: 'Trail diaries' });
  await captureScreen(page, 'generate-pro', { height: 1200 });
});

test('progress and timeout', async ({ page }) => {
  await signUp(page);
  await configureAI({ mode: 'timeout' });
  await startGeneration(page);
  await expectGeneratingStage(page);
  await captureScreen(page, 'generate-progress');

  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'generate-timeout');
});

test('no answer for a minute', async ({ page }) => {
  await signUp(page);
  await page.clock.install();
  await page.route(GENERATE_URL, () => {});
  await startGeneration(page);
  await expect(page.getByRole('progressbar', { name: /^Step 1/ })).toBeVisible();
  await captureScreen(page, 'generate-queued');

  await page.clock.fastForward('01:00');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'generate-no-answer');
});

test('portrait progress and lost network', async ({ page, context }) => {
  await signUp(page);
  await configureAI({ mode: 'timeout' });
  await startGeneration(page, { title: '48 hours in Bali', style: 'Travel', platform: 'TikTok' });
  await expectGeneratingStage(page);
  await captureScreen(page, 'generate-progress-portrait');

  await context.setOffline(true);
  await expect(page.getByText('We lost the connection')).toBeVisible();
  await captureScreen(page, 'generate-network-lost');
});

for (const mode of ['refusal', 'error'] as const) {
  test(`provider ${mode}`, async ({ page }) => {
    await signUp(page);
    await configureAI({ mode });
    await startGeneration(page);
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, `generate-${mode}`);
  });
}

for (const [status, code] of [
  [503, 'service_unavailable'],
  [429, 'rate_limited'],
  [403, 'pro_required'],
  [404, 'not_found'],
] as const) {
  test(code, async ({ page }) => {
    await signUp(page);
    await page.route(GENERATE_URL, (route) =>
      route.fulfill({ status, json: { code, message: code, status: 'failed' } }),
    );
    await startGeneration(page);
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, `generate-${code.replace('_', '-')}`);
  });
}
