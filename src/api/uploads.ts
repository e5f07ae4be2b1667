import type { Device, LocalFile, UploadResponse } from '@/device';

import { getApiUrl, getAuthHeaders, handleErrorResponse } from './client';
import { ApiError } from './errors';
import { getSessionToken } from './session';

/** An upload may take any time while it progresses, but fails after this long without progress. */
export const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

export type UploadPath = '/images' | '/elements';

export interface UploadBody {
  file: LocalFile;
  fields: Record<string, string>;
}

interface UploadOptions {
  idempotencyKey: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Sends a multipart request with the bearer token and returns its body. Throws ApiError on failure. */
export async function requestUpload<Result>(
  device: Device,
  path: UploadPath,
  body: UploadBody,
  options: UploadOptions,
): Promise<Result> {
  const token = getSessionToken();
  const response = await sendWithIdleTimeout(device, path, body, options);
  if (token !== getSessionToken()) {
    throw new ApiError('unauthorized', `upload to ${path}: session changed in flight`);
  }

  const responseBody = parseJson(response.body);
  if (response.status !== 201 || responseBody === undefined) {
    throw handleErrorResponse(response.status, responseBody);
  }
  return responseBody as Result;
}

async function sendWithIdleTimeout(
  device: Device,
  path: UploadPath,
  body: UploadBody,
  { idempotencyKey, signal, onProgress }: UploadOptions,
): Promise<UploadResponse> {
  const timeout = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => timeout.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  let timer = startTimer();

  try {
    return await device.uploadFile({
      ...body,
      url: getApiUrl(path),
      headers: { ...getAuthHeaders(), 'Idempotency-Key': idempotencyKey },
      signal: AbortSignal.any([signal, timeout.signal]),
      onProgress: (fraction) => {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(fraction);
      },
    });
  } catch (cause) {
    throw timeout.signal.aborted
      ? new ApiError('timeout', `upload to ${path} idle for ${UPLOAD_IDLE_TIMEOUT_MS} ms`, {
          cause,
        })
      : new ApiError('network', `upload to ${path} failed: ${String(cause)}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns undefined for text that is not JSON, such as a proxy's error page. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
