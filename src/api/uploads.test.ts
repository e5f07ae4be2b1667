import type { Device, UploadRequest } from '@/device';
import { createFakeDevice, PICKED_IMAGE, TEST_API_URL, TEST_TOKEN } from '@/test';

import { getSessionToken } from './session';
import { requestUpload, UPLOAD_IDLE_TIMEOUT_MS } from './uploads';

function upload(uploadFile: Device['uploadFile']) {
  return requestUpload(
    createFakeDevice({ uploadFile }),
    '/images',
    { file: PICKED_IMAGE, fields: { platform: 'youtube' } },
    { idempotencyKey: 'key', signal: new AbortController().signal, onProgress: jest.fn() },
  );
}

function createPendingUpload() {
  return jest.fn(
    ({ signal }: UploadRequest) =>
      new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
}

it('sends the bearer token and the idempotency key', async () => {
  const uploadFile = jest.fn().mockResolvedValue({ status: 201, body: '{}' });

  await upload(uploadFile);

  expect(uploadFile.mock.calls[0][0]).toMatchObject({
    url: `${TEST_API_URL}/images`,
    headers: { Authorization: `Bearer ${TEST_TOKEN}`, 'Idempotency-Key': 'key' },
  });
});

it.each([
  [415, '{"code":"unsupported_image","message":"format gif"}', 'unsupported_image'],
  [413, '<html>Too large</html>', 'payload_too_large'],
  [200, '<html>Captive portal</html>', 'service_unavailable'],
])('converts status %i with body %s to %s', async (status, body, code) => {
  await expect(upload(async () => ({ status, body }))).rejects.toMatchObject({ code });
});

it('ends the session when the token is rejected', async () => {
  const body = '{"code":"unauthorized","message":"token expired"}';

  await expect(upload(async () => ({ status: 401, body }))).rejects.toThrow();

  expect(getSessionToken()).toBeNull();
});

describe('idle timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('fails an upload that makes no progress', async () => {
    const result = upload(createPendingUpload());

    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });

  it('keeps a slow upload that makes progress', () => {
    const uploadFile = createPendingUpload();
    void upload(uploadFile);
    const request = uploadFile.mock.calls[0]?.[0];

    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    request?.onProgress(0.1);
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);

    expect(request?.signal.aborted).toBe(false);
  });
});
