import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { readSignInCode } from '../../dev/mailbox';
import { createItem, syncAll } from '../support/gear';
import { generateEmail } from '../support/test-client';
import { expect, test } from './support/app-fixtures';
import { addItem, openSetting, tapInSheet } from './support/flows';

function expectProfile(user, expectedFields) {
  return expect
    .poll(() => user.callRoute(accountRoutes.getUser))
    .toMatchObject(expectedFields);
}

test('the language toggle also sets the language of the code’s e-mail', async ({
  server,
  openApp,
}) => {
  const email = generateEmail();
  const app = await openApp();

  await app.tapChip('HU');
  await app.fillFields({ 'E-mail-cím': email });
  await app.tapButton('Belépés e-maillel');

  await app.getField('Belépési kód').waitFor();
  expect(server.mailbox.mails.at(-1)).toMatchObject({
    to: email,
    subject: 'Kitwarden: a belépési kódod',
  });
});

test('a resent code replaces the first one', async ({
  server,
  owner,
  openApp,
}) => {
  const app = await openApp();
  await app.fillFields({ 'E-mail address': owner.email });
  await app.tapButton('Sign in with e-mail');
  await app.getField('Sign-in code').waitFor();
  const firstCode = readSignInCode(server.mailbox, owner.email);

  await app.tapButton('Send a new code');
  await expect
    .poll(() => readSignInCode(server.mailbox, owner.email))
    .not.toBe(firstCode);
  await app.fillFields({ 'Sign-in code': firstCode });
  await app.tapButton('Sign in');

  await expect(app.getText('The code is wrong or has expired.')).toBeVisible();
});

test('a refused token returns to Sign-in and keeps the queue', async ({
  server,
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await app.goOffline();
  await addItem(app, { Name: 'Queued lens', 'Serial number': '9230001187' });

  await owner.callRoute(accountRoutes.deleteOtherSessions);
  await app.goOnline();
  await app.signIn(server.mailbox, owner.email);

  await expect
    .poll(async () => (await syncAll(owner)).items)
    .toMatchObject([{ name: 'Queued lens' }]);
});

test('signing out with unsent work warns, and the next account sees none of it', async ({
  server,
  owner,
  checker,
  openApp,
}) => {
  await createItem(owner);
  const app = await openApp(owner);
  await app.getRow('Main body').waitFor();
  await app.goOffline();
  await addItem(app, { Name: 'Queued lens', 'Serial number': '9230001187' });

  await app.openTab('Settings');
  await app.tapButton('Sign out');
  await expect(app.getText('1 change has not been synced.')).toBeVisible();
  await tapInSheet(app, 'Sign out');
  await app.goOnline();
  await app.signIn(server.mailbox, checker.email);

  await expect(app.getHeading('No gear yet')).toBeVisible();
});

test('other devices can be signed out', async ({ owner, openApp }) => {
  const [phoneApp, tabletApp] = [await openApp(owner), await openApp(owner)];

  await openSetting(phoneApp, 'Sign out other devices');
  await phoneApp.tapButton('Sign them out');

  await expect(tabletApp.getButton('Sign in with e-mail')).toBeVisible();
});

test('language and theme survive a restart, and the server learns the language', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner, { timezoneId: 'Pacific/Auckland' });
  await app.openTab('Settings');

  await app.tapChip('Dark');
  await app.tapChip('Magyar');
  await app.restartApp();

  await expect(app.getButton('Váltás világos témára')).toBeVisible();
  await expectProfile(owner, { language: 'hu', timeZone: 'Pacific/Auckland' });
});

test('the alias can be changed', async ({ owner, openApp }) => {
  const app = await openApp(owner);

  await openSetting(app, 'Change alias');
  await app.fillFields({ Alias: 'Kék óra' });
  await app.tapButton('Save');

  await expectProfile(owner, { alias: 'Kék óra' });
});

test('notifications can be switched off', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await app.openTab('Settings');

  await app.getSwitch('Notifications').click();

  await expectProfile(owner, { pushEnabled: false });
});

test('deleting the account signs out and erases it', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);

  await openSetting(app, 'Delete account');
  await expect(app.getButton('Delete for good')).toBeDisabled();
  await app.fillFields({ 'E-mail address': owner.email });
  await app.tapButton('Delete for good');

  await expect(app.getButton('Sign in with e-mail')).toBeVisible();
  expect((await owner.sendRequest(accountRoutes.getUser)).status).toBe(401);
});

test('an account deleted elsewhere leaves nothing of its gear on this device', async ({
  owner,
  openApp,
}) => {
  const item = await createItem(owner);
  const app = await openApp(owner);
  const readStorage = async () =>
    JSON.stringify(await app.context.storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain(item.serials[0]);

  await owner.callRoute(accountRoutes.deleteUser);

  await expect.poll(readStorage).not.toContain(item.serials[0]);
});
