import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';

import { renderWithProviders, setOnline, TEST_API_URL, TEST_TOKEN } from '@/test';

import { StoredImage } from './StoredImage';

function listImages() {
  return screen.UNSAFE_queryAllByType(Image);
}

function listUris() {
  return listImages().map((image) => image.props.source.uri);
}

describe('StoredImage', () => {
  it('requests the image with the session token', () => {
    renderWithProviders(<StoredImage imageKey="full.jpg" />);

    expect(listImages()[0].props.source.headers).toEqual({ Authorization: `Bearer ${TEST_TOKEN}` });
  });

  it('keeps the preview when the full image fails', () => {
    renderWithProviders(<StoredImage imageKey="full.jpg" previewKey="preview.jpg" label="Vlog" />);

    fireEvent(listImages()[1], 'error');

    expect(listUris()).toEqual([`${TEST_API_URL}/images/preview.jpg`]);
  });

  it('loads a failed image again on reconnect', () => {
    renderWithProviders(<StoredImage imageKey="full.jpg" label="Vlog" />);
    setOnline(false);
    fireEvent(listImages()[0], 'error');
    expect(listUris()).toEqual([]);

    setOnline(true);

    expect(listUris()).toEqual([`${TEST_API_URL}/images/full.jpg`]);
  });

  it('shows its loading indicator until the preview has loaded', () => {
    renderWithProviders(
      <StoredImage
        imageKey="image"
        previewKey="preview"
        label="Alps"
        loadingIndicator={<Text>Loading</Text>}
      />,
    );
    expect(screen.getByText('Loading')).toBeOnTheScreen();

    fireEvent(listImages()[0], 'loadEnd');

    expect(screen.queryByText('Loading')).toBeNull();
  });
});
