import { itemRoutes } from '@kitwarden/contract/routes/items';
import sharp from 'sharp';
import {
  createItem,
  createJpeg,
  createPdf,
  uploadPhoto,
} from '../support/gear';
import { buildDocumentAddition, expect, test } from './test-device';

test('erasing the cache leaves only the queue and its files', async ({
  owner,
  startDevice,
}) => {
  const item = await createItem(owner);
  await uploadPhoto(owner, item, await createJpeg());
  const device = await startDevice(owner);
  await expect.poll(() => device.disk.files.size).toBe(1);
  device.isOnline = false;
  await device.saveChange(buildDocumentAddition(item.id), createPdf());

  await device.replica.eraseCache();

  expect([...device.disk.values.keys()]).toEqual([
    expect.stringContaining('/outbox/'),
  ]);
  expect([...device.disk.files.keys()]).toEqual([
    expect.stringMatching(/\.pdf$/),
  ]);
});

test('the files of a deleted item leave the device', async ({
  owner,
  startDevice,
}) => {
  const item = await createItem(owner);
  const device = await startDevice(owner);
  await device.saveChange(buildDocumentAddition(item.id), createPdf());

  await owner.callRoute(itemRoutes.deleteItem, { params: { id: item.id } });
  await device.syncNow();

  await expect.poll(() => device.disk.files.size).toBe(0);
});

test('the device’s copy of an image document loses its location once uploaded', async ({
  owner,
  startDevice,
}) => {
  const item = await createItem(owner);
  const device = await startDevice(owner);
  const addition = buildDocumentAddition(item.id);
  addition.file.mime = 'image/jpeg';
  const geotaggedImage = await sharp(await createJpeg())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 30/1 0/1' } })
    .toBuffer();

  await device.saveChange(addition, geotaggedImage);

  const [cachedImage] = device.disk.files.values();
  expect((await sharp(cachedImage).metadata()).exif).toBeUndefined();
});
