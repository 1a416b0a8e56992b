import { MAX_ITEMS_PER_REQUEST } from '@kitwarden/contract/limits';
import { strFromU8, unzipSync } from 'fflate';

const MAX_XML_BYTES = 16_000_000;
/** With a margin, because a stored value can be blank. `readTable` counts exactly. */
const MAX_STORED_ROW_COUNT = 2 * MAX_ITEMS_PER_REQUEST;
const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const STORED_VALUE = /[^>]<\/[vt]>/;

export type XlsxLimitError = 'spreadsheetTooLarge' | 'tooManyRows';

/** The parser cannot stop early, so a file far past a limit is refused before it. */
export function findLimitError(zip: Buffer): XlsxLimitError | null {
  if (countXmlBytes(zip) > MAX_XML_BYTES) {
    return 'spreadsheetTooLarge';
  }
  const worksheets = unzipSync(zip, {
    filter: ({ name }) => WORKSHEET_PATH.test(name),
  });
  const rowCounts = Object.values(worksheets)
    .map(countStoredRows)
    .filter(rowCount => rowCount > 0);
  // Any shorter sheet can be the one that lists the gear.
  return rowCounts.length > 0 && Math.min(...rowCounts) > MAX_STORED_ROW_COUNT
    ? 'tooManyRows'
    : null;
}

/** Adds up the sizes in the ZIP's directory, and inflates nothing. */
function countXmlBytes(zip: Buffer): number {
  let byteCount = 0;
  unzipSync(zip, {
    filter({ name, originalSize }) {
      byteCount += name.endsWith('.xml') ? originalSize : 0;
      return false;
    },
  });
  return byteCount;
}

function countStoredRows(worksheetXml: Uint8Array): number {
  return strFromU8(worksheetXml)
    .split('</row>')
    .filter(rowXml => STORED_VALUE.test(rowXml)).length;
}
