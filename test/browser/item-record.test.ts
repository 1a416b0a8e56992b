import { fileRoutes } from '@kitwarden/contract/routes/files';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import sharp from 'sharp';
import {
  createFlaggedItem,
  createItem,
  createJpeg,
  createPdf,
  getDateFromToday,
  getItem,
  lendItem,
  uploadDocument,
  uploadPhoto,
} from '../support/gear';
import { expect, test } from './support/app-fixtures';
import {
  openEditor,
  openSetting,
  tapInSheet,
  toJpegFile,
  toPdfFile,
} from './support/flows';

async function openNewItem(owner, openApp, options = {}) {
  const item = await createItem(owner);
  const app = await openApp(owner, options);
  await app.tapRow('Main body');
  return { item, app };
}

test('a rotated 4032×3024 photo is stored upright at 1536×2048', async ({
  owner,
  openApp,
}) => {
  const { item, app } = await openNewItem(owner, openApp);
  const photo = await sharp(await createJpeg(4032, 3024))
    .withMetadata({ orientation: 6 })
    .toBuffer();

  await app.tapButton('Add photos');
  await app.pickFiles('Photo library', toJpegFile(photo));

  await app.getButton('Photo 1').waitFor();
  await expect(app.getText('Pending sync')).toBeHidden();
  const [fileKey] = (await getItem(owner, item.id)).photoKeys;
  const storedPhoto = await owner.callRoute(fileRoutes.downloadFile, {
    params: { fileKey },
  });
  expect(await sharp(storedPhoto).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
});

test('photos can be removed, and another made the cover', async ({
  owner,
  openApp,
}) => {
  const item = await createItem(owner);
  const jpeg = await createJpeg();
  const keys = [
    await uploadPhoto(owner, item, jpeg),
    await uploadPhoto(owner, item, jpeg),
    await uploadPhoto(owner, item, jpeg),
  ];
  const app = await openApp(owner);
  await openEditor(app);

  await app.tapButton('Photo 1, Cover');
  await app.tapButton('Remove photo');
  await app.tapButton('Photo 2');
  await app.tapButton('Use as cover');
  await app.tapButton('Save');

  await expect
    .poll(async () => (await getItem(owner, item.id)).photoKeys)
    .toEqual([keys[2], keys[1]]);
});

test('a photo opens full screen and zooms on a double tap', async ({
  owner,
  openApp,
}) => {
  await uploadPhoto(owner, await createItem(owner), await createJpeg());
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.tapButton('Photo 1');
  const photo = app.page.getByLabel('Main body', { exact: true });

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBe(3 * 390);
});

test('a denied camera is explained, and the library still works', async ({
  owner,
  openApp,
}) => {
  const { app } = await openNewItem(owner, openApp, {
    permissions: ['notifications'],
  });

  await app.tapButton('Add photos');
  await app.tapButton('Take a photo');
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.tapButton('Cancel');
  await app.tapButton('Add photos');
  await app.pickFiles('Photo library', toJpegFile(await createJpeg()));

  await expect(app.getButton('Photo 1')).toBeVisible();
});

for (const [button, source] of [
  ['Add photos', 'Photo library'],
  ['Add: Documents', 'Files'],
]) {
  test(`"${button}" names the format of a HEIC file that it cannot take`, async ({
    owner,
    openApp,
  }) => {
    const { app } = await openNewItem(owner, openApp);

    await app.tapButton(button);
    await app.pickFiles(source, {
      name: 'IMG_0001.heic',
      mimeType: 'image/heic',
      buffer: Buffer.from('\0\0\0\x18ftypheic'),
    });

    await expect(app.getText('This picture is in HEIC format.')).toBeVisible();
  });
}

test('HTML named .pdf is refused with the reason', async ({
  owner,
  openApp,
}) => {
  const { app } = await openNewItem(owner, openApp);
  await app.tapButton('Add: Documents');
  await app.pickFiles('Files', toPdfFile(Buffer.from('<html></html>')));
  await app.tapButton('Save');

  await app.tapRow('1 change could not be saved');

  await expect(
    app.getText('This file is neither a PDF nor an image.'),
  ).toBeVisible();
});

test('a document’s type and title can be corrected', async ({
  owner,
  openApp,
}) => {
  const { item, app } = await openNewItem(owner, openApp);
  await uploadDocument(owner, item, await createJpeg());
  await app.tapRow('Shop invoice');

  await app.tapButton('Options');
  await app.tapButton('Edit document');
  await app.tapChip('Manual');
  await app.fillFields({ Title: 'User guide' });
  await app.tapButton('Save');

  await expect
    .poll(async () => (await getItem(owner, item.id)).documents)
    .toMatchObject([{ type: 'manual', title: 'User guide' }]);
});

test('a document can be deleted', async ({ owner, openApp }) => {
  const { item, app } = await openNewItem(owner, openApp);
  await uploadDocument(owner, item, await createJpeg());

  await app.tapRow('Shop invoice');
  await app.tapButton('Options');
  await app.tapButton('Delete document');
  await tapInSheet(app, 'Delete');

  await expect
    .poll(async () => (await getItem(owner, item.id)).documents)
    .toEqual([]);
});

test('a service entry keeps its own currency and its attachment', async ({
  owner,
  openApp,
}) => {
  const { item, app } = await openNewItem(owner, openApp);

  await app.tapButton('Add: Service log');
  await app.fillFields({ Description: 'Sensor cleaning', Cost: '14.900 Ft' });
  await app.tapButton('Attach a new document');
  await app.pickFiles('Files', toPdfFile(createPdf(), 'Worksheet.pdf'));
  await app.getSwitch('Worksheet').waitFor();
  await app.tapButton('Save');

  await expect(app.getRow('Sensor cleaning')).toContainText(
    'HUF 14,900 · Worksheet',
  );
  await expect
    .poll(async () => (await getItem(owner, item.id)).services)
    .toMatchObject([
      { cost: '14900.00', currency: 'HUF', documentIds: [expect.any(String)] },
    ]);
});

test('a service entry can be corrected and removed', async ({
  owner,
  openApp,
}) => {
  const { app } = await openNewItem(owner, openApp);
  await app.tapButton('Add: Service log');
  await app.fillFields({ Description: 'Sensor claening' });
  await app.tapButton('Save');

  await app.tapRow('Sensor claening');
  await app.fillFields({ Description: 'Sensor cleaning' });
  await app.tapButton('Save');
  await app.tapRow('Sensor cleaning');
  await app.tapButton('Delete entry');
  await tapInSheet(app, 'Delete');

  await expect(app.getBlock('Service log')).toContainText(
    'No repairs or cleanings are recorded.',
  );
});

test('"Returned" closes the loan and keeps it in the list', async ({
  owner,
  openApp,
}) => {
  const { item, app } = await openNewItem(owner, openApp);
  await lendItem(owner, item);

  await app.tapButton('Returned');

  await expect(app.getText('Active')).toBeVisible();
  await expect(app.getBlock('Loans')).toContainText('Second shooter');
});

test('a mistaken return can be undone', async ({ owner, openApp }) => {
  const { item, app } = await openNewItem(owner, openApp);
  await lendItem(owner, item, { returnedAt: '2025-01-02T10:00:00Z' });

  await app.tapRow('Second shooter');
  await app.getSwitch('Returned').click();
  await app.tapButton('Save');

  await expect
    .poll(async () => (await getItem(owner, item.id)).status)
    .toBe('lent');
});

test('a confirmation button takes no tap as its sheet opens', async ({
  owner,
  openApp,
}) => {
  const { app } = await openNewItem(owner, openApp);
  await app.getButton('Delete').waitFor();
  await app.page.clock.install({ time: 0 });
  await app.page.clock.pauseAt(60_000);

  await app.getButton('Delete').dispatchEvent('click');

  await expect(
    app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }),
  ).toHaveCSS('pointer-events', 'none');
});

