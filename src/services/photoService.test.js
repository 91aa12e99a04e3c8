import createPhotoService from './photoService';

/** Starts an upload on a client that answers only when the test says so. */
function startUpload() {
  const upload = { onProgress: jest.fn() };
  const post = (url, body, config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new Error('canceled')));
      upload.reportProgress = (progress) => config.onUploadProgress({ progress });
      upload.respond = resolve;
    });
  upload.result = createPhotoService({ post })
    .uploadPhoto('photo.jpg', upload.onProgress)
    .catch((error) => error);
  return upload;
}

test('an upload times out after 15 s without progress', async () => {
  const upload = startUpload();

  await jest.advanceTimersByTimeAsync(15000);

  expect(await upload.result).toMatchObject({ code: 'timeout' });
});

test('a slow upload that keeps moving does not time out', async () => {
  const upload = startUpload();

  for (const progress of [0.25, 0.5, 1]) {
    await jest.advanceTimersByTimeAsync(14000);
    upload.reportProgress(progress);
  }
  upload.respond({ id: 'photo-1' });

  expect(await upload.result).toEqual({ id: 'photo-1' });
  expect(upload.onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
});

test('a progress event after the response is ignored', async () => {
  const upload = startUpload();
  upload.respond({ id: 'photo-1' });
  await upload.result;

  upload.reportProgress(1);

  expect(upload.onProgress).not.toHaveBeenCalled();
});
