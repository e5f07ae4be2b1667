import AsyncStorage from '@react-native-async-storage/async-storage';

import { meQuery } from '@/api/account';
import { requestAccountDeletion } from '@/api/auth';
import { queryClient } from '@/api/queryClient';
import { clearQueryCache, startQueryPersistence } from '@/api/queryPersistence';
import { endSession, getSessionToken, setSessionToken } from '@/api/session';
import type { Session } from '@/api/types';
import type { Device } from '@/device';

import { queueRevocation, sendQueuedRevocations } from './sessionRevocation';

/** Resumes the stored session and its cached data without a request, so that it works offline. */
export async function restoreSession(device: Device): Promise<void> {
  void sendQueuedRevocations(device);
  const token = await device.readToken();
  if (token === null) return;
  await startQueryPersistence();
  setSessionToken(token);
}

/** Stores a new session. The device is cleared first, so its data always belongs to its token. */
export async function startSession(device: Device, { token, user }: Session): Promise<void> {
  void sendQueuedRevocations(device);
  await clearAccountData(device);
  await device.writeToken(token);
  await startQueryPersistence();
  queryClient.setQueryData(meQuery.queryKey, user);
  setSessionToken(token);
}

/** Ends the session on this device at once, and on the server once the device is online. */
export async function signOut(device: Device): Promise<void> {
  const token = getSessionToken();
  if (token === null) return;
  await Promise.all([queueRevocation(device, token), endSession()]);
}

/** Erases the account on the server, then ends the session on this device. */
export async function deleteAccount(): Promise<void> {
  await requestAccountDeletion();
  await endSession();
}

/** Removes the token, cached responses, drafts and images. */
export async function clearAccountData(device: Device): Promise<void> {
  await Promise.all([
    device.deleteToken(),
    clearQueryCache(),
    AsyncStorage.clear(),
    device.clearCaches(),
  ]);
}
