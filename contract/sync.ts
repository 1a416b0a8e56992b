import { z } from 'zod';
import { idSchema } from './ids';
import { itemSchema } from './items';
import { kitSchema } from './kits';

export const syncPageSchema = z.object({
  /** Opaque. The next request sends it as `since`. */
  cursor: z.string(),
  more: z.boolean(),
  /**
   * This page starts a full sync: `since` was absent, or unknown to the server
   * after a restore from backup. Items that the full sync omits no longer exist.
   */
  reset: z.boolean(),
  items: z.array(itemSchema),
  /** Ids of items that were deleted or transferred away. */
  removed: z.array(idSchema),
  /** All of the owner's kits, or null when the device's list is still current. */
  kits: z.array(kitSchema).nullable(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
