import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ThumbnailDetail } from '@/api/types';
import {
  buildThumbnail,
  buildThumbnailDetail,
  buildUsage,
  errorResponse,
  renderApp,
  setOnline,
  stubApi,
  type StubbedRoutes,
} from '@/test';
import { GENERATE_ROUTE, PRO_ROUTES } from '@/test/generationFixtures';

const user = userEvent.setup();
const VERSION_ROUTE = 'POST /thumbnails/thumbnail-1/versions';

async function openResult(overrides: Partial<ThumbnailDetail> = {}, routes: StubbedRoutes = {}) {
  const api = stubApi({
    'GET /thumbnails/thumbnail-1': buildThumbnailDetail(overrides),
    [GENERATE_ROUTE]: buildThumbnail({ id: 'thumbnail-2' }),
    [VERSION_ROUTE]: buildThumbnail({ id: 'thumbnail-2', watermarked: false }),
    ...routes,
  });
  const app = await renderApp('/result/thumbnail-1');
  await screen.findByRole('button', { name: 'Regenerate', busy: false });
  return { api, app };
}

function pressButton(name: string | RegExp) {
  return user.press(screen.getByRole('button', { name }));
}

it('saves the image to Photos', async () => {
  const { app } = await openResult();

  await pressButton('Save to Photos');

  await waitFor(() => expect(app.device.saveToPhotos).toHaveBeenCalledTimes(1));
});

it('shares the image', async () => {
  const { app } = await openResult();

  await pressButton('Share');

  await waitFor(() => expect(app.device.shareFile).toHaveBeenCalledTimes(1));
});

it('leaves only Close enabled while offline', async () => {
  await openResult({ watermarked: true });

  setOnline(false);

  expect(screen.getByRole('button', { disabled: false })).toHaveAccessibleName('Close');
  expect(screen.getByText(/Saving, sharing and grading need a connection/)).toBeOnTheScreen();
});

it.each([
  ['Regenerate', /Uses 1 generation/],
  ['Grade now', /Uses 1 grading/],
])('states the cost of %s on its button', async (name, expectedCost) => {
  await openResult();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedCost);
});

it('says why a headline was omitted', async () => {
  await openResult({ headline: '', headlineOmitted: true });

  expect(screen.getByText('We left the headline off')).toBeOnTheScreen();
});

it.each([
  ['youtube', /duration/],
  ['tiktok', /TikTok profile grid/],
  ['instagram', /Instagram profile grid/],
  ['twitter', /profile photo/],
  ['facebook', /Facebook feed/],
] as const)('previews a %s thumbnail in its own feed', async (platform, name) => {
  await openResult({ platform });

  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

it('fills in Generate for another platform', async () => {
  await openResult({ title: 'Tips | 100% & more?', prompt: 'A desk', styleId: 'tech' });

  await pressButton(/Make for another platform/);
  await pressButton(/TikTok/);

  expect(await screen.findByLabelText('Video title')).toHaveDisplayValue('Tips | 100% & more?');
  expect(screen.getByRole('radio', { name: 'TikTok' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Tech' })).toBeChecked();
});

describe('Regenerate', () => {
  it('repeats the request and shows the new thumbnail', async () => {
    const request = { title: 'Hike', prompt: 'A ridge', profileId: 'profile-1', elementIds: [] };
    const { api, app } = await openResult(
      { ...request, headline: 'Hike', styleId: undefined },
      PRO_ROUTES,
    );

    await pressButton('Regenerate');

    await waitFor(() => expect(app.getPathname()).toBe('/result/thumbnail-2'));
    expect(api.getRequests(GENERATE_ROUTE)[0]?.body).toEqual({ ...request, platform: 'youtube' });
  });

  it('keeps an edited headline and its position', async () => {
    const edit = { headline: 'Day one\nin Lisbon', headlinePosition: 'right' } as const;
    const { api, app } = await openResult(edit);

    await pressButton('Regenerate');

    await waitFor(() => expect(app.getPathname()).toBe('/result/thumbnail-2'));
    expect(api.getRequests(GENERATE_ROUTE)[0]?.body).toMatchObject(edit);
  });

  it('returns from a failure to the thumbnail when the user goes back', async () => {
    await openResult({}, { [GENERATE_ROUTE]: errorResponse(502, 'ai_unavailable') });
    await pressButton('Regenerate');
    await screen.findByText("The AI isn't available");

    act(() => router.back());

    expect(await screen.findByText('Here it is')).toBeOnTheScreen();
  });

  it('opens the form when the profile was deleted', async () => {
    const { api, app } = await openResult({ profileId: 'deleted-profile' }, PRO_ROUTES);

    await pressButton('Regenerate');

    expect(app.getPathname()).toBe('/generate');
    expect(api.getRequests(GENERATE_ROUTE)).toEqual([]);
  });
});

describe('Remove watermark', () => {
  it('opens the paywall on Starter', async () => {
    const { app } = await openResult({ watermarked: true });

    await pressButton(/Remove watermark/);

    expect(app.getPathname()).toBe('/paywall');
    expect(app.getSearchParams()).toHaveProperty('reason', 'watermark');
  });

  it('redraws the same headline on a paid plan', async () => {
    const headline = { headline: 'My first\nvlog', headlinePosition: 'right' } as const;
    const routes = { 'GET /usage': buildUsage({ plan: 'creator' }) };
    const { api, app } = await openResult({ watermarked: true, ...headline }, routes);

    await pressButton(/Remove watermark/);

    await waitFor(() => expect(app.getPathname()).toBe('/result/thumbnail-2'));
    expect(api.getRequests(VERSION_ROUTE)[0]?.body).toEqual(headline);
  });

  it('leaves a screen that was opened during the request unchanged', async () => {
    let finishRequest = () => {};
    const { app } = await openResult(
      { watermarked: true },
      {
        'GET /usage': buildUsage({ plan: 'creator' }),
        [VERSION_ROUTE]: () =>
          new Promise((resolve) => (finishRequest = () => resolve(buildThumbnail({ id: 'copy' })))),
      },
    );
    await pressButton(/Remove watermark/);
    await pressButton(/Edit headline/);

    await act(async () => finishRequest());
    await screen.findByText('Saved a copy without the watermark');

    expect(app.getPathname()).toBe('/headline/thumbnail-1');
  });

  it('is not offered for a thumbnail without one', async () => {
    await openResult({ watermarked: false });

    expect(screen.queryByText('Remove watermark')).toBeNull();
  });
});
