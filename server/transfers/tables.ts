import { MAX_LENGTH, TRANSFER_CODE_LENGTH } from '@kitwarden/contract/limits';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, isOneOf } from '../db/columns';
import { items } from '../items/tables';

const TRANSFER_STATES = [
  'open',
  'accepted',
  'declined',
  'expired',
  'cancelled',
] as const;

export const transfers = pgTable(
  'transfers',
  {
    id: uuid().primaryKey().defaultRandom(),
    itemId: uuid().references(() => items.id, { onDelete: 'set null' }),
    fromId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    toId: uuid().references(() => users.id, { onDelete: 'set null' }),
    code: varchar({ length: TRANSFER_CODE_LENGTH }).notNull().unique(),
    /** What was handed over, for noticing a later flag by the former owner. */
    serials: varchar({ length: MAX_LENGTH.serial }).array().notNull(),
    keepPrivate: boolean().notNull(),
    state: text({ enum: TRANSFER_STATES }).notNull().default('open'),
    expiresAt: instant().notNull(),
  },
  table => [
    uniqueIndex('transfers_one_open_per_item')
      .on(table.itemId)
      .where(sql`${table.state} = 'open'`),
    index().on(table.itemId),
    index().on(table.fromId),
    index().on(table.toId),
    check('transfers_state', isOneOf(table.state, TRANSFER_STATES)),
    check('transfers_two_parties', sql`${table.fromId} <> ${table.toId}`),
  ],
);
export type TransferRow = typeof transfers.$inferSelect;
