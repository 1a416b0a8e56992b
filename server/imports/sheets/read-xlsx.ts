import { execFile, type ExecFileException } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { Semaphore } from 'es-toolkit';
import { ApiError } from '../../http/api-error';
import type { Sheet } from './sheet';

const NODE_ARGUMENTS = [
  '--max-old-space-size=256',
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
 * A few kilobytes of .xlsx can inflate to gigabytes, or name a cell so distant
 * that the grid fills the heap. Only the child process then runs out of memory.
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

  const sheets = JSON.parse(stdout) as Sheet[] | null;
  if (sheets === null) {
    throw new ApiError('unsupportedSpreadsheet', { field: 'file' });
  }
  return sheets;
}

function hasExceededLimit({ signal, code }: ExecFileException): boolean {
  return Boolean(signal) || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
}
