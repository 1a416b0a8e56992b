import { createItem, createPdf, getItem } from '../support/gear';
import { transferItem } from '../support/transfers';
import {
  buildDocumentAddition,
  buildEdit,
  buildItemCreation,
  expect,
  test,
} from './test-device';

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

test('a server error on one item does not hold back another item', async ({
  owner,
  startDevice,
}) => {
  const [firstItem, secondItem] = [
    await createItem(owner),
    await createItem(owner),
  ];
  const device = await startDevice(owner, { isOnline: false });
  await device.saveChange(buildDocumentAddition(firstItem.id), createPdf());
  await device.saveChange(buildEdit(firstItem, { notes: 'Held back' }));
  await device.saveChange(buildEdit(secondItem, { notes: 'Sent' }));

  device.nextRequestOutcomes = ['serverError', 'delivered', 'delivered'];
  await device.syncNow();

  expect(device.getOutbox().map(({ change }) => change.itemId)).toEqual([
    firstItem.id,
    firstItem.id,
  ]);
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
