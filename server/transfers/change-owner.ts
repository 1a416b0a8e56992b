import { randomUUID } from 'node:crypto';
import { eq, and } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { insertRows } from '../db/insert-rows';
import type { Transaction } from '../db/transaction';
import { files } from '../files/tables';
import { flags } from '../flags/tables';
import { type Actor, recordHistory } from '../items/history';
import type { OwnedItem } from '../items/item-access';
import { historyEvents, items, loans, serviceEntries } from '../items/tables';
import { kitMembers } from '../kits/tables';
import { notices } from '../notices/tables';
import { recordGearChange } from '../sync/record-change';

interface OwnerChange {
  item: OwnedItem;
  sender: Actor;
  recipientId: string;
  keepPrivate: boolean;
}

export async function changeOwner(
  tx: Transaction,
  { item, sender, recipientId, keepPrivate }: OwnerChange,
): Promise<void> {
  await recordHistory(tx, sender, [item.id], { kind: 'transferred' });
  if (keepPrivate) {
    await createArchivedCopy(tx, item);
    await clearPurchaseDetails(tx, item.id);
  }
  await detachSenderData(tx, item.id);
  await tx.db
    .update(items)
    .set({ ownerId: recipientId, remindedWarrantyEnd: null, updatedAt: tx.now })
    .where(eq(items.id, item.id));
  await recordGearChange(tx, sender.id, [item.id], 'itemTransferred');
  await recordGearChange(tx, recipientId, [item.id]);
}

/** The sender's own record of the item. Its documents and loans move into it. */
async function createArchivedCopy(
  tx: Transaction,
  item: OwnedItem,
): Promise<void> {
  const { db } = tx;
  const itemId = randomUUID();
  await db.insert(items).values({
    ...omit(item, ['status']),
    id: itemId,
    archived: true,
    updatedAt: tx.now,
  });
  await db
    .update(files)
    .set({ itemId })
    .where(and(eq(files.itemId, item.id), eq(files.kind, 'document')));
  await db.update(loans).set({ itemId }).where(eq(loans.itemId, item.id));

  const services = await db
    .select()
    .from(serviceEntries)
    .where(eq(serviceEntries.itemId, item.id));
  await insertRows(
    db,
    serviceEntries,
    services.map(service => ({ ...service, itemId })),
  );
  const events = await db
    .select()
    .from(historyEvents)
    .where(eq(historyEvents.itemId, item.id));
  await insertRows(
    db,
    historyEvents,
    events.map(event => ({ ...event, id: randomUUID(), itemId })),
  );
  await recordGearChange(tx, item.ownerId, [itemId]);
}

/** What "keep purchase and documents private" withholds, apart from the documents. */
async function clearPurchaseDetails(
  { db }: Transaction,
  itemId: string,
): Promise<void> {
  await db
    .update(items)
    .set({
      purchaseDate: null,
      price: null,
      currency: null,
      seller: null,
      notes: null,
      warrantyNotes: null,
    })
    .where(eq(items.id, itemId));
  await db
    .update(serviceEntries)
    .set({ cost: null, currency: null, documentIds: [] })
    .where(eq(serviceEntries.itemId, itemId));
}

/** What never reaches a new owner. */
async function detachSenderData(
  { db }: Transaction,
  itemId: string,
): Promise<void> {
  await db
    .update(historyEvents)
    .set({ details: null })
    .where(eq(historyEvents.itemId, itemId));
  await db.delete(loans).where(eq(loans.itemId, itemId));
  await db.delete(kitMembers).where(eq(kitMembers.itemId, itemId));
  await db.update(flags).set({ itemId: null }).where(eq(flags.itemId, itemId));
  await db.delete(notices).where(eq(notices.itemId, itemId));
}
