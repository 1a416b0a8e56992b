import { matchFieldChanges } from '../../app/gear/change';
import {
  checkSerial,
  createItem,
  createPdf,
  flagItem,
  getItem,
} from '../support/gear';
import { offerItem } from '../support/transfers';
import { buildDocumentAddition, buildEdit, expect, test } from './test-device';

function flagFromDevice(device, owner, item) {
  return device.replica.syncEngine.runOnline(
    () => flagItem(owner, item),
    matchFieldChanges([item.id]),
  );
}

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
  await flagFromDevice(device, owner, item);

  expect((await checkSerial(checker, correctedSerial)).flagged).toBe(true);
});

test('a report does not wait for a queued upload', async ({
  owner,
  startDevice,
}) => {
  const item = await createItem(owner);
  const device = await startDevice(owner, { isOnline: false });
  await device.saveChange(buildDocumentAddition(item.id), createPdf());

  await flagFromDevice(device, owner, item);

  expect(await getItem(owner, item.id)).toMatchObject({
    status: 'stolen',
    documents: [],
  });
});

test('a report stops when a queued correction of its serial is refused', async ({
  owner,
  startDevice,
}) => {
  const item = await createItem(owner);
  const device = await startDevice(owner, { isOnline: false });
  await device.saveChange(buildEdit(item, { serials: ['CORRECTED1'] }));
  await offerItem(owner, item);

  device.isOnline = true;

  await expect(flagFromDevice(device, owner, item)).rejects.toThrow(
    'changeRefused',
  );
});

test('a deletion queued offline does not withdraw a later report', async ({
  owner,
  startDevice,
}) => {
  const item = await createItem(owner);
  const device = await startDevice(owner, { isOnline: false });
  await device.saveChange({
    kind: 'deleteItem',
    itemId: item.id,
    wasFlagged: false,
  });
  await flagItem(owner, item);

  await device.goOnline();

  expect(device.getGear().items.get(item.id).status).toBe('stolen');
  expect(device.getOutbox()).toMatchObject([
    { delivery: { problem: { code: 'flaggedSinceDeletion' } } },
  ]);
});
