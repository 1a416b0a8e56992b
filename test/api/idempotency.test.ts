import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { fileRoutes } from '@kitwarden/contract/routes/files';
import { threadRoutes } from '@kitwarden/contract/routes/threads';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { endpoints } from '../../server/endpoints';
import { runConcurrently } from '../support/concurrency';
import {
  createItem,
  createJpeg,
  getItem,
  sendItemChanges,
} from '../support/gear';
import {
  buildSampleInput,
  createSampleRecords,
  formatRoute,
} from '../support/sample-requests';
import { expect, test } from '../support/server-fixtures';
import { dumpRows, listStoredFiles } from '../support/stored-data';
import { createThread, getThread } from '../support/threads';
import { createOfferedItem } from '../support/transfers';

// The first two revoke the token that a repeat needs. A claim delivers at most once.
const UNREPEATABLE_ROUTES = [
  'DELETE /auth/session',
  'DELETE /me',
  'POST /notices/claim',
];
const repeatableWrites = endpoints
  .map(endpoint => endpoint.route)
  .filter(
    route =>
      route.method !== 'get' &&
      !route.isPublic &&
      !UNREPEATABLE_ROUTES.includes(formatRoute(route)),
  );

async function buildKeyedInput(server, owner, route) {
  const records = await createSampleRecords(server, owner);
  return {
    ...(await buildSampleInput(route, records)),
    idempotencyKey: randomUUID(),
  };
}

async function readState(server) {
  return {
    rows: (await dumpRows(server)).sort(),
    files: await listStoredFiles(server),
  };
}

for (const route of repeatableWrites) {
  test(`repeating ${formatRoute(route)} succeeds and changes nothing`, async ({
    server,
    owner,
  }) => {
    const input = await buildKeyedInput(server, owner, route);
    await owner.callRoute(route, input);
    const stateBefore = await readState(server);

    await owner.callRoute(route, input);

    expect(await readState(server)).toEqual(stateBefore);
  });
}

for (const route of [
  threadRoutes.openThread,
  threadRoutes.sendMessage,
  transferRoutes.createTransfer,
  transferRoutes.acceptTransfer,
]) {
  test(`repeating ${formatRoute(route)} gives the reply that was lost`, async ({
    server,
    owner,
  }) => {
    const input = await buildKeyedInput(server, owner, route);
    const lostReply = await owner.callRoute(route, input);

    expect(await owner.callRoute(route, input)).toEqual(lostReply);
  });
}

test('a repeated edit never undoes a later one', async ({ owner }) => {
  const item = await createItem(owner);
  await sendItemChanges(owner, item, { notes: 'Earlier' }, 'key');
  await sendItemChanges(owner, item, { notes: 'Later' });

  const { body } = await sendItemChanges(
    owner,
    item,
    { notes: 'Earlier' },
    'key',
  );

  expect(body.notes).toBe('Later');
});

test('a repeated upload does not bring a deleted file back', async ({
  owner,
}) => {
  const { id } = await createItem(owner);
  const upload = {
    params: { id },
    body: { id: randomUUID(), kind: 'photo' },
    file: await createJpeg(),
    idempotencyKey: 'key',
  };
  const { fileKey } = await owner.callRoute(fileRoutes.uploadFile, upload);
  await owner.callRoute(fileRoutes.deleteFile, { params: { id, fileKey } });

  await owner.callRoute(fileRoutes.uploadFile, upload);

  expect((await getItem(owner, id)).photoKeys).toEqual([]);
});

test('a message that is sent five times at once is stored once', async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);

  await runConcurrently(5, () =>
    owner.callRoute(threadRoutes.sendMessage, {
      params: { id: thread.id },
      body: { text: 'Where?' },
      idempotencyKey: 'key',
    }),
  );

  expect((await getThread(checker, thread)).unreadCount).toBe(1);
});

test('a refused write does not use up its key', async ({ owner }) => {
  const { item } = await createOfferedItem(owner);
  await sendItemChanges(owner, item, { notes: 'Retried' }, 'key');
  await owner.callRoute(transferRoutes.cancelTransfer, {
    params: { id: item.id },
  });

  const { body } = await sendItemChanges(
    owner,
    item,
    { notes: 'Retried' },
    'key',
  );

  expect(body.notes).toBe('Retried');
});

test("one user's key does not suppress another user's write", async ({
  owner,
  checker,
}) => {
  const input = { body: { language: 'hu' }, idempotencyKey: 'key' };
  await owner.callRoute(accountRoutes.updateUser, input);

  await checker.callRoute(accountRoutes.updateUser, input);

  expect((await checker.callRoute(accountRoutes.getUser)).language).toBe('hu');
});
