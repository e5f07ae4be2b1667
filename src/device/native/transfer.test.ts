import { File, UploadType } from 'expo-file-system';

import { downloadFile, uploadFile } from './transfer';

const mockUpload = jest.fn();

jest.mock('expo-file-system', () => ({
  File: Object.assign(
    jest.fn(() => ({ upload: mockUpload })),
    { downloadFileAsync: jest.fn(async (_url, destination) => destination) },
  ),
  UploadType: { MULTIPART: 1 },
}));
jest.mock('./cache', () => ({
  prepareCacheFile: (fileName: string) => ({ uri: `file:///cache/images/${fileName}` }),
}));

const headers = { Authorization: 'Bearer token' };
const { signal } = new AbortController();

beforeEach(() => jest.clearAllMocks());

describe('uploadFile', () => {
  const request = {
    url: 'https://api.example.com/images',
    file: { uri: 'file:///cache/images/picked.png', mimeType: 'image/png' } as const,
    fields: { platform: 'youtube' },
    headers,
    signal,
    onProgress: jest.fn(),
  };

  it('sends the file and the fields as multipart in a foreground session', async () => {
    await uploadFile(request);

    expect(File).toHaveBeenCalledWith(request.file.uri);
    expect(mockUpload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/png',
        parameters: { platform: 'youtube' },
        sessionType: 'foreground',
        headers,
        signal,
      }),
    );
  });

  it('reports progress as a fraction once the total is known', async () => {
    mockUpload.mockImplementationOnce(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 0, totalBytes: -1 });
      onProgress({ bytesSent: 250, totalBytes: 1000 });
    });

    await uploadFile(request);

    expect(request.onProgress.mock.calls).toEqual([[0.25]]);
  });
});

describe('downloadFile', () => {
  it('overwrites the named cache file', async () => {
    const url = 'https://api.example.com/images/key.jpg';

    const file = await downloadFile({
      url,
      headers,
      signal,
      fileName: 'vlog.jpg',
      mimeType: 'image/jpeg',
    });

    expect(file).toEqual({ uri: 'file:///cache/images/vlog.jpg', mimeType: 'image/jpeg' });
    expect(File.downloadFileAsync).toHaveBeenCalledWith(
      url,
      { uri: file.uri },
      { headers, signal, idempotent: true },
    );
  });
});
