import { DOCUMENT_TYPES } from '@kitwarden/contract/files';
import { MAX_LENGTH } from '@kitwarden/contract/limits';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { instant, isOneOf } from '../db/columns';
import { items } from '../items/tables';

export const files = pgTable(
  'files',
  {
    /** The file key. The device chooses it, so it never names a path on disk. */
    id: uuid().primaryKey(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    storageKey: uuid().notNull(),
    kind: text({ enum: ['photo', 'document'] }).notNull(),
    type: text({ enum: DOCUMENT_TYPES }),
    title: varchar({ length: MAX_LENGTH.documentTitle }),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    /** Ascending in upload order. The lowest photo is the cover. */
    position: bigserial({ mode: 'number' }),
    addedAt: instant().notNull(),
  },
  table => [
    index().on(table.itemId),
    check('files_type', isOneOf(table.type, DOCUMENT_TYPES)),
    check(
      'files_document_fields',
      sql`(${table.kind} = 'document') = (${table.type} is not null and ${table.title} is not null)`,
    ),
  ],
);
export type FileRow = typeof files.$inferSelect;

/**
 * Stored files that no row of `files` refers to: uploads not yet committed, and
 * erased files not yet unlinked. The sweep removes only what is listed here, so
 * starting the server on the wrong database cannot empty the files directory.
 */
export const strayFiles = pgTable('stray_files', {
  storageKey: uuid().primaryKey(),
  listedAt: instant().notNull(),
});
