import {
  createPng,
  expect,
  getAICallCounts,
  LOGO_SVG,
  restartApp,
  setPlan,
  signUp,
  test,
} from './support';
import {
  expectResult,
  fillGenerateForm,
  getGenerateButton,
  getTitleField,
  startGeneration,
} from './support/generate';

test('a first generation is a watermarked 1280×720 image in the gallery, and usage shows 1/2', async ({
  page,
}) => {
  const account = await signUp(page);

  await startGeneration(page, { title: 'My first vlog', style: 'Vlog', platform: 'YouTube' });

  await expectResult(page);
  const image = page.getByRole('img', { name: 'My first vlog' }).locator('img').last();
  await expect(image).toHaveJSProperty('naturalWidth', 1280);
  await expect(image).toHaveJSProperty('naturalHeight', 720);
  expect(await account.listThumbnails()).toMatchObject([{ styleId: 'vlog', watermarked: true }]);

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByLabel('Generations: 1 of 2 used')).toContainText('1/2');
  await page.getByRole('button', { name: 'See all' }).click();
  await expect(page).toHaveURL('/gallery');
  await expect(page.getByRole('button', { name: /^My first vlog, YouTube,/ })).toBeVisible();
});

test('Generate at quota opens the paywall and calls no model', async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail();
  await account.generateThumbnail();
  const { imageCallCount } = await getAICallCounts();

  await startGeneration(page);

  await expect(page).toHaveURL('/paywall?reason=generations');
  expect(await getAICallCounts()).toMatchObject({ imageCallCount });
});

test('quota that another device used opens the paywall and keeps the form', async ({ page }) => {
  const account = await signUp(page);
  await fillGenerateForm(page, { title: 'One too many' });
  await account.generateThumbnail();
  await account.generateThumbnail();

  await getGenerateButton(page).click();
  await expect(page).toHaveURL('/paywall?reason=generations');
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(getTitleField(page)).toHaveValue('One too many');
  await expect(getGenerateButton(page)).toHaveText(/0 left/);
});

test("a Pro generation has the default-on logo's ID and studio quality", async ({ page }) => {
  const account = await signUp(page, 'pro');
  const logo = await account.createElement(await createPng(page, LOGO_SVG), { defaultOn: true });

  await fillGenerateForm(page);
  await expect(page.getByText('Adds Channel logo')).toBeVisible();
  await getGenerateButton(page).click();

  await expectResult(page);
  expect(await account.listThumbnails()).toMatchObject([
    { elementIds: [logo.id], quality: 'studio' },
  ]);
});

test('a style profile can be generated with, and regenerated', async ({ page }) => {
  const account = await signUp(page, 'pro');
  const { id: profileId, name } = await account.createProfile();
  await startGeneration(page, { style: name });
  await expectResult(page);

  await page.getByRole('button', { name: 'Regenerate' }).click();

  await expect(page.getByText('48 left', { exact: true })).toBeVisible();
  const thumbnails = await account.listThumbnails();
  expect(thumbnails).toMatchObject([{ profileId }, { profileId }]);
  await expect(page).toHaveURL(`/result/${thumbnails[0]?.id}`);
});

test('the draft survives a restart', async ({ page }) => {
  await signUp(page);
  await fillGenerateForm(page, { title: 'Half a thought', style: 'Retro', platform: 'TikTok' });

  await restartApp(page, '/generate');

  await expect(getTitleField(page)).toHaveValue('Half a thought');
  await expect(page.getByRole('radio', { name: 'Retro' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'TikTok' })).toBeChecked();
});

