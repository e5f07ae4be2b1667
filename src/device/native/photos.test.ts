import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import { PermissionDeniedError } from '../errors';
import { pickImage, saveToPhotos } from './photos';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  PermissionStatus: { DENIED: 'denied' },
}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));
jest.mock('./cache', () => ({
  moveToCache: async (uri: string) => uri.replace('ImageManipulator', 'images'),
}));

const launchPicker = ImagePicker.launchImageLibraryAsync as jest.Mock;
const getReadPermission = ImagePicker.getMediaLibraryPermissionsAsync as jest.Mock;
const requestPermission = MediaLibrary.requestPermissionsAsync as jest.Mock;

const SOURCE_URI = 'file:///cache/ImagePicker/source';

/** The picker reports a size of 0×0, as it may on Android; only the decoder knows `width` and `height`. */
function stubPickedAsset(mimeType: string, width: number, height: number) {
  launchPicker.mockResolvedValue({ assets: [{ uri: SOURCE_URI, mimeType, width: 0, height: 0 }] });
  let size = { width, height };
  const context = {
    release: jest.fn(),
    resize(newSize: typeof size) {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async ({ format }: { format: string }) => ({
        uri: `file:///cache/ImageManipulator/output.${format}`,
        ...size,
      }),
    }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
}

beforeEach(() => jest.clearAllMocks());

describe('pickImage', () => {
  it('converts a HEIC photograph to a downscaled JPEG', async () => {
    stubPickedAsset('image/heic', 3024, 4032);

    await expect(pickImage(1280)).resolves.toEqual({
      uri: 'file:///cache/images/output.jpeg',
      mimeType: 'image/jpeg',
      width: 960,
      height: 1280,
    });
  });

  it('encodes a PNG as PNG to keep its alpha channel', async () => {
    stubPickedAsset('image/png', 400, 400);

    await expect(pickImage(1280)).resolves.toMatchObject({
      uri: 'file:///cache/images/output.png',
      mimeType: 'image/png',
    });
  });

  it("deletes the picker's full-size copy", async () => {
    stubPickedAsset('image/jpeg', 4032, 3024);

    await pickImage(1280);

    expect(File).toHaveBeenCalledWith(SOURCE_URI);
    expect(jest.mocked(File).mock.results[0]?.value.delete).toHaveBeenCalled();
  });

  it('returns null when the user cancels', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    await expect(pickImage(1280)).resolves.toBeNull();
  });

  it('reports a picker failure as a denial when library access is denied', async () => {
    launchPicker.mockRejectedValue(new Error('asset is unavailable'));
    getReadPermission.mockResolvedValue({ status: 'denied' });

    await expect(pickImage(1280)).rejects.toEqual(new PermissionDeniedError('read'));
  });

  it('rethrows a picker failure when library access was never requested', async () => {
    launchPicker.mockRejectedValue(new Error('asset is unavailable'));
    getReadPermission.mockResolvedValue({ status: 'undetermined' });

    await expect(pickImage(1280)).rejects.toThrow('asset is unavailable');
  });
});

describe('saveToPhotos', () => {
  const file = { uri: 'file:///cache/images/vlog.jpg', mimeType: 'image/jpeg' } as const;

  it('saves with add-only permission and no read permission', async () => {
    requestPermission.mockResolvedValue({ granted: true });

    await saveToPhotos(file);

    expect(requestPermission.mock.calls).toEqual([[true, []]]);
    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith(file.uri);
  });

  it('saves nothing when the permission is denied', async () => {
    requestPermission.mockResolvedValue({ granted: false });

    await expect(saveToPhotos(file)).rejects.toEqual(new PermissionDeniedError('add'));
    expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
  });
});
