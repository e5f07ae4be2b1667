import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createWrapper, failWithNetworkError, stubApi } from '@/test';
import { buildProfile } from '@/test/brandFixtures';

import { useSaveProfile } from './brand';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { StyleProfile } from './types';

const EXISTING = buildProfile({ id: 'existing', name: 'Trail diaries' });
const CREATED = buildProfile({ id: 'created', name: 'Trail diaries' });

/** Saves a new profile whose first request gets no response, while the server holds `items`. */
async function saveTwice(items: StyleProfile[]) {
  queryClient.setQueryData(queryKeys.profiles, [EXISTING]);
  const api = stubApi({
    'GET /profiles': { items },
    'POST /profiles': failWithNetworkError,
    'PUT /profiles/{id}': CREATED,
  });
  const { result } = renderHook(() => useSaveProfile(undefined), { wrapper: createWrapper() });
  act(() => result.current.mutate(CREATED));
  await waitFor(() => expect(result.current.isError).toBe(true));
  api.setRoutes({ 'POST /profiles': CREATED });

  act(() => result.current.mutate(CREATED));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  return api;
}

describe('saving a new profile again after a lost response', () => {
  it('updates the profile that the first request created', async () => {
    const api = await saveTwice([EXISTING, CREATED]);

    expect(api.getRequests('PUT /profiles/created')).toHaveLength(1);
    expect(api.getRequests('POST /profiles')).toHaveLength(1);
  });

  it('creates the profile if the first request did not', async () => {
    const api = await saveTwice([EXISTING]);

    expect(api.getRequests('PUT /profiles/{id}')).toEqual([]);
    expect(api.getRequests('POST /profiles')).toHaveLength(2);
  });
});
