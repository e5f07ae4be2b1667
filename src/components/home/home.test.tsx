import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { refreshAccount } from '@/api/account';
import {
  buildThumbnail,
  buildUsage,
  errorResponse,
  failWithNetworkError,
  neverRespond,
  renderApp,
  setOnline,
  stubApi,
  type StubbedRoutes,
} from '@/test';
import { buildGeneration, GENERATE_ROUTE } from '@/test/generationFixtures';

const user = userEvent.setup();
const TIMED_OUT = buildGeneration({ status: 'failed', errorCode: 'ai_timeout' });

async function openHome(routes: StubbedRoutes = {}) {
  const api = stubApi(routes);
  return { api, app: await renderApp('/') };
}

it("shows the period's usage", async () => {
  await openHome({ 'GET /usage': buildUsage({ generations: { usedCount: 1, limit: 2 } }) });

  expect(await screen.findByLabelText('Generations: 1 of 2 used')).toHaveTextContent(/1\/2/);
});

it('reloads the usage after an error', async () => {
  const { api } = await openHome({ 'GET /usage': errorResponse(503, 'service_unavailable') });
  const retryButton = await screen.findByRole('button', { name: /Retry|Try again/ });

  api.setRoutes({ 'GET /usage': buildUsage() });
  await user.press(retryButton);

  expect(await screen.findByText('Used on Starter')).toBeOnTheScreen();
});

it('says that it shows saved data when the server is unreachable', async () => {
  const { api } = await openHome();
  await screen.findByText('Used on Starter');

  api.setRoutes({ 'GET /usage': failWithNetworkError });
  await act(refreshAccount);

  expect(await screen.findByText(/Showing what's saved/)).toBeOnTheScreen();
  expect(screen.getByText('Used on Starter')).toBeOnTheScreen();
});

it('starts the first generation in a suggested style', async () => {
  await openHome();

  await user.press(await screen.findByRole('button', { name: 'Start with the Gaming style' }));

  expect(await screen.findByRole('radio', { name: 'Gaming' })).toBeChecked();
});

it('lists the last five thumbnails', async () => {
  const items = [1, 2, 3, 4, 5, 6].map((index) =>
    buildThumbnail({ id: `thumbnail-${index}`, title: `Episode ${index}` }),
  );

  await openHome({ 'GET /thumbnails': { items, nextCursor: null, totalCount: 6 } });

  expect(await screen.findAllByRole('button', { name: /^Episode/ })).toHaveLength(5);
});

it('moves a running generation to Recent when it finishes', async () => {
  const { api } = await openHome({ 'GET /generations': { items: [buildGeneration()] } });
  await screen.findByRole('progressbar', { name: 'My first vlog: Painting the scene' });

  api.setRoutes({
    'GET /generations': { items: [] },
    'GET /thumbnails': { items: [buildThumbnail({ title: 'My first vlog' })], nextCursor: null },
  });
  await act(() => jest.advanceTimersByTimeAsync(3_500));

  expect(await screen.findByRole('button', { name: /^My first vlog, YouTube/ })).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar', { name: /^My first vlog/ })).toBeNull();
});

describe('a failure notice', () => {
  it('retries the stored request with its key', async () => {
    const { api } = await openHome({
      'GET /generations': { items: [TIMED_OUT] },
      [GENERATE_ROUTE]: neverRespond,
    });

    await user.press(await screen.findByRole('button', { name: 'Retry' }));
    await screen.findByRole('progressbar', { name: /^My first vlog/ });

    const [request] = api.getRequests(GENERATE_ROUTE);
    expect(request?.body).toEqual(TIMED_OUT.request);
    expect(request?.headers.get('Idempotency-Key')).toBe('stored-key');
  });

  it('opens the form for a refusal', async () => {
    const refused = buildGeneration({ status: 'failed', errorCode: 'ai_refused' });
    await openHome({ 'GET /generations': { items: [refused] } });

    await user.press(await screen.findByRole('button', { name: 'Edit' }));

    expect(await screen.findByLabelText('Video title')).toHaveDisplayValue('My first vlog');
  });

  it('is dismissed by deleting the failed thumbnail', async () => {
    const { api } = await openHome({ 'GET /generations': { items: [TIMED_OUT] } });

    await user.press(await screen.findByRole('button', { name: 'Dismiss' }));

    await waitFor(() => expect(api.getRequests('DELETE /thumbnails/thumbnail-9')).toHaveLength(1));
  });

  it('disables its retry while offline', async () => {
    await openHome({ 'GET /generations': { items: [TIMED_OUT] } });
    await screen.findByRole('button', { name: 'Retry' });

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });
});

describe('while the server does not answer a refresh', () => {
  const SLOW_REFRESH_MESSAGE = "Still connecting. Showing what's saved.";

  async function waitForRefresh(durationMs: number) {
    const { api } = await openHome();
    await screen.findByLabelText('Generations: 0 of 2 used');
    api.setRoutes({ 'GET /usage': neverRespond });
    await act(async () => {
      void refreshAccount();
      await jest.advanceTimersByTimeAsync(0);
    });
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    return api;
  }

  it('shows no notice at first', async () => {
    await waitForRefresh(3_000);

    expect(screen.queryByText(SLOW_REFRESH_MESSAGE)).toBeNull();
  });

  it('says that it shows saved data before the request times out', async () => {
    await waitForRefresh(4_000);

    expect(screen.getByText(SLOW_REFRESH_MESSAGE)).toBeOnTheScreen();
  });

  it('removes the notice when the answer arrives', async () => {
    const api = await waitForRefresh(4_000);
    api.setRoutes({ 'GET /usage': buildUsage() });

    await act(refreshAccount);

    await waitFor(() => expect(screen.queryByText(SLOW_REFRESH_MESSAGE)).toBeNull());
  });
});
