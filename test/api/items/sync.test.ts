import { itemRoutes } from '@kitwarden/contract/routes/items';
import { difference, range } from 'es-toolkit';
import { runConcurrently } from '../../support/concurrency';
import {
  createItem,
  createItems,
  deleteItem,
  lendItem,
  sendItemChanges,
  syncAll,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

function getSyncPage(user, since) {
  return user.callRoute(itemRoutes.getSyncPage, { query: since && { since } });
}

/** Keeps a copy of the user's items by following the cursor, as the app does. */
function createReplica(user) {
  const itemsById = new Map();
  let cursor;
  return {
    itemsById,
    async pullChanges() {
      const page = await syncAll(user, cursor);
      page.items.forEach(item => itemsById.set(item.id, item));
      page.removed.forEach(id => itemsById.delete(id));
      cursor = page.cursor;
    },
  };
}

test('a sync without a cursor starts from the beginning', async ({ owner }) => {
  const item = await createItem(owner);

  expect(await getSyncPage(owner)).toMatchObject({
    reset: true,
    more: false,
    items: [item],
  });
});

test('a sync with nothing new is empty and keeps its cursor', async ({
  owner,
}) => {
  await createItem(owner);
  const { cursor } = await getSyncPage(owner);

  expect(await getSyncPage(owner, cursor)).toEqual({
    cursor,
    more: false,
    reset: false,
    items: [],
    removed: [],
    kits: null,
  });
});

test('a sync holds only what changed after its cursor', async ({ owner }) => {
  const [edited, deleted] = await createItems(owner, 3);
  const { cursor } = await getSyncPage(owner);

  await sendItemChanges(owner, edited, { notes: 'Edited' });
  await deleteItem(owner, deleted);

  expect(await getSyncPage(owner, cursor)).toMatchObject({
    reset: false,
    items: [{ id: edited.id }],
    removed: [deleted.id],
  });
});

test('the next page holds the remaining items and those edited meanwhile', async ({
  owner,
}) => {
  const listIds = items => items.map(item => item.id).sort();
  const itemIds = listIds(await createItems(owner, 203));
  const firstPage = await getSyncPage(owner);
  const [edited] = firstPage.items;
  await sendItemChanges(owner, edited, { notes: 'Edited between pages' });

  const secondPage = await getSyncPage(owner, firstPage.cursor);

  expect([firstPage.more, secondPage.more]).toEqual([true, false]);
  expect(listIds(secondPage.items)).toEqual(
    [...difference(itemIds, listIds(firstPage.items)), edited.id].sort(),
  );
});

test('a device that syncs during eight concurrent writers misses nothing', async ({
  owner,
}) => {
  const replica = createReplica(owner);
  let isWriting = true;
  const writes = runConcurrently(8, async () => {
    for (const index of range(8)) {
      const item = await createItem(owner);
      await (index % 2 ? deleteItem(owner, item) : lendItem(owner, item));
    }
  }).finally(() => {
    isWriting = false;
  });

  while (isWriting) {
    await replica.pullChanges();
  }
  await writes;
  await replica.pullChanges();

  const { items } = await syncAll(owner);
  expect(items).toHaveLength(32);
  expect(replica.itemsById).toEqual(
    new Map(items.map(item => [item.id, item])),
  );
});

test("another account's cursor forces a full sync", async ({
  owner,
  checker,
}) => {
  const item = await createItem(owner);
  await createItem(checker);
  const { cursor } = await getSyncPage(checker);

  expect(await getSyncPage(owner, cursor)).toMatchObject({
    reset: true,
    items: [item],
  });
});

test('an unreadable cursor forces a full sync', async ({ owner }) => {
  expect((await getSyncPage(owner, 'not a cursor')).reset).toBe(true);
});

test('a cursor from after a restored backup forces a full sync', async ({
  server,
  owner,
}) => {
  await createItem(owner);
  const [backup] = await server.runQuery('select * from users where id = $1', [
    owner.id,
  ]);
  const lostItem = await createItem(owner);
  const { cursor } = await getSyncPage(owner);

  // Returns this owner's rows to their state before `lostItem`.
  await server.runQuery('delete from items where id = $1', [lostItem.id]);
  await server.runQuery('delete from sync_entries where item_id = $1', [
    lostItem.id,
  ]);
  await server.runQuery('delete from sync_checkpoints where checkpoint = $1', [
    backup.gear_checkpoint,
  ]);
  await server.runQuery(
    'update users set gear_version = $2, gear_checkpoint = $3 where id = $1',
    [owner.id, backup.gear_version, backup.gear_checkpoint],
  );
  // These writes reuse the cursor's version number and pass it.
  await createItems(owner, 2);

  const page = await getSyncPage(owner, cursor);
  expect(page.reset).toBe(true);
  expect(page.items).toHaveLength(3);
});