test('editing the headline is free and keeps the original', async ({ page }) => {
  const account = await signUp(page);
  await startGeneration(page, { title: 'My frist vlog' });
  await page.getByRole('button', { name: 'Edit headline' }).click();
  const { imageCallCount } = await getAICallCounts();

  await page.getByRole('textbox', { name: 'Headline' }).fill('My first\nvlog');
  await page.getByRole('radio', { name: 'Right' }).click();
  await page.getByRole('button', { name: 'Apply headline' }).click();

  await expectResult(page);
  const thumbnails = await account.listThumbnails();
  expect(thumbnails).toMatchObject([
    { headline: 'My first\nvlog', headlinePosition: 'right' },
    { headline: 'My frist vlog' },
  ]);
  await expect(page).toHaveURL(`/result/${thumbnails[0]?.id}`);
  expect((await account.getUsage()).generations.usedCount).toBe(1);
  expect(await getAICallCounts()).toMatchObject({ imageCallCount });
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page).toHaveURL('/');
});

test('the headline editor shows the real image before anything is saved', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await page.goto(`/headline/${thumbnail.id}`);
  const preview = page.getByAltText('Preview of the new headline').last();
  const initialSource = await preview.getAttribute('src');

  await page.getByRole('textbox', { name: 'Headline' }).fill('Day one');

  await expect(preview).not.toHaveAttribute('src', initialSource!);
  await expect(preview).toHaveJSProperty('naturalWidth', 1024);
  expect(await account.listThumbnails()).toHaveLength(1);
});

test('an edited headline survives Regenerate and a change of platform', async ({ page }) => {
  const edit = { headline: '100% real\n50%25 off', headlinePosition: 'right' };
  const account = await signUp(page, 'creator');
  const thumbnail = await account.generateThumbnail();
  await page.goto(`/headline/${thumbnail.id}`);
  await page.getByRole('textbox', { name: 'Headline' }).fill(edit.headline);
  await page.getByRole('radio', { name: 'Right' }).click();
  await page.getByRole('button', { name: 'Apply headline' }).click();

  await page.getByRole('button', { name: 'Regenerate' }).click();
  await expect(page.getByText('23 left', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Make for another platform' }).click();
  await page.getByRole('button', { name: 'TikTok' }).click();
  await getGenerateButton(page).click();

  await expect
    .poll(() => account.listThumbnails())
    .toMatchObject([{ ...edit, platform: 'tiktok' }, edit, edit, { headline: 'My first vlog' }]);
});

test('a removed headline stays off on another platform', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await page.goto(`/headline/${thumbnail.id}`);
  await page.getByRole('radio', { name: 'None' }).click();
  await page.getByRole('button', { name: 'Remove headline' }).click();

  await page.getByRole('button', { name: 'Make for another platform' }).click();
  await page.getByRole('button', { name: 'TikTok' }).click();
  await getGenerateButton(page).click();

  await expect
    .poll(async () => (await account.listThumbnails())[0])
    .toMatchObject({ platform: 'tiktok', headline: '' });
});

test('Make for another platform fills in Generate with the title as typed', async ({ page }) => {
  const title = 'Tips | <b>&"100%"</b> 50%25 🍜';
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail({ title });
  await page.goto(`/result/${thumbnail.id}`);

  await page.getByRole('button', { name: 'Make for another platform' }).click();
  await page.getByRole('button', { name: 'TikTok' }).click();
  await expect(getTitleField(page)).toHaveValue(title);
  await getGenerateButton(page).click();

  await expect(page.getByText('TikTok · 1080 × 1920').first()).toBeVisible();
  await expect
    .poll(() => account.listThumbnails())
    .toMatchObject([{ title, platform: 'tiktok', styleId: 'vlog' }, { platform: 'youtube' }]);
});

test('Remove watermark is free after an upgrade', async ({ page }) => {
  const account = await signUp(page);
  const thumbnail = await account.generateThumbnail();
  await setPlan(account.email, 'creator');
  const usage = await account.getUsage();
  await page.goto(`/result/${thumbnail.id}`);

  await page.getByRole('button', { name: 'Remove watermark' }).click();

  await expect(page.getByRole('button', { name: 'Remove watermark' })).toBeHidden();
  expect(await account.listThumbnails()).toMatchObject([
    { watermarked: false, headline: 'My first vlog' },
    { watermarked: true },
  ]);
  expect(await account.getUsage()).toEqual(usage);
});
