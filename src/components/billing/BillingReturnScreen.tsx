import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { refreshBilling } from '@/api/billing';
import type { BillingOutcome, PlanId } from '@/api/types';
import { Screen } from '@/components/ui';
import { navigateBack } from '@/lib/navigateBack';
import { recordCheckoutOutcome, useCheckoutStore } from '@/stores/checkout';

import { BillingProgress } from './BillingProgress';

interface BillingReturnScreenProps {
  /** The plan that the page offered. The management page has none. */
  plan?: PlanId;
  outcome?: BillingOutcome;
}

/** The target of a hosted page's return link. Its parameters never change the plan. */
export function BillingReturnScreen({ plan, outcome }: BillingReturnScreenProps): ReactElement {
  useFocusEffect(
    useCallback(() => {
      const isPaywallOpen = useCheckoutStore.getState().pendingPlan !== null;
      // The Paywall confirms a purchase, also when the system closed the app during checkout.
      const shouldOpenPaywall = !isPaywallOpen && plan !== undefined && outcome === 'completed';
      if (plan && outcome && (isPaywallOpen || shouldOpenPaywall)) {
        recordCheckoutOutcome(plan, outcome);
      }

      let isFocused = true;
      void refreshBilling().then(() => {
        if (!isFocused) return;
        if (shouldOpenPaywall) router.replace('/paywall');
        else navigateBack();
      });
      return () => {
        isFocused = false;
      };
    }, [plan, outcome]),
  );

  return (
    <Screen header="close">
      <BillingProgress title="Checking your plan" message="This takes just a moment." />
    </Screen>
  );
}
