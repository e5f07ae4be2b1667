import type { Element, PlanId, StyleProfile } from '@/api/types';

import { buildUsage, buildUser } from './fixtures';
import { stubApi, type StubbedRoutes } from './stubApi';

export function buildProfile(overrides?: Partial<StyleProfile>): StyleProfile {
  return {
    id: 'profile-1',
    userId: 'user-1',
    name: 'Trail diaries',
    colors: ['#08202E', '#FF9A4D'],
    fonts: ['bebas-neue'],
    mood: 'adventurous',
    composition: 'rule-of-thirds',
    updatedAt: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}

export function buildElement(overrides?: Partial<Element>): Element {
  return {
    id: 'element-1',
    userId: 'user-1',
    name: 'Channel logo',
    kind: 'logo',
    imageKey: 'element-1.png',
    defaultOn: false,
    ...overrides,
  };
}

/** Stubs an account on `plan` whose library is empty unless `routes` says otherwise. */
export function stubBrandApi(plan: PlanId, routes?: StubbedRoutes) {
  return stubApi({
    'GET /me': buildUser({ plan }),
    'GET /usage': buildUsage({ plan }),
    'GET /profiles': { items: [] },
    'GET /elements': { items: [] },
    ...routes,
  });
}
