import { itemRoutes } from '@kitwarden/contract/routes/items';
import { runConcurrently } from '../../support/concurrency';
import {
  createItem,
  createItems,
  createKit,
  deleteItem,
  getItem,
  syncAll,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

function sendKitChanges(user, id, body) {
  return user.sendRequest(itemRoutes.saveKit, { params: { id }, body });
}

test('an item can be in several kits', async ({ owner }) => {
  const item = await createItem(owner);

  const kitIds = await runConcurrently(2, () => createKit(owner, [item]));

  expect((await getItem(owner, item.id)).kitIds).toEqual(kitIds.sort());
});

test('membership changes from two devices both hold', async ({ owner }) => {
  const [removedItem, addedItem] = await createItems(owner, 2);
  const kitId = await createKit(owner, [removedItem]);

  await Promise.all([
    sendKitChanges(owner, kitId, { addItemIds: [addedItem.id] }),
    sendKitChanges(owner, kitId, { removeItemIds: [removedItem.id] }),
  ]);

  expect((await getItem(owner, addedItem.id)).kitIds).toEqual([kitId]);
  expect((await getItem(owner, removedItem.id)).kitIds).toEqual([]);
});

test('renaming an empty kit reaches the next sync', async ({ owner }) => {
  const id = await createKit(owner, []);
  const { cursor } = await syncAll(owner);

  await sendKitChanges(owner, id, { name: 'Travel bag' });

  expect((await syncAll(owner, cursor)).kits).toEqual([
    { id, name: 'Travel bag' },
  ]);
});

test('deleting a kit keeps its items', async ({ owner }) => {
  const item = await createItem(owner);
  const id = await createKit(owner, [item]);
  const { cursor } = await syncAll(owner);

  await owner.callRoute(itemRoutes.deleteKit, { params: { id } });

  expect(await syncAll(owner, cursor)).toMatchObject({
    kits: [],
    items: [{ id: item.id, kitIds: [] }],
  });
});

test("deleting a kit does not undo a member's removal", async ({ owner }) => {
  const item = await createItem(owner);
  const id = await createKit(owner, [item]);
  const { cursor } = await syncAll(owner);
  await deleteItem(owner, item);

  await owner.callRoute(itemRoutes.deleteKit, { params: { id } });

  expect(await syncAll(owner, cursor)).toMatchObject({
    items: [],
    removed: [item.id],
  });
});

test('adding an item to a deleted kit is refused', async ({ owner }) => {
  const item = await createItem(owner);
  const id = await createKit(owner, []);
  await owner.callRoute(itemRoutes.deleteKit, { params: { id } });

  expect(
    await sendKitChanges(owner, id, { addItemIds: [item.id] }),
  ).toBeApiError('entryDeleted');
});
