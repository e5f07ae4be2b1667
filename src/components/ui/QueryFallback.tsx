import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorCard } from './ErrorCard';
import { StatusCard } from './StatusCard';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };
  skeleton: ReactElement;
}

/** Stands in for a query that has no data: its offline, error or loading state. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  if (query.isPaused) {
    return (
      <StatusCard
        icon="cloud-offline-outline"
        title="Not saved on this phone yet"
        message="It will load as soon as you're back online."
      />
    );
  }
  if (query.error) {
    return <ErrorCard error={query.error} onRetry={query.refetch} retrying={query.isFetching} />;
  }
  return skeleton;
}
