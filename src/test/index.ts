/** Importing this module starts each test signed in and online, with empty caches and stores. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { setApiBaseUrl } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { clearQueryCache } from '@/api/queryPersistence';
import { endSession, setSessionToken } from '@/api/session';

import { installFakeWebSocket } from './fakeWebSocket';
import { stubApi, TEST_API_URL } from './stubApi';

export * from './fakeDevice';
export * from './fixtures';
export * from './render';
export * from './stubApi';

export const TEST_TOKEN = 'test-token';

// A garbage collection timer would keep Jest's process alive, and a retry would delay error states.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  await endSession();
  await clearQueryCache();
  await AsyncStorage.clear();
  queryClient.clear();
  onlineManager.setOnline(true);
  setApiBaseUrl(TEST_API_URL);
  setSessionToken(TEST_TOKEN);
  stubApi();
  installFakeWebSocket();
});
