import { API_ORIGIN, createEmail, expect, restartApp, signUp, test } from './support';
import { GENERATE_URL, getGenerateButton, getTitleField } from './support/generate';
import {
  expectHome,
  expectWelcome,
  getCodeField,
  openProviderPage,
  requestCode,
  submitEmail,
} from './support/signIn';

test('signs in with an emailed code', async ({ page }) => {
  await page.goto('/');
  const code = await requestCode(page, createEmail());

  await page.keyboard.type(code);

  await expectHome(page);
});

test('opens the same account for an untidy address and a pasted code', async ({ page }) => {
  const account = await signUp(page);
  await account.generateThumbnail({ title: 'Already mine' });
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  const code = await requestCode(page, ` ${account.email.toUpperCase()} `);

  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('button', { name: /Already mine/ })).toBeVisible();
});

test('accepts the right code after a wrong one', async ({ page }) => {
  await page.goto('/');
  const code = await requestCode(page, createEmail());
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Wrong or expired code');

  await page.keyboard.type(code);

  await expectHome(page);
});

test('retries when the server is unreachable', async ({ page }) => {
  await page.route(`${API_ORIGIN}/auth/code`, (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await submitEmail(page, createEmail());

  // Retry is the button that was just pressed, and it ignores a double tap.
  await page.getByRole('button', { name: 'Retry' }).click({ delay: 300 });

  await expect(getCodeField(page)).toBeVisible();
});

test('keeps the session after a restart', async ({ page }) => {
  await page.goto('/');
  await page.keyboard.type(await requestCode(page, createEmail()));
  await expectHome(page);

  await restartApp(page);

  await expectHome(page);
});

test('keeps the draft through a session that expires', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await page.keyboard.type(await requestCode(page, email));
  await page.getByRole('button', { name: 'Generate', exact: true }).click();
  await getTitleField(page).fill('Half a thought');
  await page.route(GENERATE_URL, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );
  await getGenerateButton(page).click();

  await page.keyboard.type(await requestCode(page, email));
  await page.getByRole('button', { name: 'Generate', exact: true }).click();

  await expect(getTitleField(page)).toHaveValue('Half a thought');
});

test('returns to Welcome when the session has expired', async ({ page }) => {
  const account = await signUp(page);
  await page.goto('/');
  await expectHome(page);
  await account.api.DELETE('/auth/session');

  await restartApp(page);

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

for (const providerName of ['Google', 'Apple']) {
  test(`signs in with ${providerName}`, async ({ page }) => {
    const email = createEmail();
    await page.goto('/');
    const providerPage = await openProviderPage(page, providerName);

    await providerPage.getByRole('textbox', { name: 'Email' }).fill(email);
    await providerPage.getByRole('button', { name: 'Continue' }).click();

    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByText(email)).toBeVisible();
  });
}

test('returns quietly to Welcome when social sign-in is canceled', async ({ page }) => {
  await page.goto('/');
  const providerPage = await openProviderPage(page, 'Google');

  await providerPage.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('refuses a social account without a verified email', async ({ page }) => {
  await page.goto('/');
  const providerPage = await openProviderPage(page, 'Google');

  await providerPage.getByRole('checkbox', { name: 'Email is verified' }).uncheck();
  await providerPage.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toContainText("isn't verified");
  await expectWelcome(page);
});

test('signs in to a test account from the dev panel', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Open dev panel' }).click();
  await page.getByRole('button', { name: 'Starter' }).click();

  await expectHome(page);
});
