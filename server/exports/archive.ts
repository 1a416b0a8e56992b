import type { Readable } from 'node:stream';
import { callbackify } from 'node:util';
import { exportRoutes } from '@kitwarden/contract/routes/exports';
import { ZipFile } from 'yazl';
import { toUser } from '../accounts/profile';
import type { UserContext } from '../context';
import type { FileStore } from '../files/file-store';
import type { FileResponse } from '../http/endpoint';
import { type ArchiveFile, readArchiveGear } from './archive-gear';
import { readAllBlocks, readAllThreads } from './archive-threads';
import { getExportFileName } from './file-names';

/** Raise it when a field of data.json is removed or changes its meaning. */
const FORMAT_VERSION = 1;

export async function downloadArchive(
  context: UserContext,
): Promise<FileResponse> {
  const { db, clock, fileStore, user } = context;
  const { files, ...gear } = await db.transaction(
    snapshot => readArchiveGear(snapshot, user),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const data = {
    formatVersion: FORMAT_VERSION,
    exportedAt: clock.getNow(),
    user: toUser(user),
    ...gear,
    files: files.map(({ storageKey: _storageKey, ...file }) => file),
    threads: await readAllThreads(context),
    blocks: await readAllBlocks(context),
  };
  return {
    ...(await streamZip(fileStore, JSON.stringify(data, null, 2), files)),
    mime: exportRoutes.downloadArchive.responseMime,
    fileName: getExportFileName(context, 'zip'),
  };
}

/**
 * Entries are not compressed: JPEG and PDF gain little from it, and the total
 * size is then known before the first byte is sent.
 */
async function streamZip(
  fileStore: FileStore,
  json: string,
  files: ArchiveFile[],
): Promise<Pick<FileResponse, 'stream' | 'sizeBytes'>> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  let input: Readable | undefined;
  // yazl passes neither a read error to its output, nor a cancellation to its input.
  zip.on('error', error => output.destroy(error));
  output.on('close', () => input?.destroy());

  async function openInput(storageKey: string): Promise<Readable> {
    input = await fileStore.openStream(storageKey, 'original');
    input.on('error', error => output.destroy(error));
    return output.destroyed ? input.destroy() : input;
  }

  zip.addBuffer(Buffer.from(json), 'data.json', { compress: false });
  for (const { path, storageKey, sizeBytes, addedAt } of files) {
    zip.addReadStreamLazy(
      path,
      { compress: false, size: sizeBytes, mtime: new Date(addedAt) },
      callbackify(() => openInput(storageKey)),
    );
  }
  // Past a few hundred entries, yazl counts a ZIP64 end record in the total size
  // but writes it only when forced to. The download would never complete.
  const sizeBytes = await new Promise<number | undefined>(resolve =>
    zip.end({ forceZip64Format: true, comment: '' }, (totalBytes?: number) =>
      resolve(totalBytes),
    ),
  );
  return { stream: output, sizeBytes };
}
