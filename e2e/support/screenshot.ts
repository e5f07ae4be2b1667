import path from 'node:path';

import type { Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../scripts/lib/processes';

const POLL_INTERVAL_MS = 200;
const MAX_ATTEMPT_COUNT = 6;

/**
 * Writes screenshots/<width>x<height>/<name>.png once the screen stops changing. Assert on the
 * state's content first. Pass `height` to capture the whole of a screen that scrolls.
 */
export async function captureScreen(page: Page, name: string, options: { height?: number } = {}) {
  const viewport = page.viewportSize()!;
  if (options.height) await page.setViewportSize({ ...viewport, height: options.height });
  await page.evaluate(() => document.fonts.ready);

  const suffix = process.env.FONT_SCALE ? `-font-scale-${process.env.FONT_SCALE}` : '';
  const directory = `screenshots/${viewport.width}x${viewport.height}${suffix}`;
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    const current = await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, directory, `${name}.png`),
      animations: 'disabled',
      style: '[data-testid="dev-panel-button"] { visibility: hidden }',
    });
    if (previous?.equals(current)) break;
    previous = current;
  }
  if (options.height) await page.setViewportSize(viewport);
}
