import { randomUUID } from 'node:crypto';
import { fileRoutes } from '@kitwarden/contract/routes/files';
import { mapValues } from 'es-toolkit';
import { createApp } from '../../server/create-app';
import { endpoints } from '../../server/endpoints';
import {
  createItem,
  createKit,
  createPdf,
  flagItem,
  getItem,
  syncAll,
  uploadDocument,
} from '../support/gear';
import {
  buildSampleInput,
  createSampleRecords,
  formatRoute,
} from '../support/sample-requests';
import { seedUser } from '../support/seed-user';
import { expect, test } from '../support/server-fixtures';
import { findRowsContaining } from '../support/stored-data';
import { createTestClient } from '../support/test-client';

const PUBLIC_ROUTES = ['GET /health', 'POST /auth/code', 'POST /auth/session'];
const routes = endpoints.map(endpoint => endpoint.route);
const privateRoutes = routes.filter(
  route => !PUBLIC_ROUTES.includes(formatRoute(route)),
);

function listPrivateIds(owner, records) {
  const { item, flaggedItem, deletedItem, offeredItem, thread } = records;
  return [
    ...[
      owner,
      item,
      flaggedItem,
      deletedItem,
      offeredItem,
      thread,
      thread.lastMessage,
    ].map(record => record.id),
    records.blockId,
    records.fileKey,
    records.kitId,
  ];
}

test('the Express router serves exactly the routes that are walked here', ({
  server,
}) => {
  const servedRoutes = createApp(server.context)
    .router.stack.filter(layer => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map(method => ({ method, path: route.path })),
    );

  expect(servedRoutes.map(formatRoute)).toEqual(routes.map(formatRoute));
});

test('no middleware or nested router can answer outside the walk', ({
  server,
}) => {
  const middleware = createApp(server.context).router.stack.filter(
    layer => !layer.route,
  );

  expect(middleware.map(layer => layer.name)).toEqual([
    'logRequest',
    'helmetMiddleware',
    'disableCaching',
    'rejectUnknownRoute',
    'handleError',
  ]);
});

for (const route of privateRoutes) {
  test.describe(formatRoute(route), () => {
    test('answers 401 without a valid token', async ({ server }) => {
      const params = mapValues(route.params?.shape ?? {}, () => randomUUID());

      for (const token of [null, 'unknown-token']) {
        const client = createTestClient(server.url, token);
        expect(await client.sendRequest(route, { params })).toBeApiError(
          'unauthorized',
        );
      }
    });

    test('reveals and changes nothing for a stranger', async ({
      server,
      owner,
    }) => {
      const stranger = await seedUser(server);
      const records = await createSampleRecords(server, owner);
      const input = await buildSampleInput(route, records);
      const privateIds = listPrivateIds(owner, records);
      const rowsBefore = await findRowsContaining(server, privateIds);

      const response = await stranger.sendRequest(route, input);

      const rowsAfter = await findRowsContaining(server, privateIds);
      expect(rowsAfter.sort()).toEqual(rowsBefore.sort());
      const responseText = Buffer.isBuffer(response.body)
        ? response.body.toString()
        : JSON.stringify(response.body);
      expect(
        [...privateIds, owner.email, owner.alias].filter(value =>
          responseText.includes(value),
        ),
      ).toEqual([]);
      if (
        Object.values(input.params ?? {}).some(id => privateIds.includes(id))
      ) {
        expect(response).toBeApiError('notFound');
      }
      // Proves that the input was valid, so the stranger was refused as a stranger.
      if (response.status >= 400) {
        await owner.callRoute(route, input);
      }
    });
  });
}

test("a stranger cannot add another owner's item to their own kit", async ({
  owner,
  checker,
}) => {
  const item = await createItem(owner);

  await createKit(checker, [item]);

  expect((await getItem(owner, item.id)).kitIds).toEqual([]);
  expect((await syncAll(checker)).items).toEqual([]);
});

test("a stranger cannot flag another owner's item in their own incident", async ({
  owner,
  checker,
}) => {
  await expect(flagItem(checker, await createItem(owner))).rejects.toThrow(
    'notFound',
  );
});

test("a stranger cannot overwrite another owner's file by reusing its key", async ({
  owner,
  checker,
}) => {
  const pdf = createPdf();
  const fileKey = await uploadDocument(owner, await createItem(owner), pdf);

  await expect(
    uploadDocument(checker, await createItem(checker), createPdf(), {
      id: fileKey,
    }),
  ).rejects.toThrow('invalidValue');

  expect(
    await owner.callRoute(fileRoutes.downloadFile, { params: { fileKey } }),
  ).toEqual(pdf);
});
