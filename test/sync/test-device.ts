import { randomUUID } from 'node:crypto';
import { ITEM_DEFAULTS } from '@kitwarden/contract/item-fields';
import { createApiClient } from '../../app/api/api-client';
import { RequestError } from '../../app/api/request-error';
import { createGearReplica } from '../../app/store/gear-replica';
import { generateSerial } from '../support/gear';
import { test as serverTest } from '../support/server-fixtures';

export { expect } from '@playwright/test';

function createMemoryStorage(values) {
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

function createMemoryFiles(contents) {
  return {
    getUri: async path => (contents.has(path) ? path : null),
    listFiles: async directory =>
      [...contents.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    removePath: async path => contents.delete(path),
    appendToForm: async (form, { path }) =>
      form.append('file', new Blob([contents.get(path)]), 'upload'),
    async moveFile(sourcePath, targetPath) {
      contents.set(targetPath, contents.get(sourcePath));
      contents.delete(sourcePath);
    },
    async downloadFile({ url, headers, path }) {
      const response = await fetch(url, { headers });
      if (response.ok) {
        contents.set(path, Buffer.from(await response.arrayBuffer()));
      }
      return response.status;
    },
  };
}

/** The app's real stores, outbox and API client, on in-memory storage and a network that a test controls. */
function createTestDevice(
  serverUrl,
  user,
  disk = { values: new Map(), files: new Map() },
) {
  const platform = {
    storage: createMemoryStorage(disk.values),
    files: createMemoryFiles(disk.files),
  };
  const api = createApiClient({
    apiUrl: serverUrl,
    token: user.token,
    files: platform.files,
  });

  async function callRoute(route, input, options) {
    const outcome =
      device.nextRequestOutcomes.shift() ??
      (device.isOnline ? 'delivered' : 'requestLost');
    if (outcome === 'serverError') {
      throw new RequestError({ code: 'internalError' });
    }
    if (outcome !== 'requestLost') {
      const output = await api.callRoute(route, input, options);
      device.onDelivered(input, options?.idempotencyKey);
      if (outcome === 'delivered') {
        return output;
      }
    }
    throw new RequestError({ code: 'offline' });
  }

  const device = {
    disk,
    replica: null,
    isOnline: true,
    /** 'delivered', 'requestLost', 'responseLost' or 'serverError'. When these run out, `isOnline` applies. */
    nextRequestOutcomes: [],
    onDelivered() {},
    restart() {
      device.replica?.syncEngine.stop();
      device.replica = createGearReplica(
        platform,
        { ...api, callRoute },
        user.id,
      );
      return device.replica.syncEngine.start();
    },
    syncNow: () => device.replica.syncEngine.syncNow(),
    getGear: () => device.replica.gearStore.getState(),
    getOutbox: () => device.replica.outboxStore.getState().entries,
    async saveChange(change, fileBytes = null) {
      const attachments = fileBytes
        ? [{ file: change.file, pickedPath: 'temp/picked' }]
        : [];
      attachments.forEach(({ pickedPath }) =>
        disk.files.set(pickedPath, fileBytes),
      );
      await device.replica.saveChanges([change], attachments);
      await device.syncNow();
    },
    goOnline() {
      device.isOnline = true;
      device.nextRequestOutcomes = [];
      return device.syncNow();
    },
  };
  return device;
}

export const test = serverTest.extend({
  /** Starts a device that is signed in as `user`, optionally on an existing `disk`. */
  startDevice: async ({ server }, provide) => {
    const devices = [];
    await provide(async (user, { disk, isOnline = true } = {}) => {
      const device = createTestDevice(server.url, user, disk);
      devices.push(device);
      device.isOnline = isOnline;
      await device.restart();
      return device;
    });
    devices.forEach(device => device.replica.syncEngine.stop());
  },
});

export function buildItemCreation() {
  return {
    kind: 'createItem',
    itemId: randomUUID(),
    fields: {
      ...ITEM_DEFAULTS,
      name: 'Main body',
      category: 'camera',
      serials: [generateSerial()],
    },
  };
}

export function buildDocumentAddition(itemId) {
  const file = {
    fileKey: randomUUID(),
    mime: 'application/pdf',
    sizeBytes: 2048,
  };
  return {
    kind: 'addDocument',
    itemId,
    file,
    fields: { type: 'invoice', title: 'Shop invoice' },
  };
}

export function buildEdit(item, fields) {
  return { kind: 'editItem', itemId: item.id, fields };
}
