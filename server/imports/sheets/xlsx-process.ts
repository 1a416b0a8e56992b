// The child process of `readXlsx`. It prints the result for the file named in its
// argument as JSON.
import { readFile } from 'node:fs/promises';
import type { XlsxResult } from './read-xlsx';
import { findLimitError } from './xlsx-limits';
import { listSheets } from './xlsx-sheets';

const MAX_RESIDENT_BYTES = 1024 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;

async function parseXlsx(bytes: Buffer): Promise<XlsxResult> {
  const limitError = findLimitError(bytes);
  if (limitError) {
    return limitError;
  }
  // Its CommonJS build does not load: a dependency is only an ES module.
  const { convertBinary } = await import('@borgar/xlsx-convert');
  const workbook = await convertBinary(bytes, 'import.xlsx', {
    cellFormulas: true,
    reportUnsupported: false,
    skipStyledEmptyCells: true,
  });
  return listSheets(workbook);
}

async function printResult(filePath: string): Promise<void> {
  const result = await parseXlsx(await readFile(filePath)).catch(
    (): XlsxResult => 'unsupportedSpreadsheet',
  );
  process.stdout.write(JSON.stringify(result));
}

// A ZIP can understate its sizes, and the heap limit does not count buffers.
setInterval(() => {
  if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES) {
    process.kill(process.pid, 'SIGKILL');
  }
}, MEMORY_CHECK_INTERVAL_MS).unref();

printResult(process.argv[2] ?? '');
