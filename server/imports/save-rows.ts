import { randomUUID } from 'node:crypto';
import { generateOwnNumber } from '@kitwarden/contract/codes';
import type { Transaction } from '../db/transaction';
import type { Actor } from '../items/history';
import { createItems } from '../items/save-item';
import { applyKitChanges, listKits } from '../kits/kits';
import { getKitKey, type PlannedRow } from './plan-import';

export async function saveRows(
  tx: Transaction,
  owner: Actor,
  rows: PlannedRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const newItems = rows.map(({ item, itemId, needsOwnNumber }) => ({
    ...item,
    id: itemId,
    serials: needsOwnNumber ? [generateOwnNumber()] : item.serials,
  }));
  await createItems(tx, owner, newItems);
  await saveKitMembers(tx, owner.id, rows);
}

/** Adds each row's item to the kits that it names, and creates the missing ones. */
async function saveKitMembers(
  tx: Transaction,
  ownerId: string,
  rows: PlannedRow[],
): Promise<void> {
  const changesByKey = new Map<
    string,
    { name: string; addItemIds: string[] }
  >();
  for (const { itemId, kitNames } of rows) {
    for (const name of kitNames) {
      const key = getKitKey(name);
      const changes = changesByKey.get(key) ?? { name, addItemIds: [] };
      changes.addItemIds.push(itemId);
      changesByKey.set(key, changes);
    }
  }

  const kits = await listKits(tx.db, ownerId);
  for (const [key, { name, addItemIds }] of changesByKey) {
    const kit = kits.find(candidate => getKitKey(candidate.name) === key) ?? {
      id: randomUUID(),
      name,
    };
    await applyKitChanges(tx, ownerId, kit.id, { name: kit.name, addItemIds });
  }
}