test('a warranty within 30 days shows as expiring', async ({
  owner,
  openApp,
}) => {
  await createItem(owner, { warrantyEnd: getDateFromToday(21) });
  const app = await openApp(owner);

  await app.tapRow('Main body');

  await expect(app.getBlock('Warranty')).toContainText(
    'Expiring · 21 days left',
  );
});

test('a long history can be scrolled back to its first event', async ({
  owner,
  openApp,
}) => {
  const item = await createItem(owner);
  for (let revision = 1; revision <= 55; revision++) {
    await owner.callRoute(itemRoutes.saveItem, {
      params: { id: item.id },
      body: { notes: `Revision ${revision}` },
    });
  }
  const app = await openApp(owner, { viewport: { width: 390, height: 6000 } });
  await app.tapRow('Main body');

  await app.tapButton('Show all: History');

  await expect(app.getText('Notes before: Revision 54')).toBeVisible();
  await expect(app.getText('Registered')).toBeVisible();
});

test('a deleted item can be restored, without its report', async ({
  owner,
  openApp,
}) => {
  const item = await createFlaggedItem(owner);
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.tapButton('Delete');
  await expect(app.getText(/erased for good.*Its report ends/)).toBeVisible();
  await tapInSheet(app, 'Delete');
  await expect.poll(() => getItem(owner, item.id)).toBeUndefined();

  await openSetting(app, 'Recently deleted');
  await app.tapButton('Restore');

  await app.getHeading('Nothing deleted').waitFor();
  expect((await getItem(owner, item.id)).status).toBe('active');
});
