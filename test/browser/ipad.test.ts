import { createItem } from '../support/gear';
import { createThread } from '../support/threads';
import { IPAD, PHONE } from './support/app-driver';
import { expect, test } from './support/app-fixtures';
import { openThread } from './support/flows';

test('the Gear list and an item are side by side', async ({
  owner,
  openApp,
}) => {
  await createItem(owner);
  await createItem(owner, { name: 'Spare body' });
  const app = await openApp(owner, { viewport: IPAD });

  await app.tapRow('Main body');
  await app.tapRow('Spare body');

  await expect(app.getHeading('Spare body')).toBeInViewport();
  await expect(app.getRow('Main body')).toBeInViewport();
});

test('a change of width keeps the open item and a half-filled sheet', async ({
  owner,
  openApp,
}) => {
  await createItem(owner);
  const app = await openApp(owner, { viewport: IPAD });
  await app.tapRow('Main body');
  await app.tapButton('Lend');
  await app.fillFields({ 'Borrower’s name': 'Film club' });

  await app.page.setViewportSize(PHONE);
  await app.tapButton('Lend item');

  await expect(app.getBlock('Loans')).toContainText('Film club');
});

test('a change of width keeps the open thread and its draft', async ({
  owner,
  checker,
  openApp,
}) => {
  await createThread(owner, checker);
  const app = await openApp(checker);
  await openThread(app, owner.alias);
  await app.fillFields({ Message: 'Half typed' });

  await app.page.setViewportSize(IPAD);

  await expect(app.getRow(owner.alias)).toBeInViewport();
  await expect(app.getField('Message')).toHaveValue('Half typed');
});
