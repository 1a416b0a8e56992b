import axios from 'axios';
import type { FileStorage } from '../../app/device/file-storage';
import {
  deleteBlobs,
  getObjectUrl,
  listBlobPaths,
  readBlob,
  writeBlob,
} from './blob-store';

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const fileStorage: FileStorage = {
  getUri: getObjectUrl,

  async readBase64(path) {
    const dataUrl = await readDataUrl(await readBlob(path));
    return dataUrl.slice(dataUrl.lastIndexOf(',') + 1);
  },

  async moveFile(sourcePath, targetPath) {
    await writeBlob(targetPath, await readBlob(sourcePath));
    await deleteBlobs([sourcePath]);
  },

  async copyLeadingBytes(sourcePath, targetPath, byteCount) {
    const blob = await readBlob(sourcePath);
    await writeBlob(targetPath, blob.slice(0, byteCount, blob.type));
  },

  async listFiles(directory) {
    const paths = await listBlobPaths(directory);
    return paths
      .map(path => path.slice(`${directory}/`.length))
      .filter(name => !name.includes('/'));
  },

  async removePath(path) {
    await deleteBlobs([path, ...(await listBlobPaths(path))]);
  },

  async downloadFile({ url, headers, path, signal, onProgress }) {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ loaded, total }) =>
        onProgress?.(loaded, total ?? null),
    });
    if (response.status === 200) {
      await writeBlob(path, response.data);
    }
    return response.status;
  },

  async appendToForm(form, { path, name, mime }) {
    form.append('file', new File([await readBlob(path)], name, { type: mime }));
  },
};
