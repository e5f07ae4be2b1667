import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildThumbnail,
  errorResponse,
  neverRespond,
  renderApp,
  setOnline,
  stubApi,
  type ApiStub,
  type StubbedReply,
  type StubbedRoutes,
} from '@/test';
import { FakeWebSocket } from '@/test/fakeWebSocket';
import { buildGeneration, GENERATE_ROUTE } from '@/test/generationFixtures';

const user = userEvent.setup();
const STORED_FAILURE = { status: 'failed', thumbnailId: 'thumbnail-9' } as const;
const REFUSAL = errorResponse(422, 'ai_refused', STORED_FAILURE);
const UNCHARGED_MESSAGE = "This didn't use a generation";

async function startGeneration(reply: StubbedReply, routes: StubbedRoutes = {}, tapCount = 1) {
  const api = stubApi({ [GENERATE_ROUTE]: reply, ...routes });
  await renderApp('/generate?title=My%20first%20vlog&styleId=vlog');
  const button = await screen.findByRole('button', { name: 'Generate · 2 left' });
  await act(async () => Array.from({ length: tapCount }, () => fireEvent.press(button)));
  await waitFor(() => expect(getKeys(api)).not.toEqual([]));
  return api;
}

function getKeys(api: ApiStub) {
  return api.getRequests(GENERATE_ROUTE).map(({ headers }) => headers.get('Idempotency-Key'));
}

function sendStage(idempotencyKey: string | null | undefined, stage: string) {
  act(() =>
    FakeWebSocket.getLatest().simulateMessage({ type: 'generation', idempotencyKey, stage }),
  );
}

describe('progress', () => {
  it("follows the job's stage from the WebSocket", async () => {
    const api = await startGeneration(neverRespond);

    sendStage(getKeys(api)[0], 'rendering');

    expect(await screen.findByLabelText('Step 3 of 3: Adding your headline')).toBeOnTheScreen();
  });

  it("ignores another job's stage", async () => {
    await startGeneration(neverRespond);

    sendStage('another-key', 'rendering');

    expect(await screen.findByLabelText(/^Step 1 of 3/)).toBeOnTheScreen();
  });

  it('polls for the stage while the WebSocket is silent', async () => {
    const api = await startGeneration(neverRespond);
    const items = [buildGeneration({ idempotencyKey: getKeys(api)[0]! })];

    api.setRoutes({ 'GET /generations': { items } });
    await act(() => jest.advanceTimersByTimeAsync(3_500));

    expect(await screen.findByLabelText('Step 2 of 3: Painting the scene')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const api = await startGeneration(neverRespond, {}, 2);

    expect(getKeys(api)).toHaveLength(1);
  });

  it('joins an equal request that was running before a restart', async () => {
    const routes = { 'GET /generations': { items: [buildGeneration()] } };

    const api = await startGeneration(neverRespond, routes);

    expect(getKeys(api)).toEqual(['stored-key']);
  });

  it('reports the result in a toast after the user has left', async () => {
    let finishRequest = () => {};
    await startGeneration(
      () => new Promise((resolve) => (finishRequest = () => resolve(buildThumbnail()))),
    );

    await user.press(await screen.findByRole('button', { name: 'Close' }));
    await act(async () => finishRequest());

    expect(await screen.findByText('Your thumbnail is ready in the gallery')).toBeOnTheScreen();
  });
});

describe('failure', () => {
  it('offers no retry after a refusal', async () => {
    await startGeneration(REFUSAL);

    await screen.findByText("Couldn't create this image — try a different title or style.");

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('returns to the form with its contents', async () => {
    await startGeneration(REFUSAL);

    await user.press(await screen.findByRole('button', { name: 'Change title or style' }));

    expect(await screen.findByLabelText('Video title')).toHaveDisplayValue('My first vlog');
    expect(screen.getByRole('radio', { name: 'Vlog' })).toBeChecked();
  });

  it('dismisses the stored failure when the user returns to the form', async () => {
    const api = await startGeneration(REFUSAL);

    await user.press(await screen.findByRole('button', { name: 'Change title or style' }));

    await waitFor(() => expect(api.getRequests('DELETE /thumbnails/thumbnail-9')).toHaveLength(1));
  });

  it.each([
    [502, 'ai_unavailable'],
    [503, 'service_unavailable'],
    [504, 'ai_timeout'],
  ] as const)('says that a stored %i %s was not charged', async (status, code) => {
    await startGeneration(errorResponse(status, code, STORED_FAILURE));

    expect(await screen.findByText(UNCHARGED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('makes no such claim when no answer came in 60 seconds', async () => {
    await startGeneration(neverRespond);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await screen.findByText('That took too long')).toBeOnTheScreen();
    expect(screen.queryByText(UNCHARGED_MESSAGE)).toBeNull();
  });

  it('retries with the same key', async () => {
    const api = await startGeneration(errorResponse(504, 'ai_timeout', STORED_FAILURE));
    api.setRoutes({ [GENERATE_ROUTE]: buildThumbnail() });

    await user.press(await screen.findByRole('button', { name: 'Try again' }));
    await screen.findByText('Here it is');

    const [firstKey, secondKey] = getKeys(api);
    expect(secondKey).toBe(firstKey);
  });

  it('resumes when the network returns', async () => {
    const api = await startGeneration(neverRespond);
    setOnline(false);
    await screen.findByText('We lost the connection');

    api.setRoutes({ [GENERATE_ROUTE]: buildThumbnail() });
    setOnline(true);

    expect(await screen.findByText('Here it is')).toBeOnTheScreen();
  });
});
