import { useUsage } from '@/api/account';
import { useElements, useProfiles } from '@/api/brand';
import { useConfig } from '@/api/config';
import type { Config, Element, StyleProfile } from '@/api/types';
import { useCurrentPlan } from '@/hooks/useCurrentPlan';
import { combinePendingQueries } from '@/lib/combinePendingQueries';

export interface BrandLibrary {
  config: Config;
  profiles: StyleProfile[];
  elements: Element[];
  /** False on a plan without Pro features, where the library is read-only. */
  canEdit: boolean;
}

interface BrandLibraryState {
  /** Undefined until every part has loaded. */
  library?: BrandLibrary;
  pendingQuery: ReturnType<typeof combinePendingQueries>;
  /** The merged state of a refetch of every part. */
  refreshQuery: { isRefetchError: boolean; isRefetching: boolean; refetch: () => Promise<unknown> };
}

export function useBrandLibrary(): BrandLibraryState {
  const usage = useUsage();
  const plan = useCurrentPlan();
  const config = useConfig();
  const profiles = useProfiles();
  const elements = useElements();
  const queries = [usage, config, profiles, elements];

  return {
    library: plan &&
      config.data &&
      profiles.data &&
      elements.data && {
        config: config.data,
        profiles: profiles.data,
        elements: elements.data,
        canEdit: plan.hasProFeatures,
      },
    pendingQuery: combinePendingQueries(queries),
    refreshQuery: {
      isRefetchError: queries.some((query) => query.isRefetchError),
      isRefetching: queries.some((query) => query.isRefetching),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    },
  };
}
