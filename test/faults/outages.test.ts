import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@kitwarden/contract/limits';
import { fileRoutes } from '@kitwarden/contract/routes/files';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { healthRoutes } from '@kitwarden/contract/routes/health';
import { range } from 'es-toolkit';
import { Client } from 'pg';
import { countStatuses } from '../support/concurrency';
import { holdLock } from '../support/database-lock';
import {
  createItem,
  createPdf,
  getItem,
  sendItemChanges,
} from '../support/gear';
import { connectLiveClient } from '../support/live-client';
import { listMailsTo } from '../support/notices';
import { generateEmail, signIn } from '../support/test-client';
import { createThread } from '../support/threads';
import {
  connectUser,
  expect,
  test as faultTest,
  waitForMailJobs,
} from './fault-fixtures';
import { startTcpProxy } from './tcp-proxy';

const test = faultTest.extend({
  databaseProxy: async ({ server }, provide) => {
    const { host, port } = new Client(server.variables.DATABASE_URL);
    const proxy = await startTcpProxy(
      host.startsWith('/')
        ? { path: `${host}/.s.PGSQL.${port}` }
        : { host, port },
    );
    await provide(proxy);
    proxy.stop();
  },
  /** A process that reaches the database through `databaseProxy`. */
  serverProcess: async ({ server, databaseProxy, startProcess }, provide) => {
    const url = new URL(server.variables.DATABASE_URL);
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', databaseProxy.port);
    await provide(await startProcess({ DATABASE_URL: url.href }));
  },
});

function sendCheck(user) {
  return user.sendRequest(flagRoutes.checkSerial, {
    query: { serialNorm: 'AB123' },
  });
}

test('without the database a check gets 503, and works again when it is back', async ({
  databaseProxy,
  serverProcess,
  checker,
}) => {
  const client = connectUser(serverProcess, checker);

  databaseProxy.stop();
  expect(await sendCheck(client)).toBeApiError('unavailable');
  expect(await client.sendRequest(healthRoutes.getHealth)).toBeApiError(
    'unavailable',
  );

  await databaseProxy.restart();
  expect((await sendCheck(client)).status).toBe(200);
});

test('connections that drop during writes get 503 and never drain the pool', async ({
  databaseProxy,
  serverProcess,
  owner,
}) => {
  const client = connectUser(serverProcess, owner);
  const item = await createItem(owner);
  const responses = [];

  for (const round of range(12)) {
    const edits = range(10).map(index =>
      sendItemChanges(client, item, { notes: `${round}.${index}` }),
    );
    await Promise.race(edits);
    databaseProxy.stop();
    responses.push(...(await Promise.all(edits)));
    await databaseProxy.restart();
  }

  expect(Object.keys(countStatuses(responses))).toEqual(['200', '503']);
  expect((await sendItemChanges(client, item, { notes: 'Back' })).status).toBe(
    200,
  );
});

test('a job that loses the database midway runs again when it is back', async ({
  server,
  databaseProxy,
  serverProcess,
  owner,
  checker,
}) => {
  await createThread(owner, checker);
  const lock = await holdLock(server, 'select from notices for update');
  await server.makeJobsDue();
  await lock.waitForBlockedQuery();

  databaseProxy.stop();
  await lock.commit();
  await expect
    .poll(() => serverProcess.logLines.join())
    .toContain('job runner stopped');
  await databaseProxy.restart();
  await waitForMailJobs(server);

  expect(listMailsTo(server, owner.email)).toHaveLength(1);
});

test("after an outage apps reconnect, and get another process's events again", async ({
  databaseProxy,
  serverProcess,
  owner,
}) => {
  const { disconnection } = await connectLiveClient(
    serverProcess.url,
    owner.token,
  );

  databaseProxy.stop();
  await databaseProxy.restart();

  expect(await disconnection).toBe('transport close');
  const client = await connectLiveClient(serverProcess.url, owner.token);
  await createItem(owner);
  await expect.poll(() => client.events).toEqual([['changed', 'gear']]);
});

test('SIGTERM ends a process that has lost its database', async ({
  databaseProxy,
  serverProcess,
  checker,
}) => {
  databaseProxy.stop();
  await sendCheck(connectUser(serverProcess, checker));

  expect(await serverProcess.stop('SIGTERM')).toBe(0);
});

test('without the mail server a sign-in gets 503, and works again when it is back', async ({
  server,
  startProcess,
}) => {
  const proxy = await startTcpProxy({
    host: '127.0.0.1',
    port: new URL(server.mailbox.smtpUrl).port,
  });
  const { url } = await startProcess({
    SMTP_URL: `smtp://127.0.0.1:${proxy.port}`,
  });
  const email = generateEmail();

  proxy.stop();
  await expect(signIn({ ...server, url }, email)).rejects.toThrow(
    'answered 503',
  );

  await proxy.restart();
  expect((await signIn({ ...server, url }, email)).token).toBeTruthy();
  proxy.stop();
});

test('without a writable files directory an upload gets 503, and its retry succeeds', async ({
  server,
  startProcess,
  owner,
}) => {
  const client = connectUser(await startProcess(), owner);
  const item = await createItem(owner);
  const upload = {
    params: { id: item.id },
    body: {
      id: randomUUID(),
      kind: 'document',
      type: 'manual',
      title: 'Manual',
    },
    file: createPdf(MAX_FILE_BYTES),
    idempotencyKey: 'key',
  };
  const { FILES_DIR } = server.variables;

  // Permissions do not stop root, but a regular file at the directory's path does.
  await rename(FILES_DIR, `${FILES_DIR}.moved`);
  await writeFile(FILES_DIR, '');
  const response = await client.sendRequest(fileRoutes.uploadFile, upload);
  await rm(FILES_DIR);
  await rename(`${FILES_DIR}.moved`, FILES_DIR);

  expect(response).toBeApiError('unavailable');
  await client.callRoute(fileRoutes.uploadFile, upload);
  expect((await getItem(owner, item.id)).documents).toHaveLength(1);
});
