import { randomBytes } from 'node:crypto';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { type UserRow, users } from '../accounts/tables';
import type { UserContext } from '../context';
import { batchLookups } from '../db/batch-lookups';
import { isInShortList } from '../db/columns';
import type { Queryable } from '../db/connection';
import { cachePreparedQuery } from '../db/prepared-query';
import { runIdempotently, type Transaction } from '../db/transaction';
import type { Timestamp } from '../time';
import { hashValue } from './hashing';
import { sessions } from './tables';

const TOKEN_BYTES = 32;

// Every request makes this look-up, so under load it is worth batching.
const getSessionLookup = cachePreparedQuery(db => {
  const query = db
    .select({
      tokenHash: sessions.tokenHash,
      sessionId: sessions.id,
      user: users,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isInShortList(sessions.tokenHash, sql.placeholder('tokenHashes')))
    .prepare('find_sessions');
  return batchLookups(async tokenHashes => {
    const rows = await query.execute({ tokenHashes });
    return new Map(
      rows.map(({ tokenHash, sessionId, user }) => [
        tokenHash,
        { sessionId, user },
      ]),
    );
  });
});

export function findSession(
  db: Queryable,
  token: string,
): Promise<{ sessionId: string; user: UserRow } | null> {
  return getSessionLookup(db)(hashValue(token));
}

/** Returns the token, which is stored only as a hash. */
export async function createSession(
  db: Queryable,
  userId: string,
  now: Timestamp,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashValue(token), userId, createdAt: now });
  return token;
}

export async function revokeSessions(
  tx: Transaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  const revoked = await tx.db
    .delete(sessions)
    .where(and(...conditions))
    .returning({ id: sessions.id });
  for (const { id } of revoked) {
    tx.runAfterCommit(({ live }) => live.disconnectSession(id));
  }
}

export function signOut(context: UserContext): Promise<void> {
  return runIdempotently(context, tx =>
    revokeSessions(tx, eq(sessions.id, context.sessionId)),
  );
}

export function signOutOtherDevices(context: UserContext): Promise<void> {
  return runIdempotently(context, tx =>
    revokeSessions(
      tx,
      eq(sessions.userId, context.user.id),
      ne(sessions.id, context.sessionId),
    ),
  );
}
