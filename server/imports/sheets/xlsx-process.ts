// The child process of `readXlsx`. It prints the sheets of the file named in its
// argument as JSON, or null when the file is not a readable .xlsx.
import readXlsxFile from 'read-excel-file/node';
import {
  type Cell,
  createTextCell,
  listCellTexts,
  MAX_READ_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const MAX_RESIDENT_BYTES = 512 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;
/** What a spreadsheet shows. The stored float of 1299.9 has more digits. */
const SIGNIFICANT_DIGITS = 15;

function toCell(value: unknown): Cell {
  if (typeof value === 'number') {
    const rounded = Number(value.toPrecision(SIGNIFICANT_DIGITS));
    return { text: String(rounded), type: 'number' };
  }
  if (value instanceof Date && !Number.isNaN(value.getTime())) {
    return { text: value.toISOString().replace(/T.*/, ''), type: 'date' };
  }
  return createTextCell(String(value ?? ''));
}

function toRows(grid: unknown[][]): SheetRow[] {
  const rows: SheetRow[] = [];
  for (const [index, values] of grid.entries()) {
    const row = { rowNumber: index + 1, cells: values.map(toCell) };
    if (listCellTexts(row).length > 0) {
      rows.push(row);
    }
    if (rows.length === MAX_READ_ROW_COUNT) {
      break;
    }
  }
  return rows;
}

async function printSheets(filePath: string): Promise<void> {
  const workbook = await readXlsxFile(filePath).catch(() => null);
  const sheets = workbook?.map(({ sheet, data }): Sheet => ({
    name: sheet,
    rows: toRows(data),
  }));
  process.stdout.write(JSON.stringify(sheets ?? null));
}

// Inflated bytes are held in buffers, which the heap limit does not count.
setInterval(() => {
  if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES) {
    process.kill(process.pid, 'SIGKILL');
  }
}, MEMORY_CHECK_INTERVAL_MS).unref();

printSheets(process.argv[2] ?? '');
