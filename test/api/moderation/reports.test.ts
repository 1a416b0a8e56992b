import { moderationRoutes } from '@kitwarden/contract/routes/moderation';
import { countStatuses, runConcurrently } from '../../support/concurrency';
import {
  checkSerial,
  createFlaggedItem,
  createItem,
  flagItem,
  sendItemChanges,
} from '../../support/gear';
import { listMailsTo } from '../../support/notices';
import { expect, test } from '../../support/server-fixtures';
import { createThread, sendMessage } from '../../support/threads';
import { transferItem } from '../../support/transfers';

function sendReport(user, route, id) {
  return user.sendRequest(route, {
    params: { id },
    body: { reason: 'Not true' },
  });
}

function listReportsAgainst(server, user) {
  return server.runQuery('select * from reports where accused_id = $1', [
    user.id,
  ]);
}

test('a report stores a copy of the thread', async ({
  server,
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker, 'Pay first');
  await sendMessage(owner, thread, 'No');

  await sendReport(owner, moderationRoutes.reportThread, thread.id);

  expect(await listReportsAgainst(server, checker)).toMatchObject([
    {
      kind: 'thread',
      reason: 'Not true',
      evidence: [
        { from: 'accused', text: 'Pay first' },
        { from: 'reporter', text: 'No' },
      ],
    },
  ]);
});

test("a checker's report of a thread is mailed to the moderator", async ({
  server,
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);

  await sendReport(checker, moderationRoutes.reportThread, thread.id);
  await server.runJobs();

  const [report] = await listReportsAgainst(server, owner);
  expect(
    listMailsTo(server, server.variables.MODERATOR_EMAIL).at(-1).text,
  ).toContain(report.id);
});

test('a flag that is reported as false stays published', async ({
  server,
  owner,
  checker,
}) => {
  const { flag, serials } = await createFlaggedItem(owner);

  await sendReport(checker, moderationRoutes.reportFlag, flag.id);

  expect(await listReportsAgainst(server, owner)).toMatchObject([
    { kind: 'flag', evidence: [{ serialNorm: serials[0] }] },
  ]);
  expect((await checkSerial(checker, serials[0])).flagged).toBe(true);
});

test('a user can file at most 20 reports in a day', async ({
  owner,
  checker,
}) => {
  const { flag } = await createFlaggedItem(owner);

  const responses = await runConcurrently(21, () =>
    sendReport(checker, moderationRoutes.reportFlag, flag.id),
  );

  expect(countStatuses(responses)).toEqual({ 204: 20, 429: 1 });
});

test("a former owner's flag is published and reported to the moderator", async ({
  server,
  owner,
  recipient,
}) => {
  const { serials } = await transferItem(
    owner,
    recipient,
    await createItem(owner),
  );

  await createFlaggedItem(owner, { serials });

  expect((await checkSerial(recipient, serials[0])).flagged).toBe(true);
  expect(await listReportsAgainst(server, owner)).toMatchObject([
    { kind: 'formerOwner' },
  ]);
});

test('editing a handed-over serial into a flagged item is reported once', async ({
  server,
  owner,
  recipient,
}) => {
  const { serials } = await transferItem(
    owner,
    recipient,
    await createItem(owner),
  );
  const item = await createFlaggedItem(owner);

  await sendItemChanges(owner, item, { serials });
  await sendItemChanges(owner, item, { model: 'EOS R6' });

  expect(await listReportsAgainst(server, owner)).toHaveLength(1);
});

test('flagging an item that was transferred back is not reported', async ({
  server,
  owner,
  recipient,
}) => {
  const item = await transferItem(owner, recipient, await createItem(owner));
  await transferItem(recipient, owner, item);

  await flagItem(owner, item);

  expect(await listReportsAgainst(server, owner)).toEqual([]);
});
