import type { Page } from '@playwright/test';

import type { PlanId } from '../../src/api/types';
import { Account } from './account';

const SESSION_TOKEN_KEY = 'thumbstamp.sessionToken';

/** Stores the account's session, so that the next `page.goto` starts signed in. */
export async function signIn(page: Page, account: Account): Promise<void> {
  // A static file gives access to the origin's storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    ({ key, token }) => {
      localStorage.clear();
      localStorage.setItem(key, token);
    },
    { key: SESSION_TOKEN_KEY, token: account.token },
  );
}

/** Creates an account on `plan` and stores its session. */
export async function signUp(page: Page, plan: PlanId = 'starter'): Promise<Account> {
  const account = await Account.create(plan);
  await signIn(page, account);
  return account;
}

/**
 * Starts the app cold at `path`. Offline, this needs the HTTP cache: `path` must have been opened
 * with `page.goto` before, and `page.route` must not be in use.
 */
export async function restartApp(page: Page, path = '/'): Promise<void> {
  await page.goto('about:blank');
  await page.goto(path);
}
