import {
  type DocumentFields,
  documentFieldsSchema,
  getFileExtension,
} from '@kitwarden/contract/files';
import { and, eq, min, sql } from 'drizzle-orm';
import type { UserContext } from '../context';
import { requireFound } from '../http/api-error';
import type { FileResponse } from '../http/endpoint';
import { editItem } from '../items/edit-item';
import { recordEntryEdit } from '../items/history';
import { isOwnedBy } from '../items/item-access';
import { items } from '../items/tables';
import { eraseFiles } from './erase-files';
import type { FileVariant } from './file-store';
import { files } from './tables';

export async function downloadFile(
  { db, fileStore, user }: UserContext,
  fileKey: string,
  variant: FileVariant,
): Promise<FileResponse> {
  const isThumbnail = variant === 'thumbnail';
  const [row] = await db
    .select({
      storageKey: files.storageKey,
      mime: files.mime,
      sizeBytes: files.sizeBytes,
    })
    .from(files)
    .innerJoin(items, eq(items.id, files.itemId))
    .where(
      and(
        eq(files.id, fileKey),
        isOwnedBy(user.id),
        isThumbnail ? eq(files.kind, 'photo') : undefined,
      ),
    );
  const { storageKey, mime, sizeBytes } = requireFound(row);
  return {
    stream: await fileStore.openStream(storageKey, variant),
    mime,
    fileName: `${fileKey}.${getFileExtension(mime)}`,
    sizeBytes: isThumbnail ? undefined : sizeBytes,
  };
}

export function updateDocument(
  context: UserContext,
  itemId: string,
  fileKey: string,
  changes: Partial<DocumentFields>,
): Promise<void> {
  return editItem(context, itemId, async tx => {
    const isDocument = and(
      eq(files.itemId, itemId),
      eq(files.id, fileKey),
      eq(files.kind, 'document'),
    );
    const [row] = await tx.db.select().from(files).where(isDocument);
    const storedFields = documentFieldsSchema.parse(requireFound(row));
    await recordEntryEdit(
      tx,
      context.user,
      { ...storedFields, itemId },
      changes,
    );
    await tx.db
      .update(files)
      .set({ ...storedFields, ...changes })
      .where(isDocument);
  });
}

export function deleteFile(
  context: UserContext,
  itemId: string,
  fileKey: string,
): Promise<void> {
  return editItem(context, itemId, tx =>
    eraseFiles(tx, eq(files.itemId, itemId), eq(files.id, fileKey)),
  );
}

export function setCoverPhoto(
  context: UserContext,
  itemId: string,
  fileKey: string,
): Promise<void> {
  return editItem(context, itemId, async ({ db }) => {
    const isItemPhoto = and(eq(files.itemId, itemId), eq(files.kind, 'photo'));
    const lowestPosition = db
      .select({ position: min(files.position) })
      .from(files)
      .where(isItemPhoto);
    const [photo] = await db
      .update(files)
      .set({ position: sql`${lowestPosition} - 1` })
      .where(and(isItemPhoto, eq(files.id, fileKey)))
      .returning({ id: files.id });
    requireFound(photo);
  });
}
