import { focusManager } from '@tanstack/react-query';

import { parseErrorResponse } from '@/api/errors';
import { generateThumbnail } from '@/api/generations';
import { endSession } from '@/api/session';
import {
  buildThumbnail,
  errorResponse,
  failWithNetworkError,
  neverRespond,
  setOnline,
  stubApi,
} from '@/test';

import {
  AI_TIMEOUT_MS,
  getIdempotencyKey,
  isProvenUncharged,
  releaseIdempotencyKey,
  sendAIRequest,
} from './aiRequest';

const ROUTE = 'POST /thumbnails/generate';
const BODY = { title: 'My first vlog', styleId: 'vlog', platform: 'youtube' } as const;

/** Resolves with the result or the error, so that timers can advance before the assertion. */
function startRequest() {
  return sendAIRequest(generateThumbnail, BODY, 'key-1').catch((error) => error);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getIdempotencyKey', () => {
  it('keeps the key for an equal body', () => {
    expect(getIdempotencyKey('generations', BODY)).toBe(
      getIdempotencyKey('generations', { ...BODY }),
    );
  });

  it('gives a different body its own key', () => {
    expect(getIdempotencyKey('generations', BODY)).not.toBe(
      getIdempotencyKey('generations', { ...BODY, platform: 'tiktok' }),
    );
  });

  it('issues a new key after a release', () => {
    const firstKey = getIdempotencyKey('generations', BODY);

    releaseIdempotencyKey(firstKey);

    expect(getIdempotencyKey('generations', BODY)).not.toBe(firstKey);
  });

  it('issues a new key after sign-out', async () => {
    const firstKey = getIdempotencyKey('generations', BODY);

    await endSession();

    expect(getIdempotencyKey('generations', BODY)).not.toBe(firstKey);
  });
});

describe('sendAIRequest', () => {
  it('resends with the same key after a lost response', async () => {
    const reply = jest.fn(() => buildThumbnail()).mockImplementationOnce(failWithNetworkError);
    const api = stubApi({ [ROUTE]: reply });

    const outcome = startRequest();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await outcome).toEqual(buildThumbnail());
    const keys = api.getRequests(ROUTE).map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys).toEqual(['key-1', 'key-1']);
  });

  it('stops after four unanswered attempts', async () => {
    const api = stubApi({ [ROUTE]: failWithNetworkError });

    const outcome = startRequest();
    await jest.advanceTimersByTimeAsync(AI_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'network' });
    expect(api.getRequests(ROUTE)).toHaveLength(4);
  });

  it('does not resend a request that the server answered', async () => {
    const api = stubApi({ [ROUTE]: errorResponse(502, 'ai_unavailable') });

    const outcome = startRequest();
    await jest.advanceTimersByTimeAsync(AI_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'ai_unavailable' });
    expect(api.getRequests(ROUTE)).toHaveLength(1);
  });

  it('times out after 60 seconds and no sooner', async () => {
    stubApi({ [ROUTE]: neverRespond });
    const onSettled = jest.fn();

    void startRequest().then(onSettled);
    await jest.advanceTimersByTimeAsync(59_999);
    expect(onSettled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('asks again when the timeout passed in the background', async () => {
    const reply = jest.fn<unknown, []>(buildThumbnail).mockImplementationOnce(neverRespond);
    stubApi({ [ROUTE]: () => reply() });

    const outcome = startRequest();
    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(AI_TIMEOUT_MS);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await outcome).toEqual(buildThumbnail());
  });

  it('fails at once when the phone goes offline', async () => {
    stubApi({ [ROUTE]: neverRespond });

    const outcome = startRequest();
    await jest.advanceTimersByTimeAsync(0);
    setOnline(false);

    expect(await outcome).toMatchObject({ code: 'network' });
  });
});

describe('isProvenUncharged', () => {
  const rejection = parseErrorResponse(429, { code: 'rate_limited', message: 'limit 30' });

  it('is true for a stored failure', () => {
    const body = { code: 'ai_timeout', message: 'deadline', status: 'failed' };

    expect(isProvenUncharged(parseErrorResponse(504, body), 'key-1')).toBe(true);
  });

  it('is true for a request that was rejected before it ran', () => {
    expect(isProvenUncharged(rejection, 'key-1')).toBe(true);
  });

  it('is false for a server error that stored no failure', () => {
    const body = { code: 'service_unavailable', message: 'database' };

    expect(isProvenUncharged(parseErrorResponse(503, body), 'key-1')).toBe(false);
  });

  it('is false for a rejection that follows an unanswered attempt', async () => {
    stubApi({ [ROUTE]: failWithNetworkError });

    void startRequest();
    await jest.advanceTimersByTimeAsync(AI_TIMEOUT_MS);

    expect(isProvenUncharged(rejection, 'key-1')).toBe(false);
  });
});
