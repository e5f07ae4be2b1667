import type { Page } from '@playwright/test';

import type { PlatformId } from '../../src/api/types';
import { captureScreen, configureAI, expect, signUp, test } from '../support';
import { chooseFromGallery, denyPhotoAccess, getSubmitButton } from '../support/grade';

async function signUpWithTwoThumbnails(page: Page, platform: PlatformId = 'youtube') {
  const account = await signUp(page, 'creator');
  const title = 'Alone in the Alps';
  const first = await account.generateThumbnail({ title, platform, styleId: 'cinematic' });
  const second = await account.generateThumbnail({ title: 'My week off grid', platform });
  return { account, first, second };
}

test('form and progress', async ({ page }) => {
  await signUpWithTwoThumbnails(page);
  await page.goto('/compare');
  await expect(getSubmitButton(page)).toBeDisabled();
  await captureScreen(page, 'compare-empty');

  await chooseFromGallery(page, 'Option A', 'Alone in the Alps');
  await chooseFromGallery(page, 'Option B', 'My week off grid');
  await captureScreen(page, 'compare-filled');

  await configureAI({ delayMs: 8_000 });
  await getSubmitButton(page).click();
  await expect(page.getByText('Scoring each on its own…')).toBeVisible();
  await captureScreen(page, 'compare-progress');
});

test('failure', async ({ page }) => {
  const { first } = await signUpWithTwoThumbnails(page, 'instagram');
  await configureAI({ mode: 'error' });
  await page.goto(`/compare?thumbAId=${first.id}`);
  await chooseFromGallery(page, 'Option B', 'My week off grid');
  await getSubmitButton(page).click();
  await expect(page.getByText("This didn't use a comparison")).toBeVisible();
  await captureScreen(page, 'compare-error');
});

test('winner and denied save', async ({ page }) => {
  const { account, first, second } = await signUpWithTwoThumbnails(page);
  await configureAI({ overallScores: [85, 74] });
  const comparison = await account.compareThumbnails(first, second);
  await denyPhotoAccess(page);
  await page.goto(`/comparisons/${comparison.id}`);
  await expect(page.getByRole('heading', { name: 'wins by 11' })).toBeVisible();
  await captureScreen(page, 'compare-winner');

  await page.getByRole('button', { name: 'Save winner' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'compare-save-denied');
});

test('tie between portraits', async ({ page }) => {
  const { account, first, second } = await signUpWithTwoThumbnails(page, 'tiktok');
  await configureAI({ overallScores: [78, 80] });
  const comparison = await account.compareThumbnails(first, second);
  await page.goto(`/comparisons/${comparison.id}`);
  await expect(page.getByRole('heading', { name: "It's a tie" })).toBeVisible();
  await captureScreen(page, 'compare-tie', { height: 1240 });
});
