import { MAX_LENGTH } from '@kitwarden/contract/limits';
import { THREAD_ROLES } from '@kitwarden/contract/threads';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, isOneOf } from '../db/columns';
import { flags } from '../flags/tables';

export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    flagId: uuid().references(() => flags.id, { onDelete: 'set null' }),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    checkerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    lastMessageSequence: bigint({ mode: 'number' }).notNull().default(0),
    unreadOwner: integer().notNull().default(0),
    unreadChecker: integer().notNull().default(0),
  },
  table => [
    uniqueIndex('threads_one_per_flag_and_checker').on(
      table.flagId,
      table.checkerId,
    ),
    index().on(table.ownerId),
    index().on(table.checkerId),
    check(
      'threads_two_participants',
      sql`${table.ownerId} <> ${table.checkerId}`,
    ),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigserial({ mode: 'number' }),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    senderRole: text({ enum: THREAD_ROLES }).notNull(),
    text: varchar({ length: MAX_LENGTH.message }).notNull(),
    sentAt: instant().notNull(),
    /** Finds the message again when its request is repeated. */
    requestKey: text().notNull(),
  },
  table => [
    index().on(table.threadId, table.sequence),
    uniqueIndex().on(table.threadId, table.senderRole, table.requestKey),
    check('messages_sender_role', isOneOf(table.senderRole, THREAD_ROLES)),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigserial({ mode: 'number' }),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** A block holds for the address, so it also covers a new account there. */
    emailHash: text().notNull(),
    createdAt: instant().notNull(),
    /** Set when the blocked account is deleted. */
    expiresAt: instant(),
  },
  table => [
    uniqueIndex().on(table.emailHash, table.ownerId),
    index().on(table.ownerId),
    index().on(table.blockedUserId),
  ],
);
