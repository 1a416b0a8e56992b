import { ERRORS } from '@kitwarden/contract/errors';
import { expect as baseExpect, test as baseTest } from '@playwright/test';
import { seedUser } from './seed-user';
import { startTestServer } from './test-server';

export const expect = baseExpect.extend({
  /** Matches a response of `sendRequest` that has the error `code` and its status. */
  toBeApiError({ status, body }, code, field = body.field) {
    const expected = JSON.stringify([ERRORS[code][0], code, field]);
    const received = JSON.stringify([status, body.code, body.field]);
    return {
      pass: received === expected,
      message: () => `Expected: ${expected}\nReceived: ${received}`,
    };
  },
});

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
    await workerServer.runQuery(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
  },
  owner: async ({ server }, provide) =>
    provide(await seedUser(server, 'Golden Hour')),
  checker: async ({ server }, provide) =>
    provide(await seedUser(server, 'Night Owl')),
  recipient: async ({ server }, provide) =>
    provide(await seedUser(server, 'Blue Heron')),
});
