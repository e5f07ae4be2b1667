import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { refreshAccount } from '@/api/account';
import { ApiError, getErrorCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import type { JobStage } from '@/api/types';
import { describeAIError, type AIFailure } from '@/lib/aiFailure';
import type { QuotaName } from '@/lib/quota';
import {
  getIdempotencyKey,
  isProvenUncharged,
  openQuotaPaywall,
  releaseIdempotencyKey,
  sendAIRequest,
  type SendAIRequest,
} from '@/services/aiRequest';
import { incrementCachedUsage, recordInitialUsage } from '@/services/cachedUsage';

import { useJobEvents } from './useJobEvents';

interface Options<Body, Result> {
  quota: QuotaName;
  send: SendAIRequest<Body, Result>;
  /** Runs only while the component is mounted. */
  onSuccess?: (result: Result) => void;
}

interface Attempt<Body> {
  body: Body;
  idempotencyKey: string;
}

export interface AIRequest<Body> {
  /** Stays `running` after a success, until `onSuccess` replaces the screen or calls `reset`. */
  status: 'idle' | 'running' | 'failed';
  body?: Body;
  idempotencyKey?: string;
  stage: JobStage;
  failure?: AIFailure;
  /** `idempotencyKey` defaults to one that is kept for an equal `body` until it succeeds. */
  start: (body: Body, idempotencyKey?: string) => void;
  retry: () => void;
  reset: () => void;
}

/** Runs a generation, grading or comparison. The request continues after the component unmounts. */
export function useAIRequest<Body, Result>({
  quota,
  send,
  onSuccess,
}: Options<Body, Result>): AIRequest<Body> {
  const [stage, setStage] = useState<JobStage>('queued');
  // A ref, because a second tap can arrive before the first one has rendered.
  const runningKey = useRef<string | null>(null);

  const mutation = useMutation({
    mutationKey: [quota],
    mutationFn: ({ body, idempotencyKey }: Attempt<Body>) =>
      sendAIRequest(send, body, idempotencyKey),
    onMutate: ({ idempotencyKey }) => recordInitialUsage(idempotencyKey),
    onSuccess: (_result, { idempotencyKey }) => {
      incrementCachedUsage(quota, idempotencyKey);
      releaseIdempotencyKey(idempotencyKey);
    },
    onSettled: refreshAffectedQueries,
  });
  const { variables: attempt, error } = mutation;

  function start(body: Body, idempotencyKey = getIdempotencyKey(quota, body)): void {
    if (runningKey.current !== null) {
      return;
    }
    runningKey.current = idempotencyKey;
    setStage('queued');
    mutation.mutate({ body, idempotencyKey }, { onSuccess, onError: handleError });
  }

  function handleError(cause: Error): void {
    runningKey.current = null;
    if (getErrorCode(cause) === 'quota_exceeded') {
      mutation.reset();
      openQuotaPaywall(quota);
    }
  }

  function retry(): void {
    if (attempt) {
      start(attempt.body, attempt.idempotencyKey);
    }
  }

  function reset(): void {
    runningKey.current = null;
    mutation.reset();
  }

  // The socket opens with the screen, so that it is ready for the job's first event.
  useJobEvents((event) => {
    if (event.idempotencyKey === runningKey.current) {
      setStage(event.stage);
    }
  });

  const hasLostConnection = getErrorCode(error) === 'network';
  const resumeRequest = useEffectEvent(retry);
  useEffect(() => {
    return hasLostConnection
      ? onlineManager.subscribe((isOnline) => isOnline && resumeRequest())
      : undefined;
  }, [hasLostConnection]);

  const failure =
    attempt && error ? createFailure(quota, error, attempt.idempotencyKey) : undefined;
  const activeStatus = failure ? 'failed' : 'running';
  return {
    ...attempt,
    status: attempt ? activeStatus : 'idle',
    stage,
    failure,
    start,
    retry,
    reset,
  };
}

function createFailure(quota: QuotaName, error: Error, idempotencyKey: string): AIFailure {
  return {
    ...describeAIError(quota, error),
    isUncharged: isProvenUncharged(error, idempotencyKey),
    thumbnailId: error instanceof ApiError ? error.body?.thumbnailId : undefined,
  };
}

/** Starts the refetches without awaiting them, so that they do not delay the result. */
function refreshAffectedQueries(_result: unknown, error: Error | null): void {
  void refreshAccount();
  const brandKeys =
    getErrorCode(error) === 'not_found' ? [queryKeys.profiles, queryKeys.elements] : [];
  for (const queryKey of [queryKeys.generations, queryKeys.thumbnails.all, ...brandKeys]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
