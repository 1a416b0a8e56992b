import type { ErrorCode } from '@kitwarden/contract/errors';
import { MAX_CHECKS_PER_HOUR } from '@kitwarden/contract/limits';
import { and, eq, sql, type WithSubquery } from 'drizzle-orm';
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

/**
 * A rolling window in one statement: the row keeps the latest `maxHits` hits, and
 * a new one is admitted once the oldest has expired. The row lock makes it exact.
 *
 * The result has one row if the hit was admitted and none if not, so a query
 * that selects from it is limited without a round trip of its own.
 */
export function buildHitSubquery(db: Queryable): WithSubquery<'hit'> {
  const maxHits = sql`${sql.placeholder('maxHits')}::int`;
  return db.$with('hit').as(
    db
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
      .returning({ name: rateLimits.name }),
  );
}

/** The values for the placeholders of `buildHitSubquery`. */
export function getHitValues(
  name: RateLimitName,
  subject: string,
  now: Timestamp,
): Record<string, string | number> {
  const { maxHits, windowHours } = RATE_LIMITS[name];
  const expiry = addTime(now, windowHours, 'hour');
  return { subject, name, maxHits, expiry, now };
}

const getHitQuery = cachePreparedQuery(db => {
  const hit = buildHitSubquery(db);
  return db.with(hit).select().from(hit).prepare('record_rate_limit_hit');
});

/** Counts one hit, or throws the limit's error. A refused hit is not counted. */
export async function enforceRateLimit(
  db: Queryable,
  name: RateLimitName,
  subject: string,
  now: Timestamp,
): Promise<void> {
  const rows = await getHitQuery(db).execute(getHitValues(name, subject, now));
  assertHitAdmitted(name, rows);
}

/** `rows` were selected from `buildHitSubquery`. */
export function assertHitAdmitted(name: RateLimitName, rows: unknown[]): void {
  if (rows.length === 0) {
    throw new ApiError(RATE_LIMITS[name].error);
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
