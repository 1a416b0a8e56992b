import { CATEGORIES } from '@kitwarden/contract/categories';
import { itemFieldsSchema } from '@kitwarden/contract/item-fields';
import { exportRoutes } from '@kitwarden/contract/routes/exports';
import { LANGUAGES } from '@kitwarden/contract/users';
import { sortBy, zipObject } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import {
  createItem,
  createItems,
  createKit,
  deleteItem,
  syncAll,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import {
  exportSpreadsheet,
  importFile,
  readSheetXml,
} from '../../support/spreadsheets';
import { createUser } from '../../support/test-client';
import { transferItem } from '../../support/transfers';

async function readRecords(xlsx, sheetName = 'Gear') {
  const [headers, ...rows] = await readSheet(xlsx, sheetName);
  return rows.map(row => zipObject(headers, row));
}

async function listItemFields(user) {
  const { items } = await syncAll(user);
  return sortBy(items, ['name']).map(item => itemFieldsSchema.parse(item));
}

test('serials are text, with every digit and leading zero', async ({
  owner,
}) => {
  await createItem(owner, {
    serials: ['12345678901234567891', '003021000450'],
  });

  expect(await readRecords(await exportSpreadsheet(owner))).toMatchObject([
    { Serial: '12345678901234567891', 'Serial 2': '003021000450' },
  ]);
});

test('a name that looks like a formula is text', async ({ owner }) => {
  await createItem(owner, { name: '=1+1' });

  const xlsx = await exportSpreadsheet(owner);

  expect(await readRecords(xlsx)).toMatchObject([{ Name: '=1+1' }]);
  expect(readSheetXml(xlsx)).not.toContain('<f>');
});

test('prices are number cells and dates are date cells', async ({ owner }) => {
  await createItem(owner, {
    price: '1299.90',
    currency: 'EUR',
    purchaseDate: '2024-03-31',
  });

  expect(await readRecords(await exportSpreadsheet(owner))).toMatchObject([
    { Price: 1299.9, 'Purchase date': new Date('2024-03-31') },
  ]);
});

test("the default language is the user's", async ({ server }) => {
  const user = await createUser(server, 'Arany óra', 'hu');
  await createItem(user, { category: 'lens' });

  const xlsx = await user.callRoute(exportRoutes.downloadSpreadsheet);

  expect(await readRecords(xlsx, 'Felszerelés')).toMatchObject([
    { Kategória: 'Objektív' },
  ]);
});

test('deleted items and those of other users are left out', async ({
  owner,
  checker,
}) => {
  await deleteItem(owner, await createItem(owner));
  await createItem(checker);

  expect(await readRecords(await exportSpreadsheet(owner))).toEqual([]);
});

test('archived items have a sheet of their own', async ({
  owner,
  recipient,
}) => {
  const item = await createItem(owner, { name: 'Sold body' });
  await transferItem(owner, recipient, item, { keepPrivate: true });

  const xlsx = await exportSpreadsheet(owner);

  expect(await readRecords(xlsx)).toEqual([]);
  expect(await readRecords(xlsx, 'Archived')).toMatchObject([
    { Name: 'Sold body' },
  ]);
});

for (const language of LANGUAGES) {
  test(`an export in "${language}" is imported with every field`, async ({
    owner,
    recipient,
  }) => {
    for (const [index, category] of CATEGORIES.entries()) {
      await createItem(owner, { name: `Camera bag ${index}`, category });
    }
    await createItem(owner, {
      name: '=1+1',
      serials: ['12345678901234567891', '003021000450', '12E45'],
      purchaseDate: '2024-01-02',
      price: '1.299',
      currency: 'EUR',
      seller: 'Fotó & <Optika> Kft.',
      warrantyEnd: '2026-02-01',
      warrantyNotes: 'Két év',
      notes: 'First "line"\n\nThird; _x000A_ line 📷',
    });
    await createItem(owner, {
      name: 'Total',
      purchaseDate: '1898-05-04',
      price: '999999999999.9999',
      currency: 'HUF',
    });

    await importFile(recipient, await exportSpreadsheet(owner, language));

    expect(await listItemFields(recipient)).toEqual(
      await listItemFields(owner),
    );
  });
}

test('importing an own export twice adds nothing', async ({ owner }) => {
  await createItems(owner, 2);
  await createItem(owner, { manufacturer: '', serials: ['KW34679ACD'] });
  const xlsx = await exportSpreadsheet(owner);

  await importFile(owner, xlsx);
  await importFile(owner, xlsx);

  expect((await syncAll(owner)).items).toHaveLength(3);
});

test('kits arrive whole in a new account', async ({ owner, recipient }) => {
  const wide = await createItem(owner, { name: 'Wide', category: 'lens' });
  const tele = await createItem(owner, { name: 'Tele', category: 'lens' });
  await createKit(owner, [wide, tele], 'Lenses, primes; fast');
  await createKit(owner, [wide], 'Travel');

  await importFile(recipient, await exportSpreadsheet(owner));

  const { items, kits } = await syncAll(recipient);
  const listMemberNames = kit =>
    items
      .filter(item => item.kitIds.includes(kit.id))
      .map(item => item.name)
      .sort();
  expect(
    Object.fromEntries(kits.map(kit => [kit.name, listMemberNames(kit)])),
  ).toEqual({
    'Lenses, primes; fast': ['Tele', 'Wide'],
    Travel: ['Wide'],
  });
});
