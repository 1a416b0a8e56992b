import { MAX_LENGTH } from '@kitwarden/contract/limits';

/** A valid title made from a file name. */
export function suggestDocumentTitle(fileName: string): string {
  const baseName = fileName.replace(/\.\w+$/, '').trim() || fileName;
  return [...baseName].slice(0, MAX_LENGTH.documentTitle).join('');
}
