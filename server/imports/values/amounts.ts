import { DECIMAL_MARKS, parseAmount } from '@kitwarden/contract/amount-parser';
import { amountSchema, type Currency } from '@kitwarden/contract/money';
import type { Reading } from '../columns/settle-column';
import type { Cell } from '../sheets/sheet';

const MAX_DECIMAL_PLACES = 4;
const CURRENCY_SIGN = /[\p{L}\p{Sc}]/gu;

/** Returns "Ft" for "1,299 Ft", and "" for a bare number. */
function getCurrencySign(amountText: string): string {
  return amountText.match(CURRENCY_SIGN)?.join('') ?? '';
}

export function hasCurrencySign(amountText: string): boolean {
  return amountText.search(CURRENCY_SIGN) !== -1;
}

/** Reads a code or a sign, such as "huf", "Ft" or "€". `expected` settles "$". */
export function parseCurrency(
  text: string,
  expected: Currency | null = null,
): Currency | null {
  const parsed = parseAmount(`1 ${text}`, { currency: expected });
  return hasCurrencySign(text) && parsed.kind === 'valid'
    ? parsed.currency
    : null;
}

/** `currency` is the one written in the cell, else `expected`. */
export function parseAmountCell(
  { text, number }: Cell,
  expected: Currency | null,
): { readings: Reading[]; currency: Currency | null } {
  if (number !== undefined) {
    const decimal = number.toFixed(MAX_DECIMAL_PLACES);
    const value = amountSchema.safeParse(decimal).data;
    const sign = getCurrencySign(text);
    return {
      readings: value ? DECIMAL_MARKS.map(answer => ({ answer, value })) : [],
      currency: sign === '' ? expected : parseCurrency(sign, expected),
    };
  }

  // The currency can rule out a well-formed reading: "129.900 Ft" is never 129.90.
  const unmarked = parseAmount(text, { currency: expected });
  const amounts = DECIMAL_MARKS.flatMap(decimalMark => {
    const parsed = parseAmount(text, { currency: expected, decimalMark });
    return parsed.kind === 'valid' ? { ...parsed, decimalMark } : [];
  }).filter(
    ({ amount }) => unmarked.kind !== 'valid' || amount === unmarked.amount,
  );
  return {
    readings: amounts.map(({ decimalMark, amount }) => ({
      answer: decimalMark,
      value: amount,
    })),
    currency: amounts[0]?.currency ?? expected,
  };
}
