import AsyncStorage from '@react-native-async-storage/async-storage';

import { usageQuery } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { endSession, getSessionToken } from '@/api/session';
import type { Device } from '@/device';
import {
  buildUser,
  createFakeDevice,
  errorResponse,
  failWithNetworkError,
  setOnline,
  stubApi,
  type ApiStub,
} from '@/test';

import { restoreSession, signOut, startSession } from './session';

const NEXT_SESSION = { token: 'next-token', user: buildUser() };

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

    await startSession(device, NEXT_SESSION);

    expect(await device.readToken()).toBe('next-token');
  });

  it('removes data that an interrupted sign-out left behind', async () => {
    await queryClient.prefetchQuery(usageQuery);
    await AsyncStorage.setItem('draft', 'Unreleased video');

    await startSession(createFakeDevice(), NEXT_SESSION);

    expect(queryClient.getQueryData(usageQuery.queryKey)).toBeUndefined();
    expect(await AsyncStorage.getItem('draft')).toBeNull();
  });
});

describe('signOut', () => {
  const REVOKE_ROUTE = 'DELETE /auth/session';

  function listRevokedTokens(api: ApiStub) {
    return api.getRequests(REVOKE_ROUTE).map(({ headers }) => headers.get('Authorization'));
  }

  async function signOutWithoutServer() {
    const device = createFakeDevice();
    stubApi({ [REVOKE_ROUTE]: failWithNetworkError });
    await signOut(device);
    await jest.advanceTimersByTimeAsync(0);
    return device;
  }

  async function restartApp(device: Device) {
    await restoreSession(device);
    await jest.advanceTimersByTimeAsync(0);
  }

  it('ends the session when the server is unreachable', async () => {
    await signOutWithoutServer();

    expect(getSessionToken()).toBeNull();
  });

  it('revokes the session on reconnect', async () => {
    const api = stubApi({ [REVOKE_ROUTE]: null });
    setOnline(false);
    await signOut(createFakeDevice());
    await jest.advanceTimersByTimeAsync(0);
    expect(listRevokedTokens(api)).toEqual([]);

    setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listRevokedTokens(api)).toEqual(['Bearer test-token']);
  });

  it('revokes the session after a restart', async () => {
    const device = await signOutWithoutServer();
    const api = stubApi({ [REVOKE_ROUTE]: null });

    await restartApp(device);

    expect(listRevokedTokens(api)).toEqual(['Bearer test-token']);
  });

  it.each([
    ['revoked', null],
    ['already expired', errorResponse(401, 'unauthorized')],
  ])('forgets a token that is %s', async (_state, reply) => {
    const device = await signOutWithoutServer();
    const api = stubApi({ [REVOKE_ROUTE]: reply });

    await restartApp(device);
    await restartApp(device);

    expect(listRevokedTokens(api)).toHaveLength(1);
  });

  it("keeps the next account's session when the signed-out token is rejected", async () => {
    const device = await signOutWithoutServer();
    await startSession(device, NEXT_SESSION);
    stubApi({ [REVOKE_ROUTE]: errorResponse(401, 'unauthorized') });

    await restartApp(device);

    expect(getSessionToken()).toBe('next-token');
  });
});
