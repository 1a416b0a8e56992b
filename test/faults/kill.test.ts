import { utimes } from 'node:fs/promises';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { runConcurrently } from '../support/concurrency';
import { holdLock } from '../support/database-lock';
import {
  createItem,
  createPdf,
  syncAll,
  uploadDocument,
} from '../support/gear';
import { listMailsTo } from '../support/notices';
import { startPartialUpload } from '../support/partial-upload';
import { listStoredFiles } from '../support/stored-data';
import { createThread } from '../support/threads';
import { offerItem } from '../support/transfers';
import { connectUser, expect, test, waitForMailJobs } from './fault-fixtures';

const WRITER_COUNT = 6;
const KILL_COUNT = 2;
const WRITES_BEFORE_KILL = 30;

/** Creates, documents and transfers items until the process dies. Records each acknowledgement. */
async function writeUntilKilled(owner, recipient, acknowledged) {
  try {
    for (;;) {
      const item = await createItem(owner);
      acknowledged.push({ id: item.id });
      const fileKey = await uploadDocument(owner, item, createPdf(200_000));
      acknowledged.push({ id: item.id, documents: [{ fileKey }] });
      const code = await offerItem(owner, item);
      await recipient.callRoute(transferRoutes.acceptTransfer, {
        body: { code },
      });
      acknowledged.push({
        id: item.id,
        ownerChanges: [{ actorAlias: owner.alias }],
      });
    }
  } catch (error) {
    // fetch reports a lost connection as a TypeError. Anything else is a wrong reply.
    if (!(error instanceof TypeError)) {
      throw error;
    }
  }
}

async function killDuringWrites(serverProcess, owner, recipient) {
  const acknowledged = [];
  const writers = runConcurrently(WRITER_COUNT, () =>
    writeUntilKilled(
      connectUser(serverProcess, owner),
      connectUser(serverProcess, recipient),
      acknowledged,
    ),
  );
  await expect
    .poll(() => acknowledged.length)
    .toBeGreaterThan(WRITES_BEFORE_KILL);
  await serverProcess.stop('SIGKILL');
  await writers;
  return acknowledged;
}

/** Makes everything on disk older than the sweep's grace period, and queues the sweep. */
async function queueSweep(server) {
  await server.runQuery(
    "update stray_files set listed_at = listed_at - interval '2 hours'",
  );
  for (const filePath of await listStoredFiles(server)) {
    await utimes(filePath, 0, 0);
  }
  await server.runQuery("select graphile_worker.add_job('sweepStrayFiles')");
}

async function listReferencedFiles(server) {
  const { getPath } = server.context.fileStore;
  const rows = await server.runQuery('select storage_key, kind from files');
  return rows
    .flatMap(row =>
      (row.kind === 'photo' ? ['original', 'thumbnail'] : ['original']).map(
        variant => getPath(row.storage_key, variant),
      ),
    )
    .sort();
}

test('every acknowledged write survives a kill, and each item has one owner', async ({
  startProcess,
  owner,
  recipient,
}) => {
  const acknowledged = [];
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    acknowledged.push(
      ...(await killDuringWrites(await startProcess(), owner, recipient)),
    );
  }

  const keptItems = (await syncAll(owner)).items;
  const receivedItems = (await syncAll(recipient)).items;

  for (const write of acknowledged) {
    expect(
      [...keptItems, ...receivedItems].filter(item => item.id === write.id),
    ).toMatchObject([write]);
  }
  expect(keptItems.flatMap(item => item.ownerChanges)).toEqual([]);
});

test('after a kill and a sweep, the disk holds exactly the files that rows point to', async ({
  server,
  startProcess,
  owner,
  recipient,
}) => {
  const serverProcess = await startProcess();
  await startPartialUpload(
    { ...server, url: serverProcess.url },
    owner,
    await createItem(owner),
  );
  await killDuringWrites(serverProcess, owner, recipient);

  await queueSweep(server);
  await startProcess();

  await expect
    .poll(() => listStoredFiles(server))
    .toEqual(await listReferencedFiles(server));
});

test('a file that was stored but not committed before a kill is swept', async ({
  server,
  startProcess,
  owner,
}) => {
  const item = await createItem(owner);
  const filesBefore = await listStoredFiles(server);
  const serverProcess = await startProcess();
  const lock = await holdLock(
    server,
    'select from users where id = $1 for update',
    [owner.id],
  );
  const upload = uploadDocument(
    connectUser(serverProcess, owner),
    item,
    createPdf(),
  );
  await lock.waitForBlockedQuery();
  await Promise.all([
    expect(upload).rejects.toThrow('fetch failed'),
    serverProcess.stop('SIGKILL'),
  ]);
  await lock.commit();
  expect(await listStoredFiles(server)).toHaveLength(filesBefore.length + 1);

  await queueSweep(server);
  await startProcess();

  await expect
    .poll(() => listStoredFiles(server))
    .toEqual(await listReferencedFiles(server));
});

test('a notice from before a kill is mailed once by the next process', async ({
  server,
  startProcess,
  owner,
  checker,
}) => {
  const serverProcess = await startProcess();
  await createThread(owner, connectUser(serverProcess, checker));
  await serverProcess.stop('SIGKILL');

  await server.makeJobsDue();
  await startProcess();
  await waitForMailJobs(server);

  expect(listMailsTo(server, owner.email)).toHaveLength(1);
});
