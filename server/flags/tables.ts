import { CATEGORIES } from '@kitwarden/contract/categories';
import { FLAG_TYPES } from '@kitwarden/contract/flags';
import { MAX_LENGTH } from '@kitwarden/contract/limits';
import type { Thread } from '@kitwarden/contract/threads';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, isOneOf } from '../db/columns';
import { items } from '../items/tables';

export const incidents = pgTable(
  'incidents',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text({ enum: FLAG_TYPES }).notNull(),
    date: date().notNull(),
    place: varchar({ length: MAX_LENGTH.place }),
    reportRef: varchar({ length: MAX_LENGTH.reportRef }),
    publicNote: varchar({ length: MAX_LENGTH.publicNote }).notNull(),
  },
  table => [
    index().on(table.ownerId),
    check('incidents_type', isOneOf(table.type, FLAG_TYPES)),
  ],
);

export const flags = pgTable(
  'flags',
  {
    id: uuid().primaryKey().defaultRandom(),
    incidentId: uuid()
      .notNull()
      .references(() => incidents.id, { onDelete: 'cascade' }),
    /** Null after a transfer: an ended flag stays with the owner who made it. */
    itemId: uuid().references(() => items.id, { onDelete: 'cascade' }),
    active: boolean().notNull().default(true),
    /** What was last published. Threads show it, so later edits stay private. */
    subject: jsonb().$type<Thread['subject']>(),
    checkCount: integer().notNull().default(0),
    lastCheckedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.incidentId),
    index().on(table.itemId),
    uniqueIndex('flags_one_active_per_item')
      .on(table.itemId)
      .where(sql`${table.active}`),
    check(
      'flags_active_has_item',
      sql`not ${table.active} or ${table.itemId} is not null`,
    ),
  ],
);

/** The public index: one row for each serial of an active flag, and nothing about its owner. */
export const flagIndex = pgTable(
  'flag_index',
  {
    flagId: uuid()
      .notNull()
      .references(() => flags.id, { onDelete: 'cascade' }),
    serialNorm: text().notNull(),
    similarityKey: text().notNull(),
    /** The second key of `getSimilarityKeys`, which few serials have. */
    alternateKey: text(),
    manufacturerNorm: text().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    manufacturer: text().notNull(),
    model: text().notNull(),
    type: text({ enum: FLAG_TYPES }).notNull(),
    date: date().notNull(),
    publicNote: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.flagId, table.serialNorm] }),
    index().on(table.similarityKey),
    index().on(table.alternateKey).where(isNotNull(table.alternateKey)),
  ],
);
