import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FileFilter, PickedFile } from '../app/device/file-picker';
import { importPickedFile } from './picked-file';

const ACCEPTED_TYPES: Record<FileFilter, string[]> = {
  document: [types.pdf, types.images],
  spreadsheet: [types.csv, types.xlsx].flat(),
  image: [types.images],
};

export async function pickFile(filter: FileFilter): Promise<PickedFile | null> {
  try {
    // In import mode iOS hands over a copy, which the app may move.
    const [file] = await pick({ mode: 'import', type: ACCEPTED_TYPES[filter] });
    if (!file.name) {
      throw new Error(
        `The picked file's metadata is unreadable: ${file.error}`,
      );
    }
    return await importPickedFile(file.uri, file.name, file.type);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
