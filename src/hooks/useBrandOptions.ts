import { useQuery } from '@tanstack/react-query';

import { useUsage } from '@/api/account';
import { elementsQuery, profilesQuery } from '@/api/brand';
import { useConfig } from '@/api/config';
import type { BrandOptions } from '@/lib/generateForm';

import { useCurrentPlan } from './useCurrentPlan';

export interface BrandOptionsState extends BrandOptions {
  isLoading: boolean;
  /** True if a Pro user's profiles or elements could not be loaded. */
  hasFailed: boolean;
  refetch: () => void;
}

/** Returns the profiles and elements for a generation: none unless the plan is Pro. */
export function useBrandOptions(): BrandOptionsState {
  const usage = useUsage();
  const config = useConfig();
  const isPro = useCurrentPlan()?.hasProFeatures ?? false;
  const profiles = useQuery({ ...profilesQuery, enabled: isPro });
  const elements = useQuery({ ...elementsQuery, enabled: isPro });

  return {
    profiles: (isPro && profiles.data) || [],
    elements: (isPro && elements.data) || [],
    isLoading: [usage, config, profiles, elements].some((query) => query.isLoading),
    hasFailed: isPro && (profiles.isLoadingError || elements.isLoadingError),
    refetch: () => void Promise.all([profiles.refetch(), elements.refetch()]),
  };
}
