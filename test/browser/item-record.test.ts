import { itemRoutes } from '@kitwarden/contract/routes/items';
import {
  createFlaggedItem,
  createItem,
  createPdf,
  getDateFromToday,
  getItem,
  lendItem,
} from '../support/gear';
import { expect, test } from './support/app-fixtures';
import {
  openNewItem,
  openSetting,
  tapInSheet,
  toPdfFile,
} from './support/flows';

test('a service entry keeps its own currency and its attachment', async ({
  owner,
  openApp,
}) => {
  const { item, app } = await openNewItem(owner, openApp);

  await app.tapButton('Add: Service log');
  await app.fillFields({ Description: 'Sensor cleaning', Cost: '14.900 Ft' });
  await app.tapButton('Attach a new document');
  await app.pickFiles('Files', toPdfFile(createPdf(), 'Worksheet.pdf'));
  await app.getSwitch('Worksheet').waitFor();
  await app.tapButton('Save');

  await expect(app.getRow('Sensor cleaning')).toContainText(
    'HUF 14,900 · Worksheet',
  );
  await expect
    .poll(async () => (await getItem(owner, item.id)).services)
    .toMatchObject([
      { cost: '14900.00', currency: 'HUF', documentIds: [expect.any(String)] },
    ]);
});

test('a service entry can be corrected and removed', async ({
  owner,
  openApp,
}) => {
  const { app } = await openNewItem(owner, openApp);
  await app.tapButton('Add: Service log');
  await app.fillFields({ Description: 'Sensor claening' });
  await app.tapButton('Save');

  await app.tapRow('Sensor claening');
  await app.fillFields({ Description: 'Sensor cleaning' });
  await app.tapButton('Save');
  await app.tapRow('Sensor cleaning');
  await app.tapButton('Delete entry');
  await tapInSheet(app, 'Delete');

  await expect(app.getBlock('Service log')).toContainText(
    'No repairs or cleanings are recorded.',
  );
});

test('"Returned" closes the loan and keeps it in the list', async ({
  owner,
  openApp,
}) => {
  const { item, app } = await openNewItem(owner, openApp);
  await lendItem(owner, item);

  await app.tapButton('Returned');

  await expect(app.getText('Active')).toBeVisible();
  await expect(app.getBlock('Loans')).toContainText('Second shooter');
});

test('a mistaken return can be undone', async ({ owner, openApp }) => {
  const { item, app } = await openNewItem(owner, openApp);
  await lendItem(owner, item, { returnedAt: '2025-01-02T10:00:00Z' });

  await app.tapRow('Second shooter');
  await app.getSwitch('Returned').click();
  await app.tapButton('Save');

  await expect
    .poll(async () => (await getItem(owner, item.id)).status)
    .toBe('lent');
});

test('a confirmation button takes no tap as its sheet opens', async ({
  owner,
  openApp,
}) => {
  const { app } = await openNewItem(owner, openApp);
  await app.getButton('Delete').waitFor();
  await app.page.clock.install({ time: 0 });
  await app.page.clock.pauseAt(60_000);

  await app.getButton('Delete').dispatchEvent('click');

  await expect(
    app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }),
  ).toHaveCSS('pointer-events', 'none');
});

test('a warranty within 30 days shows as expiring', async ({
  owner,
  openApp,
}) => {
  await createItem(owner, { warrantyEnd: getDateFromToday(21) });
  const app = await openApp(owner);

  await app.tapRow('Main body');

  await expect(app.getBlock('Warranty')).toContainText(
    'Expiring · 21 days left',
  );
});

test('a long history can be scrolled back to its first event', async ({
  owner,
  openApp,
}) => {
  const item = await createItem(owner);
  for (let revision = 1; revision <= 55; revision++) {
    await owner.callRoute(itemRoutes.saveItem, {
      params: { id: item.id },
      body: { notes: `Revision ${revision}` },
    });
  }
  const app = await openApp(owner, { viewport: { width: 390, height: 6000 } });
  await app.tapRow('Main body');

  await app.tapButton('Show all: History');

  await expect(app.getText('Notes before: Revision 54')).toBeVisible();
  await expect(app.getText('Registered')).toBeVisible();
});

test('a deleted item can be restored, without its report', async ({
  owner,
  openApp,
}) => {
  const item = await createFlaggedItem(owner);
  const app = await openApp(owner);
  await app.tapRow('Main body');
  await app.tapButton('Delete');
  await expect(app.getText(/erased for good.*Its report ends/)).toBeVisible();
  await tapInSheet(app, 'Delete');
  await expect.poll(() => getItem(owner, item.id)).toBeUndefined();

  await openSetting(app, 'Recently deleted');
  await app.tapButton('Restore');

  await app.getHeading('Nothing deleted').waitFor();
  expect((await getItem(owner, item.id)).status).toBe('active');
});
