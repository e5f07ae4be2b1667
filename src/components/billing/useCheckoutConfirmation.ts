import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useUsage } from '@/api/account';
import { refreshBilling, useBilling } from '@/api/billing';
import { useConfig } from '@/api/config';
import type { PlanId } from '@/api/types';
import { showToast } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { navigateBack } from '@/lib/navigateBack';
import { resetCheckout, useCheckoutStore } from '@/stores/checkout';

const POLL_DELAYS_MS = [1_000, 2_000, 3_000, 5_000, 8_000, 11_000];

export interface CheckoutConfirmation {
  status: 'idle' | 'canceled' | 'confirming' | 'delayed';
  restartPolling: () => void;
}

/** Returns the confirmation text once the server reports the change to `pendingPlan`. */
function useSuccessMessage(pendingPlan: PlanId | null): string | undefined {
  const currentPlanId = useUsage().data?.plan;
  const plan = useConfig().data?.plans.find(({ id }) => id === pendingPlan);
  const subscription = useBilling().data?.subscription;

  if (plan && plan.id === currentPlanId) return `You're on ${plan.name} now`;
  if (pendingPlan === 'starter' && subscription?.cancelsAtPeriodEnd) {
    return `Canceled. Your plan ends on ${formatDate(subscription.currentPeriodEnd)}.`;
  }
  return undefined;
}

/** Waits for the server to report the purchased plan, then returns to the previous screen. */
export function useCheckoutConfirmation(): CheckoutConfirmation {
  const { pendingPlan, outcome } = useCheckoutStore();
  const successMessage = useSuccessMessage(pendingPlan);
  const isFocused = useIsFocused();
  const [pollCount, setPollCount] = useState(0);

  const isCompleted = outcome === 'completed';
  const isConfirmed = successMessage !== undefined;
  const pollDelayMs = POLL_DELAYS_MS[pollCount];

  useEffect(() => resetCheckout, []);

  useEffect(() => {
    if (!successMessage || !isFocused) return;
    showToast(successMessage);
    navigateBack();
  }, [successMessage, isFocused]);

  useEffect(() => {
    if (!isCompleted || isConfirmed || pollDelayMs === undefined) return;
    const timer = setTimeout(async () => {
      await refreshBilling();
      setPollCount((count) => count + 1);
    }, pollDelayMs);
    return () => clearTimeout(timer);
  }, [isCompleted, isConfirmed, pollDelayMs]);

  // The user can switch back to the app without following the return link.
  useEffect(() => {
    if (!pendingPlan) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshBilling();
    });
    return () => subscription.remove();
  }, [pendingPlan]);

  let status: CheckoutConfirmation['status'] = outcome === 'canceled' ? 'canceled' : 'idle';
  if (isCompleted || isConfirmed) status = pollDelayMs === undefined ? 'delayed' : 'confirming';
  return { status, restartPolling: () => setPollCount(0) };
}
