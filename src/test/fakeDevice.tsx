import { Pressable } from 'react-native';

import type { DatePickerProps, Device, PickedImage } from '@/device';

export const PICKED_IMAGE: PickedImage = {
  uri: 'file:///cache/picked.jpg',
  mimeType: 'image/jpeg',
  width: 1280,
  height: 720,
};

/** A press selects `value`; `fireEvent(picker, 'select', date)` selects another date. */
function FakeDatePicker({ label, value, onSelect }: DatePickerProps) {
  return <Pressable role="button" aria-label={label} onPress={() => onSelect(value)} />;
}

/** Returns a Device whose methods are Jest mocks that succeed, except `uploadFile`, which a test must script. */
export function createFakeDevice(overrides: Partial<Device> = {}) {
  let storedToken: string | null = null;
  let signedOutTokens: string[] = [];
  const device: Device = {
    readToken: jest.fn(async () => storedToken),
    writeToken: jest.fn(async (token) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
    readSignedOutTokens: jest.fn(async () => signedOutTokens),
    writeSignedOutTokens: jest.fn(async (tokens) => {
      signedOutTokens = tokens;
    }),
    pickImage: jest.fn(async () => PICKED_IMAGE),
    uploadFile: jest.fn(async ({ url }) => {
      throw new Error(`uploadFile has no scripted response for ${url}`);
    }),
    downloadFile: jest.fn(async ({ fileName, mimeType }) => ({
      uri: `file:///cache/${fileName}`,
      mimeType,
    })),
    saveToPhotos: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    captureView: jest.fn(async (_view, { fileName }) => ({
      uri: `file:///cache/${fileName}`,
      mimeType: 'image/png' as const,
    })),
    prefetchImage: jest.fn(async () => {}),
    clearCaches: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    createReturnUrl: jest.fn((path) => `thumbstamp://${path}`),
    openAuthSession: jest.fn(async () => null),
    openExternalPage: jest.fn(async () => {}),
    DatePicker: FakeDatePicker,
    ...overrides,
  };
  return jest.mocked(device);
}
