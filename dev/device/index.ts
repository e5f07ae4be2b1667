import type { Device } from '@/device';

import { DatePicker } from './DatePicker';
import { clearCaches } from './files';
import { createReturnUrl, openAuthSession, openExternalPage, openSettings } from './links';
import { pickImage, saveToPhotos } from './photos';
import { captureView, shareFile } from './sharing';
import { downloadFile, prefetchImage, uploadFile } from './transfer';

const TOKEN_KEY = 'thumbstamp.sessionToken';
const SIGNED_OUT_TOKENS_KEY = 'thumbstamp.signedOutTokens';

/** The Device for the browser preview and the end-to-end tests. */
export const browserDevice: Device = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  // Signing out clears AsyncStorage, which in a browser is all of localStorage.
  readSignedOutTokens: async () =>
    JSON.parse(sessionStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]'),
  writeSignedOutTokens: async (tokens) =>
    sessionStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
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
