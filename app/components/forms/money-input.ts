import { parseAmount } from '@kitwarden/contract/amount-parser';
import {
  type Currency,
  currencySchema,
  type Money,
} from '@kitwarden/contract/money';
import { withErrorCode } from '@kitwarden/contract/validation';
import { z } from 'zod';
import { getFormatters } from '../../i18n/formatters';
import { getLanguage } from '../../i18n/i18n';

export interface MoneyInput {
  text: string;
  currency: Currency;
}

/** Blank text is no amount. A currency written in the text overrides the picker. */
export const moneyInputSchema = z
  .object({ text: z.string(), currency: currencySchema })
  .transform(({ text, currency }, context): Money | null => {
    if (text.trim() === '') {
      return null;
    }
    const parsed = parseAmount(text, { currency });
    if (parsed.kind === 'valid') {
      return { amount: parsed.amount, currency: parsed.currency ?? currency };
    }
    const { formatDecimal } = getFormatters(getLanguage());
    const issue =
      parsed.kind === 'ambiguous'
        ? withErrorCode('ambiguousAmount', {
            grouped: parsed.grouped,
            fractional: formatDecimal(parsed.fractional),
          })
        : withErrorCode('invalidAmount');
    context.addIssue({ ...issue, code: 'custom', path: ['text'] });
    return z.NEVER;
  });

export function toMoneyInput(
  amount: string | null,
  currency: Currency,
): MoneyInput {
  return {
    text:
      amount === null
        ? ''
        : getFormatters(getLanguage()).formatAmountInput(amount),
    currency,
  };
}
