import type { FlagActivity } from '@kitwarden/contract/flags';
import { and, eq, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { ServerContext, UserContext } from '../context';
import { isInShortList } from '../db/columns';
import { cachePreparedQuery } from '../db/prepared-query';
import { runTransaction } from '../db/transaction';
import { requireFound } from '../http/api-error';
import { findOwnedItems, isOwnedBy } from '../items/item-access';
import { items } from '../items/tables';
import { createItemNotice } from '../notices/create-notice';
import { addTime, type Timestamp } from '../time';
import { flags, incidents } from './tables';

const getCountQuery = cachePreparedQuery(db =>
  db
    .update(flags)
    .set({
      checkCount: sql`${flags.checkCount} + 1`,
      lastCheckedAt: sql`${sql.placeholder('now')}`,
    })
    .from(incidents)
    .innerJoin(users, eq(users.id, incidents.ownerId))
    .where(
      and(
        isInShortList(flags.id, sql.placeholder('flagIds')),
        eq(incidents.id, flags.incidentId),
        ne(users.id, sql.placeholder('checkerId')),
      ),
    )
    .returning({
      itemId: flags.itemId,
      ownerId: users.id,
      lastCheckNoticeAt: users.lastCheckNoticeAt,
    })
    .prepare('count_flag_checks'),
);

/** Counts a check on other users' flags. The checker is not recorded. */
export async function recordFlagChecks(
  context: UserContext,
  flagIds: string[],
): Promise<void> {
  const now = context.clock.getNow();
  const oneDayAgo = addTime(now, -1, 'day');
  const checkedFlags = await getCountQuery(context.db).execute({
    flagIds,
    now,
    checkerId: context.user.id,
  });
  for (const { itemId, ownerId, lastCheckNoticeAt } of checkedFlags) {
    if (
      itemId !== null &&
      (lastCheckNoticeAt === null || lastCheckNoticeAt <= oneDayAgo)
    ) {
      await notifyOwner(context, ownerId, itemId, oneDayAgo);
    }
  }
}

function notifyOwner(
  context: ServerContext,
  ownerId: string,
  itemId: string,
  oneDayAgo: Timestamp,
): Promise<void> {
  return runTransaction(context, [ownerId], async tx => {
    // Tested again under the lock, because a concurrent check may have sent it.
    const { rowCount } = await tx.db
      .update(users)
      .set({ lastCheckNoticeAt: tx.now })
      .where(
        and(
          eq(users.id, ownerId),
          or(
            isNull(users.lastCheckNoticeAt),
            lte(users.lastCheckNoticeAt, oneDayAgo),
          ),
        ),
      );
    if (rowCount === 1) {
      await createItemNotice(
        tx,
        ownerId,
        'serialChecked',
        await findOwnedItems(tx.db, ownerId, [itemId]),
      );
    }
  });
}

export async function getFlagActivity(
  { db, user }: UserContext,
  itemId: string,
): Promise<FlagActivity> {
  const [activity] = await db
    .select({
      checkCount: flags.checkCount,
      lastCheckedAt: flags.lastCheckedAt,
    })
    .from(flags)
    .innerJoin(items, eq(items.id, flags.itemId))
    .where(
      and(eq(items.id, itemId), isOwnedBy(user.id), eq(flags.active, true)),
    );
  return requireFound(activity);
}
