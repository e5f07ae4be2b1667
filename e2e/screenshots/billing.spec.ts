import { API_ORIGIN, captureScreen, expect, signUp, test } from '../support';
import {
  manageSubscription,
  openHostedPage,
  pressHostedControl,
  subscribe,
} from '../support/billing';

test('paywall at quota', async ({ page, context }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  await account.generateThumbnail();
  await page.goto('/paywall?reason=generations');
  await expect(page.getByText("You've used both free generations")).toBeVisible();
  await captureScreen(page, 'paywall-quota');

  await pressHostedControl(await openHostedPage(page, 'Subscribe to Creator'), 'Cancel');
  await expect(page.getByText("you weren't charged")).toBeVisible();
  await captureScreen(page, 'paywall-canceled');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Subscribe to Creator' })).toBeDisabled();
  await captureScreen(page, 'paywall-offline');
});

test('paywall, loading and unavailable', async ({ page }) => {
  await signUp(page);
  await page.route(`${API_ORIGIN}/billing`, () => undefined);
  await page.goto('/paywall?reason=watermark');
  await expect(page.getByRole('progressbar', { name: 'Loading the plans' })).toBeVisible();
  await captureScreen(page, 'paywall-loading');

  await page.route(`${API_ORIGIN}/billing`, (route) =>
    route.fulfill({ json: { isAvailable: false, prices: [] } }),
  );
  await page.reload();
  await expect(page.getByText('Purchases are unavailable')).toBeVisible();
  await captureScreen(page, 'paywall-unavailable');
});

test('paywall, waiting for the confirmation', async ({ page }) => {
  await signUp(page);
  await page.clock.install();
  await page.goto('/billing-return?plan=pro&outcome=completed');
  await expect(page.getByRole('heading', { name: 'Confirming your plan' })).toBeVisible();
  await captureScreen(page, 'paywall-confirming');

  await expect(async () => {
    await page.clock.fastForward(5_000);
    await expect(page.getByRole('button', { name: 'Check again' })).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await captureScreen(page, 'paywall-delayed');
});

test('paywall for a Creator subscriber', async ({ page }) => {
  await signUp(page);
  await subscribe(page, 'Creator');
  await captureScreen(page, 'paywall-purchased');

  await page.goto('/paywall?reason=profiles');
  await expect(page.getByRole('button', { name: 'Switch to Pro' })).toBeVisible();
  await captureScreen(page, 'paywall-plan-change');
});

test('paywall for a Pro subscriber', async ({ page }) => {
  await signUp(page);
  await subscribe(page, 'Pro');
  await page.goto('/paywall');
  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
  await captureScreen(page, 'paywall-manage');

  await manageSubscription(page, 'Fail the renewal');
  await expect(page.getByRole('button', { name: 'Update payment method' })).toBeVisible();
  await captureScreen(page, 'paywall-past-due');
});

test('paywall for a Pro user at quota', async ({ page }) => {
  const account = await signUp(page, 'pro');
  const json = { ...(await account.getUsage()), generations: { usedCount: 50, limit: 50 } };
  await page.route(`${API_ORIGIN}/usage`, (route) => route.fulfill({ json }));
  await page.goto('/paywall?reason=generations');
  await expect(page.getByText("You've used all 50 generations")).toBeVisible();
  await captureScreen(page, 'paywall-pro-quota');
});
