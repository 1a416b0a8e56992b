import { pickChangedFields } from '@kitwarden/contract/changed-fields';
import type { HistoryDetails, HistoryEvent } from '@kitwarden/contract/history';
import { and, desc, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { UserRow } from '../accounts/tables';
import type { UserContext } from '../context';
import { insertRows } from '../db/insert-rows';
import { isAfterCursor, PAGE_QUERY_LIMIT, splitPage } from '../db/pagination';
import type { Transaction } from '../db/transaction';
import { requireItem } from './item-access';
import { historyEvents } from './tables';

export type Actor = Pick<UserRow, 'id' | 'alias'>;

type NewEvent = Pick<
  typeof historyEvents.$inferInsert,
  'kind' | 'changedFields' | 'details'
>;

/** Appends the same event to each item's history. */
export function recordHistory(
  tx: Transaction,
  actor: Actor,
  itemIds: string[],
  event: NewEvent,
): Promise<void> {
  const row = {
    ...event,
    at: tx.now,
    actorId: actor.id,
    actorAlias: actor.alias,
  };
  return insertRows(
    tx.db,
    historyEvents,
    itemIds.map(itemId => ({ ...row, itemId })),
  );
}

/** Records the values that `changes` replace in a loan, service entry or document, if any. */
export async function recordEntryEdit<
  Fields extends NonNullable<HistoryDetails['previousValues']>,
>(
  tx: Transaction,
  actor: Actor,
  stored: NoInfer<Fields> & { itemId: string },
  changes: Partial<Fields>,
): Promise<void> {
  const changedNames = Object.keys(
    pickChangedFields(stored, changes),
  ) as (keyof Fields)[];
  if (changedNames.length > 0) {
    await recordHistory(tx, actor, [stored.itemId], {
      kind: 'edited',
      details: {
        previousValues: pick(stored, changedNames) as Partial<Fields>,
      },
    });
  }
}

export async function listHistory(
  { db, user }: UserContext,
  itemId: string,
  cursor: string | undefined,
): Promise<{ events: HistoryEvent[]; nextCursor: string | null }> {
  await requireItem(db, user.id, itemId);
  const { rows, nextCursor } = splitPage(
    await db.query.historyEvents.findMany({
      columns: { itemId: false, actorId: false },
      where: and(
        eq(historyEvents.itemId, itemId),
        isAfterCursor(historyEvents.sequence, cursor),
      ),
      orderBy: desc(historyEvents.sequence),
      limit: PAGE_QUERY_LIMIT,
    }),
  );
  return { events: rows, nextCursor };
}
