import type { ComponentType } from 'react';
import type { View } from 'react-native';

export type ImageMimeType = 'image/jpeg' | 'image/png';

/** An image file in the app's cache. */
export interface LocalFile {
  uri: string;
  mimeType: ImageMimeType;
}

/** An upright, re-encoded copy of a photo library image. Dimensions are in pixels. */
export interface PickedImage extends LocalFile {
  width: number;
  height: number;
}

export interface RemoteImage {
  uri: string;
  headers: Record<string, string>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart part `file`. */
  file: LocalFile;
  /** The other multipart parts. */
  fields: Record<string, string>;
  signal: AbortSignal;
  /** Receives the fraction of the body sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Includes the extension. Other apps see this name. */
  fileName: string;
  mimeType: ImageMimeType;
  signal: AbortSignal;
}

export interface CaptureOptions {
  /** Includes the extension. Other apps see this name. */
  fileName: string;
  pixelWidth: number;
}

/** Mount the picker to open it: iOS draws a calendar in place and Android opens a dialog. */
export interface DatePickerProps {
  label: string;
  value: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** The operating system services that the app uses. The entry point supplies the implementation. */
export interface Device {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** Returns the tokens that were signed out on this device but not yet revoked on the server. */
  readSignedOutTokens(): Promise<string[]>;
  writeSignedOutTokens(tokens: string[]): Promise<void>;

  /**
   * Returns an image of at most `maxDimension` pixels a side, or null if the user cancels. Photographs become JPEG;
   * formats that can hold transparency become PNG. Rejects with `PermissionDeniedError` without library access.
   */
  pickImage(maxDimension: number): Promise<PickedImage | null>;
  /** Resolves for every HTTP status; rejects on a network failure or an abort. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Rejects on a non-2xx status, a network failure or an abort. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  /** Requests add-only access, and rejects with `PermissionDeniedError` without it. */
  saveToPhotos(file: LocalFile): Promise<void>;
  /** Resolves when the share sheet closes, whether or not the user shared. */
  shareFile(file: LocalFile): Promise<void>;
  /** Renders `view` to a PNG. */
  captureView(view: View, options: CaptureOptions): Promise<LocalFile>;
  /** Stores an image in the cache that `Image` reads while offline. Rejects if it cannot. */
  prefetchImage(source: RemoteImage): Promise<void>;
  /** Deletes cached images and the files that this interface created. */
  clearCaches(): Promise<void>;

  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Returns the deep link for the route `path`, such as `billing-return`. */
  createReturnUrl(path: string): string;
  /** Returns the URL that the session redirected to, or null if the user cancels. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
  /** Opens `url` in the system browser. A redirect to a return URL opens that route. */
  openExternalPage(url: string): Promise<void>;

  DatePicker: ComponentType<DatePickerProps>;
}
