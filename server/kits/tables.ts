import { MAX_LENGTH } from '@kitwarden/contract/limits';
import { index, pgTable, primaryKey, uuid, varchar } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { items } from '../items/tables';

export const kits = pgTable(
  'kits',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: varchar({ length: MAX_LENGTH.kitName }).notNull(),
  },
  table => [index().on(table.ownerId)],
);

export const kitMembers = pgTable(
  'kit_members',
  {
    kitId: uuid()
      .notNull()
      .references(() => kits.id, { onDelete: 'cascade' }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.kitId, table.itemId] }),
    index().on(table.itemId),
  ],
);
