import { range } from 'es-toolkit';
import { expect, test } from '../../support/server-fixtures';
import {
  appendSheetXml,
  createXlsx,
  listFieldValues,
  previewImport,
  sendPreview,
} from '../../support/spreadsheets';

test.describe('an .xlsx', () => {
  const GEAR_ROWS = [
    ['Name', 'Serial'],
    ['Flash', 'FL2201'],
  ];
  const SHEETS = {
    Cover: [['Studio inventory']],
    Gear: GEAR_ROWS,
    Sold: [
      ['Name', 'Serial'],
      ['Lens', 'LN3302'],
    ],
  };

  test('is read from its first sheet with a header', async ({ owner }) => {
    const preview = await previewImport(owner, await createXlsx(SHEETS));

    expect(preview).toMatchObject({
      sheetNames: ['Cover', 'Gear', 'Sold'],
      sheetIndex: 1,
      rows: [{ item: { name: 'Flash' } }],
    });
  });

  test('is read from the chosen sheet', async ({ owner }) => {
    const preview = await previewImport(owner, await createXlsx(SHEETS), {
      sheetIndex: 2,
    });

    expect(listFieldValues(preview, 'name')).toEqual(['Lens']);
  });

  test('needs no question for its date and number cells', async ({ owner }) => {
    const file = await createXlsx({
      Gear: [
        ['Name', 'Serial', 'Purchase date', 'Price (EUR)'],
        ['Flash', 6114168, new Date('2024-01-02'), 1.299],
        ['Lens', 6114169, null, 0.1 + 0.2],
      ],
    });

    expect(await previewImport(owner, file)).toMatchObject({
      questions: [],
      rows: [
        {
          item: {
            serials: ['6114168'],
            purchaseDate: '2024-01-02',
            price: '1.299',
          },
        },
        { item: { price: '0.30' } },
      ],
    });
  });

  for (const rowCount of [5001, 10_001]) {
    test(`of ${rowCount} rows is refused`, async ({ owner }) => {
      const file = await createXlsx({
        Gear: [
          ['Name', 'Serial'],
          ...range(rowCount).map(index => ['Lens', index]),
        ],
      });

      const response = await sendPreview(owner, file);

      expect(response).toBeApiError('tooManyRows');
      expect(response.body.values).toEqual({ max: 5000 });
    });
  }

  test('is read although another sheet has too many rows', async ({
    owner,
  }) => {
    const file = await createXlsx({
      Log: range(10_001).map(index => [index]),
      Gear: GEAR_ROWS,
    });

    const preview = await previewImport(owner, file);

    expect(listFieldValues(preview, 'name')).toEqual(['Flash']);
  });

  test('that is truncated is refused', async ({ owner }) => {
    const file = await createXlsx({ Gear: GEAR_ROWS });

    const response = await sendPreview(
      owner,
      file.subarray(0, file.length / 2),
    );

    expect(response).toBeApiError('unsupportedSpreadsheet');
  });

  test('with a value in the last possible cell is refused', async ({
    owner,
  }) => {
    const file = appendSheetXml(
      await createXlsx({ Gear: GEAR_ROWS }),
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    );

    expect(await sendPreview(owner, file)).toBeApiError('spreadsheetTooLarge');
  });

  test('that inflates to more than 16 MB is refused', async ({ owner }) => {
    const file = appendSheetXml(
      await createXlsx({ Gear: GEAR_ROWS }),
      ' '.repeat(16_000_000),
    );

    expect(await sendPreview(owner, file)).toBeApiError('spreadsheetTooLarge');
  });
});
