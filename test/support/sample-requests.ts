import { randomUUID } from 'node:crypto';
import { threadRoutes } from '@kitwarden/contract/routes/threads';
import {
  addService,
  createItem,
  createJpeg,
  createKit,
  createPdf,
  deleteItem,
  lendItem,
  uploadDocument,
  uploadPhoto,
} from './gear';
import { seedUser } from './seed-user';
import { generateEmail } from './test-client';
import { blockChecker, createThread } from './threads';
import { createOfferedItem } from './transfers';

export function formatRoute({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** Gives `owner` one record of every kind that a route can name. */
export async function createSampleRecords(server, owner) {
  const counterpart = await seedUser(server);
  const { item: flaggedItem, thread } = await createThread(owner, counterpart);
  await blockChecker(owner, thread);
  const { blocks } = await owner.callRoute(threadRoutes.listBlocks);
  const item = await createItem(owner);
  const deletedItem = await createItem(owner);
  await deleteItem(owner, deletedItem);
  return {
    item,
    flaggedItem,
    deletedItem,
    thread,
    offeredItem: (await createOfferedItem(owner)).item,
    blockId: blocks[0].id,
    documentKey: await uploadDocument(owner, item, createPdf()),
    fileKey: await uploadPhoto(owner, item, await createJpeg(64, 48)),
    serviceId: await addService(owner, item),
    loanId: await lendItem(owner, flaggedItem),
    kitId: await createKit(owner, [item]),
    counterpartFlagId: (await createThread(counterpart, owner)).item.flag.id,
    counterpartCode: (await createOfferedItem(counterpart)).code,
  };
}

/** Input for `route` that succeeds when the owner of `records` sends it. */
export async function buildSampleInput(route, records) {
  const { fileKey, serviceId, loanId, counterpartFlagId: flagId } = records;
  const item = { id: records.item.id };
  const flaggedItem = { id: records.flaggedItem.id };
  const thread = { id: records.thread.id };
  const kit = { id: records.kitId };
  const codeInput = { body: { code: records.counterpartCode } };
  const csvInput = { file: Buffer.from('Name,Serial\nFlash,FL2201') };
  const email = generateEmail();
  const date = '2025-01-01';
  const inputs = {
    'POST /auth/code': { body: { email, language: 'en' } },
    'POST /auth/session': { body: { email, code: '123456' } },
    'PATCH /me': {
      body: {
        alias: 'Renamed',
        language: 'hu',
        pushEnabled: true,
        timeZone: 'UTC',
      },
    },
    'PUT /items/:id': {
      params: item,
      body: {
        name: 'Renamed',
        category: 'lens',
        serials: ['AB123'],
        currency: 'EUR',
      },
    },
    'DELETE /items/:id': { params: item },
    'POST /items/:id/restore': { params: { id: records.deletedItem.id } },
    'GET /items/:id/history': { params: item },
    'PUT /items/:id/loans/:loanId': {
      params: { ...flaggedItem, loanId },
      body: { borrowerName: 'Assistant', start: date },
    },
    'PUT /items/:id/services/:serviceId': {
      params: { ...item, serviceId },
      body: { date, description: 'New shutter', currency: 'EUR' },
    },
    'DELETE /items/:id/services/:serviceId': { params: { ...item, serviceId } },
    'PUT /kits/:id': {
      params: kit,
      body: {
        name: 'Renamed',
        addItemIds: [flaggedItem.id],
        removeItemIds: [item.id],
      },
    },
    'DELETE /kits/:id': { params: kit },
    'POST /items/:id/files': {
      params: item,
      body: {
        id: randomUUID(),
        kind: 'document',
        type: 'other',
        title: 'Scan',
      },
      file: createPdf(),
    },
    'PATCH /items/:id/files/:fileKey': {
      params: { ...item, fileKey: records.documentKey },
      body: { type: 'manual', title: 'User guide' },
    },
    'DELETE /items/:id/files/:fileKey': { params: { ...item, fileKey } },
    'PUT /items/:id/cover': { params: item, body: { fileKey } },
    'GET /files/:fileKey': { params: { fileKey } },
    'GET /files/:fileKey/thumbnail': { params: { fileKey } },
    'GET /flags': { query: { serialNorm: records.item.serials[0] } },
    'PUT /incidents/:id': {
      params: { id: records.flaggedItem.flag.incidentId },
      body: { itemIds: [item.id], type: 'lost', date },
    },
    'DELETE /items/:id/flag': { params: flaggedItem },
    'POST /recoveries': { body: { itemIds: [flaggedItem.id] } },
    'GET /items/:id/flag/activity': { params: flaggedItem },
    'POST /threads': { body: { flagId, text: 'Hello' } },
    'GET /threads/:id': { params: thread },
    'GET /threads/:id/messages': { params: thread },
    'POST /threads/:id/messages': { params: thread, body: { text: 'Hello' } },
    'POST /threads/:id/read': {
      params: thread,
      body: { messageId: records.thread.lastMessage.id },
    },
    'POST /threads/:id/block': { params: thread },
    'DELETE /blocks/:id': { params: { id: records.blockId } },
    'POST /threads/:id/report': { params: thread, body: { reason: 'Spam' } },
    'POST /flags/:id/report': {
      params: { id: flagId },
      body: { reason: 'Mine' },
    },
    'POST /items/:id/transfer': { params: item, body: { keepPrivate: true } },
    'DELETE /items/:id/transfer': { params: { id: records.offeredItem.id } },
    'POST /transfers/preview': codeInput,
    'POST /transfers/accept': codeInput,
    'POST /transfers/decline': codeInput,
    'POST /notices/acknowledge': { body: { ids: [randomUUID()] } },
    'POST /photo-readings': { file: await createJpeg(64, 48) },
    'POST /imports/preview': csvInput,
    'POST /imports': csvInput,
  };
  return inputs[formatRoute(route)] ?? {};
}
