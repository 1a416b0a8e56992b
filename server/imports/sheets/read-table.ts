import type { ImportFields, ImportPreview } from '@kitwarden/contract/imports';
import { MAX_ITEMS_PER_REQUEST } from '@kitwarden/contract/limits';
import { sumBy } from 'es-toolkit';
import { ApiError } from '../../http/api-error';
import { countKnownHeaders } from '../columns/match-header';
import { readSheets } from './read-sheets';
import {
  type Cell,
  HEADER_SEARCH_ROW_COUNT,
  listCellTexts,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  MAX_SHEET_LENGTH,
  type Sheet,
  type SheetRow,
} from './sheet';

/** What a spreadsheet program allows in a cell. */
const MAX_CELL_LENGTH = 32_767;
const MAX_NON_EMPTY_CELL_COUNT = 250_000;

/** The part of a file that lists the gear. */
export interface Table {
  location: Pick<
    ImportPreview,
    'sheetNames' | 'sheetIndex' | 'headerRowNumber'
  >;
  /** Empty when the table has no header. */
  headerCells: Cell[];
  rows: SheetRow[];
}

export async function readTable(
  filePath: string,
  { encoding, options }: ImportFields,
): Promise<Table> {
  const allSheets = await readSheets(filePath, encoding);
  const sheets = allSheets.filter(sheet => sheet.rows.length > 0);
  const sheetNames = sheets.flatMap(sheet => sheet.name ?? []);
  const sheetIndex = options.sheetIndex ?? findGearSheetIndex(sheets);
  const sheetRows = sheets[sheetIndex]?.rows ?? [];
  const headerRowNumber =
    options.headerRowNumber ?? findHeaderRow(sheetRows)?.rowNumber ?? 0;
  const headerRow = sheetRows.find(row => row.rowNumber === headerRowNumber);
  const rows = sheetRows.filter(row => row.rowNumber > headerRowNumber);

  if (
    rows.length > MAX_ITEMS_PER_REQUEST ||
    sheetRows.length >= MAX_READ_ROW_COUNT
  ) {
    throw new ApiError('tooManyRows', {
      values: { max: MAX_ITEMS_PER_REQUEST },
    });
  }
  if (isOversized(sheetRows)) {
    throw new ApiError('spreadsheetTooLarge');
  }
  if (rows.length === 0) {
    throw new ApiError('noRows');
  }
  return {
    location: { sheetNames, sheetIndex, headerRowNumber },
    headerCells: headerRow?.cells ?? [],
    rows,
  };
}

function isOversized(rows: SheetRow[]): boolean {
  const texts = rows.flatMap(listCellTexts);
  return (
    rows.some(row => row.cells.length > MAX_COLUMN_COUNT) ||
    texts.length > MAX_NON_EMPTY_CELL_COUNT ||
    texts.some(text => text.length > MAX_CELL_LENGTH) ||
    sumBy(texts, text => text.length) > MAX_SHEET_LENGTH
  );
}

/** Passes over a cover sheet or a summary. */
function findGearSheetIndex(sheets: Sheet[]): number {
  const index = sheets.findIndex(sheet => findClearHeaderRow(sheet.rows));
  return Math.max(index, 0);
}

/**
 * The first row with several known headers. It must compare with the best row,
 * or a title such as "Name: … Date: …" would pass.
 */
function findClearHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const counts = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => countKnownHeaders(listCellTexts(row)));
  const threshold = Math.max(1, Math.max(...counts) / 2);
  return rows[counts.findIndex(count => count > threshold)];
}

/** One known word can also be a value, so it counts only in the table's top row. */
function findHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const topRow = rows.find(row => listCellTexts(row).length > 1) ?? rows[0];
  const isTopRowHeader =
    topRow !== undefined && countKnownHeaders(listCellTexts(topRow)) > 0;
  return findClearHeaderRow(rows) ?? (isTopRowHeader ? topRow : undefined);
}
