import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import type { Billing, PlanId, Subscription } from '@/api/types';
import { buildUsage, buildUser, errorResponse, renderApp, setOnline } from '@/test';
import { stubBrandApi } from '@/test/brandFixtures';
import type { StubbedRoutes } from '@/test/stubApi';

const CHECKOUT_URL = 'https://pay.example.com/checkout';
const PORTAL_URL = 'https://pay.example.com/portal';

function buildBilling(subscription?: Partial<Subscription>): Billing {
  return {
    isAvailable: true,
    prices: [
      { plan: 'creator', amount: 700, currency: 'USD', interval: 'month' },
      { plan: 'pro', amount: 2100, currency: 'USD', interval: 'month' },
    ],
    subscription: subscription && {
      plan: 'creator',
      status: 'active',
      currentPeriodEnd: '2027-02-11T12:00:00Z',
      cancelsAtPeriodEnd: false,
      ...subscription,
    },
  };
}

async function openPaywall(plan: PlanId, reason: string, routes?: StubbedRoutes) {
  const api = stubBrandApi(plan, {
    'GET /billing': buildBilling(),
    'POST /billing/refresh': buildBilling(),
    'POST /billing/checkout': { url: CHECKOUT_URL },
    'POST /billing/portal': { url: PORTAL_URL },
    ...routes,
  });
  const app = await renderApp('/brand');
  act(() => router.push(`/paywall?reason=${reason}`));
  await advanceTime(0);
  const setPlan = (nextPlan: PlanId) =>
    api.setRoutes({
      'GET /me': buildUser({ plan: nextPlan }),
      'GET /usage': buildUsage({ plan: nextPlan }),
    });
  return { api, setPlan, ...app };
}

async function advanceTime(milliseconds: number) {
  for (let elapsed = 0; elapsed <= milliseconds; elapsed += 500) {
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function openReturnLink(outcome: string) {
  act(() => router.navigate(`/billing-return?plan=pro&outcome=${outcome}`));
  await advanceTime(0);
}

it("preselects the recommended plan at the server's price", async () => {
  await openPaywall('starter', 'profiles');

  expect(screen.getByRole('radio', { name: /^Pro, \D*21\D* \/ month/ })).toBeChecked();
});

it('opens hosted checkout for the chosen plan', async () => {
  const { api, device } = await openPaywall('starter', 'generations');

  fireEvent.press(screen.getByRole('radio', { name: /^Pro/ }));
  await pressButton('Subscribe to Pro');

  expect(api.getRequests('POST /billing/checkout')).toMatchObject([{ body: { plan: 'pro' } }]);
  expect(device.openExternalPage).toHaveBeenCalledWith(CHECKOUT_URL);
});

it('returns to the previous screen after a purchase', async () => {
  const { setPlan, getPathname } = await openPaywall('starter', 'profiles');
  await pressButton('Subscribe to Pro');

  setPlan('pro');
  await openReturnLink('completed');

  expect(await screen.findByRole('button', { name: 'New profile' })).toBeOnTheScreen();
  expect(getPathname()).toBe('/brand');
});

it('waits for a late confirmation without offering checkout again', async () => {
  const { setPlan, getPathname } = await openPaywall('starter', 'profiles');
  await pressButton('Subscribe to Pro');
  await openReturnLink('completed');
  await advanceTime(4_000);
  expect(screen.getByText('Confirming your plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();

  setPlan('pro');
  await advanceTime(5_000);

  expect(getPathname()).toBe('/brand');
});

it('says not to pay again when the confirmation does not arrive', async () => {
  await openPaywall('starter', 'profiles');
  await pressButton('Subscribe to Pro');
  await openReturnLink('completed');

  await advanceTime(40_000);

  expect(screen.getByText(/no need to pay again/)).toBeOnTheScreen();
});

it('confirms a purchase when the user switches back without the return link', async () => {
  const { setPlan, getPathname } = await openPaywall('starter', 'profiles');
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await pressButton('Subscribe to Pro');

  setPlan('pro');
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  await waitFor(() => expect(getPathname()).toBe('/brand'));
});

it('waits for the confirmation when the return link starts the app', async () => {
  stubBrandApi('starter', { 'POST /billing/refresh': buildBilling() });

  await renderApp('/billing-return?plan=pro&outcome=completed');

  expect(await screen.findByText('Confirming your plan')).toBeOnTheScreen();
});

it('says that a canceled checkout cost nothing', async () => {
  await openPaywall('starter', 'profiles');
  await pressButton('Subscribe to Pro');

  await openReturnLink('canceled');

  expect(await screen.findByText(/you weren't charged/)).toBeOnTheScreen();
});

it('shows a checkout that fails to open', async () => {
  await openPaywall('starter', 'profiles', {
    'POST /billing/checkout': errorResponse(503, 'service_unavailable'),
  });

  await pressButton('Subscribe to Pro');

  expect(screen.getByRole('alert')).toHaveTextContent(/That didn't open/);
});

it('says not to pay again while an earlier payment is being confirmed', async () => {
  await openPaywall('starter', 'profiles', {
    'POST /billing/checkout': errorResponse(409, 'conflict'),
  });

  await pressButton('Subscribe to Pro');

  expect(screen.getByRole('alert')).toHaveTextContent(/still confirming your last payment/);
});

it('offers a subscriber a switch instead of a second subscription', async () => {
  await openPaywall('creator', 'profiles', { 'GET /billing': buildBilling({}) });

  expect(screen.getByRole('button', { name: 'Switch to Pro' })).toBeOnTheScreen();
});

it('sends a past-due subscriber to the management page', async () => {
  const { device } = await openPaywall('creator', 'generations', {
    'GET /billing': buildBilling({ status: 'past_due' }),
  });

  await pressButton('Update payment method');

  expect(device.openExternalPage).toHaveBeenCalledWith(PORTAL_URL);
});

it('shows a Pro user at quota the reset date and no offer', async () => {
  await openPaywall('pro', 'generations', {
    'GET /usage': buildUsage({ plan: 'pro', generations: { usedCount: 50, limit: 50 } }),
  });

  expect(screen.getByText(/used all 50 generations. They come back on/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe|Switch/ })).toBeNull();
});

it('offers no plan while purchases are unavailable', async () => {
  await openPaywall('starter', 'generations', {
    'GET /billing': { isAvailable: false, prices: [] },
  });

  expect(screen.getByText('Purchases are unavailable right now')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('disables checkout while offline', async () => {
  await openPaywall('starter', 'generations');

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Subscribe to Creator' })).toBeDisabled();
});
