import { create } from 'zustand';

interface SessionState {
  /** The bearer token, or null while signed out. */
  token: string | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

type SessionEndListener = () => unknown;

const sessionEndListeners = new Set<SessionEndListener>();

export const useSessionStore = create<SessionState>(() => ({ token: null, hasExpired: false }));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export function setSessionToken(token: string): void {
  useSessionStore.setState({ token, hasExpired: false });
}

/** Registers a cleanup for sign-out, expiry and account deletion. Returns its unsubscribe function. */
export function onSessionEnd(listener: SessionEndListener): () => void {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

/** Drops the token and runs every `onSessionEnd` listener, even if one of them fails. */
export async function endSession({ hasExpired = false } = {}): Promise<void> {
  useSessionStore.setState({ token: null, hasExpired });
  await Promise.allSettled([...sessionEndListeners].map(async (listener) => listener()));
}
