import { itemRoutes } from '@kitwarden/contract/routes/items';
import {
  checkSerial,
  createItem,
  createJpeg,
  createPdf,
  flagItem,
  getItem,
  uploadPhoto,
} from '../support/gear';
import { transferItem } from '../support/transfers';
import {
  buildDocumentAddition,
  buildItemCreation,
  expect,
  test,
} from './test-device';

function buildEdit(item, fields) {
  return { kind: 'editItem', itemId: item.id, fields };
}

test('a repeat after a lost response does not undo a later edit', async ({
  owner,
  startDevice,
}) => {
  const item = await createItem(owner);
  const [phone, tablet] = [await startDevice(owner), await startDevice(owner)];
  phone.isOnline = false;
  phone.nextRequestOutcomes = ['responseLost'];

  await phone.saveChange(buildEdit(item, { notes: 'Earlier' }));
  await tablet.saveChange(buildEdit(item, { notes: 'Later' }));
  await phone.goOnline();

  expect(phone.getGear().items.get(item.id).notes).toBe('Later');
});

test('an accepted change stays visible until a sync brings it back', async ({
  owner,
  startDevice,
}) => {
  const device = await startDevice(owner, { isOnline: false });
  const creation = buildItemCreation();
  device.nextRequestOutcomes = ['delivered'];

  await device.saveChange(creation);

  expect(device.getOutbox()).toMatchObject([
    { delivery: { state: 'accepted' } },
  ]);
  expect(device.getGear().items.has(creation.itemId)).toBe(true);
});

test('a refused change is kept with its reason, and the rest of the queue goes on', async ({
  owner,
  checker,
  startDevice,
}) => {
  const [soldItem, keptItem] = [
    await createItem(owner),
    await createItem(owner),
  ];
  const device = await startDevice(owner);
  device.isOnline = false;
  await device.saveChange(buildEdit(soldItem, { notes: 'Too late' }));
  await device.saveChange(buildEdit(keptItem, { notes: 'In time' }));

  await transferItem(owner, checker, soldItem);
  await device.goOnline();

  expect(device.getOutbox()).toMatchObject([
    {
      change: { fields: { notes: 'Too late' } },
      delivery: { problem: { code: 'itemTransferred' } },
    },
  ]);
  expect((await getItem(owner, keptItem.id)).notes).toBe('In time');
});

test('an upload whose file has vanished is refused, and does not block the queue', async ({
  owner,
  startDevice,
}) => {
  const item = await createItem(owner);
  const device = await startDevice(owner, { isOnline: false });
  await device.saveChange(buildDocumentAddition(item.id), createPdf());

  device.disk.files.clear();
  await device.goOnline();

  expect(device.getOutbox()).toMatchObject([
    { delivery: { problem: { code: 'localFileMissing' } } },
  ]);
});

test('a serial that was corrected offline is the one that a report publishes', async ({
  owner,
  checker,
  startDevice,
}) => {
  const item = await createItem(owner);
  const device = await startDevice(owner, { isOnline: false });
  const correctedSerial = `${item.serials[0]}X`;
  await device.saveChange(buildEdit(item, { serials: [correctedSerial] }));

  device.isOnline = true;
  await device.replica.syncEngine.runOnline([item.id], () =>
    flagItem(owner, item),
  );

  expect((await checkSerial(checker, correctedSerial)).flagged).toBe(true);
});

test('a second account on the device sees none of the first one’s gear or queue', async ({
  owner,
  checker,
  startDevice,
}) => {
  await createItem(owner);
  const device = await startDevice(owner);
  device.isOnline = false;
  await device.saveChange(buildItemCreation());

  const sameDevice = await startDevice(checker, { disk: device.disk });

  expect(sameDevice.getGear().items.size).toBe(0);
  expect(sameDevice.getOutbox()).toEqual([]);
});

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

test('after a restore from backup, a full sync replaces the cache and the queue is kept', async ({
  server,
  owner,
  startDevice,
}) => {
  const itemInBackup = await createItem(owner);
  const itemAfterBackup = await createItem(owner);
  const device = await startDevice(owner);
  device.isOnline = false;
  const creation = buildItemCreation();
  await device.saveChange(creation);

  await server.runQuery('delete from items where id = $1', [
    itemAfterBackup.id,
  ]);
  await server.runQuery('delete from sync_entries where item_id = $1', [
    itemAfterBackup.id,
  ]);
  await server.runQuery(
    'update users set gear_version = 1, gear_checkpoint = default where id = $1',
    [owner.id],
  );
  await device.goOnline();

  expect(new Set(device.getGear().items.keys())).toEqual(
    new Set([itemInBackup.id, creation.itemId]),
  );
});
