import type { Billing, Plan, Price, Subscription, Usage } from '@/api/types';

import { formatDate } from './format';
import { QUOTA_UNITS, type QuotaName } from './quota';

interface PaywallCopy {
  title: string;
  message: string;
}

const FEATURE_COPY = {
  watermark: {
    title: 'No watermark',
    message: 'Paid plans leave it off, and remove it from thumbnails you already made.',
  },
  profiles: {
    title: 'Stay on brand',
    message: 'Style profiles come with Pro. Save your colors and fonts once, and reuse them.',
  },
  elements: {
    title: 'Add your logo',
    message: 'The element library comes with Pro. Put your logos and motifs on every thumbnail.',
  },
  analytics: {
    title: 'See what works',
    message: 'Full analytics come with Pro: win rate, weakest criteria and your best styles.',
  },
} satisfies Record<string, PaywallCopy>;

export type PaywallReason = QuotaName | keyof typeof FEATURE_COPY;

// The checkout protocol gives every other currency two decimals.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF';
const THREE_DECIMAL_CURRENCIES = 'BHD JOD KWD OMR TND';

export function isQuotaName(value: string | undefined): value is QuotaName {
  return value !== undefined && Object.hasOwn(QUOTA_UNITS, value);
}

/** Returns the route parameter as a reason, or undefined if it is none. */
export function parsePaywallReason(value: string | undefined): PaywallReason | undefined {
  const isReason = isQuotaName(value) || Object.hasOwn(FEATURE_COPY, value ?? '');
  return isReason ? (value as PaywallReason) : undefined;
}

/** Returns the cheapest plan above the current one that allows what the user tried. */
export function findRecommendedPlan(
  plans: Plan[],
  usage: Usage,
  reason: PaywallReason | undefined,
): Plan | undefined {
  const higherPlans = plans.slice(plans.findIndex(({ id }) => id === usage.plan) + 1);
  return higherPlans.find((plan) => {
    if (reason === undefined) return true;
    if (isQuotaName(reason)) return plan[reason] > usage[reason].usedCount;
    return reason === 'watermark' ? !plan.watermarked : plan.hasProFeatures;
  });
}

/** Returns the subscription unless there is none or it has ended. */
export function getLiveSubscription(billing: Billing | undefined): Subscription | undefined {
  return billing?.subscription?.status === 'canceled' ? undefined : billing?.subscription;
}

function describeQuota(quota: QuotaName, usage: Usage, subscription?: Subscription): string {
  const { usedCount, limit } = usage[quota];
  const allowance = usage.plan === 'starter' ? `free ${quota}` : quota;
  const usedShare =
    usedCount < limit ? `${usedCount} of your ${limit}` : limit === 2 ? 'both' : `all ${limit}`;
  const resetTime =
    subscription?.status === 'past_due'
      ? 'once your payment goes through'
      : `on ${formatDate(usage.periodEnd)}`;
  return `You've used ${usedShare} ${allowance}. They come back ${resetTime}.`;
}

/** Returns the Paywall's heading and the line that says why it opened. */
export function describePaywallReason(
  reason: PaywallReason | undefined,
  usage: Usage,
  subscription?: Subscription,
): PaywallCopy {
  if (isQuotaName(reason)) {
    const title = usage.plan === 'pro' ? 'All used up' : 'Keep creating';
    return { title, message: describeQuota(reason, usage, subscription) };
  }
  if (reason) return FEATURE_COPY[reason];
  return {
    title: 'Pick your plan',
    message: subscription
      ? describeRenewal(subscription)
      : `Your limits reset on ${formatDate(usage.periodEnd)}.`,
  };
}

function describeRenewal({ status, cancelsAtPeriodEnd, currentPeriodEnd }: Subscription): string {
  if (status === 'past_due') return 'You can change plans once your payment goes through.';
  return cancelsAtPeriodEnd
    ? `Your plan ends on ${formatDate(currentPeriodEnd)}. After that you're on Starter.`
    : `Your plan renews on ${formatDate(currentPeriodEnd)}.`;
}

/** Formats `price` as "$9 / month" or "€8.50 / month", in the device's locale. */
export function formatPrice({ amount, currency, interval }: Price): string {
  let decimalCount = 2;
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) decimalCount = 0;
  if (THREE_DECIMAL_CURRENCIES.includes(currency)) decimalCount = 3;

  const value = amount / 10 ** decimalCount;
  const fractionDigits = Number.isInteger(value) ? 0 : decimalCount;
  const formatter = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return `${formatter.format(value)} / ${interval}`;
}
