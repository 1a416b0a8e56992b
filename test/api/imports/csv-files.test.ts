import { importRoutes } from '@kitwarden/contract/routes/imports';
import { range } from 'es-toolkit';
import { createPdf } from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import {
  createColumnCsv,
  importFile,
  listFieldValues,
  listProblemCodes,
  previewImport,
  sendPreview,
} from '../../support/spreadsheets';

const CLEAN_CSV = 'Name,Serial\nFlash,FL2201\nLens,LN3302\n';
const EQUIVALENT_FILES = {
  'a byte-order mark': `\ufeff${CLEAN_CSV}`,
  'CR line endings': CLEAN_CSV.replaceAll('\n', '\r'),
  'mixed line endings': CLEAN_CSV.replace('\n', '\r\n'),
  semicolons: CLEAN_CSV.replaceAll(',', ';'),
  tabs: CLEAN_CSV.replaceAll(',', '\t'),
  'padded cells': CLEAN_CSV.replaceAll(',', ' , '),
  'empty rows': CLEAN_CSV.replaceAll('\n', '\n\n,\n'),
  'a million empty rows at its end': CLEAN_CSV + ',,,,,,\r\n'.repeat(1_000_000),
  'a title': `Gear, insured\n\n${CLEAN_CSV.replaceAll(',', ';')}`,
};

for (const [difference, file] of Object.entries(EQUIVALENT_FILES)) {
  test(`a CSV with ${difference} reads like a clean file`, async ({
    owner,
  }) => {
    const { rows } = await previewImport(owner, file);

    expect(rows).toMatchObject([
      { item: { name: 'Flash', serials: ['FL2201'] }, problems: [] },
      { item: { name: 'Lens', serials: ['LN3302'] }, problems: [] },
    ]);
  });
}

test('a decimal comma does not split a row with semicolons', async ({
  owner,
}) => {
  const { columns, rows } = await owner.callRoute(importRoutes.previewImport, {
    file: Buffer.from('Név;Sorozatszám;Ár\nVaku;FL-2201;89990,50'),
  });

  expect(columns).toEqual([
    { index: 0, header: 'Név', sample: 'Vaku', target: 'name' },
    { index: 1, header: 'Sorozatszám', sample: 'FL-2201', target: 'serials' },
    { index: 2, header: 'Ár', sample: '89990,50', target: 'price' },
  ]);
  expect(rows[0].item.price).toBe('89990.50');
});

test('row numbers are those that a spreadsheet program shows', async ({
  owner,
}) => {
  const preview = await previewImport(
    owner,
    'My list\n\nName,Notes\nFlash,"two\nlines"\n\nLens,',
  );

  expect(preview.headerRowNumber).toBe(3);
  expect(preview.rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

const ENCODED_FILES = [
  [
    'windows-1250',
    Buffer.from('Name;Serial\nF\xe9nym\xe9r\xf5, t\xfb;A123', 'latin1'),
    'Fénymérő, tű',
  ],
  [
    'windows-1252',
    Buffer.from('Name;Serial\nR\xf8de \x96 99 \x80;A123', 'latin1'),
    'Røde – 99 €',
  ],
  [
    'utf-16',
    Buffer.from('\ufeffName\tSerial\nDerítő\tA123', 'utf16le'),
    'Derítő',
  ],
];

for (const [encoding, file, expectedName] of ENCODED_FILES) {
  test(`a ${encoding} file is refused as UTF-8`, async ({ owner }) => {
    const response = await sendPreview(owner, file);

    expect(response).toBeApiError('wrongEncoding');
    expect(response.body.values).toEqual({ encoding: 'UTF-8' });
  });

  test(`a ${encoding} file is read once that encoding is chosen`, async ({
    owner,
  }) => {
    const preview = await previewImport(owner, file, { encoding });

    expect(listFieldValues(preview, 'name')).toEqual([expectedName]);
  });
}

test('UTF-16 without a byte-order mark is refused as UTF-8', async ({
  owner,
}) => {
  const response = await sendPreview(owner, Buffer.from(CLEAN_CSV, 'utf16le'));

  expect(response).toBeApiError('wrongEncoding');
});

for (const rowCount of [1, 4000]) {
  test(`an unclosed quote above ${rowCount} rows is refused with its row`, async ({
    owner,
  }) => {
    const rows = 'Shotgun microphone with a windshield,MC1000\n'.repeat(
      rowCount,
    );

    const response = await sendPreview(owner, `${CLEAN_CSV}"Bag,BG1\n${rows}`);

    expect(response).toBeApiError('unclosedQuote');
    expect(response.body.values).toEqual({ row: 4 });
  });
}

test('quoted cells are read whole throughout a long file', async ({
  owner,
}) => {
  const notes = range(3000).map(index => `"${index}";\n${'é'.repeat(100)}`);
  const cells = notes.map(note => `"${note.replaceAll('"', '""')}"`);

  const preview = await previewImport(owner, createColumnCsv('Notes', cells));

  expect(listFieldValues(preview, 'notes')).toEqual(notes);
});

test('a row with more cells than the header has an error', async ({
  owner,
}) => {
  const preview = await previewImport(
    owner,
    'Name,Serial,Price EUR\nFlash,FL2201,1299,50',
  );

  expect(listProblemCodes(preview)).toEqual([['extraCells']]);
});

test('a file with only a header is refused', async ({ owner }) => {
  expect(await sendPreview(owner, 'Name,Serial\n\n')).toBeApiError('noRows');
});

const OVERSIZED_ROWS = {
  '256 columns': range(257).join(),
  '32,767 characters in a cell': 'n'.repeat(32_768),
  '65,535 characters in a line': `Bag${','.repeat(65_533)}`,
  '100,000 lines': `${'""\n'.repeat(100_000)}Bag`,
  '250,000 values': `${range(250).join()}\n`.repeat(1000),
  '5,000,000 characters': `${'n'.repeat(5000)}\n`.repeat(1000),
};

for (const [limit, rows] of Object.entries(OVERSIZED_ROWS)) {
  test(`a CSV with more than ${limit} is refused`, async ({ owner }) => {
    const response = await sendPreview(owner, CLEAN_CSV + rows);

    expect(response).toBeApiError('spreadsheetTooLarge');
  });
}

test('a PDF is refused', async ({ owner }) => {
  expect(await sendPreview(owner, createPdf())).toBeApiError(
    'unsupportedSpreadsheet',
  );
});

test('options that are not JSON are refused', async ({ owner }) => {
  const response = await owner.sendRequest(importRoutes.previewImport, {
    body: { options: '{' },
    file: Buffer.from(CLEAN_CSV),
  });

  expect(response).toBeApiError('invalidValue', 'options');
});

test('5,000 rows are imported', async ({ owner }) => {
  const result = await importFile(owner, createColumnCsv('Notes', range(5000)));

  expect(result).toEqual({ added: 5000, skipped: 0, invalid: 0 });
});

for (const rowCount of [5001, 50_000]) {
  test(`a CSV of ${rowCount} rows is refused`, async ({ owner }) => {
    const file = createColumnCsv('Notes', range(rowCount));

    expect(await sendPreview(owner, file)).toBeApiError('tooManyRows');
  });
}
