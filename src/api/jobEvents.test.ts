import { TEST_TOKEN } from '@/test';
import { FakeWebSocket } from '@/test/fakeWebSocket';

import { subscribeToJobEvents } from './jobEvents';

const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  unsubscribe = subscribeToJobEvents(listener);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

it('authenticates in the first message', () => {
  FakeWebSocket.getLatest().simulateOpen();

  expect(FakeWebSocket.getLatest().sentMessages).toEqual([{ token: TEST_TOKEN }]);
});

it('delivers job events but not the acknowledgement', () => {
  FakeWebSocket.getLatest().simulateMessage({ type: 'connected' });
  FakeWebSocket.getLatest().simulateMessage({ type: 'generation', stage: 'rendering' });

  expect(listener.mock.calls).toEqual([[{ type: 'generation', stage: 'rendering' }]]);
});

it('shares one socket between listeners', () => {
  subscribeToJobEvents(jest.fn())();

  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([false]);
});

it('closes the socket with its last listener', () => {
  unsubscribe();

  expect(FakeWebSocket.getLatest().isClosed).toBe(true);
});

it('delivers events again after the socket drops', () => {
  FakeWebSocket.getLatest().simulateClose();
  jest.advanceTimersByTime(750);
  FakeWebSocket.getLatest().simulateMessage({ type: 'generation' });

  expect(FakeWebSocket.instances).toHaveLength(2);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('waits longer after a second failure', () => {
  FakeWebSocket.getLatest().simulateClose();
  jest.advanceTimersByTime(750);
  FakeWebSocket.getLatest().simulateClose();
  jest.advanceTimersByTime(750);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('does not reconnect with a rejected token', () => {
  FakeWebSocket.getLatest().simulateClose(4401);
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('cancels a scheduled reconnection when the last listener leaves', () => {
  FakeWebSocket.getLatest().simulateClose();
  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
