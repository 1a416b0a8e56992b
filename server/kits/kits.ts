import type { Kit, KitChanges } from '@kitwarden/contract/kits';
import { MAX_KITS_PER_OWNER } from '@kitwarden/contract/limits';
import { and, eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { UserContext } from '../context';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connection';
import { runIdempotently, type Transaction } from '../db/transaction';
import { ApiError, assertBelowLimit } from '../http/api-error';
import { isOwnedBy } from '../items/item-access';
import { items } from '../items/tables';
import { recordGearChange } from '../sync/record-change';
import { kitMembers, kits } from './tables';

export function listKits(db: Queryable, ownerId: string): Promise<Kit[]> {
  return db
    .select({ id: kits.id, name: kits.name })
    .from(kits)
    .where(eq(kits.ownerId, ownerId))
    .orderBy(kits.id);
}

export function saveKit(
  context: UserContext,
  kitId: string,
  changes: KitChanges,
): Promise<void> {
  return runIdempotently(context, tx =>
    applyKitChanges(tx, context.user.id, kitId, changes),
  );
}

/** Ids of items that the owner no longer has are skipped; the others still apply. */
export async function applyKitChanges(
  tx: Transaction,
  ownerId: string,
  kitId: string,
  { name, addItemIds = [], removeItemIds = [] }: KitChanges,
): Promise<void> {
  const { db } = tx;
  if (!(await hasKit(db, ownerId, kitId))) {
    if (name === undefined) {
      throw new ApiError('entryDeleted', { field: 'name' });
    }
    assertBelowLimit(
      await db.$count(kits, eq(kits.ownerId, ownerId)),
      MAX_KITS_PER_OWNER,
    );
  }
  if (name !== undefined) {
    await db
      .insert(kits)
      .values({ id: kitId, ownerId, name })
      .onConflictDoUpdate({ target: kits.id, set: { name } });
  }

  const newMembers = db
    .select({
      kitId: sql<string>`${kitId}::uuid`.as('kit_id'),
      itemId: items.id,
    })
    .from(items)
    .where(and(isOwnedBy(ownerId), isAnyOf(items.id, addItemIds)));
  const added = await db
    .insert(kitMembers)
    .select(newMembers)
    .onConflictDoNothing()
    .returning();
  const removed = await db
    .delete(kitMembers)
    .where(
      and(
        eq(kitMembers.kitId, kitId),
        isAnyOf(kitMembers.itemId, removeItemIds),
      ),
    )
    .returning();
  await recordMembershipChange(tx, ownerId, [...added, ...removed]);
}

export function deleteKit(context: UserContext, kitId: string): Promise<void> {
  const ownerId = context.user.id;
  return runIdempotently(context, async tx => {
    if (await hasKit(tx.db, ownerId, kitId)) {
      const members = await tx.db
        .delete(kitMembers)
        .where(eq(kitMembers.kitId, kitId))
        .returning();
      await tx.db.delete(kits).where(eq(kits.id, kitId));
      await recordMembershipChange(tx, ownerId, members);
    }
  });
}

/** Throws when the id belongs to another user's kit. */
async function hasKit(
  db: Queryable,
  ownerId: string,
  kitId: string,
): Promise<boolean> {
  const [kit] = await db.select().from(kits).where(eq(kits.id, kitId));
  if (kit && kit.ownerId !== ownerId) {
    throw new ApiError('notFound');
  }
  return kit !== undefined;
}

async function recordMembershipChange(
  tx: Transaction,
  ownerId: string,
  members: { itemId: string }[],
): Promise<void> {
  // A deleted item stays in its kits for a restore, and must remain removed.
  const memberIds = uniq(members.map(member => member.itemId));
  const liveItems = await tx.db
    .select({ id: items.id })
    .from(items)
    .where(and(isOwnedBy(ownerId), isAnyOf(items.id, memberIds)));
  await recordGearChange(
    tx,
    ownerId,
    liveItems.map(item => item.id),
  );
}
