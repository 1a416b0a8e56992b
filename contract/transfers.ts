import { z } from 'zod';
import { timestampSchema } from './dates';
import { idSchema } from './ids';
import { itemFieldsSchema } from './item-fields';
import { TRANSFER_CODE_LENGTH } from './limits';
import { normalizeSerial } from './serials';
import { withErrorCode } from './validation';

const TRANSFER_CODE = new RegExp(`^[A-Z0-9]{${TRANSFER_CODE_LENGTH}}$`);

/** Case, spaces and hyphens in a typed code do not matter. */
export const transferCodeSchema = z
  .string()
  .overwrite(normalizeSerial)
  .refine(
    code => TRANSFER_CODE.test(code),
    withErrorCode('invalidTransferCode'),
  );

/** An open transfer, as the item's owner sees it. */
export const transferSchema = z.object({
  id: idSchema,
  code: z.string(),
  expiresAt: timestampSchema,
  keepPrivate: z.boolean(),
});
export type Transfer = z.infer<typeof transferSchema>;

/** What the holder of a code sees before accepting or declining. */
export const transferPreviewSchema = z.object({
  item: itemFieldsSchema.pick({
    name: true,
    category: true,
    manufacturer: true,
    model: true,
    serials: true,
  }),
  fromAlias: z.string().nullable(),
  expiresAt: timestampSchema,
  keepPrivate: z.boolean(),
  photoCount: z.int(),
  /** Zero with `keepPrivate`. */
  documentCount: z.int(),
  serviceCount: z.int(),
});
export type TransferPreview = z.infer<typeof transferPreviewSchema>;
