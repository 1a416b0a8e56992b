import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import {
  checkSerial,
  createItem,
  flagItem,
  generateSerial,
  getItem,
} from '../support/gear';
import { createUser } from '../support/test-client';
import {
  createOfferedItem,
  offerItem,
  sendAcceptance,
} from '../support/transfers';
import { expect, test } from './support/app-fixtures';
import { openSetting, tapInSheet } from './support/flows';

async function enterCode(app, code) {
  await openSetting(app, 'Receive an item');
  await app.fillFields({ 'Transfer code': code });
  await app.tapButton('Continue');
}

test('the QR code on the owner’s screen can be scanned', async ({
  owner,
  checker,
  openApp,
}) => {
  await createOfferedItem(owner);
  const [ownerApp, recipientApp] = [
    await openApp(owner),
    await openApp(checker),
  ];
  await ownerApp.tapRow('Main body');
  await ownerApp.tapButton('Transfer');

  await openSetting(recipientApp, 'Receive an item');
  await recipientApp.tapButton('Scan QR code');
  await recipientApp.scanPicture(
    await ownerApp.page.getByRole('img', { name: 'QR code' }).screenshot(),
  );

  await expect(recipientApp.getBlock('Transfer')).toContainText(owner.alias);
});

test('a pending item is read-only until its transfer is cancelled', async ({
  owner,
  openApp,
}) => {
  await createOfferedItem(owner);
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await expect(app.getButton('Edit')).toBeDisabled();

  await app.tapButton('Transfer');
  await app.tapButton('Cancel transfer');
  await tapInSheet(app, 'Cancel transfer');
  await app.tapButton('Back');

  await expect(app.getButton('Edit')).toBeEnabled();
});

test('declining notifies the owner', async ({ owner, checker, openApp }) => {
  const { code } = await createOfferedItem(owner);
  const [ownerApp, recipientApp] = [
    await openApp(owner),
    await openApp(checker),
  ];

  await enterCode(
    recipientApp,
    `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(),
  );
  await recipientApp.tapButton('Decline');
  await tapInSheet(recipientApp, 'Decline');

  await expect(ownerApp.getNotification('Transfer declined')).toContainText(
    'Main body',
  );
});

test('the recipient is warned of a reported serial', async ({
  server,
  owner,
  checker,
  openApp,
}) => {
  const { item, code } = await createOfferedItem(owner);
  const victim = await createUser(server, 'Blue Hour');
  await flagItem(victim, await createItem(victim, { serials: item.serials }));
  const app = await openApp(checker);

  await enterCode(app, code);

  await expect(app.getText('Someone has reported this serial')).toBeVisible();
});

test('past the check limit, the recipient is told that the serials were not checked', async ({
  owner,
  checker,
  openApp,
}) => {
  const { code } = await createOfferedItem(owner);
  await Promise.all(
    Array.from({ length: 30 }, () => checkSerial(checker, generateSerial())),
  );
  const app = await openApp(checker);

  await enterCode(app, code);

  await expect(app.getText('The serials were not checked')).toBeVisible();
});

test('what the seller keeps private stays in their archive', async ({
  owner,
  checker,
  openApp,
}) => {
  const item = await createItem(owner, { seller: 'Camera shop' });
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.tapButton('Transfer');
  await app.getSwitch('Keep purchase and documents private').click();
  await app.tapButton('Create transfer code');
  await app.getButton('Copy code').waitFor();

  await sendAcceptance(checker, (await getItem(owner, item.id)).transfer.code);
  await app.tapButton('Go to Gear');
  await openSetting(app, 'Archive');
  await app.tapRow(item.serials[0]);

  await expect(app.getBlock('Purchase')).toContainText('Camera shop');
  expect((await getItem(checker, item.id)).seller).toBeNull();
});

test('"keep private" is still chosen after a declined code', async ({
  owner,
  checker,
  openApp,
}) => {
  const code = await offerItem(owner, await createItem(owner), true);
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.tapButton('Transfer');
  await app.getButton('Copy code').waitFor();

  await checker.callRoute(transferRoutes.declineTransfer, { body: { code } });

  await expect(
    app.getSwitch('Keep purchase and documents private'),
  ).toBeChecked();
});
