import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type DehydratedState } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

type DehydratedQuery = DehydratedState['queries'][number];

/** Android cannot read an AsyncStorage value over 2 MB; this leaves room for multi-byte text. */
export const MAX_CACHE_LENGTH = 1_000_000;
export const MAX_PERSISTED_PAGE_COUNT = 10;

const PUBLIC_QUERIES = { queryKey: queryKeys.config };
/** Each holds a whole image, which is of no use offline. */
const UNPERSISTED_QUERIES = { queryKey: queryKeys.versionPreviews.all };

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeCache,
});

// Response shapes can change between releases, so a cache is valid for one app version.
const options = { queryClient, persister, buster: Constants.expoConfig?.version };

let unsubscribe: (() => void) | undefined;

/** Loads the stored queries, then saves every change until `clearQueryCache`. */
export async function startQueryPersistence(): Promise<void> {
  // The library rejects after discarding an unreadable cache; the app then starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  void queryClient.invalidateQueries();

  unsubscribe?.();
  unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && !matchQuery(UNPERSISTED_QUERIES, query),
      shouldDehydrateMutation: () => false,
    },
  });
}

/** Stops saving and removes the account's queries from memory and storage. */
export async function clearQueryCache(): Promise<void> {
  unsubscribe?.();
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ predicate: (query) => !matchQuery(PUBLIC_QUERIES, query) });
  await persister.removeClient();
}

/** Serializes the highest-priority queries that fit in MAX_CACHE_LENGTH. */
function serializeCache(client: PersistedClient): string {
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(compactQuery)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter((query) => {
      totalLength += JSON.stringify(query).length;
      return totalLength <= MAX_CACHE_LENGTH;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Account-wide queries such as usage have one-part keys and come first; the rest, newest first. */
function getPriority({ queryKey, state }: DehydratedQuery): number {
  return queryKey.length === 1 ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const data = truncatePages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = Object(data);
  if (!Array.isArray(pages) || !Array.isArray(pageParams)) {
    return data;
  }
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}
