import { fileRoutes } from '@kitwarden/contract/routes/files';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { range } from 'es-toolkit';
import { countStatuses, runConcurrently } from '../support/concurrency';
import { createItem, createPdf, uploadDocument } from '../support/gear';
import { connectLiveClient } from '../support/live-client';
import { listMailsTo } from '../support/notices';
import { startServerProcess } from '../support/server-process';
import { createTestEnvironment } from '../support/test-server';
import { createThread } from '../support/threads';
import { connectUser, expect, test, waitForMailJobs } from './fault-fixtures';

function startTwoProcesses(startProcess) {
  return runConcurrently(2, () => startProcess());
}

test('two processes start and migrate an empty database at the same moment', async () => {
  const environment = await createTestEnvironment();

  const starts = await Promise.allSettled(
    range(2).map(() => startServerProcess(environment.variables)),
  );

  const exitCodes = await Promise.all(
    starts.map(start => start.value?.stop('SIGTERM') ?? start.reason),
  );
  await environment.destroy();
  expect(exitCodes).toEqual([0, 0]);
});

test('two processes share the limit of 30 checks', async ({
  startProcess,
  checker,
}) => {
  const processes = await startTwoProcesses(startProcess);

  const responses = await runConcurrently(100, index =>
    connectUser(processes[index % 2], checker).sendRequest(
      flagRoutes.checkSerial,
      { query: { serialNorm: 'AB123' } },
    ),
  );

  expect(countStatuses(responses)).toEqual({ 200: 30, 429: 70 });
});

test('an upload to one process is announced and served by the other', async ({
  startProcess,
  owner,
}) => {
  const item = await createItem(owner);
  const [first, second] = await startTwoProcesses(startProcess);
  const client = await connectLiveClient(second.url, owner.token);
  const pdf = createPdf();

  const fileKey = await uploadDocument(connectUser(first, owner), item, pdf);

  await expect.poll(() => client.events).toEqual([['changed', 'gear']]);
  expect(
    await connectUser(second, owner).callRoute(fileRoutes.downloadFile, {
      params: { fileKey },
    }),
  ).toEqual(pdf);
});

test('two processes run each job once', async ({
  server,
  startProcess,
  owner,
  checker,
}) => {
  await startTwoProcesses(startProcess);
  await runConcurrently(12, () => createThread(owner, checker));

  await server.makeJobsDue();
  await waitForMailJobs(server);

  expect(listMailsTo(server, owner.email)).toHaveLength(12);
});
