import { z } from 'zod';
import { timestampSchema } from './dates';
import { documentSchema } from './files';
import { flagSchema } from './flags';
import { historyEventSchema } from './history';
import { idSchema } from './ids';
import { itemFieldsSchema } from './item-fields';
import { loanSchema } from './loans';
import { serviceEntrySchema } from './services';
import { ITEM_STATUSES } from './status';
import { transferSchema } from './transfers';

/** The whole record of an item, as its owner's devices keep it. */
export const itemSchema = itemFieldsSchema.extend({
  id: idSchema,
  status: z.enum(ITEM_STATUSES),
  /** The read-only copy that a seller keeps after a `keepPrivate` transfer. */
  archived: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** When the server first saw each of `serials` on this item. */
  serialRecords: z.array(
    z.object({ serial: z.string(), recordedAt: timestampSchema }),
  ),
  /** The cover first. */
  photoKeys: z.array(idSchema),
  /** This list and the next three are sorted newest first. */
  documents: z.array(documentSchema),
  services: z.array(serviceEntrySchema),
  loans: z.array(loanSchema),
  history: z.array(historyEventSchema),
  /** Set when `history` is cut short: the cursor for the older events. */
  historyCursor: z.string().nullable(),
  /** Every `transferred` event, oldest first, however long the history is. */
  ownerChanges: z.array(
    historyEventSchema.pick({ at: true, actorAlias: true }),
  ),
  flag: flagSchema.nullable(),
  transfer: transferSchema.nullable(),
  kitIds: z.array(idSchema),
});
export type Item = z.infer<typeof itemSchema>;

export const deletedItemSchema = itemSchema
  .pick({ id: true, name: true, category: true, serials: true })
  .extend({ deletedAt: timestampSchema, purgeAt: timestampSchema });
export type DeletedItem = z.infer<typeof deletedItemSchema>;
