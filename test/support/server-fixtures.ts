import { test as baseTest } from '@playwright/test';
import { createUser } from './test-client';
import { startTestServer } from './test-server';

export { expect } from '@playwright/test';

/** One server for each worker. Tests stay independent by using their own users. */
export const test = baseTest.extend({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, provide) => {
    await provide(workerServer);
    workerServer.clock.reset();
    workerServer.mailbox.isAccepting = true;
    // Every test signs in from the same client address.
    await workerServer.runQuery('delete from rate_limits');
  },
  owner: async ({ server }, provide) =>
    provide(await createUser(server, 'Golden Hour')),
  checker: async ({ server }, provide) =>
    provide(await createUser(server, 'Night Owl')),
});
