import { itemRoutes } from '@kitwarden/contract/routes/items';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { runConcurrently } from '../../support/concurrency';
import {
  addService,
  createFlaggedItem,
  createItem,
  createPdf,
  deleteItem,
  flagItem,
  getItem,
  lendItem,
  syncAll,
  uploadDocument,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import {
  createOfferedItem,
  offerItem,
  sendAcceptance,
  transferItem,
} from '../../support/transfers';

function sendCancellation(owner, item) {
  return owner.sendRequest(transferRoutes.cancelTransfer, {
    params: { id: item.id },
  });
}

test('codes have eight characters and no look-alikes', async ({ owner }) => {
  const offers = await runConcurrently(10, () => createOfferedItem(owner));

  for (const { code } of offers) {
    expect(code).toMatch(/^[A-Z0-9]{8}$/);
    expect(code).not.toMatch(/[O0IL1S5B8Z2]/);
  }
});

test("the owner's devices see the pending transfer with its code", async ({
  owner,
}) => {
  const { item, code } = await createOfferedItem(owner);

  expect(await getItem(owner, item.id)).toMatchObject({
    status: 'transferPending',
    transfer: { code },
  });
});

test('a flagged item cannot be transferred', async ({ owner }) => {
  await expect(
    offerItem(owner, await createFlaggedItem(owner)),
  ).rejects.toThrow('transferWhileFlagged');
});

test('a lent item cannot be transferred', async ({ owner }) => {
  const item = await createItem(owner);
  await lendItem(owner, item);

  await expect(offerItem(owner, item)).rejects.toThrow('transferWhileLent');
});

for (const [description, changeItem] of Object.entries({
  edited: (owner, { id }) =>
    owner.callRoute(itemRoutes.saveItem, {
      params: { id },
      body: { notes: 'Changed' },
    }),
  lent: lendItem,
  serviced: addService,
  'given a document': (owner, item) => uploadDocument(owner, item, createPdf()),
  deleted: deleteItem,
  'offered again': offerItem,
})) {
  test(`a pending item cannot be ${description}`, async ({ owner }) => {
    const { item } = await createOfferedItem(owner);

    await expect(changeItem(owner, item)).rejects.toThrow('itemReadOnly');
  });
}

test('cancelling makes the item active and voids the code', async ({
  owner,
  recipient,
}) => {
  const { item, code } = await createOfferedItem(owner);

  await sendCancellation(owner, item);

  expect(await sendAcceptance(recipient, code)).toBeApiError(
    'invalidTransferCode',
  );
  expect((await getItem(owner, item.id)).status).toBe('active');
});

test('cancelling after the acceptance says that the item was transferred', async ({
  owner,
  recipient,
}) => {
  const item = await transferItem(owner, recipient, await createItem(owner));

  expect(await sendCancellation(owner, item)).toBeApiError('itemTransferred');
});

test('flagging a pending item cancels its transfer in the same step', async ({
  owner,
  recipient,
}) => {
  const { item, code } = await createOfferedItem(owner);

  expect(await flagItem(owner, item)).toMatchObject({
    status: 'stolen',
    transfer: null,
  });
  expect(await sendAcceptance(recipient, code)).toBeApiError(
    'invalidTransferCode',
  );
});

test('a code still works after 47 hours', async ({
  server,
  owner,
  recipient,
}) => {
  const { code } = await createOfferedItem(owner);

  server.clock.advance(47, 'hour');
  await server.runJobs('expireTransfers');

  expect((await sendAcceptance(recipient, code)).status).toBe(200);
});

test('a code is void after 48 hours, even before the expiry job', async ({
  server,
  owner,
  recipient,
}) => {
  const { code } = await createOfferedItem(owner);

  server.clock.advance(48, 'hour');

  expect(
    await recipient.sendRequest(transferRoutes.previewTransfer, {
      body: { code },
    }),
  ).toBeApiError('invalidTransferCode');
  expect(await sendAcceptance(recipient, code)).toBeApiError(
    'invalidTransferCode',
  );
});

test('expiry returns the item to active', async ({ server, owner }) => {
  await createOfferedItem(owner);
  const { cursor } = await syncAll(owner);

  server.clock.advance(48, 'hour');
  await server.runJobs('expireTransfers');

  expect((await syncAll(owner, cursor)).items).toMatchObject([
    { status: 'active', transfer: null },
  ]);
});
