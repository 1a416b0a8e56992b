import { randomUUID } from 'node:crypto';
import { fileRoutes } from '@kitwarden/contract/routes/files';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import {
  createItem,
  createPdf,
  getItem,
  lendItem,
  uploadDocument,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

async function listReplacedValues(owner, item) {
  const { history } = await getItem(owner, item.id);
  return history
    .filter(event => event.kind === 'edited')
    .map(event => event.details.previousValues);
}

test('editing a loan records the value that it replaced', async ({ owner }) => {
  const item = await createItem(owner);
  const loanId = await lendItem(owner, item, { due: '2025-02-01' });

  await owner.callRoute(itemRoutes.saveLoan, {
    params: { id: item.id, loanId },
    body: { due: '2025-03-01' },
  });

  expect(await listReplacedValues(owner, item)).toEqual([
    { due: '2025-02-01' },
  ]);
});

test('editing a service entry records the value that it replaced, once', async ({
  owner,
}) => {
  const item = await createItem(owner);
  const params = { id: item.id, serviceId: randomUUID() };

  for (const description of ['Cleaning', 'New shutter', 'New shutter']) {
    await owner.callRoute(itemRoutes.saveService, {
      params,
      body: { date: '2025-01-01', description },
    });
  }

  expect(await listReplacedValues(owner, item)).toEqual([
    { description: 'Cleaning' },
  ]);
});

test('editing a document records the value that it replaced', async ({
  owner,
}) => {
  const item = await createItem(owner);
  const fileKey = await uploadDocument(owner, item, createPdf());

  await owner.callRoute(fileRoutes.updateDocument, {
    params: { id: item.id, fileKey },
    body: { type: 'manual' },
  });

  expect(await listReplacedValues(owner, item)).toEqual([{ type: 'invoice' }]);
});
