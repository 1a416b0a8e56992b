import { parseAmount } from '@kitwarden/contract/amount-parser';
import { amountSchema, sumPricesByCurrency } from '@kitwarden/contract/money';
import fc from 'fast-check';

describe('parseAmount', () => {
  test.each([
    ['1 299,90', '1299.90', 'EUR'],
    ['1\u202f299,9 €', '1299.90', 'EUR'],
    ['1,299.50', '1299.50', 'EUR'],
    ['1.249.900,00', '1249900.00', 'EUR'],
    ['1.249.900', '1249900.00', 'EUR'],
    ['48,50', '48.50', 'EUR'],
    ['0,500', '0.50', 'EUR'],
    ['129.900 Ft', '129900.00', 'HUF'],
    ['129 900,- Ft', '129900.00', 'HUF'],
    ['$349.99', '349.99', 'USD'],
    ['CHF 1’299.50', '1299.50', 'CHF'],
  ])('reads %j as %s %s when euros are expected', (text, amount, currency) => {
    expect(parseAmount(text, { currency: 'EUR' })).toEqual({
      kind: 'valid',
      amount,
      currency,
    });
  });

  test('names both readings of "1.299" in euros', () => {
    expect(parseAmount('1.299', { currency: 'EUR' })).toEqual({
      kind: 'ambiguous',
      grouped: '1299',
      fractional: '1.299',
    });
  });

  test('does not read "1249.900 Ft" as 1,249 forints', () => {
    expect(parseAmount('1249.900 Ft', { currency: null })).toEqual({
      kind: 'ambiguous',
      grouped: '1249900',
      fractional: '1249.900',
    });
  });

  test('a known decimal mark settles the reading', () => {
    expect(
      parseAmount('1.299', { currency: 'EUR', decimalMark: ',' }),
    ).toMatchObject({ amount: '1299.00' });
  });

  test('"$" means the expected currency when that is a dollar', () => {
    expect(parseAmount('$20', { currency: 'CAD' })).toMatchObject({
      currency: 'CAD',
    });
  });

  test.each([
    '',
    'free',
    '-5',
    '12 34',
    '1,2,3',
    '1e5',
    '5k',
    '1.299,50.5',
    '9'.repeat(13),
  ])('refuses %j', text => {
    expect(parseAmount(text, { currency: 'EUR' })).toEqual({ kind: 'invalid' });
  });

  test('reads back what any locale formats', () => {
    const locale = fc.constantFrom('hu', 'en', 'de', 'fr', 'de-CH');
    fc.assert(
      fc.property(fc.nat(2e9), locale, (cents, tag) => {
        const text = (cents / 100).toLocaleString(tag, {
          style: 'currency',
          currency: 'EUR',
        });
        expect(parseAmount(text, { currency: null })).toEqual({
          kind: 'valid',
          amount: (cents / 100).toFixed(2),
          currency: 'EUR',
        });
      }),
      { seed: 1299 },
    );
  });
});

test('equal amounts are stored as equal strings', () => {
  expect(
    ['48.5', '048.50', '48.5000'].map(text => amountSchema.parse(text)),
  ).toEqual(['48.50', '48.50', '48.50']);
});

test('totals are exact and separate for each currency', () => {
  const totals = sumPricesByCurrency([
    { price: '0.10', currency: 'EUR' },
    { price: '0.20', currency: 'EUR' },
    { price: '999999999999.99', currency: 'HUF' },
    { price: null, currency: 'USD' },
  ]);
  expect(totals).toEqual([
    { amount: '999999999999.99', currency: 'HUF' },
    { amount: '0.30', currency: 'EUR' },
  ]);
});
