import {
  configureAI,
  expect,
  getAICallCounts,
  getApiUrl,
  restartApp,
  signUp,
  test,
  type Account,
} from './support';
import {
  expectGeneratingStage,
  expectResult,
  fillGenerateForm,
  GENERATE_URL,
  getGenerateButton,
  getTitleField,
  startGeneration,
  UNCHARGED_MESSAGE,
} from './support/generate';

/** Asserts that the account has `expectedCount` thumbnails and was charged for exactly those. */
async function expectGenerationCount(account: Account, expectedCount: number): Promise<void> {
  expect(await account.listThumbnails()).toHaveLength(expectedCount);
  expect((await account.getUsage()).generations.usedCount).toBe(expectedCount);
}

test('a refusal shows its message, leaves usage unchanged and keeps the form', async ({ page }) => {
  const account = await signUp(page);
  await configureAI({ mode: 'refusal' });

  await startGeneration(page);

  const alert = page.getByRole('alert');
  await expect(alert).toContainText("Couldn't create this image — try a different title or style.");
  await expect(alert).toContainText(UNCHARGED_MESSAGE);
  await expectGenerationCount(account, 0);
  await page.getByRole('button', { name: 'Change title or style' }).click();
  await expect(getTitleField(page)).toHaveValue('My first vlog');
  await expect(getGenerateButton(page)).toHaveText(/2 left/);
});

test('the same form can be sent again after a refusal', async ({ page }) => {
  const account = await signUp(page);
  await configureAI({ mode: 'refusal' });
  await startGeneration(page);
  await page.getByRole('button', { name: 'Change title or style' }).click();

  await configureAI();
  await getGenerateButton(page).click();

  await expectResult(page);
  await expectGenerationCount(account, 1);
});

for (const { mode, message } of [
  { mode: 'timeout', message: 'That took too long' },
  { mode: 'error', message: "The AI isn't available" },
] as const) {
  test(`a provider ${mode} costs nothing, and the retry is charged once`, async ({ page }) => {
    const account = await signUp(page);
    await configureAI({ mode });
    await startGeneration(page);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByRole('alert')).toContainText(UNCHARGED_MESSAGE);
    await expectGenerationCount(account, 0);

    await configureAI();
    await page.getByRole('button', { name: 'Try again' }).click();

    await expectResult(page);
    await expectGenerationCount(account, 1);
  });
}

test('a double tap makes one thumbnail', async ({ page }) => {
  const account = await signUp(page);
  await fillGenerateForm(page);
  const { imageCallCount } = await getAICallCounts();

  await getGenerateButton(page).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expectResult(page);
  await expectGenerationCount(account, 1);
  expect(await getAICallCounts()).toMatchObject({ imageCallCount: imageCallCount + 1 });
});

test('a lost response ends in the same thumbnail and one charge', async ({ page }) => {
  const account = await signUp(page);
  await fillGenerateForm(page);
  const { imageCallCount } = await getAICallCounts();
  await page.route(
    GENERATE_URL,
    async (route) => {
      await route.fetch({ url: getApiUrl('/thumbnails/generate') });
      await route.abort('connectionreset');
    },
    { times: 1 },
  );

  await getGenerateButton(page).click();

  await expectResult(page);
  await expectGenerationCount(account, 1);
  expect(await getAICallCounts()).toMatchObject({ imageCallCount: imageCallCount + 1 });
});

test('a generation resumes when the lost network returns', async ({ page, context }) => {
  const account = await signUp(page);
  await configureAI({ delayMs: 4_000 });
  await startGeneration(page);
  await expectGeneratingStage(page);

  await context.setOffline(true);
  await expect(page.getByText('We lost the connection')).toBeVisible();
  await expect(page.getByText(UNCHARGED_MESSAGE)).toBeHidden();
  await context.setOffline(false);

  await expectResult(page);
  await expectGenerationCount(account, 1);
});

test('a generation outlives a killed app and arrives on Home', async ({ page }) => {
  const account = await signUp(page);
  await configureAI({ delayMs: 7_000 });
  await startGeneration(page);
  await expectGeneratingStage(page);

  await restartApp(page);

  await expect(page.getByRole('progressbar', { name: /^My first vlog/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^My first vlog, YouTube/ })).toBeVisible();
  await expect(page.getByLabel('Generations: 1 of 2 used')).toBeVisible();
  await expectGenerationCount(account, 1);
});

test('a failure while the app was killed is retried from Home', async ({ page }) => {
  const account = await signUp(page);
  await configureAI({ mode: 'timeout' });
  await startGeneration(page);
  await expectGeneratingStage(page);
  await restartApp(page);
  await expect(page.getByText(UNCHARGED_MESSAGE)).toBeVisible();

  await configureAI();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: /^My first vlog, YouTube/ })).toBeVisible();
  await expect(page.getByText(UNCHARGED_MESSAGE)).toBeHidden();
  await expectGenerationCount(account, 1);
});

test('stages arrive over the WebSocket', async ({ page }) => {
  await signUp(page);
  await configureAI({ delayMs: 3_000 });
  await page.route('**/generations', (route) => route.abort());

  await startGeneration(page);

  await expectGeneratingStage(page);
  await expectResult(page);
});

test('a generation shows its stage and completes without the WebSocket', async ({ page }) => {
  const account = await signUp(page);
  await configureAI({ delayMs: 6_000 });
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());

  await startGeneration(page);

  await expectGeneratingStage(page);
  await expectResult(page);
  await expectGenerationCount(account, 1);
});
