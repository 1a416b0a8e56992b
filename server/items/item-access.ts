import {
  deriveStatus,
  getEditError,
  type ItemStatus,
} from '@kitwarden/contract/status';
import { and, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connection';
import { flags, incidents } from '../flags/tables';
import { ApiError, requireFound } from '../http/api-error';
import { type Removal, syncEntries } from '../sync/tables';
import { transfers } from '../transfers/tables';
import { items, loans } from './tables';

export type OwnedItem = typeof items.$inferSelect & { status: ItemStatus };

/** The owner's items, without the deleted ones. */
export function isOwnedBy(ownerId: string | Placeholder): SQL {
  return sql`${items.ownerId} = ${ownerId} and ${items.deletedAt} is null`;
}

export async function findOwnedItems(
  db: Queryable,
  ownerId: string,
  itemIds: string[],
): Promise<OwnedItem[]> {
  const rows = await db
    .select({
      item: items,
      activeFlagType: incidents.type,
      openTransferId: transfers.id,
      openLoanId: loans.id,
    })
    .from(items)
    .leftJoin(flags, and(eq(flags.itemId, items.id), eq(flags.active, true)))
    .leftJoin(incidents, eq(incidents.id, flags.incidentId))
    .leftJoin(
      transfers,
      and(eq(transfers.itemId, items.id), eq(transfers.state, 'open')),
    )
    .leftJoin(loans, and(eq(loans.itemId, items.id), isNull(loans.returnedAt)))
    .where(and(isOwnedBy(ownerId), isAnyOf(items.id, itemIds)));
  return rows.map(({ item, activeFlagType, openTransferId, openLoanId }) => ({
    ...item,
    status: deriveStatus({
      activeFlagType,
      hasOpenTransfer: openTransferId !== null,
      hasOpenLoan: openLoanId !== null,
    }),
  }));
}

/** Why the user no longer has the item, or null if they have it or never did. */
export async function findRemoval(
  db: Queryable,
  ownerId: string,
  itemId: string,
): Promise<Removal | null> {
  const [entry] = await db
    .select({ removal: syncEntries.removal })
    .from(syncEntries)
    .where(
      and(eq(syncEntries.ownerId, ownerId), eq(syncEntries.itemId, itemId)),
    );
  return entry?.removal ?? null;
}

/** Throws unless the owner has every item. Only a former owner is told the reason. */
export async function requireItems(
  db: Queryable,
  ownerId: string,
  itemIds: string[],
): Promise<OwnedItem[]> {
  const ownedItems = await findOwnedItems(db, ownerId, itemIds);
  const ownedIds = new Set(ownedItems.map(item => item.id));
  const missingId = itemIds.find(id => !ownedIds.has(id));
  if (missingId !== undefined) {
    throw new ApiError(
      (await findRemoval(db, ownerId, missingId)) ?? 'notFound',
    );
  }
  return ownedItems;
}

export async function requireItem(
  db: Queryable,
  ownerId: string,
  itemId: string,
): Promise<OwnedItem> {
  const [item] = await requireItems(db, ownerId, [itemId]);
  return requireFound(item);
}

export function assertEditable(item: OwnedItem): void {
  const errorCode = getEditError(item);
  if (errorCode) {
    throw new ApiError(errorCode);
  }
}
