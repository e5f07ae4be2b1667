import type { Subscription, Usage } from '@/api/types';
import { formatDate } from '@/lib/format';

/** Says what happens to the plan next, and when. */
export function describeRenewal(usage: Usage, subscription: Subscription | undefined): string {
  if (usage.plan === 'starter') return `Free · Resets ${formatDate(usage.periodEnd)}`;
  if (!subscription || subscription.status === 'canceled') {
    return `Resets ${formatDate(usage.periodEnd)}`;
  }
  if (subscription.status === 'past_due') return 'Payment overdue';

  const date = formatDate(subscription.currentPeriodEnd);
  return subscription.cancelsAtPeriodEnd ? `Ends ${date}, then Starter` : `Renews ${date}`;
}
