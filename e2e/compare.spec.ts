import type { Page } from '@playwright/test';

import { configureAI, createPng, expect, getAICallCounts, signUp, test } from './support';
import { chooseFromGallery, chooseFromPhotos, getSubmitButton } from './support/grade';

async function signUpWithTwoThumbnails(page: Page) {
  const account = await signUp(page);
  const first = await account.generateThumbnail({ title: 'First option', styleId: 'cinematic' });
  const second = await account.generateThumbnail({ title: 'Second option' });
  return { account, first, second };
}

test('scores of 78 and 80 are a tie with reasons, and use one comparison', async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail({ title: 'First option' });
  await configureAI({ overallScores: [78, 80] });
  await page.goto('/compare');
  await chooseFromGallery(page, 'Option A', 'First option');
  await chooseFromPhotos(page, 'Option B', await createPng(page));

  const [response] = await Promise.all([
    page.waitForResponse(
      (response) => response.status() === 201 && response.url().endsWith('/comparisons'),
    ),
    getSubmitButton(page).click(),
  ]);

  await expect(page.getByRole('heading', { name: "It's a tie" })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tie, 78 out of 100' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tie, 80 out of 100' })).toBeVisible();
  const { reasons } = await response.json();
  expect(reasons).not.toHaveLength(0);
  for (const reason of reasons) await expect(page.getByText(reason)).toBeVisible();
  expect(await account.getUsage()).toMatchObject({
    comparisons: { usedCount: 1 },
    gradings: { usedCount: 0 },
  });
});

test('Save winner saves the winning image as a .jpg', async ({ page }) => {
  const { account, first, second } = await signUpWithTwoThumbnails(page);
  await configureAI({ overallScores: [60, 90] });
  const comparison = await account.compareThumbnails(first, second);
  const winner = comparison.winner === 'A' ? first : second;
  await page.goto(`/comparisons/${comparison.id}`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Save winner' }).click(),
  ]);

  expect(download.suggestedFilename()).toContain(`${winner.id.slice(0, 8)}.jpg`);
  await expect(page.getByText('Saved to Photos')).toBeVisible();
});

test('a comparison can be reopened from either thumbnail', async ({ page }) => {
  const { account, first, second } = await signUpWithTwoThumbnails(page);
  const comparison = await account.compareThumbnails(first, second);

  for (const thumbnail of [first, second]) {
    await page.goto(`/thumbnail/${thumbnail.id}`);
    await page.getByRole('button', { name: /Won|Lost|Tie/ }).click();

    await expect(page).toHaveURL(`/comparisons/${comparison.id}`);
    await expect(page.getByRole('button', { name: 'Compare more' })).toBeVisible();
  }
});

test('a refused comparison costs nothing and keeps both images', async ({ page }) => {
  const { account, first } = await signUpWithTwoThumbnails(page);
  await configureAI({ mode: 'refusal' });
  await page.goto(`/compare?thumbAId=${first.id}`);
  await chooseFromGallery(page, 'Option B', 'Second option');
  await getSubmitButton(page).click();

  await page.getByRole('button', { name: 'Change images' }).click();

  await expect(page.getByRole('button', { name: 'Option A: First option' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Option B: Second option' })).toBeVisible();
  expect((await account.getUsage()).comparisons.usedCount).toBe(0);
});

test('comparing at quota opens the paywall without a model call', async ({ page }) => {
  const { account, first, second } = await signUpWithTwoThumbnails(page);
  await account.compareThumbnails(first, second);
  await account.compareThumbnails(second, first);
  const expectedCallCounts = await getAICallCounts();
  await page.goto('/compare');

  await page.getByRole('button', { name: 'Compare · 0 left' }).click();

  await expect(page).toHaveURL(/paywall\?reason=comparisons/);
  expect(await getAICallCounts()).toEqual(expectedCallCounts);
});
