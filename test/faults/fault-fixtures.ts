import { expect, test as serverTest } from '../support/server-fixtures';
import { startServerProcess } from '../support/server-process';
import { createTestClient } from '../support/test-client';

export { expect };

/**
 * `startProcess` runs the production entry point on the database, files and
 * mailbox of `server`, through which a test prepares and inspects them.
 */
export const test = serverTest.extend({
  startProcess: async ({ server }, provide) => {
    const serverProcesses = [];
    await provide(async (variables = {}) => {
      const serverProcess = await startServerProcess({
        ...server.variables,
        ...variables,
      });
      serverProcesses.push(serverProcess);
      return serverProcess;
    });
    await Promise.all(
      serverProcesses.map(serverProcess => serverProcess.stop()),
    );
  },
});

/** The same signed-in user, with their requests sent to `serverProcess`. */
export function connectUser(serverProcess, user) {
  return { ...user, ...createTestClient(serverProcess.url, user.token) };
}

export function waitForMailJobs(server) {
  return expect
    .poll(() =>
      server.runQuery(
        "select from graphile_worker.jobs where task_identifier = 'mailNotice'",
      ),
    )
    .toEqual([]);
}
