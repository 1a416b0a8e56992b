import type { TransferPreview } from '@kitwarden/contract/transfers';
import { eq, gt } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { assertNotSuspended } from '../accounts/profile';
import { users } from '../accounts/tables';
import type { UserContext } from '../context';
import { runIdempotently, type Transaction } from '../db/transaction';
import { ApiError, requireFound } from '../http/api-error';
import type { Actor } from '../items/history';
import { type OwnedItem, requireItem } from '../items/item-access';
import { loadItems } from '../items/load-items';
import { createItemNotice, createNotice } from '../notices/create-notice';
import { limitWrongGuesses } from '../rate-limits/rate-limiter';
import { recordGearChange } from '../sync/record-change';
import { changeOwner } from './change-owner';
import { closeTransfers } from './offer-transfer';
import { type TransferRow, transfers } from './tables';

interface Offer {
  transfer: TransferRow;
  itemId: string;
  sender: Actor;
}

/** Finds a transfer in any state, so that a repeated request can still succeed. */
async function requireOffer(
  context: UserContext,
  code: string,
): Promise<Offer> {
  const { user } = context;
  assertNotSuspended(user);
  const row = await limitWrongGuesses(
    context,
    'wrongTransferCodes',
    user.id,
    async db => {
      const [found] = await db
        .select({
          transfer: transfers,
          sender: { id: users.id, alias: users.alias },
        })
        .from(transfers)
        .innerJoin(users, eq(users.id, transfers.fromId))
        .where(eq(transfers.code, code));
      return found ?? null;
    },
  );
  if (!row?.transfer.itemId) {
    throw new ApiError('invalidTransferCode', { field: 'code' });
  }
  if (row.sender.id === user.id) {
    throw new ApiError('ownTransfer', { field: 'code' });
  }
  return { ...row, itemId: row.transfer.itemId };
}

async function answerOffer(
  tx: Transaction,
  { transfer, itemId, sender }: Offer,
  state: 'accepted' | 'declined',
): Promise<OwnedItem> {
  const itemIds = await closeTransfers(
    tx,
    state,
    eq(transfers.id, transfer.id),
    gt(transfers.expiresAt, tx.now),
  );
  if (itemIds.length === 0) {
    throw new ApiError('invalidTransferCode', { field: 'code' });
  }
  return requireItem(tx.db, sender.id, itemId);
}

export async function previewTransfer(
  context: UserContext,
  code: string,
): Promise<TransferPreview> {
  const { transfer, itemId, sender } = await requireOffer(context, code);
  if (
    transfer.state !== 'open' ||
    transfer.expiresAt <= context.clock.getNow()
  ) {
    throw new ApiError('invalidTransferCode', { field: 'code' });
  }
  const [loadedItem] = await loadItems(context.db, sender.id, [itemId]);
  const item = requireFound(loadedItem);
  return {
    item: pick(item, ['name', 'category', 'manufacturer', 'model', 'serials']),
    fromAlias: sender.alias,
    expiresAt: transfer.expiresAt,
    keepPrivate: transfer.keepPrivate,
    photoCount: item.photoKeys.length,
    documentCount: transfer.keepPrivate ? 0 : item.documents.length,
    serviceCount: item.services.length,
  };
}

export async function acceptTransfer(
  context: UserContext,
  code: string,
): Promise<{ itemId: string }> {
  const offer = await requireOffer(context, code);
  const { transfer, itemId, sender } = offer;
  const recipientId = context.user.id;
  async function acceptOffer(tx: Transaction): Promise<void> {
    const item = await answerOffer(tx, offer, 'accepted');
    await tx.db
      .update(transfers)
      .set({ toId: recipientId })
      .where(eq(transfers.id, transfer.id));
    await changeOwner(tx, {
      item,
      sender,
      recipientId,
      keepPrivate: transfer.keepPrivate,
    });
    await createNotice(tx, {
      userId: sender.id,
      kind: 'transferAccepted',
      itemName: item.name,
    });
  }
  await runIdempotently(context, acceptOffer, [sender.id]);
  return { itemId };
}

export async function declineTransfer(
  context: UserContext,
  code: string,
): Promise<void> {
  const offer = await requireOffer(context, code);
  const senderId = offer.sender.id;
  async function declineOffer(tx: Transaction): Promise<void> {
    const item = await answerOffer(tx, offer, 'declined');
    await recordGearChange(tx, senderId, [item.id]);
    await createItemNotice(tx, senderId, 'transferDeclined', [item]);
  }
  await runIdempotently(context, declineOffer, [senderId]);
}
