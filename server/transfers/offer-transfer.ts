import { generateTransferCode } from '@kitwarden/contract/codes';
import { TRANSFER_LIFETIME_HOURS } from '@kitwarden/contract/limits';
import { getTransferError } from '@kitwarden/contract/status';
import type { Transfer } from '@kitwarden/contract/transfers';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { assertNotSuspended } from '../accounts/profile';
import type { ServerContext, UserContext } from '../context';
import {
  runIdempotently,
  runTransaction,
  type Transaction,
} from '../db/transaction';
import { ApiError } from '../http/api-error';
import { requireItem } from '../items/item-access';
import { loadItems } from '../items/load-items';
import { recordGearChange } from '../sync/record-change';
import { addTime } from '../time';
import { type TransferRow, transfers } from './tables';

export async function createTransfer(
  context: UserContext,
  itemId: string,
  keepPrivate: boolean,
): Promise<Transfer> {
  await runIdempotently(context, async (tx, user) => {
    assertNotSuspended(user);
    const item = await requireItem(tx.db, user.id, itemId);
    const errorCode = getTransferError(item);
    if (errorCode) {
      throw new ApiError(errorCode);
    }
    const expiresAt = addTime(tx.now, TRANSFER_LIFETIME_HOURS, 'hour');
    await insertWithUnusedCode(tx, {
      itemId,
      fromId: user.id,
      serials: item.serials,
      keepPrivate,
      expiresAt,
    });
    await recordGearChange(tx, user.id, [itemId]);
  });

  const [item] = await loadItems(context.db, context.user.id, [itemId]);
  if (!item?.transfer) {
    throw new ApiError('transferClosed');
  }
  return item.transfer;
}

async function insertWithUnusedCode(
  tx: Transaction,
  transfer: Omit<typeof transfers.$inferInsert, 'code'>,
): Promise<void> {
  const { rowCount } = await tx.db
    .insert(transfers)
    .values({ ...transfer, code: generateTransferCode() })
    .onConflictDoNothing({ target: transfers.code });
  if (rowCount === 0) {
    await insertWithUnusedCode(tx, transfer);
  }
}

/**
 * The only way out of the `open` state, so each transfer has exactly one
 * outcome. Returns the item ids of the transfers that were still open.
 */
export async function closeTransfers(
  tx: Transaction,
  state: Exclude<TransferRow['state'], 'open'>,
  ...conditions: [SQL, ...SQL[]]
): Promise<string[]> {
  const closed = await tx.db
    .update(transfers)
    .set({ state })
    .where(and(eq(transfers.state, 'open'), ...conditions))
    .returning({ itemId: transfers.itemId });
  return closed.flatMap(transfer => transfer.itemId ?? []);
}

export function cancelTransfer(
  context: UserContext,
  itemId: string,
): Promise<void> {
  const ownerId = context.user.id;
  return runIdempotently(context, async tx => {
    await requireItem(tx.db, ownerId, itemId);
    const itemIds = await closeTransfers(
      tx,
      'cancelled',
      eq(transfers.itemId, itemId),
    );
    if (itemIds.length === 0) {
      throw new ApiError('transferClosed');
    }
    await recordGearChange(tx, ownerId, itemIds);
  });
}

export async function expireTransfers(context: ServerContext): Promise<void> {
  const isPastExpiry = lte(transfers.expiresAt, context.clock.getNow());
  const senders = await context.db
    .selectDistinct({ id: transfers.fromId })
    .from(transfers)
    .where(and(eq(transfers.state, 'open'), isPastExpiry));
  for (const sender of senders) {
    await runTransaction(context, [sender.id], async tx => {
      const itemIds = await closeTransfers(
        tx,
        'expired',
        eq(transfers.fromId, sender.id),
        isPastExpiry,
      );
      await recordGearChange(tx, sender.id, itemIds);
    });
  }
}
