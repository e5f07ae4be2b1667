import type { ReactElement } from 'react';

import { useOpenBillingPortal, useOpenCheckout } from '@/api/billing';
import { describeError, getErrorCode } from '@/api/errors';
import { useIsOnline } from '@/api/network';
import type { Billing, Plan } from '@/api/types';
import { Button, FieldError, Text } from '@/components/ui';
import { navigateBack } from '@/lib/navigateBack';
import { formatPrice, getLiveSubscription } from '@/lib/paywall';
import { beginCheckout } from '@/stores/checkout';

interface PaywallFooterProps {
  billing: Billing;
  selectedPlan?: Plan;
}

interface FooterAction {
  label: string;
  terms: string;
  /** The plan to change to. Without it the action opens the subscription's management page. */
  plan?: Plan;
}

function selectAction({ billing, selectedPlan }: PaywallFooterProps): FooterAction | undefined {
  const subscription = getLiveSubscription(billing);
  if (subscription?.status === 'past_due') {
    return { label: 'Update payment method', terms: 'Opens in your browser.' };
  }
  if (!billing.isAvailable) return undefined;

  const price = billing.prices.find(({ plan }) => plan === selectedPlan?.id);
  if (selectedPlan && price) {
    return {
      label: `${subscription ? 'Switch' : 'Subscribe'} to ${selectedPlan.name}`,
      terms: subscription
        ? `${formatPrice(price)}, in place of your current plan.`
        : `Limits are per ${price.interval}. Renews at ${formatPrice(price)} until you cancel.`,
      plan: selectedPlan,
    };
  }
  if (!subscription) return undefined;
  return selectedPlan
    ? {
        label: 'Cancel subscription',
        terms: 'You keep every thumbnail and grade.',
        plan: selectedPlan,
      }
    : { label: 'Manage subscription', terms: 'Payment method, invoices and cancellation.' };
}

function describeFailure(error: Error): string {
  return getErrorCode(error) === 'conflict'
    ? "We're still confirming your last payment. There's no need to pay again."
    : `That didn't open, and you weren't charged. ${describeError(error).message}`;
}

export function PaywallFooter(props: PaywallFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const checkout = useOpenCheckout();
  const portal = useOpenBillingPortal();

  const action = selectAction(props);
  if (!action) return <Button variant="secondary" label="Go back" onPress={navigateBack} />;

  const { label, terms, plan } = action;
  const { error, isPending } = plan ? checkout : portal;

  function openHostedPage(): void {
    if (plan) checkout.mutate(plan.id, { onSuccess: () => beginCheckout(plan.id) });
    else portal.mutate();
  }

  return (
    <>
      {error && isOnline ? (
        <FieldError message={describeFailure(error)} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {isOnline ? terms : 'Connect to the internet to change your plan.'}
        </Text>
      )}
      <Button label={label} loading={isPending} disabled={!isOnline} onPress={openHostedPage} />
    </>
  );
}
