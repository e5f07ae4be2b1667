import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PICKED_IMAGE, renderApp } from '@/test';
import { buildElement, stubBrandApi } from '@/test/brandFixtures';

async function openNamedForm(status: number, body: object) {
  stubBrandApi('pro');
  const uploadFile = jest.fn(async () => ({ status, body: JSON.stringify(body) }));
  await renderApp('/element/new', { device: { uploadFile } });
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Sun  flare ');
  return uploadFile;
}

async function chooseImage() {
  fireEvent.press(screen.getByRole('button', { name: 'Choose an image' }));
  await screen.findByRole('button', { name: 'Change image' });
}

function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Add to library' }));
}

it('uploads the image with its name, kind and default', async () => {
  const uploadFile = await openNamedForm(201, buildElement());
  await chooseImage();
  fireEvent.press(screen.getByRole('radio', { name: 'Overlay' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Always on' }));

  submitForm();

  await waitFor(() =>
    expect(uploadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        file: PICKED_IMAGE,
        fields: { name: 'Sun flare', kind: 'overlay', defaultOn: 'true' },
      }),
    ),
  );
});

it('requires an image', async () => {
  await openNamedForm(201, buildElement());

  submitForm();

  expect(await screen.findByText('Choose an image to upload.')).toBeOnTheScreen();
});

it('names the size limit and keeps the image when the upload is too large', async () => {
  await openNamedForm(413, { code: 'payload_too_large', message: 'file exceeds 5242880 bytes' });
  await chooseImage();

  submitForm();

  expect(await screen.findByText(/too large.*up to 5 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change image' })).toBeOnTheScreen();
});
