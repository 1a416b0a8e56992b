import { writeFile } from 'node:fs/promises';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import {
  createFlaggedItem,
  createItem,
  createPdf,
  getDateFromToday,
  getItem,
  lendItem,
  syncAll,
} from '../support/gear';
import { generateEmail, signIn } from '../support/test-client';
import { createThread } from '../support/threads';
import { expect, test } from './support/app-fixtures';
import {
  addItem,
  openEditor,
  openSetting,
  openThread,
  runCheck,
  tapInSheet,
  writeMessage,
} from './support/flows';

const DANGER_TEXT_COLOR = 'rgb(171, 30, 62)';

test.use({ usesMailedCode: true });

test('first item', async ({ server, openApp }) => {
  const email = generateEmail();
  const app = await openApp();
  await app.signIn(server.mailbox, email);
  await app.fillFields({ Alias: 'Golden Hour' });
  await app.tapButton('Continue');
  await expect(app.getHeading('No gear yet')).toBeVisible();

  await addItem(app, { Name: 'Main body', 'Serial number': 'ab-1234 x' });

  await expect(app.getRow('Main body')).toContainText('Camera · AB1234X');
  await expect(app.getText('Pending sync')).toBeHidden();
  const { items } = await syncAll(await signIn(server, email));
  expect(items).toMatchObject([{ category: 'camera', serials: ['AB1234X'] }]);
});

test('serial validation', async ({ owner, openApp }) => {
  const app = await openApp(owner);

  await addItem(app, { Name: 'Main body', 'Serial number': 'a-1' });

  await expect(app.getText('Serial must be 3–40 characters.')).toBeVisible();
  await expect(app.getField('Serial number')).toBeFocused();
  expect((await syncAll(owner)).items).toEqual([]);
});

test('flag and check', async ({ owner, checker, openApp }) => {
  await createItem(owner, { serials: ['AB1234X'] });
  const [ownerApp, checkerApp] = [await openApp(owner), await openApp(checker)];
  await ownerApp.tapRow('Main body');
  await ownerApp.tapButton('Mark lost/stolen');
  await ownerApp.fillFields({ 'Public note': 'Scratch on the grip' });
  await ownerApp.tapButton('Publish report');
  await expect(ownerApp.getText('The item is reported.')).toBeVisible();

  await runCheck(checkerApp, 'ab 1234x');

  await expect(checkerApp.getHeading('Flagged')).toBeVisible();
  await expect(checkerApp.getBlock('Report')).toContainText(
    /Canon EOS R5.*Scratch on the grip/,
  );
  expect(await checkerApp.page.content()).not.toMatch(
    new RegExp(`${owner.alias}|${owner.email}`),
  );
});

test('not flagged', async ({ checker, openApp }) => {
  const app = await openApp(checker);

  await runCheck(app, 'XY998877');

  await expect(app.getHeading('Not flagged')).toBeVisible();
  await expect(
    app.getText('This serial is not reported. This does not prove ownership.'),
  ).toBeVisible();
});

test('anonymous message', async ({ owner, checker, openApp }) => {
  const item = await createFlaggedItem(owner);
  const [ownerApp, checkerApp] = [await openApp(owner), await openApp(checker)];
  await runCheck(checkerApp, item.serials[0]);
  await checkerApp.tapButton('Message owner');

  await writeMessage(checkerApp, 'I saw it at the market');

  await expect(ownerApp.getNotification('New message')).toContainText(
    'Night Owl wrote to you.',
  );
  await ownerApp.openTab('Inbox');
  await expect(ownerApp.getRow('I saw it at the market')).toContainText(
    'Night Owl',
  );
  expect(await ownerApp.page.content()).not.toContain(checker.email);
});

test('block', async ({ owner, checker, openApp }) => {
  await createThread(owner, checker);
  const [ownerApp, checkerApp] = [await openApp(owner), await openApp(checker)];
  await openThread(ownerApp, checker.alias);
  await ownerApp.tapButton('Options');
  await ownerApp.tapButton('Block');
  await ownerApp.getHeading('Block this person?').waitFor();
  await ownerApp.tapButton('Block');
  await expect(ownerApp.getText('You blocked this person.')).toBeVisible();

  await openThread(checkerApp, owner.alias);
  await writeMessage(checkerApp, 'Hello again');

  await expect(
    checkerApp.getText('Owner is not accepting messages.'),
  ).toBeVisible();
  await expect(checkerApp.getField('Message')).toHaveValue('Hello again');
});

