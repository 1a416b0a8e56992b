import { z } from 'zod';
import { DECIMAL_MARKS } from './amount-parser';
import { errorBodySchema } from './errors';
import { itemFieldNameSchema, itemFieldsSchema } from './item-fields';
import { currencySchema } from './money';

/** UTF-8, then Central European, Western and UTF-16. */
export const IMPORT_ENCODINGS = [
  'utf-8',
  'windows-1250',
  'windows-1252',
  'utf-16',
] as const;
export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];

export const COLUMN_TARGETS = [
  ...itemFieldNameSchema.options,
  'kit',
  'ignored',
] as const;
const columnTargetSchema = z.enum(COLUMN_TARGETS);
export type ColumnTarget = z.infer<typeof columnTargetSchema>;

/** The targets that several columns can share. */
export const REPEATABLE_TARGETS: ColumnTarget[] = [
  'serials',
  'kit',
  'notes',
  'ignored',
];

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const answerSchema = z.enum([...DATE_ORDERS, ...DECIMAL_MARKS]);
export type ImportAnswer = z.infer<typeof answerSchema>;

const indexSchema = z.int().min(0);
const columnKeySchema = z.string().regex(/^\d{1,5}$/);

const importOptionsSchema = z
  .object({
    /** An index into the preview's `sheetNames`. */
    sheetIndex: indexSchema,
    /** Overrides the detected header row. 0 means that the file has none. */
    headerRowNumber: indexSchema,
    /**
     * By column index. Only `serials`, `kit` and `notes` take several columns:
     * a column that loses any other target to a chosen one goes to `notes`.
     */
    targets: z.record(columnKeySchema, columnTargetSchema),
    /** By column index: the `answer` of the reading that the user chose. */
    answers: z.record(columnKeySchema, answerSchema),
    /** For prices whose cell, row and header name no currency. */
    defaultCurrency: currencySchema,
    assignOwnNumbers: z.boolean(),
    /** Also adds the rows that `counts.registered` counts. */
    includeRegistered: z.boolean(),
    /** Without this, one row with an error refuses the whole import. */
    skipInvalidRows: z.boolean(),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptionsSchema>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom' });
    return z.NEVER;
  }
}

/** The text parts of a preview or an import. */
export const importFieldsSchema = z.object({
  encoding: z.enum(IMPORT_ENCODINGS).default('utf-8'),
  /** `ImportOptions` as JSON. */
  options: z
    .string()
    .transform(parseJson)
    .pipe(importOptionsSchema)
    .prefault('{}'),
});
export type ImportFields = z.infer<typeof importFieldsSchema>;

/**
 * The problems that only an import has, with their English text. A `{{name}}`
 * placeholder is filled from the problem's `values`.
 */
export const IMPORT_PROBLEMS = {
  // Errors
  missingName: 'This row has no name, manufacturer or model.',
  missingSerial: 'This row has no serial. It can be given an own number.',
  damagedSerial:
    'A spreadsheet took this serial for a number and lost digits. Format the column as text, then type the serial again.',
  errorValue:
    'This cell shows an error, or its formula was not calculated. Check it in the spreadsheet, then save the file again.',
  ambiguousDate: 'This date can be read in more than one way.',
  unknownCurrency: 'Kitwarden does not know this currency.',
  currencyConflict:
    'The price is in {{priceCurrency}}, but the row says {{rowCurrency}}.',
  extraCells:
    'This row has more cells than the header, so its values may be in the wrong columns.',

  // Reasons to skip a row
  alreadyImported: 'This row has already been imported.',
  alreadyRegistered: 'This serial is already registered, for {{name}}.',
  duplicateRow: 'Row {{row}} has the same serial and manufacturer.',
  notAnItem: 'This row is a total, a comment or a repeated header.',

  // Warnings
  unknownCategory: 'Kitwarden has no such category. It is kept in the notes.',
  nameShortened: 'The name is shortened. All of it is kept in the notes.',
} as const;
export type ImportProblemCode = keyof typeof IMPORT_PROBLEMS;

const importProblemSchema = z.object({
  code: z.enum([
    ...errorBodySchema.shape.code.options,
    ...(Object.keys(IMPORT_PROBLEMS) as ImportProblemCode[]),
  ]),
  /** A row with an error cannot be added. */
  severity: z.enum(['error', 'warning']),
  /** This and `value`, the cell's text, are null for a problem of the whole row. */
  columnIndex: indexSchema.nullable(),
  value: z.string().nullable(),
  values: errorBodySchema.shape.values,
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importRowSchema = z.object({
  /** As a spreadsheet program shows it, from 1. */
  rowNumber: z.int(),
  outcome: z.enum(['added', 'skipped', 'invalid']),
  /** A field that could not be read is empty, and has a problem. */
  item: itemFieldsSchema.extend({
    name: z.string(),
    serials: z.array(z.string()),
  }),
  kitNames: z.array(z.string()),
  /** `item.serials` is empty: with `assignOwnNumbers`, the import generates one. */
  needsOwnNumber: z.boolean(),
  problems: z.array(importProblemSchema),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importColumnSchema = z.object({
  /** From 0. Columns without a header or a value are not listed. */
  index: indexSchema,
  /** Empty when the column has none. */
  header: z.string(),
  /** The column's first value. */
  sample: z.string().nullable(),
  target: columnTargetSchema,
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

/** Asked when a column's own values do not settle how to read it. */
const importQuestionSchema = z.object({
  columnIndex: indexSchema,
  kind: z.enum(['dateOrder', 'decimalMark']),
  /** A cell of the column. */
  example: z.string(),
  /** Two or three. `value` is `example` as a calendar date or a decimal string. */
  readings: z.array(z.object({ answer: answerSchema, value: z.string() })),
  /** From the options. The import is refused while this is null. */
  answer: answerSchema.nullable(),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

/** Rows by outcome. */
export const importResultSchema = z.object({
  added: z.int(),
  skipped: z.int(),
  invalid: z.int(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importPreviewSchema = z.object({
  /** The non-empty sheets of an .xlsx, of which one is read. Empty for CSV. */
  sheetNames: z.array(z.string()),
  sheetIndex: indexSchema,
  /** 0 when there is none. The rows above it are a title, and are not read. */
  headerRowNumber: indexSchema,
  columns: z.array(importColumnSchema),
  questions: z.array(importQuestionSchema),
  /** Every non-empty row below the header. */
  rows: z.array(importRowSchema),
  /** The last three count the rows that an option affects, whether or not it is set. */
  counts: importResultSchema.extend({
    /** See `assignOwnNumbers`. */
    withoutSerial: z.int(),
    /** See `defaultCurrency`. */
    withoutCurrency: z.int(),
    /**
     * See `includeRegistered`: rows with `alreadyRegistered` or `duplicateRow`,
     * and imported rows with `itemDeleted` or `itemTransferred`.
     */
    registered: z.int(),
  }),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
