import type { Page } from '@playwright/test';

import { expect, restartApp, signUp, test } from './support';
import { expectHome, expectWelcome, requestCode, signOut } from './support/signIn';

async function deleteAccount(page: Page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
}

test('signing out ends the session on the phone and on the server', async ({ page }) => {
  const account = await signUp(page);
  await page.goto('/');

  await signOut(page);
  await restartApp(page);

  await expectWelcome(page);
  await expect.poll(async () => (await account.api.GET('/me')).response.status).toBe(401);
});

test('an offline sign-out reaches the server after a restart', async ({ page }) => {
  const account = await signUp(page);
  await page.goto('/');
  await expectHome(page);
  await page.context().setOffline(true);
  await signOut(page);
  await page.goto('about:blank');

  await page.context().setOffline(false);
  await page.goto('/');

  await expect.poll(async () => (await account.api.GET('/me')).response.status).toBe(401);
});

test('deleting the account ends its session', async ({ page }) => {
  const account = await signUp(page);

  await deleteAccount(page);

  await expectWelcome(page);
  expect((await account.api.GET('/me')).response.status).toBe(401);
});

test("a deleted account's address starts again with an empty gallery", async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  await deleteAccount(page);

  await page.keyboard.type(await requestCode(page, account.email));
  await expectHome(page);
  await page.getByRole('tab', { name: 'Gallery' }).click();

  await expect(page.getByText('Nothing here yet')).toBeVisible();
});
