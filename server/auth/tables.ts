import { LANGUAGES } from '@kitwarden/contract/users';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

/** One row for each address, so a resend invalidates the earlier code. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  failedAttemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);
