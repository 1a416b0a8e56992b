import { fileRoutes } from '@kitwarden/contract/routes/files';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { mapValues, pick } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { endpoints } from '../../server/endpoints';
import {
  addService,
  checkSerial,
  createItem,
  createKit,
  createPdf,
  flagItem,
  lendItem,
  recoverItem,
  sendItemChanges,
  uploadDocument,
} from '../support/gear';
import { connectLiveClient } from '../support/live-client';
import { listMailsTo } from '../support/notices';
import { expect, test } from '../support/server-fixtures';
import { sendFirstMessage, sendMessage } from '../support/threads';
import { offerItem } from '../support/transfers';

/** Values that no other user may ever get. */
const OWNER_ONLY = {
  replacedNotes: 'MARKER-replaced-notes',
  borrowerName: 'MARKER-borrower',
  contactNote: 'MARKER-contact',
  place: 'MARKER-place',
  reportRef: 'MARKER-police-reference',
  kitName: 'MARKER-kit',
  deletedTitle: 'MARKER-deleted-title',
};
/** Values that a recipient gets unless the transfer has `keepPrivate`. */
const PURCHASE = {
  purchaseDate: '1987-06-05',
  price: '918273.64',
  seller: 'MARKER-seller',
  notes: 'MARKER-notes',
  warrantyNotes: 'MARKER-warranty',
  cost: '564738.29',
  title: 'MARKER-document-title',
  content: 'MARKER-document-content',
};
/** Values that every recipient gets, and no checker. */
const RECORD = {
  name: 'MARKER-name',
  provider: 'MARKER-provider',
  description: 'MARKER-service',
};
/** Values that a checker gets, and no recipient. */
const PUBLISHED = { publicNote: 'MARKER-public-note', reply: 'MARKER-reply' };

/** Plants every marker in one item, which `checker` writes about while it is flagged. */
async function plantMarkers(owner, checker) {
  const { replacedNotes, borrowerName, contactNote, place, reportRef } =
    OWNER_ONLY;
  const item = await createItem(owner, {
    ...pick(PURCHASE, ['purchaseDate', 'price', 'seller', 'warrantyNotes']),
    name: RECORD.name,
    currency: 'EUR',
    notes: replacedNotes,
  });
  await sendItemChanges(owner, item, { notes: PURCHASE.notes });
  const fileKey = await uploadDocument(
    owner,
    item,
    Buffer.from(`%PDF-1.7\n${PURCHASE.content}`),
    { title: PURCHASE.title },
  );
  const deletedKey = await uploadDocument(owner, item, createPdf(), {
    title: OWNER_ONLY.deletedTitle,
  });
  await owner.callRoute(fileRoutes.deleteFile, {
    params: { id: item.id, fileKey: deletedKey },
  });
  await addService(owner, item, {
    ...pick(RECORD, ['provider', 'description']),
    cost: PURCHASE.cost,
    currency: 'EUR',
    documentIds: [fileKey],
  });
  await lendItem(owner, item, { borrowerName, contactNote });
  await createKit(owner, [item], OWNER_ONLY.kitName);
  const flaggedItem = await flagItem(owner, item, {
    place,
    reportRef,
    publicNote: PUBLISHED.publicNote,
  });
  const { body: thread } = await sendFirstMessage(checker, flaggedItem);
  await sendMessage(owner, thread, PUBLISHED.reply);
  return { item, ids: [item.id, fileKey, thread.id, flaggedItem.flag.id] };
}

/** Unpacks ZIP files, which spreadsheets are too. */
function decodeBody(body) {
  if (!Buffer.isBuffer(body)) {
    return JSON.stringify(body);
  }
  if (body.toString('latin1', 0, 4) !== 'PK\x03\x04') {
    return body.toString();
  }
  return Object.entries(unzipSync(body))
    .map(([name, bytes]) => name + decodeBody(Buffer.from(bytes)))
    .join();
}

/** The replies of every GET route for every planted id, and the user's mails. */
async function readEverything(server, user, { item, ids }) {
  const texts = [];
  for (const { route } of endpoints.filter(
    endpoint => endpoint.route.method === 'get',
  )) {
    for (const id of route.params ? ids : [null]) {
      const { headers, body } = await user.sendRequest(route, {
        params: mapValues(route.params?.shape ?? {}, () => id),
        query: { serialNorm: item.serials[0] },
      });
      texts.push(JSON.stringify([...headers]), decodeBody(body));
    }
  }
  await server.runJobs();
  return [...texts, JSON.stringify(listMailsTo(server, user.email))];
}

function findMarkers(outputs, owner) {
  const text = JSON.stringify(outputs);
  const markers = Object.values({
    ...OWNER_ONLY,
    ...PURCHASE,
    ...RECORD,
    ...PUBLISHED,
  });
  return [...markers, owner.id, owner.email].filter(marker =>
    text.includes(marker),
  );
}

test('a checker gets only the public note and the replies', async ({
  server,
  owner,
  checker,
}) => {
  const { events } = await connectLiveClient(server.url, checker.token);
  const planted = await plantMarkers(owner, checker);

  const outputs = [await readEverything(server, checker, planted), events];

  expect(findMarkers(outputs, owner)).toEqual(Object.values(PUBLISHED));
  expect(JSON.stringify(outputs)).not.toContain(planted.item.id);
});

test('a checker who has not written learns no alias', async ({
  server,
  owner,
  checker,
  recipient,
}) => {
  const planted = await plantMarkers(owner, checker);

  const outputs = await readEverything(server, recipient, planted);

  expect(findMarkers(outputs, owner)).toEqual([PUBLISHED.publicNote]);
  expect(outputs.join()).not.toContain(owner.alias);
});

test("an owner learns only a checker's alias", async ({
  server,
  owner,
  checker,
}) => {
  const { events } = await connectLiveClient(server.url, owner.token);
  const planted = await plantMarkers(owner, checker);
  await checkSerial(checker, planted.item.serials[0]);

  const text = JSON.stringify([
    await readEverything(server, owner, planted),
    events,
  ]);

  expect(
    [checker.alias, checker.id, checker.email].filter(value =>
      text.includes(value),
    ),
  ).toEqual([checker.alias]);
});

for (const [keepPrivate, expectedMarkers] of [
  [true, RECORD],
  [false, { ...PURCHASE, ...RECORD }],
]) {
  test(`a recipient gets exactly what travels with keepPrivate=${keepPrivate}`, async ({
    server,
    owner,
    checker,
    recipient,
  }) => {
    const { events } = await connectLiveClient(server.url, recipient.token);
    const planted = await plantMarkers(owner, checker);
    await recoverItem(owner, planted.item);
    const body = { code: await offerItem(owner, planted.item, keepPrivate) };

    const outputs = [
      await recipient.callRoute(transferRoutes.previewTransfer, { body }),
      await recipient.callRoute(transferRoutes.acceptTransfer, { body }),
      await readEverything(server, recipient, planted),
      events,
    ];

    expect(findMarkers(outputs, owner)).toEqual(Object.values(expectedMarkers));
    expect(JSON.stringify(outputs)).not.toContain(checker.alias);
  });
}
