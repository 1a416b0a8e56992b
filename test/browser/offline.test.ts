import { threadRoutes } from '@kitwarden/contract/routes/threads';
import {
  createItem,
  createJpeg,
  createPdf,
  getItem,
  uploadDocument,
  uploadPhoto,
} from '../support/gear';
import { createThread } from '../support/threads';
import { transferItem } from '../support/transfers';
import { expect, test } from './support/app-fixtures';
import {
  openEditor,
  openThread,
  runCheck,
  tapInSheet,
  toJpegFile,
  toPdfFile,
  writeMessage,
} from './support/flows';

const OFFLINE_BANNER = 'No connection.';

async function reconnect(app) {
  await app.page
    .getByText(OFFLINE_BANNER)
    .last()
    .waitFor({ state: 'attached' });
  await app.goOnline();
  await expect(app.page.getByText(OFFLINE_BANNER)).toHaveCount(0);
}

test('a whole record made offline survives a restart and reaches a second device once', async ({
  owner,
  openApp,
}) => {
  const invoice = createPdf();
  const app = await openApp(owner);
  await app.goOffline();
  await app.tapButton('Add item');
  await app.tapButton('Add photos');
  await app.pickFiles('Photo library', toJpegFile(await createJpeg()));
  await app.getButton('Photo 1, Cover').waitFor();
  await app.fillFields({
    Name: 'Field recorder',
    'Serial number': 'ZM-100200',
  });
  await app.tapButton('Save');
  await app.tapRow('Field recorder');
  await app.tapButton('Add: Documents');
  await app.pickFiles('Files', toPdfFile(invoice, 'Számla.pdf'));
  await app.tapButton('Save');
  await app.tapButton('Add: Service log');
  await app.fillFields({ Description: 'New battery door' });
  await app.tapButton('Save');
  await app.tapButton('Lend');
  await app.fillFields({ 'Borrower’s name': 'Film club' });
  await app.tapButton('Lend item');
  await app.getRow('Film club').waitFor();

  await app.restartApp();
  await expect(app.getRow('Field recorder')).toContainText('Pending sync');
  await app.goOnline();
  await expect(app.getText('Pending sync')).toBeHidden();

  const secondApp = await openApp(owner);
  await secondApp.tapRow('Field recorder');
  for (const text of [/^Photo \d/, 'Számla', 'New battery door', 'Film club']) {
    await expect(secondApp.getRow(text)).toHaveCount(1);
  }
  await secondApp.tapRow('Számla');
  expect(await secondApp.shareFiles('Share')).toEqual([
    { name: 'Számla.pdf', buffer: invoice },
  ]);
});

test('offline, a check says so and keeps the serial', async ({
  checker,
  openApp,
}) => {
  const app = await openApp(checker);
  await app.goOffline();

  await runCheck(app, '4821773');

  await expect(app.getText('You are offline.')).toBeVisible();
  await reconnect(app);
  await expect(app.getField('Serial number')).toHaveValue('4821773');
});

test('offline, a message is kept and not sent later', async ({
  owner,
  checker,
  openApp,
}) => {
  const { thread } = await createThread(owner, checker);
  const app = await openApp(checker);
  await openThread(app, owner.alias);
  await app.getText('I saw it on sale').waitFor();
  await app.goOffline();

  await writeMessage(app, 'Any news?');

  await expect(app.getText('You are offline.')).toBeVisible();
  await reconnect(app);
  await expect(app.getField('Message')).toHaveValue('Any news?');
  expect(
    (
      await owner.callRoute(threadRoutes.listMessages, {
        params: { id: thread.id },
      })
    ).messages,
  ).toHaveLength(1);
});

test('offline, a report is kept and not sent later', async ({
  owner,
  openApp,
}) => {
  const item = await createItem(owner);
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.goOffline();

  await app.tapButton('Mark lost/stolen');
  await app.fillFields({ 'Public note': 'Red strap' });
  await app.tapButton('Publish report');

  await expect(app.getText('You are offline.')).toBeVisible();
  await reconnect(app);
  await expect(app.getField('Public note')).toHaveValue('Red strap');
  expect((await getItem(owner, item.id)).status).toBe('active');
});

test('offline, a transfer says so', async ({ owner, openApp }) => {
  await createItem(owner);
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.goOffline();

  await app.tapButton('Transfer');
  await app.tapButton('Create transfer code');

  await expect(app.getText('You are offline.')).toBeVisible();
});

test('thumbnails and opened documents still show after an offline restart', async ({
  owner,
  openApp,
}) => {
  const item = await createItem(owner);
  await uploadPhoto(owner, item, await createJpeg());
  await uploadDocument(owner, item, await createJpeg());
  const app = await openApp(owner);
  await app.getRow('Main body').locator('img').waitFor({ state: 'attached' });
  await app.tapRow('Main body');
  await app.tapRow('Shop invoice');
  await app.page.getByAltText('Shop invoice').waitFor({ state: 'attached' });

  await app.goOffline();
  await app.restartApp();

  await expect(app.getRow('Main body').locator('img')).toHaveJSProperty(
    'naturalWidth',
    288,
  );
  await app.tapRow('Main body');
  await app.tapRow('Shop invoice');
  await expect(app.page.getByAltText('Shop invoice')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('a refused edit is shown with its content and reason until it is discarded', async ({
  owner,
  checker,
  openApp,
}) => {
  const item = await createItem(owner);
  const app = await openApp(owner);
  await openEditor(app);
  await app.goOffline();
  await app.fillFields({ Notes: 'Sticky shutter button' });
  await app.tapButton('Save');
  await transferItem(owner, checker, item);

  await app.goOnline();
  await app.tapRow('1 change could not be saved');

  await expect(app.getBlock('Main body')).toContainText(
    /Notes: Sticky shutter button.*transferred to its new owner/,
  );
  await app.tapButton('Discard');
  await tapInSheet(app, 'Discard');
  await expect(app.getHeading('Everything is synced')).toBeVisible();
});
