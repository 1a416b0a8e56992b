import { parseA1Range } from '@borgar/fx';
import type { Workbook } from '@borgar/xlsx-convert';
import { sortBy } from 'es-toolkit';
import { format, getFormatInfo, isTextFormat } from 'numfmt';
import {
  type Cell,
  createTextCell,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

type Worksheet = Workbook['sheets'][number];
type WorksheetCell = Worksheet['cells'][string];

/** What a spreadsheet keeps. The stored float of 1299.9 has more digits. */
const SIGNIFICANT_DIGITS = 15;
const EMPTY_CELL = createTextCell('');

export function listSheets(workbook: Workbook): Sheet[] {
  return workbook.sheets.map(worksheet => ({
    name: worksheet.name,
    rows: listRows(worksheet, workbook),
  }));
}

function listRows(worksheet: Worksheet, workbook: Workbook): SheetRow[] {
  const cellsByRowIndex = new Map<number, Cell[]>();
  let columnCount = 0;
  for (const [address, worksheetCell] of Object.entries(worksheet.cells)) {
    const cell = createCell(worksheetCell, workbook);
    if (cell.text !== '') {
      const { top, left } = parseA1Range(address) as {
        top: number;
        left: number;
      };
      const cells = cellsByRowIndex.get(top) ?? [];
      // One column past the limit is enough for the sheet to be refused.
      cells[Math.min(left, MAX_COLUMN_COUNT)] = cell;
      cellsByRowIndex.set(top, cells);
      columnCount = Math.max(columnCount, cells.length);
    }
  }
  // All rows have one length: a column without a header is not `extraCells`.
  return sortBy([...cellsByRowIndex], [([rowIndex]) => rowIndex])
    .slice(0, MAX_READ_ROW_COUNT)
    .map(([rowIndex, cells]) => ({
      rowNumber: rowIndex + 1,
      cells: Array.from(
        { length: columnCount },
        (_, index) => cells[index] ?? EMPTY_CELL,
      ),
    }));
}

function createCell(
  { v: value, t: valueType, f: formula, s: styleIndex = 0 }: WorksheetCell,
  workbook: Workbook,
): Cell {
  const pattern = workbook.styles?.[styleIndex]?.numberFormat ?? 'General';
  if (typeof value === 'number') {
    const epoch1904 = workbook.calculationProperties?.epoch === 1904;
    return createNumberCell(value, pattern, epoch1904);
  }
  // A program that is not a spreadsheet can save a formula without its result.
  if (value === undefined && formula !== undefined) {
    return { text: `=${formula}`, type: 'error' };
  }
  const text = String(value ?? '');
  if (valueType === 'e') {
    return { text, type: 'error' };
  }
  return createTextCell(
    text && isTextFormat(pattern) ? format(pattern, text) : text,
  );
}

function createNumberCell(
  value: number,
  pattern: string,
  epoch1904: boolean,
): Cell {
  const number = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  const { type } = getFormatInfo(pattern);
  if (type === 'date' || type === 'datetime') {
    return { text: format('yyyy-mm-dd', number, { epoch1904 }), type: 'date' };
  }
  if (type === 'error') {
    return { text: `${number} (${pattern})`, type: 'error' };
  }
  // These show a twelve-digit serial as 1.23457E+11, although it is intact.
  const hidesDigits =
    /^general$/i.test(pattern) || type === 'text' || type === 'scientific';
  const text = hidesDigits ? String(number) : format(pattern, number).trim();
  return { text, type: 'number', number };
}