test('recovery', async ({ owner, checker, openApp }) => {
  const { item } = await createThread(owner, checker);
  const [ownerApp, checkerApp] = [await openApp(owner), await openApp(checker)];

  await ownerApp.tapRow('Main body');
  await ownerApp.tapButton('Mark recovered');
  await tapInSheet(ownerApp, 'Mark recovered');
  await expect(ownerApp.getText('Active')).toBeVisible();

  await runCheck(checkerApp, item.serials[0]);
  await expect(checkerApp.getHeading('Not flagged')).toBeVisible();
  await openThread(checkerApp, owner.alias);
  await expect(checkerApp.getText('read-only')).toBeVisible();
  await expect(checkerApp.getField('Message')).toBeHidden();
});

test('loan overdue', async ({ owner, openApp }) => {
  await lendItem(owner, await createItem(owner), { due: getDateFromToday(-1) });

  const app = await openApp(owner);

  await expect(app.getText('Lent · overdue')).toHaveCSS(
    'color',
    DANGER_TEXT_COLOR,
  );
});

test('transfer', async ({ owner, checker, openApp }) => {
  const item = await createItem(owner);
  await owner.callRoute(itemRoutes.saveItem, {
    params: { id: item.id },
    body: { notes: 'New shutter' },
  });
  const [ownerApp, recipientApp] = [
    await openApp(owner),
    await openApp(checker),
  ];
  await ownerApp.tapRow('Main body');
  await ownerApp.tapButton('Transfer');
  await ownerApp.tapButton('Create transfer code');
  const code = await ownerApp.getText(/^[A-Z0-9]{8}$/).textContent();

  await openSetting(recipientApp, 'Receive an item');
  await recipientApp.fillFields({ 'Transfer code': code });
  await recipientApp.tapButton('Continue');
  await recipientApp.tapButton('Accept');

  await expect(recipientApp.getBlock('History')).toContainText(
    /Transferred to a new owner.*Edited.*Registered/,
  );
  await recipientApp.tapButton('Back');
  await expect(recipientApp.getRow('Main body')).toBeVisible();
  await ownerApp.tapButton('Go to Gear');
  await expect(ownerApp.getHeading('No gear yet')).toBeVisible();
});

test('transfer blocked', async ({ owner, openApp }) => {
  await createFlaggedItem(owner);
  const app = await openApp(owner);

  await app.tapRow('Main body');

  await expect(app.getButton('Transfer')).toBeDisabled();
  await expect(
    app.getText('An item reported lost or stolen cannot be transferred'),
  ).toBeVisible();
});

test('offline edit', async ({ owner, openApp }) => {
  const item = await createItem(owner);
  const app = await openApp(owner);
  await openEditor(app);
  await app.goOffline();

  await app.fillFields({ Notes: 'Firmware 2.0' });
  await app.tapButton('Save');
  await expect(app.getText('Pending sync')).toBeVisible();
  await app.goOnline();

  await expect(app.getText('Pending sync')).toBeHidden();
  expect((await getItem(owner, item.id)).notes).toBe('Firmware 2.0');
});

test('large document', async ({ owner, openApp }, testInfo) => {
  // By path, because Playwright takes seconds to copy a buffer of this size into the page.
  const pdfPath = testInfo.outputPath('large.pdf');
  await writeFile(pdfPath, createPdf(25 * 1024 * 1024));
  await createItem(owner);
  const app = await openApp(owner);
  await app.tapRow('Main body');

  await app.tapButton('Add: Documents');
  await app.pickFiles('Files', pdfPath);

  await expect(
    app.getText('This file is 25 MB. The limit is 20 MB.'),
  ).toBeVisible();
  await expect(app.getBlock('Documents')).toContainText('No documents.');
});
