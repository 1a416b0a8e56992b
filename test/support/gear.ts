import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { fileRoutes } from '@kitwarden/contract/routes/files';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import sharp from 'sharp';

/** Tests share a database, so each needs serials that no other has flagged. */
export function generateSerial() {
  return `T${randomInt(1e11, 1e12)}`;
}

export { getDateFromToday } from '../../dev/samples/sample-accounts';

export function createItem(user, fields = {}) {
  return user.callRoute(itemRoutes.saveItem, {
    params: { id: randomUUID() },
    body: {
      name: 'Main body',
      category: 'camera',
      manufacturer: 'Canon',
      model: 'EOS R5',
      serials: [generateSerial()],
      ...fields,
    },
  });
}

/** Resolves to the response, whatever its status. */
export function sendItemChanges(
  user,
  item,
  changes,
  idempotencyKey = undefined,
) {
  return user.sendRequest(itemRoutes.saveItem, {
    params: { id: item.id },
    body: changes,
    idempotencyKey,
  });
}

export function createItems(user, itemCount, fields = {}) {
  return Promise.all(
    Array.from({ length: itemCount }, () => createItem(user, fields)),
  );
}

export function deleteItem(user, item) {
  return user.callRoute(itemRoutes.deleteItem, { params: { id: item.id } });
}

/** Follows every page of a sync. */
export async function syncAll(user, since = undefined) {
  const page = await user.callRoute(itemRoutes.getSyncPage, {
    query: since && { since },
  });
  if (!page.more) {
    return page;
  }
  const rest = await syncAll(user, page.cursor);
  return {
    ...rest,
    reset: page.reset,
    items: [...page.items, ...rest.items],
    removed: [...page.removed, ...rest.removed],
  };
}

export async function getItem(user, itemId) {
  const { items } = await syncAll(user);
  return items.find(item => item.id === itemId);
}

/** Resolves to the item with its flag. */
export async function flagItem(user, item, fields = {}) {
  await user.callRoute(flagRoutes.saveIncident, {
    params: { id: randomUUID() },
    body: { itemIds: [item.id], type: 'stolen', date: '2025-01-03', ...fields },
  });
  return getItem(user, item.id);
}

export async function createFlaggedItem(user, itemFields = {}) {
  return flagItem(user, await createItem(user, itemFields));
}

export function recoverItem(user, item) {
  return user.callRoute(flagRoutes.recoverItem, { params: { id: item.id } });
}

export function checkSerial(user, serialNorm, manufacturerNorm = '') {
  return user.callRoute(flagRoutes.checkSerial, {
    query: { serialNorm, manufacturerNorm },
  });
}

/** Resolves to the loan's id. */
export async function lendItem(user, item, fields = {}) {
  const loanId = randomUUID();
  await user.callRoute(itemRoutes.saveLoan, {
    params: { id: item.id, loanId },
    body: { borrowerName: 'Second shooter', start: '2025-01-01', ...fields },
  });
  return loanId;
}

/** Resolves to the service entry's id. */
export async function addService(user, item, fields = {}) {
  const serviceId = randomUUID();
  await user.callRoute(itemRoutes.saveService, {
    params: { id: item.id, serviceId },
    body: { date: '2025-01-02', description: 'Sensor cleaning', ...fields },
  });
  return serviceId;
}

/** Resolves to the kit's id. */
export async function createKit(user, items, name = 'Wedding bag') {
  const id = randomUUID();
  await user.callRoute(itemRoutes.saveKit, {
    params: { id },
    body: { name, addItemIds: items.map(item => item.id) },
  });
  return id;
}

export function createJpeg(width = 640, height = 480, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Random bytes behind a PDF signature. */
export function createPdf(sizeBytes = 2048) {
  const signature = Buffer.from('%PDF-1.7\n');
  return Buffer.concat([signature, randomBytes(sizeBytes - signature.length)]);
}

async function uploadFile(user, item, file, fields) {
  const { fileKey } = await user.callRoute(fileRoutes.uploadFile, {
    params: { id: item.id },
    body: { id: randomUUID(), ...fields },
    file,
  });
  return fileKey;
}

export function uploadPhoto(user, item, file) {
  return uploadFile(user, item, file, { kind: 'photo' });
}

export function uploadDocument(user, item, file, fields = {}) {
  return uploadFile(user, item, file, {
    kind: 'document',
    type: 'invoice',
    title: 'Shop invoice',
    ...fields,
  });
}
