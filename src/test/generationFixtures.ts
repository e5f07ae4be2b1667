import type { Element, StyleProfile, UnfinishedGeneration } from '@/api/types';

import { buildUsage } from './fixtures';
import type { StubbedRoutes } from './stubApi';

export const GENERATE_ROUTE = 'POST /thumbnails/generate';

export const PROFILE: StyleProfile = {
  id: 'profile-1',
  userId: 'user-1',
  name: 'Trail diaries',
  colors: ['#08202E', '#FF9A4D'],
  fonts: ['bebas-neue'],
  mood: 'adventurous',
  composition: 'rule-of-thirds',
  updatedAt: '2027-01-11T09:00:00Z',
};

export const ELEMENTS: Element[] = [
  { id: 'logo-1', name: 'Channel logo', kind: 'logo' as const, defaultOn: true },
  { id: 'overlay-1', name: 'Sun flare', kind: 'overlay' as const, defaultOn: false },
].map((element) => ({ ...element, userId: 'user-1', imageKey: `${element.id}.png` }));

/** The routes of a Pro account with PROFILE and ELEMENTS. */
export const PRO_ROUTES: StubbedRoutes = {
  'GET /usage': buildUsage({ plan: 'pro', generations: { usedCount: 0, limit: 50 } }),
  'GET /profiles': { items: [PROFILE] },
  'GET /elements': { items: ELEMENTS },
};

export function buildGeneration(overrides?: Partial<UnfinishedGeneration>): UnfinishedGeneration {
  return {
    thumbnailId: 'thumbnail-9',
    idempotencyKey: 'stored-key',
    request: { title: 'My first vlog', styleId: 'vlog', platform: 'youtube' },
    status: 'pending',
    stage: 'generating',
    createdAt: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}
