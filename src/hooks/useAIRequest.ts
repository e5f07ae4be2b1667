import { onlineManager, useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ApiError, getErrorCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import type { JobStage } from '@/api/types';
import { describeAIError, summarizeAIFailure, type AIFailure } from '@/lib/aiFailure';
import type { QuotaName } from '@/lib/quota';
import {
  getIdempotencyKey,
  isProvenUncharged,
  isResultDeleted,
  openQuotaPaywall,
  refreshJobQueries,
  releaseIdempotencyKey,
  sendAIRequest,
  type SendAIRequest,
} from '@/services/aiRequest';
import { incrementCachedUsage, recordInitialUsage } from '@/services/cachedUsage';
import { showToast } from '@/stores/toast';

import { useJobEvents } from './useJobEvents';

const READY_MESSAGES: Record<QuotaName, string> = {
  generations: 'Your thumbnail is ready in the gallery',
  gradings: 'Your grade is ready in the gallery',
  comparisons: 'Your comparison is ready in the gallery',
};

interface Options<Body, Result> {
  quota: QuotaName;
  send: SendAIRequest<Body, Result>;
  /** Runs only while the component is mounted. Without it or the screen's focus, a toast shows. */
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
  const navigation = useNavigation();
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
      if (!onSuccess || !navigation.isFocused()) showToast(READY_MESSAGES[quota]);
    },
    onError: (cause, { idempotencyKey }) => {
      // Home reports a failed generation, and Welcome an ended session.
      const isReported = quota === 'generations' || getErrorCode(cause) === 'unauthorized';
      if (!isReported && !navigation.isFocused()) {
        showToast(summarizeAIFailure(quota, createFailure(quota, cause, idempotencyKey)), 'error');
      }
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

  function handleError(cause: Error, { body, idempotencyKey }: Attempt<Body>): void {
    runningKey.current = null;
    if (getErrorCode(cause) === 'quota_exceeded') {
      mutation.reset();
      openQuotaPaywall(quota);
    } else if (isResultDeleted(cause, idempotencyKey)) {
      // The server would answer this key with 404 for as long as it keeps the job.
      releaseIdempotencyKey(idempotencyKey);
      start(body);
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
  refreshJobQueries();
  if (getErrorCode(error) === 'not_found') {
    void queryClient.invalidateQueries({ queryKey: queryKeys.profiles });
    void queryClient.invalidateQueries({ queryKey: queryKeys.elements });
  }
}
