import { MAX_ITEMS_PER_REQUEST } from '@kitwarden/contract/limits';

/** The header is among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Readers stop here: wherever the header is, this many rows are too many. */
export const MAX_READ_ROW_COUNT =
  HEADER_SEARCH_ROW_COUNT + MAX_ITEMS_PER_REQUEST + 1;
export const MAX_COLUMN_COUNT = 256;

export interface Cell {
  /** Trimmed. A number is as JavaScript writes it, and a date is `YYYY-MM-DD`. */
  text: string;
  /** Every cell of a CSV is text. */
  type: 'text' | 'number' | 'date';
}

export interface SheetRow {
  /** As a spreadsheet program shows it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a CSV. */
  name: string | null;
  /** Without the empty ones. */
  rows: SheetRow[];
}

export function createTextCell(text: string): Cell {
  return { text: text.normalize('NFC').trim(), type: 'text' };
}

export function listCellTexts({ cells }: Pick<SheetRow, 'cells'>): string[] {
  return cells.map(cell => cell.text).filter(text => text !== '');
}
