import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { refreshAccount } from '@/api/account';
import type { RequestOptions } from '@/api/client';
import { ApiError, getErrorCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { onSessionEnd } from '@/api/session';
import type { QuotaName } from '@/lib/quota';

export const AI_TIMEOUT_MS = 60_000;
const RESEND_DELAYS_MS = [300, 1_000, 3_000];

export interface AIRequestOptions extends RequestOptions {
  idempotencyKey: string;
}

export type SendAIRequest<Body, Result> = (
  body: Body,
  options: AIRequestOptions,
) => Promise<Result>;

/** The key of each request that has not succeeded yet, by its quota and body. */
const unfinishedKeys = new Map<string, string>();
/** The keys of requests that the server may have run although no response arrived. */
const unansweredKeys = new Set<string>();

onSessionEnd(() => {
  unfinishedKeys.clear();
  unansweredKeys.clear();
});

/** Returns the same Idempotency-Key for an equal `body` until `releaseIdempotencyKey`. */
export function getIdempotencyKey(quota: QuotaName, body: unknown): string {
  const fingerprint = JSON.stringify([quota, body]);
  const idempotencyKey = unfinishedKeys.get(fingerprint) ?? randomUUID();
  unfinishedKeys.set(fingerprint, idempotencyKey);
  return idempotencyKey;
}

/** Makes the next request with the same body a new action, which the server charges again. */
export function releaseIdempotencyKey(releasedKey: string): void {
  unansweredKeys.delete(releasedKey);
  unfinishedKeys.forEach((idempotencyKey, fingerprint) => {
    if (idempotencyKey === releasedKey) {
      unfinishedKeys.delete(fingerprint);
    }
  });
}

export function openQuotaPaywall(quota: QuotaName): void {
  router.navigate({ pathname: '/paywall', params: { reason: quota } });
}

/** Starts a refetch of everything that a finished job can change. */
export function refreshJobQueries(): void {
  void refreshAccount();
  void queryClient.invalidateQueries({ queryKey: queryKeys.generations });
  void queryClient.invalidateQueries({ queryKey: queryKeys.thumbnails.all });
}

/** Reports whether `error` can mean that an unanswered attempt's result has since been deleted. */
export function isResultDeleted(error: unknown, idempotencyKey: string): boolean {
  return getErrorCode(error) === 'not_found' && unansweredKeys.has(idempotencyKey);
}

/** Reports whether `error` proves that the request with `idempotencyKey` used no quota. */
export function isProvenUncharged(error: unknown, idempotencyKey: string): boolean {
  if (!(error instanceof ApiError) || error.body === undefined) {
    return false;
  }
  const isRejected = error.status !== undefined && error.status < 500;
  return error.body.status === 'failed' || (isRejected && !unansweredKeys.has(idempotencyKey));
}

/**
 * Sends an AI request and waits up to AI_TIMEOUT_MS. If the response is lost, it sends the request
 * again with the same `idempotencyKey`, for which the server returns the first one's result.
 */
export async function sendAIRequest<Body, Result>(
  send: SendAIRequest<Body, Result>,
  body: Body,
  idempotencyKey: string,
): Promise<Result> {
  let deadline = Date.now() + AI_TIMEOUT_MS;
  let wasBackgrounded = false;
  const offlineAbort = new AbortController();
  const unsubscribeFunctions = [
    focusManager.subscribe((isFocused) => (wasBackgrounded ||= !isFocused)),
    // A connection on a lost network can stay open, unanswered, until the timeout.
    onlineManager.subscribe((isOnline) => isOnline || offlineAbort.abort()),
  ];

  try {
    for (let attemptIndex = 0; ; attemptIndex += 1) {
      try {
        const timeoutMs = deadline - Date.now();
        return await send(body, { idempotencyKey, timeoutMs, signal: offlineAbort.signal });
      } catch (error) {
        if (!(error instanceof ApiError) || error.body !== undefined) {
          throw error;
        }
        unansweredKeys.add(idempotencyKey);
        // The system suspends a background app's connections, so that time does not count.
        if (wasBackgrounded) {
          deadline = Date.now() + AI_TIMEOUT_MS;
          wasBackgrounded = false;
        }
        const delayMs = RESEND_DELAYS_MS[attemptIndex];
        const isExpired = delayMs === undefined || Date.now() + delayMs >= deadline;
        if (isExpired || offlineAbort.signal.aborted || getErrorCode(error) === 'unauthorized') {
          throw error;
        }
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    }
  } finally {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }
}
