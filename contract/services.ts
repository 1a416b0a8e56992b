import { z } from 'zod';
import { calendarDateSchema } from './dates';
import { createIdListSchema, idSchema } from './ids';
import { MAX_DOCUMENTS_PER_ITEM, MAX_LENGTH } from './limits';
import { amountSchema, currencySchema } from './money';
import { createTextSchema } from './text';
import { withErrorCode } from './validation';

export const serviceFieldsSchema = z.object({
  date: calendarDateSchema,
  provider: createTextSchema(MAX_LENGTH.provider),
  description: createTextSchema(MAX_LENGTH.serviceDescription).min(1),
  cost: amountSchema.nullable(),
  currency: currencySchema.nullable(),
  documentIds: createIdListSchema(MAX_DOCUMENTS_PER_ITEM),
});
export type ServiceFields = z.infer<typeof serviceFieldsSchema>;

export const SERVICE_DEFAULTS = {
  provider: '',
  cost: null,
  currency: null,
  documentIds: [],
} satisfies Partial<ServiceFields>;

/** All fields of a service entry, with the rule that spans two of them. */
export const completeServiceSchema = serviceFieldsSchema.refine(
  service => service.cost === null || service.currency !== null,
  { ...withErrorCode('currencyRequired'), path: ['currency'] },
);

export const serviceEntrySchema = serviceFieldsSchema.extend({ id: idSchema });
export type ServiceEntry = z.infer<typeof serviceEntrySchema>;
