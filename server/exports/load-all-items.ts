import type { Item } from '@kitwarden/contract/items';
import { chunk } from 'es-toolkit';
import type { UserRow } from '../accounts/tables';
import type { Queryable } from '../db/connection';
import { isOwnedBy } from '../items/item-access';
import { loadItems } from '../items/load-items';
import { items } from '../items/tables';

// Other requests get their turn between two queries.
const ITEMS_PER_QUERY = 200;

/** Sorted by name. Includes archived items, but not deleted ones. */
export async function loadAllItems(
  db: Queryable,
  owner: UserRow,
): Promise<Item[]> {
  const rows = await db
    .select({ id: items.id })
    .from(items)
    .where(isOwnedBy(owner.id));
  const itemIds = rows.map(row => row.id);
  const allItems: Item[] = [];
  for (const batch of chunk(itemIds, ITEMS_PER_QUERY)) {
    allItems.push(...(await loadItems(db, owner.id, batch)));
  }
  const collator = new Intl.Collator(owner.language, { numeric: true });
  return allItems.sort((left, right) =>
    collator.compare(left.name, right.name),
  );
}
