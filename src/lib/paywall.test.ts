import { buildConfig, buildUsage } from '@/test/fixtures';

import {
  describePaywallReason,
  findRecommendedPlan,
  formatPrice,
  parsePaywallReason,
} from './paywall';

const PERIOD_END = new Date(new Date().getFullYear(), 1, 1, 12).toISOString();

it.each([
  ['starter', 'generations', 'creator'],
  ['starter', 'watermark', 'creator'],
  ['starter', 'profiles', 'pro'],
  ['starter', 'elements', 'pro'],
  ['starter', 'analytics', 'pro'],
  ['starter', undefined, 'creator'],
  ['creator', 'comparisons', 'pro'],
  ['pro', 'generations', undefined],
] as const)('recommends, on %s for %s, the plan %s', (plan, reason, expected) => {
  const recommended = findRecommendedPlan(buildConfig().plans, buildUsage({ plan }), reason);

  expect(recommended?.id).toBe(expected);
});

it.each([
  ['starter', 2, 2, "You've used both free generations. They come back on Feb 1."],
  ['creator', 25, 25, "You've used all 25 generations. They come back on Feb 1."],
  ['creator', 24, 25, "You've used 24 of your 25 generations. They come back on Feb 1."],
] as const)('describes the quota on %s at %d of %d', (plan, usedCount, limit, expected) => {
  const usage = buildUsage({ plan, periodEnd: PERIOD_END, generations: { usedCount, limit } });

  expect(describePaywallReason('generations', usage).message).toBe(expected);
});

it('promises no reset date while the subscription is past due', () => {
  const { message } = describePaywallReason('gradings', buildUsage({ plan: 'creator' }), {
    plan: 'creator',
    status: 'past_due',
    currentPeriodEnd: PERIOD_END,
    cancelsAtPeriodEnd: false,
  });

  expect(message).toContain('once your payment goes through');
});

it.each(['toString', 'other', undefined])('ignores the reason %s', (value) => {
  expect(parsePaywallReason(value)).toBeUndefined();
});

it.each([
  [900, 'USD', /^\D*9\D* \/ month$/],
  [850, 'EUR', /8[.,]50\D* \/ month$/],
  [1200, 'JPY', /1\D?200\D* \/ month$/],
  [2750, 'KWD', /2[.,]750\D* \/ month$/],
])('formats %d minor units of %s', (amount, currency, expected) => {
  expect(formatPrice({ plan: 'pro', amount, currency, interval: 'month' })).toMatch(expected);
});
