import { act, screen, userEvent } from '@testing-library/react-native';

import { refreshAccount } from '@/api/account';
import {
  buildThumbnail,
  buildUsage,
  errorResponse,
  neverRespond,
  renderApp,
  stubApi,
  type ApiStub,
  type StubbedReply,
} from '@/test';
import { GENERATE_ROUTE } from '@/test/generationFixtures';

const user = userEvent.setup();

/** Generates with 2 generations left, after which `GET /usage` stops responding. */
async function startGeneration(reply: StubbedReply): Promise<ApiStub> {
  const api = stubApi({ [GENERATE_ROUTE]: reply });
  await renderApp('/generate?title=My%20first%20vlog');
  const button = await screen.findByRole('button', { name: 'Generate · 2 left', busy: false });
  api.setRoutes({ 'GET /usage': neverRespond });
  await user.press(button);
  return api;
}

describe('before the usage is refetched', () => {
  it('counts a successful request', async () => {
    await startGeneration(buildThumbnail());

    await screen.findByText('Here it is');

    expect(screen.getByText('1 left')).toBeOnTheScreen();
  });

  it('does not count a failed request', async () => {
    await startGeneration(errorResponse(422, 'ai_refused', { status: 'failed' }));

    await user.press(await screen.findByRole('button', { name: 'Change title or style' }));

    expect(screen.getByRole('button', { name: 'Generate · 2 left' })).toBeOnTheScreen();
  });

  it('does not count a retry of a request that the usage already includes', async () => {
    const api = await startGeneration(errorResponse(503, 'service_unavailable'));
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.setRoutes({ 'GET /usage': buildUsage({ generations: { usedCount: 1, limit: 2 } }) });
    await act(refreshAccount);
    api.setRoutes({ 'GET /usage': neverRespond, [GENERATE_ROUTE]: buildThumbnail() });

    await user.press(retryButton);
    await screen.findByText('Here it is');

    expect(screen.getByText('1 left')).toBeOnTheScreen();
  });
});
