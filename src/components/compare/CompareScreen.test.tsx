import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildComparison,
  buildThumbnail,
  buildThumbnailDetail,
  PICKED_IMAGE,
  renderApp,
  stubApi,
} from '@/test';
import { buildUploadResponse, chooseFromGallery, chooseFromPhotos } from '@/test/imageChooser';

const FIRST = buildThumbnail({ id: 'thumbnail-1', title: 'First' });
const SECOND = buildThumbnail({ id: 'thumbnail-2', title: 'Second', platform: 'tiktok' });

function stubCompareApi() {
  return stubApi({
    'GET /thumbnails': { items: [FIRST, SECOND], nextCursor: null, totalCount: 2 },
    'GET /thumbnails/thumbnail-1': buildThumbnailDetail(FIRST),
    'GET /thumbnails/thumbnail-2': buildThumbnailDetail(SECOND),
    'POST /comparisons': buildComparison(),
  });
}

it('disables Compare until both slots are filled', async () => {
  stubCompareApi();

  await renderApp('/compare?thumbAId=thumbnail-1');

  expect(await screen.findByRole('button', { name: /^Compare/ })).toBeDisabled();
});

it("does not offer the other slot's thumbnail", async () => {
  stubCompareApi();
  await renderApp('/compare?thumbAId=thumbnail-1');

  fireEvent.press(await screen.findByRole('button', { name: /^Option B/ }));

  expect(await screen.findByRole('button', { name: /^Second,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^First,/ })).toBeNull();
});

it('swaps the slots and keeps the platform', async () => {
  const api = stubCompareApi();
  const app = await renderApp('/compare?thumbAId=thumbnail-1');
  await chooseFromGallery('Option B', 'Second');

  fireEvent.press(screen.getByRole('button', { name: 'Swap A and B' }));
  fireEvent.press(screen.getByRole('button', { name: /^Compare/ }));

  await waitFor(() => expect(app.getPathname()).toBe('/comparisons/comparison-1'));
  expect(api.getRequests('POST /comparisons')[0]?.body).toEqual({
    thumbAId: 'thumbnail-2',
    thumbBId: 'thumbnail-1',
    platform: 'youtube',
  });
});

it('retries only the upload that failed', async () => {
  stubCompareApi();
  const pickImage = jest
    .fn()
    .mockResolvedValueOnce({ ...PICKED_IMAGE, uri: 'file:///a.jpg' })
    .mockResolvedValueOnce({ ...PICKED_IMAGE, uri: 'file:///b.jpg' });
  const uploadFile = jest
    .fn()
    .mockResolvedValueOnce(buildUploadResponse(FIRST))
    .mockRejectedValueOnce(new Error('connection reset'))
    .mockResolvedValueOnce(buildUploadResponse(SECOND));
  await renderApp('/compare', { device: { pickImage, uploadFile } });
  await chooseFromPhotos('Option A');
  await chooseFromPhotos('Option B');

  fireEvent.press(screen.getByRole('button', { name: /^Compare/ }));
  fireEvent.press(await screen.findByRole('button', { name: /^Retry/ }));

  await screen.findByText("It's a tie");
  expect(uploadFile.mock.calls.map(([{ file }]) => file.uri)).toEqual([
    'file:///a.jpg',
    'file:///b.jpg',
    'file:///b.jpg',
  ]);
});
