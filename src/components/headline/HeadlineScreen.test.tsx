import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { VersionPreview, VersionRequest } from '@/api/types';
import {
  buildThumbnail,
  buildThumbnailDetail,
  errorResponse,
  neverRespond,
  renderApp,
  setOnline,
  stubApi,
  type StubbedReply,
  type StubbedRequest,
} from '@/test';

const user = userEvent.setup();
const VERSION_ROUTE = 'POST /thumbnails/thumbnail-1/versions';
const PREVIEW_ROUTE = `${VERSION_ROUTE}/preview`;
const APPLY_BUTTON = { name: /headline · Free$/ };

/** The "image" is the headline itself, so that a test can tell which preview is shown. */
function replyWithPreview({ body }: StubbedRequest): VersionPreview {
  const { headline } = body as VersionRequest;
  return { image: headline, headlineOmitted: headline.includes('ᚠ') };
}

function getPreviewedHeadline(): string {
  const [{ uri }] = screen.getByLabelText('Preview of the new headline').props.source;
  return uri.replace('data:image/jpeg;base64,', '');
}

function advanceTime(milliseconds = 1000): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function openEditor(reply: StubbedReply = buildThumbnail({ id: 'thumbnail-2' })) {
  const thumbnail = buildThumbnailDetail({ headline: 'My frist vlog', headlinePosition: 'left' });
  const api = stubApi({
    'GET /thumbnails/thumbnail-1': thumbnail,
    [VERSION_ROUTE]: reply,
    [PREVIEW_ROUTE]: replyWithPreview,
  });
  const app = await renderApp('/headline/thumbnail-1');
  const field = await screen.findByLabelText('Headline');
  await screen.findByLabelText('Preview of the new headline');

  async function applyChanges() {
    await user.press(screen.getByRole('button', APPLY_BUTTON));
    await waitFor(() => expect(app.getPathname()).toBe('/result/thumbnail-2'));
    return api.getRequests(VERSION_ROUTE)[0]?.body;
  }
  return { api, field, applyChanges };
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

describe('the preview', () => {
  it('is requested once for a run of keystrokes', async () => {
    const { api, field } = await openEditor();

    await user.type(field, ' in Lisbon');
    await advanceTime();

    expect(api.getRequests(PREVIEW_ROUTE).map(({ body }) => body)).toEqual([
      { headline: 'My frist vlog', headlinePosition: 'left' },
      { headline: 'My frist vlog in Lisbon', headlinePosition: 'left' },
    ]);
  });

  it('follows the position', async () => {
    const { api } = await openEditor();

    await user.press(screen.getByRole('radio', { name: 'Top' }));
    await advanceTime();

    expect(api.getRequests(PREVIEW_ROUTE)[1]?.body).toMatchObject({ headlinePosition: 'top' });
  });

  it('keeps the last image while the next one loads', async () => {
    const { api, field } = await openEditor();
    api.setRoutes({ [PREVIEW_ROUTE]: neverRespond });

    await user.paste(field, 'Day one');

    expect(await screen.findByLabelText('Updating the preview')).toBeOnTheScreen();
    expect(getPreviewedHeadline()).toBe('My frist vlog');
  });

  it('aborts the request for text that has changed since', async () => {
    const { api, field } = await openEditor();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    api.setRoutes({ [PREVIEW_ROUTE]: neverRespond });
    await user.paste(field, 'Day one');
    await advanceTime();

    await user.paste(field, 'Day two');
    await advanceTime();

    const requests = fetchSpy.mock.calls.map(([request]) => request as Request);
    const previewRequests = requests.filter(({ url }) => url.endsWith('/preview'));
    expect(previewRequests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  });

  it('is not requested for text over the limit', async () => {
    const { api, field } = await openEditor();

    await user.paste(field, 'a'.repeat(101));
    await advanceTime();

    expect(api.getRequests(PREVIEW_ROUTE)).toHaveLength(1);
  });

  it('refuses text that no font covers', async () => {
    const { field } = await openEditor();

    await user.paste(field, 'ᚠᚢᚦ');

    expect(await screen.findByText(/Our fonts can't draw/)).toBeOnTheScreen();
    expect(screen.getByRole('button', APPLY_BUTTON)).toBeDisabled();
  });

  it('leaves Apply working when it fails', async () => {
    const { api, field, applyChanges } = await openEditor();
    api.setRoutes({ [PREVIEW_ROUTE]: errorResponse(429, 'rate_limited') });

    await user.paste(field, 'Day one');
    await screen.findByText(/The preview didn't load/);

    expect(await applyChanges()).toMatchObject({ headline: 'Day one' });
  });

  it('loads again on Retry', async () => {
    const { api, field } = await openEditor();
    api.setRoutes({ [PREVIEW_ROUTE]: errorResponse(429, 'rate_limited') });
    await user.paste(field, 'Day one');
    const retryButton = await screen.findByRole('button', { name: 'Retry the preview' });
    api.setRoutes({ [PREVIEW_ROUTE]: replyWithPreview });

    await user.press(retryButton);

    await waitFor(() => expect(getPreviewedHeadline()).toBe('Day one'));
  });

  it('catches up with text that was typed offline', async () => {
    const { field } = await openEditor();
    setOnline(false);
    await user.paste(field, 'Day one');
    await advanceTime();

    setOnline(true);

    await waitFor(() => expect(getPreviewedHeadline()).toBe('Day one'));
  });
});
