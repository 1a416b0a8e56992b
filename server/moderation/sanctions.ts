import { eq, inArray, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { endFlags } from '../flags/end-flags';
import { requireFlagOwnerId } from '../flags/flag-owner';
import { flags, incidents } from '../flags/tables';
import { requireFound } from '../http/api-error';
import { findOwnedItems } from '../items/item-access';
import { createItemNotice } from '../notices/create-notice';
import { recordGearChange } from '../sync/record-change';
import { closeTransfers } from '../transfers/offer-transfer';
import { transfers } from '../transfers/tables';

async function takeDownFlags(
  tx: Transaction,
  ownerId: string,
  condition: SQL,
): Promise<void> {
  const itemIds = await endFlags(tx, condition);
  await createItemNotice(
    tx,
    ownerId,
    'flagTakenDown',
    await findOwnedItems(tx.db, ownerId, itemIds),
  );
  await recordGearChange(tx, ownerId, itemIds);
}

export async function takeDownFlag(
  context: ServerContext,
  flagId: string,
): Promise<void> {
  const ownerId = await requireFlagOwnerId(context.db, flagId);
  await runTransaction(context, [ownerId], tx =>
    takeDownFlags(tx, ownerId, eq(flags.id, flagId)),
  );
}

async function setSuspended(
  { db }: Transaction,
  userId: string,
  suspended: boolean,
): Promise<void> {
  const [user] = await db
    .update(users)
    .set({ suspended })
    .where(eq(users.id, userId))
    .returning({ id: users.id });
  requireFound(user);
}

/** Also takes down the user's flags and cancels their transfers. */
export function suspendUser(
  context: ServerContext,
  userId: string,
): Promise<void> {
  return runTransaction(context, [userId], async tx => {
    await setSuspended(tx, userId, true);
    const incidentIds = tx.db
      .select({ id: incidents.id })
      .from(incidents)
      .where(eq(incidents.ownerId, userId));
    await takeDownFlags(tx, userId, inArray(flags.incidentId, incidentIds));
    await recordGearChange(
      tx,
      userId,
      await closeTransfers(tx, 'cancelled', eq(transfers.fromId, userId)),
    );
  });
}

export function reinstateUser(
  context: ServerContext,
  userId: string,
): Promise<void> {
  return runTransaction(context, [userId], tx =>
    setSuspended(tx, userId, false),
  );
}
