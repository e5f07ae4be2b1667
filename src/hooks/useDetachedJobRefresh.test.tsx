import { act, screen } from '@testing-library/react-native';

import { AI_TIMEOUT_MS } from '@/services/aiRequest';
import { buildUsage, renderApp, stubApi } from '@/test';
import { FakeWebSocket } from '@/test/fakeWebSocket';

it('counts a grading that finishes after a restart', async () => {
  const api = stubApi();
  await renderApp('/');
  await screen.findByLabelText('Gradings: 0 of 5 used');
  api.setRoutes({ 'GET /usage': buildUsage({ gradings: { usedCount: 1, limit: 5 } }) });

  act(() => FakeWebSocket.getLatest().simulateMessage({ type: 'grading', status: 'ready' }));

  expect(await screen.findByLabelText('Gradings: 1 of 5 used')).toBeOnTheScreen();
});

it('closes the WebSocket once no earlier job can be running', async () => {
  await renderApp('/');

  await act(() => jest.advanceTimersByTimeAsync(AI_TIMEOUT_MS));

  expect(FakeWebSocket.getLatest().isClosed).toBe(true);
});
