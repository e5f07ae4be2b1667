import { AuthRequest } from 'expo-auth-session';

import { completeSocialSignIn, startSocialSignIn } from '@/api/auth';
import type { Device } from '@/device';

import { startSession } from './session';

export const AUTH_RETURN_PATH = 'auth-return';

/** Runs the OIDC code flow with PKCE and starts the session. Does nothing if the user cancels. */
export async function signInWithProvider(device: Device, providerId: string): Promise<void> {
  const returnUrl = device.createReturnUrl(AUTH_RETURN_PATH);
  const { authorizationEndpoint, ...config } = await startSocialSignIn(providerId, returnUrl);
  const request = new AuthRequest(config);
  const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });

  // `promptAsync` would wait for `redirectUri`, which is the server's callback and not the app's link.
  const redirectUrl = await device.openAuthSession(authorizationUrl, returnUrl);
  if (redirectUrl === null) return;

  const result = request.parseReturnUrl(redirectUrl);
  if (result.type === 'error' && result.params.error === 'access_denied') return;
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) {
    throw new Error(`authorization with provider ${providerId} failed`, { cause: result });
  }

  const session = await completeSocialSignIn({
    state: request.state,
    code: result.params.code,
    codeVerifier: request.codeVerifier,
    nonce: config.extraParams.nonce ?? '',
  });
  await startSession(device, session);
}
