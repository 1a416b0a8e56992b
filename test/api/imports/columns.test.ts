import { expect, test } from '../../support/server-fixtures';
import {
  createColumnCsv,
  listFieldValues,
  listProblemCodes,
  previewImport,
} from '../../support/spreadsheets';

const EXPECTED_TARGETS = {
  Hungarian: {
    Sorszám: 'notes',
    MEGNEVEZÉS: 'name',
    Márka: 'manufacturer',
    Típus: 'model',
    'Gyari szam': 'serials',
    'Objektív sorozatszáma': 'serials',
    'Vásárlás dátuma': 'purchaseDate',
    'Vételár (Ft)': 'price',
    'Garancia vége': 'warrantyEnd',
  },
  Homebox: {
    'HB.name': 'name',
    'HB.description': 'notes',
    'HB.manufacturer': 'manufacturer',
    'HB.model_number': 'model',
    'HB.serial_number': 'serials',
    'HB.purchase_time': 'purchaseDate',
    'HB.purchase_price': 'price',
    'HB.purchase_from': 'seller',
    'HB.warranty_expires': 'warrantyEnd',
    'HB.warranty_details': 'warrantyNotes',
    'HB.sold_price': 'notes',
  },
  'Snipe-IT': {
    'Item Name': 'name',
    'Asset Tag': 'notes',
    'Model Number': 'notes',
    Model: 'model',
    Supplier: 'seller',
    'Purchase Cost': 'price',
    'Asset EOL Date': 'notes',
  },
  Shelf: {
    title: 'name',
    kit: 'kit',
    valuation: 'price',
    assetModel: 'model',
    'cf: Serial number,type:text': 'serials',
    'cf:brand, type:option': 'manufacturer',
    'cf:warranty cost, type:amount': 'notes',
  },
};

for (const [source, targets] of Object.entries(EXPECTED_TARGETS)) {
  test(`${source} headers are matched`, async ({ owner }) => {
    const headers = Object.keys(targets).map(header => `"${header}"`);
    const file = `${headers.join()}\n${headers.map(() => 'text').join()}`;

    const { columns } = await previewImport(owner, file);

    expect(columns.map(({ header, target }) => [header, target])).toEqual(
      Object.entries(targets),
    );
  });
}

test('a column that fits no field goes to the notes under its header', async ({
  owner,
}) => {
  const preview = await previewImport(
    owner,
    'Name,Notes,HB.field.Mount\nLens,Scratched,RF',
  );

  expect(listFieldValues(preview, 'notes')).toEqual(['Scratched\nMount: RF']);
});

test('an ignored column is left out', async ({ owner }) => {
  const preview = await previewImport(owner, createColumnCsv('Mount', ['RF']), {
    targets: { 2: 'ignored' },
  });

  expect(listFieldValues(preview, 'notes')).toEqual([null]);
});

test('a chosen target moves the matched column to the notes', async ({
  owner,
}) => {
  const { rows } = await previewImport(
    owner,
    'Name,Serial,Thing\nStudio,FL2201,Flash',
    { targets: { 2: 'name' } },
  );

  expect(rows[0].item).toMatchObject({ name: 'Flash', notes: 'Name: Studio' });
});

test('a file without a header keeps its first row', async ({ owner }) => {
  const preview = await previewImport(owner, 'Flash,FL2201\nKit,LN3302', {
    targets: { 0: 'name', 1: 'serials' },
  });

  expect(listFieldValues(preview, 'name')).toEqual(['Flash', 'Kit']);
});

test('the user can name a header row that is not recognised', async ({
  owner,
}) => {
  const { columns } = await previewImport(
    owner,
    'Gerät,Seriennummer\nBlitz,FL2201',
    { headerRowNumber: 1 },
  );

  expect(columns[0]).toMatchObject({ header: 'Gerät', sample: 'Blitz' });
});

test('a warranty column of periods fills the warranty notes', async ({
  owner,
}) => {
  const preview = await previewImport(
    owner,
    createColumnCsv('Garancia', ['2 év']),
  );

  expect(listFieldValues(preview, 'warrantyNotes')).toEqual(['2 év']);
});

test('a "Készlet" column of quantities names no kits', async ({ owner }) => {
  const { rows } = await previewImport(
    owner,
    createColumnCsv('Készlet', ['3']),
  );

  expect(rows[0]).toMatchObject({
    kitNames: [],
    item: { notes: 'Készlet: 3' },
  });
});

test('a repeated header and a total are listed as skipped', async ({
  owner,
}) => {
  const preview = await previewImport(
    owner,
    'Név;Ár Ft\nVaku;100\nNév;Ár Ft\nÖsszesen:;100',
    { assignOwnNumbers: true },
  );

  expect(listProblemCodes(preview)).toEqual([[], ['notAnItem'], ['notAnItem']]);
  expect(preview.counts).toMatchObject({ added: 1, skipped: 2 });
});

test('a separator and a total that sums the serials are skipped', async ({
  owner,
}) => {
  const preview = await previewImport(
    owner,
    'Name,Serial\nFlash,2201\n---,---\nTotal,2201',
  );

  expect(listProblemCodes(preview)).toEqual([[], ['notAnItem'], ['notAnItem']]);
});

test('values that resemble headers are not taken for the header row', async ({
  owner,
}) => {
  const preview = await previewImport(
    owner,
    'Name,First,Second\nItem 1,Model 1,Value 1',
  );

  expect(listFieldValues(preview, 'name')).toEqual(['Item 1']);
});

test('categories are read in both languages', async ({ owner }) => {
  const expected = {
    Fényképezőgép: 'camera',
    'Camera lenses': 'lens',
    Drónok: 'drone',
    Microphone: 'audio',
    Stúdióvaku: 'lighting',
    'Camera bag': 'accessory',
    Egyéb: 'other',
  };

  const preview = await previewImport(
    owner,
    createColumnCsv('Category', Object.keys(expected)),
  );

  expect(listFieldValues(preview, 'category')).toEqual(Object.values(expected));
});

test('an unknown category is kept in the notes, with a warning', async ({
  owner,
}) => {
  const { rows } = await previewImport(
    owner,
    createColumnCsv('Category', ['Laptop']),
  );

  expect(rows[0]).toMatchObject({
    outcome: 'added',
    item: { category: 'other', notes: 'Category: Laptop' },
    problems: [{ code: 'unknownCategory', severity: 'warning' }],
  });
});

test('a row without a name is named after its manufacturer and model', async ({
  owner,
}) => {
  const preview = await previewImport(
    owner,
    'Brand,Model,Serial\nNikon,Z6,6114168\n,,6114169',
  );

  expect(listFieldValues(preview, 'name')).toEqual(['Nikon Z6', '']);
  expect(listProblemCodes(preview)).toEqual([[], ['missingName']]);
});

test('a long name is shortened and kept whole in the notes', async ({
  owner,
}) => {
  const name = `${'n'.repeat(78)}📷 and more`;

  const { rows } = await previewImport(owner, `Name,Serial\n${name},FL2201`);

  expect(rows[0]).toMatchObject({
    item: { name: `${'n'.repeat(78)}…`, notes: `Name: ${name}` },
    problems: [{ code: 'nameShortened' }],
  });
});

test('text past its limit is an error with the column, value and limit', async ({
  owner,
}) => {
  const value = 'm'.repeat(61);

  const { rows } = await previewImport(
    owner,
    createColumnCsv('Model', [value]),
  );

  expect(rows[0].problems).toEqual([
    {
      code: 'tooLong',
      severity: 'error',
      columnIndex: 2,
      value,
      values: { max: 60 },
    },
  ]);
});
