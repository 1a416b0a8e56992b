import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { omit } from 'es-toolkit';
import { readSignInCode } from '../../../dev/mailbox';
import { countStatuses, runConcurrently } from '../../support/concurrency';
import { listMailsTo } from '../../support/notices';
import { expect, test } from '../../support/server-fixtures';
import { findRowsContaining } from '../../support/stored-data';
import {
  createTestClient,
  generateEmail,
  signIn,
} from '../../support/test-client';

function sendCodeRequest(server, email, language = 'en') {
  return createTestClient(server.url).sendRequest(
    accountRoutes.requestSignInCode,
    { body: { email, language } },
  );
}

async function requestCode(server, email = generateEmail()) {
  await sendCodeRequest(server, email);
  const code = readSignInCode(server.mailbox, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitCode(server, email, code) {
  return createTestClient(server.url).sendRequest(accountRoutes.createSession, {
    body: { email, code },
  });
}

test('the first sign-in creates a user without an alias', async ({
  server,
}) => {
  const user = await signIn(server, generateEmail(), 'hu');

  expect(await user.callRoute(accountRoutes.getUser)).toMatchObject({
    email: user.email,
    alias: null,
    language: 'hu',
  });
});

test('the code is mailed in the requested language', async ({ server }) => {
  const email = generateEmail();

  await sendCodeRequest(server, email, 'hu');

  expect(listMailsTo(server, email)).toMatchObject([
    { subject: 'Kitwarden: a belépési kódod' },
  ]);
});

test('an address ignores case and outer spaces', async ({ server, owner }) => {
  const { code } = await requestCode(server, owner.email);

  const { body } = await submitCode(
    server,
    ` ${owner.email.toUpperCase()} `,
    code,
  );

  expect(body.user.id).toBe(owner.id);
});

test('known and unknown addresses get the same reply', async ({
  server,
  owner,
}) => {
  const known = await sendCodeRequest(server, owner.email);
  const unknown = await sendCodeRequest(server, generateEmail());

  expect(omit(known, ['headers'])).toEqual(omit(unknown, ['headers']));
});

test('a code works once, even when it is sent five times at once', async ({
  server,
}) => {
  const { email, code } = await requestCode(server);

  const responses = await runConcurrently(5, () =>
    submitCode(server, email, code),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 400: 4 });
});

test('a code does not work for another address', async ({ server, owner }) => {
  const { code } = await requestCode(server);

  expect(await submitCode(server, owner.email, code)).toBeApiError(
    'invalidSignInCode',
  );
});

for (const [minuteCount, status] of [
  [9, 200],
  [10, 400],
]) {
  test(`a code gets ${status} after ${minuteCount} minutes`, async ({
    server,
  }) => {
    const { email, code } = await requestCode(server);

    server.clock.advance(minuteCount, 'minute');

    expect((await submitCode(server, email, code)).status).toBe(status);
  });
}

for (const [wrongCount, status] of [
  [4, 200],
  [5, 400],
]) {
  test(`the right code gets ${status} after ${wrongCount} wrong ones`, async ({
    server,
  }) => {
    const { email, code, wrongCode } = await requestCode(server);

    await runConcurrently(wrongCount, () =>
      submitCode(server, email, wrongCode),
    );

    expect((await submitCode(server, email, code)).status).toBe(status);
  });
}

test('a resend invalidates the earlier code', async ({ server }) => {
  const { email, code } = await requestCode(server);

  await requestCode(server, email);

  expect(await submitCode(server, email, code)).toBeApiError(
    'invalidSignInCode',
  );
});

test("an address's limit on wrong codes survives a resend", async ({
  server,
}) => {
  const { email, wrongCode } = await requestCode(server);
  await runConcurrently(15, () => submitCode(server, email, wrongCode));

  const { code } = await requestCode(server, email);

  expect(await submitCode(server, email, code)).toBeApiError(
    'tooManySignInAttempts',
  );
});

test('an address gets at most ten codes in an hour', async ({ server }) => {
  const email = generateEmail();

  const responses = await runConcurrently(12, () =>
    sendCodeRequest(server, email),
  );

  expect(countStatuses(responses)).toEqual({ 204: 10, 429: 2 });
});

test('codes that could not be mailed do not lock the address out', async ({
  server,
}) => {
  const email = generateEmail();
  server.mailbox.isAccepting = false;
  await runConcurrently(10, () => sendCodeRequest(server, email));

  server.mailbox.isAccepting = true;

  expect((await sendCodeRequest(server, email)).status).toBe(204);
});

test("a client's limit on sign-ins spans all addresses", async ({ server }) => {
  await submitCode(server, generateEmail(), '000000');
  await server.runQuery(
    "update rate_limits set expiries = array_fill(expiries[1], '{600}') where name = 'signInsPerClient'",
  );

  expect(await submitCode(server, generateEmail(), '000000')).toBeApiError(
    'tooManySignInAttempts',
  );
});

test("a client's limit on mailed codes spans all addresses", async ({
  server,
}) => {
  await requestCode(server);
  await server.runQuery(
    "update rate_limits set expiries = array_fill(expiries[1], '{300}') where name = 'codesPerClient'",
  );

  expect(await sendCodeRequest(server, generateEmail())).toBeApiError(
    'tooManySignInAttempts',
  );
});

test('codes, tokens and unconfirmed addresses are stored only as hashes', async ({
  server,
  owner,
}) => {
  const { email, code } = await requestCode(server);

  expect(
    await findRowsContaining(server, [`"${code}"`, email, owner.token]),
  ).toEqual([]);
});

test('signing out revokes only that token', async ({ server, owner }) => {
  const secondDevice = await signIn(server, owner.email);

  await owner.callRoute(accountRoutes.deleteSession);

  expect(await owner.sendRequest(accountRoutes.getUser)).toBeApiError(
    'unauthorized',
  );
  expect((await secondDevice.sendRequest(accountRoutes.getUser)).status).toBe(
    200,
  );
});

test('signing out other devices keeps only this token', async ({
  server,
  owner,
}) => {
  const secondDevice = await signIn(server, owner.email);

  await owner.callRoute(accountRoutes.deleteOtherSessions);

  expect(await secondDevice.sendRequest(accountRoutes.getUser)).toBeApiError(
    'unauthorized',
  );
  expect((await owner.sendRequest(accountRoutes.getUser)).status).toBe(200);
});
