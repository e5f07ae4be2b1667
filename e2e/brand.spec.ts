import { createPng, expect, LOGO_SVG, pickImage, readBody, setPlan, signUp, test } from './support';

test('style profiles on the Creator plan show an upgrade prompt and no form', async ({ page }) => {
  await signUp(page, 'creator');
  await page.goto('/');

  await page.getByRole('tab', { name: 'Brand' }).click();

  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New profile' })).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('creates a style profile', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await page.goto('/brand');
  await page.getByRole('button', { name: 'New profile' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Kitchen channel');
  await page.getByRole('combobox', { name: 'Mood' }).selectOption('warm');
  await page.getByRole('combobox', { name: 'Composition' }).selectOption('close-up');
  await page.getByRole('checkbox', { name: 'Midnight' }).click();
  await page.getByRole('textbox', { name: 'Hex color' }).fill('ff8800');
  await page.getByRole('button', { name: 'Add color' }).click();
  await page.getByRole('checkbox', { name: 'Playfair Display' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByRole('button', { name: 'Kitchen channel, Warm, Close-up' })).toBeVisible();
  expect((await readBody(account.api.GET('/profiles'))).items).toMatchObject([
    { colors: ['#08202E', '#FF8800'], fonts: ['playfair-display'] },
  ]);
});

test('edits a style profile', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await account.createProfile({ name: 'Trail diaries', colors: ['#08202E', '#FF9A4D'] });
  await page.goto('/brand');
  await page.getByRole('button', { name: /^Trail diaries/ }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Summit diaries');
  await page.getByRole('button', { name: 'Remove #08202E' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByRole('button', { name: /^Summit diaries/ })).toBeVisible();
  expect((await readBody(account.api.GET('/profiles'))).items).toMatchObject([
    { name: 'Summit diaries', colors: ['#FF9A4D'] },
  ]);
});

test('deleting a style profile keeps its thumbnails', async ({ page }) => {
  const account = await signUp(page, 'pro');
  const profile = await account.createProfile({ name: 'Trail diaries' });
  const thumbnail = await account.generateThumbnail({ styleId: undefined, profileId: profile.id });
  await page.goto('/brand');
  await page.getByRole('button', { name: /^Trail diaries/ }).click();

  await page.getByRole('button', { name: 'Delete profile' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: /Save your channel's look/ })).toBeVisible();
  expect(await account.listThumbnails()).toMatchObject([{ id: thumbnail.id }]);
});

test('leaves a changed profile form only after a confirmation', async ({ page }) => {
  await signUp(page, 'pro');
  await page.goto('/brand');
  await page.getByRole('button', { name: 'New profile' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kitchen channel');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Kitchen channel');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: 'New profile' })).toBeVisible();
});

test('uploads an element with its transparency', async ({ page }) => {
  await signUp(page, 'pro');
  await page.goto('/brand');
  await page.getByRole('button', { name: 'Add element' }).click();

  await pickImage(page, await createPng(page, LOGO_SVG), () =>
    page.getByRole('button', { name: 'Choose an image' }).click(),
  );
  await expect(page.getByRole('button', { name: 'Change image' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Compass');
  await page.getByRole('button', { name: 'Add to library' }).click();

  const image = page.getByRole('button', { name: 'Compass, Logo' }).locator('img');
  const cornerAlpha = await image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(element, 0, 0);
    return context.getImageData(0, 0, 1, 1).data[3];
  });
  expect(cornerAlpha).toBe(0);
});

test('marks an element as default-on', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await account.createElement(await createPng(page, LOGO_SVG), { name: 'Compass' });
  await page.goto('/brand');

  await page.getByRole('switch', { name: 'Always use Compass' }).click();

  await expect(page.getByText('Logo · Always on')).toBeVisible();
  await expect
    .poll(async () => (await readBody(account.api.GET('/elements'))).items)
    .toMatchObject([{ defaultOn: true }]);
});

test('renames an element', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await account.createElement(await createPng(page, LOGO_SVG), { name: 'Compass' });
  await page.goto('/brand');
  await page.getByRole('button', { name: 'Compass, Logo' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Old compass');
  await page.getByRole('button', { name: 'Save element' }).click();

  await expect(page.getByRole('button', { name: 'Old compass, Logo' })).toBeVisible();
});

test('deletes an element', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await account.createElement(await createPng(page, LOGO_SVG), { name: 'Compass' });
  await page.goto('/brand');
  await page.getByRole('button', { name: 'Compass, Logo' }).click();

  await page.getByRole('button', { name: 'Delete element' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: /Bring your logo/ })).toBeVisible();
  expect((await readBody(account.api.GET('/elements'))).items).toEqual([]);
});

test('a downgrade keeps the library read-only and hides it from Generate', async ({ page }) => {
  const account = await signUp(page, 'pro');
  await account.createProfile({ name: 'Trail diaries' });
  await account.createElement(await createPng(page, LOGO_SVG), { name: 'Compass' });

  await setPlan(account.email, 'creator');

  await page.goto('/brand');
  await expect(page.getByText('Saved, but read-only')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Trail diaries/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Compass, Logo' })).toBeDisabled();
  await page.goto('/generate');
  await expect(page.getByRole('radio', { name: 'Vlog' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Trail diaries/ })).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(0);
});
