import type { UseQueryResult } from '@tanstack/react-query';

type FallbackQuery = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

/** Merges the state of the queries that have no data yet, for one loading, error or offline view. */
export function combinePendingQueries(queries: UseQueryResult[]): FallbackQuery {
  const pending = queries.filter((query) => query.data === undefined);
  return {
    error: pending.find((query) => query.error)?.error ?? null,
    isPaused: pending.some((query) => query.isPaused),
    isFetching: pending.some((query) => query.isFetching),
    refetch: () => Promise.all(pending.map((query) => query.refetch())),
  };
}
