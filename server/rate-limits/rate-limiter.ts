import type { ErrorCode } from '@kitwarden/contract/errors';
import { MAX_CHECKS_PER_HOUR } from '@kitwarden/contract/limits';
import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/connection';
import { cachePreparedQuery } from '../db/prepared-query';
import { ApiError } from '../http/api-error';
import { addTime, type Timestamp } from '../time';
import { rateLimits } from './tables';

const RATE_LIMITS = {
  codesPerEmail: {
    maxHits: 10,
    windowHours: 1,
    error: 'tooManySignInAttempts',
  },
  // High, because a mobile carrier puts many subscribers behind one address.
  codesPerClient: {
    maxHits: 300,
    windowHours: 1,
    error: 'tooManySignInAttempts',
  },
  signInsPerClient: {
    maxHits: 600,
    windowHours: 1,
    error: 'tooManySignInAttempts',
  },
  wrongCodesPerEmail: {
    maxHits: 15,
    windowHours: 6,
    error: 'tooManySignInAttempts',
  },
  checks: {
    maxHits: MAX_CHECKS_PER_HOUR,
    windowHours: 1,
    error: 'tooManyChecks',
  },
  messages: { maxHits: 300, windowHours: 1, error: 'tooManyMessages' },
  reports: { maxHits: 20, windowHours: 24, error: 'tooManyReports' },
  wrongTransferCodes: {
    maxHits: 10,
    windowHours: 1,
    error: 'tooManyTransferAttempts',
  },
} satisfies Record<
  string,
  { maxHits: number; windowHours: number; error: ErrorCode }
>;

type RateLimitName = keyof typeof RATE_LIMITS;

// A rolling window in one statement: the row keeps the latest `maxHits` hits, and
// a new one is admitted once the oldest has expired. The row lock makes it exact.
const getHitQuery = cachePreparedQuery(db => {
  const maxHits = sql`${sql.placeholder('maxHits')}::int`;
  return db
    .insert(rateLimits)
    .values({
      subject: sql.placeholder('subject'),
      name: sql.placeholder('name'),
      expiries: sql`array[${sql.placeholder('expiry')}::timestamptz]`,
    })
    .onConflictDoUpdate({
      target: [rateLimits.subject, rateLimits.name],
      set: {
        expiries: sql`(excluded.expiries || ${rateLimits.expiries})[1:${maxHits}]`,
      },
      setWhere: sql`coalesce(${rateLimits.expiries}[${maxHits}] <= ${sql.placeholder('now')}, true)`,
    })
    .prepare('record_rate_limit_hit');
});

/** Counts one hit, or throws the limit's error. A refused hit is not counted. */
export async function enforceRateLimit(
  db: Queryable,
  name: RateLimitName,
  subject: string,
  now: Timestamp,
): Promise<void> {
  const { maxHits, windowHours, error } = RATE_LIMITS[name];
  const expiry = addTime(now, windowHours, 'hour');
  const { rowCount } = await getHitQuery(db).execute({
    subject,
    name,
    maxHits,
    expiry,
    now,
  });
  if (rowCount === 0) {
    throw new ApiError(error);
  }
}

/** Takes back the latest hit of `subject`. */
export async function refundHit(
  db: Queryable,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await db
    .update(rateLimits)
    .set({ expiries: sql`${rateLimits.expiries}[2:]` })
    .where(and(eq(rateLimits.subject, subject), eq(rateLimits.name, name)));
}

/**
 * Runs `guess` and counts a hit only when it resolves to null. Past the limit
 * even a right guess is refused, or the refusal would reveal the wrong ones.
 */
export function limitWrongGuesses<Result>(
  context: ServerContext,
  name: RateLimitName,
  subject: string,
  guess: (db: Queryable) => Promise<Result | null>,
): Promise<Result | null> {
  return context.db.transaction(async db => {
    await enforceRateLimit(db, name, subject, context.clock.getNow());
    const result = await guess(db);
    if (result !== null) {
      await refundHit(db, name, subject);
    }
    return result;
  });
}
