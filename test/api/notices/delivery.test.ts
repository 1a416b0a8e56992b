import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { noticeRoutes } from '@kitwarden/contract/routes/notices';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { runConcurrently } from '../../support/concurrency';
import { createItem } from '../../support/gear';
import { claimNotices, listMailsTo } from '../../support/notices';
import { expect, test } from '../../support/server-fixtures';
import {
  createThread,
  getThread,
  markThreadRead,
  sendMessage,
} from '../../support/threads';
import { createOfferedItem, transferItem } from '../../support/transfers';

function updateProfile(user, body) {
  return user.callRoute(accountRoutes.updateUser, { body });
}

function acknowledgeNotices(user, notices) {
  return user.callRoute(noticeRoutes.acknowledgeNotices, {
    body: { ids: notices.map(notice => notice.id) },
  });
}

async function deliverMails(server, user) {
  await server.runJobs();
  return listMailsTo(server, user.email);
}

test("a message's notice names the sender and leads to the thread", async ({
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);

  expect(await claimNotices(owner)).toMatchObject([
    { kind: 'message', threadId: thread.id, body: 'Night Owl wrote to you.' },
  ]);
  expect(await claimNotices(checker)).toEqual([]);
});

for (const [route, kind] of [
  [transferRoutes.acceptTransfer, 'transferAccepted'],
  [transferRoutes.declineTransfer, 'transferDeclined'],
]) {
  test(`the sender of a transfer gets a ${kind} notice`, async ({
    owner,
    recipient,
  }) => {
    const { item, code } = await createOfferedItem(owner);

    await recipient.callRoute(route, { body: { code } });

    expect(await claimNotices(owner)).toMatchObject([
      { kind, body: item.name },
    ]);
  });
}

test('of five devices that claim at once, one gets the notice', async ({
  owner,
  checker,
}) => {
  await createThread(owner, checker);

  expect(
    (await runConcurrently(5, () => claimNotices(owner))).flat(),
  ).toHaveLength(1);
});

test('an open app has 30 seconds to claim a notice', async ({
  server,
  owner,
  checker,
}) => {
  await createThread(owner, checker);

  expect(
    await server.runQuery(
      'select task_identifier, (run_at - created_at)::text as delay from graphile_worker.jobs',
    ),
  ).toEqual([{ task_identifier: 'mailNotice', delay: '00:00:30' }]);
});

test('an acknowledged notice is not mailed', async ({
  server,
  owner,
  checker,
}) => {
  await createThread(owner, checker);

  await acknowledgeNotices(owner, await claimNotices(owner));

  expect(await deliverMails(server, owner)).toEqual([]);
});

test('a notice is mailed when the response to its claim is lost', async ({
  server,
  owner,
  checker,
}) => {
  await createThread(owner, checker);

  await claimNotices(owner);

  expect(await deliverMails(server, owner)).toHaveLength(1);
});

test("a user cannot acknowledge another user's notice", async ({
  server,
  owner,
  checker,
}) => {
  await createThread(owner, checker);

  await acknowledgeNotices(checker, await claimNotices(owner));

  expect(await deliverMails(server, owner)).toHaveLength(1);
});

test('a late acknowledgement does not let an unread thread be mailed again', async ({
  server,
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);
  const notices = await claimNotices(owner);
  await server.runJobs();

  await acknowledgeNotices(owner, notices);
  await sendMessage(checker, thread);

  expect(await deliverMails(server, owner)).toHaveLength(1);
});

test('a message that has been read is not mailed', async ({
  server,
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);

  await markThreadRead(owner, thread);

  expect(await deliverMails(server, owner)).toEqual([]);
});

test("a closed app's notice is mailed in the user's language, without the message text", async ({
  server,
  owner,
  checker,
}) => {
  await updateProfile(owner, { language: 'hu' });
  await createThread(owner, checker, 'Meet me at noon');

  const mails = await deliverMails(server, owner);

  expect(mails).toMatchObject([
    {
      subject: 'Kitwarden: Új üzenet',
      text: expect.stringContaining('Night Owl írt neked.'),
    },
  ]);
  expect(mails[0].text).not.toContain('noon');
});

test('a mailed notice is not shown again by the app', async ({
  server,
  owner,
  checker,
}) => {
  await createThread(owner, checker);

  await server.runJobs();

  expect(await claimNotices(owner)).toEqual([]);
});

test('a thread is mailed once while it is unread', async ({
  server,
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);
  await runConcurrently(4, () => sendMessage(checker, thread));
  await server.runJobs();

  await sendMessage(checker, thread);

  expect(await deliverMails(server, owner)).toHaveLength(1);
});

test('a thread is mailed again after it has been read', async ({
  server,
  owner,
  checker,
}) => {
  const { thread } = await createThread(owner, checker);
  await server.runJobs();
  await markThreadRead(owner, thread);

  await sendMessage(checker, thread);

  expect(await deliverMails(server, owner)).toHaveLength(2);
});

test('with push off a message raises only the unread count', async ({
  server,
  owner,
  checker,
}) => {
  await updateProfile(owner, { pushEnabled: false });

  const { thread } = await createThread(owner, checker);

  expect(await deliverMails(server, owner)).toEqual([]);
  expect(await claimNotices(owner)).toEqual([]);
  expect((await getThread(owner, thread)).unreadCount).toBe(1);
});

test('switching push off stops the mail of a waiting notice', async ({
  server,
  owner,
  checker,
}) => {
  await createThread(owner, checker);

  await updateProfile(owner, { pushEnabled: false });

  expect(await deliverMails(server, owner)).toEqual([]);
});

test('switching push off hides a waiting notice from the app', async ({
  owner,
  checker,
}) => {
  await createThread(owner, checker);

  await updateProfile(owner, { pushEnabled: false });

  expect(await claimNotices(owner)).toEqual([]);
});

test('a notice is mailed once after the mail server comes back', async ({
  server,
  owner,
  checker,
}) => {
  await createThread(owner, checker);
  server.mailbox.isAccepting = false;
  expect(await deliverMails(server, owner)).toEqual([]);

  server.mailbox.isAccepting = true;
  await server.runJobs();

  expect(await deliverMails(server, owner)).toHaveLength(1);
});

test("an item's name stays text in a mail", async ({
  server,
  owner,
  recipient,
}) => {
  const name = '<b>&"\nBcc: other@example.com';
  await transferItem(owner, recipient, await createItem(owner, { name }));

  expect(await deliverMails(server, owner)).toMatchObject([
    {
      subject: 'Kitwarden: Transfer accepted',
      text: expect.stringContaining(name),
    },
  ]);
  expect(listMailsTo(server, 'other@example.com')).toEqual([]);
});
