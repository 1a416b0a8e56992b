import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { runConcurrently } from '../../support/concurrency';
import { expect, test } from '../../support/server-fixtures';
import { createTestClient, generateEmail } from '../../support/test-client';

function sendProfile(user, body, idempotencyKey = undefined) {
  return user.sendRequest(accountRoutes.updateUser, { body, idempotencyKey });
}

test('concurrent requests each get their own user, and an unknown token gets none', async ({
  server,
  owner,
  checker,
}) => {
  const clients = [
    owner,
    checker,
    createTestClient(server.url, 'unknown-token'),
  ];
  const getClient = index => clients[index % clients.length];

  const responses = await runConcurrently(60, index =>
    getClient(index).sendRequest(accountRoutes.getUser),
  );

  responses.forEach(({ body }, index) =>
    expect(body.id).toBe(getClient(index).id),
  );
});

test('an update changes only the fields that are sent', async ({ owner }) => {
  await sendProfile(owner, { language: 'hu' });

  expect(await owner.callRoute(accountRoutes.getUser)).toMatchObject({
    alias: owner.alias,
    language: 'hu',
  });
});

test('an update cannot change the address', async ({ owner }) => {
  await sendProfile(owner, { email: generateEmail() });

  expect((await owner.callRoute(accountRoutes.getUser)).email).toBe(
    owner.email,
  );
});

test('a repeated update answers with the current profile', async ({
  owner,
}) => {
  await sendProfile(owner, { alias: 'First' }, 'key');
  await sendProfile(owner, { alias: 'Second' });

  const { body } = await sendProfile(owner, { alias: 'First' }, 'key');

  expect(body.alias).toBe('Second');
});

for (const [description, changes, code] of [
  ['an alias of one letter', { alias: 'A' }, 'tooShort'],
  ['an alias of one emoji', { alias: '📷' }, 'tooShort'],
  ['an alias of 31 letters', { alias: 'a'.repeat(31) }, 'tooLong'],
  ['an alias with a line break', { alias: 'Owl\nBcc: x' }, 'invalidCharacters'],
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'invalidValue'],
  ['a time zone with a NUL', { timeZone: 'Europe/Budapest\0' }, 'invalidValue'],
]) {
  test(`${description} is refused`, async ({ owner }) => {
    expect(await sendProfile(owner, changes)).toBeApiError(
      code,
      Object.keys(changes)[0],
    );
  });
}
