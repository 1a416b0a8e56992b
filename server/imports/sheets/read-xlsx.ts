import { execFile, type ExecFileException } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { MAX_ITEMS_PER_REQUEST } from '@kitwarden/contract/limits';
import { Semaphore } from 'es-toolkit';
import { ApiError } from '../../http/api-error';
import type { Sheet } from './sheet';
import type { XlsxLimitError } from './xlsx-limits';

export type XlsxResult = Sheet[] | XlsxLimitError | 'unsupportedSpreadsheet';

const NODE_ARGUMENTS = [
  '--max-old-space-size=768',
  // With the default size, garbage collection takes a third of the time.
  '--max-semi-space-size=64',
  '--require',
  require.resolve('tsx/cjs'),
  path.join(__dirname, 'xlsx-process.ts'),
];
const PROCESS_OPTIONS = {
  timeout: 20_000,
  killSignal: 'SIGKILL',
  maxBuffer: 32 * 1024 * 1024,
} as const;

const runProcess = promisify(execFile);
const processSlots = new Semaphore(2);

/**
 * Parsing takes seconds, and a few kilobytes of .xlsx can inflate to gigabytes.
 * In a child process, neither holds up other requests.
 */
export async function readXlsx(filePath: string): Promise<Sheet[]> {
  await processSlots.acquire();
  const { stdout } = await runProcess(
    process.execPath,
    [...NODE_ARGUMENTS, filePath],
    PROCESS_OPTIONS,
  )
    .catch((error: ExecFileException) => {
      throw hasExceededLimit(error)
        ? new ApiError('spreadsheetTooLarge')
        : error;
    })
    .finally(() => processSlots.release());

  const result = JSON.parse(stdout) as XlsxResult;
  if (result === 'tooManyRows') {
    throw new ApiError(result, { values: { max: MAX_ITEMS_PER_REQUEST } });
  }
  if (typeof result === 'string') {
    throw new ApiError(result, { field: 'file' });
  }
  return result;
}

function hasExceededLimit({ signal, code }: ExecFileException): boolean {
  return Boolean(signal) || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
}
