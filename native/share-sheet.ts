import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { LocalFile } from '../app/device/file-storage';
import type { ShareSheet } from '../app/device/share-sheet';
import {
  createParentDirectory,
  createTempPath,
  getAbsolutePath,
  getFileUri,
} from './file-system';

// Path separators, control characters, and the leading dot of a hidden file.
const UNSAFE_NAME_CHARACTERS = /[/\\:\p{Cc}]|^\./gu;

/**
 * iOS shares a file under its name on disk. Resolves to the URI of a copy named
 * `name`, which is kept because a share target can read it after the sheet closes.
 */
async function createNamedCopy({ path, name }: LocalFile): Promise<string> {
  const safeName = name.replace(UNSAFE_NAME_CHARACTERS, '_');
  const copyPath = `${createTempPath()}/${safeName}`;
  await createParentDirectory(copyPath);
  await BlobUtil.fs.cp(getAbsolutePath(path), getAbsolutePath(copyPath));
  return getFileUri(copyPath);
}

export const shareSheet: ShareSheet = {
  async shareFiles(files) {
    const urls = await Promise.all(files.map(createNamedCopy));
    // Without `anchor`, the library centres the iPad popover. With it, the
    // library would read a `bridge` property that its module does not implement.
    await Share.open({ urls, failOnCancel: false });
  },
};
