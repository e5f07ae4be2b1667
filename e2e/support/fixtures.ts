import { test as base, expect } from '@playwright/test';

import { configureAI } from './devServer';

/** The addresses that the preview uses by default. Chromium maps them to this run's ports. */
const PREVIEW_ORIGIN = 'http://localhost:8081';
export const API_ORIGIN = 'http://localhost:8080';

const FONT_SCALE_KEY = 'thumbstamp.fontScale';

export const test = base.extend<{ fontScale: number }>({
  /** The simulated system text size. */
  fontScale: [Number(process.env.FONT_SCALE ?? 1), { option: true }],

  baseURL: PREVIEW_ORIGIN,

  launchOptions: [
    async ({ launchOptions }, use) => {
      const rules = [
        `MAP ${new URL(PREVIEW_ORIGIN).host} 127.0.0.1:${process.env.E2E_PREVIEW_PORT}`,
        `MAP ${new URL(API_ORIGIN).host} 127.0.0.1:${process.env.E2E_API_PORT}`,
      ];
      await use({ ...launchOptions, args: [`--host-resolver-rules=${rules.join(',')}`] });
    },
    { scope: 'worker' },
  ],

  page: async ({ page, fontScale }, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    // setOffline does not reliably fire navigator.connection's event. Without that object, NetInfo
    // listens to the window's online and offline events.
    await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'connection'));
    await page.addInitScript(
      ({ key, value }) => location.protocol === 'http:' && sessionStorage.setItem(key, value),
      { key: FONT_SCALE_KEY, value: String(fontScale) },
    );
    await configureAI();

    await use(page);

    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
