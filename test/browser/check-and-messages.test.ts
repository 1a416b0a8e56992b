import {
  checkSerial,
  createFlaggedItem,
  createItem,
  flagItem,
  generateSerial,
} from '../support/gear';
import {
  blockChecker,
  createThread,
  getThread,
  sendMessage,
} from '../support/threads';
import { expect, test } from './support/app-fixtures';
import {
  openSetting,
  openThread,
  runCheck,
  writeMessage,
} from './support/flows';

test('a serial is flagged however it was pasted', async ({
  owner,
  checker,
  openApp,
}) => {
  await flagItem(owner, await createItem(owner, { serials: ['4821 7730'] }));
  const app = await openApp(checker);

  for (const serial of ['48\u00a0217\u00a0730', '4821–7730']) {
    await runCheck(app, serial);
    await expect(app.getHeading('Flagged')).toBeVisible();
    await app.tapButton('Check another serial');
  }
});

test('a similar report is shown above "Not flagged"', async ({
  owner,
  checker,
  openApp,
}) => {
  const item = await createFlaggedItem(owner);
  const app = await openApp(checker);

  await runCheck(app, `S/N: ${item.serials[0]}`);

  await expect(app.page.getByRole('heading')).toContainText([
    'A similar serial is reported',
    'Not flagged',
  ]);
  await expect(app.getButton('Message owner')).toBeVisible();
});

test('a report of another manufacturer is shown, and says so', async ({
  owner,
  checker,
  openApp,
}) => {
  const item = await flagItem(
    owner,
    await createItem(owner, { manufacturer: 'Sigma' }),
  );
  const app = await openApp(checker);

  await runCheck(app, item.serials[0], 'Canon');

  await expect(
    app.getText('Reported as a Sigma: compare it with the gear.'),
  ).toBeVisible();
});

test('the 31st check in an hour is refused', async ({ checker, openApp }) => {
  await Promise.all(
    Array.from({ length: 30 }, () => checkSerial(checker, generateSerial())),
  );
  const app = await openApp(checker);

  await runCheck(app, generateSerial());

  await expect(app.getText('Too many checks, try later.')).toBeVisible();
});

test('a captive portal’s page does not look like "Not flagged"', async ({
  checker,
  openApp,
}) => {
  const app = await openApp(checker);
  await app.page.route('**/api/flags?*', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  );

  await runCheck(app, generateSerial());

  await expect(
    app.getText('Kitwarden is unavailable right now.'),
  ).toBeVisible();
  await expect(app.getHeading('Not flagged')).toBeHidden();
});

test('an owner who checks their own serial is led to the item', async ({
  owner,
  openApp,
}) => {
  const item = await createFlaggedItem(owner);
  const app = await openApp(owner);

  await runCheck(app, item.serials[0]);
  await app.tapButton('Open your item');

  await expect(app.getHeading('Main body')).toBeVisible();
});

test('the owner sees how often others checked a reported serial', async ({
  owner,
  checker,
  openApp,
}) => {
  const item = await createFlaggedItem(owner);
  await checkSerial(checker, item.serials[0]);
  await checkSerial(checker, item.serials[0]);
  const app = await openApp(owner);

  await app.tapRow('Main body');

  await expect(app.getBlock('Report')).toContainText('2 times, last on');
});

test('a message over 1,000 characters is kept, with the limit', async ({
  owner,
  checker,
  openApp,
}) => {
  await createThread(owner, checker);
  const app = await openApp(checker);
  await openThread(app, owner.alias);

  await writeMessage(app, 'a'.repeat(1001));

  await expect(app.getText('Use at most 1000 characters.')).toBeVisible();
  await expect(app.getField('Message')).toHaveValue('a'.repeat(1001));
});

test('a thread can be reported to the moderator', async ({
  server,
  owner,
  checker,
  openApp,
}) => {
  await createThread(owner, checker);
  const app = await openApp(checker);
  await openThread(app, owner.alias);

  await app.tapButton('Options');
  await app.tapButton('Report conversation');
  await app.fillFields({ 'What is wrong?': 'Threats' });
  await app.tapButton('Send to the moderator');

  await expect
    .poll(() =>
      server.runQuery(
        'select kind, reason from reports where reporter_id = $1',
        [checker.id],
      ),
    )
    .toEqual([{ kind: 'thread', reason: 'Threats' }]);
});

test('a block can be lifted in Settings', async ({
  owner,
  checker,
  openApp,
}) => {
  const { thread } = await createThread(owner, checker);
  await blockChecker(owner, thread);
  const app = await openApp(owner);

  await openSetting(app, 'Blocked users');
  await app.tapButton('Unblock');

  await app.getHeading('Nobody is blocked').waitFor();
  expect((await sendMessage(checker, thread)).status).toBe(200);
});

test('resending a draft whose response was lost makes no second message', async ({
  owner,
  checker,
  openApp,
}) => {
  const { thread } = await createThread(owner, checker);
  const app = await openApp(checker);
  await openThread(app, owner.alias);
  await app.loseNextResponse('POST', '**/messages');
  await writeMessage(app, 'Any news?');
  await app.getText('You are offline.').waitFor();
  await app.tapButton('Back');

  await openThread(app, owner.alias);
  await app.tapButton('Send');

  await expect(app.getField('Message')).toHaveValue('');
  expect((await getThread(owner, thread)).unreadCount).toBe(2);
});
