import { and, eq, gt } from 'drizzle-orm';
import type { UserContext } from '../context';
import { publishAfterCommit, runIdempotently } from '../db/transaction';
import { requireFound } from '../http/api-error';
import { notices } from '../notices/tables';
import { requireParticipation, UNREAD_COLUMNS } from './participants';
import { messages, threads } from './tables';

/** Takes a message id, so that one which arrived after it stays unread. */
export function markThreadRead(
  context: UserContext,
  threadId: string,
  messageId: string,
): Promise<void> {
  const userId = context.user.id;
  return runIdempotently(context, async tx => {
    const { db } = tx;
    const { thread, role, counterpartRole } = await requireParticipation(
      db,
      userId,
      threadId,
    );
    const isInThread = eq(messages.threadId, threadId);
    const [message] = await db
      .select({ sequence: messages.sequence })
      .from(messages)
      .where(and(isInThread, eq(messages.id, messageId)));
    const laterMessageCount = await db.$count(
      messages,
      and(
        isInThread,
        eq(messages.senderRole, counterpartRole),
        gt(messages.sequence, requireFound(message).sequence),
      ),
    );

    const unreadColumn = UNREAD_COLUMNS[role];
    const unreadCount = Math.min(thread[unreadColumn], laterMessageCount);
    await db
      .update(threads)
      .set({ [unreadColumn]: unreadCount })
      .where(eq(threads.id, threadId));
    if (unreadCount === 0) {
      // Cancels a pending e-mail, and allows one for the next message.
      await db
        .delete(notices)
        .where(and(eq(notices.userId, userId), eq(notices.threadId, threadId)));
    }
    publishAfterCommit(tx, userId, 'threads');
  });
}
