import { createHash } from 'node:crypto';

import { endSession, getSessionToken } from '@/api/session';
import { buildUser, createFakeDevice, stubApi } from '@/test';

import { signInWithProvider } from './socialSignIn';

function arrangeProvider(redirectQuery: string | null) {
  const api = stubApi({
    'POST /auth/social/start': {
      authorizationEndpoint: 'https://id.example.com/authorize',
      clientId: 'client-1',
      redirectUri: 'https://api.example.com/auth/social/callback',
      scopes: ['openid', 'email'],
      state: 'state-1',
      extraParams: { nonce: 'nonce-1' },
    },
    'POST /auth/social': { token: 'social-token', user: buildUser() },
  });
  const device = createFakeDevice();
  device.openAuthSession.mockResolvedValue(
    redirectQuery && `thumbstamp://auth-return?${redirectQuery}`,
  );
  return { api, device };
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => endSession());

it("starts a session from the provider's code", async () => {
  const { device } = arrangeProvider('state=state-1&code=code-1');

  await signInWithProvider(device, 'google');

  expect(getSessionToken()).toBe('social-token');
});

it('sends the challenge to the provider and its verifier to the server', async () => {
  const { api, device } = arrangeProvider('state=state-1&code=code-1');

  await signInWithProvider(device, 'google');

  const { codeVerifier } = api.getRequests('POST /auth/social')[0]?.body as {
    codeVerifier: string;
  };
  const { searchParams } = new URL(device.openAuthSession.mock.lastCall![0]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    nonce: 'nonce-1',
  });
});

it.each([
  ['closes the browser', null],
  ['declines', 'state=state-1&error=access_denied'],
])('stays signed out without an error when the user %s', async (_, redirectQuery) => {
  const { device } = arrangeProvider(redirectQuery);

  await signInWithProvider(device, 'google');

  expect(getSessionToken()).toBeNull();
});

it.each([
  ['another state', 'state=state-2&code=code-1'],
  ['a provider error', 'state=state-1&error=server_error'],
  ['no code', 'state=state-1'],
])('rejects a redirect with %s', async (_, redirectQuery) => {
  const { api, device } = arrangeProvider(redirectQuery);

  await expect(signInWithProvider(device, 'google')).rejects.toThrow('provider google failed');

  expect(api.getRequests('POST /auth/social')).toEqual([]);
});
