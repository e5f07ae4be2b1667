import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import type { Thumbnail } from '@/api/types';
import type { UploadResponse } from '@/device';

export function buildUploadResponse(thumbnail: Thumbnail): UploadResponse {
  return { status: 201, body: JSON.stringify(thumbnail) };
}

/** Opens the chooser of the slot named `label` and picks the fake Device's image. */
export async function chooseFromPhotos(label: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${label}:`) }));
  const sheet = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);
  fireEvent.press(await screen.findByRole('button', { name: /Choose from Photos/ }));
  // Jest's Modal does not report its dismissal, as the native one does on iOS.
  if (Platform.OS === 'ios') act(() => sheet?.props.onDismiss());
  await act(() => jest.advanceTimersByTimeAsync(10));
}

/** Opens the chooser of the slot named `label` and picks the gallery thumbnail named `title`. */
export async function chooseFromGallery(label: string, title: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${label}:`) }));
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${title},`) }));
}
