import { MODERATION_RETENTION_DAYS } from '@kitwarden/contract/limits';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { revokeSessions } from '../auth/sessions';
import { sessions, signInCodes } from '../auth/tables';
import type { UserContext } from '../context';
import { runIdempotently, type Transaction } from '../db/transaction';
import { eraseFiles } from '../files/erase-files';
import { files } from '../files/tables';
import { historyEvents, items } from '../items/tables';
import { retainedSuspensions } from '../moderation/tables';
import { rateLimits } from '../rate-limits/tables';
import { publishThreadChanges, hasParticipant } from '../threads/participants';
import { blocks, threads } from '../threads/tables';
import { addTime } from '../time';
import { type UserRow, users } from './tables';

/** Foreign keys erase or anonymise whatever is not handled here. */
export function deleteAccount(context: UserContext): Promise<void> {
  const { user } = context;
  return runIdempotently(context, async tx => {
    const { db } = tx;
    const ownItemIds = db
      .select({ id: items.id })
      .from(items)
      .where(eq(items.ownerId, user.id));
    await eraseFiles(tx, inArray(files.itemId, ownItemIds));
    await db
      .update(historyEvents)
      .set({ actorAlias: null, actorId: null })
      .where(eq(historyEvents.actorId, user.id));
    await leaveThreads(tx, user.id);
    await retainSanctions(tx, user);
    await revokeSessions(tx, eq(sessions.userId, user.id));
    await db
      .delete(signInCodes)
      .where(eq(signInCodes.emailHash, user.emailHash));
    await db
      .delete(rateLimits)
      .where(inArray(rateLimits.subject, [user.id, user.emailHash]));
    await db.delete(users).where(eq(users.id, user.id));
  });
}

async function leaveThreads(tx: Transaction, userId: string): Promise<void> {
  const hasNoCounterpart = or(
    isNull(threads.ownerId),
    isNull(threads.checkerId),
  );
  await tx.db
    .delete(threads)
    .where(and(hasParticipant(userId), hasNoCounterpart));
  await publishThreadChanges(tx, hasParticipant(userId));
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
