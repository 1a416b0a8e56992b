import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { Semaphore } from 'es-toolkit';
import { exiftoolPath } from 'exiftool-vendored';

const TAG_NAMES = [
  'MIMEType',
  'Make',
  'Model',
  'SerialNumber',
  'BodySerialNumber',
  'CameraSerialNumber',
  'LensMake',
  'LensID',
  'LensModel',
  'LensType',
  'LensSerialNumber',
  'ImageSize',
  'MediaDataSize',
  'Warning',
  'Error',
] as const;
type TagName = (typeof TAG_NAMES)[number];

/** By `<copy>:<name>`. The copy that ExifTool prefers has an empty prefix. */
export type Tags = Record<string, unknown>;

const ARGUMENTS = [
  '-json',
  // Quotes every value, or the serial "12E45" would be parsed as a number.
  ...['-api', 'StructFormat=JSONQ'],
  ...['-duplicates', '-groupNames4'],
  ...TAG_NAMES.map(name => `-${name}`),
];
const PROCESS_OPTIONS = { timeout: 20_000, killSignal: 'SIGKILL' } as const;
export const MAX_PROCESS_COUNT = 4;

const runProcess = promisify(execFile);
const processSlots = new Semaphore(MAX_PROCESS_COUNT);

/**
 * Runs one process for each photo. The library's pool is faster, but its
 * processes keep polling for work for ever once the server has been killed.
 */
export async function readTags(filePath: string): Promise<Tags> {
  const scriptPath = await exiftoolPath();
  await processSlots.acquire();
  const { stdout } = await runProcess(
    'perl',
    [scriptPath, ...ARGUMENTS, filePath],
    PROCESS_OPTIONS,
  )
    .catch((error: ExecFileException) => {
      // ExifTool exits with 1 for a file that it cannot read, and prints why.
      if (error.code === 1 && error.stdout) {
        return { stdout: error.stdout };
      }
      throw error;
    })
    .finally(() => processSlots.release());
  const [tags] = JSON.parse(stdout) as [Tags];
  return tags;
}

/** The non-empty values of the named tags, the preferred ones first. */
export function listTagValues(tags: Tags, ...names: TagName[]): string[] {
  const keys = Object.keys(tags).sort();
  return names
    .flatMap(name => keys.filter(key => key.endsWith(`:${name}`)))
    .flatMap(
      key =>
        String(tags[key])
          .replace(/[\s\p{Cc}]+/gu, ' ')
          .trim() || [],
    );
}
