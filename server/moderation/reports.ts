import { randomUUID } from 'node:crypto';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { assertNotSuspended } from '../accounts/profile';
import type { ServerContext, UserContext } from '../context';
import { isAnyOf } from '../db/columns';
import { runIdempotently, type Transaction } from '../db/transaction';
import { requireFlagOwnerId } from '../flags/flag-owner';
import { flagIndex, flags } from '../flags/tables';
import { ApiError } from '../http/api-error';
import { items } from '../items/tables';
import { enqueueJob } from '../jobs/enqueue-job';
import { enforceRateLimit } from '../rate-limits/rate-limiter';
import { requireParticipation } from '../threads/participants';
import { messages } from '../threads/tables';
import { transfers } from '../transfers/tables';
import { reports } from './tables';

type NewReport = Omit<typeof reports.$inferInsert, 'id' | 'createdAt'>;

async function insertReport(tx: Transaction, report: NewReport): Promise<void> {
  const id = randomUUID();
  await tx.db.insert(reports).values({ ...report, id, createdAt: tx.now });
  await enqueueJob(tx, 'mailReport', id, 0);
}

function submitReport(
  context: UserContext,
  buildReport: (tx: Transaction) => Promise<NewReport>,
): Promise<void> {
  const { user } = context;
  assertNotSuspended(user);
  return runIdempotently(context, async tx => {
    await enforceRateLimit(tx.db, 'reports', user.id, tx.now);
    await insertReport(tx, { ...(await buildReport(tx)), reporterId: user.id });
  });
}

function copyIndexEntries(tx: Transaction, flagId: string): Promise<object[]> {
  return tx.db.select().from(flagIndex).where(eq(flagIndex.flagId, flagId));
}

export function reportThread(
  context: UserContext,
  threadId: string,
  reason: string,
): Promise<void> {
  return submitReport(context, async ({ db }) => {
    const { thread, role, counterpartId } = await requireParticipation(
      db,
      context.user.id,
      threadId,
    );
    const rows = await db
      .select()
      .from(messages)
      .where(eq(messages.threadId, threadId))
      .orderBy(messages.sequence);
    // Without aliases, because the copy can outlive the reporter's account.
    const evidence = rows.map(({ senderRole, sentAt, text }) => ({
      from: senderRole === role ? 'reporter' : 'accused',
      sentAt,
      text,
    }));
    return {
      kind: 'thread',
      accusedId: counterpartId,
      flagId: thread.flagId,
      reason,
      evidence,
    };
  });
}

export function reportFlag(
  context: UserContext,
  flagId: string,
  reason: string,
): Promise<void> {
  return submitReport(context, async tx => {
    const accusedId = await requireFlagOwnerId(tx.db, flagId);
    if (accusedId === context.user.id) {
      throw new ApiError('ownFlag');
    }
    const evidence = await copyIndexEntries(tx, flagId);
    if (evidence.length === 0) {
      throw new ApiError('flagClosed');
    }
    return { kind: 'flag', accusedId, flagId, reason, evidence };
  });
}

/** Files one report for each of `flagIds` whose owner earlier handed over one of its serials. */
export async function reportFormerOwnerFlags(
  tx: Transaction,
  flagIds: string[],
): Promise<void> {
  const isEarlierSale = and(
    eq(transfers.fromId, items.ownerId),
    eq(transfers.state, 'accepted'),
    sql`${transfers.serials} && ${items.serials}`,
    // An item that was transferred back is the owner's to report.
    sql`${transfers.itemId} is distinct from ${items.id}`,
  );
  const unreported = await tx.db
    .selectDistinct({ flagId: flags.id, accusedId: items.ownerId })
    .from(flags)
    .innerJoin(items, eq(items.id, flags.itemId))
    .innerJoin(transfers, isEarlierSale)
    .leftJoin(
      reports,
      and(eq(reports.flagId, flags.id), eq(reports.kind, 'formerOwner')),
    )
    .where(and(isAnyOf(flags.id, flagIds), isNull(reports.id)));
  for (const flag of unreported) {
    await insertReport(tx, {
      ...flag,
      kind: 'formerOwner',
      reason: '',
      evidence: await copyIndexEntries(tx, flag.flagId),
    });
  }
}

const REPORT_SUBJECTS = {
  thread: 'A thread was reported',
  flag: 'A flag was reported as false',
  formerOwner: 'A former owner flagged a serial that they handed over',
};

/** The mail holds only the id, so users' text never leaves the database. */
export async function mailReport(
  { db, mailer, settings }: ServerContext,
  reportId: string,
): Promise<void> {
  const [report] = await db
    .select({ kind: reports.kind })
    .from(reports)
    .where(eq(reports.id, reportId));
  if (report) {
    await mailer.sendMail({
      to: settings.MODERATOR_EMAIL,
      subject: `Kitwarden: ${REPORT_SUBJECTS[report.kind]}`,
      text: `To read the report, run:\n\nnpm run moderate -- show ${reportId}`,
    });
  }
}
