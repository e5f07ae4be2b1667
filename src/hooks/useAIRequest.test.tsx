import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { refreshAccount } from '@/api/account';
import {
  buildGrade,
  buildThumbnail,
  buildThumbnailDetail,
  buildUsage,
  errorResponse,
  failWithNetworkError,
  neverRespond,
  renderApp,
  stubApi,
  type ApiStub,
  type StubbedReply,
} from '@/test';
import { GENERATE_ROUTE } from '@/test/generationFixtures';

const DETAIL_ROUTE = 'GET /thumbnails/{id}';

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

describe('before the lists are refetched', () => {
  it('shows a new thumbnail on Home', async () => {
    const api = stubApi({ [GENERATE_ROUTE]: buildThumbnail({ title: 'My first vlog' }) });
    await renderApp('/');
    await screen.findByText('Your first thumbnail goes here');
    api.setRoutes({ 'GET /thumbnails': neverRespond });
    act(() => router.push('/generate?title=My%20first%20vlog'));
    await user.press(await screen.findByRole('button', { name: /^Generate · /, busy: false }));
    await screen.findByText('Here it is');

    act(() => router.back());

    expect(screen.getByRole('button', { name: /^My first vlog/ })).toBeOnTheScreen();
  });

  it("shows a new grade in its thumbnail's history", async () => {
    const api = stubApi({ [DETAIL_ROUTE]: buildThumbnailDetail(), 'POST /grades': buildGrade() });
    await renderApp('/thumbnail/thumbnail-1');
    await screen.findByText('Not graded yet');
    api.setRoutes({ [DETAIL_ROUTE]: neverRespond });
    await user.press(screen.getByRole('button', { name: 'Grade' }));
    await user.press(await screen.findByRole('button', { name: 'Grade · 5 left' }));
    await screen.findByText('Your grade');

    act(() => router.back());

    expect(screen.getByText(`${buildGrade().overall} / 100`)).toBeOnTheScreen();
  });
});

it.each([
  ['result', buildGrade(), 'Your grade is ready in the gallery'],
  [
    'failure',
    errorResponse(422, 'ai_refused', { status: 'failed' }),
    "Couldn't grade this image. This didn't use a grading.",
  ],
])("reports a grading's %s after the user has left", async (_outcome, reply, expectedMessage) => {
  const delayedReply = () => new Promise((resolve) => setTimeout(resolve, 5_000, reply));
  stubApi({ [DETAIL_ROUTE]: buildThumbnailDetail(), 'POST /grades': delayedReply });
  await renderApp('/');
  act(() => router.push('/grade?thumbnailId=thumbnail-1'));
  await user.press(await screen.findByRole('button', { name: 'Grade · 5 left' }));

  act(() => router.back());
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('generates anew when the result of an unanswered request has been deleted', async () => {
  const api = await startGeneration(failWithNetworkError);
  const retryButton = await screen.findByRole('button', { name: 'Try again' }, { timeout: 10_000 });
  const firstKey = api.getRequests(GENERATE_ROUTE)[0]?.headers.get('Idempotency-Key');
  api.setRoutes({
    [GENERATE_ROUTE]: ({ headers }) =>
      headers.get('Idempotency-Key') === firstKey
        ? errorResponse(404, 'not_found')
        : buildThumbnail(),
  });

  await user.press(retryButton);

  expect(await screen.findByText('Here it is')).toBeOnTheScreen();
});
