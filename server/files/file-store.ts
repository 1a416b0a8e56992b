import {
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

export type FileVariant = 'original' | 'thumbnail';

/** Users' files on disk. A write is durable by the time it resolves. */
export interface FileStore {
  /** Uploads stream here. It shares a file system with the stored files. */
  incomingDirectory: string;
  getPath(storageKey: string, variant: FileVariant): string;
  storeBytes(
    storageKey: string,
    variant: FileVariant,
    bytes: Buffer,
  ): Promise<void>;
  storeIncomingFile(storageKey: string, incomingPath: string): Promise<void>;
  openStream(storageKey: string, variant: FileVariant): Promise<Readable>;
  removeFile(storageKey: string): Promise<void>;
  removeIncomingFilesBefore(threshold: Date): Promise<void>;
}

async function flushToDisk(fileOrDirectory: string): Promise<void> {
  const handle = await open(fileOrDirectory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function createDurably(
  targetPath: string,
  createFile: () => Promise<void>,
): Promise<void> {
  const directory = path.dirname(targetPath);
  await mkdir(directory, { recursive: true });
  await createFile();
  await flushToDisk(targetPath);
  await flushToDisk(directory);
}

export async function openFileStore(rootDirectory: string): Promise<FileStore> {
  const incomingDirectory = path.resolve(rootDirectory, 'incoming');
  const storedDirectory = path.resolve(rootDirectory, 'stored');
  await mkdir(incomingDirectory, { recursive: true });
  await mkdir(storedDirectory, { recursive: true });

  // The two-character prefix keeps each directory small.
  const getPath = (storageKey: string, variant: FileVariant): string =>
    path.join(
      storedDirectory,
      storageKey.slice(0, 2),
      `${storageKey}.${variant}`,
    );

  return {
    incomingDirectory,
    getPath,
    storeBytes(storageKey, variant, bytes) {
      const targetPath = getPath(storageKey, variant);
      return createDurably(targetPath, () => writeFile(targetPath, bytes));
    },
    storeIncomingFile(storageKey, incomingPath) {
      const targetPath = getPath(storageKey, 'original');
      return createDurably(targetPath, () => rename(incomingPath, targetPath));
    },
    async openStream(storageKey, variant) {
      const handle = await open(getPath(storageKey, variant));
      return handle.createReadStream();
    },
    async removeFile(storageKey) {
      await rm(getPath(storageKey, 'original'), { force: true });
      await rm(getPath(storageKey, 'thumbnail'), { force: true });
    },
    async removeIncomingFilesBefore(threshold) {
      for (const name of await readdir(incomingDirectory)) {
        const filePath = path.join(incomingDirectory, name);
        // An upload that finishes during this loop removes its own file.
        const stats = await stat(filePath).catch(() => null);
        if (stats && stats.mtime < threshold) {
          await rm(filePath, { force: true });
        }
      }
    },
  };
}
