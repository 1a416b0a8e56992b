import { pickChangedFields } from '@kitwarden/contract/changed-fields';
import {
  completeItemSchema,
  ITEM_DEFAULTS,
  type ItemFieldName,
  type ItemFields,
} from '@kitwarden/contract/item-fields';
import type { Item } from '@kitwarden/contract/items';
import { isFlaggedStatus } from '@kitwarden/contract/status';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { UserContext } from '../context';
import { insertRows } from '../db/insert-rows';
import { runIdempotently, type Transaction } from '../db/transaction';
import { publishFlags } from '../flags/publish-flags';
import { flags } from '../flags/tables';
import { ApiError, parseInput } from '../http/api-error';
import { recordGearChange } from '../sync/record-change';
import type { Timestamp } from '../time';
import { type Actor, recordHistory } from './history';
import {
  assertEditable,
  findOwnedItems,
  findRemoval,
  type OwnedItem,
} from './item-access';
import { loadItems } from './load-items';
import { items } from './tables';

export async function saveItem(
  context: UserContext,
  itemId: string,
  changes: Partial<ItemFields>,
): Promise<Item> {
  const { db, user } = context;
  await runIdempotently(context, async tx => {
    const [item] = await findOwnedItems(tx.db, user.id, [itemId]);
    if (item) {
      await updateItem(tx, user, item, changes);
    } else {
      await assertUnusedId(tx, user.id, itemId);
      const fields = parseInput(completeItemSchema, {
        ...ITEM_DEFAULTS,
        ...changes,
      });
      await createItems(tx, user, [{ ...fields, id: itemId }]);
    }
  });

  const [savedItem] = await loadItems(db, user.id, [itemId]);
  if (!savedItem) {
    throw new ApiError((await findRemoval(db, user.id, itemId)) ?? 'notFound');
  }
  return savedItem;
}

export async function createItems(
  tx: Transaction,
  owner: Actor,
  newItems: (ItemFields & { id: string })[],
): Promise<void> {
  const { db, now } = tx;
  const rows = newItems.map(item => ({
    ...item,
    ownerId: owner.id,
    serialRecords: mergeSerialRecords([], item.serials, now),
    createdAt: now,
    updatedAt: now,
  }));
  const itemIds = newItems.map(item => item.id);
  await insertRows(db, items, rows);
  await recordHistory(tx, owner, itemIds, { kind: 'created' });
  await recordGearChange(tx, owner.id, itemIds);
}

/** A late edit from an offline device must not bring a removed item back. */
async function assertUnusedId(
  { db }: Transaction,
  ownerId: string,
  itemId: string,
): Promise<void> {
  const removal = await findRemoval(db, ownerId, itemId);
  if (removal || (await db.$count(items, eq(items.id, itemId))) > 0) {
    throw new ApiError(removal ?? 'notFound');
  }
}

async function updateItem(
  tx: Transaction,
  owner: Actor,
  item: OwnedItem,
  sentFields: Partial<ItemFields>,
): Promise<void> {
  assertEditable(item);
  const changes = pickChangedFields(item, sentFields);
  const changedFields = Object.keys(changes) as ItemFieldName[];
  if (changedFields.length === 0) {
    return;
  }

  const { serials } = parseInput(completeItemSchema, { ...item, ...changes });
  await tx.db
    .update(items)
    .set({
      ...changes,
      serialRecords: mergeSerialRecords(item.serialRecords, serials, tx.now),
      updatedAt: tx.now,
    })
    .where(eq(items.id, item.id));
  await recordHistory(tx, owner, [item.id], {
    kind: 'edited',
    changedFields,
    details: { previousValues: pick(item, changedFields) },
  });
  if (isFlaggedStatus(item.status)) {
    await publishFlags(tx, eq(flags.itemId, item.id));
  }
  await recordGearChange(tx, owner.id, [item.id]);
}

function mergeSerialRecords(
  records: Item['serialRecords'],
  serials: string[],
  now: Timestamp,
): Item['serialRecords'] {
  return serials.map(
    serial =>
      records.find(record => record.serial === serial) ?? {
        serial,
        recordedAt: now,
      },
  );
}
