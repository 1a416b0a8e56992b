import type { DeletedItem } from '@kitwarden/contract/items';
import { DELETED_ITEM_RETENTION_DAYS } from '@kitwarden/contract/limits';
import { isFlaggedStatus } from '@kitwarden/contract/status';
import { and, desc, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { ServerContext, UserContext } from '../context';
import { isAfterCursor, PAGE_QUERY_LIMIT, splitPage } from '../db/pagination';
import { runIdempotently } from '../db/transaction';
import { eraseFiles } from '../files/erase-files';
import { files } from '../files/tables';
import { endFlags } from '../flags/end-flags';
import { flags } from '../flags/tables';
import { ApiError, requireFound } from '../http/api-error';
import { recordGearChange } from '../sync/record-change';
import { syncEntries } from '../sync/tables';
import { addTime, type Timestamp } from '../time';
import { findRemoval, requireItem } from './item-access';
import { items } from './tables';

function getPurgeThreshold(now: Timestamp): Timestamp {
  return addTime(now, -DELETED_ITEM_RETENTION_DAYS, 'day');
}

function isRestorableBy(ownerId: string, now: Timestamp): SQL | undefined {
  return and(
    eq(items.ownerId, ownerId),
    gt(items.deletedAt, getPurgeThreshold(now)),
  );
}

export function deleteItem(
  context: UserContext,
  itemId: string,
  { unlessFlagged }: { unlessFlagged: boolean },
): Promise<void> {
  const ownerId = context.user.id;
  return runIdempotently(context, async tx => {
    if ((await findRemoval(tx.db, ownerId, itemId)) === 'itemDeleted') {
      return;
    }
    const item = await requireItem(tx.db, ownerId, itemId);
    if (item.status === 'transferPending') {
      throw new ApiError('itemReadOnly');
    }
    if (unlessFlagged && isFlaggedStatus(item.status)) {
      throw new ApiError('flaggedSinceDeletion');
    }
    await endFlags(tx, eq(flags.itemId, itemId));
    await eraseFiles(tx, eq(files.itemId, itemId));
    await tx.db
      .update(items)
      .set({ deletedAt: tx.now })
      .where(eq(items.id, itemId));
    await recordGearChange(tx, ownerId, [itemId], 'itemDeleted');
  });
}

export function restoreItem(
  context: UserContext,
  itemId: string,
): Promise<void> {
  const ownerId = context.user.id;
  return runIdempotently(context, async tx => {
    await tx.db
      .update(items)
      .set({ deletedAt: null })
      .where(and(eq(items.id, itemId), isRestorableBy(ownerId, tx.now)));
    await requireItem(tx.db, ownerId, itemId);
    await recordGearChange(tx, ownerId, [itemId]);
  });
}

export async function listDeletedItems(
  { db, clock, user }: UserContext,
  cursor: string | undefined,
): Promise<{ items: DeletedItem[]; nextCursor: string | null }> {
  const { id, name, category, serials, deletedAt } = items;
  const { rows, nextCursor } = splitPage(
    await db
      .select({
        id,
        name,
        category,
        serials,
        deletedAt,
        sequence: syncEntries.version,
      })
      .from(items)
      .innerJoin(
        syncEntries,
        and(
          eq(syncEntries.ownerId, items.ownerId),
          eq(syncEntries.itemId, items.id),
        ),
      )
      .where(
        and(
          isRestorableBy(user.id, clock.getNow()),
          isAfterCursor(syncEntries.version, cursor),
        ),
      )
      .orderBy(desc(syncEntries.version))
      .limit(PAGE_QUERY_LIMIT),
  );
  const deletedItems = rows.map(row => {
    const deletionTime = requireFound(row.deletedAt);
    return {
      ...row,
      deletedAt: deletionTime,
      purgeAt: addTime(deletionTime, DELETED_ITEM_RETENTION_DAYS, 'day'),
    };
  });
  return { items: deletedItems, nextCursor };
}

export async function purgeDeletedItems({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .delete(items)
    .where(lte(items.deletedAt, getPurgeThreshold(clock.getNow())));
}
