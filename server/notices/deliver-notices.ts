import { MAX_NOTICES_PER_CLAIM } from '@kitwarden/contract/limits';
import type { Notice } from '@kitwarden/contract/notices';
import type { Language } from '@kitwarden/contract/users';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { ServerContext, UserContext } from '../context';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connection';
import { TEXTS } from '../i18n/texts';
import { type NoticeRow, notices } from './tables';

const senders = alias(users, 'senders');

/** Never includes a message's text, which would show on a lock screen or in a mailbox. */
function formatNotice(
  row: NoticeRow,
  senderAlias: string | null,
  language: Language,
): Notice {
  const { id, kind, threadId, itemId, itemName, otherItemCount } = row;
  const texts = TEXTS[language];
  let body = itemName ?? texts.formatMessageNotice(senderAlias);
  if (otherItemCount > 0) {
    body = texts.formatItemList(body, otherItemCount);
  }
  return { id, kind, threadId, itemId, title: texts.noticeTitles[kind], body };
}

export function claimNotices({
  db: pool,
  user,
}: UserContext): Promise<{ notices: Notice[]; more: boolean }> {
  return pool.transaction(async db => {
    const rows = await db
      .select({ notice: notices, senderAlias: senders.alias })
      .from(notices)
      .leftJoin(senders, eq(senders.id, notices.senderId))
      .where(and(eq(notices.userId, user.id), eq(notices.state, 'pending')))
      .orderBy(notices.createdAt)
      .limit(MAX_NOTICES_PER_CLAIM)
      .for('update', { of: notices, skipLocked: true });
    await db
      .update(notices)
      .set({ state: 'claimed' })
      .where(
        isAnyOf(
          notices.id,
          rows.map(row => row.notice.id),
        ),
      );
    // Notices from before the switch was turned off are claimed, but not shown.
    const shownRows = user.pushEnabled ? rows : [];
    return {
      notices: shownRows.map(row =>
        formatNotice(row.notice, row.senderAlias, user.language),
      ),
      more: rows.length === MAX_NOTICES_PER_CLAIM,
    };
  });
}

export async function acknowledgeNotices(
  { db, user }: UserContext,
  noticeIds: string[],
): Promise<void> {
  await db
    .update(notices)
    .set({ state: 'acknowledged' })
    .where(
      and(
        eq(notices.userId, user.id),
        eq(notices.state, 'claimed'),
        isAnyOf(notices.id, noticeIds),
      ),
    );
}

/** Mails a notice that no app has acknowledged. If SMTP fails, its state is rolled back and the job is retried. */
export function mailNotice(
  { db: pool, mailer }: ServerContext,
  noticeId: string,
): Promise<void> {
  return pool.transaction(async db => {
    const [row] = await db
      .select({ notice: notices, user: users, senderAlias: senders.alias })
      .from(notices)
      .innerJoin(users, eq(users.id, notices.userId))
      .leftJoin(senders, eq(senders.id, notices.senderId))
      .where(
        and(
          eq(notices.id, noticeId),
          inArray(notices.state, ['pending', 'claimed']),
        ),
      )
      .for('update', { of: notices });
    if (!row) {
      return;
    }

    const { notice, user, senderAlias } = row;
    const shouldMail =
      user.pushEnabled && !(await isThreadAlreadyMailed(db, notice));
    await db
      .update(notices)
      .set({ state: shouldMail ? 'mailed' : 'suppressed' })
      .where(eq(notices.id, noticeId));
    if (shouldMail) {
      const { title, body } = formatNotice(notice, senderAlias, user.language);
      const text = `${body}\n\n${TEXTS[user.language].noticeMailFooter}`;
      await mailer.sendMail({
        to: user.email,
        subject: `Kitwarden: ${title}`,
        text,
      });
    }
  });
}

/** Reading a thread deletes its notices, so a mailed one means that it is still unread. */
async function isThreadAlreadyMailed(
  db: Queryable,
  { userId, threadId }: NoticeRow,
): Promise<boolean> {
  if (threadId === null) {
    return false;
  }
  // Serialises the jobs of one thread without blocking its participants during SMTP.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${threadId}))`);
  return (
    (await db.$count(
      notices,
      and(
        eq(notices.userId, userId),
        eq(notices.threadId, threadId),
        eq(notices.state, 'mailed'),
      ),
    )) > 0
  );
}
