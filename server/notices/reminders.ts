import { addToDate, type CalendarDate } from '@kitwarden/contract/dates';
import { WARRANTY_WARNING_DAYS } from '@kitwarden/contract/limits';
import { and, eq, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { items, loans } from '../items/tables';
import { getLatestDate, getZonedTime } from '../time';
import { createItemNotice } from './create-notice';

const REMINDER_HOUR = 9;

const isInUse = and(isNull(items.deletedAt), eq(items.archived, false));

function needsLoanReminder(date: CalendarDate): SQL | undefined {
  return and(
    isInUse,
    eq(items.id, loans.itemId),
    isNull(loans.returnedAt),
    lte(loans.due, date),
    sql`${loans.due} is distinct from ${loans.remindedDue}`,
  );
}

function needsWarrantyReminder(date: CalendarDate): SQL | undefined {
  return and(
    isInUse,
    lte(items.warrantyEnd, addToDate(date, WARRANTY_WARNING_DAYS, 'day')),
    sql`${items.warrantyEnd} is distinct from ${items.remindedWarrantyEnd}`,
  );
}

/**
 * Sends the loan and warranty reminders that are due. Each row records the date
 * that it was reminded of, so a late or repeated run neither skips nor repeats one.
 */
export async function sendReminders(context: ServerContext): Promise<void> {
  const { db } = context;
  const now = context.clock.getNow();
  const latestDate = getLatestDate(now);
  const candidateIds = db
    .select({ id: items.ownerId })
    .from(items)
    .innerJoin(loans, needsLoanReminder(latestDate))
    .union(
      db
        .select({ id: items.ownerId })
        .from(items)
        .where(needsWarrantyReminder(latestDate)),
    );
  const owners = await db
    .select({ id: users.id, timeZone: users.timeZone })
    .from(users)
    .where(inArray(users.id, candidateIds));

  for (const owner of owners) {
    const { date, hour } = getZonedTime(now, owner.timeZone);
    if (hour >= REMINDER_HOUR) {
      await runTransaction(context, [owner.id], async tx => {
        await sendLoanReminder(tx, owner.id, date);
        await sendWarrantyReminder(tx, owner.id, date);
      });
    }
  }
}

async function sendLoanReminder(
  tx: Transaction,
  ownerId: string,
  today: CalendarDate,
): Promise<void> {
  const dueItems = await tx.db
    .update(loans)
    .set({ remindedDue: loans.due })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), needsLoanReminder(today)))
    .returning({ id: items.id, name: items.name });
  await createItemNotice(tx, ownerId, 'loanDue', dueItems);
}

async function sendWarrantyReminder(
  tx: Transaction,
  ownerId: string,
  today: CalendarDate,
): Promise<void> {
  // Expired warranties are marked as well, which keeps them out of later runs.
  const markedItems = await tx.db
    .update(items)
    .set({ remindedWarrantyEnd: items.warrantyEnd })
    .where(and(eq(items.ownerId, ownerId), needsWarrantyReminder(today)))
    .returning({
      id: items.id,
      name: items.name,
      hasExpired: sql<boolean>`${items.warrantyEnd} < ${today}`,
    });
  await createItemNotice(
    tx,
    ownerId,
    'warrantyExpiring',
    markedItems.filter(item => !item.hasExpired),
  );
}
