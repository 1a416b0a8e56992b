import { z } from 'zod';
import { MAX_ITEMS_PER_REQUEST } from './limits';

/** Lower case, so that ids compare equal to those that PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export function createIdListSchema(
  maxCount: number,
): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .max(maxCount)
    .overwrite(ids => [...new Set(ids)]);
}

export const itemIdsSchema = createIdListSchema(MAX_ITEMS_PER_REQUEST);
