import type { ImportEncoding } from '@kitwarden/contract/imports';
import { attempt, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { ApiError } from '../../http/api-error';
import { countKnownHeaders } from '../columns/match-header';
import {
  createTextCell,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  type SheetRow,
} from './sheet';

// No text has these. UTF-16 leaves them when read as single bytes, or byte-swapped.
const NON_TEXT_CHARACTER = /[\0\ufffe]/;
/** The last row of a spreadsheet program. This bounds a file of empty lines. */
const MAX_ROW_NUMBER = 1_048_576;
const HEADER_SEARCH_LENGTH = 64 * 1024;

export function readCsv(bytes: Buffer, encoding: ImportEncoding): SheetRow[] {
  const text = decodeText(bytes, encoding).replace(/\r\n?/g, '\n');
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: getHeaderDelimiter(text),
    // Fast mode splits the whole text before the first step can abort.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.some(error => error.type === 'Quotes')) {
        throw new ApiError('unclosedQuote', { values: { row: rowNumber } });
      }
      const columnCount = data.findLastIndex(value => value.trim() !== '') + 1;
      if (columnCount > MAX_COLUMN_COUNT || rowNumber > MAX_ROW_NUMBER + 1) {
        throw new ApiError('spreadsheetTooLarge');
      }
      if (columnCount > 0) {
        const cells = data.slice(0, MAX_COLUMN_COUNT).map(createTextCell);
        rows.push({ rowNumber, cells });
      }
      if (rows.length === MAX_READ_ROW_COUNT) {
        parser.abort();
      }
    },
  });
  return rows;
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
    .slice(0, HEADER_SEARCH_LENGTH)
    .split(/\n+/, HEADER_SEARCH_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line))
    .map(({ data, meta }) => ({
      delimiter: meta.delimiter,
      headerCount: countKnownHeaders(data.flat()),
    }))
    .filter(line => line.headerCount > 0);
  return maxBy(headerLines, line => line.headerCount)?.delimiter;
}
