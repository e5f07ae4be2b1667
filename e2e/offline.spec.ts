import type { Page } from '@playwright/test';

import { API_ORIGIN, createEmail, expect, restartApp, signUp, test } from './support';
import { expectHome, requestCode, signOut } from './support/signIn';

const TITLE = 'Alone in the Alps';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

function getThumbnailCard(page: Page, title = TITLE) {
  return page.getByRole('button', { name: new RegExp(title) }).last();
}

/** Opens only Home with one graded thumbnail, and waits until its grade history is stored. */
async function openHomeAndFillCache(page: Page) {
  const account = await signUp(page, 'creator');
  await account.gradeThumbnail(await account.generateThumbnail({ title: TITLE }), 87);
  await page.goto('/');
  await expect.poll(() => readStorage(page)).toContain('suggestions');
  return account;
}

async function restartOffline(page: Page) {
  await page.context().setOffline(true);
  await restartApp(page);
  await expectHome(page);
}

test('offline, Generate is disabled and the gallery lists cached items', async ({ page }) => {
  await openHomeAndFillCache(page);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: /^Generate/ }).click();

  await expect(page.getByRole('button', { name: /^Generate/ })).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await expect(getThumbnailCard(page)).toBeVisible();
});

test.describe('after a cold start offline', () => {
  test.beforeEach(async ({ page }) => {
    await openHomeAndFillCache(page);
    await restartOffline(page);
  });

  test('Home shows usage under the banner', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText("You're offline");
    await expect(page.getByText('1/25')).toBeVisible();
  });

  test('the gallery shows its images', async ({ page }) => {
    await page.getByRole('tab', { name: 'Gallery' }).click();

    await expect(getThumbnailCard(page).locator('img')).toHaveJSProperty('naturalWidth', 480);
  });

  test('an unvisited thumbnail shows its grade history', async ({ page }) => {
    await getThumbnailCard(page).click();

    await expect(page.getByText('87 / 100')).toBeVisible();
  });

  test('unvisited analytics show the score', async ({ page }) => {
    await page.getByRole('tab', { name: 'Analytics' }).click();

    await expect(page.getByText('87 / 100')).toBeVisible();
  });
});

test('refreshes on reconnect', async ({ page }) => {
  const account = await openHomeAndFillCache(page);
  await restartOffline(page);
  await account.generateThumbnail({ title: 'Made elsewhere' });

  await page.context().setOffline(false);

  await expect(getThumbnailCard(page, 'Made elsewhere')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test("the next account never sees the previous account's cache", async ({ page }) => {
  const account = await openHomeAndFillCache(page);
  await signOut(page);
  await page.route(`${API_ORIGIN}/thumbnails*`, (route) => route.abort());

  await page.keyboard.type(await requestCode(page, createEmail()));

  await expect(page.getByText('0/2').first()).toBeVisible();
  await expect(page.getByText(TITLE)).toHaveCount(0);
  expect(await readStorage(page)).not.toContain(TITLE);
  expect(await readStorage(page)).not.toContain(account.email);
});
