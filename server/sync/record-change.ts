import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { publishAfterCommit, type Transaction } from '../db/transaction';
import { requireFound } from '../http/api-error';
import { type Removal, syncCheckpoints, syncEntries } from './tables';

/**
 * Makes the owner's devices fetch `itemIds` again, or drop them if `removal` is
 * set. With no ids, the devices fetch only the list of kits.
 *
 * The version is a counter in the owner's locked row. Unlike a timestamp or a
 * sequence it rises in commit order, so a sync cannot skip a slower transaction.
 */
export async function recordGearChange(
  tx: Transaction,
  ownerId: string,
  itemIds: string[],
  removal: Removal | null = null,
): Promise<void> {
  const { db, now } = tx;
  const isOwner = eq(users.id, ownerId);
  const checkpoint = db
    .select({ checkpoint: users.gearCheckpoint })
    .from(users)
    .where(isOwner);
  await db
    .insert(syncCheckpoints)
    .values({ ownerId, checkpoint: sql`${checkpoint}`, replacedAt: now });
  const [owner] = await db
    .update(users)
    .set({
      gearVersion: sql`${users.gearVersion} + ${itemIds.length}`,
      gearCheckpoint: sql`default`,
    })
    .where(isOwner)
    .returning({ gearVersion: users.gearVersion });

  // Each item gets a version of its own, so a page can end between any two.
  const previousVersion = requireFound(owner).gearVersion - itemIds.length;
  await db
    .insert(syncEntries)
    .select(
      sql`select ${ownerId}::uuid, item_id, ${previousVersion} + ordinal, ${removal}::text
          from unnest(${sql.param(itemIds)}::uuid[]) with ordinality as changed(item_id, ordinal)`,
    )
    .onConflictDoUpdate({
      target: [syncEntries.ownerId, syncEntries.itemId],
      set: { version: sql`excluded.version`, removal },
    });
  publishAfterCommit(tx, ownerId, 'gear');
}
