import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button, ToastHost } from '@/components/ui';
import { PermissionDeniedError } from '@/device';
import { buildThumbnail, renderWithProviders } from '@/test';

import { useThumbnailExport } from './useThumbnailExport';

const EXPECTED_FILE = { uri: 'file:///cache/my-first-vlog-1a2b3c4d.jpg', mimeType: 'image/jpeg' };

function ExportButtons() {
  const { saveThumbnail, shareThumbnail, permissionDialog } = useThumbnailExport();
  const thumbnail = buildThumbnail({ id: '1a2b3c4d' });
  return (
    <>
      <Button label="Save" onPress={() => saveThumbnail(thumbnail)} />
      <Button label="Share" onPress={() => shareThumbnail(thumbnail)} />
      {permissionDialog}
      <ToastHost />
    </>
  );
}

beforeEach(() => jest.useFakeTimers());

it('saves the image as a .jpg and confirms it', async () => {
  const { device } = renderWithProviders(<ExportButtons />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
  expect(device.saveToPhotos).toHaveBeenCalledWith(EXPECTED_FILE);
});

it('shares the downloaded image', async () => {
  const { device } = renderWithProviders(<ExportButtons />);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(device.shareFile).toHaveBeenCalledWith(EXPECTED_FILE));
});

it('offers Settings when saving is denied', async () => {
  const saveToPhotos = jest.fn().mockRejectedValue(new PermissionDeniedError('add'));
  const { device } = renderWithProviders(<ExportButtons />, { device: { saveToPhotos } });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  await waitFor(() => expect(screen.queryByText('Allow saving to Photos')).toBeNull());
  expect(device.openSettings).toHaveBeenCalled();
});

it('reports a failed download', async () => {
  const downloadFile = jest.fn().mockRejectedValue(new Error('connection reset'));
  renderWithProviders(<ExportButtons />, { device: { downloadFile } });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Couldn't download the image/)).toBeOnTheScreen();
});
