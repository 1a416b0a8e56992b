import { fileRoutes } from '@kitwarden/contract/routes/files';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import {
  addService,
  createItem,
  createPdf,
  getItem,
  uploadDocument,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

async function createServicedItem(owner) {
  const item = await createItem(owner);
  const fileKey = await uploadDocument(owner, item, createPdf());
  const serviceId = await addService(owner, item, { documentIds: [fileKey] });
  return { id: item.id, serviceId, fileKey };
}

test('a service entry joins the log and the history', async ({ owner }) => {
  const params = await createServicedItem(owner);

  const { services, history } = await getItem(owner, params.id);

  expect(services).toMatchObject([
    { id: params.serviceId, documentIds: [params.fileKey] },
  ]);
  expect(history.map(event => event.kind)).toEqual([
    'service',
    'docAdded',
    'created',
  ]);
});

test('a correction changes only the fields that are sent', async ({
  owner,
}) => {
  const params = await createServicedItem(owner);
  const [service] = (await getItem(owner, params.id)).services;

  await owner.callRoute(itemRoutes.saveService, {
    params,
    body: { provider: 'Repair shop' },
  });

  expect((await getItem(owner, params.id)).services).toEqual([
    { ...service, provider: 'Repair shop' },
  ]);
});

test('deleting a service entry keeps its documents', async ({ owner }) => {
  const params = await createServicedItem(owner);

  await owner.callRoute(itemRoutes.deleteService, { params });

  expect(await getItem(owner, params.id)).toMatchObject({
    services: [],
    documents: [{ id: params.fileKey }],
  });
});

test('a late edit does not bring a deleted service entry back', async ({
  owner,
}) => {
  const params = await createServicedItem(owner);
  await owner.callRoute(itemRoutes.deleteService, { params });

  const response = await owner.sendRequest(itemRoutes.saveService, {
    params,
    body: { date: '2025-01-02', description: 'Late' },
  });

  expect(response).toBeApiError('entryDeleted');
});

test('a deleted document is detached from its service entry', async ({
  owner,
}) => {
  const params = await createServicedItem(owner);

  await owner.callRoute(fileRoutes.deleteFile, { params });

  expect((await getItem(owner, params.id)).services[0].documentIds).toEqual([]);
});
