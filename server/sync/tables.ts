import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

/**
 * The latest version at which each item changed for an owner. `itemId` has no
 * foreign key, because a removal must outlive the purge of its item.
 */
export const syncEntries = pgTable(
  'sync_entries',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    itemId: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    /** Why the owner no longer has the item; also the error code for late edits. */
    removal: text({ enum: ['itemDeleted', 'itemTransferred'] }),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.itemId] }),
    uniqueIndex().on(table.ownerId, table.version),
  ],
);
export type Removal = NonNullable<typeof syncEntries.$inferSelect.removal>;

/**
 * Earlier values of `users.gearCheckpoint`. A restored backup reuses version
 * numbers but never a checkpoint, so a cursor from the lost period is detected.
 */
export const syncCheckpoints = pgTable(
  'sync_checkpoints',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    checkpoint: uuid().notNull(),
    replacedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.checkpoint] }),
    index().on(table.replacedAt),
  ],
);

/** Kept for the life of the account: a device can retry after months offline. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.key] })],
);
