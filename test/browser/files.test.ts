import { fileRoutes } from '@kitwarden/contract/routes/files';
import sharp from 'sharp';
import {
  createItem,
  createJpeg,
  getItem,
  uploadDocument,
  uploadPhoto,
} from '../support/gear';
import { expect, test } from './support/app-fixtures';
import {
  openEditor,
  openNewItem,
  tapInSheet,
  toJpegFile,
  toPdfFile,
} from './support/flows';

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
