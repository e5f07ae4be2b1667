import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { errorResponse, failWithNetworkError, renderApp, setOnline } from '@/test';
import { buildElement, buildProfile, stubBrandApi } from '@/test/brandFixtures';

const LIBRARY_ROUTES = {
  'GET /profiles': { items: [buildProfile()] },
  'GET /elements': { items: [buildElement()] },
};

it('opens the Paywall from the upgrade prompt', async () => {
  stubBrandApi('creator');
  const { getPathname, getSearchParams } = await renderApp('/brand');

  fireEvent.press(await screen.findByRole('button', { name: 'Upgrade to Pro' }));

  expect([getPathname(), getSearchParams()]).toEqual(['/paywall', { reason: 'profiles' }]);
});

it.each(['/profile/new', '/element/new'])('shows no form at %s without Pro', async (path) => {
  stubBrandApi('creator');

  await renderApp(path);

  expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('keeps the library read-only after a downgrade', async () => {
  stubBrandApi('starter', LIBRARY_ROUTES);

  await renderApp('/brand');

  expect(await screen.findByRole('button', { name: /^Trail diaries/ })).toBeDisabled();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: 'New profile' })).toBeNull();
});

it('says that it shows saved data when a refresh fails', async () => {
  const api = stubBrandApi('pro', LIBRARY_ROUTES);
  await renderApp('/brand');
  await screen.findByText('Trail diaries');
  api.setRoutes({ 'GET /profiles': failWithNetworkError });

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText("Couldn't refresh. Showing what's saved.")).toBeOnTheScreen();
});

it('restores the switch when saving a default fails', async () => {
  stubBrandApi('pro', { ...LIBRARY_ROUTES, 'PATCH /elements/{id}': failWithNetworkError });
  await renderApp('/brand');

  fireEvent.press(await screen.findByRole('switch'));

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

it('refuses a sixth default element', async () => {
  const defaults = ['a', 'b', 'c', 'd', 'e'].map((id) =>
    buildElement({ id, name: id, defaultOn: true }),
  );
  const api = stubBrandApi('pro', { 'GET /elements': { items: [...defaults, buildElement()] } });
  await renderApp('/brand');

  fireEvent.press(await screen.findByRole('switch', { name: 'Always use Channel logo' }));

  expect(await screen.findByText(/Up to 5 elements can be always on/)).toBeOnTheScreen();
  expect(api.getRequests('PATCH /elements/{id}')).toEqual([]);
});

it('disables changes while offline', async () => {
  stubBrandApi('pro', LIBRARY_ROUTES);
  await renderApp('/brand');
  await screen.findByRole('switch');

  setOnline(false);

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add element' })).toBeDisabled();
});

it('loads the library on Retry', async () => {
  const api = stubBrandApi('pro', { 'GET /profiles': errorResponse(500, 'internal') });
  await renderApp('/brand');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.setRoutes(LIBRARY_ROUTES);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Trail diaries')).toBeOnTheScreen();
});
