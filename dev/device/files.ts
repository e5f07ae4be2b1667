import type { ImageMimeType, LocalFile } from '@/device';

/** The browser's substitute for the cache directory: files by their object URL. */
const filesByUri = new Map<string, File>();

export function storeFile(blob: Blob, fileName: string, mimeType: ImageMimeType): LocalFile {
  const file = new File([blob], fileName, { type: mimeType });
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return { uri, mimeType };
}

export function readFile({ uri }: LocalFile): File {
  const file = filesByUri.get(uri);
  if (!file) throw new Error(`no file is stored at ${uri}`);
  return file;
}

export async function clearCaches(): Promise<void> {
  for (const uri of filesByUri.keys()) URL.revokeObjectURL(uri);
  filesByUri.clear();
}
