import { readFile } from 'node:fs/promises';
import type { ImportEncoding } from '@kitwarden/contract/imports';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../../http/api-error';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import type { Sheet } from './sheet';

// Other signatures are so short that text has them too: "BMPCC" reads as a
// bitmap, and the UTF-16 byte-order mark as MPEG audio.
const UNSUPPORTED_EXTENSIONS = [
  'cfb',
  'ods',
  'docx',
  'pdf',
  'jpg',
  'png',
  'heic',
];

/** The format comes from the bytes, never from the file's name. */
export async function readSheets(
  filePath: string,
  encoding: ImportEncoding,
): Promise<Sheet[]> {
  const extension = (await fileTypeFromFile(filePath))?.ext ?? '';
  if (extension === 'xlsx' || extension === 'xlsm' || extension === 'zip') {
    return readXlsx(filePath);
  }
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new ApiError('unsupportedSpreadsheet', { field: 'file' });
  }
  return [{ name: null, rows: readCsv(await readFile(filePath), encoding) }];
}
