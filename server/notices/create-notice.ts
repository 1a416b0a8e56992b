import { randomUUID } from 'node:crypto';
import type { NoticeKind } from '@kitwarden/contract/notices';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { publishAfterCommit, type Transaction } from '../db/transaction';
import { enqueueJob } from '../jobs/enqueue-job';
import { notices } from './tables';

/** How long an open app has to acknowledge a notice before it is mailed. */
const MAIL_DELAY_SECONDS = 30;

/** Stores a notice with the change that caused it, unless the user switched them off. */
export async function createNotice(
  tx: Transaction,
  notice: Omit<typeof notices.$inferInsert, 'id' | 'state' | 'createdAt'>,
): Promise<void> {
  const [user] = await tx.db
    .select({ pushEnabled: users.pushEnabled })
    .from(users)
    .where(eq(users.id, notice.userId));
  if (user?.pushEnabled) {
    const id = randomUUID();
    await tx.db.insert(notices).values({ ...notice, id, createdAt: tx.now });
    await enqueueJob(tx, 'mailNotice', id, MAIL_DELAY_SECONDS);
    publishAfterCommit(tx, notice.userId, 'notices');
  }
}

/** One notice for all of `items`, so that a lent kit sends one reminder and not fourteen. */
export async function createItemNotice(
  tx: Transaction,
  userId: string,
  kind: NoticeKind,
  [firstItem, ...otherItems]: { id: string; name: string }[],
): Promise<void> {
  if (firstItem) {
    await createNotice(tx, {
      userId,
      kind,
      itemId: firstItem.id,
      itemName: firstItem.name,
      otherItemCount: otherItems.length,
    });
  }
}
