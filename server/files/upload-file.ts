import { randomUUID } from 'node:crypto';
import {
  isHeicMime,
  JPEG_MIME,
  PDF_MIME,
  type UploadFields,
} from '@kitwarden/contract/files';
import {
  MAX_DOCUMENTS_PER_ITEM,
  MAX_PHOTOS_PER_ITEM,
} from '@kitwarden/contract/limits';
import { and, eq } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import type { UserContext } from '../context';
import type { Queryable } from '../db/connection';
import { ApiError, assertBelowLimit } from '../http/api-error';
import type { UploadedFile } from '../http/request-input';
import { editItem } from '../items/edit-item';
import { recordHistory } from '../items/history';
import { removeStrayFiles } from './erase-files';
import type { FileStore } from './file-store';
import { renderImage } from './images';
import { type FileRow, files, strayFiles } from './tables';

const IMAGE_MIMES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/tiff',
  'image/avif',
];

/** The bytes reach the disk before the row is committed, so no row lacks its file. */
export async function uploadFile(
  context: UserContext,
  itemId: string,
  fields: UploadFields,
  upload: UploadedFile,
): Promise<{ fileKey: string }> {
  const storageKey = randomUUID();
  const isThisUpload = eq(strayFiles.storageKey, storageKey);
  await context.db
    .insert(strayFiles)
    .values({ storageKey, listedAt: context.clock.getNow() });
  try {
    const content = await storeContent(
      context.fileStore,
      storageKey,
      fields.kind,
      upload,
    );
    await editItem(context, itemId, async tx => {
      if (await isAlreadyUploaded(tx.db, itemId, fields.id)) {
        return;
      }
      await assertCapacity(tx.db, itemId, fields.kind);
      await tx.db
        .insert(files)
        .values({ ...fields, ...content, itemId, storageKey, addedAt: tx.now });
      await tx.db.delete(strayFiles).where(isThisUpload);
      if (fields.kind === 'document') {
        await recordHistory(tx, context.user, [itemId], {
          kind: 'docAdded',
          details: { summary: fields.title },
        });
      }
    });
  } finally {
    // Still listed only if the upload was refused or was a repeat.
    await removeStrayFiles(context, isThisUpload);
  }
  return { fileKey: fields.id };
}

/** The type comes from the bytes, never from the name or the declared MIME type. */
async function storeContent(
  fileStore: FileStore,
  storageKey: string,
  kind: FileRow['kind'],
  upload: UploadedFile,
): Promise<Pick<FileRow, 'mime' | 'sizeBytes'>> {
  const mime = (await fileTypeFromFile(upload.path))?.mime ?? '';
  if (kind === 'document' && mime === PDF_MIME) {
    await fileStore.storeIncomingFile(storageKey, upload.path);
    return { mime, sizeBytes: upload.sizeBytes };
  }
  if (isHeicMime(mime)) {
    throw new ApiError('unsupportedHeic', { field: 'file' });
  }
  if (!IMAGE_MIMES.includes(mime)) {
    throw new ApiError(
      kind === 'photo' ? 'unsupportedPhoto' : 'unsupportedDocument',
      { field: 'file' },
    );
  }

  const jpeg = await renderImage(upload.path, kind);
  await fileStore.storeBytes(storageKey, 'original', jpeg);
  if (kind === 'photo') {
    await fileStore.storeBytes(
      storageKey,
      'thumbnail',
      await renderImage(jpeg, 'thumbnail'),
    );
  }
  return { mime: JPEG_MIME, sizeBytes: jpeg.length };
}

async function isAlreadyUploaded(
  db: Queryable,
  itemId: string,
  fileKey: string,
): Promise<boolean> {
  const [file] = await db
    .select({ itemId: files.itemId })
    .from(files)
    .where(eq(files.id, fileKey));
  if (file && file.itemId !== itemId) {
    throw new ApiError('invalidValue', { field: 'id' });
  }
  return file !== undefined;
}

async function assertCapacity(
  db: Queryable,
  itemId: string,
  kind: FileRow['kind'],
): Promise<void> {
  const fileCount = await db.$count(
    files,
    and(eq(files.itemId, itemId), eq(files.kind, kind)),
  );
  if (kind === 'document') {
    assertBelowLimit(fileCount, MAX_DOCUMENTS_PER_ITEM);
  } else if (fileCount >= MAX_PHOTOS_PER_ITEM) {
    throw new ApiError('tooManyPhotos');
  }
}
