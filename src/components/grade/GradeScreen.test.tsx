import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PermissionDeniedError, type UploadRequest } from '@/device';
import {
  buildGrade,
  buildThumbnail,
  buildThumbnailDetail,
  buildUsage,
  errorResponse,
  PICKED_IMAGE,
  renderApp,
  setOnline,
  stubApi,
  type StubbedRoutes,
} from '@/test';
import { buildUploadResponse, chooseFromPhotos } from '@/test/imageChooser';
import { pressButton } from '@/test/pressButton';

const UPLOAD_RESPONSE = buildUploadResponse(buildThumbnail({ source: 'uploaded' }));

function stubGradeApi(routes: StubbedRoutes = {}) {
  return stubApi({
    'GET /thumbnails/{id}': buildThumbnailDetail(),
    'POST /grades': buildGrade(),
    ...routes,
  });
}

describe('with an image from Photos', () => {
  async function renderWithPickedImage(uploadFile: jest.Mock) {
    const app = await renderApp('/grade', { device: { uploadFile } });
    await chooseFromPhotos('Thumbnail');
    return app;
  }

  it('uploads the image with its normalized title, then shows its grade', async () => {
    stubGradeApi();
    const uploadFile = jest.fn().mockResolvedValue(UPLOAD_RESPONSE);
    const app = await renderWithPickedImage(uploadFile);

    fireEvent.changeText(screen.getByLabelText('Video title'), '  My   first vlog ');
    await pressButton('Grade · 5 left');

    await waitFor(() => expect(app.getPathname()).toBe('/grades/grade-1'));
    expect(uploadFile.mock.calls[0][0]).toMatchObject({
      file: PICKED_IMAGE,
      fields: { platform: 'youtube', title: 'My first vlog' },
    });
  });

  it('shows the progress of the upload', async () => {
    stubGradeApi();
    await renderWithPickedImage(
      jest.fn(({ onProgress }: UploadRequest) => new Promise(() => onProgress(0.4))),
    );

    await pressButton(/^Grade/);

    expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
  });

  it('returns to the form without an error when the upload is canceled', async () => {
    stubGradeApi();
    await renderWithPickedImage(
      jest.fn(
        ({ signal }: UploadRequest) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      ),
    );

    await pressButton(/^Grade/);
    await pressButton('Cancel upload');

    expect(await screen.findByRole('button', { name: /^Grade/ })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('retries a failed upload with the same image and idempotency key', async () => {
    stubGradeApi();
    const uploadFile = jest
      .fn()
      .mockRejectedValueOnce(new Error('connection reset'))
      .mockResolvedValue(UPLOAD_RESPONSE);
    await renderWithPickedImage(uploadFile);

    await pressButton(/^Grade/);
    // An immediate second press of the button would be a double tap.
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    await pressButton(/^Retry/);

    await screen.findByText('Your grade');
    const [[first], [second]] = uploadFile.mock.calls;
    expect(second).toMatchObject({ file: first.file, headers: first.headers });
  });

  it('does not upload again after the grading fails', async () => {
    const api = stubGradeApi({ 'POST /grades': errorResponse(502, 'ai_unavailable') });
    const uploadFile = jest.fn().mockResolvedValue(UPLOAD_RESPONSE);
    await renderWithPickedImage(uploadFile);
    await pressButton(/^Grade/);
    await pressButton('Change image');
    api.setRoutes({ 'POST /grades': buildGrade() });

    await pressButton(/^Grade/);

    await screen.findByText('Your grade');
    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  it('uploads once on a double tap', async () => {
    stubGradeApi();
    const uploadFile = jest.fn().mockResolvedValue(UPLOAD_RESPONSE);
    await renderWithPickedImage(uploadFile);
    const button = screen.getByRole('button', { name: /^Grade/ });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Your grade');
    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  it('names the cause when the server rejects the image', async () => {
    stubGradeApi();
    const body = JSON.stringify({ code: 'unsupported_image', message: 'image is truncated' });
    await renderWithPickedImage(jest.fn().mockResolvedValue({ status: 415, body }));

    await pressButton(/^Grade/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/We can't read that image/);
  });

  it('explains a denied photo permission', async () => {
    stubGradeApi();
    const pickImage = jest.fn().mockRejectedValue(new PermissionDeniedError('read'));
    await renderApp('/grade', { device: { pickImage } });

    await chooseFromPhotos('Thumbnail');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('with a stored thumbnail', () => {
  const ROUTE = '/grade?thumbnailId=thumbnail-1';

  it('grades once, without the form, when start is 1', async () => {
    const api = stubGradeApi();

    await renderApp(`${ROUTE}&start=1`);

    await screen.findByText('Your grade');
    expect(api.getRequests('POST /grades').map(({ body }) => body)).toEqual([
      { thumbnailId: 'thumbnail-1', platform: 'youtube' },
    ]);
  });

  it("repeats the last grade's platform and brand note", async () => {
    const grades = [buildGrade({ platform: 'tiktok', brandNote: 'Yellow text' })];
    const api = stubGradeApi({ 'GET /thumbnails/{id}': buildThumbnailDetail({ grades }) });
    await renderApp(ROUTE);

    await pressButton(/^Grade/);

    await screen.findByText('Your grade');
    expect(api.getRequests('POST /grades')[0]?.body).toMatchObject({
      platform: 'tiktok',
      brandNote: 'Yellow text',
    });
  });

  it('rejects a brand note over the limit', async () => {
    const api = stubGradeApi();
    await renderApp(ROUTE);

    fireEvent.changeText(await screen.findByLabelText('Brand note'), 'a'.repeat(301));
    await pressButton(/^Grade/);

    expect(await screen.findByText('Use 300 characters or fewer.')).toBeOnTheScreen();
    expect(api.getRequests('POST /grades')).toEqual([]);
  });

  it('asks before discarding a typed brand note', async () => {
    stubGradeApi();
    await renderApp(ROUTE);
    const field = await screen.findByLabelText('Brand note');
    await act(async () => fireEvent.changeText(field, 'Yellow text'));

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('asks before discarding the brand note of a failed grading', async () => {
    stubGradeApi({ 'POST /grades': errorResponse(502, 'ai_unavailable') });
    await renderApp(ROUTE);
    const field = await screen.findByLabelText('Brand note');
    await act(async () => fireEvent.changeText(field, 'Yellow text'));
    await pressButton(/^Grade/);
    await screen.findByRole('button', { name: 'Try again' });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('opens the paywall when no grading is left', async () => {
    stubGradeApi({ 'GET /usage': buildUsage({ gradings: { usedCount: 5, limit: 5 } }) });
    const app = await renderApp(ROUTE);

    await pressButton('Grade · 0 left');

    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
  });

  it('disables Grade with its reason while offline', async () => {
    stubGradeApi();
    await renderApp(ROUTE);
    await screen.findByRole('button', { name: /^Grade/ });

    setOnline(false);

    expect(screen.getByRole('button', { name: /^Grade/ })).toBeDisabled();
    expect(screen.getByText('Grading needs a connection.')).toBeOnTheScreen();
  });
});
