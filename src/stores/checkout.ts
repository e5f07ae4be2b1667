import { create } from 'zustand';

import { onSessionEnd } from '@/api/session';
import type { BillingOutcome, PlanId } from '@/api/types';

interface CheckoutState {
  /** The plan whose hosted page the Paywall opened. */
  pendingPlan: PlanId | null;
  /** How the user left that page, once its return link has opened. */
  outcome: BillingOutcome | null;
}

export const useCheckoutStore = create<CheckoutState>(() => ({ pendingPlan: null, outcome: null }));

export function beginCheckout(pendingPlan: PlanId): void {
  useCheckoutStore.setState({ pendingPlan, outcome: null });
}

export function recordCheckoutOutcome(pendingPlan: PlanId, outcome: BillingOutcome): void {
  useCheckoutStore.setState({ pendingPlan, outcome });
}

export function resetCheckout(): void {
  useCheckoutStore.setState(useCheckoutStore.getInitialState());
}

onSessionEnd(resetCheckout);
