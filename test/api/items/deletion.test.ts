import { itemRoutes } from '@kitwarden/contract/routes/items';
import {
  checkSerial,
  createFlaggedItem,
  createItem,
  createItems,
  createJpeg,
  createPdf,
  deleteItem,
  flagItem,
  getItem,
  sendItemChanges,
  syncAll,
  uploadDocument,
  uploadPhoto,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import { findRowsContaining, listStoredFiles } from '../../support/stored-data';
import { createThread, getThread } from '../../support/threads';
import { createOfferedItem } from '../../support/transfers';

async function createDeletedItem(owner) {
  const item = await createFlaggedItem(owner);
  await uploadPhoto(owner, item, await createJpeg());
  await uploadDocument(owner, item, createPdf());
  await deleteItem(owner, item);
  return item;
}

function sendRestore(owner, item) {
  return owner.sendRequest(itemRoutes.restoreItem, { params: { id: item.id } });
}

async function runPurgeAfter(server, dayCount) {
  server.clock.advance(dayCount, 'day');
  await server.runJobs('purgeDeletedItems');
  await server.runJobs('deleteExpiredRows');
}

test('deleting an item erases its files from disk', async ({
  server,
  owner,
}) => {
  const filesBefore = await listStoredFiles(server);

  await createDeletedItem(owner);

  expect(await listStoredFiles(server)).toEqual(filesBefore);
});

test('deleting an item ends its flag', async ({ owner, checker }) => {
  const item = await createDeletedItem(owner);

  expect((await checkSerial(checker, item.serials[0])).flagged).toBe(false);
});

test("a deleted item's thread is read-only and no longer leads to the item", async ({
  owner,
  checker,
}) => {
  const { item, thread } = await createThread(owner, checker);

  await deleteItem(owner, item);

  expect(await getThread(owner, thread)).toMatchObject({
    readOnly: true,
    itemId: null,
  });
});

test('a late edit does not bring a deleted item back', async ({ owner }) => {
  const item = await createDeletedItem(owner);

  expect(await sendItemChanges(owner, item, item)).toBeApiError('itemDeleted');
});

test('deleting an item from a second device succeeds', async ({ owner }) => {
  const { id } = await createDeletedItem(owner);

  expect(
    (await owner.sendRequest(itemRoutes.deleteItem, { params: { id } })).status,
  ).toBe(204);
});

test('deleted items are listed newest first', async ({ owner }) => {
  const [first, second] = await createItems(owner, 2);
  await deleteItem(owner, first);
  await deleteItem(owner, second);

  const { items } = await owner.callRoute(itemRoutes.listDeletedItems);

  expect(items.map(item => item.id)).toEqual([second.id, first.id]);
});

test('after 29 days an item is restored, without its flag and files', async ({
  server,
  owner,
}) => {
  const item = await createDeletedItem(owner);
  await runPurgeAfter(server, 29);

  await sendRestore(owner, item);

  expect(await getItem(owner, item.id)).toMatchObject({
    status: 'active',
    flag: null,
    photoKeys: [],
    documents: [],
  });
});

test('after 30 days an item cannot be restored, even before the purge', async ({
  server,
  owner,
}) => {
  const item = await createDeletedItem(owner);

  server.clock.advance(30, 'day');

  expect(await sendRestore(owner, item)).toBeApiError('itemDeleted');
  expect((await owner.callRoute(itemRoutes.listDeletedItems)).items).toEqual(
    [],
  );
});

test('the purge leaves nothing of the record', async ({ server, owner }) => {
  const { item } = await createOfferedItem(owner);
  await flagItem(owner, item, { place: item.serials[0] });
  await deleteItem(owner, item);

  await runPurgeAfter(server, 30);

  expect(await findRowsContaining(server, item.serials)).toEqual([]);
});

test('a removal outlives the purge', async ({ server, owner }) => {
  const item = await createItem(owner);
  const { cursor } = await syncAll(owner);
  await deleteItem(owner, item);

  await runPurgeAfter(server, 31);

  expect(await syncAll(owner, cursor)).toMatchObject({
    reset: false,
    removed: [item.id],
  });
  expect(await sendItemChanges(owner, item, item)).toBeApiError('itemDeleted');
});
