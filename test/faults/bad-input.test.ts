import { inspect } from 'node:util';
import { errorBodySchema } from '@kitwarden/contract/errors';
import { endpoints } from '../../server/endpoints';
import {
  buildSampleInput,
  createSampleRecords,
  formatRoute,
} from '../support/sample-requests';
import { startServerProcess } from '../support/server-process';
import { generateBadInputs } from './bad-inputs';
import { connectUser, expect, test as faultTest } from './fault-fixtures';

const test = faultTest.extend({
  sharedProcess: [
    async ({ workerServer }, provide) => {
      const serverProcess = await startServerProcess(workerServer.variables);
      await provide(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker' },
  ],
});

function isAcceptableReply({ status, body }) {
  return (
    status < 400 || (status < 500 && errorBodySchema.safeParse(body).success)
  );
}

for (const { route } of endpoints) {
  test(`${formatRoute(route)} answers bad input without a 500`, async ({
    server,
    sharedProcess,
    owner,
  }) => {
    const client = connectUser(sharedProcess, owner);
    const validInput = await buildSampleInput(
      route,
      await createSampleRecords(server, owner),
    );
    const failures = [];

    for (const input of generateBadInputs(route, validInput)) {
      const response = await client.sendRequest(route, input);
      if (!isAcceptableReply(response)) {
        failures.push(
          `${response.status} for ${inspect(input, { maxStringLength: 80 })}`,
        );
      }
    }

    expect(failures).toEqual([]);
  });
}
