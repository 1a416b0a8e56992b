import type { LiveTopic } from '@kitwarden/contract/live-events';
import { type UserRow, users } from '../accounts/tables';
import type { ServerContext, UserContext } from '../context';
import { ApiError } from '../http/api-error';
import { idempotencyKeys } from '../sync/tables';
import type { Timestamp } from '../time';
import { isAnyOf } from './columns';
import type { Queryable } from './connection';

type CommitCallback = (context: ServerContext) => void | Promise<void>;

export interface Transaction {
  db: Queryable;
  /** Read after the locks were taken, so it increases in commit order. */
  now: Timestamp;
  /** Those of the requested users who still exist, as read under the lock. */
  lockedUsers: UserRow[];
  runAfterCommit(callback: CommitCallback): void;
}

/**
 * Every write starts by locking the users whom it concerns, in id order. Writes
 * to one user's data therefore run one at a time, and cannot deadlock.
 */
export async function runTransaction<Result>(
  context: ServerContext,
  userIds: string[],
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const commitCallbacks: CommitCallback[] = [];
  const result = await context.db.transaction(async db => {
    const lockedUsers = await db
      .select()
      .from(users)
      .where(isAnyOf(users.id, userIds))
      .orderBy(users.id)
      .for('no key update');
    return work({
      db,
      now: context.clock.getNow(),
      lockedUsers,
      runAfterCommit: callback => commitCallbacks.push(callback),
    });
  });
  for (const callback of commitCallbacks) {
    try {
      await callback(context);
    } catch (error) {
      // The write is committed, so the caller must still be told that it succeeded.
      context.logger.warn({ error }, 'commit callback failed');
    }
  }
  return result;
}

/**
 * Runs a signed-in user's write, unless its Idempotency-Key has been used. The
 * key is recorded in the same transaction, so a failed write can be retried.
 * `lockedUser` is current, whereas `context.user` was read before the lock.
 */
export function runIdempotently(
  context: UserContext,
  work: (tx: Transaction, lockedUser: UserRow) => Promise<void>,
  otherUserIds: string[] = [],
): Promise<void> {
  const { user, idempotencyKey } = context;
  return runTransaction(context, [user.id, ...otherUserIds], async tx => {
    const lockedUser = tx.lockedUsers.find(({ id }) => id === user.id);
    if (!lockedUser) {
      throw new ApiError('unauthorized');
    }
    if (idempotencyKey !== null) {
      const { rowCount } = await tx.db
        .insert(idempotencyKeys)
        .values({ userId: user.id, key: idempotencyKey })
        .onConflictDoNothing();
      if (rowCount === 0) {
        return;
      }
    }
    await work(tx, lockedUser);
  });
}

export function publishAfterCommit(
  tx: Transaction,
  userId: string,
  topic: LiveTopic,
): void {
  tx.runAfterCommit(({ live }) => live.publishChange(userId, topic));
}
