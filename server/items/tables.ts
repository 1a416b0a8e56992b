import { CATEGORIES } from '@kitwarden/contract/categories';
import {
  HISTORY_KINDS,
  type HistoryDetails,
} from '@kitwarden/contract/history';
import type { ItemFieldName } from '@kitwarden/contract/item-fields';
import type { Item } from '@kitwarden/contract/items';
import { MAX_LENGTH, MAX_SERIALS_PER_ITEM } from '@kitwarden/contract/limits';
import { CURRENCIES } from '@kitwarden/contract/money';
import { isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigserial,
  boolean,
  check,
  date,
  index,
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

/** Amounts are text: `numeric` would become a binary float inside nested JSON. */
function isValidMoney(amount: AnyPgColumn, currency: AnyPgColumn): SQL {
  return sql`${amount} is null or (${amount} ~ '^[0-9]+[.][0-9]{2,4}$' and ${currency} is not null)`;
}

export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: varchar({ length: MAX_LENGTH.itemName }).notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    manufacturer: varchar({ length: MAX_LENGTH.manufacturer }).notNull(),
    model: varchar({ length: MAX_LENGTH.model }).notNull(),
    serials: varchar({ length: MAX_LENGTH.serial }).array().notNull(),
    serialRecords: jsonb().$type<Item['serialRecords']>().notNull(),
    purchaseDate: date(),
    price: text(),
    currency: text({ enum: CURRENCIES }),
    seller: varchar({ length: MAX_LENGTH.seller }),
    warrantyEnd: date(),
    /** The `warrantyEnd` that the owner has been reminded of. */
    remindedWarrantyEnd: date(),
    warrantyNotes: varchar({ length: MAX_LENGTH.warrantyNotes }),
    notes: varchar({ length: MAX_LENGTH.notes }),
    archived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  table => [
    index().on(table.ownerId),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
    index('items_unreminded_warranty_index')
      .on(table.warrantyEnd)
      .where(
        sql`${table.warrantyEnd} is distinct from ${table.remindedWarrantyEnd}`,
      ),
    check('items_name_not_empty', sql`${table.name} <> ''`),
    check('items_category', isOneOf(table.category, CATEGORIES)),
    check(
      'items_serial_count',
      sql`cardinality(${table.serials}) between 1 and ${MAX_SERIALS_PER_ITEM}`.inlineParams(),
    ),
    check('items_price', isValidMoney(table.price, table.currency)),
  ],
);

export const historyEvents = pgTable(
  'history_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigserial({ mode: 'number' }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    kind: text({ enum: HISTORY_KINDS }).notNull(),
    at: instant().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The alias at the time, so later owners never learn a newer one. */
    actorAlias: text(),
    changedFields: text()
      .array()
      .$type<ItemFieldName[]>()
      .notNull()
      .default([]),
    details: jsonb().$type<HistoryDetails>(),
  },
  table => [
    index().on(table.itemId, table.sequence),
    index().on(table.actorId),
    check('history_events_kind', isOneOf(table.kind, HISTORY_KINDS)),
  ],
);

export const loans = pgTable(
  'loans',
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    borrowerName: varchar({ length: MAX_LENGTH.borrowerName }).notNull(),
    contactNote: varchar({ length: MAX_LENGTH.contactNote }),
    start: date().notNull(),
    due: date(),
    /** The `due` date that the owner has been reminded of. */
    remindedDue: date(),
    returnedAt: instant(),
    sequence: bigserial({ mode: 'number' }),
  },
  table => [
    primaryKey({ columns: [table.itemId, table.id] }),
    uniqueIndex('loans_one_open_per_item')
      .on(table.itemId)
      .where(isNull(table.returnedAt)),
    check('loans_due_not_before_start', sql`${table.due} >= ${table.start}`),
  ],
);

export const serviceEntries = pgTable(
  'service_entries',
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    date: date().notNull(),
    provider: varchar({ length: MAX_LENGTH.provider }).notNull(),
    description: varchar({ length: MAX_LENGTH.serviceDescription }).notNull(),
    cost: text(),
    currency: text({ enum: CURRENCIES }),
    /** May name documents that the item does not have; `loadItems` drops those. */
    documentIds: uuid().array().notNull(),
    sequence: bigserial({ mode: 'number' }),
  },
  table => [
    primaryKey({ columns: [table.itemId, table.id] }),
    check('service_entries_cost', isValidMoney(table.cost, table.currency)),
  ],
);

/** Lets a late edit of a deleted entry be refused, and not create it again. */
export const serviceTombstones = pgTable(
  'service_tombstones',
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    serviceId: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.itemId, table.serviceId] })],
);
