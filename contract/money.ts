import Big from 'big.js';
import { z } from 'zod';
import { withErrorCode } from './validation';

export const CURRENCIES = [
  'HUF',
  'EUR',
  'USD',
  'GBP',
  'CHF',
  'AUD',
  'CAD',
  'CNY',
  'CZK',
  'DKK',
  'HKD',
  'JPY',
  'NOK',
  'NZD',
  'PLN',
  'RON',
  'RSD',
  'SEK',
  'UAH',
] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;

export interface Money {
  amount: string;
  currency: Currency;
}

const DECIMAL_STRING = /^\d{1,12}(?:\.\d{1,4})?$/;

export function isDecimalString(text: string): boolean {
  return DECIMAL_STRING.test(text);
}

/**
 * Two decimals, or as many as the value needs. Equal amounts have equal
 * strings, so retyping "48.5" for "48.50" is not an edit.
 */
export function canonicalizeAmount(decimal: string | Big): string {
  const value = new Big(decimal);
  return value.round(2).eq(value) ? value.toFixed(2) : value.toFixed();
}

/** A non-negative decimal string. The output is canonical. */
export const amountSchema = z
  .string()
  .refine(isDecimalString, { ...withErrorCode('invalidAmount'), abort: true })
  .overwrite(canonicalizeAmount);

/** Exact totals of the priced entries, in the order of `CURRENCIES`. */
export function sumPricesByCurrency(
  entries: readonly { price: string | null; currency: Currency | null }[],
): Money[] {
  const totals = new Map<Currency, Big>();
  for (const { price, currency } of entries) {
    if (price !== null && currency !== null) {
      totals.set(currency, new Big(price).plus(totals.get(currency) ?? 0));
    }
  }
  return CURRENCIES.flatMap(currency => {
    const total = totals.get(currency);
    return total ? [{ amount: canonicalizeAmount(total), currency }] : [];
  });
}
