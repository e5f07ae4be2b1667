import { expect, findTextLayoutDefects, signUp, test } from './support';

test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

for (const width of [320, 390]) {
  test(`no screen splits or cuts off a word at 200% text, ${width} points wide`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 568 });
    const account = await signUp(page, 'pro');
    const thumbnail = await account.generateThumbnail();
    const otherThumbnail = await account.generateThumbnail({ platform: 'tiktok' });
    const grade = await account.gradeThumbnail(thumbnail, 85);
    const comparison = await account.compareThumbnails(thumbnail, otherThumbnail);
    const loadedTextByPath = {
      '/': 'Recent',
      '/gallery': 'TikTok',
      '/analytics': 'Monthly activity',
      '/brand': 'Bring your logo',
      '/generate': 'Educational',
      '/grade': 'Instagram',
      '/compare': 'Instagram',
      '/profile/new': 'Composition',
      '/element/new': 'Always on',
      '/paywall': 'Your plan',
      '/settings': 'Included each month',
      [`/result/${thumbnail.id}`]: 'Regenerate',
      [`/headline/${thumbnail.id}`]: 'Position',
      [`/thumbnail/${thumbnail.id}`]: 'Comparisons',
      [`/grades/${grade.id}`]: 'What works',
      [`/comparisons/${comparison.id}`]: 'Brand consistency',
    };

    for (const [path, loadedText] of Object.entries(loadedTextByPath)) {
      await page.goto(path);
      await expect(page.getByText(loadedText, { exact: true }).last()).toBeAttached();

      expect.soft(await findTextLayoutDefects(page), path).toEqual([]);
    }
  });
}

test('the primary action stays in view at 200% text', async ({ page }) => {
  await signUp(page);

  await page.goto('/generate');

  await expect(page.getByRole('button', { name: /^Generate · 2 left/ })).toBeInViewport({
    ratio: 1,
  });
});
