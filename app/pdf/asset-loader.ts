import { getFileExtension, JPEG_MIME } from '@kitwarden/contract/files';
import type { Item } from '@kitwarden/contract/items';
import { chunk, union } from 'es-toolkit';
import { RequestError } from '../api/request-error';
import type { FileStorage, LocalFile } from '../device/file-storage';
import {
  type FileCache,
  type FileReference,
  type FileVariant,
  toPhotoReference,
} from '../store/file-cache';

/** The rest are thumbnails: the whole page is held in memory, and must fit in an e-mail. */
const MAX_FULL_SIZE_PHOTOS = 30;
const LOAD_CONCURRENCY = 6;

/** Data URIs by file key. */
export type PhotoSources = ReadonlyMap<string, string>;
/** By file key. */
export type InvoiceFiles = ReadonlyMap<string, LocalFile>;

/** Gathers a PDF's files. One that is neither cached nor downloadable is counted and left out. */
export interface AssetLoader {
  loadThumbnails(items: Item[]): Promise<PhotoSources>;
  loadPhotos(items: Item[]): Promise<PhotoSources>;
  loadInvoices(items: Item[]): Promise<InvoiceFiles>;
  countMissingFiles(): number;
}

interface AssetLoaderOptions {
  files: FileStorage;
  fileCache: FileCache;
  signal: AbortSignal;
  reportProgress(fraction: number | null): void;
}

function getCoverKeys(items: Item[]): string[] {
  return items.flatMap(item => item.photoKeys.slice(0, 1));
}

export function createAssetLoader({
  files,
  fileCache,
  signal,
  reportProgress,
}: AssetLoaderOptions): AssetLoader {
  let missingFileCount = 0;

  /** The path of the first of `variants` that is available. */
  async function findPath(
    file: FileReference,
    variants: FileVariant[],
  ): Promise<string | null> {
    if (signal.aborted) {
      throw new Error('The export was cancelled');
    }
    for (const variant of variants) {
      try {
        return await fileCache.loadFile(file, variant);
      } catch (error) {
        if (!(error instanceof RequestError)) {
          throw error;
        }
      }
    }
    missingFileCount += 1;
    return null;
  }

  async function loadPhotoSources(
    fileKeys: string[],
    fullSizeKeys: string[],
  ): Promise<PhotoSources> {
    const sources = new Map<string, string>();
    async function loadSource(fileKey: string): Promise<void> {
      const path = await findPath(
        toPhotoReference(fileKey),
        fullSizeKeys.includes(fileKey)
          ? ['original', 'thumbnail']
          : ['thumbnail'],
      );
      if (path) {
        sources.set(
          fileKey,
          `data:${JPEG_MIME};base64,${await files.readBase64(path)}`,
        );
      }
    }
    for (const batch of chunk(fileKeys, LOAD_CONCURRENCY)) {
      await Promise.all(batch.map(loadSource));
      reportProgress(sources.size / fileKeys.length);
    }
    return sources;
  }

  return {
    countMissingFiles: () => missingFileCount,
    loadThumbnails: items => loadPhotoSources(getCoverKeys(items), []),
    loadPhotos(items) {
      const fileKeys = union(
        getCoverKeys(items),
        items.flatMap(item => item.photoKeys),
      );
      return loadPhotoSources(
        fileKeys,
        fileKeys.slice(0, MAX_FULL_SIZE_PHOTOS),
      );
    },
    async loadInvoices(items) {
      const invoices = new Map<string, LocalFile>();
      for (const [itemIndex, item] of items.entries()) {
        for (const [invoiceIndex, invoice] of item.documents
          .filter(({ type }) => type === 'invoice')
          .entries()) {
          const path = await findPath(invoice, ['original']);
          if (path) {
            // Numbered like the items in the PDF, which also makes each name unique.
            const name = `${itemIndex + 1}-${invoiceIndex + 1} ${invoice.title}.${getFileExtension(invoice.mime)}`;
            invoices.set(invoice.fileKey, { path, name, mime: invoice.mime });
          }
        }
      }
      return invoices;
    },
  };
}
