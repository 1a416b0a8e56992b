import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import { runConcurrently } from '../../support/concurrency';
import { createItem, deleteItem, lendItem } from '../../support/gear';
import { claimNotices } from '../../support/notices';
import { expect, test } from '../../support/server-fixtures';
import { transferItem } from '../../support/transfers';

const DUE_DATE = '2030-07-15';
const NOON_ON_DUE_DATE = '2030-07-15T12:00+02:00';

/** Runs the reminder job at `time`, and resolves to the owner's new notices. */
async function runRemindersAt(server, owner, time) {
  server.clock.setTime(time);
  await server.runJobs('sendReminders');
  return claimNotices(owner);
}

async function createDueLoan(owner) {
  const item = await createItem(owner);
  return {
    id: item.id,
    loanId: await lendItem(owner, item, { due: DUE_DATE }),
  };
}

for (const [timeZone, offset] of [
  ['Europe/Budapest', '+02:00'],
  ['America/Los_Angeles', '-07:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Pacific/Kiritimati', '+14:00'],
]) {
  test(`a loan reminder is sent at 09:00 on the due date in ${timeZone}`, async ({
    server,
    owner,
  }) => {
    await owner.callRoute(accountRoutes.updateUser, { body: { timeZone } });
    const { id } = await createDueLoan(owner);

    expect(
      await runRemindersAt(server, owner, `2030-07-14T23:00${offset}`),
    ).toEqual([]);
    expect(
      await runRemindersAt(server, owner, `${DUE_DATE}T08:58${offset}`),
    ).toEqual([]);
    expect(
      await runRemindersAt(server, owner, `${DUE_DATE}T09:00${offset}`),
    ).toMatchObject([{ kind: 'loanDue', itemId: id }]);
  });
}

test('a loan reminder is sent once', async ({ server, owner }) => {
  await createDueLoan(owner);
  await runRemindersAt(server, owner, NOON_ON_DUE_DATE);

  expect(await runRemindersAt(server, owner, '2030-07-16T12:00Z')).toEqual([]);
});

test('a reminder that was missed while the server was down is sent late', async ({
  server,
  owner,
}) => {
  await createDueLoan(owner);

  expect(await runRemindersAt(server, owner, '2030-07-17T12:00Z')).toHaveLength(
    1,
  );
});

test('a returned loan sends no reminder', async ({ server, owner }) => {
  const params = await createDueLoan(owner);

  await owner.callRoute(itemRoutes.saveLoan, {
    params,
    body: { returnedAt: '2030-07-14T10:00:00Z' },
  });

  expect(await runRemindersAt(server, owner, NOON_ON_DUE_DATE)).toEqual([]);
});

test("a deleted item's loan sends no reminder", async ({ server, owner }) => {
  await deleteItem(owner, await createDueLoan(owner));

  expect(await runRemindersAt(server, owner, NOON_ON_DUE_DATE)).toEqual([]);
});

test('an extended loan is reminded of again on its new due date', async ({
  server,
  owner,
}) => {
  const params = await createDueLoan(owner);
  await runRemindersAt(server, owner, NOON_ON_DUE_DATE);

  await owner.callRoute(itemRoutes.saveLoan, {
    params,
    body: { due: '2030-07-20' },
  });

  expect(await runRemindersAt(server, owner, '2030-07-19T12:00Z')).toEqual([]);
  expect(await runRemindersAt(server, owner, '2030-07-20T12:00Z')).toHaveLength(
    1,
  );
});

test('loans that are due together share one reminder', async ({
  server,
  owner,
}) => {
  await runConcurrently(3, () => createDueLoan(owner));

  expect(await runRemindersAt(server, owner, NOON_ON_DUE_DATE)).toMatchObject([
    { body: 'Main body and 2 more' },
  ]);
});

test('a warranty is reminded of once, 30 days before its end', async ({
  server,
  owner,
}) => {
  const item = await createItem(owner, { warrantyEnd: '2030-07-31' });

  expect(await runRemindersAt(server, owner, '2030-06-30T12:00Z')).toEqual([]);
  expect(
    await runRemindersAt(server, owner, '2030-07-01T12:00Z'),
  ).toMatchObject([{ kind: 'warrantyExpiring', itemId: item.id }]);
  expect(await runRemindersAt(server, owner, '2030-07-02T12:00Z')).toEqual([]);
});

test('an expired warranty sends no reminder', async ({ server, owner }) => {
  await createItem(owner, { warrantyEnd: '2030-07-14' });

  expect(await runRemindersAt(server, owner, '2030-07-15T12:00Z')).toEqual([]);
});

test('after a transfer only the new owner is reminded of the warranty', async ({
  server,
  owner,
  recipient,
}) => {
  const item = await createItem(owner, { warrantyEnd: '2030-07-31' });
  await transferItem(owner, recipient, item, { keepPrivate: true });
  await claimNotices(owner);

  expect(await runRemindersAt(server, owner, '2030-07-15T12:00Z')).toEqual([]);
  expect(await claimNotices(recipient)).toMatchObject([
    { kind: 'warrantyExpiring' },
  ]);
});
