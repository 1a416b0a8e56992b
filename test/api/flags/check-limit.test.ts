import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { countStatuses, runConcurrently } from '../../support/concurrency';
import { createFlaggedItem, generateSerial } from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';
import { signIn } from '../../support/test-client';

function sendCheck(user, serialNorm = generateSerial()) {
  return user.sendRequest(flagRoutes.checkSerial, { query: { serialNorm } });
}

async function sendChecks(user, checkCount, serial = undefined) {
  return countStatuses(
    await runConcurrently(checkCount, () => sendCheck(user, serial)),
  );
}

test('of 100 checks sent at once, exactly 30 pass', async ({ checker }) => {
  expect(await sendChecks(checker, 100)).toEqual({ 200: 30, 429: 70 });
});

test('the 31st check gets the specified message and no result', async ({
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);
  await sendChecks(checker, 30);

  expect((await sendCheck(checker, item.serials[0])).body).toEqual({
    code: 'tooManyChecks',
    message: 'Too many checks, try later.',
  });
});

test('after one check at 0:00 and 29 at 0:59, only one passes at 1:01', async ({
  server,
  checker,
}) => {
  await sendChecks(checker, 1);
  server.clock.advance(59, 'minute');
  await sendChecks(checker, 29);
  server.clock.advance(2, 'minute');

  expect(await sendChecks(checker, 10)).toEqual({ 200: 1, 429: 9 });
});

test('refused checks do not extend the wait', async ({ server, checker }) => {
  await sendChecks(checker, 30);
  server.clock.advance(59, 'minute');
  await sendChecks(checker, 30);
  server.clock.advance(2, 'minute');

  expect(await sendChecks(checker, 30)).toEqual({ 200: 30 });
});

test('each user has a limit of their own', async ({ owner, checker }) => {
  await sendChecks(checker, 30);

  expect(await sendChecks(owner, 1)).toEqual({ 200: 1 });
});

test("the limit spans all of a user's devices", async ({ server, checker }) => {
  await sendChecks(checker, 30);

  expect(await sendCheck(await signIn(server, checker.email))).toBeApiError(
    'tooManyChecks',
  );
});

test("a refused check does not count as a flag's activity", async ({
  owner,
  checker,
}) => {
  const { id, serials } = await createFlaggedItem(owner);

  await sendChecks(checker, 35, serials[0]);

  expect(
    (await owner.callRoute(flagRoutes.getFlagActivity, { params: { id } }))
      .checkCount,
  ).toBe(30);
});
