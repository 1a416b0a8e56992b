import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { moderationRoutes } from '@kitwarden/contract/routes/moderation';
import { threadRoutes } from '@kitwarden/contract/routes/threads';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { parseCommand } from '../../../server/moderation/commands';
import { holdLock } from '../../support/database-lock';
import {
  checkSerial,
  createFlaggedItem,
  createItem,
  flagItem,
  getItem,
} from '../../support/gear';
import { connectLiveClient } from '../../support/live-client';
import { claimNotices } from '../../support/notices';
import {
  buildSampleInput,
  createSampleRecords,
  formatRoute,
} from '../../support/sample-requests';
import { expect, test } from '../../support/server-fixtures';
import { runScript } from '../../support/server-process';
import { signIn } from '../../support/test-client';
import { createThread } from '../../support/threads';
import {
  createOfferedItem,
  offerItem,
  sendAcceptance,
} from '../../support/transfers';

function runCommandProcess(server, ...args) {
  return runScript(['server/moderate.ts', ...args], server.variables);
}

/** The same commands, without the start-up time of a process. */
function runCommand(server, ...args) {
  return parseCommand(args)(server.context);
}

async function createReport(server, owner, checker) {
  const { thread } = await createThread(owner, checker, 'Pay first');
  await owner.callRoute(moderationRoutes.reportThread, {
    params: { id: thread.id },
  });
  const reports = await runCommand(server, 'list');
  return reports.find(report => report.accusedId === checker.id);
}

test('list prints the open reports and exits', async ({
  server,
  owner,
  checker,
}) => {
  const report = await createReport(server, owner, checker);

  const { stdout, exitCode } = await runCommandProcess(server, 'list');

  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toContainEqual(report);
});

test('an unknown command prints the usage and fails', async ({ server }) => {
  expect(await runCommandProcess(server, 'ban')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});

test('show includes the evidence', async ({ server, owner, checker }) => {
  const { id } = await createReport(server, owner, checker);

  expect((await runCommand(server, 'show', id)).evidence).toMatchObject([
    { text: 'Pay first' },
  ]);
});

test('close takes a report off the list', async ({
  server,
  owner,
  checker,
}) => {
  const report = await createReport(server, owner, checker);

  await runCommand(server, 'close', report.id);

  expect(await runCommand(server, 'list')).not.toContainEqual(report);
});

test("take-down withdraws the flag and tells the owner's open app", async ({
  server,
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);
  const client = await connectLiveClient(server.url, owner.token);

  await runCommandProcess(server, 'take-down', item.flag.id);

  expect((await checkSerial(checker, item.serials[0])).flagged).toBe(false);
  await expect.poll(() => client.events).toContainEqual(['changed', 'notices']);
  expect(await claimNotices(owner)).toMatchObject([
    { kind: 'flagTakenDown', itemId: item.id },
  ]);
});

test("suspend withdraws the user's flags and cancels their transfers", async ({
  server,
  owner,
  recipient,
}) => {
  const item = await createFlaggedItem(owner);
  const { code } = await createOfferedItem(owner);

  await runCommandProcess(server, 'suspend', owner.id);

  expect((await checkSerial(recipient, item.serials[0])).flagged).toBe(false);
  expect(await sendAcceptance(recipient, code)).toBeApiError(
    'invalidTransferCode',
  );
});

for (const [description, publishItem] of [
  ['flag', flagItem],
  ['transfer', offerItem],
]) {
  test(`a ${description} that waits behind a suspension is refused`, async ({
    server,
    owner,
  }) => {
    const item = await createItem(owner);
    const suspension = await holdLock(
      server,
      'update users set suspended = true where id = $1',
      [owner.id],
    );
    const request = publishItem(owner, item);
    await suspension.waitForBlockedQuery();

    await suspension.commit();

    await expect(request).rejects.toThrow('accountSuspended');
  });
}

for (const route of [
  flagRoutes.checkSerial,
  flagRoutes.saveIncident,
  threadRoutes.openThread,
  threadRoutes.sendMessage,
  moderationRoutes.reportFlag,
  transferRoutes.createTransfer,
  transferRoutes.acceptTransfer,
]) {
  test(`a suspended user is refused ${formatRoute(route)}`, async ({
    server,
    owner,
  }) => {
    const input = await buildSampleInput(
      route,
      await createSampleRecords(server, owner),
    );

    await runCommand(server, 'suspend', owner.id);

    expect(await owner.sendRequest(route, input)).toBeApiError(
      'accountSuspended',
    );
  });
}

test('a suspended user keeps their own records', async ({ server, owner }) => {
  const item = await createItem(owner);

  await runCommand(server, 'suspend', owner.id);

  expect(await getItem(owner, item.id)).toEqual(item);
});

test('a suspension holds for a new account at the same address', async ({
  server,
  owner,
}) => {
  await runCommand(server, 'suspend', owner.id);
  await owner.callRoute(accountRoutes.deleteUser);

  const newAccount = await signIn(server, owner.email);

  await expect(createFlaggedItem(newAccount)).rejects.toThrow(
    'accountSuspended',
  );
});

test('reinstate lifts a suspension', async ({ server, owner }) => {
  await runCommand(server, 'suspend', owner.id);

  await runCommand(server, 'reinstate', owner.id);

  expect((await createFlaggedItem(owner)).status).toBe('stolen');
});
