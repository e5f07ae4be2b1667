import { captureScreen, configureAI, expect, signUp, test } from '../support';
import { UNCHARGED_MESSAGE } from '../support/generate';

test('home of a new account', async ({ page }) => {
  await signUp(page);
  await page.goto('/');
  await expect(page.getByText('Your first thumbnail goes here')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('home with thumbnails', async ({ page, context }) => {
  const account = await signUp(page, 'creator');
  await account.generateThumbnail({ title: 'No hits', styleId: 'gaming', platform: 'tiktok' });
  const vlog = await account.generateThumbnail();
  const alps = await account.generateThumbnail({
    title: 'Alone in the Alps',
    styleId: 'cinematic',
  });
  await account.compareThumbnails(vlog, alps);
  await account.gradeThumbnail(alps, 85);
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Alone in the Alps/ })).toBeVisible();
  await captureScreen(page, 'home');

  await context.setOffline(true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen(page, 'home-offline');

  await page.route(/:8080\/(usage|thumbnails)/, (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText(/^Couldn't refresh/)).toBeVisible();
  await captureScreen(page, 'home-refresh-error');
});

test('home with unfinished generations', async ({ page }) => {
  const account = await signUp(page, 'creator');
  await account.generateThumbnail();
  await configureAI({ mode: 'error' });
  await expect(account.generateThumbnail({ title: '10-minute pizza' })).rejects.toThrow('502');
  await configureAI({ delayMs: 8_000 });
  const runningGeneration = account.generateThumbnail({ title: '48 hours in Bali' });

  await page.goto('/');
  await expect(page.getByText(UNCHARGED_MESSAGE)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^48 hours in Bali/ })).toBeVisible();
  await captureScreen(page, 'home-generations');
  await runningGeneration;
});

test('home while loading', async ({ page }) => {
  await signUp(page);
  await page.route(/:8080\/(usage|thumbnails)/, () => {});
  await page.goto('/');
  await expect(page.getByRole('progressbar', { name: 'Loading your usage' })).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('home with an unreachable server', async ({ page }) => {
  await signUp(page);
  await page.route(/:8080\//, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText("Can't reach Thumbstamp")).toBeVisible();
  await captureScreen(page, 'home-error');
});
