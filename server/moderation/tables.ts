import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** `formerOwner` is filed by the server, when a seller flags a serial that they handed over. */
    kind: text({ enum: ['thread', 'flag', 'formerOwner'] }).notNull(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    accusedId: uuid().references(() => users.id, { onDelete: 'set null' }),
    flagId: uuid(),
    reason: text().notNull(),
    /** A copy of the messages or index entries, which the accused cannot alter. */
    evidence: jsonb().$type<object[]>().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  table => [
    index().on(table.reporterId),
    index().on(table.accusedId),
    index().on(table.flagId),
  ],
);
export type ReportRow = typeof reports.$inferSelect;

/** The suspensions of deleted accounts. A new account at the address inherits one. */
export const retainedSuspensions = pgTable('retained_suspensions', {
  emailHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
