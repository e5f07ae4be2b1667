import type { ReactElement } from 'react';

import { useBilling, useOpenBillingPortal } from '@/api/billing';
import { describeError } from '@/api/errors';
import { Notice, showToast } from '@/components/ui';

/** Renders nothing unless the subscription's last payment failed. */
export function PastDueNotice({ hasAction = true }: { hasAction?: boolean }): ReactElement | null {
  const { data: billing } = useBilling();
  const portal = useOpenBillingPortal();
  if (billing?.subscription?.status !== 'past_due') return null;

  function openPortal(): void {
    if (portal.isPending) return;
    portal.mutate(undefined, {
      onError: (error) => showToast(describeError(error).title, 'error'),
    });
  }

  return (
    <Notice
      tone="warning"
      title="Your last payment didn't go through"
      message="You keep your plan for now, but your limits won't reset until it's paid."
      actionLabel={hasAction ? 'Update payment method' : undefined}
      onAction={openPortal}
    />
  );
}
