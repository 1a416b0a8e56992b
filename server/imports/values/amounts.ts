import { DECIMAL_MARKS, parseAmount } from '@kitwarden/contract/amount-parser';
import { amountSchema, type Currency } from '@kitwarden/contract/money';
import type { Reading } from '../columns/settle-column';
import type { Cell } from '../sheets/sheet';

const MAX_DECIMAL_PLACES = 4;

export function hasCurrencySign(amountText: string): boolean {
  return /[\p{L}\p{Sc}]/u.test(amountText);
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
  { text, type }: Cell,
  expected: Currency | null,
): { readings: Reading[]; currency: Currency | null } {
  if (type === 'number') {
    const decimal = Number(text).toFixed(MAX_DECIMAL_PLACES);
    const value = amountSchema.safeParse(decimal).data;
    return {
      readings: value ? DECIMAL_MARKS.map(answer => ({ answer, value })) : [],
      currency: expected,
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
