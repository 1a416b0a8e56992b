import { NOTICE_KINDS } from '@kitwarden/contract/notices';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';
import { items } from '../items/tables';
import { threads } from '../threads/tables';

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    /** The last three are final. `claimed` is not, because the claim's response can be lost. */
    state: text({
      enum: ['pending', 'claimed', 'acknowledged', 'mailed', 'suppressed'],
    })
      .notNull()
      .default('pending'),
    threadId: uuid().references(() => threads.id, { onDelete: 'cascade' }),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    itemId: uuid().references(() => items.id, { onDelete: 'cascade' }),
    itemName: text(),
    /** How many more items the notice stands for. */
    otherItemCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.userId, table.state),
    index().on(table.threadId),
    index().on(table.senderId),
    index().on(table.itemId),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;
