import type { Block } from '@kitwarden/contract/threads';
import { and, desc, eq } from 'drizzle-orm';
import { type UserRow, users } from '../accounts/tables';
import type { UserContext } from '../context';
import type { Queryable } from '../db/connection';
import { isAfterCursor, PAGE_QUERY_LIMIT, splitPage } from '../db/pagination';
import { publishAfterCommit, runIdempotently } from '../db/transaction';
import { ApiError, requireFound } from '../http/api-error';
import { requireParticipation } from './participants';
import { blocks } from './tables';

export async function isBlocked(
  db: Queryable,
  ownerId: string,
  checker: UserRow,
): Promise<boolean> {
  return (
    (await db.$count(
      blocks,
      and(eq(blocks.ownerId, ownerId), eq(blocks.emailHash, checker.emailHash)),
    )) > 0
  );
}

export function blockChecker(
  context: UserContext,
  threadId: string,
): Promise<void> {
  const ownerId = context.user.id;
  return runIdempotently(context, async tx => {
    const { role, counterpartId } = await requireParticipation(
      tx.db,
      ownerId,
      threadId,
    );
    if (role !== 'owner') {
      throw new ApiError('ownerOnly');
    }
    if (counterpartId === null) {
      throw new ApiError('threadReadOnly');
    }
    const [checker] = await tx.db
      .select({ emailHash: users.emailHash })
      .from(users)
      .where(eq(users.id, counterpartId))
      .for('key share');
    await tx.db
      .insert(blocks)
      .values({
        ...requireFound(checker),
        ownerId,
        blockedUserId: counterpartId,
        createdAt: tx.now,
      })
      .onConflictDoNothing();
    publishAfterCommit(tx, ownerId, 'threads');
  });
}

export async function listBlocks(
  { db, user }: UserContext,
  cursor: string | undefined,
): Promise<{ blocks: Block[]; nextCursor: string | null }> {
  const { rows, nextCursor } = splitPage(
    await db
      .select({
        id: blocks.id,
        sequence: blocks.sequence,
        createdAt: blocks.createdAt,
        alias: users.alias,
      })
      .from(blocks)
      .leftJoin(users, eq(users.id, blocks.blockedUserId))
      .where(
        and(
          eq(blocks.ownerId, user.id),
          isAfterCursor(blocks.sequence, cursor),
        ),
      )
      .orderBy(desc(blocks.sequence))
      .limit(PAGE_QUERY_LIMIT),
  );
  return { blocks: rows, nextCursor };
}

export function deleteBlock(
  context: UserContext,
  blockId: string,
): Promise<void> {
  const ownerId = context.user.id;
  return runIdempotently(context, async tx => {
    const [block] = await tx.db
      .delete(blocks)
      .where(and(eq(blocks.id, blockId), eq(blocks.ownerId, ownerId)))
      .returning();
    requireFound(block);
    publishAfterCommit(tx, ownerId, 'threads');
  });
}
