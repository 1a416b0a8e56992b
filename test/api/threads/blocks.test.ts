import { threadRoutes } from '@kitwarden/contract/routes/threads';
import { checkSerial, createFlaggedItem } from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import {
  blockChecker,
  createThread,
  getThread,
  sendFirstMessage,
  sendMessage,
} from '../../support/threads';

async function createBlockedThread(owner, checker) {
  const { item, thread } = await createThread(owner, checker);
  await blockChecker(owner, thread);
  return { item, thread };
}

test('a blocked checker gets 403 and the specified message', async ({
  owner,
  checker,
}) => {
  const { thread } = await createBlockedThread(owner, checker);

  expect(await sendMessage(checker, thread)).toMatchObject({
    status: 403,
    body: { message: 'Owner is not accepting messages.' },
  });
});

test("a block covers the owner's other threads", async ({ owner, checker }) => {
  const { thread } = await createThread(owner, checker);

  await createBlockedThread(owner, checker);

  expect(await sendMessage(checker, thread)).toBeApiError('blocked');
  expect((await getThread(owner, thread)).blocked).toBe(true);
});

test("a block covers the owner's later flags", async ({ owner, checker }) => {
  await createBlockedThread(owner, checker);

  expect(
    await sendFirstMessage(checker, await createFlaggedItem(owner)),
  ).toBeApiError('blocked');
});

test('a block affects neither other checkers nor other owners', async ({
  owner,
  checker,
  recipient,
}) => {
  const { item } = await createBlockedThread(owner, checker);

  expect((await sendFirstMessage(recipient, item)).status).toBe(200);
  expect(
    (await sendFirstMessage(checker, await createFlaggedItem(recipient)))
      .status,
  ).toBe(200);
});

test('a blocked checker still sees the flag', async ({ owner, checker }) => {
  const { item } = await createBlockedThread(owner, checker);

  expect((await checkSerial(checker, item.serials[0])).flagged).toBe(true);
});

test('a checker cannot block', async ({ owner, checker }) => {
  const { thread } = await createThread(owner, checker);

  await expect(blockChecker(checker, thread)).rejects.toThrow('ownerOnly');
});

test('a checker who is blocked twice is listed once, by alias', async ({
  owner,
  checker,
}) => {
  const { thread } = await createBlockedThread(owner, checker);

  await blockChecker(owner, thread);

  expect((await owner.callRoute(threadRoutes.listBlocks)).blocks).toMatchObject(
    [{ alias: checker.alias }],
  );
});

test('lifting a block lets the checker write again', async ({
  owner,
  checker,
}) => {
  const { thread } = await createBlockedThread(owner, checker);
  const { blocks } = await owner.callRoute(threadRoutes.listBlocks);

  await owner.callRoute(threadRoutes.deleteBlock, {
    params: { id: blocks[0].id },
  });

  expect((await sendMessage(checker, thread)).status).toBe(200);
});
