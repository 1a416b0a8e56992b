import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { TEMP_DIRECTORY } from '../app/device/file-storage';

const FILE_SCHEME = 'file://';

/** The storage root is a subdirectory, because MMKV also writes to Documents. */
export function getAbsolutePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/storage/${path}`;
}

export function getFileUri(path: string): string {
  const segments = getAbsolutePath(path).split('/');
  return FILE_SCHEME + segments.map(encodeURIComponent).join('/');
}

/** Returns the absolute path that `uri` refers to. */
export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Includes the dot. Empty unless the extension is safe to use in a path. */
export function getExtension(fileName: string): string {
  return /\.[a-z0-9]+$/i.exec(fileName)?.[0] ?? '';
}

export function createTempPath(extension: string = ''): string {
  return `${TEMP_DIRECTORY}/${createUuid()}${extension}`;
}

export async function createParentDirectory(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await BlobUtil.fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects an existing directory, and checking first would race.
    if (!(await BlobUtil.fs.isDir(directory))) {
      throw error;
    }
  }
}

/** Replaces `targetPath` if it exists. */
export async function moveIntoStorage(
  absoluteSourcePath: string,
  targetPath: string,
): Promise<void> {
  // mv cannot overwrite, and the target must not be deleted for a missing source.
  if (!(await BlobUtil.fs.exists(absoluteSourcePath))) {
    throw new Error(`No file exists at path "${absoluteSourcePath}".`);
  }
  await createParentDirectory(targetPath);
  await BlobUtil.fs.unlink(getAbsolutePath(targetPath));
  await BlobUtil.fs.mv(absoluteSourcePath, getAbsolutePath(targetPath));
}
