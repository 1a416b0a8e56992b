import { randomUUID } from 'node:crypto';
import { sendReminders } from '../../server/notices/reminders';
import {
  createFlaggedItem,
  createItem,
  getDateFromToday,
  lendItem,
} from '../support/gear';
import { listMailsTo } from '../support/notices';
import { sendFirstMessage } from '../support/threads';
import { expect, test } from './support/app-fixtures';
import { openThread, runCheck, writeMessage } from './support/flows';

test('a tapped notification opens its thread, and the answer arrives live', async ({
  owner,
  checker,
  openApp,
}) => {
  const item = await createFlaggedItem(owner);
  const [ownerApp, checkerApp] = [await openApp(owner), await openApp(checker)];
  await runCheck(checkerApp, item.serials[0]);
  await checkerApp.tapButton('Message owner');
  await writeMessage(checkerApp, '<b>Found</b> it {{today}}');

  await ownerApp.getNotification('New message').click();
  await expect(ownerApp.getText('<b>Found</b> it {{today}}')).toBeVisible();
  await writeMessage(ownerApp, 'Thank you!');

  await expect(checkerApp.getText('Thank you!')).toBeVisible();
});

test('with notifications denied, the Inbox tab still counts until the thread is read', async ({
  owner,
  checker,
  openApp,
}) => {
  const item = await createFlaggedItem(owner);
  const app = await openApp(owner, { permissions: ['camera'] });

  await sendFirstMessage(checker, item);

  await expect(app.getTab('Inbox')).toHaveAccessibleName('Inbox, 1 new');
  await expect(app.getNotification('New message')).toBeHidden();
  await openThread(app, checker.alias);
  await app.getText('I saw it on sale').waitFor();
  await app.tapButton('Back');
  await expect(app.getTab('Inbox')).toHaveAccessibleName('Inbox');
});

test('a loan reminder is displayed, and a tap opens the item', async ({
  server,
  owner,
  openApp,
}) => {
  await lendItem(owner, await createItem(owner), { due: getDateFromToday(0) });
  const app = await openApp(owner, { timezoneId: 'Europe/Budapest' });

  const hoursUntilNoonTomorrow = 36 - new Date().getUTCHours();
  server.clock.advance(hoursUntilNoonTomorrow, 'hour');
  await sendReminders(server.context);
  await app.getNotification('Loan due').click();

  await expect(app.getHeading('Main body')).toBeVisible();
});

test('a notice that the app has displayed is not mailed', async ({
  server,
  owner,
  checker,
  openApp,
}) => {
  const item = await createFlaggedItem(owner);
  const app = await openApp(owner);

  await Promise.all([
    app.page.waitForResponse('**/notices/acknowledge'),
    sendFirstMessage(checker, item),
  ]);
  await server.runJobs();

  expect(listMailsTo(server, owner.email)).toEqual([]);
});

test('the local push service reminds of a loan due today while offline', async ({
  owner,
  openApp,
}) => {
  await lendItem(owner, await createItem(owner), { due: getDateFromToday(0) });
  await lendItem(owner, await createItem(owner, { name: 'Flash' }), {
    due: getDateFromToday(1),
  });
  const app = await openApp(owner);
  await app.getRow('Main body').waitFor();

  await app.goOffline();

  await expect(app.getNotification('Loan due')).toHaveText([/Main body/]);
});

test('a tapped notice without a thread or item opens the Gear list', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await app.openTab('Settings');
  await app.page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('fake-notice', { detail })),
    {
      id: randomUUID(),
      kind: 'transferAccepted',
      title: 'Transfer accepted',
      body: 'Main body',
      threadId: null,
      itemId: null,
    },
  );

  await app.getNotification('Transfer accepted').click();

  await expect(app.getHeading('No gear yet')).toBeVisible();
});
