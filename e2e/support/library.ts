import type { Page } from '@playwright/test';

import { executeStatement } from '../../scripts/lib/services';
import type { GenerateRequest, Thumbnail } from '../../src/api/types';
import type { Account } from './account';

type GalleryEntry = GenerateRequest & { scores: number[] };

/** Oldest first. */
const GALLERY_ENTRIES: GalleryEntry[] = [
  { title: 'Desk setup under $300', styleId: 'modern', platform: 'youtube', scores: [58, 64] },
  { title: 'This chip changes it', styleId: 'tech', platform: 'twitter', scores: [61] },
  { title: 'Shot on film', styleId: 'retro', platform: 'instagram', scores: [70] },
  { title: '10-minute pizza', styleId: 'food', platform: 'facebook', scores: [68, 75] },
  { title: 'No way this works', styleId: 'reaction', platform: 'youtube', scores: [] },
  { title: 'Final boss, no hits', styleId: 'gaming', platform: 'tiktok', scores: [73, 91] },
  { title: '48 hours in Bali', styleId: 'travel', platform: 'instagram', scores: [82] },
  { title: 'Alone in the Alps', styleId: 'cinematic', platform: 'youtube', scores: [68, 84, 88] },
];

/** Generates and grades a thumbnail for every platform; returns them newest first. */
export async function populateGallery(account: Account): Promise<Thumbnail[]> {
  const thumbnails: Thumbnail[] = [];
  for (const { scores, ...request } of GALLERY_ENTRIES) {
    const thumbnail = await account.generateThumbnail(request);
    for (const score of scores) await account.gradeThumbnail(thumbnail, score);
    thumbnails.unshift(thumbnail);
  }
  return thumbnails;
}

/** Spreads the account's thumbnails and grades over the last four months, in their order. */
export async function backdateHistory(account: Account): Promise<void> {
  for (const table of ['thumbnails', 'grades']) {
    await executeStatement(
      `UPDATE ${table} SET created_at = now() - ranked.age * interval '120 days'
       FROM (SELECT id, percent_rank() OVER (ORDER BY created_at DESC) AS age FROM ${table}
             WHERE user_id = (SELECT id FROM users WHERE email = '${account.email}')) AS ranked
       WHERE ${table}.id = ranked.id`,
      process.env.E2E_DATABASE_NAME,
    );
  }
}

export function getThumbnailCards(page: Page) {
  return page.getByRole('button', { name: /, (not graded|grade [SA-F].*)$/ });
}

export async function selectFilter(page: Page, filterName: string, optionName: string) {
  await page.getByRole('button', { name: new RegExp(`^${filterName}(:|$)`) }).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}
