import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const rateLimits = pgTable(
  'rate_limits',
  {
    /** A user id, or the keyed hash of an e-mail or client address. */
    subject: text().notNull(),
    name: text().notNull(),
    /** When each of the latest hits leaves the window, newest first. */
    expiries: instant().array().notNull(),
  },
  table => [primaryKey({ columns: [table.subject, table.name] })],
);
