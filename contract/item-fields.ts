import { z } from 'zod';
import { categorySchema } from './categories';
import { calendarDateSchema } from './dates';
import { MAX_LENGTH } from './limits';
import { amountSchema, currencySchema } from './money';
import { serialListSchema } from './serials';
import { createNullableTextSchema, createTextSchema } from './text';
import { withErrorCode } from './validation';

/** The fields of an item that its owner edits. */
export const itemFieldsSchema = z.object({
  name: createTextSchema(MAX_LENGTH.itemName).min(1),
  category: categorySchema,
  manufacturer: createTextSchema(MAX_LENGTH.manufacturer),
  model: createTextSchema(MAX_LENGTH.model),
  serials: serialListSchema,
  purchaseDate: calendarDateSchema.nullable(),
  price: amountSchema.nullable(),
  currency: currencySchema.nullable(),
  seller: createNullableTextSchema(MAX_LENGTH.seller),
  warrantyEnd: calendarDateSchema.nullable(),
  warrantyNotes: createNullableTextSchema(MAX_LENGTH.warrantyNotes),
  notes: createNullableTextSchema(MAX_LENGTH.notes),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export const itemFieldNameSchema = itemFieldsSchema.keyof();
export type ItemFieldName = keyof ItemFields;

export const ITEM_DEFAULTS = {
  manufacturer: '',
  model: '',
  purchaseDate: null,
  price: null,
  currency: null,
  seller: null,
  warrantyEnd: null,
  warrantyNotes: null,
  notes: null,
} satisfies Partial<ItemFields>;

/** All fields of an item, with the rule that spans two of them. */
export const completeItemSchema = itemFieldsSchema.refine(
  item => item.price === null || item.currency !== null,
  { ...withErrorCode('currencyRequired'), path: ['currency'] },
);
