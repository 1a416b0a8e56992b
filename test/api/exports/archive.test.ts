import { rm } from 'node:fs/promises';
import { exportRoutes } from '@kitwarden/contract/routes/exports';
import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import {
  addService,
  createFlaggedItem,
  createItem,
  createItems,
  createKit,
  createPdf,
  deleteItem,
  recoverItem,
  sendItemChanges,
  uploadDocument,
} from '../../support/gear';
import { test as baseTest, expect } from '../../support/server-fixtures';
import { blockChecker, createThread, sendMessage } from '../../support/threads';
import { createOfferedItem, transferItem } from '../../support/transfers';

const test = baseTest.extend({
  /** Each stream that the file store opens, with how many others were open then. */
  openedFiles: async ({ server }, provide) => {
    const { fileStore } = server.context;
    const { openStream } = fileStore;
    const openedFiles = [];
    fileStore.openStream = async (...args) => {
      const stream = await openStream(...args);
      const openCount = openedFiles.filter(
        file => !file.stream.destroyed,
      ).length;
      openedFiles.push({ stream, openCount });
      return stream;
    };
    await provide(openedFiles);
    fileStore.openStream = openStream;
  },
});

async function downloadArchive(user) {
  const entries = unzipSync(await user.callRoute(exportRoutes.downloadArchive));
  const json = strFromU8(entries['data.json']);
  return { entries, json, data: JSON.parse(json) };
}

test('the archive holds a service entry, and an invoice byte for byte', async ({
  owner,
}) => {
  const item = await createItem(owner);
  const invoice = createPdf(300_000);
  const fileKey = await uploadDocument(owner, item, invoice);
  await addService(owner, item, { description: 'New shutter' });

  const { entries, data } = await downloadArchive(owner);

  expect(data).toMatchObject({
    items: [
      { documents: [{ fileKey }], services: [{ description: 'New shutter' }] },
    ],
    files: [{ fileKey, itemId: item.id }],
  });
  expect(invoice.equals(entries[data.files[0].path])).toBe(true);
});

test('the archive states its format version, the profile and the kits', async ({
  owner,
}) => {
  const id = await createKit(owner, [], 'Wedding bag');

  expect((await downloadArchive(owner)).data).toMatchObject({
    formatVersion: 1,
    user: { email: owner.email },
    kits: [{ id, name: 'Wedding bag' }],
  });
});

test('a history longer than a page is whole', async ({ owner }) => {
  const item = await createItem(owner);
  for (const index of range(55)) {
    await sendItemChanges(owner, item, { notes: `Edit ${index}` });
  }

  const { data } = await downloadArchive(owner);

  expect(data.items[0].history).toHaveLength(56);
});

test('an archived item and its transfer are included', async ({
  owner,
  recipient,
}) => {
  const item = await createItem(owner, { seller: 'Photo shop' });
  await transferItem(owner, recipient, item, { keepPrivate: true });

  expect((await downloadArchive(owner)).data).toMatchObject({
    items: [{ archived: true, seller: 'Photo shop' }],
    transfers: [{ state: 'accepted', serials: item.serials }],
  });
});

test('a restorable item is included with its records', async ({ owner }) => {
  const item = await createItem(owner);
  const serviceId = await addService(owner, item);
  await deleteItem(owner, item);

  expect((await downloadArchive(owner)).data).toMatchObject({
    items: [],
    deletedItems: [
      {
        id: item.id,
        services: [{ id: serviceId }],
        history: [{ kind: 'service' }, { kind: 'created' }],
      },
    ],
  });
});

test('a report that has ended is included', async ({ owner }) => {
  const item = await createFlaggedItem(owner);
  await recoverItem(owner, item);

  const { data } = await downloadArchive(owner);

  expect(data.incidents).toMatchObject([
    { type: 'stolen', flags: [{ itemId: item.id, active: false }] },
  ]);
});

test('a thread has every message, under aliases', async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker, 'I saw it');
  await sendMessage(owner, thread, 'Where?');

  const { data } = await downloadArchive(checker);

  expect(data.threads).toMatchObject([
    {
      ownerAlias: owner.alias,
      itemId: null,
      messages: [
        { text: 'I saw it', outgoing: true },
        { text: 'Where?', outgoing: false },
      ],
    },
  ]);
});

test("no transfer code, and no other user's id or address, is included", async ({
  owner,
  checker,
}) => {
  await blockChecker(owner, (await createThread(owner, checker)).thread);
  await transferItem(checker, owner, await createItem(checker));
  await transferItem(owner, checker, await createItem(owner));
  const { code } = await createOfferedItem(owner);

  const { json } = await downloadArchive(owner);

  expect(
    [code, checker.id, checker.email].filter(value => json.includes(value)),
  ).toEqual([]);
});

test('entry names are safe and unique, whatever the titles', async ({
  owner,
}) => {
  const item = await createItem(owner, { name: '../../Fő váz: A\\B' });
  for (const title of ['számla', 'számla', '..']) {
    await uploadDocument(owner, item, createPdf(), { title });
  }

  const { entries } = await downloadArchive(owner);

  expect(Object.keys(entries)).toEqual([
    'data.json',
    'files/1-Fő-váz-A-B/1-számla.pdf',
    'files/1-Fő-váz-A-B/2-számla.pdf',
    'files/1-Fő-váz-A-B/3.pdf',
  ]);
});

test('Content-Length is exact when the ZIP directory passes 64 KB', async ({
  owner,
}) => {
  const longText = '写'.repeat(40);
  for (const item of await createItems(owner, 3, { name: longText })) {
    await Promise.all(
      range(75).map(() =>
        uploadDocument(owner, item, createPdf(64), { title: longText }),
      ),
    );
  }

  const { headers, body } = await owner.sendRequest(
    exportRoutes.downloadArchive,
  );

  expect(Number(headers.get('Content-Length'))).toBe(body.length);
  expect(Object.keys(unzipSync(body))).toHaveLength(226);
});

test('files are opened one at a time', async ({ owner, openedFiles }) => {
  const item = await createItem(owner);
  await Promise.all(
    range(3).map(() => uploadDocument(owner, item, createPdf())),
  );

  await downloadArchive(owner);

  expect(openedFiles.map(file => file.openCount)).toEqual([0, 0, 0]);
});

test('a cancelled download closes its file', async ({
  server,
  owner,
  openedFiles,
}) => {
  await uploadDocument(owner, await createItem(owner), createPdf(20_000_000));
  const response = await fetch(server.url + exportRoutes.downloadArchive.path, {
    headers: { Authorization: `Bearer ${owner.token}` },
  });
  await expect.poll(() => openedFiles.length).toBe(1);

  await response.body.cancel();

  await expect.poll(() => openedFiles[0].stream.closed).toBe(true);
});

test('a file that cannot be read fails the download', async ({
  server,
  owner,
}) => {
  const fileKey = await uploadDocument(
    owner,
    await createItem(owner),
    createPdf(),
  );
  const [row] = await server.runQuery(
    'select storage_key from files where id = $1',
    [fileKey],
  );
  await rm(server.context.fileStore.getPath(row.storage_key, 'original'));

  await expect(owner.sendRequest(exportRoutes.downloadArchive)).rejects.toThrow(
    TypeError,
  );
});
