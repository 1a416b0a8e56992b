import { getFileExtension } from '@kitwarden/contract/files';
import type { UserContext } from '../context';
import type { FileRow } from '../files/tables';
import { getZonedTime } from '../time';

const MAX_SLUG_LENGTH = 40;

export function getExportFileName(
  { clock, user }: UserContext,
  extension: string,
): string {
  const { date } = getZonedTime(clock.getNow(), user.timeZone);
  return `kitwarden-${date}.${extension}`;
}

/**
 * Only letters and digits of `text` remain, so no file system can misread the
 * name. The leading number keeps it unique, and never a device name like "CON".
 */
function createPathSegment(index: number, text: string): string {
  const shortText = [...text].slice(0, MAX_SLUG_LENGTH).join('');
  const words = shortText.match(/[\p{L}\p{N}]+/gu) ?? [];
  return [index + 1, ...words].join('-');
}

export function getItemDirectory(index: number, itemName: string): string {
  return `files/${createPathSegment(index, itemName)}`;
}

export function getEntryFileName(index: number, file: FileRow): string {
  const baseName = createPathSegment(index, file.title ?? file.kind);
  return `${baseName}.${getFileExtension(file.mime)}`;
}
