import fs from 'node:fs';
import { dirname } from 'node:path';
import { DeviceEventEmitter } from 'react-native';
import { downloadFile } from '../../../native/file-download';
import { fileStorage } from '../../../native/file-storage';
import { blobUtilModule, readStoredFile } from '../native-modules/blob-util';

const request = {
  url: 'http://localhost:4000/files/1',
  headers: { Authorization: 'Bearer token-1' },
  path: 'user/files/1',
};

function getNativeRequest() {
  const [options, taskId, method, url, headers, , callback] =
    blobUtilModule.fetchBlob.mock.lastCall;
  return { options, taskId, method, url, headers, callback };
}

/** The native module writes the body to disk whatever the outcome. */
function completeRequest(
  status: number,
  body: string,
  errorMessage: string | null = null,
) {
  const { options, callback } = getNativeRequest();
  fs.mkdirSync(dirname(options.path), { recursive: true });
  fs.writeFileSync(options.path, body);
  callback(errorMessage, 'path', options.path, { status });
}

async function expectNoFiles() {
  expect(await fileStorage.getUri(request.path)).toBeNull();
  expect(await fileStorage.listFiles('temp')).toEqual([]);
}

test('requests the URL with the given headers', async () => {
  const download = downloadFile(request);
  completeRequest(200, 'bytes');
  await download;

  expect(getNativeRequest()).toMatchObject({
    method: 'GET',
    url: request.url,
    headers: request.headers,
  });
});

test('stores the body of a 200 response', async () => {
  const download = downloadFile(request);
  completeRequest(200, 'bytes');

  expect(await download).toBe(200);
  expect(readStoredFile(request.path)).toBe('bytes');
});

test('discards the body of a 401 response', async () => {
  const download = downloadFile(request);
  completeRequest(401, '{"code":"unauthorized"}');

  expect(await download).toBe(401);
  await expectNoFiles();
});

test('rejects an interrupted response and discards its partial body', async () => {
  const download = downloadFile(request);
  completeRequest(200, 'by', 'The network connection was lost.');

  await expect(download).rejects.toThrow('connection was lost');
  await expectNoFiles();
});

test('cancels the native request on abort', async () => {
  const controller = new AbortController();
  const download = downloadFile({ ...request, signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow('canceled');
  expect(blobUtilModule.cancelRequest).toHaveBeenCalledWith(
    getNativeRequest().taskId,
    expect.any(Function),
  );
});

test('sends no request when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    downloadFile({ ...request, signal: controller.signal }),
  ).rejects.toThrow('aborted');
  expect(blobUtilModule.fetchBlob).not.toHaveBeenCalled();
});

test.each([
  { total: 5, expected: 5 },
  { total: -1, expected: null },
])(
  'reports the native total $total as $expected',
  async ({ total, expected }) => {
    const onProgress = jest.fn();
    const download = downloadFile({ ...request, onProgress });

    const { taskId } = getNativeRequest();
    DeviceEventEmitter.emit(
      'ReactNativeBlobUtilProgress',
      JSON.stringify({ taskId, written: 2, total }),
    );
    completeRequest(200, 'bytes');
    await download;

    expect(onProgress).toHaveBeenCalledWith(2, expected);
  },
);
