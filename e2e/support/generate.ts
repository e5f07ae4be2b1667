import { expect, type Locator, type Page } from '@playwright/test';

import { API_ORIGIN } from './fixtures';

export const GENERATE_URL = `${API_ORIGIN}/thumbnails/generate`;
export const UNCHARGED_MESSAGE = "This didn't use a generation";

export function getGenerateButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Generate · / });
}

export function getTitleField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Video title' });
}

/** Opens Generate from Home and fills it in. */
export async function fillGenerateForm(
  page: Page,
  { title = 'My first vlog', style = 'Vlog', platform = 'YouTube' } = {},
): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Generate', exact: true }).click();
  await getTitleField(page).fill(title);
  await page.getByRole('radio', { name: platform, exact: true }).click();
  await page.getByRole('radio', { name: style, exact: true }).click();
}

export async function startGeneration(page: Page, form?: Parameters<typeof fillGenerateForm>[1]) {
  await fillGenerateForm(page, form);
  await getGenerateButton(page).click();
}

export async function expectResult(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Here it is' })).toBeVisible();
}

/** Waits until the progress checklist shows that the model is at work. */
export async function expectGeneratingStage(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /^Step 2 of 3/ })).toBeVisible();
}
