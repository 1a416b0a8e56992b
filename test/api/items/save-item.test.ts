import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import { uniq } from 'es-toolkit';
import { runConcurrently } from '../../support/concurrency';
import {
  addService,
  createItem,
  createItems,
  generateSerial,
  getItem,
  sendItemChanges,
  syncAll,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

test('a serial is stored normalised, with its leading zeros', async ({
  owner,
}) => {
  const item = await createItem(owner, {
    serials: ['ab-1234 x', '003021000450'],
  });

  expect(item.serials).toEqual(['AB1234X', '003021000450']);
});

test('a new item is active and has a created event', async ({ owner }) => {
  expect(await createItem(owner)).toMatchObject({
    status: 'active',
    history: [{ kind: 'created', actorAlias: owner.alias }],
  });
});

for (const [fields, code, field] of [
  [{ serials: ['a-1'] }, 'serialLength', 'serials.0'],
  [{ serials: [] }, 'required', 'serials'],
  [
    { serials: ['AA1', 'AA2', 'AA3', 'AA4', 'AA5', 'AA6'] },
    'tooMany',
    'serials',
  ],
  [{ serials: ['TBD'] }, 'serialPlaceholder', 'serials.0'],
  [{ serials: ['none'] }, 'serialPlaceholder', 'serials.0'],
  [{ serials: ['nincs'] }, 'serialPlaceholder', 'serials.0'],
  [{ serials: ['ismeretlen'] }, 'serialPlaceholder', 'serials.0'],
  [{ name: ' ' }, 'required', 'name'],
  [{ purchaseDate: '2025-02-31' }, 'invalidDate', 'purchaseDate'],
  [{ price: 12.5, currency: 'EUR' }, 'invalidValue', 'price'],
  [{ price: '12.50' }, 'currencyRequired', 'currency'],
]) {
  test(`${JSON.stringify(fields)} is refused with ${code}`, async ({
    owner,
  }) => {
    const response = await sendItemChanges(
      owner,
      { id: randomUUID() },
      { name: 'Flash', category: 'lighting', serials: ['FL2201'], ...fields },
    );

    expect(response).toBeApiError(code, field);
  });
}

test('an edit cannot remove the currency of a stored price', async ({
  owner,
}) => {
  const item = await createItem(owner, { price: '10', currency: 'EUR' });

  expect(await sendItemChanges(owner, item, { currency: null })).toBeApiError(
    'currencyRequired',
  );
});

test('a client cannot set the owner, status or deletion', async ({
  owner,
  checker,
}) => {
  const item = await createItem(owner);

  await sendItemChanges(owner, item, {
    ownerId: checker.id,
    status: 'stolen',
    archived: true,
    deleted: true,
    deletedAt: item.createdAt,
  });

  expect(await getItem(owner, item.id)).toEqual(item);
});

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a date saved in Budapest is the same day in ${timeZone}`, async ({
    owner,
  }) => {
    const item = await createItem(owner, { purchaseDate: '2024-03-31' });

    await owner.callRoute(accountRoutes.updateUser, { body: { timeZone } });

    expect((await getItem(owner, item.id)).purchaseDate).toBe('2024-03-31');
  });
}

test('saving an equal price again adds no edited event', async ({ owner }) => {
  const item = await createItem(owner, { price: '48.50', currency: 'EUR' });

  for (const price of ['48.50', '48.5', '048.500']) {
    await owner.callRoute(itemRoutes.saveItem, {
      params: { id: item.id },
      body: { price },
    });
  }

  expect(await getItem(owner, item.id)).toMatchObject({
    price: '48.50',
    history: [{ kind: 'created' }],
  });
});

test('an amount keeps digits that a binary float would lose', async ({
  owner,
}) => {
  const amount = '999999999999.9997';
  const item = await createItem(owner, { price: amount, currency: 'HUF' });

  await addService(owner, item, { cost: amount, currency: 'EUR' });

  expect(await getItem(owner, item.id)).toMatchObject({
    price: amount,
    services: [{ cost: amount, currency: 'EUR' }],
  });
});

test('concurrent edits of different fields both win', async ({ owner }) => {
  const item = await createItem(owner);

  await Promise.all([
    sendItemChanges(owner, item, { name: 'Backup body' }),
    sendItemChanges(owner, item, { notes: 'Scratched' }),
  ]);

  expect(await getItem(owner, item.id)).toMatchObject({
    name: 'Backup body',
    notes: 'Scratched',
  });
});

test('the last edit of a field wins, and the history shows the replaced value', async ({
  owner,
}) => {
  const item = await createItem(owner);
  await sendItemChanges(owner, item, { notes: 'From the phone' });

  const { body } = await sendItemChanges(owner, item, {
    notes: 'From the tablet',
  });

  expect(body.notes).toBe('From the tablet');
  expect(body.history[0]).toMatchObject({
    kind: 'edited',
    changedFields: ['notes'],
    details: { previousValues: { notes: 'From the phone' } },
  });
});

test('each serial keeps the time at which the server first recorded it', async ({
  server,
  owner,
}) => {
  const item = await createItem(owner);
  server.clock.advance(1, 'day');

  const { body } = await sendItemChanges(owner, item, {
    serials: ['ADDED1', ...item.serials],
  });

  expect(body.serialRecords).toEqual([
    { serial: 'ADDED1', recordedAt: body.updatedAt },
    { serial: item.serials[0], recordedAt: item.createdAt },
  ]);
});

test('a duplicate serial can be saved', async ({ owner }) => {
  await createItems(owner, 2, { serials: [generateSerial()] });

  expect((await syncAll(owner)).items).toHaveLength(2);
});

test('a long history continues from its cursor without a gap', async ({
  owner,
}) => {
  const item = await createItem(owner);
  await runConcurrently(55, index =>
    sendItemChanges(owner, item, { notes: `Edit ${index}` }),
  );
  const { history, historyCursor } = await getItem(owner, item.id);

  const { events, nextCursor } = await owner.callRoute(itemRoutes.listHistory, {
    params: { id: item.id },
    query: { cursor: historyCursor },
  });

  expect(uniq([...history, ...events].map(event => event.id))).toHaveLength(56);
  expect(nextCursor).toBeNull();
});
