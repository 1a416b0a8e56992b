import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@kitwarden/contract/limits';
import type { Language, User } from '@kitwarden/contract/users';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { toUser } from '../accounts/profile';
import { type UserRow, users } from '../accounts/tables';
import type { AnonymousContext } from '../context';
import type { Queryable } from '../db/connection';
import { ApiError, requireFound } from '../http/api-error';
import { TEXTS } from '../i18n/texts';
import { MailError } from '../mail/mailer';
import { retainedSuspensions } from '../moderation/tables';
import {
  enforceRateLimit,
  limitWrongGuesses,
  refundHit,
} from '../rate-limits/rate-limiter';
import { addTime } from '../time';
import { hashWithSecret } from './hashing';
import { createSession } from './sessions';
import { signInCodes } from './tables';

const MAX_ATTEMPTS_PER_CODE = 5;

function hashCredentials(
  { settings, clientAddress }: AnonymousContext,
  email: string,
  code: string,
): Record<'clientHash' | 'emailHash' | 'codeHash', string> {
  return {
    clientHash: hashWithSecret(settings.HASH_SECRET, clientAddress),
    emailHash: hashWithSecret(settings.HASH_SECRET, email),
    codeHash: hashWithSecret(settings.HASH_SECRET, `${email} ${code}`),
  };
}

/** Never reads `users`, so the response cannot reveal whether `email` is registered. */
export async function sendSignInCode(
  context: AnonymousContext,
  email: string,
  language: Language,
): Promise<void> {
  const { db, clock, mailer } = context;
  const now = clock.getNow();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const { clientHash, emailHash, codeHash } = hashCredentials(
    context,
    email,
    code,
  );
  await enforceRateLimit(db, 'codesPerClient', clientHash, now);
  await enforceRateLimit(db, 'codesPerEmail', emailHash, now);

  const expiresAt = addTime(now, SIGN_IN_CODE_LIFETIME_MINUTES, 'minute');
  const row = {
    emailHash,
    codeHash,
    language,
    expiresAt,
    failedAttemptCount: 0,
  };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
  try {
    await mailer.sendMail({
      to: email,
      ...TEXTS[language].formatSignInMail(code),
    });
  } catch (error) {
    if (error instanceof MailError && error.isRecipientRejected) {
      throw new ApiError('invalidEmail', { field: 'email' });
    }
    // Otherwise retries during a mail outage would lock the address out after it.
    await refundHit(db, 'codesPerEmail', emailHash);
    throw error;
  }
}

export async function signIn(
  context: AnonymousContext,
  email: string,
  code: string,
): Promise<{ token: string; user: User }> {
  const now = context.clock.getNow();
  const { clientHash, emailHash, codeHash } = hashCredentials(
    context,
    email,
    code,
  );
  await enforceRateLimit(context.db, 'signInsPerClient', clientHash, now);

  const session = await limitWrongGuesses(
    context,
    'wrongCodesPerEmail',
    emailHash,
    async db => {
      const isForEmail = eq(signInCodes.emailHash, emailHash);
      const [redeemed] = await db
        .delete(signInCodes)
        .where(
          and(
            isForEmail,
            eq(signInCodes.codeHash, codeHash),
            gt(signInCodes.expiresAt, now),
            lt(signInCodes.failedAttemptCount, MAX_ATTEMPTS_PER_CODE),
          ),
        )
        .returning();
      if (!redeemed) {
        await db
          .update(signInCodes)
          .set({
            failedAttemptCount: sql`${signInCodes.failedAttemptCount} + 1`,
          })
          .where(isForEmail);
        return null;
      }
      const user = await findOrCreateUser(db, {
        email,
        emailHash,
        language: redeemed.language,
        createdAt: now,
      });
      return {
        token: await createSession(db, user.id, now),
        user: toUser(user),
      };
    },
  );
  if (!session) {
    throw new ApiError('invalidSignInCode', { field: 'code' });
  }
  return session;
}

async function findOrCreateUser(
  db: Queryable,
  newUser: typeof users.$inferInsert,
): Promise<UserRow> {
  const { emailHash, language } = newUser;
  const suspensions = await db
    .delete(retainedSuspensions)
    .where(eq(retainedSuspensions.emailHash, emailHash))
    .returning();
  const [user] = await db
    .insert(users)
    .values({ ...newUser, suspended: suspensions.length > 0 })
    .onConflictDoUpdate({ target: users.email, set: { language } })
    .returning();
  return requireFound(user);
}
