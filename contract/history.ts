import { z } from 'zod';
import { timestampSchema } from './dates';
import { documentFieldsSchema } from './files';
import { flagTypeSchema } from './flags';
import { idSchema } from './ids';
import { itemFieldNameSchema, itemFieldsSchema } from './item-fields';
import { loanFieldsSchema } from './loans';
import { serviceFieldsSchema } from './services';

export const HISTORY_KINDS = [
  'created',
  'edited',
  'service',
  'lent',
  'returned',
  'flagged',
  'recovered',
  'transferred',
  'docAdded',
] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

const historyDetailsSchema = z.object({
  /** The user's own text: a borrower, a service description or a document title. */
  summary: z.string().optional(),
  flagType: flagTypeSchema.optional(),
  /** The values that an `edited` event replaced, in the item or in one of its entries. */
  previousValues: z
    .object({
      ...itemFieldsSchema.shape,
      ...loanFieldsSchema.shape,
      ...serviceFieldsSchema.shape,
      ...documentFieldsSchema.shape,
    })
    .partial()
    .optional(),
});
export type HistoryDetails = z.infer<typeof historyDetailsSchema>;

/** Holds no sentence, so that each reader sees it in their own language. */
export const historyEventSchema = z.object({
  id: idSchema,
  kind: z.enum(HISTORY_KINDS),
  at: timestampSchema,
  /** For `transferred`, the former owner. Null once that account is deleted. */
  actorAlias: z.string().nullable(),
  /** Only the item's own fields. */
  changedFields: z.array(itemFieldNameSchema),
  /** Private to the owner who caused the event: a transfer sets it to null. */
  details: historyDetailsSchema.nullable(),
});
export type HistoryEvent = z.infer<typeof historyEventSchema>;
