import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { connectQueryManagers, useIsOnline } from './network';

beforeEach(() => connectQueryManagers());

it.each([
  [false, false],
  [true, true],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  const { result } = renderHook(useIsOnline);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  act(() => listener({ isConnected } as NetInfoState));

  expect(result.current).toBe(expected);
});

it('unfocuses queries while the app is in the background', () => {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  listener('background');

  expect(focusManager.isFocused()).toBe(false);
});

it('rereads the network state on return to the foreground', () => {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
