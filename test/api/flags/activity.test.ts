import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { runConcurrently } from '../../support/concurrency';
import {
  checkSerial,
  createFlaggedItem,
  generateSerial,
} from '../../support/gear';
import { claimNotices } from '../../support/notices';
import { expect, test } from '../../support/server-fixtures';

function getActivity(owner, item) {
  return owner.callRoute(flagRoutes.getFlagActivity, {
    params: { id: item.id },
  });
}

test('the owner sees how often and when others checked, and never who', async ({
  server,
  owner,
  checker,
  recipient,
}) => {
  const item = await createFlaggedItem(owner);
  await checkSerial(checker, item.serials[0]);
  server.clock.advance(1, 'hour');
  const secondCheckTime = server.clock.getNow();
  await checkSerial(recipient, item.serials[0]);

  const activity = await getActivity(owner, item);

  expect(activity).toEqual({
    checkCount: 2,
    lastCheckedAt: expect.any(String),
  });
  expect(activity.lastCheckedAt >= secondCheckTime).toBe(true);
});

test("the owner's own check is neither counted nor announced", async ({
  owner,
}) => {
  const item = await createFlaggedItem(owner);

  await checkSerial(owner, item.serials[0]);

  expect(await getActivity(owner, item)).toEqual({
    checkCount: 0,
    lastCheckedAt: null,
  });
  expect(await claimNotices(owner)).toEqual([]);
});

test('a check of a merely similar serial is not counted', async ({
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);

  await checkSerial(checker, `00${item.serials[0]}`);

  expect((await getActivity(owner, item)).checkCount).toBe(0);
});

test('concurrent checks of a serial with several flags are all counted', async ({
  owner,
  checker,
}) => {
  const serials = [generateSerial()];
  const items = await runConcurrently(6, () =>
    createFlaggedItem(owner, { serials }),
  );

  await runConcurrently(30, () => checkSerial(checker, serials[0]));

  for (const item of items) {
    expect((await getActivity(owner, item)).checkCount).toBe(30);
  }
});

test('checks within a day send one notice', async ({
  server,
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);

  await runConcurrently(10, () => checkSerial(checker, item.serials[0]));
  server.clock.advance(23, 'hour');
  await checkSerial(checker, item.serials[0]);

  expect(await claimNotices(owner)).toMatchObject([
    { kind: 'serialChecked', itemId: item.id, body: item.name },
  ]);
});

test('a check on the next day sends another notice', async ({
  server,
  owner,
  checker,
}) => {
  const item = await createFlaggedItem(owner);
  await checkSerial(checker, item.serials[0]);

  server.clock.advance(1, 'day');
  await checkSerial(checker, item.serials[0]);

  expect(await claimNotices(owner)).toHaveLength(2);
});
