import { randomUUID } from 'node:crypto';
import { MODERATION_RETENTION_DAYS } from '@kitwarden/contract/limits';
import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { fileRoutes } from '@kitwarden/contract/routes/files';
import { moderationRoutes } from '@kitwarden/contract/routes/moderation';
import { hashWithSecret } from '../../../server/auth/hashing';
import {
  addService,
  checkSerial,
  createFlaggedItem,
  createItem,
  createKit,
  createPdf,
  flagItem,
  generateSerial,
  getItem,
  lendItem,
  sendItemChanges,
  syncAll,
  uploadDocument,
} from '../../support/gear';
import { createSampleRecords } from '../../support/sample-requests';
import { seedUser } from '../../support/seed-user';
import { expect, test } from '../../support/server-fixtures';
import { findRowsContaining, listStoredFiles } from '../../support/stored-data';
import { createUser, signIn } from '../../support/test-client';
import {
  blockChecker,
  createThread,
  getThread,
  sendFirstMessage,
  sendMessage,
} from '../../support/threads';
import {
  createOfferedItem,
  sendAcceptance,
  transferItem,
} from '../../support/transfers';

function deleteAccount(user) {
  return user.callRoute(accountRoutes.deleteUser);
}

function getEmailHash(server, user) {
  return hashWithSecret(server.variables.HASH_SECRET, user.email);
}

test('no table or file keeps the address, alias or gear', async ({
  server,
  checker,
  recipient,
}) => {
  const marker = generateSerial();
  const filesBefore = await listStoredFiles(server);
  const user = await createUser(server, `Alias ${marker}`);
  const records = await createSampleRecords(server, user);
  const item = await createItem(user, {
    name: marker,
    model: marker,
    serials: [marker],
    notes: marker,
  });
  await sendItemChanges(user, item, { notes: null }, 'key');
  await uploadDocument(user, item, createPdf(), { title: marker });
  await addService(user, item, { description: marker });
  await lendItem(user, item, { borrowerName: marker });
  await createKit(user, [item], marker);
  await sendFirstMessage(
    checker,
    await flagItem(user, item, { place: marker, publicNote: marker }),
  );
  await checkSerial(checker, marker);
  await checkSerial(user, marker);
  await transferItem(
    user,
    recipient,
    await createItem(user, { seller: marker }),
    { keepPrivate: true },
  );
  await user.callRoute(moderationRoutes.reportThread, {
    params: { id: records.thread.id },
    body: { reason: marker },
  });
  await user.callRoute(accountRoutes.requestSignInCode, {
    body: { email: user.email },
  });

  await deleteAccount(user);

  const serials = [records.deletedItem, records.offeredItem].flatMap(
    record => record.serials,
  );
  expect(
    await findRowsContaining(server, [
      marker,
      user.id,
      user.email,
      getEmailHash(server, user),
      item.id,
      ...serials,
    ]),
  ).toEqual([]);
  expect(await listStoredFiles(server)).toEqual(filesBefore);
});

test('every sign-in ends', async ({ server, owner }) => {
  const secondDevice = await signIn(server, owner.email);

  await deleteAccount(owner);

  expect(await secondDevice.sendRequest(accountRoutes.getUser)).toBeApiError(
    'unauthorized',
  );
});

test('flags are withdrawn', async ({ owner, checker }) => {
  const item = await createFlaggedItem(owner);

  await deleteAccount(owner);

  expect((await checkSerial(checker, item.serials[0])).flagged).toBe(false);
});

test('open transfers are cancelled', async ({ owner, recipient }) => {
  const { code } = await createOfferedItem(owner);

  await deleteAccount(owner);

  expect(await sendAcceptance(recipient, code)).toBeApiError(
    'invalidTransferCode',
  );
});

test("a deleted owner's thread is read-only and loses the alias", async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);

  await deleteAccount(owner);

  expect(await getThread(checker, thread)).toMatchObject({
    ownerAlias: null,
    subject: null,
    readOnly: true,
  });
  expect(await sendMessage(checker, thread)).toBeApiError('threadReadOnly');
});

test("a deleted checker's thread is read-only and loses the alias", async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);

  await deleteAccount(checker);

  expect(await getThread(owner, thread)).toMatchObject({
    checkerAlias: null,
    readOnly: true,
  });
  expect(await sendMessage(owner, thread)).toBeApiError('threadReadOnly');
});

test('a thread is erased when both sides delete their accounts at once', async ({
  server,
}) => {
  for (let round = 0; round < 10; round++) {
    const [owner, checker] = [await seedUser(server), await seedUser(server)];
    const { thread } = await createThread(owner, checker);

    await Promise.all([deleteAccount(owner), deleteAccount(checker)]);

    expect(await findRowsContaining(server, [thread.id])).toEqual([]);
  }
});

test('an item that was handed over stays whole', async ({
  owner,
  recipient,
}) => {
  const item = await createItem(owner);
  const pdf = createPdf();
  const fileKey = await uploadDocument(owner, item, pdf);
  await addService(owner, item);
  const received = await transferItem(owner, recipient, item);

  await deleteAccount(owner);

  const removeAlias = event => ({ ...event, actorAlias: null });
  expect(await getItem(recipient, item.id)).toEqual({
    ...received,
    history: received.history.map(removeAlias),
    ownerChanges: received.ownerChanges.map(removeAlias),
  });
  expect(
    await recipient.callRoute(fileRoutes.downloadFile, { params: { fileKey } }),
  ).toEqual(pdf);
});

test("the new owner's devices are sent the history without the alias", async ({
  owner,
  recipient,
}) => {
  await transferItem(owner, recipient, await createItem(owner));
  const { cursor } = await syncAll(recipient);

  await deleteAccount(owner);

  expect((await syncAll(recipient, cursor)).items).toMatchObject([
    { ownerChanges: [{ actorAlias: null }] },
  ]);
});

test('a block holds for a new account at the same address', async ({
  server,
  owner,
  checker,
}) => {
  const { item, thread } = await createThread(owner, checker);
  await blockChecker(owner, thread);
  await deleteAccount(checker);

  const newAccount = await signIn(server, checker.email);
  await newAccount.callRoute(accountRoutes.updateUser, {
    body: { alias: 'New Name' },
  });

  expect(await sendFirstMessage(newAccount, item)).toBeApiError('blocked');
});

for (const [dayCount, expectedRowCount] of [
  [MODERATION_RETENTION_DAYS - 1, 2],
  [MODERATION_RETENTION_DAYS, 0],
]) {
  test(`${expectedRowCount} of a report and a block against the account remain after ${dayCount} days`, async ({
    server,
    owner,
    checker,
  }) => {
    const reason = randomUUID();
    const { thread } = await createThread(owner, checker);
    await blockChecker(owner, thread);
    await owner.callRoute(moderationRoutes.reportThread, {
      params: { id: thread.id },
      body: { reason },
    });
    await deleteAccount(checker);

    server.clock.advance(dayCount, 'day');
    await server.runJobs('deleteExpiredRows');

    expect(
      await findRowsContaining(server, [reason, getEmailHash(server, checker)]),
    ).toHaveLength(expectedRowCount);
  });
}
