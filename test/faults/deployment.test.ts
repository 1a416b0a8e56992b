import { createItem, getItem } from '../support/gear';
import { generateEmail } from '../support/test-client';
import { connectUser, expect, test } from './fault-fixtures';

/** Fails one sign-in for each header value, and resolves to the number of clients that were counted. */
async function countClients(server, serverProcess, forwardedForValues) {
  for (const forwardedFor of forwardedForValues) {
    await fetch(`${serverProcess.url}/auth/session`, {
      method: 'POST',
      headers: { 'X-Forwarded-For': forwardedFor },
      body: JSON.stringify({ email: generateEmail(), code: '000000' }),
    });
  }
  return (
    await server.runQuery(
      "select from rate_limits where name = 'signInsPerClient'",
    )
  ).length;
}

test('without PROXY_COUNT, X-Forwarded-For is ignored', async ({
  server,
  startProcess,
}) => {
  expect(
    await countClients(server, await startProcess(), [
      '127.0.0.2',
      '127.0.0.3',
    ]),
  ).toBe(1);
});

test('behind one proxy, a client is the address that the proxy appended', async ({
  server,
  startProcess,
}) => {
  const serverProcess = await startProcess({ PROXY_COUNT: '1' });

  expect(
    await countClients(server, serverProcess, [
      '127.0.0.2',
      '127.0.0.9, 127.0.0.2',
      '127.0.0.3',
    ]),
  ).toBe(2);
});

test('a date saved by a server in Auckland is the same day on one in Los Angeles', async ({
  startProcess,
  owner,
}) => {
  const [auckland, losAngeles] = await Promise.all([
    startProcess({ TZ: 'Pacific/Auckland' }),
    startProcess({ TZ: 'America/Los_Angeles' }),
  ]);

  const item = await createItem(connectUser(auckland, owner), {
    purchaseDate: '2024-03-31',
  });

  expect(item.purchaseDate).toBe('2024-03-31');
  expect(await getItem(connectUser(losAngeles, owner), item.id)).toEqual(item);
});
