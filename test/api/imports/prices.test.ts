import fc from 'fast-check';
import { expect, test } from '../../support/server-fixtures';
import {
  createColumnCsv,
  listFieldValues,
  listProblemCodes,
  previewImport,
} from '../../support/spreadsheets';
import { createUser } from '../../support/test-client';

function previewEuros(user, values, settings = {}) {
  return previewImport(user, createColumnCsv('Price (€)', values), settings);
}

test('a decimal point is read as one for a Hungarian user', async ({
  server,
}) => {
  const user = await createUser(server, 'Arany óra', 'hu');

  const preview = await previewEuros(user, ['349.99']);

  expect(listFieldValues(preview, 'price')).toEqual(['349.99']);
});

test('a column of only "1.299" in euros raises a question with both readings', async ({
  owner,
}) => {
  const { questions, rows } = await previewEuros(owner, ['1.299']);

  expect(questions).toMatchObject([
    {
      kind: 'decimalMark',
      example: '1.299',
      readings: [
        { answer: '.', value: '1.299' },
        { answer: ',', value: '1299.00' },
      ],
    },
  ]);
  expect(rows[0]).toMatchObject({
    item: { price: null },
    problems: [
      {
        code: 'ambiguousAmount',
        values: { grouped: '1299.00', fractional: '1.299' },
      },
    ],
  });
});

test('the answer settles the decimal mark', async ({ owner }) => {
  const preview = await previewEuros(owner, ['1.299'], { answers: { 2: ',' } });

  expect(listFieldValues(preview, 'price')).toEqual(['1299.00']);
  expect(preview.questions).toMatchObject([{ answer: ',' }]);
});

test('one price settles the decimal mark of its whole column', async ({
  owner,
}) => {
  const preview = await previewEuros(owner, ['1.299', '48,50']);

  expect(listFieldValues(preview, 'price')).toEqual(['1299.00', '48.50']);
});

test('forints are never read with three decimals', async ({ owner }) => {
  const preview = await previewEuros(owner, ['129.900 Ft', '349.99']);

  expect(listFieldValues(preview, 'price')).toEqual(['129900.00', '349.99']);
});

test('the currency comes from the cell, then the row, then the options', async ({
  owner,
}) => {
  const file = createColumnCsv('Price;Currency', ['£10;', '10;ft', '10;']);

  const preview = await previewImport(owner, file, { defaultCurrency: 'CHF' });

  expect(listFieldValues(preview, 'currency')).toEqual(['GBP', 'HUF', 'CHF']);
  expect(preview.counts.withoutCurrency).toBe(1);
});

test('a currency is never guessed', async ({ owner }) => {
  const preview = await previewImport(owner, createColumnCsv('Price', ['10']));

  expect(listProblemCodes(preview)).toEqual([['currencyRequired']]);
});

test('an unknown or contradictory currency is an error', async ({ owner }) => {
  const file = createColumnCsv('Price;Currency', ['10;BTC', '€10;HUF']);

  const preview = await previewImport(owner, file, { defaultCurrency: 'HUF' });

  expect(listProblemCodes(preview)).toEqual([
    ['unknownCurrency'],
    ['currencyConflict'],
  ]);
});

test('a price that is not an amount is an error', async ({ owner }) => {
  const values = ['gift', '-10', '(10)', '10-20', '1.2E+05'];

  const preview = await previewEuros(owner, values);

  expect(listProblemCodes(preview)).toEqual(
    values.map(() => ['invalidAmount']),
  );
});

test('prices in the format of any locale are read exactly', async ({
  owner,
}) => {
  const locales = fc.constantFrom('hu-HU', 'en-US', 'de-DE', 'de-CH', 'fr-FR');
  const columns = fc.array(
    fc.nat(1e9).map(cents => cents / 100),
    { minLength: 1, maxLength: 4 },
  );

  await fc.assert(
    fc.asyncProperty(locales, columns, async (locale, prices) => {
      const { format } = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'EUR',
      });

      const preview = await previewEuros(owner, prices.map(format));

      expect(listFieldValues(preview, 'price')).toEqual(
        prices.map(price => price.toFixed(2)),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});
