import type { Page } from '@playwright/test';

import type { Subscription } from '../../src/api/types';
import { API_ORIGIN, captureScreen, createEmail, expect, signUp, test } from '../support';
import { getCodeField, openProviderPage, requestCode, submitEmail } from '../support/signIn';

async function openWelcome(page: Page) {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
}

async function openSubscriberSettings(page: Page, status: Subscription['status']) {
  const account = await signUp(page, 'pro');
  const currentPeriodEnd = (await account.getUsage()).periodEnd;
  const subscription = { plan: 'pro', status, currentPeriodEnd, cancelsAtPeriodEnd: false };
  await page.route(`${API_ORIGIN}/billing`, (route) =>
    route.fulfill({ json: { isAvailable: true, prices: [], subscription } }),
  );
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
}

test('welcome', async ({ page }) => {
  await openWelcome(page);
  await captureScreen(page, 'welcome');

  await submitEmail(page, 'ana@example');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-invalid-email');

  await page.route(`${API_ORIGIN}/auth/code`, (route) => route.abort());
  await submitEmail(page, 'ana@example.com');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'welcome-unreachable');
});

test('welcome offline', async ({ page, context }) => {
  await openWelcome(page);
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-offline');
});

test('welcome after a failed social sign-in', async ({ page }) => {
  await openWelcome(page);
  const providerPage = await openProviderPage(page, 'Google');
  await providerPage.getByRole('checkbox', { name: 'Email is verified' }).uncheck();
  await providerPage.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-social-failure');
});

test('welcome after expiry', async ({ page }) => {
  const account = await signUp(page);
  await account.api.DELETE('/auth/session');
  await openWelcome(page);
  await captureScreen(page, 'welcome-expired');
});

test('code entry', async ({ page }) => {
  await openWelcome(page);
  const code = await requestCode(page, createEmail());
  await getCodeField(page).fill(code.slice(0, 3));
  await captureScreen(page, 'code');

  await page.getByRole('button', { name: 'Open dev panel' }).click();
  await expect(page.getByText(code)).toBeVisible();
  await captureScreen(page, 'dev-panel');
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();

  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Wrong or expired code')).toBeVisible();
  await captureScreen(page, 'code-rejected');

  await page.route(`${API_ORIGIN}/auth/verify`, (route) => route.abort());
  await getCodeField(page).fill(code);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'code-unreachable');
});

test('settings on Starter', async ({ page }) => {
  await signUp(page);
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  await captureScreen(page, 'settings-starter');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'settings-delete-account');
});

test('settings with a subscription', async ({ page, context }) => {
  await openSubscriberSettings(page, 'active');
  await captureScreen(page, 'settings-pro');

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out-offline');
});

test('settings past due', async ({ page }) => {
  await openSubscriberSettings(page, 'past_due');
  await captureScreen(page, 'settings-past-due');
});

test('settings loading and failed', async ({ page }) => {
  await signUp(page);
  await page.route(/\/(me|usage)$/, () => undefined);
  await page.goto('/settings');
  await expect(page.getByRole('progressbar', { name: 'Loading your account' })).toBeVisible();
  await captureScreen(page, 'settings-loading');

  await page.route(/\/(me|usage)$/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'settings-error');
});

test('crash', async ({ page }) => {
  await signUp(page);
  await page.route(`${API_ORIGIN}/me`, (route) => route.fulfill({ json: {} }));
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
  await captureScreen(page, 'crash');
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown');
  await expect(page.getByText('This link goes nowhere')).toBeVisible();
  await captureScreen(page, 'not-found');
});
