import { useMe } from '@/api/account';
import { useElements, useProfiles } from '@/api/brand';
import { useConfig } from '@/api/config';
import type { Config, Element, StyleProfile } from '@/api/types';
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
  refetch: () => Promise<unknown>;
}

export function useBrandLibrary(): BrandLibraryState {
  const me = useMe();
  const config = useConfig();
  const profiles = useProfiles();
  const elements = useElements();
  const queries = [me, config, profiles, elements];

  return {
    library: me.data &&
      config.data &&
      profiles.data &&
      elements.data && {
        config: config.data,
        profiles: profiles.data,
        elements: elements.data,
        canEdit: config.data.plans.some((plan) => plan.id === me.data.plan && plan.hasProFeatures),
      },
    pendingQuery: combinePendingQueries(queries),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
