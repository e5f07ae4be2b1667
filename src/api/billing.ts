import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDevice } from '@/device';

import { refreshAccount } from './account';
import { requestApi } from './client';
import { getErrorCode } from './errors';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Billing, PlanId } from './types';

const RETURN_ROUTE = 'billing-return';

const billingQuery = queryOptions({
  queryKey: queryKeys.billing,
  queryFn: ({ signal }) => requestApi((api) => api.GET('/billing'), { signal }),
});

export function useBilling(): UseQueryResult<Billing> {
  return useQuery(billingQuery);
}

/** Has the server ask the checkout provider for the subscription, then refetches the plan. */
export async function refreshBilling(): Promise<void> {
  // A webhook can still have changed the plan when the provider does not answer.
  await requestApi((api) => api.POST('/billing/refresh')).catch(() => undefined);
  await Promise.all([
    refreshAccount(),
    queryClient.invalidateQueries({ queryKey: queryKeys.billing }),
  ]);
}

/** Opens the hosted page that subscribes or switches to a plan. For Starter, it cancels. */
export function useOpenCheckout(): UseMutationResult<void, Error, PlanId> {
  const device = useDevice();
  return useMutation({
    mutationFn: async (plan) => {
      const body = { plan, returnUrl: `${device.createReturnUrl(RETURN_ROUTE)}?plan=${plan}` };
      const { url } = await requestApi((api) => api.POST('/billing/checkout', { body }));
      await device.openExternalPage(url);
    },
    onError: (error) => {
      // The server refuses while an earlier payment is being confirmed.
      if (getErrorCode(error) === 'conflict') void refreshBilling();
    },
  });
}

/** Opens the hosted page that manages the subscription. The return link refreshes the plan. */
export function useOpenBillingPortal(): UseMutationResult<void, Error, void> {
  const device = useDevice();
  return useMutation({
    mutationFn: async () => {
      const body = { returnUrl: device.createReturnUrl(RETURN_ROUTE) };
      const { url } = await requestApi((api) => api.POST('/billing/portal', { body }));
      await device.openExternalPage(url);
    },
  });
}
