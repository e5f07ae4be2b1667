import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { endSession } from '@/api/session';
import {
  buildConfig,
  buildUser,
  errorResponse,
  failWithNetworkError,
  renderApp,
  setOnline,
  stubApi,
} from '@/test';

import { RESEND_DELAY_MS } from './ResendCode';

const CODE_URL = '/code?email=ana@example.com';
const SESSION = { token: 'new-token', user: buildUser() };

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  pressButton('Email me a code');
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
}

beforeEach(() => endSession());

describe('Welcome', () => {
  it('replaces a protected route while signed out', async () => {
    await renderApp('/settings');

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  it('opens code entry for the normalized address', async () => {
    stubApi({ 'POST /auth/code': null });
    await renderApp('/welcome');

    submitEmail(' Ana@Example.COM ');

    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  });

  it('sends no request for a malformed address', async () => {
    const api = stubApi();
    await renderApp('/welcome');

    submitEmail('ana@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(/look like an email address/);
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  it('offers a retry when the server is unreachable', async () => {
    const api = stubApi({ 'POST /auth/code': failWithNetworkError });
    const app = await renderApp('/welcome');
    submitEmail('ana@example.com');
    await screen.findByText("Can't reach Thumbstamp");
    api.setRoutes({ 'POST /auth/code': null });

    pressButton('Retry');

    await waitFor(() => expect(app.getPathname()).toBe('/code'));
  });

  it('allows an earlier code at the rate limit', async () => {
    stubApi({ 'POST /auth/code': errorResponse(429, 'rate_limited') });
    const app = await renderApp('/welcome');
    submitEmail('ana@example.com');

    fireEvent.press(await screen.findByRole('button', { name: 'Enter my code' }));

    expect(app.getPathname()).toBe('/code');
  });

  it('disables sign-in while offline', async () => {
    await renderApp('/welcome');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
  });

  it('hides social sign-in without a provider', async () => {
    await renderApp('/welcome');

    expect(screen.queryByText('or continue with')).toBeNull();
  });

  it('names the provider whose sign-in failed', async () => {
    stubApi({
      'GET /config': buildConfig({ socialProviders: [{ id: 'google', name: 'Google' }] }),
      'POST /auth/social/start': errorResponse(401, 'invalid_code'),
    });
    await renderApp('/welcome');

    fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

    expect(await screen.findByText("Couldn't sign in with Google")).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it('signs in as soon as a code is pasted', async () => {
    const api = stubApi({ 'POST /auth/verify': SESSION });
    const app = await renderApp(CODE_URL);

    enterCode('123 456');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(api.getRequests('POST /auth/verify').map(({ body }) => body)).toEqual([
      { email: 'ana@example.com', code: '123456' },
    ]);
  });

  it('clears a rejected code and says why', async () => {
    stubApi({ 'POST /auth/verify': errorResponse(401, 'invalid_code') });
    await renderApp(CODE_URL);

    enterCode('123456');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Wrong or expired code/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('keeps the code for a retry when the server is unreachable', async () => {
    const api = stubApi({ 'POST /auth/verify': failWithNetworkError });
    const app = await renderApp(CODE_URL);
    enterCode('123456');
    await screen.findByText("Can't reach Thumbstamp");
    api.setRoutes({ 'POST /auth/verify': SESSION });

    pressButton('Retry');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('disables resending during the delay', async () => {
    await renderApp(CODE_URL);

    expect(screen.getByRole('button', { name: 'Send a new code in 30s' })).toBeDisabled();
  });

  it('resends the code after the delay', async () => {
    const api = stubApi({ 'POST /auth/code': null });
    await renderApp(CODE_URL);
    await act(() => jest.advanceTimersByTimeAsync(RESEND_DELAY_MS));

    pressButton('Send a new code');

    await screen.findByRole('button', { name: 'Send a new code in 30s' });
    expect(api.getRequests('POST /auth/code')).toHaveLength(1);
  });

  it('returns to Welcome without an address', async () => {
    const app = await renderApp('/code');

    expect(app.getPathname()).toBe('/welcome');
  });
});
