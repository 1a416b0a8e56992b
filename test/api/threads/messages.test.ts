import { threadRoutes } from '@kitwarden/contract/routes/threads';
import { runConcurrently } from '../../support/concurrency';
import {
  createFlaggedItem,
  flagItem,
  recoverItem,
  sendItemChanges,
} from '../../support/gear';
import { seedUser } from '../../support/seed-user';
import { expect, test } from '../../support/server-fixtures';
import {
  createThread,
  getThread,
  markThreadRead,
  sendFirstMessage,
  sendMessage,
} from '../../support/threads';

function listThreads(user, query = {}) {
  return user.callRoute(threadRoutes.listThreads, { query });
}

function listMessages(user, thread, query = {}) {
  return user.callRoute(threadRoutes.listMessages, {
    params: { id: thread.id },
    query,
  });
}

test("a first message appears in the owner's inbox under the checker's alias", async ({
  owner,
  checker,
}) => {
  const { item } = await createThread(owner, checker, 'Found it');

  expect(await listThreads(owner)).toMatchObject({
    unreadCount: 1,
    threads: [
      {
        role: 'owner',
        itemId: item.id,
        checkerAlias: checker.alias,
        unreadCount: 1,
        lastMessage: { text: 'Found it', outgoing: false },
      },
    ],
  });
});

test('both sides read the same messages, newest first', async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker, 'Found it');

  await sendMessage(owner, thread, 'Where?');

  expect((await listMessages(checker, thread)).messages).toMatchObject([
    { text: 'Where?', outgoing: false },
    { text: 'Found it', outgoing: true },
  ]);
  expect((await listMessages(owner, thread)).messages).toMatchObject([
    { text: 'Where?', outgoing: true },
    { text: 'Found it', outgoing: false },
  ]);
});

test('two first messages at once share one thread', async ({
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);

  const [first, second] = await runConcurrently(2, () =>
    sendFirstMessage(checker, item),
  );

  expect(second.body.id).toBe(first.body.id);
  expect((await listThreads(owner)).threads).toMatchObject([
    { id: first.body.id, unreadCount: 2 },
  ]);
});

test('no thread exists without a first message', async ({ owner, checker }) => {
  const item = await createFlaggedItem(owner);

  expect(await sendFirstMessage(checker, item, '  ')).toBeApiError(
    'required',
    'text',
  );
  expect(
    (await listThreads(checker, { flagId: item.flag.id })).threads,
  ).toEqual([]);
});

test('an owner cannot write to their own flag', async ({ owner }) => {
  expect(
    await sendFirstMessage(owner, await createFlaggedItem(owner)),
  ).toBeApiError('ownFlag');
});

test('a user without an alias cannot write', async ({ server, owner }) => {
  const newUser = await seedUser(server, null);

  expect(
    await sendFirstMessage(newUser, await createFlaggedItem(owner)),
  ).toBeApiError('aliasRequired');
});

test('a message holds at most 1,000 characters', async ({ owner, checker }) => {
  const { thread } = await createThread(owner, checker);

  expect((await sendMessage(checker, thread, 'ő'.repeat(1000))).status).toBe(
    200,
  );
  expect(await sendMessage(checker, thread, 'ő'.repeat(1001))).toBeApiError(
    'tooLong',
    'text',
  );
});

test('a user can send at most 300 messages in an hour', async ({
  server,
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);
  await server.runQuery(
    "update rate_limits set expiries = array_fill(expiries[1], '{299}') where name = 'messages'",
  );

  expect((await sendMessage(checker, thread)).status).toBe(200);
  expect(await sendMessage(checker, thread)).toBeApiError('tooManyMessages');
});

test('a message that arrived after the one marked read stays unread', async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);
  await sendMessage(checker, thread);

  await markThreadRead(owner, thread, thread.lastMessage);

  expect((await listThreads(owner)).unreadCount).toBe(1);
});

test('a late read marker does not make read messages unread', async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);
  const { body: latestMessage } = await sendMessage(checker, thread);
  await markThreadRead(owner, thread, latestMessage);

  await markThreadRead(owner, thread, thread.lastMessage);

  expect((await listThreads(owner)).unreadCount).toBe(0);
});

test('the thread with the latest message leads the inbox, whatever the role', async ({
  owner,
  checker,
}) => {
  const older = await createThread(owner, checker);
  const newer = await createThread(checker, owner);

  await sendMessage(checker, older.thread);

  expect((await listThreads(owner)).threads).toMatchObject([
    { id: older.thread.id },
    { id: newer.thread.id },
  ]);
});

test('the inbox is paged, and its unread count covers every page', async ({
  server,
  owner,
}) => {
  const item = await createFlaggedItem(owner);
  await runConcurrently(52, async () =>
    sendFirstMessage(await seedUser(server), item),
  );

  const firstPage = await listThreads(owner);
  const secondPage = await listThreads(owner, { cursor: firstPage.nextCursor });

  expect(firstPage.unreadCount).toBe(52);
  expect([firstPage.threads.length, secondPage.threads.length]).toEqual([
    50, 2,
  ]);
});

test('a new message does not shift the next page of a thread', async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker, 'Oldest');
  await runConcurrently(50, () => sendMessage(checker, thread));
  const { nextCursor } = await listMessages(owner, thread);

  await sendMessage(checker, thread);

  expect(
    await listMessages(owner, thread, { cursor: nextCursor }),
  ).toMatchObject({ messages: [{ text: 'Oldest' }], nextCursor: null });
});

test('a recovery makes the thread read-only for both sides', async ({
  owner,
  checker,
}) => {
  const { item, thread } = await createThread(owner, checker);

  await recoverItem(owner, item);

  for (const user of [owner, checker]) {
    expect((await getThread(user, thread)).readOnly).toBe(true);
    expect(await sendMessage(user, thread)).toBeApiError('threadReadOnly');
  }
});

test('an ended flag starts no thread', async ({ owner, checker }) => {
  const item = await createFlaggedItem(owner);
  await recoverItem(owner, item);

  expect(await sendFirstMessage(checker, item)).toBeApiError('threadReadOnly');
  expect((await listThreads(checker)).threads).toEqual([]);
});

test('a new flag on the item does not reopen its old thread', async ({
  owner,
  checker,
}) => {
  const { item, thread } = await createThread(owner, checker);
  await recoverItem(owner, item);

  await flagItem(owner, item);

  expect(await sendMessage(checker, thread)).toBeApiError('threadReadOnly');
});

test('edits after a recovery do not show in the thread', async ({
  owner,
  checker,
}) => {
  const { item, thread } = await createThread(owner, checker);
  await recoverItem(owner, item);

  await sendItemChanges(owner, item, { model: 'Private again' });

  expect((await getThread(checker, thread)).subject.model).toBe(item.model);
});
