import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';

import { nativeDevice } from '.';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => values.set(key, value)),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('./DatePicker', () => ({}));
jest.mock('./photos', () => ({}));

describe('token storage', () => {
  it('reads the token that was written', async () => {
    await nativeDevice.writeToken('token');

    await expect(nativeDevice.readToken()).resolves.toBe('token');
  });

  it('reads null after deletion', async () => {
    await nativeDevice.writeToken('token');

    await nativeDevice.deleteToken();

    await expect(nativeDevice.readToken()).resolves.toBeNull();
  });

  it('keeps the signed-out tokens when the token is deleted', async () => {
    await nativeDevice.writeSignedOutTokens(['first-token', 'second-token']);

    await nativeDevice.deleteToken();

    await expect(nativeDevice.readSignedOutTokens()).resolves.toEqual([
      'first-token',
      'second-token',
    ]);
  });

  it('excludes the token from backups', async () => {
    await nativeDevice.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('openAuthSession', () => {
  const redirectUrl = 'thumbstamp://auth-return?code=1';

  it.each([
    [{ type: 'success', url: redirectUrl }, redirectUrl],
    [{ type: 'cancel' }, null],
    [{ type: 'dismiss' }, null],
  ])('maps %j to %s', async (result, expectedUrl) => {
    (WebBrowser.openAuthSessionAsync as jest.Mock).mockResolvedValue(result);

    await expect(
      nativeDevice.openAuthSession('https://example.com/authorize', 'thumbstamp://auth-return'),
    ).resolves.toBe(expectedUrl);
  });
});
