import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { EMPTY_GENERATE_FORM } from '@/lib/generateForm';
import { getDraft, saveDraft } from '@/stores/generateDraft';
import {
  buildConfig,
  buildThumbnail,
  buildUsage,
  errorResponse,
  renderApp,
  setOnline,
  stubApi,
  type StubbedRoutes,
} from '@/test';
import { GENERATE_ROUTE, PRO_ROUTES } from '@/test/generationFixtures';

import * as generateFields from './GenerateFields';
import * as styleGrid from './StyleGrid';

const user = userEvent.setup();

async function openForm(routes: StubbedRoutes = {}, url = '/generate') {
  const api = stubApi({ [GENERATE_ROUTE]: buildThumbnail(), ...routes });
  const app = await renderApp(url);
  await screen.findByRole('button', { name: /^Generate · /, busy: false });
  return { api, app };
}

function enterTitle(title: string) {
  return user.paste(screen.getByLabelText('Video title'), title);
}

function pressGenerate() {
  return user.press(screen.getByRole('button', { name: /^Generate · / }));
}

async function submitTitle(api: ReturnType<typeof stubApi>, title = 'My first vlog') {
  await enterTitle(title);
  await pressGenerate();
  await screen.findByText('Here it is');
  return api.getRequests(GENERATE_ROUTE)[0]?.body;
}

