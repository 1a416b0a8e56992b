import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { createFlaggedItem, createItem, recoverItem } from '../../support/gear';
import { connectLiveClient } from '../../support/live-client';
import { expect, test } from '../../support/server-fixtures';
import { createThread, sendFirstMessage } from '../../support/threads';

function waitForTopic(client, topic) {
  return expect.poll(() => client.events).toContainEqual(['changed', topic]);
}

for (const token of [undefined, 'unknown-token', { nested: true }]) {
  test(`a socket with the token ${JSON.stringify(token)} is refused`, async ({
    server,
  }) => {
    await expect(connectLiveClient(server.url, token)).rejects.toThrow(
      'unauthorized',
    );
  });
}

test("an edit tells the owner's devices that gear changed", async ({
  server,
  owner,
}) => {
  const client = await connectLiveClient(server.url, owner.token);

  await createItem(owner);

  await expect.poll(() => client.events).toEqual([['changed', 'gear']]);
});

test('a message tells its recipient to fetch threads and notices', async ({
  server,
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);
  const client = await connectLiveClient(server.url, owner.token);

  await sendFirstMessage(checker, item);

  await expect
    .poll(() => client.events)
    .toEqual(
      expect.arrayContaining([
        ['changed', 'threads'],
        ['changed', 'notices'],
      ]),
    );
});

test('a recovery tells the checker that the thread changed', async ({
  server,
  owner,
  checker,
}) => {
  const client = await connectLiveClient(server.url, checker.token);
  const { item } = await createThread(owner, checker);

  await recoverItem(owner, item);

  // The first event is for the checker's own message.
  await expect
    .poll(() => client.events)
    .toEqual([
      ['changed', 'threads'],
      ['changed', 'threads'],
    ]);
});

test("a user hears nothing of another user's changes", async ({
  server,
  owner,
  checker,
}) => {
  const ownerClient = await connectLiveClient(server.url, owner.token);
  const checkerClient = await connectLiveClient(server.url, checker.token);
  await createItem(owner);
  await waitForTopic(ownerClient, 'gear');

  // A socket delivers in order, so a leaked event would precede this one.
  await checker.callRoute(accountRoutes.updateUser, {
    body: { language: 'hu' },
  });
  await waitForTopic(checkerClient, 'account');

  expect(checkerClient.events).toEqual([['changed', 'account']]);
});

test("signing out closes that session's socket", async ({ server, owner }) => {
  const { disconnection } = await connectLiveClient(server.url, owner.token);

  await owner.callRoute(accountRoutes.deleteSession);

  expect(await disconnection).toBe('io server disconnect');
});
