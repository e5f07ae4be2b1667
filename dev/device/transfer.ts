import type {
  DownloadRequest,
  LocalFile,
  RemoteImage,
  UploadRequest,
  UploadResponse,
} from '@/device';

import { readFile, storeFile } from './files';

/** Uses XMLHttpRequest because fetch reports no upload progress. */
export function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  const body = new FormData();
  for (const [name, value] of Object.entries(request.fields)) body.append(name, value);
  body.append('file', readFile(request.file));

  return new Promise((resolve, reject) => {
    request.signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = xhr.onabort = ({ type }) => reject(new Error(`POST ${request.url}: ${type}`));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}

export async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const blob = await fetchBlob(request.url, { headers: request.headers, signal: request.signal });
  return storeFile(blob, request.fileName, request.mimeType);
}

/** Fills the browser's HTTP cache. */
export async function prefetchImage({ uri, headers }: RemoteImage): Promise<void> {
  await fetchBlob(uri, { headers });
}

async function fetchBlob(url: string, options: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`GET ${url}: status ${response.status}`);
  return response.blob();
}
