import { z } from 'zod';
import { timestampSchema } from './dates';
import { idSchema } from './ids';
import { MAX_LENGTH, MIN_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { createTextSchema } from './text';
import { withErrorCode } from './validation';

export const LANGUAGES = ['hu', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_LENGTH.email, { abort: true })
  .refine(
    address => z.regexes.email.test(address),
    withErrorCode('invalidEmail'),
  );

const SIGN_IN_CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .refine(code => SIGN_IN_CODE.test(code), withErrorCode('invalidSignInCode'));

const aliasSchema = createTextSchema(MAX_LENGTH.alias)
  .min(MIN_LENGTH.alias)
  // Other users read an alias inside a sentence, which these could reshape.
  .refine(
    alias => !/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/u.test(alias),
    withErrorCode('invalidCharacters'),
  );

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const profileSchema = z.object({
  alias: aliasSchema,
  language: languageSchema,
  pushEnabled: z.boolean(),
  /** An IANA name. Reminders are sent at 09:00 in this zone. */
  timeZone: z.string().max(64).refine(isTimeZone),
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = profileSchema.extend({
  id: idSchema,
  email: emailSchema,
  /** Null until the user chooses one after the first sign-in. */
  alias: aliasSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
