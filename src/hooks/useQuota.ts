import { useUsage } from '@/api/account';
import type { QuotaName } from '@/lib/quota';

export interface QuotaState {
  /** Undefined until the usage has loaded. */
  remainingCount?: number;
  isExhausted: boolean;
  /** Whether a plan with a higher limit exists. */
  canUpgrade: boolean;
  resetsAt?: string;
}

export function useQuota(quota: QuotaName): QuotaState {
  const { data: usage } = useUsage();
  if (!usage) {
    return { isExhausted: false, canUpgrade: false };
  }
  const remainingCount = Math.max(0, usage[quota].limit - usage[quota].usedCount);
  return {
    remainingCount,
    isExhausted: remainingCount === 0,
    canUpgrade: usage.plan !== 'pro',
    resetsAt: usage.periodEnd,
  };
}
