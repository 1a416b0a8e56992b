import { parseAmount } from '@kitwarden/contract/amount-parser';
import { canonicalizeAmount } from '@kitwarden/contract/money';
import fc from 'fast-check';
import { getFormatters } from '../../app/i18n/formatters';

test.each([
  ['en', '1549900.00', 'HUF', 'HUF 1,549,900'],
  ['en', '48.50', 'EUR', '€48.50'],
  ['hu', '1549900.00', 'HUF', '1 549 900 Ft'],
  ['hu', '999999999999.9999', 'CHF', '999 999 999 999,9999 CHF'],
])('in %s, %s %s is shown as %s', (language, amount, currency, expected) => {
  expect(
    getFormatters(language)
      .formatMoney({ amount, currency })
      .replace(/\s/g, ' '),
  ).toBe(expected);
});

test('an amount in an input field is read back unchanged', () => {
  const amountArbitrary = fc
    .stringMatching(/^\d{1,6}\.\d{1,4}$/)
    .map(canonicalizeAmount);
  fc.assert(
    fc.property(
      amountArbitrary,
      fc.constantFrom('en', 'hu'),
      fc.constantFrom('EUR', 'HUF'),
      (amount, language, currency) => {
        expect(
          parseAmount(getFormatters(language).formatAmountInput(amount), {
            currency,
          }),
        ).toMatchObject({ amount });
      },
    ),
    { seed: 4850, numRuns: 500 },
  );
});

test('a file one byte over 20 MB does not show as 20 MB', () => {
  expect(getFormatters('hu').formatFileSize(20 * 1024 * 1024 + 1)).toBe(
    '20,1\u00a0MB',
  );
});
