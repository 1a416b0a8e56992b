import { randomUUID } from 'node:crypto';
import { itemSchema } from '@kitwarden/contract/items';
import { createItem, createJpeg, createPdf, getItem } from '../support/gear';
import { expect, test } from './test-device';

// These keys, paths and shapes are what format version 1 left on users' devices.
// They must keep opening: add a migration, and leave them as they are.

test('an outbox in format version 1 is sent whole', async ({
  owner,
  startDevice,
}) => {
  const deletedItem = await createItem(owner);
  const [itemId, photoKey, documentKey, loanId, serviceId, kitId] = Array.from(
    { length: 6 },
    () => randomUUID(),
  );
  const changes = [
    {
      kind: 'createItem',
      itemId,
      fields: { name: 'Body', category: 'camera', serials: ['AB1234'] },
    },
    { kind: 'editItem', itemId, fields: { notes: 'Edited' } },
    {
      kind: 'addPhoto',
      itemId,
      file: { fileKey: photoKey, mime: 'image/jpeg', sizeBytes: 1 },
    },
    { kind: 'setCoverPhoto', itemId, fileKey: photoKey },
    {
      kind: 'addDocument',
      itemId,
      file: { fileKey: documentKey, mime: 'application/pdf', sizeBytes: 1 },
      fields: { type: 'invoice', title: 'Invoice' },
    },
    {
      kind: 'editDocument',
      itemId,
      fileKey: documentKey,
      fields: { type: 'manual' },
    },
    { kind: 'deleteFile', itemId, fileKey: documentKey },
    {
      kind: 'createLoan',
      itemId,
      loanId,
      fields: { borrowerName: 'Film club', start: '2027-01-01' },
    },
    { kind: 'editLoan', itemId, loanId, fields: { due: '2027-01-05' } },
    {
      kind: 'createService',
      itemId,
      serviceId,
      fields: { date: '2027-01-01', description: 'Cleaning' },
    },
    {
      kind: 'editService',
      itemId,
      serviceId,
      fields: { provider: 'Workshop' },
    },
    { kind: 'deleteService', itemId, serviceId },
    { kind: 'saveKit', kitId, fields: { name: 'Bag', addItemIds: [itemId] } },
    { kind: 'deleteKit', kitId },
    { kind: 'deleteItem', itemId: deletedItem.id, wasFlagged: false },
  ];
  const entries = changes.map((change, sequence) => ({
    id: randomUUID(),
    sequence,
    queuedAt: '2027-01-08T10:00:00.000Z',
    subjectName: 'Body',
    change,
    delivery: { state: 'waiting' },
  }));
  const disk = {
    values: new Map(
      entries.map(entry => [
        `v1/${owner.id}/outbox/${entry.id}`,
        JSON.stringify(entry),
      ]),
    ),
    files: new Map([
      [`accounts/${owner.id}/original/${photoKey}.jpg`, await createJpeg()],
      [`accounts/${owner.id}/original/${documentKey}.pdf`, createPdf()],
    ]),
  };

  const device = await startDevice(owner, { disk });

  expect(device.getOutbox()).toEqual([]);
  expect([...device.getGear().items.keys()]).toEqual([itemId]);
  expect(await getItem(owner, itemId)).toMatchObject({
    notes: 'Edited',
    photoKeys: [photoKey],
    loans: [{ due: '2027-01-05' }],
  });
});

test('a cache in format version 1 opens offline, with every field that an item needs', async ({
  owner,
  startDevice,
}) => {
  const item = {
    id: randomUUID(),
    name: 'Body',
    category: 'camera',
    manufacturer: '',
    model: '',
    serials: ['AB1234'],
    purchaseDate: null,
    price: null,
    currency: null,
    seller: null,
    warrantyEnd: null,
    warrantyNotes: null,
    notes: null,
    status: 'active',
    archived: false,
    createdAt: '2027-01-08T10:00:00.000Z',
    updatedAt: '2027-01-08T10:00:00.000Z',
    serialRecords: [],
    photoKeys: [],
    documents: [],
    services: [],
    loans: [],
    history: [],
    historyCursor: null,
    ownerChanges: [],
    flag: null,
    transfer: null,
    kitIds: [],
  };
  const kits = [{ id: randomUUID(), name: 'Bag' }];
  const values = new Map([
    [`v1/${owner.id}/items/${item.id}`, JSON.stringify(item)],
    [
      `v1/${owner.id}/sync/progress`,
      JSON.stringify({ cursor: 'opaque', kits, unseenItemIds: [] }),
    ],
  ]);

  const device = await startDevice(owner, {
    disk: { values, files: new Map() },
    isOnline: false,
  });

  expect(itemSchema.parse(device.getGear().items.get(item.id))).toMatchObject(
    item,
  );
  expect(device.getGear().kits).toEqual(kits);
});
