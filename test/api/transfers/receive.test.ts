import { fileRoutes } from '@kitwarden/contract/routes/files';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { mapValues, pick } from 'es-toolkit';
import { countStatuses, runConcurrently } from '../../support/concurrency';
import {
  addService,
  createItem,
  createJpeg,
  createKit,
  createPdf,
  flagItem,
  getItem,
  lendItem,
  sendItemChanges,
  syncAll,
  uploadDocument,
  uploadPhoto,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import {
  createOfferedItem,
  offerItem,
  sendAcceptance,
  transferItem,
} from '../../support/transfers';

const { previewTransfer, acceptTransfer, declineTransfer } = transferRoutes;
const PURCHASE = {
  purchaseDate: '2024-03-31',
  price: '1299.50',
  currency: 'EUR',
  seller: 'Camera shop',
  notes: 'Scratched',
  warrantyNotes: 'Extended',
};

async function createDocumentedItem(owner) {
  const item = await createItem(owner, PURCHASE);
  await uploadPhoto(owner, item, await createJpeg());
  const documentId = await uploadDocument(owner, item, createPdf());
  await addService(owner, item, {
    cost: '45.00',
    currency: 'USD',
    documentIds: [documentId],
  });
  await lendItem(owner, item, { returnedAt: '2025-01-02T10:00:00Z' });
  await createKit(owner, [item]);
  return getItem(owner, item.id);
}

test('the preview summarises what will arrive', async ({
  owner,
  recipient,
}) => {
  const item = await createDocumentedItem(owner);
  const code = await offerItem(owner, item, true);

  expect(
    await recipient.callRoute(previewTransfer, { body: { code } }),
  ).toMatchObject({
    item: { name: item.name, serials: item.serials },
    fromAlias: owner.alias,
    photoCount: 1,
    documentCount: 0,
    serviceCount: 1,
  });
});

test("accepting moves the item from the owner's list to the recipient's", async ({
  owner,
  recipient,
}) => {
  const { item, code } = await createOfferedItem(owner);
  const { cursor } = await syncAll(owner);

  await sendAcceptance(recipient, code);

  expect(await syncAll(owner, cursor)).toMatchObject({
    items: [],
    removed: [item.id],
  });
  expect((await syncAll(recipient)).items).toMatchObject([
    { id: item.id, status: 'active' },
  ]);
});

test('every history event travels, without its details', async ({
  owner,
  recipient,
}) => {
  const item = await createDocumentedItem(owner);

  const {
    history: [latestEvent, ...earlierEvents],
  } = await transferItem(owner, recipient, item);

  expect(latestEvent).toMatchObject({
    kind: 'transferred',
    actorAlias: owner.alias,
  });
  expect(earlierEvents).toEqual(
    item.history.map(event => ({ ...event, details: null })),
  );
});

test('purchase details, files and services travel, and loans and kits do not', async ({
  owner,
  recipient,
}) => {
  const item = await createDocumentedItem(owner);

  expect(await transferItem(owner, recipient, item)).toMatchObject({
    ...PURCHASE,
    ...pick(item, ['photoKeys', 'documents', 'services', 'serialRecords']),
    loans: [],
    kitIds: [],
  });
});

test('keepPrivate withholds purchase details, notes, service costs and documents', async ({
  owner,
  recipient,
}) => {
  const item = await createDocumentedItem(owner);

  expect(
    await transferItem(owner, recipient, item, { keepPrivate: true }),
  ).toMatchObject({
    ...mapValues(PURCHASE, () => null),
    photoKeys: item.photoKeys,
    documents: [],
    services: [{ description: 'Sensor cleaning', cost: null, documentIds: [] }],
  });
});

test('with keepPrivate the seller keeps what was withheld in an archived item', async ({
  owner,
  recipient,
}) => {
  const item = await createDocumentedItem(owner);

  await transferItem(owner, recipient, item, { keepPrivate: true });

  expect((await syncAll(owner)).items).toMatchObject([
    { ...PURCHASE, ...pick(item, ['documents', 'services']), archived: true },
  ]);
  const { fileKey } = item.documents[0];
  expect(
    (await owner.sendRequest(fileRoutes.downloadFile, { params: { fileKey } }))
      .status,
  ).toBe(200);
});

test('an archived item cannot be edited, flagged or transferred', async ({
  owner,
  recipient,
}) => {
  await transferItem(owner, recipient, await createItem(owner), {
    keepPrivate: true,
  });
  const [archivedItem] = (await syncAll(owner)).items;

  expect(
    await sendItemChanges(owner, archivedItem, { notes: 'Changed' }),
  ).toBeApiError('itemArchived');
  await expect(flagItem(owner, archivedItem)).rejects.toThrow('itemArchived');
  await expect(offerItem(owner, archivedItem)).rejects.toThrow('itemArchived');
});

test("a former owner's late edit is refused with the reason", async ({
  owner,
  recipient,
}) => {
  const item = await transferItem(owner, recipient, await createItem(owner));

  expect(await sendItemChanges(owner, item, { notes: 'Late' })).toBeApiError(
    'itemTransferred',
  );
});

test('an item can be transferred back', async ({ owner, recipient }) => {
  const item = await transferItem(owner, recipient, await createItem(owner));

  const { ownerChanges } = await transferItem(recipient, owner, item);

  expect(ownerChanges.map(change => change.actorAlias)).toEqual([
    owner.alias,
    recipient.alias,
  ]);
});

test('declining returns the item to active and voids the code', async ({
  owner,
  recipient,
}) => {
  const { item, code } = await createOfferedItem(owner);

  await recipient.callRoute(declineTransfer, { body: { code } });

  expect(await sendAcceptance(recipient, code)).toBeApiError(
    'invalidTransferCode',
  );
  expect((await getItem(owner, item.id)).status).toBe('active');
});

test('a used code shows no preview', async ({ owner, recipient, checker }) => {
  const { code } = await createOfferedItem(owner);
  await sendAcceptance(recipient, code);

  expect(
    await checker.sendRequest(previewTransfer, { body: { code } }),
  ).toBeApiError('invalidTransferCode');
});

test('a user cannot accept their own transfer', async ({ owner }) => {
  const { code } = await createOfferedItem(owner);

  expect(await sendAcceptance(owner, code)).toBeApiError('ownTransfer');
});

test('case, spaces and hyphens in a typed code do not matter', async ({
  owner,
  recipient,
}) => {
  const { item, code } = await createOfferedItem(owner);
  const typedCode = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();

  expect((await sendAcceptance(recipient, typedCode)).body).toEqual({
    itemId: item.id,
  });
});

test('preview, accept and decline share one limit on wrong guesses', async ({
  owner,
  recipient,
}) => {
  const { code } = await createOfferedItem(owner);
  const routes = [previewTransfer, acceptTransfer, declineTransfer];

  const responses = await runConcurrently(15, index =>
    recipient.sendRequest(routes[index % routes.length], {
      body: { code: '00000000' },
    }),
  );

  expect(countStatuses(responses)).toEqual({ 404: 10, 429: 5 });
  expect(await sendAcceptance(recipient, code)).toBeApiError(
    'tooManyTransferAttempts',
  );
});

test('right codes do not count towards the limit', async ({
  owner,
  recipient,
}) => {
  const { code } = await createOfferedItem(owner);

  const responses = await runConcurrently(15, () =>
    recipient.sendRequest(previewTransfer, { body: { code } }),
  );

  expect(countStatuses(responses)).toEqual({ 200: 15 });
});
