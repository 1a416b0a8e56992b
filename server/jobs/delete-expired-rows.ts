import { MODERATION_RETENTION_DAYS } from '@kitwarden/contract/limits';
import { and, eq, isNull, lte, ne, notExists, sql } from 'drizzle-orm';
import { signInCodes } from '../auth/tables';
import type { ServerContext } from '../context';
import { flags, incidents } from '../flags/tables';
import { reports, retainedSuspensions } from '../moderation/tables';
import { notices } from '../notices/tables';
import { rateLimits } from '../rate-limits/tables';
import { syncCheckpoints } from '../sync/tables';
import { blocks } from '../threads/tables';
import { addTime } from '../time';
import { transfers } from '../transfers/tables';

const NOTICE_RETENTION_DAYS = 30;
/** A device that was away for longer does a full sync. */
const CHECKPOINT_RETENTION_DAYS = 180;

export async function deleteExpiredRows({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.getNow();
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db.delete(rateLimits).where(sql`${now} >= all(${rateLimits.expiries})`);
  await db.delete(blocks).where(lte(blocks.expiresAt, now));
  await db
    .delete(retainedSuspensions)
    .where(lte(retainedSuspensions.expiresAt, now));
  await db
    .delete(reports)
    .where(
      lte(reports.createdAt, addTime(now, -MODERATION_RETENTION_DAYS, 'day')),
    );
  await db
    .delete(syncCheckpoints)
    .where(
      lte(
        syncCheckpoints.replacedAt,
        addTime(now, -CHECKPOINT_RETENTION_DAYS, 'day'),
      ),
    );
  // A message's notice stays until its thread is read: it prevents a second e-mail.
  await db
    .delete(notices)
    .where(
      and(
        isNull(notices.threadId),
        lte(notices.createdAt, addTime(now, -NOTICE_RETENTION_DAYS, 'day')),
      ),
    );
  // An accepted transfer outlives its item, to notice a former owner's flag.
  await db
    .delete(transfers)
    .where(and(isNull(transfers.itemId), ne(transfers.state, 'accepted')));
  await db
    .delete(incidents)
    .where(
      notExists(
        db.select().from(flags).where(eq(flags.incidentId, incidents.id)),
      ),
    );
}
