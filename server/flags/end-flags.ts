import { and, eq, type SQL } from 'drizzle-orm';
import type { UserContext } from '../context';
import { isAnyOf } from '../db/columns';
import { runIdempotently, type Transaction } from '../db/transaction';
import { recordHistory } from '../items/history';
import { requireItems } from '../items/item-access';
import { closeOpenLoans } from '../items/loans';
import { recordGearChange } from '../sync/record-change';
import { publishThreadChanges } from '../threads/participants';
import { threads } from '../threads/tables';
import { flagIndex, flags } from './tables';

/**
 * Withdraws the matching active flags from the index, which makes their threads
 * read-only. Returns the ids of their items.
 */
export async function endFlags(
  tx: Transaction,
  condition: SQL,
): Promise<string[]> {
  const ended = await tx.db
    .update(flags)
    .set({ active: false })
    .where(and(condition, eq(flags.active, true)))
    .returning({ id: flags.id, itemId: flags.itemId });
  const flagIds = ended.map(flag => flag.id);
  await tx.db.delete(flagIndex).where(isAnyOf(flagIndex.flagId, flagIds));
  await publishThreadChanges(tx, isAnyOf(threads.flagId, flagIds));
  return ended.flatMap(flag => flag.itemId ?? []);
}

/** Items that are not flagged are left as they are. */
export function recoverItems(
  context: UserContext,
  itemIds: string[],
): Promise<void> {
  const { user } = context;
  return runIdempotently(context, async tx => {
    await requireItems(tx.db, user.id, itemIds);
    const recoveredIds = await endFlags(tx, isAnyOf(flags.itemId, itemIds));
    await closeOpenLoans(tx, user, recoveredIds);
    await recordHistory(tx, user, recoveredIds, { kind: 'recovered' });
    await recordGearChange(tx, user.id, recoveredIds);
  });
}
