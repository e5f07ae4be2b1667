import type { UnfinishedGeneration } from '@/api/types';

import { buildElement, buildProfile } from './brandFixtures';
import { buildUsage } from './fixtures';
import type { StubbedRoutes } from './stubApi';

export const GENERATE_ROUTE = 'POST /thumbnails/generate';

const PROFILE = buildProfile({ id: 'profile-1', name: 'Trail diaries' });
const ELEMENTS = [
  buildElement({ id: 'logo-1', name: 'Channel logo', defaultOn: true }),
  buildElement({ id: 'overlay-1', name: 'Sun flare', kind: 'overlay', defaultOn: false }),
];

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
