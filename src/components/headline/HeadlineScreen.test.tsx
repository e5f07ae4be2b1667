import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildThumbnail,
  buildThumbnailDetail,
  errorResponse,
  renderApp,
  setOnline,
  stubApi,
  type StubbedReply,
} from '@/test';

const user = userEvent.setup();
const VERSION_ROUTE = 'POST /thumbnails/thumbnail-1/versions';
const APPLY_BUTTON = { name: /headline · Free$/ };

async function openEditor(reply: StubbedReply = buildThumbnail({ id: 'thumbnail-2' })) {
  const thumbnail = buildThumbnailDetail({ headline: 'My frist vlog', headlinePosition: 'left' });
  const api = stubApi({ 'GET /thumbnails/thumbnail-1': thumbnail, [VERSION_ROUTE]: reply });
  const app = await renderApp('/headline/thumbnail-1');
  const field = await screen.findByLabelText('Headline');

  async function applyChanges() {
    await user.press(screen.getByRole('button', APPLY_BUTTON));
    await waitFor(() => expect(app.getPathname()).toBe('/result/thumbnail-2'));
    return api.getRequests(VERSION_ROUTE)[0]?.body;
  }
  return { field, applyChanges };
}

it('sends the text with its line breaks', async () => {
  const { field, applyChanges } = await openEditor();

  await user.paste(field, 'My first \nvlog\n');

  expect(await applyChanges()).toEqual({ headline: 'My first\nvlog', headlinePosition: 'left' });
});

it('moves the headline', async () => {
  const { applyChanges } = await openEditor();

  await user.press(screen.getByRole('radio', { name: 'Top' }));

  expect(await applyChanges()).toEqual({ headline: 'My frist vlog', headlinePosition: 'top' });
});

it('removes the headline', async () => {
  const { applyChanges } = await openEditor();

  await user.press(screen.getByRole('radio', { name: 'None' }));

  expect(await applyChanges()).toEqual({ headline: '' });
});

it('cannot apply a change of whitespace alone', async () => {
  const { field } = await openEditor();

  await user.paste(field, ' My frist  vlog ');

  expect(screen.getByRole('button', APPLY_BUTTON)).toBeDisabled();
});

it('asks for text when the headline is blank', async () => {
  const { field } = await openEditor();

  await user.clear(field);
  await user.press(screen.getByRole('button', APPLY_BUTTON));

  expect(await screen.findByText('Type a headline, or choose None below.')).toBeOnTheScreen();
});

it('explains the edit limit and keeps the text', async () => {
  const { field } = await openEditor(errorResponse(409, 'conflict'));

  await user.paste(field, 'My first vlog');
  await user.press(screen.getByRole('button', APPLY_BUTTON));

  expect(await screen.findByText(/used all of its free edits/)).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('My first vlog');
});

it('disables Apply at the edit limit', async () => {
  const { field } = await openEditor(errorResponse(409, 'conflict'));

  await user.paste(field, 'My first vlog');
  await user.press(screen.getByRole('button', APPLY_BUTTON));
  await screen.findByText(/used all of its free edits/);

  expect(screen.getByRole('button', APPLY_BUTTON)).toBeDisabled();
});

it('asks before discarding typed text', async () => {
  const { field } = await openEditor();

  await user.paste(field, 'My first vlog');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('is disabled with its reason while offline', async () => {
  const { field } = await openEditor();
  await user.paste(field, 'My first vlog');

  setOnline(false);

  expect(screen.getByRole('button', APPLY_BUTTON)).toBeDisabled();
  expect(screen.getByText('Editing needs a connection.')).toBeOnTheScreen();
});
