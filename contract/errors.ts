import { z } from 'zod';
import {
  MAX_FILE_MEGABYTES,
  MAX_LENGTH,
  MAX_PHOTOS_PER_ITEM,
  MIN_LENGTH,
} from './limits';

/**
 * Every error of the API: its HTTP status and English message. A `{{name}}`
 * placeholder is filled from the error's `values`.
 */
export const ERRORS = {
  // Field validation
  required: [400, 'Fill in this field.'],
  invalidValue: [400, 'This value is not valid.'],
  tooShort: [400, 'Use at least {{min}} characters.'],
  tooLong: [400, 'Use at most {{max}} characters.'],
  tooMany: [400, 'The limit is {{max}}.'],
  invalidCharacters: [
    400,
    'This text contains a character that cannot be saved.',
  ],
  invalidEmail: [400, 'Enter an e-mail address such as name@example.com.'],
  invalidDate: [400, 'This is not a valid date.'],
  dateInFuture: [400, 'This date is in the future.'],
  dueBeforeStart: [400, 'The due date cannot be before the start date.'],
  serialLength: [
    400,
    `Serial must be ${MIN_LENGTH.serial}–${MAX_LENGTH.serial} characters.`,
  ],
  serialPlaceholder: [
    400,
    'This is not a serial. If the gear has none, give it an own number.',
  ],
  severalSerials: [400, 'Enter one serial at a time.'],
  invalidAmount: [400, 'Enter an amount such as 1299.50.'],
  ambiguousAmount: [
    400,
    'This could mean {{grouped}} or {{fractional}}. Type it without a thousands separator, with at most two decimals.',
  ],
  currencyRequired: [400, 'Choose a currency.'],

  // Requests
  malformedRequest: [400, 'The request could not be read.'],
  unauthorized: [401, 'Sign in again.'],
  notFound: [404, 'This could not be found.'],
  bodyTooLarge: [413, 'The request is too large.'],
  internalError: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'Kitwarden is unavailable right now. Try again soon.'],

  // Accounts
  invalidSignInCode: [400, 'The code is wrong or has expired.'],
  accountSuspended: [403, 'This account has been suspended.'],
  aliasRequired: [409, 'Choose an alias first.'],
  tooManySignInAttempts: [429, 'Too many attempts, try later.'],

  // Items
  itemReadOnly: [409, 'This item is read-only while its transfer is pending.'],
  itemArchived: [409, 'This item is archived and read-only.'],
  alreadyLent: [409, 'This item is already lent.'],
  flaggedSinceDeletion: [
    409,
    'This item has since been reported lost or stolen, so it was not deleted.',
  ],
  limitReached: [409, 'The limit of {{max}} has been reached.'],
  itemDeleted: [410, 'This item has been deleted.'],
  itemTransferred: [410, 'This item has been transferred to its new owner.'],
  entryDeleted: [410, 'This entry has been deleted.'],

  // Files
  emptyFile: [400, 'The file is empty.'],
  tooManyPhotos: [
    409,
    `An item can have at most ${MAX_PHOTOS_PER_ITEM} photos.`,
  ],
  fileTooLarge: [413, `The file is larger than ${MAX_FILE_MEGABYTES} MB.`],
  unsupportedPhoto: [415, 'This file is not a JPEG, PNG or WebP image.'],
  unsupportedDocument: [415, 'This file is neither a PDF nor an image.'],
  unsupportedHeic: [
    415,
    'This picture is in HEIC format. Choose it from the photo library, or save it as JPEG.',
  ],
  corruptImage: [422, 'This picture is damaged and cannot be opened.'],
  imageTooLarge: [422, 'This picture has more than {{max}} megapixels.'],

  // Flags and checks
  alreadyFlagged: [409, 'This item has already been reported.'],
  flagClosed: [409, 'This report has ended.'],
  ownFlag: [409, 'This is your own report.'],
  tooManyChecks: [429, 'Too many checks, try later.'],
  tooManyFlags: [429, 'Too many items reported, try later.'],

  // Threads and moderation
  blocked: [403, 'Owner is not accepting messages.'],
  ownerOnly: [403, 'Only the owner can do this.'],
  threadReadOnly: [409, 'This conversation is read-only.'],
  tooManyMessages: [429, 'Too many messages, try later.'],
  tooManyReports: [429, 'Too many reports to the moderator, try later.'],

  // Transfers
  invalidTransferCode: [404, 'This transfer code is wrong or no longer valid.'],
  ownTransfer: [409, 'You cannot accept your own transfer.'],
  transferWhileFlagged: [
    409,
    'An item reported lost or stolen cannot be transferred.',
  ],
  transferWhileLent: [
    409,
    'A lent item cannot be transferred until it is returned.',
  ],
  transferClosed: [409, 'This transfer has already ended.'],
  tooManyTransferAttempts: [429, 'Too many wrong codes, try later.'],

  // Imports and photo readings
  tooManyRows: [
    413,
    'The file has more than {{max}} rows. Split it and import the parts.',
  ],
  unsupportedSpreadsheet: [
    415,
    'This file cannot be read as a spreadsheet. Save it as CSV or .xlsx.',
  ],
  wrongEncoding: [
    422,
    'This file is not saved as {{encoding}}. Choose the encoding that it was saved in.',
  ],
  unclosedQuote: [422, 'A quotation mark in row {{row}} is never closed.'],
  invalidRows: [422, 'Some rows have errors. Fix them, or leave them out.'],
  spreadsheetTooLarge: [
    413,
    'This spreadsheet is too large to read. Copy the gear into smaller files, and import those.',
  ],
  noRows: [422, 'The file has no rows to import.'],
  unreadablePhoto: [415, 'This file is not a JPEG, HEIC or RAW photo.'],
  truncatedPhoto: [
    422,
    'The camera details in this photo could not be read to the end.',
  ],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;
export type ErrorValues = Record<string, string | number>;

/** What went wrong, in a form that each language can put into words. */
export interface Problem {
  code: ErrorCode;
  /** Path of the offending request field, such as `serials.0`. */
  field?: string;
  values?: ErrorValues;
}

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  field: z.string().optional(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
