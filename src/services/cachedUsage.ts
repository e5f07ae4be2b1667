import { usageQuery } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { onSessionEnd } from '@/api/session';
import type { Usage } from '@/api/types';
import type { QuotaName } from '@/lib/quota';

/** The cached usage before the first attempt of each unfinished request, by Idempotency-Key. */
const initialUsages = new Map<string, Usage | undefined>();

onSessionEnd(() => initialUsages.clear());

export function recordInitialUsage(idempotencyKey: string): void {
  if (!initialUsages.has(idempotencyKey)) {
    initialUsages.set(idempotencyKey, queryClient.getQueryData(usageQuery.queryKey));
  }
}

/** Counts a successful request in the cached usage, unless a refetch has already counted it. */
export function incrementCachedUsage(quota: QuotaName, idempotencyKey: string): void {
  const initialUsage = initialUsages.get(idempotencyKey);
  initialUsages.delete(idempotencyKey);
  queryClient.setQueryData(usageQuery.queryKey, (usage) => {
    if (!usage || usage.periodStart !== initialUsage?.periodStart) return usage;
    const usedCount = Math.max(usage[quota].usedCount, initialUsage[quota].usedCount + 1);
    return { ...usage, [quota]: { ...usage[quota], usedCount } };
  });
}
