import { randomUUID } from 'node:crypto';
import type { Message, Thread } from '@kitwarden/contract/threads';
import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { assertNotSuspended } from '../accounts/profile';
import type { UserRow } from '../accounts/tables';
import type { UserContext } from '../context';
import type { Queryable } from '../db/connection';
import {
  publishAfterCommit,
  runIdempotently,
  type Transaction,
} from '../db/transaction';
import { requireFlagOwnerId } from '../flags/flag-owner';
import { flags } from '../flags/tables';
import { ApiError, requireFound } from '../http/api-error';
import { createNotice } from '../notices/create-notice';
import { enforceRateLimit } from '../rate-limits/rate-limiter';
import { isBlocked } from './blocks';
import {
  getParticipation,
  type Participation,
  requireParticipation,
  UNREAD_COLUMNS,
} from './participants';
import { findThreads, toMessage } from './read-threads';
import { messages, threads } from './tables';

/** A thread is created with its first message, so nobody learns an alias without writing. */
export async function openThread(
  context: UserContext,
  flagId: string,
  text: string,
): Promise<Thread> {
  const { db, user } = context;
  const ownerId = await requireFlagOwnerId(db, flagId);
  if (ownerId === user.id) {
    throw new ApiError('ownFlag');
  }

  const isCheckersThread = and(
    eq(threads.flagId, flagId),
    eq(threads.checkerId, user.id),
  );
  async function writeFirstMessage(
    tx: Transaction,
    sender: UserRow,
  ): Promise<void> {
    if (!tx.lockedUsers.some(({ id }) => id === ownerId)) {
      throw new ApiError('notFound');
    }
    await tx.db
      .insert(threads)
      .values({ flagId, ownerId, checkerId: user.id })
      .onConflictDoNothing();
    const [thread] = await tx.db.select().from(threads).where(isCheckersThread);
    await appendMessage(
      tx,
      sender,
      getParticipation(requireFound(thread), user.id),
      { text, requestKey: randomUUID() },
    );
  }
  await runIdempotently(context, writeFirstMessage, [ownerId]);

  const page = await findThreads(context, isCheckersThread);
  return requireFound(page.threads[0]);
}

export async function sendMessage(
  context: UserContext,
  threadId: string,
  text: string,
): Promise<Message> {
  const { db, user } = context;
  const { role, counterpartId } = await requireParticipation(
    db,
    user.id,
    threadId,
  );
  const requestKey = context.idempotencyKey ?? randomUUID();
  async function writeMessage(tx: Transaction, sender: UserRow): Promise<void> {
    // Read again, now that both participants are locked.
    const participation = await requireParticipation(tx.db, user.id, threadId);
    await appendMessage(tx, sender, participation, { text, requestKey });
  }
  await runIdempotently(context, writeMessage, compact([counterpartId]));

  const [message] = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        eq(messages.senderRole, role),
        eq(messages.requestKey, requestKey),
      ),
    );
  return toMessage(requireFound(message), role);
}

async function appendMessage(
  tx: Transaction,
  sender: UserRow,
  participation: Participation,
  content: { text: string; requestKey: string },
): Promise<void> {
  const { db, now } = tx;
  const { thread, role, counterpartRole } = participation;
  const recipientId = await requireRecipientId(db, sender, participation);
  await enforceRateLimit(db, 'messages', sender.id, now);

  const [message] = await db
    .insert(messages)
    .values({ ...content, threadId: thread.id, senderRole: role, sentAt: now })
    .returning({ sequence: messages.sequence });
  const unreadColumn = UNREAD_COLUMNS[counterpartRole];
  await db
    .update(threads)
    .set({
      lastMessageSequence: requireFound(message).sequence,
      [unreadColumn]: thread[unreadColumn] + 1,
    })
    .where(eq(threads.id, thread.id));

  await createNotice(tx, {
    userId: recipientId,
    kind: 'message',
    threadId: thread.id,
    senderId: sender.id,
  });
  publishAfterCommit(tx, sender.id, 'threads');
  publishAfterCommit(tx, recipientId, 'threads');
}

/** Throws the reason why `sender` cannot write in this thread. */
async function requireRecipientId(
  db: Queryable,
  sender: UserRow,
  { thread, role, counterpartId }: Participation,
): Promise<string> {
  assertNotSuspended(sender);
  if (sender.alias === null) {
    throw new ApiError('aliasRequired');
  }
  const hasActiveFlag =
    thread.flagId !== null &&
    (await db.$count(
      flags,
      and(eq(flags.id, thread.flagId), eq(flags.active, true)),
    )) > 0;
  if (!hasActiveFlag || counterpartId === null) {
    throw new ApiError('threadReadOnly');
  }
  if (role === 'checker' && (await isBlocked(db, counterpartId, sender))) {
    throw new ApiError('blocked');
  }
  return counterpartId;
}
