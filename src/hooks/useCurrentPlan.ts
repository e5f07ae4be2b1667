import { useUsage } from '@/api/account';
import { useConfig } from '@/api/config';
import type { Plan } from '@/api/types';

/** Returns the user's plan with its features; undefined until the usage and the config load. */
export function useCurrentPlan(): Plan | undefined {
  const planId = useUsage().data?.plan;
  return useConfig().data?.plans.find(({ id }) => id === planId);
}
