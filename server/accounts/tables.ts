import { MAX_LENGTH, MIN_LENGTH } from '@kitwarden/contract/limits';
import { LANGUAGES } from '@kitwarden/contract/users';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf } from '../db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: varchar({ length: MAX_LENGTH.email }).notNull().unique(),
    emailHash: text().notNull(),
    alias: varchar({ length: MAX_LENGTH.alias }),
    language: text({ enum: LANGUAGES }).notNull(),
    timeZone: text().notNull().default('Europe/Budapest'),
    pushEnabled: boolean().notNull().default(true),
    suspended: boolean().notNull().default(false),
    /** Raised by every transaction that touches this user's gear. */
    gearVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** Replaced whenever `gearVersion` is raised. See `syncCheckpoints`. */
    gearCheckpoint: uuid().notNull().defaultRandom(),
    lastCheckNoticeAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    check(
      'users_email_lower_case',
      sql`${table.email} = lower(${table.email})`,
    ),
    check(
      'users_alias_length',
      sql`char_length(${table.alias}) >= ${MIN_LENGTH.alias}`.inlineParams(),
    ),
    check('users_language', isOneOf(table.language, LANGUAGES)),
  ],
);
export type UserRow = typeof users.$inferSelect;
