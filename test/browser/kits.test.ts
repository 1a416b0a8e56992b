import {
  checkSerial,
  createItem,
  createKit,
  flagItem,
  getDateFromToday,
  lendItem,
  syncAll,
} from '../support/gear';
import { expect, test } from './support/app-fixtures';
import { readPdfText, tapInSheet } from './support/flows';

async function createKitItems(owner, itemCount) {
  const items = await Promise.all(
    Array.from({ length: itemCount }, (_, index) =>
      createItem(owner, { name: `Item ${index + 1}.` }),
    ),
  );
  await createKit(owner, items);
  return items;
}

async function chooseKitAction(app, action) {
  await app.tapChip('Wedding bag');
  await app.tapRow('Whole kit');
  await app.tapButton(action);
}

async function listStatuses(owner) {
  return (await syncAll(owner)).items.map(item => item.status);
}

test('a kit of 14 is reported and its proof pack shared within eight taps', async ({
  owner,
  checker,
  openApp,
}) => {
  const items = await createKitItems(owner, 14);
  const app = await openApp(owner);
  const tapCounter = await app.page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await chooseKitAction(app, 'Mark lost/stolen');
  await app.tapButton('Report 14 items');
  const [proofPack] = await app.shareFiles('Share proof pack');

  expect(await tapCounter.jsonValue()).toEqual({ count: 5 });
  const text = await readPdfText(proofPack);
  expect(text).toContain('Reported stolen');
  for (const [serial] of items.map(item => item.serials)) {
    expect(text).toContain(serial);
    expect((await checkSerial(checker, serial)).flagged).toBe(true);
  }
});

test('a report whose response was lost can be sent again safely', async ({
  owner,
  openApp,
}) => {
  await createKitItems(owner, 14);
  const app = await openApp(owner);
  await app.loseNextResponse('PUT', '**/incidents/*');
  await chooseKitAction(app, 'Mark lost/stolen');
  await app.tapButton('Report 14 items');
  await app.getText('You are offline.').waitFor();

  await app.tapButton('Report 14 items');

  await expect(app.getText('14 items are reported.')).toBeVisible();
  const events = (await syncAll(owner)).items.flatMap(item => item.history);
  expect(events.filter(event => event.kind === 'flagged')).toHaveLength(14);
});

test('the report says beforehand which items it leaves out', async ({
  owner,
  openApp,
}) => {
  const [firstItem] = await createKitItems(owner, 3);
  await flagItem(owner, firstItem, { type: 'lost' });
  const app = await openApp(owner);

  await chooseKitAction(app, 'Mark lost/stolen');

  await expect(app.page.getByRole('dialog')).toContainText(
    'already reported, and are left out:Item 1. · Lost',
  );
  await expect(app.getButton('Report 2 items')).toBeVisible();
});

test('an item that another device lends is left out of an open Loan sheet', async ({
  owner,
  openApp,
}) => {
  const [firstItem] = await createKitItems(owner, 3);
  const app = await openApp(owner);
  await chooseKitAction(app, 'Lend');
  await app.getButton('Lend 3 items').waitFor();

  await lendItem(owner, firstItem);

  await expect(app.getButton('Lend 2 items')).toBeVisible();
  await expect(app.getText('These cannot be lent now')).toBeVisible();
});

test('an item that is not missing can be left out of a kit’s report', async ({
  owner,
  openApp,
}) => {
  const [lentItem] = await createKitItems(owner, 2);
  await lendItem(owner, lentItem);
  const app = await openApp(owner);
  await chooseKitAction(app, 'Mark lost/stolen');

  await app.getSwitch(lentItem.name).click();
  await app.tapButton('Publish report');

  await expect
    .poll(async () => (await listStatuses(owner)).sort())
    .toEqual(['lent', 'stolen']);
});

test('a police reference added later reaches every item of the report', async ({
  owner,
  openApp,
}) => {
  const items = await createKitItems(owner, 2);
  await flagItem(owner, items[0], { itemIds: items.map(item => item.id) });
  const app = await openApp(owner);
  await app.tapRow('Item 1.');

  await app.tapButton('Edit: Report');
  await app.fillFields({ 'Police report reference': '01000/123/2027' });
  await app.tapButton('Save');

  await expect
    .poll(async () =>
      (await syncAll(owner)).items.map(item => item.flag.reportRef),
    )
    .toEqual(['01000/123/2027', '01000/123/2027']);
});

test('a reported kit can be recovered in one step', async ({
  owner,
  openApp,
}) => {
  const items = await createKitItems(owner, 2);
  await flagItem(owner, items[0], { itemIds: items.map(item => item.id) });
  const app = await openApp(owner);

  await chooseKitAction(app, 'Mark recovered');
  await app.getHeading('Are all 2 items back?').waitFor();
  await tapInSheet(app, 'Mark recovered');

  await expect.poll(() => listStatuses(owner)).toEqual(['active', 'active']);
});

test('a kit can be lent and returned in one step each', async ({
  owner,
  openApp,
}) => {
  await createKitItems(owner, 2);
  const app = await openApp(owner);

  await chooseKitAction(app, 'Lend');
  await app.fillFields({ 'Borrower’s name': 'Film club' });
  await app.tapButton('Lend 2 items');
  await expect.poll(() => listStatuses(owner)).toEqual(['lent', 'lent']);
  await app.tapRow('Whole kit');
  await app.tapButton('Returned');

  await expect.poll(() => listStatuses(owner)).toEqual(['active', 'active']);
});

test('a kit made of a selection works offline and filters the list', async ({
  owner,
  openApp,
}) => {
  await createItem(owner, { name: 'Packed body' });
  await createItem(owner, { name: 'Spare body' });
  const app = await openApp(owner);
  await app.tapButton('Select items');
  await app.goOffline();

  await app.page.getByRole('checkbox', { name: 'Packed body' }).click();
  await app.tapButton('Actions');
  await app.tapButton('Add to a kit');
  await app.tapButton('New kit');
  await app.fillFields({ 'Kit name': 'Day bag' });
  await app.tapButton('Save');
  await app.tapButton('Done');
  await app.tapChip('Day bag');

  await expect(app.page.getByRole('checkbox')).toHaveText([/Packed body/]);
});

test('the overview leads to the items that need attention', async ({
  owner,
  openApp,
}) => {
  const [lentItem] = await createKitItems(owner, 2);
  await lendItem(owner, lentItem, { due: getDateFromToday(-3) });
  const app = await openApp(owner);

  await app.tapRow('2 items');
  await app.tapRow('Overdue loans');

  await expect(app.getRow(/^Item \d/)).toHaveText([/Item 1/]);
});
