import { getFileExtension, JPEG_MIME } from '@kitwarden/contract/files';
import { fileRoutes } from '@kitwarden/contract/routes/files';
import { chunk, noop } from 'es-toolkit';
import type { ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/request-error';
import type { FileStorage } from '../device/file-storage';

const FILE_VARIANTS = ['original', 'thumbnail'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

const DOWNLOAD_ROUTES = {
  original: fileRoutes.downloadFile,
  thumbnail: fileRoutes.downloadThumbnail,
};
const PREFETCH_CONCURRENCY = 3;

export interface FileReference {
  fileKey: string;
  mime: string;
}

export function toPhotoReference(fileKey: string): FileReference {
  return { fileKey, mime: JPEG_MIME };
}

/** One account's files on the device: those still to upload, and those downloaded. */
export interface FileCache {
  getPath(file: FileReference, variant: FileVariant): string;
  /** The path of a local copy, which is downloaded if there is none. */
  loadFile(file: FileReference, variant: FileVariant): Promise<string>;
  /** Moves a picked file in. Repeating it after a partly failed save is safe. */
  moveIntoCache(file: FileReference, pickedPath: string): Promise<void>;
  replaceWithServerCopy(file: FileReference): Promise<void>;
  prefetchThumbnails(
    photoKeys: string[],
    shouldContinue: () => boolean,
  ): Promise<void>;
  /** `getKeysInUse` is called after each listing, so it covers every listed file. */
  removeUnusedFiles(getKeysInUse: () => ReadonlySet<string>): Promise<void>;
}

function getFileKey(fileName: string): string {
  return fileName.replace(/\..*/, '');
}

export function createFileCache(
  files: FileStorage,
  api: ApiClient,
  userId: string,
): FileCache {
  const downloadsInFlight = new Map<string, Promise<void>>();
  const getDirectory = (variant: FileVariant): string =>
    `accounts/${userId}/${variant}`;
  const fileExists = async (path: string): Promise<boolean> =>
    (await files.getUri(path)) !== null;

  function getPath(
    { fileKey, mime }: FileReference,
    variant: FileVariant,
  ): string {
    return `${getDirectory(variant)}/${fileKey}.${getFileExtension(mime)}`;
  }

  async function downloadIfMissing(
    file: FileReference,
    variant: FileVariant,
  ): Promise<void> {
    const path = getPath(file, variant);
    if (!(await fileExists(path))) {
      await api.downloadFile(
        DOWNLOAD_ROUTES[variant],
        { params: { fileKey: file.fileKey } },
        { path },
      );
    }
  }

  /** A screen and the prefetch often ask for the same file at the same time. */
  async function downloadOnce(
    file: FileReference,
    variant: FileVariant,
  ): Promise<string> {
    const path = getPath(file, variant);
    if (!downloadsInFlight.has(path)) {
      downloadsInFlight.set(
        path,
        downloadIfMissing(file, variant).finally(() =>
          downloadsInFlight.delete(path),
        ),
      );
    }
    await downloadsInFlight.get(path);
    return path;
  }

  return {
    getPath,

    async loadFile(file, variant) {
      // A photo that is still queued has no thumbnail, so the original is the fallback.
      for (const path of new Set([
        getPath(file, variant),
        getPath(file, 'original'),
      ])) {
        if (await fileExists(path)) {
          return path;
        }
      }
      return downloadOnce(file, variant);
    },

    async moveIntoCache(file, pickedPath) {
      const path = getPath(file, 'original');
      if (!(await fileExists(path))) {
        await files.moveFile(pickedPath, path);
      }
    },

    async replaceWithServerCopy(file) {
      await files.removePath(getPath(file, 'original'));
      // If this fails, the file is downloaded when it is next opened.
      await downloadOnce(file, 'original').catch(noop);
    },

    async prefetchThumbnails(photoKeys, shouldContinue) {
      const cachedKeys = new Set(
        (await files.listFiles(getDirectory('thumbnail'))).map(getFileKey),
      );
      const missingKeys = photoKeys.filter(fileKey => !cachedKeys.has(fileKey));
      for (const batch of chunk(missingKeys, PREFETCH_CONCURRENCY)) {
        const results = await Promise.allSettled(
          batch.map(fileKey =>
            downloadOnce(toPhotoReference(fileKey), 'thumbnail'),
          ),
        );
        const isOffline = results.some(
          result =>
            result.status === 'rejected' &&
            hasErrorCode(result.reason, 'offline'),
        );
        if (isOffline || !shouldContinue()) {
          return;
        }
      }
    },

    async removeUnusedFiles(getKeysInUse) {
      for (const directory of FILE_VARIANTS.map(getDirectory)) {
        const fileNames = await files.listFiles(directory);
        const keysInUse = getKeysInUse();
        for (const fileName of fileNames.filter(
          name => !keysInUse.has(getFileKey(name)),
        )) {
          await files.removePath(`${directory}/${fileName}`);
        }
      }
    },
  };
}
