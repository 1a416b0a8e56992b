import BlobUtil from 'react-native-blob-util';
import type { PickedFile } from '../app/device/file-picker';
import {
  createTempPath,
  getAbsolutePath,
  getExtension,
  moveIntoStorage,
  parseFileUri,
} from './file-system';

/** Moves a picker's result out of the system's tmp directory, which iOS can purge. */
export async function importPickedFile(
  uri: string,
  name: string,
  mime: string | null,
): Promise<PickedFile> {
  // The path omits `name`, because react-native-pdf percent-decodes paths twice.
  const path = createTempPath(getExtension(name));
  await moveIntoStorage(parseFileUri(uri), path);
  const { size } = await BlobUtil.fs.stat(getAbsolutePath(path));
  return {
    path,
    name,
    mime: mime ?? 'application/octet-stream',
    sizeBytes: size,
  };
}
