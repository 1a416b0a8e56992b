import type { ImportEncoding } from '@kitwarden/contract/imports';
import { attempt, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { ApiError } from '../../http/api-error';
import { countKnownHeaders } from '../columns/match-header';
import {
  type Cell,
  createTextCell,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  MAX_SHEET_LENGTH,
  type SheetRow,
} from './sheet';

// No text has these. UTF-16 leaves them when read as single bytes, or byte-swapped.
const NON_TEXT_CHARACTER = /[\0\ufffe]/;
// A spreadsheet program can save a million empty rows after the last value.
const THROUGH_LAST_NON_EMPTY_LINE = /^.*[^\s,;][^\r\n]*/s;
const LINE_BREAK = /\r\n?|\n/;
const MAX_LINE_COUNT = 100_000;
const MAX_LINE_LENGTH = 65_535;
/** Parsing in chunks bounds how far Papa Parse searches ahead for each cell. */
const CHUNK_LENGTH = MAX_LINE_LENGTH + 1;

export function readCsv(bytes: Buffer, encoding: ImportEncoding): SheetRow[] {
  const text = `${splitLines(decodeText(bytes, encoding)).join('\n')}\n`;
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  function addRows(
    { data, errors }: Papa.ParseResult<string[]>,
    parser: Papa.Parser,
  ): void {
    // Every chunk has a line break, so only an open quote can leave it rowless.
    if (data.length === 0) {
      throw new ApiError('unclosedQuote', { values: { row: rowNumber + 1 } });
    }
    const quoteError = errors.find(error => error.type === 'Quotes');
    for (const [index, values] of data.entries()) {
      rowNumber += 1;
      if (index === quoteError?.row) {
        throw new ApiError('unclosedQuote', { values: { row: rowNumber } });
      }
      const cells = createCells(values);
      if (cells.length > 0) {
        rows.push({ rowNumber, cells });
      }
    }
    if (rows.length >= MAX_READ_ROW_COUNT) {
      parser.abort();
    }
  }

  const config = {
    delimiter: getHeaderDelimiter(text),
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    chunk: addRows,
  } as const;
  Papa.parse(text, config);
  return rows;
}

/** Returns no cells for an empty row. */
function createCells(values: string[]): Cell[] {
  const lastIndex = values.findLastIndex(value => value.trim() !== '');
  if (lastIndex >= MAX_COLUMN_COUNT) {
    throw new ApiError('spreadsheetTooLarge');
  }
  return lastIndex === -1
    ? []
    : values.slice(0, MAX_COLUMN_COUNT).map(createTextCell);
}

/** Parsing blocks the event loop, so the limits are checked before it. */
function splitLines(text: string): string[] {
  const content = THROUGH_LAST_NON_EMPTY_LINE.exec(text)?.[0] ?? '';
  const lines = content.split(LINE_BREAK, MAX_LINE_COUNT + 1);
  if (
    content.length > MAX_SHEET_LENGTH ||
    lines.length > MAX_LINE_COUNT ||
    lines.some(line => line.length > MAX_LINE_LENGTH)
  ) {
    throw new ApiError('spreadsheetTooLarge');
  }
  return lines;
}

function decodeText(bytes: Buffer, encoding: ImportEncoding): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  // Without `stream`, Node 20 decodes windows-1252 as Latin-1 and loses "€".
  const [, text] = attempt(
    () => decoder.decode(bytes, { stream: true }) + decoder.decode(),
  );
  if (text === null || NON_TEXT_CHARACTER.test(text)) {
    throw new ApiError('wrongEncoding', {
      field: 'encoding',
      values: { encoding: encoding.toUpperCase() },
    });
  }
  return text;
}

/**
 * Papa Parse's guess for the header line. Its guess for a whole file is misled
 * by a title above the header, and then splits rows at their decimal commas.
 */
function getHeaderDelimiter(text: string): string | undefined {
  const headerLines = text
    .slice(0, CHUNK_LENGTH)
    .split(/\n+/, HEADER_SEARCH_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line))
    .map(({ data, meta }) => ({
      delimiter: meta.delimiter,
      headerCount: countKnownHeaders(data.flat()),
    }))
    .filter(line => line.headerCount > 0);
  return maxBy(headerLines, line => line.headerCount)?.delimiter;
}
