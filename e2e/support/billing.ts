import { expect, type Page } from '@playwright/test';

/** Presses the app's button `name` and returns the hosted page that it opens. */
export async function openHostedPage(page: Page, name: string): Promise<Page> {
  const [hostedPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name }).click(),
  ]);
  return hostedPage;
}

/** Presses a button or link on a hosted page. One that returns to the app closes the page. */
export async function pressHostedControl(hostedPage: Page, name: string): Promise<void> {
  const options = { name, exact: true };
  const control = hostedPage.getByRole('button', options).or(hostedPage.getByRole('link', options));
  await control.click({ noWaitAfter: true });
}

/** Buys a plan through the Paywall, which leaves the account with a real subscription. */
export async function subscribe(page: Page, planName: 'Creator' | 'Pro'): Promise<void> {
  await page.goto('/paywall');
  await page.getByRole('radio', { name: new RegExp(`^${planName}`) }).click();
  const checkout = await openHostedPage(page, `Subscribe to ${planName}`);
  await pressHostedControl(checkout, 'Pay and subscribe');
  await expect(page.getByText(`You're on ${planName} now`)).toBeVisible();
}

/** Opens the management page from the Paywall of a Pro subscriber, presses `names` and returns. */
export async function manageSubscription(page: Page, ...names: string[]): Promise<void> {
  await page.goto('/paywall');
  const portal = await openHostedPage(page, 'Manage subscription');
  for (const name of names) await portal.getByRole('button', { name }).click();
  await pressHostedControl(portal, 'Return to Thumbstamp');
}