describe('the form', () => {
  it('sends the normalized title with the chosen platform and style', async () => {
    const { api } = await openForm();

    await user.press(screen.getByRole('radio', { name: 'TikTok' }));
    await user.press(screen.getByRole('radio', { name: 'Vlog' }));
    const body = await submitTitle(api, '  My   first vlog ');

    expect(body).toEqual({
      title: 'My first vlog',
      platform: 'tiktok',
      styleId: 'vlog',
      elementIds: [],
    });
  });

  it('asks for a title instead of sending a blank one', async () => {
    const { api } = await openForm();

    await enterTitle(' \u200B');
    await pressGenerate();

    expect(await screen.findByText("Type your video's title first.")).toBeOnTheScreen();
    expect(api.getRequests(GENERATE_ROUTE)).toEqual([]);
  });

  it.each([
    [40, 0],
    [41, 1],
  ])('shows for a title of %i characters %i shortening hints', async (length, expectedCount) => {
    await openForm();

    await enterTitle('a'.repeat(length));

    expect(screen.queryAllByText(/we'll shorten it/)).toHaveLength(expectedCount);
  });

  it('flags a title over the limit while it is typed', async () => {
    await openForm();

    await enterTitle('a'.repeat(101));

    expect(screen.getByText('Use 100 characters or fewer.')).toBeOnTheScreen();
  });

  it('renders neither the screen nor the style grid for a keystroke', async () => {
    const renderFields = jest.spyOn(generateFields, 'GenerateFields');
    const renderStyleGrid = jest.spyOn(styleGrid, 'StyleGrid');
    await openForm();
    expect(renderStyleGrid).toHaveBeenCalled();
    renderFields.mockClear();
    renderStyleGrid.mockClear();

    await user.type(screen.getByLabelText('Video title'), 'My first vlog');

    expect(renderFields).not.toHaveBeenCalled();
    expect(renderStyleGrid).not.toHaveBeenCalled();
  });

  it('is disabled with its reason while offline', async () => {
    await openForm();

    setOnline(false);

    expect(screen.getByRole('button', { name: /^Generate · / })).toBeDisabled();
    expect(screen.getByText('Generating needs a connection.')).toBeOnTheScreen();
  });
});

describe('at quota', () => {
  it('opens the paywall without a request', async () => {
    const usage = buildUsage({ generations: { usedCount: 2, limit: 2 } });
    const { api, app } = await openForm({ 'GET /usage': usage });

    await pressGenerate();

    expect(app.getPathname()).toBe('/paywall');
    expect(api.getRequests(GENERATE_ROUTE)).toEqual([]);
  });

  it('gives a Pro user the reset date and no offer', async () => {
    const periodEnd = '2099-02-03T12:00:00Z';
    const usage = buildUsage({ plan: 'pro', periodEnd, generations: { usedCount: 50, limit: 50 } });

    await openForm({ ...PRO_ROUTES, 'GET /usage': usage });

    expect(screen.getByText(/^No generations left until Feb \d, 2099.$/)).toBeOnTheScreen();
  });

  it('opens the paywall on 402', async () => {
    const { app } = await openForm({ [GENERATE_ROUTE]: errorResponse(402, 'quota_exceeded') });

    await enterTitle('My first vlog');
    await pressGenerate();

    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
    expect(app.getSearchParams()).toEqual({ reason: 'generations' });
  });
});

describe('the draft', () => {
  it('is saved while typing', async () => {
    await openForm();

    await enterTitle('Half a thought');

    expect(getDraft().title).toBe('Half a thought');
  });

  it('loses its text but keeps its style after a success', async () => {
    const { api } = await openForm();

    await user.press(screen.getByRole('radio', { name: 'Retro' }));
    await submitTitle(api);

    expect(getDraft()).toMatchObject({ title: '', styleId: 'retro' });
  });

  it('is left alone by a form that a link filled in', async () => {
    saveDraft({ ...EMPTY_GENERATE_FORM, title: 'Half a thought' });
    await openForm({}, '/generate?title=Other');

    await user.press(screen.getByRole('radio', { name: 'Retro' }));

    expect(screen.getByLabelText('Video title')).toHaveDisplayValue('Other');
    expect(getDraft().title).toBe('Half a thought');
  });
});

describe('a link', () => {
  it.each([
    [
      'headline=Day%20one&headlinePosition=right',
      { headline: 'Day one', headlinePosition: 'right' },
    ],
    ['headline=', { headline: '' }],
  ])('keeps the headline of %s', async (query, expected) => {
    const { api } = await openForm({}, `/generate?title=Hike&${query}`);

    expect(await submitTitle(api, 'Hike')).toMatchObject(expected);
  });

  it('discards its headline when the title changes', async () => {
    const { api } = await openForm({}, '/generate?title=Hike&headline=Day%20one');

    expect(await submitTitle(api, 'Swim')).not.toHaveProperty('headline');
  });

  it('discards its headline on Reset', async () => {
    const { api } = await openForm({}, '/generate?title=Hike&headline=Day%20one');

    await user.press(screen.getByRole('button', { name: 'Reset headline' }));

    expect(await submitTitle(api, 'Hike')).not.toHaveProperty('headline');
  });

  it('keeps the default platform in place of an unknown one', async () => {
    await openForm({}, '/generate?platform=myspace');

    expect(screen.getByRole('radio', { name: 'YouTube' })).toBeChecked();
  });

  it('fills in the last value of a repeated parameter', async () => {
    await openForm({}, '/generate?title=First&title=Second');

    expect(screen.getByLabelText('Video title')).toHaveDisplayValue('Second');
  });

  it('fills in a form that is already open', async () => {
    await openForm();

    act(() => router.navigate('/generate?title=Linked'));

    expect(await screen.findByLabelText('Video title')).toHaveDisplayValue('Linked');
  });
});

describe('brand options', () => {
  it('names and sends the default-on elements', async () => {
    const { api } = await openForm(PRO_ROUTES);

    expect(screen.getByText('Adds Channel logo')).toBeOnTheScreen();
    expect(await submitTitle(api)).toMatchObject({ elementIds: ['logo-1'] });
  });

  it('sends no elements when the switch is off', async () => {
    const { api } = await openForm(PRO_ROUTES);

    await user.press(screen.getByRole('switch', { name: 'Use my elements' }));

    expect(await submitTitle(api)).toMatchObject({ elementIds: [] });
  });

  it('sends the elements that the user chose', async () => {
    const { api } = await openForm(PRO_ROUTES);

    await user.press(screen.getByRole('checkbox', { name: 'Channel logo' }));
    await user.press(screen.getByRole('checkbox', { name: 'Sun flare' }));

    expect(await submitTitle(api)).toMatchObject({ elementIds: ['overlay-1'] });
  });

  it('refuses more elements than the limit', async () => {
    const limits = { ...buildConfig().limits, elementsPerGeneration: 1 };
    await openForm({ ...PRO_ROUTES, 'GET /config': buildConfig({ limits }) });

    await user.press(screen.getByRole('checkbox', { name: 'Sun flare' }));

    expect(screen.getByRole('checkbox', { name: 'Sun flare' })).not.toBeChecked();
  });

  it('sends a chosen profile in place of the style', async () => {
    const { api } = await openForm(PRO_ROUTES);

    await user.press(screen.getByRole('radio', { name: 'Trail diaries' }));
    const body = await submitTitle(api);

    expect(body).toHaveProperty('profileId', 'profile-1');
    expect(body).not.toHaveProperty('styleId');
  });

  it("drops a draft's profile and elements after a downgrade", async () => {
    saveDraft({ ...EMPTY_GENERATE_FORM, profileId: 'profile-1', elementIds: ['logo-1'] });
    const { api } = await openForm({
      ...PRO_ROUTES,
      'GET /usage': buildUsage({ plan: 'creator' }),
    });

    expect(screen.queryByText('Trail diaries')).toBeNull();
    expect(screen.queryByText('Use my elements')).toBeNull();
    expect(await submitTitle(api)).toMatchObject({ styleId: 'modern', elementIds: [] });
  });

  it('says so when they cannot be loaded', async () => {
    await openForm({ ...PRO_ROUTES, 'GET /elements': errorResponse(503, 'service_unavailable') });

    expect(screen.getByText(/Couldn't load your brand styles/)).toBeOnTheScreen();
  });
});
