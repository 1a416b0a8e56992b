import { randomUUID } from 'node:crypto';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import {
  checkSerial,
  createFlaggedItem,
  createItem,
  createItems,
  flagItem,
  generateSerial,
  getDateFromToday,
  getItem,
  recoverItem,
  sendItemChanges,
  syncAll,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

const KIT_SIZE = 14;

function sendIncident(owner, items, id = randomUUID()) {
  return owner.sendRequest(flagRoutes.saveIncident, {
    params: { id },
    body: {
      itemIds: items.map(item => item.id),
      type: 'stolen',
      date: '2025-01-03',
    },
  });
}

function editIncident(owner, id, body) {
  return owner.sendRequest(flagRoutes.saveIncident, { params: { id }, body });
}

async function countFlaggedItems(checker, items) {
  const results = await Promise.all(
    items.map(item => checkSerial(checker, item.serials[0])),
  );
  return results.filter(result => result.flagged).length;
}

test('one incident flags a whole kit', async ({ owner, checker }) => {
  const items = await createItems(owner, KIT_SIZE);

  await sendIncident(owner, items);

  expect(await countFlaggedItems(checker, items)).toBe(KIT_SIZE);
});

test('an item that cannot be flagged stops the whole incident, and is named', async ({
  owner,
  checker,
}) => {
  const items = await createItems(owner, 3);
  const flaggedItem = await createFlaggedItem(owner);

  const { body } = await sendIncident(owner, [...items, flaggedItem]);

  expect(body).toMatchObject({
    code: 'alreadyFlagged',
    values: { itemId: flaggedItem.id },
  });
  expect(await countFlaggedItems(checker, items)).toBe(0);
});

test('a connection lost midway flags nothing, and the retry flags everything', async ({
  server,
  owner,
  checker,
}) => {
  const items = await createItems(owner, KIT_SIZE);
  const incidentId = randomUUID();
  const { cursor } = await syncAll(owner);
  // Ends the request's own connection when it reaches the eighth item's index entry.
  await server.runQuery(
    `alter table flag_index add constraint injected_failure check (
       case when serial_norm = '${items[7].serials[0]}' then pg_terminate_backend(pg_backend_pid()) end
     )`,
  );

  const response = await sendIncident(owner, items, incidentId);
  await server.runQuery(
    'alter table flag_index drop constraint injected_failure',
  );
  expect(response).toBeApiError('unavailable');
  expect((await syncAll(owner, cursor)).items).toEqual([]);
  expect(await countFlaggedItems(checker, items)).toBe(0);

  await sendIncident(owner, items, incidentId);
  expect(await countFlaggedItems(checker, items)).toBe(KIT_SIZE);
});

test('a retry after a lost reply makes no second flag or event', async ({
  owner,
}) => {
  const item = await createFlaggedItem(owner);

  const { status } = await sendIncident(owner, [item], item.flag.incidentId);

  expect(status).toBe(204);
  expect(await getItem(owner, item.id)).toEqual(item);
});

test('a retry does not flag an item that has been recovered since', async ({
  owner,
  checker,
}) => {
  const items = await createItems(owner, 2);
  const incidentId = randomUUID();
  await sendIncident(owner, items, incidentId);
  await recoverItem(owner, items[0]);

  await sendIncident(owner, items, incidentId);

  expect(await countFlaggedItems(checker, items)).toBe(1);
});

test('a police reference added later reaches every item of the incident', async ({
  owner,
}) => {
  const incidentId = randomUUID();
  await sendIncident(owner, await createItems(owner, 2), incidentId);
  const { cursor } = await syncAll(owner);

  await editIncident(owner, incidentId, { reportRef: '01/2025' });

  const { items } = await syncAll(owner, cursor);
  expect(items.map(item => item.flag.reportRef)).toEqual([
    '01/2025',
    '01/2025',
  ]);
});

test('editing an incident rewrites its index entries', async ({
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);
  const changes = { type: 'lost', date: '2025-01-01', publicNote: 'Reward' };

  await editIncident(owner, item.flag.incidentId, changes);

  expect((await checkSerial(checker, item.serials[0])).matches).toMatchObject([
    changes,
  ]);
});

test("correcting a flagged item's serial moves the flag to the new one", async ({
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);
  const serial = generateSerial();

  await sendItemChanges(owner, item, { serials: [serial] });

  expect((await checkSerial(checker, serial)).matches).toMatchObject([
    { flagId: item.flag.id },
  ]);
  expect((await checkSerial(checker, item.serials[0])).flagged).toBe(false);
});

test("editing a flagged item's maker, model and category rewrites its index entries", async ({
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);
  const changes = { manufacturer: 'Sigma', model: '35mm', category: 'lens' };

  await sendItemChanges(owner, item, changes);

  expect(
    (await checkSerial(checker, item.serials[0], 'sigma')).matches,
  ).toMatchObject([{ ...changes, manufacturerDiffers: false }]);
});

test('an incident cannot be dated in the future', async ({ owner }) => {
  await expect(
    flagItem(owner, await createItem(owner), { date: getDateFromToday(3) }),
  ).rejects.toThrow('dateInFuture');
});

test('a recovery withdraws the serial and makes the item active', async ({
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);

  await recoverItem(owner, item);

  expect(await countFlaggedItems(checker, [item])).toBe(0);
  expect(await getItem(owner, item.id)).toMatchObject({
    status: 'active',
    flag: null,
    history: [{ kind: 'recovered' }, { kind: 'flagged' }, { kind: 'created' }],
  });
});

test('recovering several items is all or none', async ({ owner, checker }) => {
  const item = await createFlaggedItem(owner);

  const response = await owner.sendRequest(flagRoutes.recoverItems, {
    body: { itemIds: [item.id, randomUUID()] },
  });

  expect(response).toBeApiError('notFound');
  expect(await countFlaggedItems(checker, [item])).toBe(1);
});

test('an ended incident cannot be edited', async ({ owner }) => {
  const item = await createFlaggedItem(owner);
  await recoverItem(owner, item);

  expect(
    await editIncident(owner, item.flag.incidentId, { place: 'Park' }),
  ).toBeApiError('flagClosed');
});

test('a recovered item can be flagged in a new incident', async ({ owner }) => {
  const item = await createFlaggedItem(owner);
  await recoverItem(owner, item);

  expect((await flagItem(owner, item, { type: 'lost' })).status).toBe('lost');
});

test('an owner can flag at most 5,000 items in a day', async ({
  server,
  owner,
}) => {
  const { flag } = await createFlaggedItem(owner);
  await server.runQuery(
    'insert into flags (incident_id, active, created_at) select $1, false, now() from generate_series(2, 5000)',
    [flag.incidentId],
  );

  const response = await sendIncident(owner, [await createItem(owner)]);

  await server.runQuery('delete from incidents where id = $1', [
    flag.incidentId,
  ]);
  expect(response).toBeApiError('tooManyFlags');
});
