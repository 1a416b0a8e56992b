import { syncAll } from '../support/gear';
import { expect, test } from './support/app-fixtures';

async function openImport(app, content) {
  await app.tapButton(app.t('gear.otherWaysToAdd'));
  await app.tapRow(app.t('imports.title'));
  await app.pickFiles(app.t('imports.chooseFile'), {
    name: 'gear.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('150 rows in Hungarian formatting are imported', async ({
  owner,
  openApp,
}) => {
  const rows = Array.from(
    { length: 150 },
    (_, index) => `Vaku ${index};FL-${1000 + index};89 990,50 Ft;2024. 03. 31.`,
  );
  const app = await openApp(owner, { language: 'hu' });

  await openImport(
    app,
    [
      'Felszerelés 2024',
      '',
      'Név;Sorozatszám;Ár;Vásárlás dátuma',
      ...rows,
    ].join('\r\n'),
  );
  await app.tapButton('150 eszköz importálása');

  await expect(app.getRow('150 eszköz')).toContainText('13 498 575 Ft');
  const { items } = await syncAll(owner);
  expect(items.find(item => item.name === 'Vaku 149')).toMatchObject({
    serials: ['FL1149'],
    price: '89990.50',
    purchaseDate: '2024-03-31',
  });
});

test('a Windows-1250 file is named as such, and one tap reads it', async ({
  owner,
  openApp,
}) => {
  // In Windows-1250, F5 is ő and FB is ű.
  const content = Buffer.from(
    'Name;Serial\nF\xe9nym\xe9r\xf5, t\xfb;SK-4410\n',
    'latin1',
  );
  const app = await openApp(owner);
  await openImport(app, content);
  await expect(app.getText('This file is not saved as UTF-8.')).toBeVisible();

  await app.tapChip('Central European');
  await app.tapButton('Import 1 item');

  await expect(app.getRow('SK4410')).toContainText('Fénymérő, tű');
});

test('an ambiguous price column must be answered before the import', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await openImport(
    app,
    'Name,Serial,Price,Currency\nFlash,FL-2201,1.299,EUR\n',
  );
  await expect(app.getRow(/^Import \d/)).toBeDisabled();

  await app.tapChip('1,299 (a whole number)');
  await app.tapButton('Import 1 item');

  await expect
    .poll(async () => (await syncAll(owner)).items)
    .toMatchObject([{ price: '1299.00' }]);
});

test('a row with an error shows its cause, and can be left out', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await openImport(app, 'Name;Serial\nFlash;FL-2201\nBody;1,23457E+19\n');
  await expect(
    app.getText(
      'Serial · 1,23457E+19: A spreadsheet took this serial for a number',
    ),
  ).toBeVisible();

  await app.getSwitch('Leave out rows with errors').click();
  await app.tapButton('Import 1 item');

  await expect
    .poll(async () => (await syncAll(owner)).items)
    .toMatchObject([{ name: 'Flash' }]);
});

test('a column can be matched to another field', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await openImport(app, 'Name,Engraving\nTripod,TR-5521\n');

  await app.pickOption('Engraving', 'Serial number');
  await app.tapButton('Import 1 item');

  await expect(app.getRow('TR5521')).toContainText('Tripod');
});
