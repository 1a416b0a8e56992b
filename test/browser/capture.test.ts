import { createItem, flagItem, syncAll } from '../support/gear';
import { createCameraPhoto } from '../support/photos';
import { expect, test } from './support/app-fixtures';
import { drawBarcode } from './support/barcodes';
import { toJpegFile } from './support/flows';

async function readPhoto(app, exifTags) {
  await app.tapRow('Read a photo');
  await app.pickFiles(
    'Photo library',
    toJpegFile(await createCameraPhoto(exifTags)),
  );
}

async function scanInEditor(app, format, text) {
  await app.tapButton('Add item');
  await app.tapButton('Scan a barcode');
  await app.scanPicture(await drawBarcode(format, text));
}

test('a camera and its lens are added from one photo', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await app.tapButton('Add without typing');

  await readPhoto(app, {
    BodySerialNumber: '2CA10457',
    LensModel: 'XF35mm F1.4 R',
    LensSerialNumber: '56A21044',
  });
  await expect(
    app.getText('Compare it with the one on the gear.'),
  ).toBeVisible();
  await app.tapButton('Save');
  await app.tapButton('Add the lens');
  await expect(app.getField('Serial number')).toHaveValue('56A21044');
  await app.tapButton('Save');

  await expect
    .poll(async () =>
      (await syncAll(owner)).items
        .map(item => `${item.category} ${item.model} ${item.serials}`)
        .sort(),
    )
    .toEqual(['camera X-T5 2CA10457', 'lens XF35mm F1.4 R 56A21044']);
});

test('a photo without a serial says why, and keeps the model', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await app.tapButton('Add without typing');

  await readPhoto(app, {});

  await expect(app.getText('This photo holds no serial.')).toBeVisible();
  await expect(app.getField('Model')).toHaveValue('X-T5');
});

test('a seller’s sample photo can be checked', async ({
  owner,
  checker,
  openApp,
}) => {
  await flagItem(owner, await createItem(owner, { serials: ['2CA77123'] }));
  const app = await openApp(checker);
  await app.openTab('Check');

  await readPhoto(app, { BodySerialNumber: '2CA77123' });
  await expect(app.getField('Serial number')).toHaveValue('2CA77123');
  await app.tapButton('Check serial');

  await expect(app.getHeading('Flagged')).toBeVisible();
});

for (const format of ['QRCode', 'Code128']) {
  test(`a ${format} barcode fills the serial`, async ({ owner, openApp }) => {
    const app = await openApp(owner);

    await scanInEditor(app, format, '032021001234');

    await expect(app.getField('Serial number')).toHaveValue('032021001234');
  });
}

test('a shop’s EAN is not taken as a serial', async ({ owner, openApp }) => {
  const app = await openApp(owner);

  await scanInEditor(app, 'EAN13', '4549292157345');

  await expect(
    app.getText('That is the shop’s barcode (EAN or UPC), not a serial'),
  ).toBeVisible();
});
