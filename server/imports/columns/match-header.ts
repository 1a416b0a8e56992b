import { COLUMN_TARGETS, type ColumnTarget } from '@kitwarden/contract/imports';
import type { Currency } from '@kitwarden/contract/money';
import { foldText } from '@kitwarden/contract/text';
import { parseCurrency } from '../values/amounts';
import { KNOWN_HEADERS } from './known-headers';

export interface HeaderMatch {
  target: ColumnTarget;
  /** Lower is a better fit for `target`. */
  rank: number;
}

const MAX_HEADER_LENGTH = 200;
/** Bounds the search for a header among cells of long text. */
const MAX_KEY_WORD_COUNT = 10;
// Homebox writes "HB.name" and "HB.field.Mount", Shelf "cf:brand, type:option".
const VENDOR_MARKUP = /^HB\.(?:field\.)?|^cf:|,\s?type:.*$/gi;
const PARENTHESES = /\(.*?\)|\[.*?\]/g;
const WORD = /\p{L}+|\p{N}+|\p{Sc}/gu;

/** The header as a label in the notes. */
export function getHeaderLabel(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(VENDOR_MARKUP, '')
    .replace(/:$/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for "Serial No." and "serial_no", and for "Ár (bruttó)" and "ar Ft". */
function getHeaderKey(header: string): string {
  const label = getHeaderLabel(header).replace(PARENTHESES, '');
  const words = label.match(WORD)?.slice(-MAX_KEY_WORD_COUNT) ?? [];
  return foldText(words.filter(word => parseCurrency(word) === null).join(''));
}

const KNOWN_KEYS = COLUMN_TARGETS.flatMap(target =>
  KNOWN_HEADERS[target].map((header, rank) => ({
    key: getHeaderKey(header),
    match: { target, rank },
  })),
);
// "Serial 2", "Body serial" and "Váz gyári száma": a serial left in the notes
// protects nothing.
const QUALIFIED_SERIAL_KEY =
  /(?:^sn|serial(?:number|no)?|(?:sorozat|gyari|szeria)szama?)\d?$/;

export function matchHeader(header: string): HeaderMatch | undefined {
  const key = getHeaderKey(header);
  return QUALIFIED_SERIAL_KEY.test(key)
    ? { target: 'serials', rank: 0 }
    : KNOWN_KEYS.find(known => known.key === key)?.match;
}

export function isAnyHeader(header: string, candidates: string[]): boolean {
  return candidates.map(getHeaderKey).includes(getHeaderKey(header));
}

export function countKnownHeaders(texts: string[]): number {
  return new Set(texts.filter(matchHeader)).size;
}

/** The currency in "Ár (Ft)" or "Price EUR". */
export function findHeaderCurrency(
  header: string,
  expected: Currency | null,
): Currency | null {
  const words = getHeaderLabel(header).match(WORD) ?? [];
  return words.flatMap(word => parseCurrency(word, expected) ?? [])[0] ?? null;
}
