import type { Profile, User } from '@kitwarden/contract/users';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { UserContext } from '../context';
import { publishAfterCommit, runIdempotently } from '../db/transaction';
import { ApiError, requireFound } from '../http/api-error';
import { type UserRow, users } from './tables';

export function toUser(row: UserRow): User {
  return pick(row, [
    'id',
    'email',
    'alias',
    'language',
    'pushEnabled',
    'timeZone',
    'createdAt',
  ]);
}

export async function updateProfile(
  context: UserContext,
  changes: Partial<Profile>,
): Promise<User> {
  const { db, user } = context;
  const isUser = eq(users.id, user.id);
  if (Object.keys(changes).length > 0) {
    await runIdempotently(context, async tx => {
      await tx.db.update(users).set(changes).where(isUser);
      publishAfterCommit(tx, user.id, 'account');
    });
  }
  const [savedUser] = await db.select().from(users).where(isUser);
  return toUser(requireFound(savedUser));
}

/** A suspended user keeps their own records, but cannot reach anyone else. */
export function assertNotSuspended(user: UserRow): void {
  if (user.suspended) {
    throw new ApiError('accountSuspended');
  }
}
