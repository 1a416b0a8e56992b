import type { ImportOptions, ImportPreview } from '@kitwarden/contract/imports';
import { i18n } from '../../i18n/i18n';

/** The props of every block that changes how the file is read. */
export interface ImportSettingsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

export function getColumnName(
  { columns }: ImportPreview,
  columnIndex: number,
): string {
  const header = columns.find(column => column.index === columnIndex)?.header;
  return header || i18n.t('imports.columnNumber', { number: columnIndex + 1 });
}
