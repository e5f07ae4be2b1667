import { useQuery } from '@tanstack/react-query';

import { useUsage } from '@/api/account';
import { elementsQuery, profilesQuery } from '@/api/brand';
import type { BrandOptions } from '@/lib/generateForm';

export interface BrandOptionsState extends BrandOptions {
  isLoading: boolean;
  /** True if a Pro user's profiles or elements could not be loaded. */
  hasFailed: boolean;
  refetch: () => void;
}

/** Returns the profiles and elements for a generation: none unless the plan is Pro. */
export function useBrandOptions(): BrandOptionsState {
  const usage = useUsage();
  const isPro = usage.data?.plan === 'pro';
  const profiles = useQuery({ ...profilesQuery, enabled: isPro });
  const elements = useQuery({ ...elementsQuery, enabled: isPro });

  return {
    profiles: (isPro && profiles.data) || [],
    elements: (isPro && elements.data) || [],
    isLoading: usage.isLoading || profiles.isLoading || elements.isLoading,
    hasFailed: isPro && (profiles.isLoadingError || elements.isLoadingError),
    refetch: () => void Promise.all([profiles.refetch(), elements.refetch()]),
  };
}
