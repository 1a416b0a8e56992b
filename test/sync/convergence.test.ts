import { randomUUID } from 'node:crypto';
import { SERVICE_DEFAULTS } from '@kitwarden/contract/services';
import { countBy, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { createPdf, syncAll } from '../support/gear';
import { createUser } from '../support/test-client';
import {
  buildDocumentAddition,
  buildItemCreation,
  expect,
  test,
} from './test-device';

const HISTORY_KINDS = {
  createItem: 'created',
  editItem: 'edited',
  createService: 'service',
  addDocument: 'docAdded',
};

// Every edit has a unique value, so each one must leave exactly one event.
const CHANGE_BUILDERS = {
  create: buildItemCreation,
  editName: itemId => ({
    kind: 'editItem',
    itemId,
    fields: { name: randomUUID() },
  }),
  editNotes: itemId => ({
    kind: 'editItem',
    itemId,
    fields: { notes: randomUUID() },
  }),
  addService: itemId => ({
    kind: 'createService',
    itemId,
    serviceId: randomUUID(),
    fields: {
      ...SERVICE_DEFAULTS,
      date: '2025-01-01',
      description: 'Cleaning',
    },
  }),
  addDocument: buildDocumentAddition,
  addToKit: itemId => ({
    kind: 'saveKit',
    kitId: randomUUID(),
    fields: { name: 'Bag', addItemIds: [itemId] },
  }),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(
    'restart',
    'sync',
    'editNotes',
    ...Object.keys(CHANGE_BUILDERS),
  ),
  itemIndex: fc.nat(1),
  requestOutcomes: fc.array(
    fc.constantFrom('delivered', 'delivered', 'requestLost', 'responseLost'),
    { maxLength: 5 },
  ),
});

/** Resolves to the changes that the steps made. */
async function runSteps(devices, steps) {
  const changes = [];
  for (const { deviceIndex, action, itemIndex, requestOutcomes } of steps) {
    const device = devices[deviceIndex];
    device.nextRequestOutcomes = [...requestOutcomes];
    const visibleCreations = changes.filter(
      ({ kind, itemId }) =>
        kind === 'createItem' && device.getGear().items.has(itemId),
    );
    const target = visibleCreations[itemIndex % visibleCreations.length];
    if (action === 'restart') {
      await device.restart();
    } else if (action === 'sync') {
      await device.syncNow();
    } else {
      const change = target
        ? CHANGE_BUILDERS[action](target.itemId)
        : buildItemCreation();
      changes.push(change);
      await device.saveChange(change, change.file && createPdf());
    }
  }
  return changes;
}

function expectEachChangeOnce(item, changes, bodiesInArrivalOrder) {
  const itemChanges = changes.filter(change => change.itemId === item.id);
  const expectedEventCounts = countBy(
    itemChanges,
    change => HISTORY_KINDS[change.kind],
  );
  const fieldChanges = itemChanges
    .filter(change => change.kind.endsWith('Item'))
    .map(change => change.fields);
  const expectedFields = Object.assign(
    {},
    ...bodiesInArrivalOrder.filter(body =>
      fieldChanges.some(
        fields => JSON.stringify(fields) === JSON.stringify(body),
      ),
    ),
  );

  expect(countBy(item.history, event => event.kind)).toEqual(
    expectedEventCounts,
  );
  expect(item.services).toHaveLength(expectedEventCounts.service ?? 0);
  expect(item.documents).toHaveLength(expectedEventCounts.docAdded ?? 0);
  expect(item.kitIds).toHaveLength(
    changes.filter(change => change.fields.addItemIds?.includes(item.id))
      .length,
  );
  expect(item).toMatchObject(expectedFields);
}

test('two devices and the server end up equal through lost requests, lost responses and restarts', async ({
  server,
  startDevice,
}) => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 12, maxLength: 30 }),
    async steps => {
      const owner = await createUser(server, 'Golden Hour');
      const devices = [
        await startDevice(owner, { isOnline: false }),
        await startDevice(owner, { isOnline: false }),
      ];
      // A Map keeps the position of a key's first insertion, so a repeat does not reorder it.
      const bodiesByKey = new Map();
      for (const device of devices) {
        device.onDelivered = ({ body }, idempotencyKey) =>
          bodiesByKey.set(idempotencyKey, body);
      }

      const changes = await runSteps(devices, steps);
      for (const device of [...devices, ...devices]) {
        await device.goOnline();
      }

      const { items, kits } = await syncAll(owner);
      expect(items).toHaveLength(
        changes.filter(change => change.kind === 'createItem').length,
      );
      items.forEach(item =>
        expectEachChangeOnce(item, changes, [...bodiesByKey.values()]),
      );
      for (const device of devices) {
        expect(device.getOutbox()).toEqual([]);
        expect(sortBy([...device.getGear().items.values()], ['id'])).toEqual(
          sortBy(items, ['id']),
        );
        expect(device.getGear().kits).toEqual(kits);
      }
    },
  );

  await fc.assert(property, {
    seed: 20270108,
    numRuns: 25,
    endOnFailure: true,
  });
});
