import createClient, { type Client } from 'openapi-fetch';

import { ApiError, parseErrorResponse } from './errors';
import type { paths } from './schema';
import { endSession, getSessionToken } from './session';

const DEFAULT_TIMEOUT_MS = 15_000;

type ApiClient = Client<paths>;

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface ApiResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type SuccessBody<Result extends ApiResult> = Extract<Result, { error?: never }>['data'];

let baseUrl = '';

/** Sets the API's address. The entry point calls it once, before the first render. */
export function setApiBaseUrl(url: string): void {
  baseUrl = url.replace(/\/+$/, '');
}

export function getApiUrl(path: string): string {
  return baseUrl + path;
}

export function getWebSocketUrl(path: string): string {
  return getApiUrl(path).replace(/^http/, 'ws');
}

export function getAuthHeaders(token = getSessionToken()): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Converts a non-2xx response to an ApiError, and ends the session if its token was rejected. */
export function handleErrorResponse(status: number, body: unknown): ApiError {
  const error = parseErrorResponse(status, body);
  if (error.code === 'unauthorized' && getSessionToken() !== null) {
    void endSession({ hasExpired: true });
  }
  return error;
}

/** Sends one request with the bearer token and returns its body. Throws ApiError on failure. */
export async function requestApi<Result extends ApiResult>(
  send: (api: ApiClient) => Promise<Result>,
  options: RequestOptions = {},
): Promise<SuccessBody<Result>> {
  const token = getSessionToken();
  const { data, error, response } = await sendWithTimeout(send, options);

  // A late response must neither reach the next account's cache nor end its session.
  if (token !== getSessionToken()) {
    throw new ApiError('unauthorized', `request ${response.url}: session changed in flight`);
  }
  if (!response.ok) {
    throw handleErrorResponse(response.status, error);
  }
  return data;
}

/** Sends one request and returns its result for any status. Throws ApiError without a response. */
export async function sendWithTimeout<Result>(
  send: (api: ApiClient) => Promise<Result>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<Result> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  const requestSignal = signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal;
  const api = createClient<paths>({ baseUrl, headers: getAuthHeaders(), signal: requestSignal });

  try {
    // On Android, expo/fetch never settles the read of a body that is aborted or cut off.
    return await Promise.race([send(api), rejectOnAbort(requestSignal)]);
  } catch (cause) {
    throw timeout.signal.aborted
      ? new ApiError('timeout', `request exceeded timeoutMs ${timeoutMs}`, { cause })
      : new ApiError('network', `request failed: ${String(cause)}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('request aborted')));
  });
}
