import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { requestApi } from './client';
import { ignoreNotFound } from './ignoreNotFound';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Element, StyleProfile, StyleProfileInput } from './types';

export type BrandItemKind = 'profile' | 'element';
type ElementChanges = Partial<Pick<Element, 'name' | 'defaultOn'>>;

export const profilesQuery = queryOptions({
  queryKey: queryKeys.profiles,
  queryFn: async ({ signal }) =>
    (await requestApi((api) => api.GET('/profiles'), { signal })).items,
});

export const elementsQuery = queryOptions({
  queryKey: queryKeys.elements,
  queryFn: async ({ signal }) =>
    (await requestApi((api) => api.GET('/elements'), { signal })).items,
});

/** Lists the profiles on any plan: a downgrade keeps them, read-only. */
export function useProfiles(): UseQueryResult<StyleProfile[]> {
  return useQuery(profilesQuery);
}

/** Lists the elements on any plan: a downgrade keeps them, read-only. */
export function useElements(): UseQueryResult<Element[]> {
  return useQuery(elementsQuery);
}

type ListKey = typeof queryKeys.profiles | typeof queryKeys.elements;

/** Shows a saved item at once, then refetches the list for the server's order. */
export function storeListItem<Item extends { id: string }>(queryKey: ListKey, saved: Item): void {
  queryClient.setQueryData<Item[]>(queryKey, (items) =>
    items?.some(({ id }) => id === saved.id)
      ? items.map((item) => (item.id === saved.id ? saved : item))
      : items && [...items, saved],
  );
  void queryClient.invalidateQueries({ queryKey });
}

interface ProfileCreation {
  name: string;
  existingIds: string[];
}

/** Returns the ID of the profile that a failed request created although its response was lost. */
async function findCreatedId({ name, existingIds }: ProfileCreation): Promise<string | undefined> {
  const { items } = await requestApi((api) => api.GET('/profiles'));
  return items.find((item) => item.name === name && !existingIds.includes(item.id))?.id;
}

/** Creates a profile, or replaces the one with `id`. */
export function useSaveProfile(
  id: string | undefined,
): UseMutationResult<StyleProfile, Error, StyleProfileInput> {
  const lastCreation = useRef<ProfileCreation>(undefined);
  return useMutation({
    mutationFn: async (body) => {
      const storedId = id ?? (lastCreation.current && (await findCreatedId(lastCreation.current)));
      if (storedId) {
        const params = { path: { id: storedId } };
        return requestApi((api) => api.PUT('/profiles/{id}', { params, body }));
      }
      const profiles = queryClient.getQueryData(profilesQuery.queryKey) ?? [];
      lastCreation.current = { name: body.name, existingIds: profiles.map((item) => item.id) };
      return requestApi((api) => api.POST('/profiles', { body }));
    },
    onSuccess: (profile) => storeListItem(queryKeys.profiles, profile),
  });
}

export function useUpdateElement(id: string): UseMutationResult<Element, Error, ElementChanges> {
  return useMutation({
    mutationFn: (body) =>
      requestApi((api) => api.PATCH('/elements/{id}', { params: { path: { id } }, body })),
    onSuccess: (element) => storeListItem(queryKeys.elements, element),
  });
}

export function useDeleteBrandItem(
  kind: BrandItemKind,
  id: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      requestApi((api) => api.DELETE(`/${kind}s/{id}`, { params: { path: { id } } })).catch(
        ignoreNotFound,
      ),
    onSuccess: () => {
      queryClient.setQueryData<{ id: string }[]>(queryKeys[`${kind}s`], (items) =>
        items?.filter((item) => item.id !== id),
      );
    },
  });
}
