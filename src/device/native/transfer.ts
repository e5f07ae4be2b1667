import { File, UploadType } from 'expo-file-system';

import type { DownloadRequest, LocalFile, UploadRequest, UploadResponse } from '../types';
import { prepareCacheFile } from './cache';

export function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  return new File(request.file.uri).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: request.file.mimeType,
    parameters: request.fields,
    headers: request.headers,
    signal: request.signal,
    // A background session on iOS waits for the network instead of reporting a failure.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) request.onProgress(bytesSent / totalBytes);
    },
  });
}

export async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const file = await File.downloadFileAsync(request.url, prepareCacheFile(request.fileName), {
    headers: request.headers,
    signal: request.signal,
    // Overwrites an earlier download, including the partial file that a failure leaves on Android.
    idempotent: true,
  });
  return { uri: file.uri, mimeType: request.mimeType };
}
