import { buildUser, errorResponse, failWithNetworkError, neverRespond, stubApi } from '@/test';

import { getWebSocketUrl, requestApi } from './client';
import { parseErrorResponse } from './errors';
import { getSessionToken, setSessionToken, useSessionStore } from './session';

function requestUser(options?: Parameters<typeof requestApi>[1]) {
  return requestApi((api) => api.GET('/me'), options);
}

describe('requestApi', () => {
  it('returns the response body', async () => {
    await expect(requestUser()).resolves.toEqual(buildUser());
  });

  it('sends the bearer token', async () => {
    const api = stubApi();

    await requestUser();

    expect(api.getRequests('GET /me')[0]?.headers.get('Authorization')).toBe('Bearer test-token');
  });

  it("throws the contract's code, status and body", async () => {
    stubApi({ 'GET /me': errorResponse(400, 'invalid_request', { field: 'title' }) });

    await expect(requestUser()).rejects.toMatchObject({
      code: 'invalid_request',
      status: 400,
      body: { field: 'title' },
    });
  });

  it('throws a network error when the server is unreachable', async () => {
    stubApi({ 'GET /me': failWithNetworkError });

    await expect(requestUser()).rejects.toMatchObject({ code: 'network' });
  });

  it('throws a timeout error after timeoutMs', async () => {
    stubApi({ 'GET /me': neverRespond });

    await expect(requestUser({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('throws a timeout error when the response body never ends', async () => {
    globalThis.fetch = async () =>
      Object.assign(new Response(), { text: neverRespond, json: neverRespond });

    await expect(requestUser({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
  }, 5_000);

  it("stops when the caller's signal aborts", async () => {
    stubApi({ 'GET /me': neverRespond });
    const controller = new AbortController();

    const request = requestUser({ signal: controller.signal });
    controller.abort();

    await expect(request).rejects.toMatchObject({ code: 'network' });
  });

  it('ends the session when the token is rejected', async () => {
    stubApi({ 'GET /me': errorResponse(401, 'unauthorized') });

    await expect(requestUser()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(useSessionStore.getState()).toEqual({ token: null, hasExpired: true });
  });

  it("discards a previous session's response", async () => {
    const request = requestUser();

    setSessionToken('next-token');

    await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it("keeps the session when a previous session's request is rejected", async () => {
    stubApi({ 'GET /me': errorResponse(401, 'unauthorized') });
    const request = requestUser();

    setSessionToken('next-token');
    await request.catch(() => undefined);

    expect(getSessionToken()).toBe('next-token');
  });
});

describe('parseErrorResponse', () => {
  it.each([
    [502, '<html>Bad Gateway</html>', 'service_unavailable'],
    [401, 'Proxy sign-in required', 'service_unavailable'],
    [413, undefined, 'payload_too_large'],
    [418, { code: 'added_in_a_later_release', message: '' }, 'service_unavailable'],
  ])('classifies status %i with body %j as %s', (status, body, expectedCode) => {
    expect(parseErrorResponse(status, body).code).toBe(expectedCode);
  });
});

it('uses a secure WebSocket for an HTTPS address', () => {
  expect(getWebSocketUrl('/events')).toBe('wss://api.example.com/events');
});
