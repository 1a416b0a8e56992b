import { z } from 'zod';
import { MAX_LENGTH, MAX_SERIALS_PER_ITEM, MIN_LENGTH } from './limits';
import { foldText, storableStringSchema } from './text';
import { withErrorCode } from './validation';

const SEPARATORS =
  /[\p{White_Space}\p{Dash}\p{Default_Ignorable_Code_Point}\p{Cf}\p{Cc}\u2043\u2800.·•‧∙⋅。・/\\⁄∕∖⧸⧹]/gu;

/** The only form in which a serial is stored, searched and indexed. */
export function normalizeSerial(text: string): string {
  // Removing a separator can join a letter to an accent, hence the last step.
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .normalize('NFKC');
}

const LOOKALIKES: Record<string, string> = {
  O: '0',
  I: '1',
  L: '1',
  S: '5',
  B: '8',
  Z: '2',
};

function foldLookalikes(text: string): string {
  return foldText(text)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[OILSBZ]/g, letter => LOOKALIKES[letter] ?? letter);
}

// Longest first, so that "SERIALNUMBER" is not cut short at "SERIAL".
const LABELS = [
  'SERIALNUMBER',
  'SERIENNUMMER',
  'SOROZATSZAM',
  'SZERIASZAM',
  'GYARISZAM',
  'SERIALNUM',
  'GYARISZ',
  'SORSZAM',
  'SERIAL',
  'SERIEN',
  'BODY',
  'GYSZ',
  'SER',
  'SN',
  'NO',
  'NR',
];
const LEADING_LABELS_AND_ZEROS = new RegExp(
  `^(?:${LABELS.map(foldLookalikes).join('|')}|0)+`,
);

/** What a box prints or encodes around the serial, which is the first group. */
const BOX_LABEL_FORMATS = [
  // GS1: an optional product number in field 01, then the serial in field 21.
  /^(?:\(01\)\d{14})?\(21\)([^(]+)/,
  /^01\d{14}21(.+)$/,
  // Sony: S01-1234567-A.
  /^S[0O][1IL](\w{7})[A-Z]$/,
];

/** The serial as it appears on the gear itself. `serial` must be normalised. */
export function removeBoxLabelFormat(serial: string): string {
  const match = BOX_LABEL_FORMATS.map(format => format.exec(serial)).find(
    Boolean,
  );
  return match?.[1] ?? serial;
}

const REMARKS = /^N°|\(\D*\)/g;

function toSimilarityKey(serial: string): string {
  const folded = foldLookalikes(
    removeBoxLabelFormat(serial).replace(REMARKS, ''),
  );
  return folded.replace(LEADING_LABELS_AND_ZEROS, '') || folded || serial;
}

/**
 * Two serials are similar when they share a key: they differ only by
 * look-alike characters, leading zeros, punctuation or a label such as "S/N".
 * Edit distance is avoided on purpose, because serials are sequential and a
 * neighbouring number belongs to someone else's gear. `serial` must be normalised.
 */
export function getSimilarityKeys(
  serial: string,
): [key: string] | [key: string, alternateKey: string] {
  const key = toSimilarityKey(serial);
  // A leading S is part of the serial, or a label: a barcode's data identifier or the S of "S/Nr".
  return serial.startsWith('S')
    ? [key, toSimilarityKey(serial.slice(1))]
    : [key];
}

const PLACEHOLDER_WORDS = new Set([
  'empty',
  'missing',
  'na',
  'nil',
  'none',
  'noserial',
  'noserialnumber',
  'nosn',
  'notapplicable',
  'notavailable',
  'null',
  'tba',
  'tbc',
  'tbd',
  'todo',
  'unknown',
  'hianyzik',
  'ismeretlen',
  'nemismert',
  'nemtudom',
  'nincs',
  'nincsadat',
  'nincsen',
  'nincssorozatszam',
  'olvashatatlan',
]);
const PLACEHOLDER_FILLER = /^(?:0*|x+|[?_*#]+)$/;

/** True for what people type when the gear has no serial: "none", "-", "000". */
export function isPlaceholderSerial(text: string): boolean {
  if (text.trim() === '') {
    return false;
  }
  const folded = foldText(normalizeSerial(text));
  return PLACEHOLDER_WORDS.has(folded) || PLACEHOLDER_FILLER.test(folded);
}

function hasValidLength(serial: string): boolean {
  const characterCount = [...serial].length;
  return (
    characterCount >= MIN_LENGTH.serial && characterCount <= MAX_LENGTH.serial
  );
}

/** "6012345,7012345" would match neither of its serials. */
function isSingleSerial(serial: string): boolean {
  const parts = serial
    .split(/[,;]/)
    .filter(part => /\d/.test(part) && part.length > MIN_LENGTH.serial);
  return parts.length < 2;
}

/** A serial to check. The output is normalised. */
export const serialQuerySchema = storableStringSchema
  .overwrite(normalizeSerial)
  .refine(isSingleSerial, withErrorCode('severalSerials'))
  .refine(hasValidLength, withErrorCode('serialLength'));

/** A serial to store. The output is normalised. */
export const serialSchema = z
  .string()
  .refine(
    text => !isPlaceholderSerial(text),
    withErrorCode('serialPlaceholder'),
  )
  .pipe(serialQuerySchema);

export const serialListSchema = z
  .array(serialSchema)
  .min(1)
  .max(MAX_SERIALS_PER_ITEM)
  .overwrite(serials => [...new Set(serials)]);
