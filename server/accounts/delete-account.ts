import { MODERATION_RETENTION_DAYS } from '@kitwarden/contract/limits';
import { and, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { revokeSessions } from '../auth/sessions';
import { sessions, signInCodes } from '../auth/tables';
import type { UserContext } from '../context';
import type { Queryable } from '../db/connection';
import { runIdempotently, type Transaction } from '../db/transaction';
import { eraseFiles } from '../files/erase-files';
import { files } from '../files/tables';
import { historyEvents, items } from '../items/tables';
import { reports, retainedSuspensions } from '../moderation/tables';
import { rateLimits } from '../rate-limits/tables';
import { recordGearChange } from '../sync/record-change';
import { hasParticipant, publishThreadChanges } from '../threads/participants';
import { blocks, threads } from '../threads/tables';
import { addTime } from '../time';
import { transfers } from '../transfers/tables';
import { type UserRow, users } from './tables';

const TWO_USER_TABLES = [
  [threads, threads.ownerId, threads.checkerId],
  [transfers, transfers.fromId, transfers.toId],
  [reports, reports.reporterId, reports.accusedId],
] as const;

/** Foreign keys erase or anonymise whatever is not handled here. */
export async function deleteAccount(context: UserContext): Promise<void> {
  const relatedUserIds = await findRelatedUserIds(context.db, context.user.id);
  await runIdempotently(context, eraseUser, relatedUserIds);
}

/** The users who share a row with `userId`. The deletion changes those rows, so it locks them too. */
async function findRelatedUserIds(
  db: Queryable,
  userId: string,
): Promise<string[]> {
  const userIds = (await findLaterOwners(db, userId)).map(owner => owner.id);
  for (const [table, firstId, secondId] of TWO_USER_TABLES) {
    const rows = await db
      .selectDistinct({ firstId, secondId })
      .from(table)
      .where(or(eq(firstId, userId), eq(secondId, userId)));
    userIds.push(...compact(rows.flatMap(row => [row.firstId, row.secondId])));
  }
  return userIds;
}

async function eraseUser(tx: Transaction, user: UserRow): Promise<void> {
  const { db } = tx;
  const ownItemIds = db
    .select({ id: items.id })
    .from(items)
    .where(eq(items.ownerId, user.id));
  await eraseFiles(tx, inArray(files.itemId, ownItemIds));
  await anonymizeHistory(tx, user.id);
  await publishThreadChanges(tx, hasParticipant(user.id));
  await retainSanctions(tx, user);
  await revokeSessions(tx, eq(sessions.userId, user.id));
  // The report stays against the accused, without the reporter's own words.
  await db
    .update(reports)
    .set({ reason: '' })
    .where(eq(reports.reporterId, user.id));
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, user.emailHash));
  await db
    .delete(rateLimits)
    .where(inArray(rateLimits.subject, [user.id, user.emailHash]));
  await db.delete(users).where(eq(users.id, user.id));
  // Nobody can read a thread whose participants are both deleted.
  await db
    .delete(threads)
    .where(and(isNull(threads.ownerId), isNull(threads.checkerId)));
}

/** The users who now own items that `userId` handed over, with those items. */
function findLaterOwners(
  db: Queryable,
  userId: string,
): Promise<{ id: string; itemIds: string[] }[]> {
  return db
    .select({
      id: items.ownerId,
      itemIds: sql<string[]>`array_agg(distinct ${items.id})`,
    })
    .from(historyEvents)
    .innerJoin(items, eq(items.id, historyEvents.itemId))
    .where(
      and(
        eq(historyEvents.actorId, userId),
        ne(items.ownerId, userId),
        isNull(items.deletedAt),
      ),
    )
    .groupBy(items.ownerId);
}

/** Later owners' devices hold the alias too, so they must fetch those items again. */
async function anonymizeHistory(
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const owner of await findLaterOwners(tx.db, userId)) {
    await recordGearChange(tx, owner.id, owner.itemIds);
  }
  await tx.db
    .update(historyEvents)
    .set({ actorAlias: null, actorId: null })
    .where(eq(historyEvents.actorId, userId));
}

/** Signing up again with the same address must not lift a block or a suspension. */
async function retainSanctions(
  tx: Transaction,
  { emailHash, suspended }: UserRow,
): Promise<void> {
  const expiresAt = addTime(tx.now, MODERATION_RETENTION_DAYS, 'day');
  await tx.db
    .update(blocks)
    .set({ expiresAt })
    .where(eq(blocks.emailHash, emailHash));
  if (suspended) {
    await tx.db
      .insert(retainedSuspensions)
      .values({ emailHash, expiresAt })
      .onConflictDoUpdate({
        target: retainedSuspensions.emailHash,
        set: { expiresAt },
      });
  }
}
