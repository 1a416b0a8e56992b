import { z } from 'zod';
import { withErrorCode } from './validation';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

export const storableStringSchema = z
  .string()
  .refine(
    text => !UNSTORABLE_CHARACTER.test(text),
    withErrorCode('invalidCharacters'),
  );

/** Trimmed, NFC-normalised text. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return storableStringSchema.normalize('NFC').trim().max(maxLength);
}

/** Like `createTextSchema`, with empty text read as null. */
export function createNullableTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite(text => text || null);
}

/** Lower case without accents, for comparing what people type. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/ø/g, 'o')
    .replace(/ł/g, 'l');
}
