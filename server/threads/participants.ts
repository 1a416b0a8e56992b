import type { ThreadRole } from '@kitwarden/contract/threads';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { Queryable } from '../db/connection';
import { publishAfterCommit, type Transaction } from '../db/transaction';
import { requireFound } from '../http/api-error';
import { type ThreadRow, threads } from './tables';

export const UNREAD_COLUMNS = {
  owner: 'unreadOwner',
  checker: 'unreadChecker',
} as const;

/** A thread from the side of one participant. */
export interface Participation {
  thread: ThreadRow;
  role: ThreadRole;
  counterpartRole: ThreadRole;
  /** Null once that account is deleted. */
  counterpartId: string | null;
}

export function hasParticipant(userId: string): SQL {
  return sql`(${threads.ownerId} = ${userId} or ${threads.checkerId} = ${userId})`;
}

export function getParticipation(
  thread: ThreadRow,
  userId: string,
): Participation {
  return thread.ownerId === userId
    ? {
        thread,
        role: 'owner',
        counterpartRole: 'checker',
        counterpartId: thread.checkerId,
      }
    : {
        thread,
        role: 'checker',
        counterpartRole: 'owner',
        counterpartId: thread.ownerId,
      };
}

export async function requireParticipation(
  db: Queryable,
  userId: string,
  threadId: string,
): Promise<Participation> {
  const [thread] = await db
    .select()
    .from(threads)
    .where(and(eq(threads.id, threadId), hasParticipant(userId)));
  return getParticipation(requireFound(thread), userId);
}

/** Tells both participants of each matching thread to fetch it again. */
export async function publishThreadChanges(
  tx: Transaction,
  condition: SQL,
): Promise<void> {
  const rows = await tx.db
    .select({ ownerId: threads.ownerId, checkerId: threads.checkerId })
    .from(threads)
    .where(condition);
  for (const userId of uniq(
    compact(rows.flatMap(row => [row.ownerId, row.checkerId])),
  )) {
    publishAfterCommit(tx, userId, 'threads');
  }
}
