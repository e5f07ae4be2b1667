import type { Page, Route } from '@playwright/test';

import {
  API_ORIGIN,
  captureScreen,
  createPng,
  expect,
  LOGO_SVG,
  pickImage,
  setPlan,
  signUp,
  test,
} from '../support';

const SUN_SVG = `<svg width="400" height="400" viewBox="0 0 100 100">
  <circle cx="50" cy="50" r="23" fill="#F08A1D"/>
  <circle cx="50" cy="50" r="40" fill="none" stroke="#F08A1D" stroke-width="16" stroke-dasharray="5 26.4"/>
</svg>`;

async function signUpWithLibrary(page: Page) {
  const account = await signUp(page, 'pro');
  await account.createProfile();
  await account.createProfile({
    name: 'Kitchen channel',
    colors: ['#17402B', '#D93F21', '#FFC83D'],
    fonts: ['playfair-display', 'shantell-sans'],
    mood: 'warm',
    composition: 'close-up',
  });
  await account.createElement(await createPng(page, LOGO_SVG), { defaultOn: true });
  await account.createElement(await createPng(page, SUN_SVG), {
    name: 'Sun flare',
    kind: 'overlay',
  });
  return account;
}

test('brand tab', async ({ page, context }) => {
  await signUpWithLibrary(page);
  await page.goto('/brand');
  await expect(page.getByText('Sun flare')).toBeVisible();
  await captureScreen(page, 'brand-library');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'New profile' })).toBeDisabled();
  await captureScreen(page, 'brand-offline');
});

test('brand tab, loading, failed and empty', async ({ page }) => {
  await signUp(page, 'pro');
  await page.route(`${API_ORIGIN}/profiles`, () => undefined);
  await page.goto('/brand');
  await expect(page.getByRole('progressbar', { name: 'Loading your brand' })).toBeVisible();
  await captureScreen(page, 'brand-loading');

  await page.route(`${API_ORIGIN}/profiles`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'brand-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Bring your logo')).toBeVisible();
  await captureScreen(page, 'brand-empty');
});

test('brand tab, locked', async ({ page }) => {
  await signUp(page, 'creator');
  await page.goto('/brand');
  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();
  await captureScreen(page, 'brand-locked');
});

test('brand tab, read-only', async ({ page }) => {
  await setPlan((await signUpWithLibrary(page)).email, 'starter');
  await page.goto('/brand');
  await expect(page.getByText('Saved, but read-only')).toBeVisible();
  await captureScreen(page, 'brand-read-only');
});

test('profile form', async ({ page }) => {
  await signUpWithLibrary(page);
  await page.goto('/brand');
  await page.getByRole('button', { name: 'New profile' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  await captureScreen(page, 'profile-new');

  await page.getByRole('textbox', { name: 'Hex color' }).fill('orange');
  await page.getByRole('button', { name: 'Add color' }).click();
  await expect(page.getByText('Use six digits')).toBeVisible();
  await captureScreen(page, 'profile-invalid-color');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'profile-discard');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: /^Kitchen channel/ }).click();
  await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeVisible();
  await captureScreen(page, 'profile-edit', { height: 1040 });

  await page.getByRole('button', { name: 'Delete profile' }).click();
  await expect(page.getByText('Delete this profile?')).toBeVisible();
  await captureScreen(page, 'profile-delete');
});

test('profile form, offline', async ({ page, context }) => {
  await signUpWithLibrary(page);
  await page.goto('/brand');
  await page.getByRole('button', { name: /^Kitchen channel/ }).click();
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Sky' }).click();
  await expect(page.getByTestId('headline-placeholder')).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test('element forms', async ({ page }) => {
  await signUp(page, 'pro');
  await page.goto('/brand');
  await page.getByRole('button', { name: 'Add element' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  await captureScreen(page, 'element-new');

  await page.getByRole('button', { name: 'Add to library' }).click();
  await expect(page.getByText('Choose an image to upload.')).toBeVisible();
  await captureScreen(page, 'element-invalid');

  await pickImage(page, await createPng(page, LOGO_SVG), () =>
    page.getByRole('button', { name: 'Choose an image' }).click(),
  );
  await expect(page.getByRole('button', { name: 'Change image' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Channel logo');
  const pendingRoutes: Route[] = [];
  await page.route(`${API_ORIGIN}/elements`, (route) => void pendingRoutes.push(route));
  await page.getByRole('button', { name: 'Add to library' }).click();
  await expect(page.getByRole('button', { name: 'Add to library' })).toBeDisabled();
  await captureScreen(page, 'element-uploading');

  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await captureScreen(page, 'element-upload-failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Add to library' }).click();
  await page.getByRole('button', { name: 'Channel logo, Logo' }).click();
  await expect(page.getByRole('heading', { name: 'Edit element' })).toBeVisible();
  await captureScreen(page, 'element-edit');
});
