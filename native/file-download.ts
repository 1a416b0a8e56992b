import BlobUtil from 'react-native-blob-util';
import type { DownloadRequest } from '../app/device/file-storage';
import {
  createTempPath,
  getAbsolutePath,
  moveIntoStorage,
} from './file-system';

const IDLE_TIMEOUT_MS = 60_000;

export async function downloadFile({
  url,
  headers,
  path,
  signal,
  onProgress,
}: DownloadRequest): Promise<number> {
  if (signal?.aborted) {
    throw new Error(`The download to path "${path}" was aborted.`);
  }

  // The library writes any body to its path, a partial one or an error's too.
  const partialPath = getAbsolutePath(createTempPath());
  const task = BlobUtil.config({
    path: partialPath,
    timeout: IDLE_TIMEOUT_MS,
  }).fetch('GET', url, headers);
  if (onProgress) {
    task.progress((receivedBytes, totalBytes) =>
      onProgress(receivedBytes, totalBytes < 0 ? null : totalBytes),
    );
  }
  function cancelTask(): void {
    task.cancel();
  }
  signal?.addEventListener('abort', cancelTask);

  try {
    const { status } = (await task).info();
    if (status === 200) {
      await moveIntoStorage(partialPath, path);
    }
    return status;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
    await BlobUtil.fs.unlink(partialPath);
  }
}
