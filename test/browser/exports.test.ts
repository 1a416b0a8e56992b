import { unzipSync } from 'fflate';
import {
  createItem,
  createPdf,
  flagItem,
  lendItem,
  uploadDocument,
} from '../support/gear';
import { expect, test } from './support/app-fixtures';
import { readPdfText } from './support/flows';

test('the PDF summary is made offline, keeps text as text and totals each currency', async ({
  owner,
  openApp,
}) => {
  await createItem(owner, {
    name: '<b>&"',
    serials: ['003021000450'],
    price: '0.10',
    currency: 'EUR',
  });
  await createItem(owner, {
    name: 'Fénymérő, tű',
    price: '1299.20',
    currency: 'EUR',
  });
  await createItem(owner, { price: '129900', currency: 'HUF' });
  const app = await openApp(owner);
  await app.getRow('003021000450').waitFor();
  await app.goOffline();

  await app.openTab('Settings');
  const [summary] = await app.shareFiles('Export list');

  const text = await readPdfText(summary);
  for (const expected of [
    '<b>&"',
    '003021000450',
    'Fénymérő, tű',
    'Total in EUR €1,299.30',
    'Total in HUF HUF 129,900',
  ]) {
    expect(text).toContain(expected);
  }
});

test('the proof pack comes in the chosen language with its invoices, and without borrowers', async ({
  owner,
  openApp,
}) => {
  const invoice = createPdf();
  const item = await createItem(owner, { notes: 'Private remark' });
  await uploadDocument(owner, item, invoice);
  await lendItem(owner, item, { borrowerName: 'Film club' });
  await flagItem(owner, item, { place: 'Keleti pályaudvar' });
  const app = await openApp(owner);
  await app.tapRow('Main body');

  await app.tapRow('Proof pack for this report');
  await app.tapChip('Magyar');
  const [proofPack, sharedInvoice] = await app.shareFiles(
    'Share proof pack',
    2,
  );

  const text = await readPdfText(proofPack);
  expect(text).toMatch(
    /a tulajdonos saját nyilvántartása.*Keleti pályaudvar.*első rögzítés/,
  );
  expect(text).not.toMatch(/Film club|Private remark/);
  expect(sharedInvoice).toEqual({
    name: '1-1 Shop invoice.pdf',
    buffer: invoice,
  });
});

test('an offline proof pack says that it lacks an invoice', async ({
  owner,
  openApp,
}) => {
  await uploadDocument(owner, await createItem(owner), createPdf());
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.goOffline();

  await app.tapRow('Proof pack');
  await app.shareFiles('Share proof pack');

  await expect(
    app.getText('1 file could not be downloaded and is left out.'),
  ).toBeVisible();
});

for (const [setting, entryPattern] of [
  ['Export spreadsheet', /^xl\/workbook\.xml$/],
  ['Export everything', /\.json$/],
]) {
  test(`"${setting}" reaches the share sheet whole`, async ({
    owner,
    openApp,
  }) => {
    await createItem(owner);
    const app = await openApp(owner);

    await app.openTab('Settings');
    const [file] = await app.shareFiles(setting);

    expect(Object.keys(unzipSync(file.buffer))).toContainEqual(
      expect.stringMatching(entryPattern),
    );
  });
}

test('the proof pack waits until the new report has reached the device', async ({
  owner,
  openApp,
}) => {
  await createItem(owner);
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.page.route('**/api/sync*', route => route.abort());

  await app.tapButton('Mark lost/stolen');
  await app.tapButton('Publish report');

  await expect(app.getButton('Share proof pack')).toBeDisabled();
});
