import { screen, waitFor } from '@testing-library/react-native';

import type { ThumbnailDetail } from '@/api/types';
import {
  buildComparison,
  buildGrade,
  buildThumbnail,
  buildThumbnailDetail,
  errorResponse,
  failWithNetworkError,
  neverRespond,
  renderApp,
  setOnline,
  stubApi,
} from '@/test';
import { pressButton } from '@/test/pressButton';

const DELETE_ROUTE = 'DELETE /thumbnails/{id}';
const latestGrade = buildGrade();

async function renderDetail(overrides: Partial<ThumbnailDetail> = {}) {
  const api = stubApi({
    'GET /thumbnails/{id}': buildThumbnailDetail(overrides),
    [DELETE_ROUTE]: null,
  });
  const app = await renderApp('/thumbnail/thumbnail-1');
  await screen.findByText('Grade history');
  return { api, ...app };
}

describe('Thumbnail detail', () => {
  it('opens a grade from the history', async () => {
    const app = await renderDetail({ latestGrade, grades: [latestGrade] });

    await pressButton(/85 \/ 100/);

    expect(app.getPathname()).toBe('/grades/grade-1');
  });

  it('expands a long grade history on request', async () => {
    const grades = Array.from({ length: 7 }, (_, index) => buildGrade({ id: `grade-${index}` }));
    await renderDetail({ latestGrade, grades });
    expect(screen.getAllByText('85 / 100')).toHaveLength(5);

    await pressButton('Show all 7');

    expect(screen.getAllByText('85 / 100')).toHaveLength(7);
  });

  it("reports a comparison from this thumbnail's side", async () => {
    const comparison = buildComparison({
      thumbAId: 'thumbnail-2',
      thumbBId: 'thumbnail-1',
      winner: 'A',
      gradeA: buildGrade({ overall: 90 }),
      gradeB: buildGrade({ overall: 70 }),
    });

    await renderDetail({ comparisons: [comparison] });

    expect(screen.getByText('Lost, 70 to 90')).toBeOnTheScreen();
  });

  it('offers no headline editing for an upload', async () => {
    await renderDetail({ source: 'uploaded' });

    expect(screen.queryByRole('button', { name: 'Edit headline' })).toBeNull();
  });

  it('saves the image to the photo library on Download', async () => {
    const { device } = await renderDetail();

    await pressButton('Download');

    await waitFor(() => expect(device.saveToPhotos).toHaveBeenCalledTimes(1));
  });

  it('opens the full-screen viewer from the image', async () => {
    await renderDetail();

    await pressButton('View full screen');

    expect(screen.getByText('1280 × 720')).toBeOnTheScreen();
  });

  it('disables every server action offline and gives the reason', async () => {
    await renderDetail();

    setOnline(false);

    const names = ['Download', 'Share', 'Edit headline', 'Grade', /Compare/, 'Delete thumbnail'];
    names.forEach((name) => expect(screen.getByRole('button', { name })).toBeDisabled());
    expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
  });

  it('shows a listed thumbnail and its latest grade offline', async () => {
    const page = { items: [buildThumbnail({ latestGrade })], nextCursor: null, totalCount: 1 };
    stubApi({ 'GET /thumbnails': page, 'GET /thumbnails/{id}': neverRespond });
    await renderApp('/gallery');
    await screen.findByText('My first vlog');
    setOnline(false);

    await pressButton(/My first vlog/);

    expect(await screen.findByText('85 / 100')).toBeOnTheScreen();
  });

  it('says when the thumbnail no longer exists', async () => {
    await renderApp('/thumbnail/missing');

    expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
  });
});

describe('Deleting a thumbnail', () => {
  it('deletes nothing when the confirmation is declined', async () => {
    const { api } = await renderDetail();

    await pressButton('Delete thumbnail');
    await pressButton('Keep it');

    expect(api.getRequests(DELETE_ROUTE)).toEqual([]);
    expect(screen.queryByText('Delete this thumbnail?')).toBeNull();
  });

  it('leaves the screen after a confirmed deletion', async () => {
    const { api, getPathname } = await renderDetail();

    await pressButton('Delete thumbnail');
    await pressButton('Delete');

    await screen.findByText('Thumbnail deleted');
    expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
    expect(getPathname()).not.toContain('/thumbnail/');
  });

  it('keeps the dialog open with the reason when it fails', async () => {
    const { api } = await renderDetail();
    api.setRoutes({ [DELETE_ROUTE]: failWithNetworkError });

    await pressButton('Delete thumbnail');
    await pressButton('Delete');

    expect(await screen.findByText(/Couldn't delete it. Check your connection/)).toBeOnTheScreen();
  });

  it('treats an already deleted thumbnail as deleted', async () => {
    const { api } = await renderDetail();
    api.setRoutes({ [DELETE_ROUTE]: errorResponse(404, 'not_found') });

    await pressButton('Delete thumbnail');
    await pressButton('Delete');

    expect(await screen.findByText('Thumbnail deleted')).toBeOnTheScreen();
  });
});
