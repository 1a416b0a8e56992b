import { itemRoutes } from '@kitwarden/contract/routes/items';
import { createItem, getItem, syncAll } from '../support/gear';
import { expect, test } from './support/app-fixtures';
import { addItem, openEditor } from './support/flows';

const REQUIRED_FIELDS = { Name: 'Main body', 'Serial number': '4821773' };

function expectOnlyItem(owner, expectedFields) {
  return expect
    .poll(async () => (await syncAll(owner)).items)
    .toMatchObject([expectedFields]);
}

test('a date picked in Budapest is the same day in Los Angeles and Auckland', async ({
  owner,
  openApp,
}) => {
  await createItem(owner);
  const app = await openApp(owner, { timezoneId: 'Europe/Budapest' });
  await openEditor(app);

  await app.pickDate('Purchase date', '2024', 'March', '31');
  await app.tapButton('Save');

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const distantApp = await openApp(owner, { timezoneId });
    await distantApp.tapRow('Main body');
    await expect(distantApp.getBlock('Purchase')).toContainText('31 Mar 2024');
  }
});

for (const [text, price] of [
  ['1 299,90', '1299.90'],
  ['1.249.900,00', '1249900.00'],
]) {
  test(`the price "${text}" is stored as ${price} euros`, async ({
    owner,
    openApp,
  }) => {
    await addItem(await openApp(owner), { ...REQUIRED_FIELDS, Price: text });

    await expectOnlyItem(owner, { price, currency: 'EUR' });
  });
}

test('an ambiguous price gets a message that names both readings', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);

  await addItem(app, { ...REQUIRED_FIELDS, Price: '1.299' });

  await expect(app.getText('This could mean 1299 or 1.299.')).toBeVisible();
});

test('saving again in either language changes no price and records no edit', async ({
  owner,
  openApp,
}) => {
  await createItem(owner, { price: '48.50', currency: 'EUR' });

  for (const [language, text] of [
    ['hu', '48,50'],
    ['en', '48.50'],
    ['hu', '48,50'],
  ]) {
    const app = await openApp(owner, { language });
    await openEditor(app);
    await expect(app.getField(app.t('fields.price'))).toHaveValue(text);
    await app.tapButton(app.t('common.save'));
    await app.getHeading('Main body').waitFor();
    await expect(app.getText(app.t('sync.pending'))).toBeHidden();
  }

  await expectOnlyItem(owner, {
    price: '48.50',
    history: [{ kind: 'created' }],
  });
});

test('a placeholder serial leads to an own number', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await addItem(app, { Name: 'Tripod', 'Serial number': 'nincs' });
  await expect(app.getText('This is not a serial.')).toBeVisible();

  await app.tapButton('No serial? Give it an own number');
  await app.tapButton('Save');

  await expectOnlyItem(owner, {
    serials: [expect.stringMatching(/^KW\w{8}$/)],
  });
});

test('a duplicate serial warns, and can still be saved', async ({
  owner,
  openApp,
}) => {
  await createItem(owner, { manufacturer: 'Nikon', serials: ['4821773'] });
  const app = await openApp(owner);
  await app.tapButton('Add item');

  await app.fillFields({
    Name: 'Second body',
    Manufacturer: 'NIKON CORPORATION',
    'Serial number': '482-1773',
  });

  await expect(
    app.getText('“Main body” already has this serial and manufacturer.'),
  ).toBeVisible();
  await app.tapButton('Save');
  await expect(app.getRow('Second body')).toBeVisible();
});

test('a second serial is saved, and a blank third row is ignored', async ({
  owner,
  openApp,
}) => {
  const item = await createItem(owner);
  const app = await openApp(owner);
  await openEditor(app);

  await app.tapButton('Add another serial');
  await app.fillFields({ 'Serial number 2': 'grip-7788' });
  await app.tapButton('Add another serial');
  await app.tapButton('Save');

  await expectOnlyItem(owner, { serials: [item.serials[0], 'GRIP7788'] });
});

test('the warranty can be set to two years from the purchase', async ({
  owner,
  openApp,
}) => {
  await createItem(owner, { purchaseDate: '2020-02-29' });
  const app = await openApp(owner);
  await openEditor(app);

  await app.tapChip('2 years');
  await app.tapButton('Save');

  await expect(app.getBlock('Warranty')).toContainText(
    'Ended 28 Feb 2022Expired',
  );
});

test('the manufacturer field suggests known names', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner);
  await app.tapButton('Add item');

  await app.fillFields({ Manufacturer: 'rod' });
  await app.tapButton('Røde');

  await expect(app.getField('Manufacturer')).toHaveValue('Røde');
});

test('leaving a changed form asks first', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await app.tapButton('Add item');
  await app.fillFields({ Name: 'Half typed' });

  await app.tapButton('Back');
  await app.tapButton('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Half typed');
});

test('a double tap on Save makes one item', async ({ owner, openApp }) => {
  const app = await openApp(owner);
  await app.tapButton('Add item');
  await app.fillFields(REQUIRED_FIELDS);

  await app.getButton('Save').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(app.getRow('Main body')).not.toContainText('Pending sync');
  await expectOnlyItem(owner, { history: [{ kind: 'created' }] });
});

test('an edit does not revert a field that another device changed meanwhile', async ({
  owner,
  openApp,
}) => {
  const item = await createItem(owner);
  const app = await openApp(owner);
  await openEditor(app);
  await app.fillFields({ Notes: 'From the phone' });

  await owner.callRoute(itemRoutes.saveItem, {
    params: { id: item.id },
    body: { seller: 'From the tablet' },
  });
  await app.tapButton('Save');

  await expect
    .poll(() => getItem(owner, item.id))
    .toMatchObject({ notes: 'From the phone', seller: 'From the tablet' });
});

test('a duplicate starts without the serials', async ({ owner, openApp }) => {
  await createItem(owner);
  const app = await openApp(owner);
  await app.tapRow('Main body');

  await app.tapRow('Duplicate');

  await expect(app.getField('Model')).toHaveValue('EOS R5');
  await expect(app.getField('Serial number')).toHaveValue('');
});
