import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { failWithNetworkError, renderApp, type ApiStub, type StubbedRoutes } from '@/test';
import { buildProfile, stubBrandApi } from '@/test/brandFixtures';
import { pressButton } from '@/test/pressButton';

async function openForm(path = '/profile/new', routes?: StubbedRoutes) {
  const api = stubBrandApi('pro', { 'POST /profiles': buildProfile(), ...routes });
  const app = await renderApp('/brand');
  act(() => router.push(path));
  await screen.findByLabelText('Name');
  return { api, ...app };
}

async function openNamedForm(routes?: StubbedRoutes) {
  const form = await openForm('/profile/new', routes);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Trail diaries');
  return form;
}

function toggleOptions(...names: string[]) {
  names.forEach((name) => fireEvent.press(screen.getByRole('checkbox', { name })));
}

async function saveProfile(api: ApiStub) {
  await pressButton('Save profile');
  await waitFor(() => expect(api.getRequests('POST /profiles')).toHaveLength(1));
  return api.getRequests('POST /profiles')[0]?.body;
}

it('requires a name', async () => {
  await openForm();

  await pressButton('Save profile');

  expect(await screen.findByText('Give this profile a name.')).toBeOnTheScreen();
});

it('stores a typed color in upper case with its hash', async () => {
  const { api } = await openNamedForm();

  fireEvent.changeText(screen.getByLabelText('Hex color'), 'ff8800');
  await pressButton('Add color');

  expect(await saveProfile(api)).toMatchObject({ colors: ['#FF8800'] });
});

it('saves a color that was typed but not added', async () => {
  const { api } = await openNamedForm();

  fireEvent.changeText(screen.getByLabelText('Hex color'), '#ff8800');

  expect(await saveProfile(api)).toMatchObject({ colors: ['#FF8800'] });
});

it('explains an invalid color instead of saving', async () => {
  const { api } = await openNamedForm();

  fireEvent.changeText(screen.getByLabelText('Hex color'), 'orange');
  await pressButton('Save profile');

  expect(await screen.findByText(/Use six digits/)).toBeOnTheScreen();
  expect(api.getRequests('POST /profiles')).toEqual([]);
});

it('refuses a sixth color', async () => {
  await openForm();

  toggleOptions('Midnight', 'Teal', 'Orange', 'Cream', 'Red', 'Yellow');

  expect(await screen.findByText(/holds 5 colors/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Yellow' })).not.toBeChecked();
});

it('replaces the second font with a third', async () => {
  const { api } = await openNamedForm();

  toggleOptions('Poppins', 'Bebas Neue', 'Anton');

  expect(await saveProfile(api)).toMatchObject({ fonts: ['poppins', 'anton'] });
});

it('saves the mood chosen in the picker', async () => {
  const { api } = await openNamedForm();

  if (Platform.OS === 'ios') await pressButton('Mood, Energetic');
  fireEvent(screen.getByLabelText('Mood'), 'valueChange', 'calm');

  expect(await saveProfile(api)).toMatchObject({ mood: 'calm' });
});

it('closes without a question after saving', async () => {
  const { api, getPathname } = await openNamedForm();

  await saveProfile(api);

  await waitFor(() => expect(getPathname()).toBe('/brand'));
});

it('keeps the input when saving fails', async () => {
  await openNamedForm({ 'POST /profiles': failWithNetworkError });

  await pressButton('Save profile');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trail diaries');
});

it('asks before discarding typed input', async () => {
  const { getPathname } = await openNamedForm();

  act(() => router.back());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getPathname()).toBe('/profile/new');
});

it('closes an unchanged form without a question', async () => {
  const { getPathname } = await openForm('/profile/profile-1', {
    'GET /profiles': { items: [buildProfile()] },
  });

  await pressButton('Back');

  await waitFor(() => expect(getPathname()).toBe('/brand'));
});

it('says that a deleted profile cannot be found', async () => {
  stubBrandApi('pro');

  await renderApp('/profile/profile-1');

  expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
});
