import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { healthRoutes } from '@kitwarden/contract/routes/health';
import { readSignInCode } from '../../dev/mailbox';
import { checkSerial } from '../support/gear';
import { expect, test } from '../support/server-fixtures';
import { createTestClient, createUser } from '../support/test-client';
import { createThread, sendMessage } from '../support/threads';
import { createOfferedItem, sendAcceptance } from '../support/transfers';

async function sendRawProfile(server, user, body) {
  const response = await fetch(`${server.url}/me`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${user.token}` },
    body,
  });
  return { status: response.status, body: await response.json() };
}

test('the health route needs no token', async ({ server }) => {
  expect(
    await createTestClient(server.url).callRoute(healthRoutes.getHealth),
  ).toEqual({ status: 'ok' });
});

test('an unknown path gets the common error shape', async ({ owner }) => {
  expect(
    await owner.sendRequest({ method: 'get', path: '/unknown' }),
  ).toBeApiError('notFound');
});

test('a broken percent-escape in a path is a client error', async ({
  owner,
}) => {
  expect(
    await owner.sendRequest({ method: 'get', path: '/files/%E0%A4%A' }),
  ).toBeApiError('malformedRequest');
});

test('truncated JSON is refused', async ({ server, owner }) => {
  expect(await sendRawProfile(server, owner, '{"alias": "Gol')).toBeApiError(
    'malformedRequest',
  );
});

test('a JSON body over the size limit is refused', async ({
  server,
  owner,
}) => {
  const body = JSON.stringify({ alias: 'a'.repeat(600_000) });

  expect(await sendRawProfile(server, owner, body)).toBeApiError(
    'bodyTooLarge',
  );
});

test('logs hold no code, token, address, serial or message text', async ({
  server,
  checker,
}) => {
  const owner = await createUser(server, 'Golden Hour');
  const signInCode = readSignInCode(server.mailbox, owner.email);
  const messageText = 'Meet me at the flea market';
  const { item } = await createThread(owner, checker, messageText);
  await checkSerial(checker, item.serials[0]);
  const { code } = await createOfferedItem(owner);
  await sendAcceptance(checker, code);
  server.mailbox.isAccepting = false;
  await server.runJobs();
  await owner.sendRequest(accountRoutes.requestSignInCode, {
    body: { email: owner.email },
  });

  const log = server.logLines.join('');

  expect(log).toContain('SMTP delivery failed');
  for (const secret of [
    code,
    owner.token,
    owner.email,
    '127.0.0.1',
    item.serials[0],
    messageText,
  ]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b${signInCode}\\b`));
});

test('a failed query is logged without its parameters', async ({
  server,
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);
  await server.runQuery(
    "alter table messages add constraint injected_failure check (text <> 'Private words')",
  );

  const response = await sendMessage(checker, thread, 'Private words');

  await server.runQuery(
    'alter table messages drop constraint injected_failure',
  );
  expect(response).toBeApiError('internalError');
  expect(server.logLines.join('')).toContain('injected_failure');
  expect(server.logLines.join('')).not.toContain('Private words');
});
