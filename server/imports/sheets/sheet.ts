import { MAX_ITEMS_PER_REQUEST } from '@kitwarden/contract/limits';

/** The header is among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Readers stop here: wherever the header is, this many rows are too many. */
export const MAX_READ_ROW_COUNT =
  HEADER_SEARCH_ROW_COUNT + MAX_ITEMS_PER_REQUEST + 1;
export const MAX_COLUMN_COUNT = 256;
/** The characters of a whole sheet. */
export const MAX_SHEET_LENGTH = 5_000_000;

// "#DIV/0!", "#NÉV?", and the "#####" of a value that did not fit its column.
const ERROR_VALUE = /^(?:#(?:#+|N\/A|HIÁNYZIK|[\p{Lu}/0]+[!?])|Err:5\d\d)$/u;

export interface Cell {
  /** As a spreadsheet program shows it, trimmed. A date is `YYYY-MM-DD`. */
  text: string;
  /** A CSV has only text and errors. */
  type: 'text' | 'number' | 'date' | 'error';
  /** The value of a number cell, which `text` may round or decorate. */
  number?: number;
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

export function createTextCell(value: string): Cell {
  const text = value.normalize('NFC').trim();
  return { text, type: ERROR_VALUE.test(text) ? 'error' : 'text' };
}

export function getUnformattedText({ text, number }: Cell): string {
  return String(number ?? text);
}

export function listCellTexts({ cells }: Pick<SheetRow, 'cells'>): string[] {
  return cells.map(cell => cell.text).filter(text => text !== '');
}
