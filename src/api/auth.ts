import { requestApi } from './client';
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

/** Takes the session's `headers`, because the device may already have dropped its token. */
export async function revokeSession(headers: Record<string, string>): Promise<void> {
  await requestApi((api) => api.DELETE('/auth/session', { headers }));
}

export async function requestAccountDeletion(): Promise<void> {
  await requestApi((api) => api.DELETE('/account'));
}
