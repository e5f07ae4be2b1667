import type { Device } from '@/device';

import { DatePicker } from './DatePicker';
import { clearCaches } from './files';
import { createReturnUrl, openAuthSession, openExternalPage, openSettings } from './links';
import { pickImage, saveToPhotos } from './photos';
import { captureView, shareFile } from './sharing';
import { downloadFile, prefetchImage, uploadFile } from './transfer';

const TOKEN_KEY = 'thumbstamp.sessionToken';

/** The Device for the browser preview and the end-to-end tests. */
export const browserDevice: Device = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  pickImage,
  uploadFile,
  downloadFile,
  saveToPhotos,
  shareFile,
  captureView,
  prefetchImage,
  clearCaches,
  openSettings,
  createReturnUrl,
  openAuthSession,
  openExternalPage,
  DatePicker,
};
