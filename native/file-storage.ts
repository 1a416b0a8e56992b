import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../app/device/file-storage';
import { downloadFile } from './file-download';
import {
  createParentDirectory,
  getAbsolutePath,
  getFileUri,
  moveIntoStorage,
} from './file-system';

const { fs } = BlobUtil;

export const fileStorage: FileStorage = {
  async getUri(path) {
    return (await fs.exists(getAbsolutePath(path))) ? getFileUri(path) : null;
  },

  readBase64: path => fs.readFile(getAbsolutePath(path), 'base64'),

  moveFile: (sourcePath, targetPath) =>
    moveIntoStorage(getAbsolutePath(sourcePath), targetPath),

  async copyLeadingBytes(sourcePath, targetPath, byteCount) {
    await createParentDirectory(targetPath);
    await fs.slice(
      getAbsolutePath(sourcePath),
      getAbsolutePath(targetPath),
      0,
      byteCount,
    );
  },

  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    return (await fs.isDir(absolutePath)) ? fs.ls(absolutePath) : [];
  },

  removePath: path => fs.unlink(getAbsolutePath(path)),

  downloadFile,

  async appendToForm(form, { path, name, mime }) {
    // The request would report a missing file as a network error, which is retried.
    if (!(await fs.exists(getAbsolutePath(path)))) {
      throw new Error(`No file exists at path "${path}".`);
    }
    form.append('file', { uri: getFileUri(path), name, type: mime });
  },
};
