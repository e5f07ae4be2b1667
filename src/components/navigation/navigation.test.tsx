import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, errorResponse, renderApp, stubApi } from '@/test';

import { redirectSystemPath } from '../../../app/+native-intent';

it('switches tabs', async () => {
  await renderApp('/');

  fireEvent.press(screen.getByRole('tab', { name: 'Gallery' }));

  expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName('Gallery');
});

it('returns to Welcome with a notice when the session has expired', async () => {
  stubApi({ 'GET /usage': errorResponse(401, 'unauthorized') });

  await renderApp('/');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('leads from an unknown link to Home', async () => {
  const app = await renderApp('/unknown');

  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(app.getPathname()).toBe('/');
});

it('replaces a screen that throws with a reload prompt', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  stubApi({ 'GET /me': { id: 'user-without-email' } });

  await renderApp('/settings');

  expect(await screen.findByRole('button', { name: 'Reload' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('drops the cached response that caused a crash on reload', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const api = stubApi({ 'GET /me': { id: 'user-without-email' } });
  await renderApp('/settings');
  const reloadButton = await screen.findByRole('button', { name: 'Reload' });

  api.setRoutes({ 'GET /me': buildUser() });
  fireEvent.press(reloadButton);
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(await screen.findByText('creator@example.com')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it.each([
  ['thumbstamp://auth-return?state=1&code=2', null],
  ['thumbstamp://gallery', 'thumbstamp://gallery'],
])('routes deep link %s to %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
