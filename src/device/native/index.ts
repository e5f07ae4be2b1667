import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';

import type { Device } from '../types';
import { clearCaches, prefetchImage } from './cache';
import { DatePicker } from './DatePicker';
import { pickImage, saveToPhotos } from './photos';
import { captureView, shareFile } from './sharing';
import { downloadFile, uploadFile } from './transfer';

const TOKEN_KEY = 'sessionToken';
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';

// Keeps the token out of backups, and readable when iOS prewarms the app on a locked phone.
const TOKEN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

async function openAuthSession(url: string, returnUrl: string): Promise<string | null> {
  const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
  return result.type === 'success' ? result.url : null;
}

async function openExternalPage(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** The Device for iOS and Android. */
export const nativeDevice: Device = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, TOKEN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  readSignedOutTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY, TOKEN_OPTIONS)) ?? '[]'),
  writeSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), TOKEN_OPTIONS),
  pickImage,
  uploadFile,
  downloadFile,
  saveToPhotos,
  shareFile,
  captureView,
  prefetchImage,
  clearCaches,
  openSettings: () => Linking.openSettings(),
  createReturnUrl: (path) => Linking.createURL(path),
  openAuthSession,
  openExternalPage,
  DatePicker,
};
