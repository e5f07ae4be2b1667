import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { endOfDay, startOfDay } from 'date-fns';

import { queryClient } from '@/api/queryClient';
import { removeCachedThumbnail } from '@/api/thumbnailCache';
import {
  buildThumbnail,
  errorResponse,
  neverRespond,
  renderApp,
  setOnline,
  stubApi,
  type StubbedRequest,
} from '@/test';
import { pressButton } from '@/test/pressButton';

const THUMBNAILS = [
  buildThumbnail({ id: 'alps', title: 'Alone in the Alps' }),
  buildThumbnail({ id: 'bali', title: '48 hours in Bali', platform: 'tiktok' }),
];
const PICKED_DATE = new Date(2020, 2, 3, 12);

function listThumbnails({ query }: StubbedRequest) {
  const items = THUMBNAILS.filter((item) => !query.platform || item.platform === query.platform);
  return { items, nextCursor: null, totalCount: items.length };
}

function listPage({ query }: StubbedRequest) {
  return query.cursor === 'page-2'
    ? { items: [THUMBNAILS[1]], nextCursor: null }
    : { items: [THUMBNAILS[0]], nextCursor: 'page-2', totalCount: 2 };
}

async function selectFilter(filterName: string, optionName: string) {
  await pressButton(filterName);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

describe('Gallery', () => {
  it('shows a skeleton while the first page loads', async () => {
    stubApi({ 'GET /thumbnails': neverRespond });

    await renderApp('/gallery');

    expect(screen.getByRole('progressbar', { name: 'Loading your gallery' })).toBeOnTheScreen();
  });

  it('invites the first generation when it is empty', async () => {
    await renderApp('/gallery');

    await pressButton('Make my first thumbnail');

    expect(await screen.findByLabelText('Video title')).toBeOnTheScreen();
  });

  it('filters the saved thumbnails while the server does not answer', async () => {
    const api = stubApi({ 'GET /thumbnails': listThumbnails });
    await renderApp('/gallery');
    await screen.findByText('Alone in the Alps');
    api.setRoutes({ 'GET /thumbnails': neverRespond });

    await selectFilter('Platform', 'TikTok');

    expect(await screen.findByText('1 thumbnail')).toBeOnTheScreen();
    expect(screen.getByText('48 hours in Bali')).toBeOnTheScreen();
  });

  it('loads again on Retry after a failure', async () => {
    const api = stubApi({ 'GET /thumbnails': errorResponse(503, 'service_unavailable') });
    await renderApp('/gallery');
    await screen.findByText('Thumbstamp is having trouble');
    api.setRoutes({ 'GET /thumbnails': listThumbnails });

    await pressButton('Retry');

    expect(await screen.findByText('2 thumbnails')).toBeOnTheScreen();
  });

  it('opens the detail of a pressed thumbnail', async () => {
    stubApi({ 'GET /thumbnails': listThumbnails });
    const app = await renderApp('/gallery');

    await pressButton('Alone in the Alps, YouTube, not graded');

    expect(app.getPathname()).toBe('/thumbnail/alps');
  });

  it('drops a thumbnail whose detail shows it to be deleted', async () => {
    const api = stubApi({ 'GET /thumbnails': listThumbnails });
    await renderApp('/gallery');
    await screen.findByText('2 thumbnails');
    api.setRoutes({
      'GET /thumbnails': { items: [THUMBNAILS[1]], nextCursor: null, totalCount: 1 },
      'GET /thumbnails/{id}': errorResponse(404, 'not_found'),
    });

    await pressButton(/^Alone in the Alps/);
    await pressButton('Go back');

    expect(await screen.findByText('1 thumbnail')).toBeOnTheScreen();
  });

  it('appends the next page at the end of the grid', async () => {
    stubApi({ 'GET /thumbnails': listPage });
    await renderApp('/gallery');
    await screen.findByText('Alone in the Alps');

    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

    expect(await screen.findByText('48 hours in Bali')).toBeOnTheScreen();
  });

  it('keeps the loaded thumbnails when the next page fails', async () => {
    stubApi({
      'GET /thumbnails': (request) =>
        request.query.cursor ? errorResponse(503, 'service_unavailable') : listPage(request),
    });
    await renderApp('/gallery');
    await screen.findByText('Alone in the Alps');

    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

    expect(await screen.findByText("Couldn't load older thumbnails.")).toBeOnTheScreen();
    expect(screen.getByText('Alone in the Alps')).toBeOnTheScreen();
  });

  it('ignores a layout event that arrives after its thumbnail left the grid', async () => {
    stubApi({ 'GET /thumbnails': listThumbnails });
    await renderApp('/gallery');
    let cell = await screen.findByText('48 hours in Bali');
    while (!cell.props.onLayout) cell = cell.parent!;
    const { onLayout } = cell.props;
    act(() => removeCachedThumbnail(queryClient, 'bali'));
    await screen.findByText('1 thumbnail');

    expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow();
  });

  it('sends the selected filters together', async () => {
    const api = stubApi({ 'GET /thumbnails': listThumbnails });
    await renderApp('/gallery');

    await selectFilter('Platform', 'TikTok');
    await selectFilter('Style', 'Vlog');
    await selectFilter('Source', 'Generated');

    await waitFor(() =>
      expect(api.getRequests('GET /thumbnails').at(-1)?.query).toEqual({
        platform: 'tiktok',
        style: 'vlog',
        source: 'generated',
      }),
    );
  });

  it('sends a custom date range as whole local days', async () => {
    const api = stubApi({ 'GET /thumbnails': listThumbnails });
    await renderApp('/gallery');

    await selectFilter('Date', 'Choose dates');
    await pressButton(/^From: /);
    fireEvent(screen.getByLabelText('From date'), 'select', PICKED_DATE);
    await pressButton('Apply dates');

    await waitFor(() =>
      expect(api.getRequests('GET /thumbnails').at(-1)?.query).toEqual({
        from: startOfDay(PICKED_DATE).toISOString(),
        to: endOfDay(new Date()).toISOString(),
      }),
    );
  });

  it('clears the filters from the no-results state', async () => {
    stubApi({ 'GET /thumbnails': listThumbnails });
    await renderApp('/gallery');
    await selectFilter('Platform', 'Facebook');
    await screen.findByText('No matches');

    await pressButton('Show all thumbnails');

    expect(await screen.findByText('2 thumbnails')).toBeOnTheScreen();
  });

  it('filters the cached thumbnails while offline', async () => {
    stubApi({ 'GET /thumbnails': listThumbnails });
    await renderApp('/gallery');
    await screen.findByText('2 thumbnails');
    setOnline(false);

    await selectFilter('Platform', 'TikTok');

    expect(await screen.findByText('48 hours in Bali')).toBeOnTheScreen();
    expect(screen.queryByText('Alone in the Alps')).toBeNull();
  });

  it('does not claim to be empty when it is offline with nothing cached', async () => {
    setOnline(false);

    await renderApp('/gallery');

    expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  });
});
