import {
  canonicalizeAmount,
  CURRENCIES,
  type Currency,
  isDecimalString,
} from './money';

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export type ParsedAmount =
  /** `currency` is the one written in the text, else the expected one. */
  | { kind: 'valid'; amount: string; currency: Currency | null }
  /** Both readings of a text such as "1.299", as decimal strings. */
  | { kind: 'ambiguous'; grouped: string; fractional: string }
  | { kind: 'invalid' };

export interface AmountContext {
  /** The currency to assume when the text names none. */
  currency: Currency | null;
  /** When known, the text is read with this decimal mark only. */
  decimalMark?: DecimalMark;
}

/** A sign that several currencies share lists the likeliest one first. */
const CURRENCY_SIGNS = new Map<string, Currency[]>([
  ...CURRENCIES.map((code): [string, Currency[]] => [code, [code]]),
  ['FT', ['HUF']],
  ['FORINT', ['HUF']],
  ['€', ['EUR']],
  ['EURO', ['EUR']],
  ['EURÓ', ['EUR']],
  ['$', ['USD', 'AUD', 'CAD', 'HKD', 'NZD']],
  ['US$', ['USD']],
  ['£', ['GBP']],
  ['¥', ['JPY', 'CNY']],
  ['KČ', ['CZK']],
  ['ZŁ', ['PLN']],
  ['LEI', ['RON']],
]);

/** Nobody writes three decimals in these, so "129.900" has one reading. */
const WHOLE_UNIT_CURRENCIES: readonly (Currency | null)[] = ['HUF', 'JPY'];

const MAX_TEXT_LENGTH = 64;
// The digits may be followed by the Hungarian price suffix, as in "129 900,- Ft".
const SIGN_DIGITS_SIGN =
  /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,] ?[-–—]*)?(\D*)$/;

/** Reads an amount as people write it: "1 299,50", "$1,299.50", "129.900 Ft". */
export function parseAmount(
  text: string,
  context: AmountContext,
): ParsedAmount {
  const cleanText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/’/g, "'")
    .trim();
  const match =
    cleanText.length <= MAX_TEXT_LENGTH && SIGN_DIGITS_SIGN.exec(cleanText);
  if (!match) {
    return { kind: 'invalid' };
  }
  const [, prefix = '', digits = '', suffix = ''] = match;
  const currency = resolveCurrency(prefix + suffix, context.currency);
  if (currency === undefined) {
    return { kind: 'invalid' };
  }

  const marks = context.decimalMark ? [context.decimalMark] : DECIMAL_MARKS;
  const readings = marks.flatMap(mark => readDecimal(digits, mark) ?? []);
  const grouped = readings.find(reading => !reading.includes('.'));
  const fractional = readings.find(reading => reading.includes('.'));
  const isWholeUnit = WHOLE_UNIT_CURRENCIES.includes(currency);
  if (grouped && fractional && !isWholeUnit) {
    return { kind: 'ambiguous', grouped, fractional };
  }
  // "1249.900 Ft" lacks a group separator far more often than it has decimals.
  if (
    !grouped &&
    fractional &&
    isWholeUnit &&
    !context.decimalMark &&
    /\.\d{3}$/.test(fractional)
  ) {
    return {
      kind: 'ambiguous',
      grouped: fractional.replace('.', ''),
      fractional,
    };
  }
  const amount = grouped ?? fractional;
  return amount
    ? { kind: 'valid', amount: canonicalizeAmount(amount), currency }
    : { kind: 'invalid' };
}

/** Returns undefined for a sign that is not a known currency. */
function resolveCurrency(
  signText: string,
  expected: Currency | null,
): Currency | null | undefined {
  const sign = signText.replace(/[ .]/g, '').toUpperCase();
  if (sign === '') {
    return expected;
  }
  const candidates = CURRENCY_SIGNS.get(sign) ?? [];
  return candidates.find(currency => currency === expected) ?? candidates[0];
}

const INTEGER_PART = /^(?:\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*)$/;

/** Returns null when `digits` is not well formed under `decimalMark`. */
function readDecimal(digits: string, decimalMark: DecimalMark): string | null {
  const [integerPart = '', fraction, ...excess] = digits.split(decimalMark);
  if (excess.length > 0 || !INTEGER_PART.test(integerPart)) {
    return null;
  }
  const integer = integerPart.replace(/\D/g, '') || '0';
  const decimal = fraction === undefined ? integer : `${integer}.${fraction}`;
  return isDecimalString(decimal) ? decimal : null;
}
