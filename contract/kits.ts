import { z } from 'zod';
import { idSchema, itemIdsSchema } from './ids';
import { MAX_LENGTH } from './limits';
import { createTextSchema } from './text';

export const kitNameSchema = createTextSchema(MAX_LENGTH.kitName).min(1);

/** A named set of one owner's items. Membership is in `Item.kitIds`. */
export const kitSchema = z.object({ id: idSchema, name: kitNameSchema });
export type Kit = z.infer<typeof kitSchema>;

/** Members change by difference, so edits from two devices both hold. */
export const kitChangesSchema = z
  .object({
    name: kitNameSchema,
    addItemIds: itemIdsSchema,
    removeItemIds: itemIdsSchema,
  })
  .partial();
export type KitChanges = z.infer<typeof kitChangesSchema>;
