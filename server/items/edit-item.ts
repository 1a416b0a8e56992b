import type { UserContext } from '../context';
import { runIdempotently, type Transaction } from '../db/transaction';
import { recordGearChange } from '../sync/record-change';
import { assertEditable, requireItem } from './item-access';

/** Runs `edit` once, if the user may edit the item, and syncs the result to their devices. */
export function editItem(
  context: UserContext,
  itemId: string,
  edit: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const ownerId = context.user.id;
  return runIdempotently(context, async tx => {
    assertEditable(await requireItem(tx.db, ownerId, itemId));
    await edit(tx);
    await recordGearChange(tx, ownerId, [itemId]);
  });
}
