import AsyncStorage from '@react-native-async-storage/async-storage';

import { usageQuery } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { endSession, getSessionToken } from '@/api/session';
import { createFakeDevice, failWithNetworkError, setOnline, stubApi } from '@/test';

import { restoreSession, signOut, startSession } from './session';

beforeAll(() => jest.useFakeTimers());

describe('restoreSession', () => {
  beforeEach(() => endSession());

  it('resumes the stored session without the server', async () => {
    stubApi({ 'GET /me': failWithNetworkError });

    await restoreSession(createFakeDevice({ readToken: async () => 'stored-token' }));

    expect(getSessionToken()).toBe('stored-token');
  });

  it('stays signed out without a stored token', async () => {
    await restoreSession(createFakeDevice());

    expect(getSessionToken()).toBeNull();
  });
});

describe('startSession', () => {
  it('stores the token on the device', async () => {
    const device = createFakeDevice();

    await startSession(device, 'next-token');

    expect(await device.readToken()).toBe('next-token');
  });

  it('removes data that an interrupted sign-out left behind', async () => {
    await queryClient.prefetchQuery(usageQuery);
    await AsyncStorage.setItem('draft', 'Unreleased video');

    await startSession(createFakeDevice(), 'next-token');

    expect(queryClient.getQueryData(usageQuery.queryKey)).toBeUndefined();
    expect(await AsyncStorage.getItem('draft')).toBeNull();
  });
});

it('signs out when the server is unreachable', async () => {
  stubApi({ 'DELETE /auth/session': failWithNetworkError });

  await signOut();

  expect(getSessionToken()).toBeNull();
});

it('revokes the session on reconnect after an offline sign-out', async () => {
  const api = stubApi({ 'DELETE /auth/session': null });
  setOnline(false);
  await signOut();
  expect(api.getRequests('DELETE /auth/session')).toEqual([]);

  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  const [request] = api.getRequests('DELETE /auth/session');
  expect(request?.headers.get('Authorization')).toBe('Bearer test-token');
});
