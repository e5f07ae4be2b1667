import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { requestUpload, type UploadBody, type UploadPath } from '@/api/uploads';
import { useDevice } from '@/device';

export interface Upload<Result> {
  /** Rejects with ApiError. Repeating an equal `body` repeats its Idempotency-Key. */
  upload: (body: UploadBody) => Promise<Result>;
  /** The fraction sent, from 0 to 1. */
  progress: number;
  isUploading: boolean;
  error: Error | null;
  /** Aborts a running upload and clears `error`. */
  reset: () => void;
}

/** Uploads a file with progress. Unmounting aborts the upload. */
export function useUpload<Result>(path: UploadPath): Upload<Result> {
  const device = useDevice();
  const [progress, setProgress] = useState(0);
  const [idempotencyKeys] = useState(() => new Map<string, string>());
  const abortController = useRef<AbortController | null>(null);

  const mutation = useMutation({
    mutationFn: (body: UploadBody) => {
      const fingerprint = JSON.stringify(body);
      const idempotencyKey = idempotencyKeys.get(fingerprint) ?? randomUUID();
      idempotencyKeys.set(fingerprint, idempotencyKey);
      abortController.current = new AbortController();
      setProgress(0);
      return requestUpload<Result>(device, path, body, {
        idempotencyKey,
        signal: abortController.current.signal,
        onProgress: setProgress,
      });
    },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  function reset(): void {
    mutation.reset();
    abortController.current?.abort();
  }

  return {
    upload: mutation.mutateAsync,
    progress,
    isUploading: mutation.isPending,
    error: mutation.error,
    reset,
  };
}
