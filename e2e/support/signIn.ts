import { expect, type Page } from '@playwright/test';

import { getSignInCode } from './devServer';

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Sign-in code' });
}

/** Requests a code from Welcome and returns it once code entry is open. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await submitEmail(page, email);
  await expect(getCodeField(page)).toBeVisible();
  return getSignInCode(email.trim().toLowerCase());
}

export async function openProviderPage(page: Page, providerName: string): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Continue with ${providerName}` }).click();
  return popup;
}

export async function expectHome(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
}

export async function expectWelcome(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
}

/** Signs out from a tab screen. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expectWelcome(page);
}
