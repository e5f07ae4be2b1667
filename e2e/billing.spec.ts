import { expect, signUp, test } from './support';
import {
  manageSubscription,
  openHostedPage,
  pressHostedControl,
  subscribe,
} from './support/billing';

test('the preselected plan is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signUp(page);

  await page.goto('/paywall?reason=profiles');

  await expect(page.getByRole('radio', { name: /^Pro/, checked: true })).toBeInViewport({
    ratio: 1,
  });
});

test('upgrades from Starter to Pro and returns to Starter after canceling', async ({ page }) => {
  const account = await signUp(page);
  await page.goto('/brand');
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();

  await pressHostedControl(await openHostedPage(page, 'Subscribe to Pro'), 'Pay and subscribe');

  await expect(page.getByRole('button', { name: 'New profile' })).toBeVisible();
  expect(await account.getUsage()).toMatchObject({ plan: 'pro', generations: { limit: 50 } });

  await manageSubscription(page, 'Cancel subscription', 'End this period');

  await expect(page.getByRole('group', { name: /^Starter, Your plan/ })).toBeVisible();
  expect(await account.getUsage()).toMatchObject({ plan: 'starter', generations: { limit: 2 } });
});

test('a canceled checkout keeps the plan and says so', async ({ page }) => {
  const account = await signUp(page);
  await page.goto('/paywall?reason=watermark');

  await pressHostedControl(await openHostedPage(page, 'Subscribe to Creator'), 'Cancel');

  await expect(page.getByText("you weren't charged")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Subscribe to Creator' })).toBeEnabled();
  expect((await account.getUsage()).plan).toBe('starter');
});

test('waits for a late confirmation', async ({ page }) => {
  await signUp(page);
  await page.goto('/paywall');

  const checkout = await openHostedPage(page, 'Subscribe to Creator');
  await pressHostedControl(checkout, 'Pay with a late confirmation');

  await expect(page.getByRole('heading', { name: 'Confirming your plan' })).toBeVisible();
  await expect(page.getByText("You're on Creator now")).toBeVisible();
});

test('a purchase at quota returns to Generate with the typed title', async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  await account.generateThumbnail();
  await page.goto('/generate');
  await page.getByRole('textbox', { name: 'Video title' }).fill('My third vlog');
  await page.getByRole('button', { name: /^Generate/ }).click();

  await pressHostedControl(await openHostedPage(page, 'Subscribe to Creator'), 'Pay and subscribe');

  await expect(page.getByRole('button', { name: /^Generate.*2\d left/ })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Video title' })).toHaveValue('My third vlog');
});

test('switches a Creator subscription to Pro', async ({ page }) => {
  const account = await signUp(page);
  await subscribe(page, 'Creator');
  await page.goto('/paywall?reason=analytics');

  await pressHostedControl(await openHostedPage(page, 'Switch to Pro'), 'Confirm change');

  await expect(page.getByText("You're on Pro now")).toBeVisible();
  expect((await account.getUsage()).plan).toBe('pro');
});

test('choosing Starter cancels at the end of the paid period', async ({ page }) => {
  const account = await signUp(page);
  await subscribe(page, 'Creator');
  await page.goto('/paywall');
  await page.getByRole('radio', { name: /^Starter/ }).click();

  await pressHostedControl(
    await openHostedPage(page, 'Cancel subscription'),
    'Cancel subscription',
  );

  await expect(page.getByText(/^Canceled. Your plan ends on/)).toBeVisible();
  expect((await account.getUsage()).plan).toBe('creator');
});

test('paying a past-due subscription clears its notice', async ({ page }) => {
  await signUp(page);
  await subscribe(page, 'Pro');
  await manageSubscription(page, 'Fail the renewal');

  const portal = await openHostedPage(page, 'Update payment method');
  await portal.getByRole('button', { name: 'Pay now' }).click();
  await pressHostedControl(portal, 'Return to Thumbstamp');

  await expect(page.getByText(/^Your plan renews on/)).toBeVisible();
  await expect(page.getByText("Your last payment didn't go through")).toHaveCount(0);
});
