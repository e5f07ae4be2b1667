import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import type { Subscription } from '@/api/types';
import {
  buildUsage,
  errorResponse,
  renderApp,
  setOnline,
  stubApi,
  type StubbedRoutes,
} from '@/test';

function buildSubscriberRoutes(overrides?: Partial<Subscription>): StubbedRoutes {
  const subscription: Subscription = {
    plan: 'pro',
    status: 'active',
    currentPeriodEnd: '2027-02-14T12:00:00Z',
    cancelsAtPeriodEnd: false,
    ...overrides,
  };
  return {
    'GET /usage': buildUsage({ plan: 'pro' }),
    'GET /billing': { isAvailable: true, prices: [], subscription },
  };
}

async function renderSettings(routes?: StubbedRoutes) {
  const api = stubApi({ 'DELETE /auth/session': null, ...routes });
  const app = await renderApp('/settings');
  await screen.findByText('creator@example.com');
  return { api, ...app };
}

async function pressButton(name: RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function confirmSignOut() {
  await pressButton(/Sign out/);
  await pressButton(/Sign out/);
  await screen.findByLabelText('Email address');
}

describe('plan', () => {
  it.each([
    [{}, /^Renews Feb 14/],
    [{ cancelsAtPeriodEnd: true }, /^Ends Feb 14/],
    [{ status: 'past_due' as const }, /^Payment overdue/],
  ])('describes subscription %j as %s', async (subscription, expectedText) => {
    await renderSettings(buildSubscriberRoutes(subscription));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the billing portal', async () => {
    const url = 'https://billing.example.com/portal';
    const routes = { ...buildSubscriberRoutes(), 'POST /billing/portal': { url } };
    const { device } = await renderSettings(routes);

    await pressButton(/Manage subscription/);

    await waitFor(() => expect(device.openExternalPage).toHaveBeenCalledWith(url));
  });

  it('offers no portal without a subscription', async () => {
    await renderSettings();

    expect(screen.queryByText('Manage subscription')).toBeNull();
  });
});

describe('sign out', () => {
  it('revokes the session', async () => {
    const { api } = await renderSettings();

    await confirmSignOut();

    const [request] = api.getRequests('DELETE /auth/session');
    expect(request?.headers.get('Authorization')).toBe('Bearer test-token');
  });

  it('warns while offline that signing in again needs a connection', async () => {
    await renderSettings();
    setOnline(false);

    await pressButton(/Sign out/);

    expect(await screen.findByText(/need a connection to sign back in/)).toBeOnTheScreen();
  });

  it("removes the account's data from the device", async () => {
    const { device } = await renderSettings();
    await AsyncStorage.setItem('draft', 'Unreleased video');

    await confirmSignOut();

    expect(device.deleteToken).toHaveBeenCalled();
    expect(device.clearCaches).toHaveBeenCalled();
    expect(await AsyncStorage.getItem('draft')).toBeNull();
    expect(queryClient.getQueryData(queryKeys.me)).toBeUndefined();
  });
});

describe('delete account', () => {
  it('sends no request when canceled', async () => {
    const { api } = await renderSettings();

    await pressButton(/Delete account/);
    await pressButton(/Keep my account/);

    expect(api.getRequests('DELETE /account')).toEqual([]);
  });

  it('returns to Welcome when confirmed', async () => {
    const { getPathname } = await renderSettings({ 'DELETE /account': null });

    await pressButton(/Delete account/);
    await pressButton(/Delete everything/);

    await waitFor(() => expect(getPathname()).toBe('/welcome'));
  });

  it('stays signed in and says so when the request fails', async () => {
    const { getPathname } = await renderSettings({
      'DELETE /account': errorResponse(503, 'service_unavailable'),
    });

    await pressButton(/Delete account/);
    await pressButton(/Delete everything/);

    expect(await screen.findByText(/couldn't confirm the deletion/)).toBeOnTheScreen();
    expect(getPathname()).toBe('/settings');
  });

  it('is disabled with a reason while offline', async () => {
    await renderSettings();

    setOnline(false);

    const row = screen.getByRole('button', { name: /Delete account/ });
    expect(row).toBeDisabled();
    expect(row).toHaveTextContent(/Needs a connection/);
  });
});
