import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Device } from '@/device';
import { buildGrade, buildThumbnailDetail, renderApp, stubApi } from '@/test';

async function renderScoreCard(overrides?: Partial<Device>) {
  stubApi({ 'GET /grades/{id}': buildGrade(), 'GET /thumbnails/{id}': buildThumbnailDetail() });
  const { device } = await renderApp('/score-card/grade-1', { device: overrides });
  await screen.findByRole('img', { name: /Score card: grade A, 85 out of 100/ });
  return device;
}

/** Fires an event on the image of the captured copy, which precedes the preview. */
async function fireImageEvent(name: 'display' | 'error') {
  const [image] = screen.getAllByTestId('score-card-image', { includeHiddenElements: true });
  fireEvent(image, name, { nativeEvent: {} });
  await act(() => jest.advanceTimersByTimeAsync(10));
}

it('does not capture while the image is loading', async () => {
  const device = await renderScoreCard();

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(device.captureView).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
});

it('shares a 1080 px PNG once the image is displayed', async () => {
  const device = await renderScoreCard();

  await fireImageEvent('display');

  expect(device.captureView.mock.calls[0]?.[1]).toMatchObject({ pixelWidth: 1080 });
  expect(device.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/score-my-first-vlog-grade-1.png',
    mimeType: 'image/png',
  });
});

it('does not reopen the share sheet when the image is displayed again', async () => {
  const device = await renderScoreCard();

  await fireImageEvent('display');
  await fireImageEvent('display');

  expect(device.shareFile).toHaveBeenCalledTimes(1);
});

it('shares after a retry when the image first fails to load', async () => {
  const device = await renderScoreCard();
  await fireImageEvent('error');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await fireImageEvent('display');

  expect(device.shareFile).toHaveBeenCalledTimes(1);
});

it('reports a failed capture', async () => {
  await renderScoreCard({ captureView: jest.fn().mockRejectedValue(new Error('out of memory')) });

  await fireImageEvent('display');

  expect(screen.getByText(/Couldn't share your score card/)).toBeOnTheScreen();
});
