import type { Message, Thread, ThreadRole } from '@kitwarden/contract/threads';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { UserContext } from '../context';
import { isAfterCursor, PAGE_QUERY_LIMIT, splitPage } from '../db/pagination';
import { flags } from '../flags/tables';
import { requireFound } from '../http/api-error';
import { isOwnedBy } from '../items/item-access';
import { items } from '../items/tables';
import {
  getParticipation,
  hasParticipant,
  requireParticipation,
  UNREAD_COLUMNS,
} from './participants';
import { blocks, messages, threads } from './tables';

const owners = alias(users, 'owners');
const checkers = alias(users, 'checkers');

export function toMessage(
  {
    id,
    text,
    sentAt,
    senderRole,
  }: Omit<Message, 'outgoing'> & { senderRole: ThreadRole },
  readerRole: ThreadRole,
): Message {
  return { id, text, sentAt, outgoing: senderRole === readerRole };
}

export async function findThreads(
  { db, user }: UserContext,
  ...conditions: (SQL | undefined)[]
): Promise<{ threads: Thread[]; nextCursor: string | null }> {
  // Lateral, because the planner underestimates a plain join and scans every user.
  const latestMessage = db
    .select()
    .from(messages)
    .where(eq(messages.threadId, threads.id))
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('latest_message');
  const { id, text, sentAt, senderRole } = latestMessage;
  const { rows, nextCursor } = splitPage(
    await db
      .select({
        sequence: threads.lastMessageSequence,
        thread: threads,
        lastMessage: { id, text, sentAt, senderRole },
        flag: { active: flags.active, subject: flags.subject },
        itemId: items.id,
        ownerAlias: owners.alias,
        checkerAlias: checkers.alias,
        blockId: blocks.id,
      })
      .from(threads)
      .crossJoinLateral(latestMessage)
      .leftJoin(flags, eq(flags.id, threads.flagId))
      .leftJoin(items, and(eq(items.id, flags.itemId), isOwnedBy(user.id)))
      .leftJoin(owners, eq(owners.id, threads.ownerId))
      .leftJoin(checkers, eq(checkers.id, threads.checkerId))
      .leftJoin(
        blocks,
        and(
          eq(blocks.ownerId, threads.ownerId),
          eq(blocks.emailHash, checkers.emailHash),
        ),
      )
      .where(and(hasParticipant(user.id), ...conditions))
      .orderBy(desc(threads.lastMessageSequence))
      .limit(PAGE_QUERY_LIMIT),
  );
  const foundThreads = rows.map(
    ({
      thread,
      lastMessage,
      flag,
      itemId,
      ownerAlias,
      checkerAlias,
      blockId,
    }) => {
      const { role, counterpartId } = getParticipation(thread, user.id);
      return {
        id: thread.id,
        flagId: thread.flagId,
        role,
        itemId,
        ownerAlias,
        checkerAlias,
        subject: flag?.subject ?? null,
        lastMessage: toMessage(lastMessage, role),
        unreadCount: thread[UNREAD_COLUMNS[role]],
        blocked: role === 'owner' && blockId !== null,
        readOnly: !flag?.active || counterpartId === null,
      };
    },
  );
  return { threads: foundThreads, nextCursor };
}

export async function getThread(
  context: UserContext,
  threadId: string,
): Promise<Thread> {
  const page = await findThreads(context, eq(threads.id, threadId));
  return requireFound(page.threads[0]);
}

export async function listThreads(
  context: UserContext,
  { cursor, flagId }: { cursor?: string; flagId?: string },
): Promise<{
  threads: Thread[];
  nextCursor: string | null;
  unreadCount: number;
}> {
  const [page, unreadCount] = await Promise.all([
    findThreads(
      context,
      isAfterCursor(threads.lastMessageSequence, cursor),
      flagId ? eq(threads.flagId, flagId) : undefined,
    ),
    countUnreadMessages(context),
  ]);
  return { ...page, unreadCount };
}

async function countUnreadMessages({ db, user }: UserContext): Promise<number> {
  const unread = sql`case when ${threads.ownerId} = ${user.id} then ${threads.unreadOwner} else ${threads.unreadChecker} end`;
  const [row] = await db
    .select({ total: sql<number | null>`sum(${unread})::int` })
    .from(threads)
    .where(hasParticipant(user.id));
  return row?.total ?? 0;
}

export async function listMessages(
  { db, user }: UserContext,
  threadId: string,
  cursor: string | undefined,
): Promise<{ messages: Message[]; nextCursor: string | null }> {
  const { role } = await requireParticipation(db, user.id, threadId);
  const queriedRows = await db
    .select({ sequence: messages.sequence, message: messages })
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        isAfterCursor(messages.sequence, cursor),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(PAGE_QUERY_LIMIT);
  const { rows, nextCursor } = splitPage(queriedRows);
  return {
    messages: rows.map(row => toMessage(row.message, role)),
    nextCursor,
  };
}
