import { expect, test } from '../../support/server-fixtures';
import {
  appendSheetXml,
  createColumnCsv,
  createXlsx,
  importFile,
  listFieldValues,
  listProblemCodes,
  previewImport,
  replaceXml,
} from '../../support/spreadsheets';

const OPTIONS = { assignOwnNumbers: true, defaultCurrency: 'CHF' };

/** An .xlsx with one row for each of `formats`, which all format `value`. */
function createFormattedXlsx(header, value, formats) {
  const rows = formats.map(format => ['Flash', { value, format }]);
  return createXlsx({ Gear: [['Name', header], ...rows] });
}

async function previewFormats(user, header, value, formats) {
  const file = await createFormattedXlsx(header, value, formats);
  return previewImport(user, file, OPTIONS);
}

/** `cellXml` is the cell B2, below `header`. */
async function previewCellXml(user, header, cellXml) {
  const file = appendSheetXml(
    await createXlsx({ Gear: [['Name', header]] }),
    `<row r="2"><c r="A2" t="str"><v>Flash</v></c>${cellXml}</row>`,
  );
  return previewImport(user, file, OPTIONS);
}

test.describe('an error cell', () => {
  const ERROR_XML = '<c r="B2" t="e"><f>1/0</f><v>#DIV/0!</v></c>';

  for (const header of ['Serial', 'Price', 'Purchase date', 'Model']) {
    test(`below "${header}" makes its row invalid`, async ({ owner }) => {
      const { rows } = await previewCellXml(owner, header, ERROR_XML);

      expect(rows).toMatchObject([
        {
          outcome: 'invalid',
          problems: [{ code: 'errorValue', columnIndex: 1, value: '#DIV/0!' }],
        },
      ]);
    });
  }

  test('in place of a serial gets no own number', async ({ owner }) => {
    const { rows } = await previewCellXml(owner, 'Serial', ERROR_XML);

    expect(rows).toMatchObject([{ needsOwnNumber: false }]);
  });

  test('is kept as text in the notes', async ({ owner }) => {
    const { rows } = await previewCellXml(owner, 'Margin', ERROR_XML);

    expect(rows).toMatchObject([
      { item: { notes: 'Margin: #DIV/0!' }, problems: [] },
    ]);
  });

  test('is recognised in a CSV', async ({ owner }) => {
    const values = ['#REF!', '#N/A', '#NÉV?', '#HIÁNYZIK', 'Err:502', '#####'];

    const preview = await previewImport(
      owner,
      createColumnCsv('Model', values),
    );

    expect(listProblemCodes(preview)).toEqual(values.map(() => ['errorValue']));
  });
});

test('a formula is read as its result', async ({ owner }) => {
  const preview = await previewCellXml(
    owner,
    'Price',
    '<c r="B2"><f>2*50</f><v>100</v></c>',
  );

  expect(listFieldValues(preview, 'price')).toEqual(['100.00']);
});

test('a formula without a result is an error', async ({ owner }) => {
  const { rows } = await previewCellXml(
    owner,
    'Price',
    '<c r="B2"><f>2*50</f></c>',
  );

  expect(rows[0].problems).toMatchObject([
    { code: 'errorValue', value: '=2*50' },
  ]);
});

const SERIALS_BY_FORMAT = {
  '000000000000': '003021000450',
  '"AB"0000\\-0000000': 'AB03021000450',
  '0.00E+00': '3021000450',
  '#,##0.00\\ "Ft"': '3021000450',
  '#,##0\\ [$Ft-40E]': '3021000450',
};

for (const [format, expected] of Object.entries(SERIALS_BY_FORMAT)) {
  test(`a serial in the format ${format} is ${expected}`, async ({ owner }) => {
    const preview = await previewFormats(owner, 'Serial', 3021000450, [format]);

    expect(listFieldValues(preview, 'serials')).toEqual([[expected]]);
  });
}

test('each price has the currency that its format shows', async ({ owner }) => {
  const expected = {
    '#,##0\\ "Ft"': 'HUF',
    '#,##0\\ [$Ft-40E]': 'HUF',
    '#,##0\\ [$HUF]': 'HUF',
    '[$€-407]\\ #,##0.00': 'EUR',
    '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\)': 'USD',
    // Hungarian Excel pads a plain number by the width of "Ft".
    '#,##0\\ _F_t': 'CHF',
  };

  const preview = await previewFormats(
    owner,
    'Price',
    1299,
    Object.keys(expected),
  );

  expect(listFieldValues(preview, 'currency')).toEqual(Object.values(expected));
  expect(preview.counts.withoutCurrency).toBe(1);
});

test('a price keeps the decimals that its format hides', async ({ owner }) => {
  const preview = await previewFormats(owner, 'Price', 1299.5, ['#,##0 "Ft"']);

  expect(listFieldValues(preview, 'price')).toEqual(['1299.50']);
});

test('an unknown currency in a format is an error', async ({ owner }) => {
  const preview = await previewFormats(owner, 'Price', 1299, ['[$₹-4009] 0']);

  expect(listProblemCodes(preview)).toEqual([['unknownCurrency']]);
});

test('the notes keep a number as its format shows it', async ({ owner }) => {
  const preview = await previewFormats(owner, 'Notes', 0.5, [
    '0%',
    '0.0 "kg"',
    'h:mm',
  ]);

  expect(listFieldValues(preview, 'notes')).toEqual(['50%', '0.5 kg', '12:00']);
});

test('a workbook in the 1904 date system gives the dates that it shows', async ({
  owner,
}) => {
  const file = replaceXml(
    await createFormattedXlsx('Purchase date', 43920, ['m/d/yy']),
    'xl/workbook.xml',
    '<workbookPr',
    '<workbookPr date1904="1"',
  );

  const preview = await previewImport(owner, file);

  expect(listFieldValues(preview, 'purchaseDate')).toEqual(['2024-03-31']);
});

test('a row whose price was only reformatted is not imported again', async ({
  owner,
}) => {
  await importFile(
    owner,
    await createFormattedXlsx('Price', 1299, ['0']),
    OPTIONS,
  );

  const preview = await previewFormats(owner, 'Price', 1299, ['#,##0.00']);

  expect(listProblemCodes(preview)).toEqual([['alreadyImported']]);
});
