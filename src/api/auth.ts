import { getAuthHeaders, requestApi, sendWithTimeout } from './client';
import { parseErrorResponse } from './errors';
import type { Session, SocialAuthorization } from './types';

interface SocialCredential {
  state: string;
  code: string;
  codeVerifier: string;
  nonce: string;
}

export async function sendSignInCode(email: string): Promise<void> {
  await requestApi((api) => api.POST('/auth/code', { body: { email } }));
}

export function verifySignInCode(email: string, code: string): Promise<Session> {
  return requestApi((api) => api.POST('/auth/verify', { body: { email, code } }));
}

export function startSocialSignIn(
  providerId: string,
  returnUrl: string,
): Promise<SocialAuthorization> {
  return requestApi((api) => api.POST('/auth/social/start', { body: { providerId, returnUrl } }));
}

export function completeSocialSignIn(credential: SocialCredential): Promise<Session> {
  return requestApi((api) => api.POST('/auth/social', { body: credential }));
}

/** Ends the session of `token`. A 401 means that it has ended, and leaves the current session alone. */
export async function revokeSession(token: string): Promise<void> {
  const headers = getAuthHeaders(token);
  const { error, response } = await sendWithTimeout((api) =>
    api.DELETE('/auth/session', { headers }),
  );
  if (!response.ok && error?.code !== 'unauthorized') {
    throw parseErrorResponse(response.status, error);
  }
}

export async function requestAccountDeletion(): Promise<void> {
  await requestApi((api) => api.DELETE('/account'));
}
