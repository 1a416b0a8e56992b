import {
  type ItemFields,
  itemFieldsSchema,
} from '@kitwarden/contract/item-fields';
import type { Item } from '@kitwarden/contract/items';
import type { Currency } from '@kitwarden/contract/money';
import { serialSchema } from '@kitwarden/contract/serials';
import { withErrorCode } from '@kitwarden/contract/validation';
import { compact, difference, intersection, uniq } from 'es-toolkit';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Change } from '../../gear/change';
import { pickEditedFields } from '../../gear/edited-fields';
import type { Attachment } from '../../store/gear-replica';
import { moneyInputSchema, toMoneyInput } from '../forms/money-input';

/** Blank rows are ignored, as long as one serial remains. */
const serialRowsSchema = z
  .array(
    z.object({
      text: z
        .string()
        .transform(text => text.trim() || null)
        .pipe(serialSchema.nullable()),
    }),
  )
  .refine(rows => rows.some(row => row.text !== null), {
    ...withErrorCode('serialLength'),
    path: [0, 'text'],
  })
  .transform(rows => uniq(compact(rows.map(row => row.text))));

export const itemFormSchema = itemFieldsSchema.extend({
  serials: serialRowsSchema,
  price: moneyInputSchema,
  /** Stored and newly picked photos, the cover first. */
  photoKeys: z.array(z.string()),
  /** The newly picked ones. */
  attachments: z.array(z.custom<Attachment>()),
});
export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;
export type ItemFormControl = Control<ItemFormInput, unknown, ItemFormOutput>;

export function toItemFormInput(
  fields: ItemFields,
  photoKeys: string[],
  defaultCurrency: Currency,
): ItemFormInput {
  return {
    ...fields,
    serials: (fields.serials.length > 0 ? fields.serials : ['']).map(text => ({
      text,
    })),
    price: toMoneyInput(fields.price, fields.currency ?? defaultCurrency),
    photoKeys,
    attachments: [],
  };
}

/**
 * `original` is the item as it was when the form opened, so a field that another
 * device has changed since is not sent back. It is undefined for a new item.
 */
export function toItemChanges(
  itemId: string,
  original: Item | undefined,
  values: ItemFormOutput,
): Change[] {
  const { price, photoKeys, attachments, ...otherFields } = values;
  const fields = {
    ...otherFields,
    price: price?.amount ?? null,
    currency: price?.currency ?? otherFields.currency,
  };
  const storedKeys = original?.photoKeys ?? [];

  const changes: Change[] = [
    original
      ? {
          kind: 'editItem',
          itemId,
          fields: pickEditedFields(original, fields),
        }
      : { kind: 'createItem', itemId, fields },
    // Removals come first, so that they make room for the additions.
    ...difference(storedKeys, photoKeys).map((fileKey): Change => ({
      kind: 'deleteFile',
      itemId,
      fileKey,
    })),
    ...attachments.map(({ file }): Change => ({
      kind: 'addPhoto',
      itemId,
      file,
    })),
  ];

  const [coverKey] = photoKeys;
  const defaultCoverKey =
    intersection(storedKeys, photoKeys)[0] ?? attachments[0]?.file.fileKey;
  if (coverKey !== undefined && coverKey !== defaultCoverKey) {
    changes.push({ kind: 'setCoverPhoto', itemId, fileKey: coverKey });
  }
  return changes;
}
